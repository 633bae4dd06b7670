import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/runtime';
import { useDateFormatter, useToday } from '@/hooks/time';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** The strip under the status bar. */
export function Banner({ icon, title, aside }: { icon: IconName; title: string; aside?: string }) {
  return (
    <View
      role="status"
      className="min-h-10 flex-row flex-wrap items-center gap-x-2 bg-accent-soft px-4 py-2.5"
    >
      <Icon name={icon} tone="accentText" />
      <Text variant="small" weight="bold" tone="accentText" className="shrink grow">
        {title}
      </Text>
      {aside ? (
        <Text variant="small" tone="accentText">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}

const bannersByCause = {
  offline: { icon: 'cloud-offline-outline', titleKey: 'common.offline' },
  server_error: { icon: 'alert-circle-outline', titleKey: 'common.serverError' },
  update_required: { icon: 'arrow-up-circle-outline', titleKey: 'common.updateRequired' },
} as const;

function StaleDataBanner({ cause }: { cause: keyof typeof bannersByCause }) {
  const { icon, titleKey } = bannersByCause[cause];
  const { t } = useTranslation();
  const words = useDateFormatter();
  const today = useToday();
  const at = useStore(useRuntime().clock, (clock) => clock.lastAnswerAt);
  const when = at && (words.wall(at).day === today ? words.wall(at).time : words.moment(at, today));
  return (
    <Banner
      icon={icon}
      title={t(titleKey)}
      aside={when ? t('common.lastUpdated', { when }) : undefined}
    />
  );
}

/** Says why the screen's data may be out of date, and since when. */
export function ConnectionBanner() {
  const cause = useStore(
    useRuntime().connection,
    ({ offline, failure }) => failure ?? (offline ? 'offline' : undefined),
  );
  return cause ? <StaleDataBanner cause={cause} /> : null;
}

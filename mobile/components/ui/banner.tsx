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

export function OfflineBanner() {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const today = useToday();
  const at = useStore(useRuntime().clock, (clock) => clock.lastAnswerAt);
  const when = at && (words.wall(at).day === today ? words.wall(at).time : words.moment(at, today));
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline')}
      aside={when ? t('common.lastUpdated', { when }) : undefined}
    />
  );
}

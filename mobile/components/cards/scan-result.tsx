import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HeldCard, Verdict } from '@tanawub/shared/cards';
import { leftToRight } from '@tanawub/shared/spelling';
import { useDateFormatter } from '@/hooks/time';
import { joinWithDots, groupTitle } from '@/lib/names';
import { ScannedSeats } from '../activities/scanned-seats';
import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { LightStatusBar } from '../ui/page';
import { Text } from '../ui/text';
import { HolderPhoto } from './holder-photo';

/** No answer is never red: it says nothing about the card. */
const looks = {
  valid: { band: 'bg-valid', tone: 'valid', icon: 'checkmark' },
  invalid: { band: 'bg-invalid', tone: 'invalid', icon: 'close' },
  unanswered: { band: 'bg-ink-muted', tone: 'inkMuted', icon: 'cloud-offline-outline' },
} as const;

function Holder({ card }: { card: HeldCard }) {
  const { t } = useTranslation();
  const words = useDateFormatter();
  const facts = [
    [t('members.group'), groupTitle(card.group)],
    [t('members.number'), leftToRight(card.memberNumber || '—')],
    [t('cards.expires'), card.validUntil && words.day(card.validUntil, 'longDate')],
  ];
  return (
    <>
      <HolderPhoto photoKey={card.photoKey} className="mb-3 min-h-[200px] w-40" />
      <Text variant="title" tone="ink" align="center">
        {card.holder.fullName}
      </Text>
      <Text tone="inkMuted" align="center" className="pb-5">
        {joinWithDots(t(`members.${card.holder.memberStatus}`), card.group.hospital)}
      </Text>
      {facts.map(([label, value]) => (
        <View
          key={label}
          className="min-h-12 flex-row items-center justify-between gap-4 border-t border-line py-1"
        >
          <Text tone="inkMuted">{label}</Text>
          <Text weight="bold" tone="ink" align="end" className="shrink">
            {value}
          </Text>
        </View>
      ))}
    </>
  );
}

/** The verdict on a scan, or the lack of one, in colours that are the same in both themes. */
export function ScanResult({ verdict, onNext }: { verdict?: Verdict; onNext: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDateFormatter();
  const { top, bottom } = useSafeAreaInsets();
  const outcome = verdict?.valid ? 'valid' : (verdict?.reason ?? 'unanswered');
  const { band, tone, icon } =
    looks[outcome === 'valid' || outcome === 'unanswered' ? outcome : 'invalid'];
  const checked = verdict && words.wall(verdict.checkedAt);

  return (
    <View
      testID="scan-result"
      className="absolute inset-0 bg-paper"
      style={{ paddingBottom: bottom }}
    >
      <LightStatusBar />
      <View testID="scan-band" className={band} style={{ paddingTop: top }}>
        <View role="alert" className="items-center px-4 pb-6 pt-7">
          <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-paper">
            <Icon name={icon} size={48} tone={tone} />
          </View>
          <Text
            role="heading"
            variant={verdict?.valid ? 'display' : 'title'}
            tone="paper"
            align="center"
          >
            {t(`cards.scan_${outcome}`)}
          </Text>
          {checked && (
            <Text tone="paper" align="center">
              {t('cards.checkedAt', {
                day: words.day(checked.day, 'longDate'),
                time: checked.time,
              })}
            </Text>
          )}
        </View>
        <View className="absolute start-1" style={{ top: top + 4 }}>
          <IconButton
            icon="close"
            tone="paper"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <ScrollView tabIndex={0} contentContainerClassName="px-4 pt-6">
        {verdict?.valid && <ScannedSeats seats={verdict.activities} />}
        {verdict?.valid && <Holder card={verdict.card} />}
        <Text
          variant={verdict?.valid ? 'small' : 'headline'}
          weight="regular"
          tone="inkMuted"
          align="center"
          className="px-2 py-3"
        >
          {t(`cards.scan_${outcome}_text`)}
        </Text>
      </ScrollView>
      <Button
        kind="fixed"
        icon="scan-outline"
        label={t(verdict ? 'cards.scanNext' : 'cards.scanAgain')}
        onPress={onNext}
        className="mx-4 my-3"
      />
    </View>
  );
}

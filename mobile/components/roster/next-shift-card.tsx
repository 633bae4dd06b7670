import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Slot } from '@tanawub/shared/roster';
import { hasEnded, hasStarted } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import { useRoster } from '@/hooks/roster';
import { useDateFormatter, useNow, useToday } from '@/hooks/time';
import { joinWithDots } from '@/lib/names';
import { Card } from '../ui/card';
import { Chevron, Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';
import { Hours, getPeriodIcon } from './hours';
import { Countdown } from './shift-hero';
import { StaleRosterNotice } from './stale-roster-notice';

const EVENING_START = '18:00';

/** The running or next shift of `memberId`. Renders nothing if there is none. */
export function NextShiftCard({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const now = useNow();
  const today = useToday();
  const query = useRoster();
  const shift = query.data
    ?.getMemberShifts(memberId)
    .find((candidate) => !hasEnded(candidate, now));
  if (!shift) return null;

  function formatStartDay(slot: Slot): string {
    if (hasStarted(slot, now)) return t('roster.now');
    if (slot.date === today)
      return t(slot.start >= EVENING_START ? 'roster.tonight' : 'common.today');
    return slot.date === plusDays(today, 1)
      ? t('roster.tomorrow')
      : formatter.day(slot.date, 'short');
  }

  return (
    <>
      <StaleRosterNotice query={query} className="mx-4 mb-2" />
      <Touch
        testID="next-shift"
        onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
        className="mx-4 mb-3"
      >
        <Card stripe="yours" className="min-h-[60px] flex-row items-center gap-3 py-2 pe-3 ps-4">
          <View className="h-9 w-9 items-center justify-center rounded-tile bg-hero">
            <Icon name={getPeriodIcon(shift)} size={18} tone="heroGold" />
          </View>
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1">
            <View className="shrink">
              <Text weight="bold">
                {`${formatStartDay(shift)} · `}
                <Hours of={shift} />
              </Text>
              <Text variant="small" tone="muted">
                {joinWithDots(
                  t(hasStarted(shift, now) ? 'roster.currentShift' : 'roster.nextShift'),
                  shift.location,
                )}
              </Text>
            </View>
            <Countdown shift={shift} tint="green" />
          </View>
          <View className="-ms-2">
            <Chevron />
          </View>
        </Card>
      </Touch>
    </>
  );
}

import { clsx } from 'clsx';
import { View } from 'react-native';
import { groupBy } from '@tanawub/shared/collections';
import type { Slot } from '@tanawub/shared/roster';
import { isNightShift } from '@tanawub/shared/shift-rules';
import { getMonday, plusDays } from '@tanawub/shared/time';
import { useUpcomingShifts } from '@/hooks/calendar';
import { useDateFormatter, useToday } from '@/hooks/time';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Returns the Monday of the week with the most `shifts`, of the first two weeks that have any. */
function findPreviewWeek(shifts: Slot[]): string | undefined {
  const weeks = [...groupBy(shifts, ({ date }) => getMonday(date))].slice(0, 2);
  return weeks.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

function ShiftBlock({ shift }: { shift: Slot }) {
  const isNight = isNightShift(shift);
  return (
    <View
      className={clsx(
        'h-[60px] items-center justify-center gap-0.5 rounded-tile',
        isNight ? 'mt-[60px] bg-on-primary' : 'bg-hero-gold',
      )}
    >
      <Icon name={isNight ? 'moon' : 'sunny'} size={15} tone="hero" />
      <Text variant="tab" weight="bold" tone="hero" direction="ltr" allowFontScaling={false}>
        {shift.start}
      </Text>
    </View>
  );
}

function DayColumn({ day, shift }: { day: string; shift?: Slot }) {
  const formatter = useDateFormatter();
  return (
    <View className="flex-1">
      <Text variant="caption" tone="heroMuted" align="center" allowFontScaling={false}>
        {formatter.day(day, 'weekdayInitials')}
      </Text>
      <Text
        weight={shift && 'bold'}
        tone={shift ? 'onHero' : 'heroMuted'}
        align="center"
        allowFontScaling={false}
      >
        {new Date(day).getUTCDate()}
      </Text>
      <View className="mt-1.5 h-[120px] rounded-tile bg-hero-raised">
        {shift && <ShiftBlock shift={shift} />}
      </View>
    </View>
  );
}

/** An illustration: one week of the member's shifts, as a calendar app would show it. */
export function WeekPreview() {
  const shifts = useUpcomingShifts();
  const today = useToday();
  const monday = findPreviewWeek(shifts) ?? getMonday(today);
  const days = Array.from({ length: 7 }, (_, index) => plusDays(monday, index));
  return (
    <View aria-hidden className="flex-row gap-1 bg-hero px-3 pb-4 pt-3.5">
      {days.map((day) => (
        <DayColumn key={day} day={day} shift={shifts.find(({ date }) => date === day)} />
      ))}
    </View>
  );
}

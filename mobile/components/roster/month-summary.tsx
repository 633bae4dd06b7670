import { useTranslation } from 'react-i18next';
import { getMonthTotals } from '@tanawub/shared/month-totals';
import type { Shift } from '@tanawub/shared/roster';
import { useDateFormatter } from '@/hooks/time';
import { useWeekendDays } from '@/hooks/weekend-days';
import { joinWithDots } from '@/lib/names';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function emphasizeNumbers(text: string) {
  return text.split(/(\d+)/).map((part, index) =>
    /^\d/.test(part) ? (
      <Text key={index} variant="small" weight="bold">
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** The totals of one member's `shifts` over the whole of `month`. */
export function MonthSummary({ shifts, month }: { shifts: Shift[]; month: string }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const totals = getMonthTotals(shifts, month, useWeekendDays());
  if (totals.shiftCount === 0) return null;

  const summary = joinWithDots(
    t('roster.shifts', { count: totals.shiftCount }),
    formatter.length(totals.duration),
    t('roster.nights', { count: totals.nightCount }),
    t('roster.weekendShifts', { count: totals.weekendCount }),
  );
  return (
    <Section title={formatter.day(month, 'month')} aside={t('roster.wholeMonth')}>
      <Text variant="small" tone="muted" className="-mt-1 pb-2">
        {emphasizeNumbers(summary)}
      </Text>
    </Section>
  );
}

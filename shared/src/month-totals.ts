import type { Slot } from './roster';
import { getDuration, isNightShift, isWeekendShift, type Hours, type Span } from './shift-rules';
import { getMonth } from './time';

export interface MonthTotals {
  shiftCount: number;
  /** Elapsed milliseconds: a night across a clock change is an hour longer or shorter. */
  duration: number;
  nightCount: number;
  weekendCount: number;
}

/** Sums those of `shifts` whose date is in `month`, whether or not they have ended. */
export function getMonthTotals(
  shifts: readonly (Hours & Span & Pick<Slot, 'date'>)[],
  month: string,
  weekendDays: readonly number[],
): MonthTotals {
  const monthShifts = shifts.filter((shift) => getMonth(shift.date) === month);
  return {
    shiftCount: monthShifts.length,
    duration: monthShifts.reduce((total, shift) => total + getDuration(shift), 0),
    nightCount: monthShifts.filter(isNightShift).length,
    weekendCount: monthShifts.filter((shift) => isWeekendShift(shift, weekendDays)).length,
  };
}

import * as z from 'zod';
import * as fields from './fields';
import type { Group } from './members';
import type { Slot } from './roster';
import { getDuration, isNightShift, isWeekendShift, type Hours, type Span } from './shift-rules';
import { plainWords } from './spelling';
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

export const groupMonth = z.object({ groupId: fields.id, month: fields.month });
export type GroupMonth = z.infer<typeof groupMonth>;

const FILE_STEM_MAX_LENGTH = 80;

/** Returns a name such as `cardiologie-groupe-a-2027-01.csv`, which every file system accepts. */
export function getExportFileName(
  { service, name }: Pick<Group, 'service' | 'name'>,
  month: string,
) {
  const stem = plainWords(`${service} ${name}`).join('-');
  return `${[...stem].slice(0, FILE_STEM_MAX_LENGTH).join('')}-${month}.csv`;
}

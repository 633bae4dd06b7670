import type { ShiftValues, Slot } from './roster';
import { DAY, HOUR } from './time';

export type Hours = Pick<Slot, 'start' | 'end'>;
export type Span = Pick<Slot, 'startsAt' | 'endsAt'>;

const MINIMUM_REST = 11 * HOUR;

export const endsNextDay = ({ start, end }: Hours) => end <= start;

/** `20:00–08:00 +1` */
export const hoursText = (hours: Hours) =>
  `${hours.start}–${hours.end}${endsNextDay(hours) ? ' +1' : ''}`;

export const getDuration = (span: Span) => Date.parse(span.endsAt) - Date.parse(span.startsAt);

/** By the clock on the wall, for hours that have no date yet. */
export function getWallDuration(hours: Hours): number {
  const sinceMidnight = (time: string) => Date.parse(`1970-01-01T${time}:00Z`);
  return sinceMidnight(hours.end) - sinceMidnight(hours.start) + (endsNextDay(hours) ? DAY : 0);
}

export const hasStarted = (span: Span, now: number) => Date.parse(span.startsAt) <= now;

export const hasEnded = (span: Span, now: number) => Date.parse(span.endsAt) <= now;

/** Milliseconds between two shifts: 0 when they touch, negative when they overlap. */
function gapBetween(a: Span, b: Span): number {
  return Math.max(
    Date.parse(a.startsAt) - Date.parse(b.endsAt),
    Date.parse(b.startsAt) - Date.parse(a.endsAt),
  );
}

export const overlaps = (a: Span, b: Span) => gapBetween(a, b) < 0;

export type ScheduleConflict = { kind: 'overlap' } | { kind: 'rest'; rest: number };

/** The worst that taking a shift does to someone who keeps the `others`. */
export function getScheduleConflict(
  taken: Span,
  others: readonly Span[],
): ScheduleConflict | undefined {
  const gap = others.reduce((least, other) => Math.min(least, gapBetween(taken, other)), Infinity);
  if (gap < 0) return { kind: 'overlap' };
  return gap < MINIMUM_REST ? { kind: 'rest', rest: gap } : undefined;
}

export function getShiftValues({
  assigneeId,
  date,
  start,
  end,
  location,
}: ShiftValues): ShiftValues {
  return { assigneeId, date, start, end, location };
}

/** Equal for two shifts exactly when person, date, hours and place are. */
export const valuesKey = (shift: ShiftValues) => Object.values(getShiftValues(shift)).join('|');

export const sameValues = (a: ShiftValues, b: ShiftValues) => valuesKey(a) === valuesKey(b);

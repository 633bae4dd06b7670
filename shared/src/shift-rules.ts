import { groupBy } from './collections';
import type { ShiftValues, Slot } from './roster';
import { DAY, HOUR } from './time';

export type Hours = Pick<Slot, 'start' | 'end'>;
export type Span = Pick<Slot, 'startsAt' | 'endsAt'>;
/** A period during which a member is on duty. */
export type Booking = Span & { assigneeId: string };

const MINIMUM_REST = 11 * HOUR;
const NIGHT_TIME = '02:00';

/** Shifts whose dates are further apart than this cannot overlap or leave a short rest. */
export const CONFLICT_RANGE_DAYS = 2;

export const endsNextDay = ({ start, end }: Hours) => end <= start;

/** True if `hours` include 02:00. The end is exclusive, so 18:00–02:00 is not a night. */
export function isNightShift(hours: Hours): boolean {
  const startsBefore = hours.start <= NIGHT_TIME;
  const endsAfter = hours.end > NIGHT_TIME;
  return endsNextDay(hours) ? startsBefore || endsAfter : startsBefore && endsAfter;
}

/** True if the shift starts on one of `weekendDays`, which are numbered as by `Date.getDay`. */
export const isWeekendShift = ({ date }: Pick<Slot, 'date'>, weekendDays: readonly number[]) =>
  weekendDays.includes(new Date(date).getUTCDay());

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
function getGap(a: Span, b: Span): number {
  return Math.max(
    Date.parse(a.startsAt) - Date.parse(b.endsAt),
    Date.parse(b.startsAt) - Date.parse(a.endsAt),
  );
}

export const overlaps = (a: Span, b: Span) => getGap(a, b) < 0;

/** Returns the `bookings` that overlap another booking of the same assignee. */
export function findOverlappingBookings<Item extends Booking>(bookings: Iterable<Item>): Set<Item> {
  const overlapping = new Set<Item>();
  for (const memberBookings of groupBy(bookings, (booking) => booking.assigneeId).values()) {
    memberBookings.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
    let lastEnding: Item | undefined;
    for (const booking of memberBookings) {
      if (lastEnding && overlaps(lastEnding, booking)) overlapping.add(lastEnding).add(booking);
      if (!lastEnding || booking.endsAt > lastEnding.endsAt) lastEnding = booking;
    }
  }
  return overlapping;
}

export type ScheduleConflict = { kind: 'overlap' } | { kind: 'rest'; rest: number };

const CONFLICT_RANKS = { rest: 1, overlap: 2 };

/** Sorts no conflict first, then a short rest, then an overlap. */
export const getConflictRank = (conflict?: ScheduleConflict | null) =>
  conflict ? CONFLICT_RANKS[conflict.kind] : 0;

/** Returns the most severe conflict between `taken` and one of `others`. */
export function getScheduleConflict(
  taken: Span,
  others: readonly Span[],
): ScheduleConflict | undefined {
  const gap = others.reduce((least, other) => Math.min(least, getGap(taken, other)), Infinity);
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

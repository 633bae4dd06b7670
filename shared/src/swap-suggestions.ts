import { groupBy } from './collections';
import type { Roster, RosterMember, Shift } from './roster';
import { canTakeShift } from './rotation';
import {
  CONFLICT_RANGE_DAYS,
  getDuration,
  getScheduleConflict,
  hasStarted,
  isNightShift,
  isWeekendShift,
  overlaps,
  type Span,
} from './shift-rules';
import { DAY } from './time';

export interface SuggestedExchange {
  colleague: RosterMember;
  /** The colleague's shift, which the requester would take. */
  shift: Shift;
}

interface SuggestionOptions {
  now: number;
  weekendDays: readonly number[];
  /** The members who have already been asked for the shift. */
  excludedMemberIds: ReadonlySet<string>;
  limit: number;
}

/** Orders `candidates` by likeness to `reference`: night, weekend, length, then the nearest date. */
export function sortByLikeness(
  candidates: readonly Shift[],
  reference: Shift,
  weekendDays: readonly number[],
): Shift[] {
  const getTraits = (shift: Shift) => ({
    night: Number(isNightShift(shift)),
    weekend: Number(isWeekendShift(shift, weekendDays)),
    duration: getDuration(shift),
    start: Date.parse(shift.startsAt),
  });
  const expected = getTraits(reference);
  type Traits = typeof expected;
  const compareTrait = (name: keyof Traits, a: Traits, b: Traits) =>
    Math.abs(a[name] - expected[name]) - Math.abs(b[name] - expected[name]);

  return candidates
    .map((shift) => ({ shift, ...getTraits(shift) }))
    .sort(
      (a, b) =>
        compareTrait('night', a, b) ||
        compareTrait('weekend', a, b) ||
        compareTrait('duration', a, b) ||
        compareTrait('start', a, b),
    )
    .map(({ shift }) => shift);
}

/** Returns a test for a conflict with `duties`, which compares only those of the nearby days. */
function createConflictTest(duties: readonly Span[]): (span: Span) => boolean {
  const getDayNumber = (span: Span) => Math.floor(Date.parse(span.startsAt) / DAY);
  const dutiesByDay = groupBy(duties, getDayNumber);
  return (span) => {
    const dayNumber = getDayNumber(span);
    for (let offset = -CONFLICT_RANGE_DAYS; offset <= CONFLICT_RANGE_DAYS; offset++) {
      if (getScheduleConflict(span, dutiesByDay.get(dayNumber + offset) ?? [])) return true;
    }
    return false;
  };
}

/** Returns the best exchanges for `given` that leave neither person an overlap or a short rest. */
export function suggestExchanges(
  roster: Roster,
  given: Shift,
  { now, weekendDays, excludedMemberIds, limit }: SuggestionOptions,
): SuggestedExchange[] {
  const groupShifts = roster.shifts.filter((shift) => shift.groupId === roster.groupId);
  const shiftsByMember = groupBy(groupShifts, (shift) => shift.assigneeId);
  const dutiesByMember = groupBy<Span & { id?: string; assigneeId: string }, string>(
    [...groupShifts, ...roster.busy],
    (duty) => duty.assigneeId,
  );
  const canTake = ({ id, isVisitor }: RosterMember, shift: Shift) =>
    canTakeShift({ isVisitor, shifts: shiftsByMember.get(id) ?? [] }, shift, now);

  /** A colleague with a duty that conflicts with `given` can only give that duty in return. */
  function listReturnShifts({ id }: RosterMember): Shift[] {
    const duties = dutiesByMember.get(id) ?? [];
    const conflicts = duties.filter((duty) => getScheduleConflict(given, [duty]));
    const shifts = shiftsByMember.get(id) ?? [];
    return shifts.filter((shift) => conflicts.every((duty) => duty.id === shift.id));
  }

  const requester = roster.members.find((member) => member.id === given.assigneeId);
  if (!requester) return [];
  const colleagues = roster.members
    .filter((member) => member.userId && member !== requester && canTake(member, given))
    .filter((member) => !excludedMemberIds.has(member.id));
  const heldShiftIds = new Set(roster.heldShiftIds);
  const candidates = colleagues
    .flatMap(listReturnShifts)
    .filter((shift) => !heldShiftIds.has(shift.id) && !hasStarted(shift, now))
    // The requester needs that time off, so a shift on the same date is of no use.
    .filter((shift) => shift.date !== given.date && !overlaps(shift, given));

  const keptDuties = dutiesByMember.get(requester.id)?.filter((duty) => duty.id !== given.id);
  const hasRequesterConflict = createConflictTest(keptDuties ?? []);
  const suggestions: SuggestedExchange[] = [];
  for (const shift of sortByLikeness(candidates, given, weekendDays)) {
    if (suggestions.length === limit) break;
    if (hasRequesterConflict(shift) || !canTake(requester, shift)) continue;
    const colleague = colleagues.find((member) => member.id === shift.assigneeId);
    if (colleague) suggestions.push({ colleague, shift });
  }
  return suggestions;
}

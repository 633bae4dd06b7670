import type { Shift } from './roster';
import type { Booking, Span } from './shift-rules';
import { plainText } from './spelling';
import { HOUR } from './time';

/** Some rosters overlap consecutive shifts, to leave time for the handover itself. */
const MAX_HANDOVER_OVERLAP = HOUR;

function isRelievedBy(earlier: Span, later: Span): boolean {
  if (later.startsAt <= earlier.startsAt || later.endsAt <= earlier.endsAt) return false;
  if (later.startsAt > earlier.endsAt) return false;
  return Date.parse(earlier.endsAt) - Date.parse(later.startsAt) <= MAX_HANDOVER_OVERLAP;
}

/** Returns other members' shifts at the location of `shift` that adjoin its start and its end. */
export function findHandovers<Item extends Booking & Pick<Shift, 'groupId' | 'location'>>(
  shift: Item,
  shifts: readonly Item[],
) {
  const isColleagueAtLocation = (other: Item) =>
    other.groupId === shift.groupId &&
    other.assigneeId !== shift.assigneeId &&
    plainText(other.location) === plainText(shift.location);
  return {
    previousShifts: shifts.filter(
      (other) => isRelievedBy(other, shift) && isColleagueAtLocation(other),
    ),
    nextShifts: shifts.filter(
      (other) => isRelievedBy(shift, other) && isColleagueAtLocation(other),
    ),
  };
}

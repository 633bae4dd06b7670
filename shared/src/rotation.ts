import type { RosterMember, Slot } from './roster';
import { hasEnded, type Span } from './shift-rules';
import { getMonth } from './time';

export interface RosterPresence extends Pick<RosterMember, 'isVisitor'> {
  /** The member's shifts in the group. */
  shifts: readonly (Span & Pick<Slot, 'date'>)[];
}

/**
 * A registered member can take any shift of the group. A visitor can while they hold an unended
 * shift in it, up to the end of the month of their last one.
 */
export function canTakeShift(member: RosterPresence, shift: Pick<Slot, 'date'>, now: number) {
  if (!member.isVisitor) return true;
  return member.shifts.some(
    (held) => !hasEnded(held, now) && getMonth(held.date) >= getMonth(shift.date),
  );
}

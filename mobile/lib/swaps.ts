import type { RosterMember, Shift, Slot } from '@tanawub/shared/roster';
import { canTakeShift } from '@tanawub/shared/rotation';
import {
  getConflictRank,
  getScheduleConflict,
  hasStarted,
  type ScheduleConflict,
} from '@tanawub/shared/shift-rules';
import type { Swap } from '@tanawub/shared/swaps';
import type { Tagged } from './api/client';
import { getSwaps } from './api/swaps';
import type { Core } from './core';
import { createPersistedQuery } from './offline/persisted-query';
import type { RosterIndex } from './roster';

export const createSwapsQuery = (core: Core) =>
  createPersistedQuery<Tagged<{ swaps: Swap[] }>>(core, {
    key: ['swaps'],
    fetch: (previous) => getSwaps(core.api, previous),
  });

/** A request whose shift has started is expired, also on a phone that is offline. */
export function expireIfStarted(swap: Swap, now: number): Swap {
  const isOverdue = [swap.fromShift, swap.toShift].some((shift) => shift && hasStarted(shift, now));
  return swap.status === 'pending' && isOverdue
    ? { ...swap, status: 'expired', expiryReason: 'shift_started' }
    : swap;
}

/** Returns the conflict that `memberId` has if they take `takes` and give up `gives`. */
export function getMemberConflict(
  roster: RosterIndex,
  memberId: string,
  takes: Slot | null,
  gives?: Slot | null,
): ScheduleConflict | undefined {
  if (!takes) return undefined;
  return getScheduleConflict(takes, [
    ...roster.getMemberShifts(memberId).filter(({ id }) => id !== gives?.id && id !== takes.id),
    ...roster.busy.filter((duty) => duty.assigneeId === memberId),
  ]);
}

export function canMemberTake(roster: RosterIndex, memberId: string, shift: Slot, now: number) {
  const member = roster.members.find(({ id }) => id === memberId);
  const shifts = roster
    .getMemberShifts(memberId)
    .filter(({ groupId }) => groupId === roster.groupId);
  return member !== undefined && canTakeShift({ ...member, shifts }, shift, now);
}

/** Returns the future shifts of `giverId` in the roster's group that `takerId` may take. */
export function listSwappableShifts(
  roster: RosterIndex,
  { giverId, takerId }: { giverId: string; takerId: string },
  now: number,
): Shift[] {
  return roster
    .getMemberShifts(giverId)
    .filter((shift) => shift.groupId === roster.groupId && !hasStarted(shift, now))
    .filter((shift) => canMemberTake(roster, takerId, shift, now));
}

export interface Colleague extends RosterMember {
  conflict?: ScheduleConflict;
}

/** Returns those whom `memberId` can ask to take `shift`, the free ones first. */
export function listColleagues(roster: RosterIndex, memberId: string, shift: Slot, now: number) {
  return roster.members
    .filter(({ id, userId }) => userId && id !== memberId && canMemberTake(roster, id, shift, now))
    .map((member): Colleague => ({
      ...member,
      conflict: getMemberConflict(roster, member.id, shift),
    }))
    .sort((a, b) => getConflictRank(a.conflict) - getConflictRank(b.conflict));
}

/** True if `roster` has a later version of a shift of `swap`, which then cannot be accepted. */
export function isSwapOutdated({ fromShift, toShift }: Swap, roster: RosterIndex | undefined) {
  return [fromShift, toShift].some(
    (recorded) => recorded && (roster?.find(recorded.id)?.version ?? 0) > recorded.version,
  );
}

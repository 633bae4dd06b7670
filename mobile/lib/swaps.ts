import type { RosterMember, Slot } from '@tanawub/shared/roster';
import {
  hasStarted,
  getScheduleConflict,
  type ScheduleConflict,
} from '@tanawub/shared/shift-rules';
import type { Swap, SwapSide } from '@tanawub/shared/swaps';
import type { Tagged } from './api/client';
import { getSwaps } from './api/swaps';
import type { Core } from './core';
import { createPersistedQuery } from './offline/persisted-query';
import type { RosterIndex } from './roster';

export const swapsQuery = (core: Core) =>
  createPersistedQuery<Tagged<{ swaps: Swap[] }>>(core, {
    key: ['swaps'],
    fetch: (previous) => getSwaps(core.api, previous),
  });

/** A request whose shift has begun is expired, also on a phone that has not heard so yet. */
export function asOf(swap: Swap, now: number): Swap {
  const begun = [swap.fromShift, swap.toShift].some((shift) => shift && hasStarted(shift, now));
  return swap.status === 'pending' && begun
    ? { ...swap, status: 'expired', expiryReason: 'shift_started' }
    : swap;
}

export function getMemberConflict(
  roster: RosterIndex,
  memberId: string,
  takes: Slot | null,
  gives?: Slot | null,
) {
  if (!takes) return undefined;
  const kept = roster.shiftsOf(memberId).filter(({ id }) => id !== gives?.id && id !== takes.id);
  return getScheduleConflict(takes, [
    ...kept,
    ...roster.busy.filter((duty) => duty.assigneeId === memberId),
  ]);
}

/** What an exchange would do to the rest of the reader and of the other person. */
export function strainsOf(roster: RosterIndex, memberId: string, side: SwapSide) {
  return {
    mine: getMemberConflict(roster, memberId, side.takes, side.gives),
    theirs: getMemberConflict(roster, side.otherMemberId, side.gives, side.takes),
  };
}

export interface Colleague extends RosterMember {
  userId: string;
  strain?: ScheduleConflict;
}

/** Those who can be asked to take a shift, the most rested first. */
export function colleaguesFor(roster: RosterIndex, memberId: string, shift: Slot): Colleague[] {
  const rank = ({ strain }: Colleague) => (strain ? { rest: 1, overlap: 2 }[strain.kind] : 0);
  return roster.members
    .flatMap(({ userId, ...member }) =>
      userId && member.id !== memberId
        ? { ...member, userId, strain: getMemberConflict(roster, member.id, shift, null) }
        : [],
    )
    .sort((a, b) => rank(a) - rank(b));
}

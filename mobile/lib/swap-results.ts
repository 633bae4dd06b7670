// Applies the response of a swap step to the phone's data, which then needs no second request.
import type { Roster, Shift, Slot } from '@tanawub/shared/roster';
import type { Swap } from '@tanawub/shared/swaps';
import type { Tagged } from './api/client';
import type { Core } from './core';
import { removeShiftOffers } from './offers';
import { updatePersistedQueries } from './offline/persisted-query';

interface Reassignment {
  before: Shift;
  after: Shift;
  previousAssigneeName: string;
}

/** Omits a shift of which the phone already has a later version. */
function listReassignments(swap: Swap, rosters: Roster[]): Reassignment[] {
  const shifts = rosters.flatMap((roster) => roster.shifts);

  function reassign(recorded: Slot | null, assigneeId: string, previousAssigneeName: string) {
    const before = shifts.find(
      ({ id, version }) => id === recorded?.id && version <= recorded.version,
    );
    if (!recorded || !before) return [];
    const updatedAt = swap.respondedAt ?? before.updatedAt;
    const after = { ...before, ...recorded, assigneeId, version: recorded.version + 1, updatedAt };
    return [{ before, after, previousAssigneeName }];
  }

  return [
    ...reassign(swap.fromShift, swap.toMemberId, swap.fromName),
    ...reassign(swap.toShift, swap.fromMemberId, swap.toName),
  ];
}

function applyInGroup(roster: Roster, { before, after, previousAssigneeName }: Reassignment) {
  const takeover = {
    shiftId: after.id,
    previousAssigneeId: before.assigneeId,
    previousAssigneeName,
    takenOverAt: after.updatedAt,
  };
  return {
    shifts: roster.shifts.map((shift) => (shift.id === after.id ? after : shift)),
    heldShiftIds: roster.heldShiftIds?.filter((id) => id !== after.id),
    takeovers: [
      ...(roster.takeovers ?? []).filter(({ shiftId }) => shiftId !== after.id),
      takeover,
    ],
  };
}

/** `listsShift` is true if `roster` is the one that has the new assignee's shifts of all groups. */
function applyOutsideGroup(roster: Roster, { before, after }: Reassignment, listsShift: boolean) {
  const { assigneeId, startsAt, endsAt } = after;
  const otherShifts = roster.shifts.filter((shift) => shift.id !== after.id);
  const otherDuties = roster.busy.filter(
    (duty) => duty.assigneeId !== before.assigneeId || duty.startsAt !== before.startsAt,
  );
  return {
    shifts: listsShift ? [...otherShifts, after] : otherShifts,
    busy: [...otherDuties, { assigneeId, startsAt, endsAt }],
  };
}

function applyAcceptedSwap(core: Core, swap: Swap): void {
  const { user } = core.session.getState();
  const rosters = core.queries
    .getQueriesData<Roster>({ queryKey: ['roster'] })
    .flatMap(([, roster]) => roster ?? []);

  for (const reassignment of listReassignments(swap, rosters)) {
    const { groupId, assigneeId } = reassignment.after;
    updatePersistedQueries<Tagged<Roster>>(core, 'roster', ({ etag, ...roster }) => {
      const listsShift = roster.groupId === user?.groupId && assigneeId === user.memberId;
      return roster.groupId === groupId
        ? { ...roster, ...applyInGroup(roster, reassignment) }
        : { ...roster, ...applyOutsideGroup(roster, reassignment, listsShift) };
    });
  }
  removeShiftOffers(core, [swap.fromShiftId, swap.toShiftId]);
}

/** `replacedId` is the pending request that sending `swap` cancelled. */
export function storeSwap(core: Core, swap: Swap, replacedId?: string): void {
  const cancelIfReplaced = (other: Swap): Swap =>
    other.id === replacedId && other.status === 'pending'
      ? { ...other, status: 'cancelled', respondedAt: swap.createdAt }
      : other;
  updatePersistedQueries<{ swaps: Swap[] }>(core, 'swaps', ({ swaps }) => ({
    swaps: [swap, ...swaps.filter(({ id }) => id !== swap.id).map(cancelIfReplaced)],
  }));
  if (swap.status === 'accepted') applyAcceptedSwap(core, swap);
}

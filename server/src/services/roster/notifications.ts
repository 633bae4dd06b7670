import { groupBy } from '@tanawub/shared/collections';
import type { OwnShiftChange } from '@tanawub/shared/notifications';
import type { ShiftRow } from '../../db/schema/roster';
import { notifyMembers } from '../notifications/store';
import { isVisible, type ShiftChange } from './store';
import type { RosterWrite } from './write';

/** Returns `change` as each assignee sees it. A cancelled or ended shift counts as absent. */
function splitByAssignee(
  change: ShiftChange<ShiftRow>,
  now: string,
): (OwnShiftChange & { memberId: string; groupId: string })[] {
  const [before, after] = [change.before, change.after].map((shift) =>
    shift && !shift.cancelled && shift.endsAt > now ? shift : undefined,
  );
  const memberIds = new Set([before, after].flatMap((shift) => shift?.assigneeId ?? []));
  return [...memberIds].map((memberId) => ({
    memberId,
    groupId: change.after.groupId,
    shiftId: change.after.id,
    before: before?.assigneeId === memberId ? before : null,
    after: after?.assigneeId === memberId ? after : null,
    ...(change.after.cancelled && { isCancelled: true }),
  }));
}

/** Stores one notification for each member whose unended shifts are among `changes`. */
export function notifyShiftChanges(write: RosterWrite, changes: ShiftChange<ShiftRow>[]) {
  const ownChanges = changes
    .filter(isVisible)
    .sort((a, b) => a.after.startsAt.localeCompare(b.after.startsAt))
    .flatMap((change) => splitByAssignee(change, write.now));
  return notifyMembers(
    write,
    [...groupBy(ownChanges, (change) => change.memberId)].map(([memberId, memberChanges]) => ({
      memberId,
      content: { type: 'roster', groupId: memberChanges[0].groupId, changes: memberChanges },
    })),
  );
}

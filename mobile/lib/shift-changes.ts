import type { Notification, OwnShiftChange } from '@tanawub/shared/notifications';

export type ShiftChangeKind = 'added' | 'cancelled' | 'removed' | 'moved' | 'changed';

export function getShiftChangeKind(change: OwnShiftChange): ShiftChangeKind {
  const { before, after, isCancelled } = change;
  if (!before) return 'added';
  if (!after) return isCancelled ? 'cancelled' : 'removed';
  return before.date === after.date ? 'changed' : 'moved';
}

/** Returns the net change of each shift in `notifications`, which are ordered newest first. */
export function mergeShiftChanges(notifications: Notification[]): OwnShiftChange[] {
  const netChanges = new Map<string, OwnShiftChange>();
  for (const notification of notifications) {
    if (notification.type !== 'roster') continue;
    for (const change of notification.changes) {
      const { after } = netChanges.get(change.shiftId) ?? change;
      netChanges.set(change.shiftId, { ...change, after });
    }
  }
  return [...netChanges.values()].filter(
    ({ before, after }) => JSON.stringify(before) !== JSON.stringify(after),
  );
}

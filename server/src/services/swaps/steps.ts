import type { NotificationContent, SwapStep } from '@tanawub/shared/notifications';
import {
  getRecipientIds,
  getSwapSide,
  type ExpiryReason,
  type Swap,
  type SwapStatus,
} from '@tanawub/shared/swaps';
import { publishChanges } from '../../db/changes';
import { matchAny } from '../../db/rows';
import { swapHolds, swaps, type RecordedShift, type SwapRow } from '../../db/schema/swaps';
import { markRequestsRead, storeNotifications } from '../notifications/store';
import type { RosterWrite } from '../roster/write';
import { findSwaps } from './read';

export const getRecordedShifts = ({ fromShift, toShift }: SwapRow): RecordedShift[] =>
  toShift ? [fromShift, toShift] : [fromShift];

export function buildSwapContent(
  swap: Swap,
  step: SwapStep,
  userId: string,
): NotificationContent<'swap'> {
  const { id: swapId, message, expiryReason } = swap;
  return { type: 'swap', step, swapId, message, expiryReason, ...getSwapSide(swap, userId) };
}

/** Stores the notifications of `step` in the transaction that takes the step. */
export async function notifySwapStep(write: RosterWrite, swapIds: string[], step: SwapStep) {
  const requests = await findSwaps(write.tx, write.zone, swapIds);
  await storeNotifications(
    write,
    requests.flatMap((swap) =>
      getRecipientIds(swap, swap.status).map((userId) => ({
        userId,
        authorId: swap.fromUserId,
        content: buildSwapContent(swap, step, userId),
      })),
    ),
  );
}

/** Invalidates both parties' cached swap lists, which follow the groups they are registered in. */
export function touchParties({ tx, touchedMemberIds }: RosterWrite, requests: SwapRow[]): void {
  const memberIds = requests.flatMap((request) => [request.fromMemberId, request.toMemberId]);
  for (const memberId of memberIds) touchedMemberIds.add(memberId);
  publishChanges(tx, ['swaps'], { memberIds });
}

/** Sets the final `status` of pending `requests`, releases their holds and notifies the parties. */
export async function closeSwaps(
  write: RosterWrite,
  requests: SwapRow[],
  status: Exclude<SwapStatus, 'pending'>,
  expiryReason?: ExpiryReason,
): Promise<void> {
  if (requests.length === 0) return;
  const ids = requests.map((request) => request.id);
  await write.tx
    .update(swaps)
    .set({ status, expiryReason, respondedAt: write.now })
    .where(matchAny(swaps.id, ids));
  await write.tx.delete(swapHolds).where(matchAny(swapHolds.swapId, ids));
  touchParties(write, requests);
  await markRequestsRead(write, requests);
  await notifySwapStep(write, ids, status);
}

import { getRecipientIds, type ExpiryReason, type SwapStatus } from '@tanawub/shared/swaps';
import { defineMailKind } from '../../db/queue';
import { matchAny } from '../../db/rows';
import { swapHolds, swaps, type RecordedShift, type SwapRow } from '../../db/schema/swaps';
import type { RosterWrite } from '../roster/write';

export const swapMail = defineMailKind<{ swapId: string; step: SwapStatus }>('mail_swap');

export const recordedShifts = ({ fromShift, toShift }: SwapRow): RecordedShift[] =>
  toShift ? [fromShift, toShift] : [fromShift];

/** Queues a step's notices in the transaction that takes the step. */
export function announceStep({ tx }: RosterWrite, requests: SwapRow[], step: SwapStatus) {
  return swapMail.queue(
    tx,
    requests.flatMap((request) =>
      getRecipientIds(request, step).map((userId) => ({ userId, swapId: request.id, step })),
    ),
  );
}

/** Sets the final `status` of pending `requests`, releases their holds and queues the notices. */
export async function closeSwaps(
  write: RosterWrite,
  requests: SwapRow[],
  status: Exclude<SwapStatus, 'pending'>,
  expiryReason?: ExpiryReason,
): Promise<void> {
  if (requests.length === 0) return;
  const ids = requests.map((request) => request.id);
  const closedRequests = await write.tx
    .update(swaps)
    .set({ status, expiryReason, respondedAt: write.now })
    .where(matchAny(swaps.id, ids))
    .returning();
  await write.tx.delete(swapHolds).where(matchAny(swapHolds.swapId, ids));
  await announceStep(write, closedRequests, status);
}

import { eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Swap, SwapResponse } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { swaps } from '../../db/schema/swaps';
import { storeShifts } from '../roster/store';
import { writeRoster, type RosterWrite } from '../roster/write';
import { getExpiryReason, loadPending, type PendingSwap } from './expiry';
import { getSwap } from './read';
import { closeSwaps } from './steps';

const answers = {
  accept: { by: 'toUserId', status: 'accepted' },
  decline: { by: 'toUserId', status: 'declined' },
  cancel: { by: 'fromUserId', status: 'cancelled' },
} as const;

async function exchangeAssignees(write: RosterWrite, { request, held }: PendingSwap) {
  await storeShifts(
    write,
    held.map((before) => {
      const assigneeId =
        before.id === request.fromShiftId ? request.toMemberId : request.fromMemberId;
      return { before, after: { ...before, assigneeId } };
    }),
  );
}

export async function respondToSwap(
  context: Context,
  user: ActiveMember,
  id: string,
  answer: SwapResponse,
): Promise<Swap> {
  const { by, status } = answers[answer];
  const request = getFirstOrThrow(await context.db.select().from(swaps).where(eq(swaps.id, id)));
  if (request.fromUserId !== user.id && request.toUserId !== user.id)
    throw new ApiError('not_found');
  if (request[by] !== user.id) throw new ApiError('not_your_answer');

  await writeRoster(context, [request.groupId], async (write) => {
    const [pending] = await loadPending(write.tx, eq(swaps.id, id));
    if (!pending) return;
    if (answer === 'accept') {
      const lapse = getExpiryReason(pending, write);
      if (lapse) return closeSwaps(write, [pending.request], 'expired', lapse);
      await exchangeAssignees(write, pending);
    }
    await closeSwaps(write, [pending.request], status);
  });

  // Judged after the commit: an expiry must survive its API error, and a repeated answer succeeds.
  const swap = await getSwap(context, id);
  if (swap.status === status) return swap;
  if (swap.status !== 'expired') throw new ApiError('swap_closed');
  throw new ApiError(swap.expiryReason === 'shift_changed' ? 'shift_changed' : 'swap_expired');
}

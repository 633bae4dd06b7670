import { eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Swap, SwapResponse } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { swaps } from '../../db/schema/swaps';
import { expireDependents } from '../roster/dependents';
import { storeShifts } from '../roster/store';
import { writeRoster, type RosterWrite } from '../roster/write';
import { expireInvalidSwaps, loadPending, type PendingSwap } from './expiry';
import { getSwap } from './read';
import { closeSwaps } from './steps';

const responseRules = {
  accept: { party: 'toUserId', status: 'accepted' },
  decline: { party: 'toUserId', status: 'declined' },
  cancel: { party: 'fromUserId', status: 'cancelled' },
} as const;

async function exchangeAssignees(write: RosterWrite, { request, held }: PendingSwap) {
  const changes = held.map((before) => {
    const assigneeId =
      before.id === request.fromShiftId ? request.toMemberId : request.fromMemberId;
    return { before, after: { ...before, assigneeId } };
  });
  await expireDependents(write, await storeShifts(write, changes));
}

export async function respondToSwap(
  context: Context,
  user: ActiveMember,
  id: string,
  response: SwapResponse,
): Promise<Swap> {
  const { party, status } = responseRules[response];
  const request = getFirstOrThrow(await context.db.select().from(swaps).where(eq(swaps.id, id)));
  if (request.fromUserId !== user.id && request.toUserId !== user.id)
    throw new ApiError('not_found');
  if (request[party] !== user.id) throw new ApiError('not_your_answer');

  await writeRoster(context, request.groupId, async (write) => {
    if (response !== 'cancel') await expireInvalidSwaps(write, eq(swaps.id, id));
    const [pending] = await loadPending(write.tx, eq(swaps.id, id));
    if (!pending) return;
    await closeSwaps(write, [pending.request], status);
    if (response === 'accept') await exchangeAssignees(write, pending);
  });

  // Checked after the commit: an expiry must survive its API error, and a retry must succeed.
  const swap = await getSwap(context, id);
  if (swap.status === status) return swap;
  if (swap.status !== 'expired') throw new ApiError('swap_closed');
  throw new ApiError(swap.expiryReason === 'shift_changed' ? 'shift_changed' : 'swap_expired');
}

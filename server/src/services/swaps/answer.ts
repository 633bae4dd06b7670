import { eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { Refusal } from '@tanawub/shared/refusals';
import type { Swap, SwapAnswer } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { one } from '../../db/rows';
import { swaps } from '../../db/schema/swaps';
import { storeShifts } from '../roster/store';
import { writeRoster, type RosterWrite } from '../roster/write';
import { lapseOf, loadPending, type PendingSwap } from './expiry';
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

export async function answerSwap(
  context: Context,
  user: ActiveMember,
  id: string,
  answer: SwapAnswer,
): Promise<Swap> {
  const { by, status } = answers[answer];
  const request = one(await context.db.select().from(swaps).where(eq(swaps.id, id)));
  if (request.fromUserId !== user.id && request.toUserId !== user.id)
    throw new Refusal('not_found');
  if (request[by] !== user.id) throw new Refusal('not_your_answer');

  await writeRoster(context, [request.groupId], async (write) => {
    const [pending] = await loadPending(write.tx, eq(swaps.id, id));
    if (!pending) return;
    if (answer === 'accept') {
      const lapse = lapseOf(pending, write);
      if (lapse) return closeSwaps(write, [pending.request], 'expired', lapse);
      await exchangeAssignees(write, pending);
    }
    await closeSwaps(write, [pending.request], status);
  });

  // Judged after the commit: an expiry must survive its refusal, and a repeated answer succeeds.
  const swap = await getSwap(context, id);
  if (swap.status === status) return swap;
  if (swap.status !== 'expired') throw new Refusal('swap_closed');
  throw new Refusal(swap.expiryReason === 'shift_changed' ? 'shift_changed' : 'swap_expired');
}

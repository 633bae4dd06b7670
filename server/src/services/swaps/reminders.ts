import { and, eq, isNull, lte } from 'drizzle-orm';
import { DAY } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { swaps } from '../../db/schema/swaps';
import { writeRoster } from '../roster/write';
import { getExpiryReason, loadPending } from './expiry';
import { notifySwapStep } from './steps';

/** Reminds the recipient of each request that has been pending for a day, once. */
export async function remindUnansweredSwaps(context: Context): Promise<void> {
  const cutoff = new Date(context.clock().getTime() - DAY).toISOString();
  const isDue = and(
    eq(swaps.status, 'pending'),
    isNull(swaps.remindedAt),
    lte(swaps.createdAt, cutoff),
  );
  const groups = await context.db.selectDistinct({ id: swaps.groupId }).from(swaps).where(isDue);

  for (const group of groups) {
    await writeRoster(context, group.id, async (write) => {
      const dueSwaps = await loadPending(write.tx, and(isDue, eq(swaps.groupId, group.id)));
      const dueIds = dueSwaps.map(({ request }) => request.id);
      await write.tx.update(swaps).set({ remindedAt: write.now }).where(matchAny(swaps.id, dueIds));
      const acceptableIds = dueSwaps
        .filter((pending) => !getExpiryReason(pending, write))
        .map(({ request }) => request.id);
      await notifySwapStep(write, acceptableIds, 'reminder');
    });
  }
}

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import type { ActivityInput } from '@tanawub/shared/activities';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { lockRegisterShared } from '../../db/locks';
import { activities } from '../../db/schema/activities';
import { requireMedia } from '../media/store';
import { notifyRegistrants } from './notifications';
import { getActivity } from './read';
import { lockSeats } from './seats';

export async function publishActivity(
  context: Context,
  officer: Officer,
  { id = randomUUID(), ...input }: ActivityInput,
) {
  if (input.imageKey) await requireMedia(context.db, [input.imageKey], 'image');
  const [insertedRow] = await context.db
    .insert(activities)
    .values({ ...input, id })
    .onConflictDoNothing()
    .returning();
  return insertedRow
    ? getActivity(context, officer, id)
    : editActivity(context, officer, id, input);
}

export async function editActivity(
  context: Context,
  officer: Officer,
  id: string,
  input: ActivityInput,
) {
  if (input.imageKey) await requireMedia(context.db, [input.imageKey], 'image');
  await context.db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const { taken, ...before } = await lockSeats(tx, id);
    if (input.capacity < taken) throw new ApiError('capacity_too_low', { taken });
    await tx.update(activities).set(input).where(eq(activities.id, id));
    await notifyRegistrants(context, tx, before, input);
  });
  return getActivity(context, officer, id);
}

export function removeActivity(context: Context, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const [before] = await tx.select().from(activities).where(eq(activities.id, id)).for('update');
    if (!before) return;
    await notifyRegistrants(context, tx, before, null);
    await tx.delete(activities).where(eq(activities.id, id));
  });
}

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import type { ActivityEdit, ActivityInput } from '@tanawub/shared/activities';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { lockRegisterShared } from '../../db/locks';
import { activities } from '../../db/schema/activities';
import { requireMedia } from '../media/store';
import { assertCurrent, FIRST_VERSION, hasChanges } from '../versions';
import { notifyRegistrants } from './notifications';
import { getActivity } from './read';
import { hasStarted, lockSeats } from './seats';

export async function publishActivity(
  context: Context,
  officer: Officer,
  { id = randomUUID(), ...values }: ActivityInput,
) {
  if (values.imageKey) await requireMedia(context.db, [values.imageKey], 'image');
  const isNew = await context.db.transaction(async (tx) => {
    const [insertedRow] = await tx
      .insert(activities)
      .values({ ...values, id })
      .onConflictDoNothing()
      .returning();
    if (insertedRow && hasStarted(context, values)) throw new ApiError('activity_in_past');
    return insertedRow !== undefined;
  });
  return isNew
    ? getActivity(context, officer, id)
    : editActivity(context, officer, id, { ...values, version: FIRST_VERSION });
}

/** A past activity can be corrected, but no activity can be moved into the past. */
export async function editActivity(
  context: Context,
  officer: Officer,
  id: string,
  { version, ...values }: ActivityEdit,
) {
  if (values.imageKey) await requireMedia(context.db, [values.imageKey], 'image');
  await context.db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const { taken, ...before } = await lockSeats(tx, id);
    if (!hasChanges(before, values)) return;
    assertCurrent(before.version, version);
    const isMoved = hasChanges(before, { date: values.date, time: values.time });
    if (isMoved && hasStarted(context, values)) throw new ApiError('activity_in_past');
    if (values.capacity < taken) throw new ApiError('capacity_too_low', { taken });

    await tx
      .update(activities)
      .set({ ...values, version: before.version + 1 })
      .where(eq(activities.id, id));
    await notifyRegistrants(context, tx, before, values);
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

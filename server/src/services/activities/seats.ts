import { and, eq, getTableColumns } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { Activity, Registration } from '@tanawub/shared/activities';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { activities, registrations } from '../../db/schema/activities';
import { members } from '../../db/schema/members';
import { getActivity } from './read';

/** Holds an activity's seats still until the transaction ends. */
export async function lockSeats(tx: Transaction, id: string) {
  const activity = getFirstOrThrow(
    await tx.select().from(activities).where(eq(activities.id, id)).for('no key update'),
  );
  return { ...activity, taken: await tx.$count(registrations, eq(registrations.activityId, id)) };
}

/** Asking for what is already so succeeds, also when the activity is full or has started. */
export async function setRegistered(
  context: Context,
  user: ActiveMember,
  activityId: string,
  wanted: boolean,
): Promise<Activity> {
  const seat = and(eq(registrations.activityId, activityId), eq(registrations.userId, user.id));
  await context.db.transaction(async (tx) => {
    const { date, time, capacity, taken } = await lockSeats(tx, activityId);
    const seated = (await tx.$count(registrations, seat)) > 0;
    if (seated === wanted) return;
    const now = context.clock();
    if (context.zone.instantOf(date, time) <= now) throw new ApiError('activity_started');
    if (wanted && taken >= capacity) throw new ApiError('full');

    if (wanted)
      await tx
        .insert(registrations)
        .values({ activityId, userId: user.id, createdAt: now.toISOString() });
    else await tx.delete(registrations).where(seat);
  });
  return getActivity(context, user, activityId);
}

export function listRegistrations({ db }: Context, activityId: string): Promise<Registration[]> {
  return db
    .select({
      ...getTableColumns(registrations),
      fullName: members.fullName,
      groupId: members.groupId,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(members, eq(members.id, users.memberId))
    .where(eq(registrations.activityId, activityId))
    .orderBy(members.searchText);
}

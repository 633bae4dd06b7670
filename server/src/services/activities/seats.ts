import { and, eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { Activity } from '@tanawub/shared/activities';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { activities, registrations } from '../../db/schema/activities';
import type { RosterWrite } from '../roster/write';
import { getActivity } from './read';

export const hasStarted = ({ clock, zone }: Context, start: Pick<Activity, 'date' | 'time'>) =>
  zone.getInstant(start.date, start.time) <= clock();

/** Locks the activity's row, so that `taken` cannot rise until `tx` ends. */
export async function lockSeats(tx: Transaction, id: string) {
  const activity = getFirstOrThrow(
    await tx.select().from(activities).where(eq(activities.id, id)).for('no key update'),
  );
  return { ...activity, taken: await tx.$count(registrations, eq(registrations.activityId, id)) };
}

/** Makes a concurrent suspension or unlinking wait for `tx`, so that it frees the new seat too. */
async function lockActiveMember(tx: Transaction, { id, memberId }: ActiveMember): Promise<void> {
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.status, 'active'), eq(users.memberId, memberId)))
    .for('share');
  getFirstOrThrow(rows, 'members_only');
}

/** A request for the current state succeeds, also when the activity is full or has started. */
export async function setRegistered(
  context: Context,
  user: ActiveMember,
  activityId: string,
  shouldRegister: boolean,
): Promise<Activity> {
  const seat = and(eq(registrations.activityId, activityId), eq(registrations.userId, user.id));
  await context.db.transaction(async (tx) => {
    await lockActiveMember(tx, user);
    const activity = await lockSeats(tx, activityId);
    const isRegistered = (await tx.$count(registrations, seat)) > 0;
    if (isRegistered === shouldRegister) return;
    if (hasStarted(context, activity)) throw new ApiError('activity_started');
    if (shouldRegister && activity.taken >= activity.capacity) throw new ApiError('full');

    if (shouldRegister)
      await tx
        .insert(registrations)
        .values({ activityId, userId: user.id, createdAt: context.clock().toISOString() });
    else await tx.delete(registrations).where(seat);
  });
  return getActivity(context, user, activityId);
}

/** Frees the user's seats in activities that have not started. Past registrations stay. */
export async function releaseSeats({ tx, zone, now }: RosterWrite, userId: string): Promise<void> {
  const seats = await tx
    .select({ id: registrations.id, date: activities.date, time: activities.time })
    .from(registrations)
    .innerJoin(activities, eq(activities.id, registrations.activityId))
    .where(eq(registrations.userId, userId));
  const upcomingIds = seats
    .filter(({ date, time }) => zone.getInstant(date, time) > new Date(now))
    .map(({ id }) => id);
  await tx.delete(registrations).where(matchAny(registrations.id, upcomingIds));
}

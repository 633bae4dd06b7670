import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Activity } from '@tanawub/shared/activities';
import { activitySchedule, type ActivitySchedule } from '@tanawub/shared/notifications';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { registrations } from '../../db/schema/activities';
import { storeNotifications } from '../notifications/store';

type ActivityState = ActivitySchedule & Pick<Activity, 'title'>;

/**
 * Notifies the registered members of a new date, time or place, or of the removal if `after` is
 * null. A change to a past activity notifies nobody.
 */
export async function notifyRegistrants(
  { clock, zone }: Context,
  tx: Transaction,
  before: ActivityState & Pick<Activity, 'id'>,
  after: ActivityState | null,
): Promise<void> {
  const now = clock();
  const isUpcoming = (state: ActivityState | null) =>
    state !== null && zone.getInstant(state.date, state.time) > now;
  if (!isUpcoming(before) && !isUpcoming(after)) return;
  if (after && isDeepStrictEqual(activitySchedule.parse(before), activitySchedule.parse(after)))
    return;

  const registrants = await tx
    .select({ userId: registrations.userId })
    .from(registrations)
    .where(eq(registrations.activityId, before.id));
  const { title } = after ?? before;
  await storeNotifications(
    { tx, now: now.toISOString() },
    registrants.map(({ userId }) => ({
      userId,
      content: { type: 'activity', activityId: before.id, title, before, after },
    })),
  );
}

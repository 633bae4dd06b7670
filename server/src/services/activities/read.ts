import { and, desc, eq, getTableColumns, gte } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import type { Activity, ActivitySeat } from '@tanawub/shared/activities';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../../context';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { activities, registrations } from '../../db/schema/activities';

export const visibleTo = (viewer?: User) =>
  viewer?.status === 'active' ? undefined : eq(activities.public, true);

/** Seats are counted, not stored, so they add up whatever removes a registration. */
function selectActivities({ db }: Context, viewer?: Pick<User, 'id'>) {
  const seats = eq(registrations.activityId, activities.id);
  return db
    .select({
      ...getTableColumns(activities),
      registeredCount: db.$count(registrations, seats),
      ownSeats: db.$count(
        registrations,
        and(seats, matchAny(registrations.userId, viewer ? [viewer.id] : [])),
      ),
    })
    .from(activities);
}

function toResponse(
  { zone }: Context,
  rows: Awaited<ReturnType<typeof selectActivities>>,
): Activity[] {
  return rows.map(({ ownSeats, ...row }) => ({
    ...row,
    registered: ownSeats > 0,
    startsAt: zone.getInstant(row.date, row.time).toISOString(),
  }));
}

/** From today on, soonest first. */
export async function listActivities(context: Context, viewer?: User): Promise<Activity[]> {
  const coming = gte(activities.date, context.zone.getDay(context.clock()));
  return toResponse(
    context,
    await selectActivities(context, viewer)
      .where(and(coming, visibleTo(viewer)))
      .orderBy(activities.date, activities.time),
  );
}

export async function listAllActivities(
  context: Context,
  officer: User,
  offset: number,
): Promise<Activity[]> {
  return toResponse(
    context,
    await selectActivities(context, officer)
      .orderBy(desc(activities.date), activities.id)
      .offset(offset)
      .limit(PAGE_SIZE),
  );
}

export async function getActivity(
  context: Context,
  viewer: User | undefined,
  id: string,
): Promise<Activity> {
  return getFirstOrThrow(
    toResponse(
      context,
      await selectActivities(context, viewer).where(and(eq(activities.id, id), visibleTo(viewer))),
    ),
  );
}

/** Returns each of today's activities, with whether the user is registered for it. */
export async function listTodaysSeats(context: Context, userId: string): Promise<ActivitySeat[]> {
  const rows = await selectActivities(context, { id: userId })
    .where(eq(activities.date, context.zone.getDay(context.clock())))
    .orderBy(activities.time, activities.id);
  return rows.map(({ id, title, time, ownSeats }) => ({
    id,
    title,
    time,
    registered: ownSeats > 0,
  }));
}

import { and, desc, eq, getTableColumns, gte } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import type { Activity } from '@tanawub/shared/activities';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../../context';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { activities, registrations } from '../../db/schema/activities';

export const visibleTo = (reader?: User) =>
  reader?.status === 'active' ? undefined : eq(activities.public, true);

/** Seats are counted, not stored, so they add up whatever removes a registration. */
function selectActivities({ db }: Context, reader?: User) {
  const seats = eq(registrations.activityId, activities.id);
  return db
    .select({
      ...getTableColumns(activities),
      registeredCount: db.$count(registrations, seats),
      ownSeats: db.$count(
        registrations,
        and(seats, matchAny(registrations.userId, reader ? [reader.id] : [])),
      ),
    })
    .from(activities);
}

function present(
  { zone }: Context,
  rows: Awaited<ReturnType<typeof selectActivities>>,
): Activity[] {
  return rows.map(({ ownSeats, ...row }) => ({
    ...row,
    registered: ownSeats > 0,
    startsAt: zone.instantOf(row.date, row.time).toISOString(),
  }));
}

/** From today on, soonest first. */
export async function listActivities(context: Context, reader?: User): Promise<Activity[]> {
  const coming = gte(activities.date, context.zone.dayOf(context.clock()));
  return present(
    context,
    await selectActivities(context, reader)
      .where(and(coming, visibleTo(reader)))
      .orderBy(activities.date, activities.time),
  );
}

export async function listAllActivities(
  context: Context,
  officer: User,
  offset: number,
): Promise<Activity[]> {
  return present(
    context,
    await selectActivities(context, officer)
      .orderBy(desc(activities.date), activities.id)
      .offset(offset)
      .limit(PAGE_SIZE),
  );
}

export async function getActivity(
  context: Context,
  reader: User | undefined,
  id: string,
): Promise<Activity> {
  return getFirstOrThrow(
    present(
      context,
      await selectActivities(context, reader).where(and(eq(activities.id, id), visibleTo(reader))),
    ),
  );
}

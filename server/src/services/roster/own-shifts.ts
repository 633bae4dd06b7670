import { and, eq, gt, gte, lte, ne, not, or } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { OwnShifts } from '@tanawub/shared/roster';
import { plusDays } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { releasedShifts, shifts } from '../../db/schema/roster';

export function readOwnShifts(
  { db, clock, zone }: Context,
  user: ActiveMember,
): Promise<OwnShifts> {
  const { id, date, start, end, startsAt, endsAt, location, version } = shifts;
  const now = clock();
  const isOwn = and(eq(shifts.assigneeId, user.memberId), not(shifts.cancelled));
  const unended = and(gte(date, plusDays(zone.getDay(now), -1)), gt(endsAt, now.toISOString()));

  return db.transaction(
    async (tx) => {
      const held = await tx
        .select({ id, date, start, end, startsAt, endsAt, location, version })
        .from(shifts)
        .where(and(isOwn, unended))
        .orderBy(startsAt);
      // An ended shift that was ever edited may have been moved from a date that is still ahead.
      const editedAndEnded = tx
        .select({ id })
        .from(shifts)
        .where(and(isOwn, lte(endsAt, now.toISOString()), gt(version, 1)));
      const released = await tx
        .select({ id })
        .from(releasedShifts)
        .innerJoin(shifts, eq(id, releasedShifts.shiftId))
        .where(
          and(
            eq(releasedShifts.memberId, user.memberId),
            or(shifts.cancelled, ne(shifts.assigneeId, user.memberId)),
          ),
        )
        .unionAll(editedAndEnded);
      return {
        userId: user.id,
        locale: user.locale,
        reminder: user.calendarReminder,
        timeZone: zone.name,
        now: now.toISOString(),
        shifts: held,
        releasedIds: released.map((shift) => shift.id),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

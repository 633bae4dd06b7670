import { and, eq, gte, lte, or } from 'drizzle-orm';
import { plusDays } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { shifts } from '../../db/schema/roster';
import { storeShifts } from './store';
import { writeRoster } from './write';

/**
 * Derives the instants of unended shifts again, in case the zone or its rules have changed. It also
 * repairs past shifts that release 1.0 stored without a positive duration.
 */
export async function realignShifts(context: Context): Promise<void> {
  const { db, clock, zone } = context;
  const { date, start, end, startsAt, endsAt } = shifts;
  const isCandidate = or(gte(date, plusDays(zone.getDay(clock()), -1)), lte(endsAt, startsAt));
  const storedSpans = await db
    .selectDistinct({ date, start, end, startsAt, endsAt })
    .from(shifts)
    .where(isCandidate);
  const outdatedSpans = storedSpans.filter((stored) => {
    const span = zone.getSpan(stored);
    return span.startsAt !== stored.startsAt || span.endsAt !== stored.endsAt;
  });
  if (outdatedSpans.length === 0) return;

  const outdatedDates = new Set(outdatedSpans.map((stored) => stored.date));
  const isOutdated = and(isCandidate, matchAny(date, outdatedDates));
  const groups = await db.selectDistinct({ id: shifts.groupId }).from(shifts).where(isOutdated);
  for (const group of groups) {
    await writeRoster(context, group.id, async (write) => {
      const rows = await write.tx
        .select()
        .from(shifts)
        .where(and(eq(shifts.groupId, group.id), isOutdated));
      await storeShifts(
        write,
        rows.map((row) => ({ before: row, after: row })),
      );
    });
  }
}

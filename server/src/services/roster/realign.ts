import { and, eq, gte } from 'drizzle-orm';
import { plusDays } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { shifts } from '../../db/schema/roster';
import { storeShifts } from './store';
import { writeRoster } from './write';

/** Derives the instants of unended shifts again, in case the zone or its rules have changed. */
export async function realignShifts(context: Context): Promise<void> {
  const { db, clock, zone } = context;
  const { date, start, end, startsAt, endsAt } = shifts;
  const hours = await db
    .selectDistinct({ date, start, end, startsAt, endsAt })
    .from(shifts)
    .where(gte(date, plusDays(zone.dayOf(clock()), -1)));
  const wrong = hours.filter((stored) => {
    const span = zone.spanOf(stored);
    return span.startsAt !== stored.startsAt || span.endsAt !== stored.endsAt;
  });
  if (wrong.length === 0) return;

  const onWrongDays = matchAny(date, new Set(wrong.map((stored) => stored.date)));
  const groups = await db.selectDistinct({ id: shifts.groupId }).from(shifts).where(onWrongDays);
  for (const group of groups) {
    await writeRoster(context, [group.id], async (write) => {
      const rows = await write.tx
        .select()
        .from(shifts)
        .where(and(eq(shifts.groupId, group.id), onWrongDays));
      await storeShifts(
        write,
        rows.map((row) => ({ before: row, after: row })),
      );
    });
  }
}

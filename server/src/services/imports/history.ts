import { and, between, eq, inArray, or, sql } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { Period } from '@tanawub/shared/imports';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { importedShifts } from '../../db/schema/imported-shifts';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';

export type Listing = typeof importedShifts.$inferSelect;

/** An existing shift, with what imports and swaps have done to it. */
export interface ShiftHistory {
  shift: ShiftRow;
  listings: Listing[];
  /** The members who gave the shift away in a swap. */
  formerAssigneeIds: (string | null)[];
}

/** Loads the shifts of `period`, and every shift of the imports that they belong to. */
export async function loadHistories(
  executor: Executor,
  groupId: string,
  { first, last }: Period,
): Promise<ShiftHistory[]> {
  const isInGroup = eq(shifts.groupId, groupId);
  const isInPeriod = or(
    between(shifts.date, first, last),
    between(sql`${shifts.imported} ->> 'date'`, first, last),
  );
  const series = await executor
    .selectDistinct({ id: importedShifts.seriesId })
    .from(importedShifts)
    .innerJoin(shifts, eq(shifts.id, importedShifts.shiftId))
    .where(
      and(
        isInGroup,
        or(isInPeriod, between(sql`${importedShifts.values} ->> 'date'`, first, last)),
      ),
    );
  const isInSeries = matchAny(
    importedShifts.seriesId,
    series.map(({ id }) => id),
  );
  const listedIds = executor
    .select({ id: importedShifts.shiftId })
    .from(importedShifts)
    .where(isInSeries);
  const rows = await executor
    .select()
    .from(shifts)
    .where(and(isInGroup, or(isInPeriod, inArray(shifts.id, listedIds))))
    .orderBy(shifts.cancelled, shifts.startsAt, shifts.id);
  if (rows.length === 0) return [];

  const listings = groupBy(
    await executor.select().from(importedShifts).where(isInSeries).orderBy(importedShifts.seriesId),
    ({ shiftId }) => shiftId,
  );
  const ids = rows.map(({ id }) => id);
  const acceptedSwaps = await executor
    .select()
    .from(swaps)
    .where(
      and(
        eq(swaps.groupId, groupId),
        eq(swaps.status, 'accepted'),
        or(matchAny(swaps.fromShiftId, ids), matchAny(swaps.toShiftId, ids)),
      ),
    );
  const handovers = groupBy(
    acceptedSwaps.flatMap((swap) => [
      { shiftId: swap.fromShiftId, memberId: swap.fromMemberId },
      { shiftId: swap.toShiftId, memberId: swap.toMemberId },
    ]),
    ({ shiftId }) => shiftId,
  );

  return rows.map((shift) => ({
    shift,
    listings: listings.get(shift.id) ?? [],
    formerAssigneeIds: handovers.get(shift.id)?.map(({ memberId }) => memberId) ?? [],
  }));
}

/** Returns the shift's row in the import that is being corrected, if that import lists it. */
export const findListing = ({ listings }: ShiftHistory, seriesIds: string[]) =>
  listings.find(({ seriesId }) => seriesIds.includes(seriesId));

import { and, eq, or, sql } from 'drizzle-orm';
import { chunks } from '@tanawub/shared/collections';
import type { ImportChoices } from '@tanawub/shared/imports';
import { sameValues } from '@tanawub/shared/shift-rules';
import type { Transaction } from '../../db/connection';
import { matchAny, ROWS_PER_STATEMENT, selectRows } from '../../db/rows';
import { importedShifts } from '../../db/schema/imported-shifts';
import { findListing, type Listing } from './history';
import type { Plan } from './plan';

/** Records the file's rows under the import that it corrects, or as the new series `batchId`. */
export async function saveSeries(
  tx: Transaction,
  batchId: string,
  { scope, histories, results, missing }: Plan,
  choices: ImportChoices,
): Promise<void> {
  const [seriesId = batchId, ...absorbedIds] = scope.seriesIds;
  const previous = new Map(
    histories
      .flatMap((history) => findListing(history, scope.seriesIds) ?? [])
      .map((listing) => [listing.shiftId, listing]),
  );

  const listings = new Map([...previous].map(([id, listing]) => [id, { ...listing, seriesId }]));
  for (const [{ values }, { after }] of results)
    listings.set(after.id, { seriesId, shiftId: after.id, values, kept: false });
  for (const { id } of missing) {
    const listing = listings.get(id);
    if (listing && choices.missing?.[id] === 'keep') listing.kept = true;
    else listings.delete(id);
  }

  const removedIds = [...previous.keys()].filter((id) => !listings.has(id));
  await tx
    .delete(importedShifts)
    .where(
      or(
        matchAny(importedShifts.seriesId, absorbedIds),
        and(eq(importedShifts.seriesId, seriesId), matchAny(importedShifts.shiftId, removedIds)),
      ),
    );

  const hasChanged = ({ shiftId, values, kept }: Listing) => {
    const stored = previous.get(shiftId);
    return (
      stored?.seriesId !== seriesId || stored.kept !== kept || !sameValues(stored.values, values)
    );
  };
  for (const part of chunks([...listings.values()].filter(hasChanged), ROWS_PER_STATEMENT)) {
    await tx
      .insert(importedShifts)
      .select(selectRows(importedShifts, part))
      .onConflictDoUpdate({
        target: [importedShifts.seriesId, importedShifts.shiftId],
        set: { values: sql`excluded."values"`, kept: sql`excluded.kept` },
      });
  }
}

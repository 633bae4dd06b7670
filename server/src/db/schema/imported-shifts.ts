import { boolean, index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { ShiftValues } from '@tanawub/shared/roster';
import { importBatches } from './imports';
import { shifts } from './roster';

/**
 * The shifts of each series, which is an import with its corrections. A shift that two files list,
 * such as the last night of a month, is in both series.
 */
export const importedShifts = pgTable(
  'imported_shifts',
  {
    /** The id of the series' first batch. */
    seriesId: uuid()
      .notNull()
      .references(() => importBatches.id, { onDelete: 'cascade' }),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    /** The shift's row in the last file of the series that had one. */
    values: jsonb().$type<ShiftValues>().notNull(),
    /** A correction omitted the shift, and the officer chose to keep it. */
    kept: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.seriesId, table.shiftId] }),
    index('imported_shifts_shift').on(table.shiftId),
  ],
);

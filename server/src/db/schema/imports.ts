import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { formerUserId } from './accounts';
import { groups } from './members';

export const importBatches = pgTable(
  'import_batches',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    fileName: text().notNull(),
    rowCount: integer().notNull(),
    added: integer().notNull(),
    changed: integer().notNull(),
    cancelled: integer().notNull(),
    createdBy: formerUserId(),
    createdAt: instant().notNull(),
  },
  (table) => [index('import_batches_created').on(table.createdAt)],
);

import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { media } from './media';

export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    groupIds: uuid().array().notNull(),
    folder: text().notNull(),
    title: text().notNull(),
    fileKey: uuid()
      .notNull()
      .references(() => media.key),
    version: integer().notNull(),
    /** Equals `updatedAt` until the first edit. */
    publishedAt: instant()
      .notNull()
      .default(sql`now()`),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('documents_groups').using('gin', table.groupIds),
    index('documents_file').on(table.fileKey),
    index('documents_updated').on(table.updatedAt, table.id),
  ],
);

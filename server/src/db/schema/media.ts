import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { mediaPurposes } from '@tanawub/shared/media';
import { instant } from '../columns';
import { formerUserId } from './accounts';

export const mediaPurpose = pgEnum('media_purpose', mediaPurposes);

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    purpose: mediaPurpose().notNull(),
    uploaderId: formerUserId(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('media_uploader').on(table.uploaderId)],
);

export type MediaRow = typeof media.$inferSelect;

import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { DEFAULT_WEEKEND_DAYS } from '@tanawub/shared/association';
import type { Localized } from '@tanawub/shared/localized';

/** Has one row at most. */
export const association = pgTable('association', {
  only: boolean().primaryKey().default(true),
  name: jsonb().$type<Localized>().notNull(),
  about: jsonb().$type<Localized>().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  address: text().notNull(),
  weekendDays: integer().array().notNull().default(DEFAULT_WEEKEND_DAYS),
  version: integer().notNull().default(1),
});

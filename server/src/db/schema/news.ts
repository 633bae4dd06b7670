import { date, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Localized } from '@tanawub/shared/localized';
import { newsKinds } from '@tanawub/shared/news';
import { instant, primaryId } from '../columns';

export const newsKind = pgEnum('news_kind', newsKinds);

export const news = pgTable(
  'news',
  {
    id: primaryId(),
    kind: newsKind().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    body: jsonb().$type<Localized>().notNull(),
    imageKeys: uuid().array().notNull(),
    date: date(),
    place: text().notNull().default(''),
    publishedAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('news_feed').on(table.kind, table.publishedAt, table.id),
    index('news_images').using('gin', table.imageKeys),
  ],
);

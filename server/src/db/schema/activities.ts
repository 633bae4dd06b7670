import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Localized } from '@tanawub/shared/localized';
import { clockTime, instant, primaryId } from '../columns';
import { ownerId } from './accounts';
import { media } from './media';

export const activities = pgTable(
  'activities',
  {
    id: primaryId(),
    title: jsonb().$type<Localized>().notNull(),
    description: jsonb().$type<Localized>().notNull(),
    date: date().notNull(),
    time: clockTime().notNull(),
    place: text().notNull(),
    capacity: integer().notNull(),
    public: boolean().notNull(),
    imageKey: uuid().references(() => media.key),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('activities_date').on(table.date),
    index('activities_image').on(table.imageKey),
  ],
);

export const registrations = pgTable(
  'registrations',
  {
    id: primaryId(),
    activityId: uuid()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('registrations_seat_unique').on(table.activityId, table.userId),
    index('registrations_user').on(table.userId),
  ],
);

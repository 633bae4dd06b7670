import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ShiftValues } from '@tanawub/shared/roster';
import { clockTime, instant, primaryId } from '../columns';
import { ownerId } from './accounts';
import { importBatches } from './imports';
import { groups, members } from './members';

export const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id);

export const shifts = pgTable(
  'shifts',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    assigneeId: memberId(),
    date: date().notNull(),
    start: clockTime().notNull(),
    end: clockTime().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    location: text().notNull(),
    version: integer().notNull(),
    cancelled: boolean().notNull().default(false),
    importBatchId: uuid().references(() => importBatches.id),
    /** What the last import said of this shift. The next one is compared with it. */
    imported: jsonb().$type<ShiftValues>(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('shifts_group_date').on(table.groupId, table.date),
    index('shifts_assignee_date').on(table.assigneeId, table.date),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;

export const shiftId = () =>
  uuid()
    .notNull()
    .references(() => shifts.id);

/** Each time that a shift was taken from someone. Calendar sync deletes events on this evidence. */
export const releasedShifts = pgTable(
  'released_shifts',
  { memberId: memberId(), shiftId: shiftId() },
  (table) => [primaryKey({ columns: [table.memberId, table.shiftId] })],
);

/** A row for each shift whose assignee has changed, by a swap, an edit or an import. */
export const takeovers = pgTable(
  'takeovers',
  {
    shiftId: shiftId().primaryKey(),
    firstAssigneeId: memberId(),
    previousAssigneeId: memberId(),
    /** Null where release 1.0 did not record the time of an officer's reassignment. */
    takenOverAt: instant(),
  },
  (table) => [
    index('takeovers_first_assignee').on(table.firstAssigneeId),
    index('takeovers_previous_assignee').on(table.previousAssigneeId),
  ],
);

export const notes = pgTable(
  'notes',
  {
    id: primaryId(),
    shiftId: shiftId(),
    userId: ownerId(),
    text: text().notNull(),
    version: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('notes_user_shift_unique').on(table.userId, table.shiftId),
    index('notes_shift').on(table.shiftId),
  ],
);

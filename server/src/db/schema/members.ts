import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberStatuses } from '@tanawub/shared/members';
import { primaryId } from '../columns';

export const memberStatus = pgEnum('member_status', memberStatuses);

export const groups = pgTable(
  'groups',
  {
    id: primaryId(),
    name: text().notNull(),
    service: text().notNull(),
    hospital: text().notNull(),
    version: integer().notNull().default(1),
    /** Above 0 only for a duplicate that release 1.0 allowed, until it is renamed. */
    duplicateIndex: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('groups_name_unique').on(
      sql`lower(hospital)`,
      sql`lower(service)`,
      sql`lower(name)`,
      table.duplicateIndex,
    ),
  ],
);

/**
 * Changes whenever something that a group's members read in their roster or swaps changes.
 * It is not a column of `groups`, whose rows are locked first: these are written last.
 */
export const groupRevisions = pgTable('group_revisions', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id, { onDelete: 'cascade' }),
  revision: uuid().notNull(),
});

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    fullName: text().notNull(),
    memberStatus: memberStatus().notNull(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    memberNumber: text().unique('members_number_unique'),
    /** Name and number without case or accents, to search and sort by. */
    searchText: text().notNull(),
    // Derived from `fullName`. A change to their derivation needs a migration that recomputes them.
    nameKey: text().notNull(),
    nameAffixes: text().array().notNull(),
    version: integer().notNull().default(1),
    /** Set when a suspended account is deleted or unlinked, until another account is linked. */
    suspended: boolean().notNull().default(false),
    /** The records that were merged into this one, so that a retried merge reports success. */
    mergedIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => [
    index('members_group').on(table.groupId),
    index('members_name').on(table.nameKey),
    index('members_name_affixes').using('gin', table.nameAffixes),
    index('members_order').on(table.searchText, table.id),
  ],
);

export type MemberRow = typeof members.$inferSelect;

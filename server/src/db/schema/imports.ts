import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ImportChoices, Layout, RowChoice } from '@tanawub/shared/imports';
import { instant, primaryId } from '../columns';
import { formerUserId } from './accounts';
import { groups, members } from './members';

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
    /** Distinguishes a retry from another request with the same id. Null in batches of 1.0. */
    requestHash: text(),
    createdBy: formerUserId(),
    createdAt: instant().notNull(),
  },
  (table) => [index('import_batches_created').on(table.createdAt)],
);

const owningGroupId = () =>
  uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });

/** The answers for one kind of file, which is recognized by its layout and its labels. */
export const importTemplates = pgTable(
  'import_templates',
  {
    id: primaryId(),
    groupId: owningGroupId(),
    layout: text().$type<Layout>().notNull(),
    labelKeys: text().array().notNull(),
    choices: jsonb().$type<ImportChoices>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('import_templates_group').on(table.groupId)],
);

/** A name in a group's files that is not a member's exact name, with the officer's answer. */
export const importSpellings = pgTable(
  'import_spellings',
  {
    groupId: owningGroupId(),
    nameKey: text().notNull(),
    spelling: text().notNull(),
    /** Null for a name whose rows are skipped. */
    memberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    // The member's group, and the members whom the spelling fitted, at the time of the answer.
    memberGroupId: uuid(),
    candidateIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.nameKey] }),
    index('import_spellings_member').on(table.memberId),
  ],
);

/** The answer for one row. It applies to later files for as long as the row is unchanged. */
export const importRowChoices = pgTable(
  'import_row_choices',
  {
    groupId: owningGroupId(),
    rowKey: text().notNull(),
    choice: jsonb().$type<RowChoice & Pick<ImportChoices, 'dateOrder'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.rowKey] })],
);

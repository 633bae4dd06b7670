import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accountStatuses, roles } from '@tanawub/shared/accounts';
import { locales } from '@tanawub/shared/fields';
import { instant, primaryId } from '../columns';
import { groups, members, memberStatus } from './members';

export const role = pgEnum('account_role', roles);
export const accountStatus = pgEnum('account_status', accountStatuses);
export const locale = pgEnum('locale', locales);
export const codePurpose = pgEnum('code_purpose', ['confirm', 'reset']);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull(),
    emailConfirmed: boolean().notNull().default(false),
    /** Null for an account created by Apple sign-in or by the create-officer command. */
    passwordHash: text(),
    appleSubject: text().unique('users_apple_subject_unique'),
    /** Stored only to revoke the Apple authorization when the account is deleted. */
    appleRefreshToken: text(),
    role: role().notNull().default('guest'),
    status: accountStatus().notNull().default('pending'),
    memberId: uuid()
      .unique('users_member_unique')
      .references(() => members.id),
    // What the user typed in the profile form. Once linked, the member record is read instead.
    fullName: text().notNull().default(''),
    memberStatus: memberStatus().notNull().default('resident'),
    hospital: text().notNull().default(''),
    service: text().notNull().default(''),
    groupId: uuid().references(() => groups.id),
    locale: locale().notNull().default('fr'),
    pushEnabled: boolean().notNull().default(true),
    offersMuted: boolean().notNull().default(false),
    calendarSync: boolean().notNull().default(false),
    calendarId: text(),
    /** Minutes before a shift, or null for no reminder. */
    calendarReminder: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_email').on(table.email),
    // Several accounts may claim an address until one of them proves it.
    uniqueIndex('users_confirmed_email_unique')
      .on(table.email)
      .where(sql`email_confirmed`),
    index('users_group').on(table.groupId),
    index('users_status').on(table.status, table.createdAt),
    index('users_officers')
      .on(table.createdAt)
      .where(sql`role = 'officer'`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** A column for rows that are erased with their account. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A column for rows that outlive the account that they name. */
export const formerUserId = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownerId(),
    createdAt: instant().notNull(),
    /**
     * Null once a password reset has ended the session. An ended or expired session keeps its row,
     * so that its phone can still learn that the account was deleted.
     */
    lastUsedAt: instant().default(sql`now()`),
    /** The hash of the reset code that opened the session. It identifies a retry of that reset. */
    resetCodeHash: text(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The token hash of each session of a deleted account. */
export const accountDeletions = pgTable('account_deletions', { tokenHash: text().primaryKey() });

export const emailCodes = pgTable(
  'email_codes',
  {
    userId: ownerId(),
    purpose: codePurpose().notNull(),
    /** Hashed together with the address that it went to, so it proves that address alone. */
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
    tries: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

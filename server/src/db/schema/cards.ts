import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { cardStatuses } from '@tanawub/shared/cards';
import { instant, primaryId } from '../columns';
import { formerUserId } from './accounts';
import { media } from './media';

export const cardStatus = pgEnum('card_status', cardStatuses);

export const cards = pgTable(
  'cards',
  {
    id: primaryId(),
    userId: formerUserId(),
    /** The number that the member gave. From approval on, a copy of the register's number. */
    memberNumber: text().notNull(),
    photoKey: uuid().references(() => media.key, { onDelete: 'set null' }),
    status: cardStatus().notNull().default('requested'),
    rejectReason: text(),
    validUntil: date(),
    /** 32 random bytes in hex, drawn at approval. */
    secret: text(),
    approvedBy: formerUserId(),
    requestedAt: instant().notNull(),
    approvedAt: instant(),
    renewedCardId: uuid()
      .unique('cards_one_renewal')
      .references((): AnyPgColumn => cards.id),
    /** Release 1.0 issued the card with another member's number, and the record has none yet. */
    hasDuplicateNumber: boolean().notNull().default(false),
  },
  (table) => [
    index('cards_user').on(table.userId),
    index('cards_photo').on(table.photoKey),
    index('cards_approver').on(table.approvedBy),
    index('cards_status').on(table.status, table.requestedAt, table.id),
    index('cards_duplicate_number')
      .on(table.memberNumber)
      .where(sql`has_duplicate_number`),
    uniqueIndex('cards_one_open')
      .on(table.userId)
      .where(sql`status in ('requested', 'active')`),
  ],
);

export type CardRow = typeof cards.$inferSelect;

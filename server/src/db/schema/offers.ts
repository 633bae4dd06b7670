import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { offerExpiryReasons, offerStatuses } from '@tanawub/shared/offers';
import { instant, primaryId } from '../columns';
import { ownerId } from './accounts';
import { groups } from './members';
import { memberId, shiftId } from './roster';
import { swaps, type RecordedShift } from './swaps';

export const offerStatus = pgEnum('offer_status', offerStatuses);
export const offerExpiryReason = pgEnum('offer_expiry_reason', offerExpiryReasons);

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    fromUserId: ownerId(),
    fromMemberId: memberId(),
    shiftId: shiftId(),
    shift: jsonb().$type<RecordedShift>().notNull(),
    message: text().notNull(),
    status: offerStatus().notNull().default('open'),
    expiryReason: offerExpiryReason(),
    /** The hand-over that taking the offer created. */
    swapId: uuid().references(() => swaps.id),
    createdAt: instant().notNull(),
    closedAt: instant(),
    /** When to warn the owner that nobody has taken the shift. Null once they have been warned. */
    remindAt: instant(),
  },
  (table) => [
    index('offers_group').on(table.groupId),
    index('offers_from_user').on(table.fromUserId),
    index('offers_from_member').on(table.fromMemberId),
    index('offers_open')
      .on(table.groupId)
      .where(sql`status = 'open'`),
    uniqueIndex('offers_one_open')
      .on(table.shiftId)
      .where(sql`status = 'open'`),
  ],
);

export type OfferRow = typeof offers.$inferSelect;

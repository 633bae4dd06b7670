import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Slot } from '@tanawub/shared/roster';
import { expiryReasons, swapStatuses } from '@tanawub/shared/swaps';
import { instant, primaryId } from '../columns';
import { formerUserId } from './accounts';
import { groups } from './members';
import { memberId, shiftId, shifts } from './roster';

export const swapStatus = pgEnum('swap_status', swapStatuses);
export const expiryReason = pgEnum('expiry_reason', expiryReasons);

/** Instants are left out, so that a change of zone rules cannot outdate a record. */
export type RecordedShift = Omit<Slot, 'startsAt' | 'endsAt'>;

export const swaps = pgTable(
  'swaps',
  {
    id: primaryId(),
    groupId: uuid()
      .notNull()
      .references(() => groups.id),
    fromUserId: formerUserId(),
    toUserId: formerUserId(),
    fromMemberId: memberId(),
    toMemberId: memberId(),
    fromShiftId: shiftId(),
    toShiftId: uuid().references(() => shifts.id),
    fromShift: jsonb().$type<RecordedShift>().notNull(),
    toShift: jsonb().$type<RecordedShift>(),
    message: text().notNull(),
    status: swapStatus().notNull().default('pending'),
    expiryReason: expiryReason(),
    createdAt: instant().notNull(),
    respondedAt: instant(),
    remindedAt: instant(),
  },
  (table) => [
    index('swaps_group').on(table.groupId),
    index('swaps_from_user').on(table.fromUserId),
    index('swaps_to_user').on(table.toUserId),
    index('swaps_from_member').on(table.fromMemberId),
    index('swaps_to_member').on(table.toMemberId),
    index('swaps_pending')
      .on(table.groupId)
      .where(sql`status = 'pending'`),
  ],
);

export type SwapRow = typeof swaps.$inferSelect;

/** A row for each shift of a pending request. Its key keeps a shift out of a second one. */
export const swapHolds = pgTable(
  'swap_holds',
  {
    shiftId: shiftId().primaryKey(),
    swapId: uuid()
      .notNull()
      .references(() => swaps.id),
  },
  (table) => [index('swap_holds_swap').on(table.swapId)],
);

import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { NotificationContent, NotificationType } from '@tanawub/shared/notifications';
import { instant, primaryId } from '../columns';
import { formerUserId, ownerId } from './accounts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    /** Orders the rows, also those of one transaction, which share `createdAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: ownerId(),
    /** The account that wrote `content.message`, which is erased when that account is deleted. */
    authorId: formerUserId(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.sequence),
    index('notifications_created').on(table.createdAt),
    index('notifications_author')
      .on(table.authorId)
      .where(sql`author_id is not null`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

export const notificationType = sql<NotificationType>`${notifications.content}->>'type'`;

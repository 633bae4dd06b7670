import { and, eq, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { chunks } from '@tanawub/shared/collections';
import { notificationContent, type NotificationContent } from '@tanawub/shared/notifications';
import { DAY } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { addJobs } from '../../db/queue';
import { matchAny, ROWS_PER_STATEMENT } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { notifications, notificationType } from '../../db/schema/notifications';
import type { OfferRow } from '../../db/schema/offers';
import type { SwapRow } from '../../db/schema/swaps';

export const MAIL_NOTIFICATION_TASK = 'mail_notification';

const RETENTION_PERIOD = 90 * DAY;

export interface NotificationJob {
  notificationId: string;
}

interface NotificationWrite {
  tx: Transaction;
  now: string;
}

interface NewNotification {
  userId: string;
  content: NotificationContent;
  /** The account that wrote `content.message`. */
  authorId?: string | null;
}

/**
 * Stores `newNotifications` and queues their e-mail in `tx`, the transaction of the change. `tx`
 * must have taken the register lock first, so that no recipient is deleted concurrently.
 */
export async function storeNotifications(
  { tx, now }: NotificationWrite,
  newNotifications: NewNotification[],
): Promise<void> {
  for (const batch of chunks(newNotifications, ROWS_PER_STATEMENT)) {
    const values = batch.map((notification) => ({
      ...notification,
      // Parsing strips the fields that the contract does not name, such as a row's other columns.
      content: notificationContent.parse(notification.content),
      createdAt: now,
    }));
    const jobs: NotificationJob[] = await tx
      .insert(notifications)
      .values(values)
      .returning({ notificationId: notifications.id });
    await addJobs(tx, MAIL_NOTIFICATION_TASK, jobs);
  }
  publishChanges(tx, ['notifications'], { userIds: newNotifications.map(({ userId }) => userId) });
}

/** Like `storeNotifications`, for member records. A record without an account is skipped. */
export async function notifyMembers(
  write: NotificationWrite,
  memberNotifications: { memberId: string; content: NotificationContent }[],
): Promise<void> {
  const memberIds = memberNotifications.map(({ memberId }) => memberId);
  const accounts = await write.tx
    .select({ id: users.id, memberId: users.memberId })
    .from(users)
    .where(matchAny(users.memberId, memberIds));
  const userIdsByMember = new Map(accounts.map((account) => [account.memberId, account.id]));
  await storeNotifications(
    write,
    memberNotifications.flatMap(({ memberId, content }) => {
      const userId = userIdsByMember.get(memberId);
      return userId ? { userId, content } : [];
    }),
  );
}

async function markRead({ tx, now }: NotificationWrite, ...conditions: SQL[]): Promise<void> {
  const rows = await tx
    .update(notifications)
    .set({ readAt: now })
    .where(and(isNull(notifications.readAt), ...conditions))
    .returning({ userId: notifications.userId });
  publishChanges(tx, ['notifications'], { userIds: rows.map(({ userId }) => userId) });
}

/** Marks as read the notifications that asked for a response to `requests`. */
export function markRequestsRead(write: NotificationWrite, requests: SwapRow[]): Promise<void> {
  const userIds = requests.flatMap(({ toUserId }) => toUserId ?? []);
  const swapIds = requests.map(({ id }) => id);
  return markRead(
    write,
    matchAny(notifications.userId, userIds),
    sql`${notifications.content}->>'swapId' = any(${sql.param(swapIds)})`,
  );
}

/** Marks as read the notifications that told colleagues of `closedOffers`. */
export async function markOffersRead(write: NotificationWrite, closedOffers: OfferRow[]) {
  if (closedOffers.length === 0) return;
  const authorIds = closedOffers.map(({ fromUserId }) => fromUserId);
  const shiftIds = closedOffers.map(({ shiftId }) => shiftId);
  await markRead(
    write,
    matchAny(notifications.authorId, authorIds),
    eq(notificationType, 'offer'),
    sql`${notifications.content}->'shift'->>'id' = any(${sql.param(shiftIds)})`,
  );
}

/** Erases the messages of `authorId` from other users' notifications. */
export async function eraseAuthoredMessages(tx: Transaction, authorId: string): Promise<void> {
  const rows = await tx
    .update(notifications)
    .set({ content: sql`jsonb_set(${notifications.content}, '{message}', '""')` })
    .where(eq(notifications.authorId, authorId))
    .returning({ userId: notifications.userId });
  publishChanges(tx, ['notifications'], { userIds: rows.map(({ userId }) => userId) });
}

/** Deletes what `userId` received as a member, since the unlinked record may be someone else's. */
export async function deleteMemberNotifications(tx: Transaction, userId: string): Promise<void> {
  await tx
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), ne(notificationType, 'account')));
  publishChanges(tx, ['notifications'], { userIds: [userId] });
}

export async function deleteExpiredNotifications({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock().getTime() - RETENTION_PERIOD).toISOString();
  await db.delete(notifications).where(lt(notifications.createdAt, cutoff));
}

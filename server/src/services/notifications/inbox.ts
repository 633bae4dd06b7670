import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import { isActiveMember, type User } from '@tanawub/shared/accounts';
import type {
  MarkReadInput,
  NotificationFilter,
  NotificationList,
} from '@tanawub/shared/notifications';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { matchAny } from '../../db/rows';
import { notifications, notificationType } from '../../db/schema/notifications';

const isUnread = isNull(notifications.readAt);

/** An account that is not an active member reads only the notifications about the account. */
const matchVisible = (user: User) =>
  and(
    eq(notifications.userId, user.id),
    isActiveMember(user) ? undefined : eq(notificationType, 'account'),
  );

export async function listNotifications(
  { db }: Context,
  user: User,
  { offset, type, unread }: NotificationFilter,
): Promise<NotificationList> {
  const filter = and(type && eq(notificationType, type), unread ? isUnread : undefined);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(matchVisible(user), filter))
    .orderBy(desc(notifications.sequence))
    .offset(offset)
    .limit(PAGE_SIZE);
  return {
    notifications: rows.map(({ id, content, createdAt, readAt }) => ({
      id,
      ...content,
      createdAt,
      readAt,
    })),
    unreadCount: await db.$count(notifications, and(matchVisible(user), isUnread)),
  };
}

/** Ignores the ids that are unknown, already read or another user's. */
export async function markNotificationsRead(
  { db, clock }: Context,
  user: User,
  { ids, throughId }: MarkReadInput,
): Promise<void> {
  const selectSequence = (id: string) =>
    db
      .select({ sequence: notifications.sequence })
      .from(notifications)
      .where(and(eq(notifications.id, id), eq(notifications.userId, user.id)));
  const isSelected = and(
    ids && matchAny(notifications.id, ids),
    throughId ? lte(notifications.sequence, selectSequence(throughId)) : undefined,
  );
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(notifications)
      .set({ readAt: clock().toISOString() })
      .where(and(matchVisible(user), isUnread, isSelected));
    if (rowCount) publishChanges(tx, ['notifications'], { userIds: [user.id] });
  });
}

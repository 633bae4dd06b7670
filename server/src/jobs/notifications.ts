import { eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { NotificationContent } from '@tanawub/shared/notifications';
import type { Context } from '../context';
import { notifications } from '../db/schema/notifications';
import { buildNotificationEmail } from '../mail/notification-email';
import { findUser } from '../services/accounts/users';
import { acceptsEmail, getCurrentContent } from '../services/notifications/delivery';
import {
  deleteExpiredNotifications,
  MAIL_NOTIFICATION_TASK,
  type NotificationJob,
} from '../services/notifications/store';

/** Reads the account at send time, so the e-mail follows its current language and preferences. */
export async function sendNotificationEmail(
  { db, mailer }: Context,
  userId: string,
  content: NotificationContent,
): Promise<void> {
  const recipient = await findUser(db, userId);
  if (!recipient || !acceptsEmail(recipient, content.type)) return;
  await mailer.send(recipient, buildNotificationEmail(content, recipient.locale));
}

export function createNotificationTasks(context: Context): TaskList {
  const { db } = context;
  return {
    async [MAIL_NOTIFICATION_TASK](payload) {
      const { notificationId } = payload as NotificationJob;
      const [row] = await db
        .select()
        .from(notifications)
        .where(eq(notifications.id, notificationId));
      const content = row && (await getCurrentContent(db, row));
      if (content) await sendNotificationEmail(context, row.userId, content);
    },

    sweep_notifications: () => deleteExpiredNotifications(context),
  };
}

import {
  notificationList,
  type MarkReadInput,
  type NotificationFilter,
} from '@tanawub/shared/notifications';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { nothing, type Api } from './client';

export async function getNotifications(api: Api, filter: Partial<NotificationFilter>) {
  const { notifications, unreadCount } = await api.get(notificationList, '/notifications', filter);
  return {
    notifications: notifications.filter((notification) => notification !== null),
    unreadCount,
    hasMore: notifications.length === PAGE_SIZE,
  };
}

export const markNotificationsRead = (api: Api, input: MarkReadInput) =>
  api.post(nothing, '/notifications/read', input);

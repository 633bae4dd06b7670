import {
  notificationList,
  type MarkReadInput,
  type NotificationFilter,
} from '@tanawub/shared/notifications';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { nothing, type Api } from './client';
import { getReceivedLength } from './parse-response';

export async function getNotifications(api: Api, filter: Partial<NotificationFilter>) {
  const page = await api.get(notificationList, '/notifications', filter);
  return { ...page, hasMore: getReceivedLength(page.notifications) === PAGE_SIZE };
}

export const markNotificationsRead = (api: Api, input: MarkReadInput) =>
  api.post(nothing, '/notifications/read', input);

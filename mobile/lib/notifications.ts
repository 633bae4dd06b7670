import type { Notification } from '@tanawub/shared/notifications';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { getNotifications, markNotificationsRead } from './api/notifications';
import type { Core } from './core';
import { createKeyValueStore } from './offline/key-value-store';
import { createPersistedQuery, updatePersistedQueries } from './offline/persisted-query';

const UNSENT_MARKS_KEY = 'unsent-read-marks';

export interface InboxPage {
  notifications: Notification[];
  unreadCount: number;
  hasMore: boolean;
  /** On the first page: the unread roster notifications, also those of later pages. */
  unreadRosterNotifications: Notification[];
}

/** Selects the unread notifications `ids`, or `throughId` and all that are not newer than it. */
export type ReadMark = { ids: string[] } | { throughId: string; createdAt: string };

const countUnread = (notifications: Notification[]) =>
  notifications.filter(({ readAt }) => !readAt).length;

function applyReadMark(page: InboxPage, mark: ReadMark): InboxPage {
  const isMarked = ({ id, createdAt }: Notification) =>
    'ids' in mark ? mark.ids.includes(id) : createdAt <= mark.createdAt;
  const readAt = new Date().toISOString();
  const notifications = page.notifications.map((notification) =>
    isMarked(notification) ? { ...notification, readAt } : notification,
  );
  const remainingCount = 'ids' in mark ? page.unreadCount - mark.ids.length : 0;
  return {
    ...page,
    notifications,
    unreadCount: Math.max(remainingCount, countUnread(notifications)),
    unreadRosterNotifications: page.unreadRosterNotifications.filter((item) => !isMarked(item)),
  };
}

/** The marks that the server has not confirmed. They are in SQLite, so they survive a restart. */
function createMarkQueue({ api, db, session }: Core) {
  const getUserId = () => session.getState().user?.id;
  const userId = getUserId();
  const storage = createKeyValueStore(db, `state:${userId}`);
  const readMarks = () => storage.read<ReadMark[]>(UNSENT_MARKS_KEY) ?? [];

  return {
    addMark: (mark: ReadMark) => storage.write(UNSENT_MARKS_KEY, [...readMarks(), mark]),
    async sendMarks() {
      for (const mark of readMarks()) {
        await markNotificationsRead(api, 'ids' in mark ? mark : { throughId: mark.throughId });
        if (getUserId() !== userId) return;
        const sentJson = JSON.stringify(mark);
        const remainingMarks = readMarks().filter((other) => JSON.stringify(other) !== sentJson);
        storage.write(UNSENT_MARKS_KEY, remainingMarks);
      }
    },
  };
}

async function fetchInboxPage({ api }: Core, pageIndex: number): Promise<InboxPage> {
  const page = await getNotifications(api, { offset: pageIndex * PAGE_SIZE });
  const hasOlderUnread = pageIndex === 0 && page.unreadCount > countUnread(page.notifications);
  const { notifications } = hasOlderUnread
    ? await getNotifications(api, { type: 'roster', unread: true })
    : page;
  return {
    ...page,
    unreadRosterNotifications: notifications.filter(
      ({ type, readAt }) => type === 'roster' && !readAt,
    ),
  };
}

/** Each fetch first sends the unsent marks, so its response already reflects them. */
export function createInboxQuery(core: Core, pageIndex = 0) {
  const markQueue = createMarkQueue(core);
  return createPersistedQuery<InboxPage>(core, {
    key: ['notifications', String(pageIndex)],
    async fetch() {
      await markQueue.sendMarks();
      return fetchInboxPage(core, pageIndex);
    },
  });
}

/** Takes effect at once, also offline, and reaches the server with the next fetch. */
export function markRead(core: Core, mark: ReadMark): void {
  createMarkQueue(core).addMark(mark);
  updatePersistedQueries<InboxPage>(core, 'notifications', (page) => applyReadMark(page, mark));
  void core.queries.invalidateQueries({ queryKey: ['notifications'] });
}

import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createInboxQuery, markRead, type InboxPage, type ReadMark } from '@/lib/notifications';
import { mergeShiftChanges } from '@/lib/shift-changes';
import { joinPages } from './paging';
import { useRuntime, useUser } from './runtime';

const combinePages = (pages: UseQueryResult<InboxPage>[]) => ({
  data: pages[0]?.data && joinPages(pages.map((page) => page.data?.notifications ?? [])),
  error: pages[0]?.error,
  hasMore: pages.at(-1)?.data?.hasMore,
});

export function useInbox() {
  const runtime = useRuntime();
  const [pageCount, setPageCount] = useState(1);
  const { hasMore, ...inbox } = useQueries({
    queries: Array.from({ length: pageCount }, (_, index) => createInboxQuery(runtime, index)),
    combine: combinePages,
  });
  return {
    ...inbox,
    loadMore: () => void (hasMore && setPageCount(pageCount + 1)),
    refetch: () => runtime.queries.invalidateQueries({ queryKey: ['notifications'] }),
  };
}

function useFirstPage<Selection>(select: (page: InboxPage) => Selection) {
  const enabled = useUser() !== null;
  return useQuery({ ...createInboxQuery(useRuntime()), enabled, select }).data;
}

export const useUnreadCount = () => useFirstPage((page) => page.unreadCount) ?? 0;

const selectUnseenChanges = ({ unreadRosterNotifications }: InboxPage) => ({
  changes: mergeShiftChanges(unreadRosterNotifications),
  notificationIds: unreadRosterNotifications.map(({ id }) => id),
});

/** The changes to the member's shifts whose notifications are unread. */
export const useUnseenShiftChanges = () =>
  useFirstPage(selectUnseenChanges) ?? { changes: [], notificationIds: [] };

export function useMarkRead() {
  const runtime = useRuntime();
  return (mark: ReadMark) => markRead(runtime, mark);
}

import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { NewsItem, NewsKind } from '@tanawub/shared/news';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { getNews, getNewsItem, newsWrites } from '@/lib/api/news';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { joinPages } from './paging';
import { usePublication } from './publishing';
import { useRuntime } from './runtime';

const combine = (pages: UseQueryResult<NewsItem[]>[]) => ({
  data: pages[0]?.data && joinPages(pages.map((page) => page.data ?? [])),
  error: pages[0]?.error,
  hasMore: pages.at(-1)?.data?.length === PAGE_SIZE,
});

/** Each page is a kept query of its own, so whatever was scrolled to once reads offline. */
export function useNewsFeed(kind: NewsKind) {
  const runtime = useRuntime();
  const [pageCount, setPageCount] = useState(1);
  const queries = Array.from({ length: pageCount }, (_, page) =>
    createPersistedQuery(runtime, {
      key: ['news', kind, String(page)],
      public: true,
      fetch: () => getNews(runtime.api, { kind, offset: page * PAGE_SIZE }),
    }),
  );
  const { hasMore, ...feed } = useQueries({ queries, combine });
  return {
    ...feed,
    more: () => void (hasMore && setPageCount(pageCount + 1)),
    refetch: () => runtime.queries.invalidateQueries({ queryKey: ['news', kind] }),
  };
}

/** Bypasses the offline cache, so that an edit does not overwrite another officer's changes. */
export function useCurrentNewsItem(id: string | undefined) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['news', 'current', id],
    queryFn: id ? () => getNewsItem(api, id) : skipToken,
    gcTime: 0,
  });
}

export const useNewsPublication = (id?: string) => usePublication('news', newsWrites, id);

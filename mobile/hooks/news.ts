import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { newsKinds, type NewsItem, type NewsKind } from '@tanawub/shared/news';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { getNews, newsEndpoints } from '@/lib/api/news';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { joinPages } from './paging';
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

/** Starts from the feed's copy, so that it reads offline. `data` is null if it was removed. */
export function useNewsItem(id: string) {
  const { api, queries } = useRuntime();
  return useQuery({
    queryKey: ['news', 'item', id],
    queryFn: () => newsEndpoints.find(api, id),
    initialData: () =>
      newsKinds
        .flatMap((kind) => queries.getQueriesData<NewsItem[]>({ queryKey: ['news', kind] }))
        .flatMap(([, page]) => page ?? [])
        .find((item) => item.id === id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

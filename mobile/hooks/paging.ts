import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { byId } from '@tanawub/shared/collections';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Api } from '@/lib/api/client';
import type { Topic } from '@/lib/offline/persisted-query';
import { getCacheScope } from '@/lib/stores/session';
import { useRuntime, useUser } from './runtime';

/** An item that a newer one pushed onto the next page shows once. */
export const joinPages = <Item extends { id: string }>(pages: Item[][]) => [
  ...byId(pages.flat()).values(),
];

/** A long list for officers, read page by page. A new search replaces the old once it arrives. */
export function usePagedQuery<Item extends { id: string }>(
  key: [Topic, ...unknown[]],
  fetch: (api: Api, offset: number) => Promise<Item[]>,
) {
  const { api } = useRuntime();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...key, getCacheScope(useUser())],
    queryFn: ({ pageParam }) => fetch(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => data && joinPages(data.pages), [data]),
    error,
    refetch,
    // By default, fetchNextPage cancels a running refetch, which would leave earlier pages stale.
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

/** What is typed in a search field, and the same once typing has paused. */
export function useSearchText() {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed), 200);
    return () => clearTimeout(pause);
  }, [typed]);
  return { q, field: { value: typed, onChange: setTyped } };
}

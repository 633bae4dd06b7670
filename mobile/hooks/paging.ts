import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { byId } from '@tanawub/shared/collections';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Api } from '@/lib/api/client';
import type { Topic } from '@/lib/offline/kept-query';
import { standingOf } from '@/lib/stores/session';
import { useRuntime, useUser } from './runtime';

/** Options for a list that the server sends by offset. An item pushed onto the next page shows once. */
export const byOffset = {
  initialPageParam: 0,
  getNextPageParam: (page: unknown[], pages: unknown[]) =>
    page.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
  select: <Item extends { id: string }>({ pages }: InfiniteData<Item[], number>) => [
    ...byId(pages.flat()).values(),
  ],
};

export function withMore<Item>({
  data,
  error,
  refetch,
  hasNextPage,
  fetchNextPage,
}: UseInfiniteQueryResult<Item[]>) {
  return { data, error, refetch, more: () => void (hasNextPage && fetchNextPage()) };
}

export type Paged<Item> = ReturnType<typeof withMore<Item>>;

/** A long list for officers, read page by page. A new search replaces the old once it arrives. */
export function usePagedQuery<Item extends { id: string }>(
  key: [Topic, ...unknown[]],
  fetch: (api: Api, offset: number) => Promise<Item[]>,
): Paged<Item> {
  const { api } = useRuntime();
  return withMore(
    useInfiniteQuery({
      queryKey: [...key, standingOf(useUser())],
      queryFn: ({ pageParam }) => fetch(api, pageParam),
      ...byOffset,
      select: byOffset.select<Item>,
      placeholderData: keepPreviousData,
    }),
  );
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

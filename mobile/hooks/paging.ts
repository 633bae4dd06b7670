import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { byId } from '@tanawub/shared/collections';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Api } from '@/lib/api/client';
import { getReceivedLength } from '@/lib/api/parse-response';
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
    async queryFn({ pageParam }) {
      const items = await fetch(api, pageParam);
      return { items, isLast: getReceivedLength(items) < PAGE_SIZE };
    },
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.isLast ? undefined : pages.length * PAGE_SIZE),
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => data && joinPages(data.pages.map((page) => page.items)), [data]),
    error,
    refetch,
    // By default, fetchNextPage cancels a running refetch, which would leave earlier pages stale.
    more: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

/** Returns `value` once it has stayed the same for 200 ms. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), 200);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** The props of a search field, and its debounced text `q`. */
export function useSearchText() {
  const [input, setInput] = useState('');
  return { q: useDebouncedValue(input), field: { value: input, onChange: setInput } };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { GroupDocument } from '@tanawub/shared/documents';
import { getAllDocuments, getDocuments } from '@/lib/api/documents';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { usePagedQuery } from './paging';
import { useMember, useRuntime } from './runtime';

export function useDocuments() {
  const runtime = useRuntime();
  const query = useQuery({
    ...createPersistedQuery(runtime, {
      key: ['documents'],
      fetch: () => getDocuments(runtime.api),
    }),
    enabled: useMember() !== undefined,
  });
  useEffect(() => query.data && runtime.downloads.keepOnly(query.data), [runtime, query.data]);
  return query;
}

/** `data` is null if the document is not among those of the member's group. */
export function useDocument(id: string) {
  const { data, error, isFetching, refetch } = useDocuments();
  const isMissing = data !== undefined && !isFetching && !error;
  const document = data?.find((candidate) => candidate.id === id);
  return { data: document ?? (isMissing ? null : undefined), error, refetch };
}

export type DownloadState =
  'absent' | 'running' | 'failed' | 'current' | 'outdated' | 'updateFailed';

export function useDownload({ id, version }: GroupDocument) {
  const { downloads } = useRuntime();
  const copy = useStore(downloads.saved, (saved) => saved[id]);
  const transfer = useStore(downloads.transfers, (transfers) => transfers[id]);

  function getState(): DownloadState {
    if (typeof transfer === 'number') return 'running';
    if (!copy) return transfer ?? 'absent';
    if (copy.version >= version) return transfer ?? 'current';
    return transfer === 'failed' ? 'updateFailed' : 'outdated';
  }

  return { copy, state: getState(), progress: typeof transfer === 'number' ? transfer : 0 };
}

export const useAllDocuments = () => usePagedQuery(['documents', 'all'], getAllDocuments);

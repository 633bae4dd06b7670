import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { GroupDocument } from '@tanawub/shared/documents';
import { documentWrites, getAllDocuments, getDocuments } from '@/lib/api/documents';
import type { LocalDownload } from '@/lib/offline/downloads';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import type { ViewerHandle } from '@/lib/ports/document-viewer';
import type { ViewerCommand, ViewerState } from '@/viewer/messages';
import { useLook } from './look';
import { usePagedQuery } from './paging';
import { usePublication } from './publishing';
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

export type DownloadState = 'absent' | 'running' | 'failed' | 'current' | 'outdated';

export function useDownload({ id, version }: GroupDocument) {
  const { downloads } = useRuntime();
  const copy = useStore(downloads.saved, (saved) => saved[id]);
  const transfer = useStore(downloads.transfers, (transfers) => transfers[id]);
  if (typeof transfer === 'number') return { copy, state: 'running', share: transfer } as const;
  const kept = copy?.version === version ? 'current' : 'outdated';
  return { copy, state: transfer ?? (copy ? kept : 'absent'), share: 0 } as const;
}

/** A multiple of four, so that each part is whole base64. */
const PART_LENGTH = 2 ** 20;

/** The app's end of the conversation with the viewer page. */
export function useViewer({ localPath, mime }: LocalDownload) {
  const { files } = useRuntime().ports;
  const ground = useLook().palette.fill;
  const handle = useRef<ViewerHandle>(null);
  const [state, setState] = useState<ViewerState>({});
  const send = useCallback(
    (command: ViewerCommand) => handle.current?.postMessage(JSON.stringify(command)),
    [],
  );

  const onMessage = useCallback(
    (message: string) => {
      const news = JSON.parse(message) as ViewerState;
      setState((known) => ({ ...known, ...news }));
      if (news.phase !== 'waiting') return;
      files.readBase64(localPath).then(
        (file) => {
          for (let at = 0; at < file.length; at += PART_LENGTH)
            send({ type: 'part', base64: file.slice(at, at + PART_LENGTH) });
          send({ type: 'open', mime, ground });
        },
        () => setState({ phase: 'failed' }),
      );
    },
    [files, localPath, mime, ground, send],
  );

  return { handle, state, send, onMessage };
}

export const useAllDocuments = () => usePagedQuery(['documents', 'all'], getAllDocuments);

export const useDocumentPublication = (id?: string) =>
  usePublication('documents', documentWrites, id);

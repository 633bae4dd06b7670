import { createStore } from 'zustand/vanilla';
import type { GroupDocument } from '@tanawub/shared/documents';
import type { Core } from '../core';
import { followUser } from '../stores/session';
import { createKeyValueStore, type KeyValueStore } from './key-value-store';

export interface LocalDownload {
  documentId: string;
  version: number;
  localPath: string;
  mime: string;
  downloadedAt: string;
}

/** The signed-in user's documents on this phone. */
export function createDownloads({ api, db, ports, session }: Core) {
  const saved = createStore<Record<string, LocalDownload | undefined>>(() => ({}));
  /** How far each running download is, from 0 to 1. */
  const transfers = createStore<Record<string, number | 'failed' | undefined>>(() => ({}));
  const running = new Map<string, AbortController>();
  let storage: KeyValueStore | undefined;

  function reset(kept = {}) {
    for (const controller of running.values()) controller.abort();
    saved.setState(kept, true);
    transfers.setState({}, true);
  }

  followUser(session, (userId) => {
    storage = userId ? createKeyValueStore(db, `answers:${userId}`) : undefined;
    reset(storage?.read('downloads'));
  });

  /** The earlier file goes only once the record no longer names it. */
  function record(documentId: string, download?: LocalDownload) {
    const earlier = saved.getState()[documentId];
    saved.setState({ [documentId]: download });
    storage?.write('downloads', saved.getState());
    if (earlier && earlier.localPath !== download?.localPath) ports.files.remove(earlier.localPath);
  }

  return {
    saved,
    transfers,
    cancel: (documentId: string) => running.get(documentId)?.abort(),
    remove: (documentId: string) => record(documentId),

    async download({ id, version, fileKey, mime, sizeBytes }: GroupDocument): Promise<void> {
      if (running.has(id)) return;
      const controller = new AbortController();
      const { signal } = controller;
      const show = (state?: number | 'failed') =>
        transfers.setState({ [id]: signal.aborted ? undefined : state });
      const localPath = `${id}-${version}`;
      running.set(id, controller);
      show(0);
      try {
        await ports.files.download(localPath, {
          ...api.sourceOf(`/media/${fileKey}`),
          sizeBytes,
          signal,
          onProgress: show,
        });
        record(id, {
          documentId: id,
          version,
          localPath,
          mime,
          downloadedAt: new Date().toISOString(),
        });
        show();
      } catch {
        show('failed');
      } finally {
        running.delete(id);
      }
    },

    /** Removes what was withdrawn, or belongs to a group that the user has left. */
    keepOnly(documents: GroupDocument[]): void {
      for (const download of Object.values(saved.getState())) {
        if (download && !documents.some(({ id }) => id === download.documentId))
          record(download.documentId);
      }
    },

    erase(): void {
      reset();
      ports.files.clear();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import type { GroupDocument } from '@tanawub/shared/documents';
import { SECOND } from '@tanawub/shared/time';
import { documentEndpoints } from '../api/documents';
import type { Core } from '../core';
import { logError } from '../log';
import { followUser } from '../stores/session';
import { createKeyValueStore, type KeyValueStore } from './key-value-store';

export interface LocalDownload {
  documentId: string;
  version: number;
  localPath: string;
  mime: string;
  downloadedAt: string;
}

/** A download fails after this long without a byte. */
export const STALL_TIMEOUT = 30 * SECOND;

/** The signed-in user's documents on this phone. */
export function createDownloads({ api, db, ports, queries, session }: Core) {
  const saved = createStore<Record<string, LocalDownload | undefined>>(() => ({}));
  /** The progress of each running download, from 0 to 1. */
  const transfers = createStore<Record<string, number | 'failed' | undefined>>(() => ({}));
  const running = new Map<string, AbortController>();
  let storage: KeyValueStore | undefined;

  function cancel(documentId: string): void {
    running.get(documentId)?.abort();
    running.delete(documentId);
    transfers.setState({ [documentId]: undefined });
  }

  function reset(storedDownloads = {}) {
    for (const documentId of running.keys()) cancel(documentId);
    saved.setState(storedDownloads, true);
    transfers.setState({}, true);
  }

  followUser(session, (userId) => {
    storage = userId ? createKeyValueStore(db, `answers:${userId}`) : undefined;
    reset(storage?.read('downloads'));
  });

  /** The previous file is removed only once the record no longer names it. */
  function saveRecord(documentId: string, download?: LocalDownload) {
    const previous = saved.getState()[documentId];
    saved.setState({ [documentId]: download });
    storage?.write('downloads', saved.getState());
    if (previous && previous.localPath !== download?.localPath)
      ports.files.remove(previous.localPath);
  }

  async function transferFile(
    localPath: string,
    { fileKey, sizeBytes }: GroupDocument,
    controller = new AbortController(),
    onProgress?: (progress: number) => void,
  ): Promise<void> {
    const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT);
    let stallTimer = startStallTimer();
    try {
      await ports.files.download(localPath, {
        ...api.getSource(`/media/${fileKey}`),
        sizeBytes,
        signal: controller.signal,
        onProgress(progress) {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          onProgress?.(progress);
        },
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  return {
    saved,
    transfers,
    cancel,
    remove: (documentId: string) => saveRecord(documentId),

    /** Downloads the current file, which can be newer than the one in the phone's list. */
    async download(documentId: string): Promise<void> {
      if (running.has(documentId)) return;
      const controller = new AbortController();
      const isCancelled = () => running.get(documentId) !== controller;
      function setTransfer(state?: number | 'failed') {
        if (!isCancelled()) transfers.setState({ [documentId]: state });
      }
      running.set(documentId, controller);
      setTransfer(0);
      try {
        const document = await documentEndpoints.find(api, documentId);
        void queries.invalidateQueries({ queryKey: ['documents'] });
        if (document && !isCancelled()) {
          const { version, mime } = document;
          const localPath = `${documentId}-${version}`;
          await transferFile(localPath, document, controller, setTransfer);
          const downloadedAt = new Date().toISOString();
          saveRecord(documentId, { documentId, version, localPath, mime, downloadedAt });
        }
        setTransfer(undefined);
      } catch (error) {
        if (!isCancelled()) logError('download a document', error);
        setTransfer('failed');
      } finally {
        if (!isCancelled()) running.delete(documentId);
      }
    },

    /** Returns the file of `document`, and keeps no copy. */
    async fetchBase64(document: GroupDocument): Promise<string> {
      const localPath = `preview-${Date.now()}`;
      await transferFile(localPath, document);
      return ports.files.readBase64(localPath).finally(() => ports.files.remove(localPath));
    },

    getLastPage: (documentId: string) => storage?.read<number>(`last-page/${documentId}`) ?? 1,
    setLastPage: (documentId: string, page: number) =>
      storage?.write(`last-page/${documentId}`, page),

    /** Removes what was withdrawn, or belongs to a group that the user has left. */
    keepOnly(documents: GroupDocument[]): void {
      for (const download of Object.values(saved.getState())) {
        if (download && !documents.some(({ id }) => id === download.documentId))
          saveRecord(download.documentId);
      }
    },

    erase(): void {
      reset();
      ports.files.clear();
    },
  };
}

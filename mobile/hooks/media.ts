import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaPurpose } from '@tanawub/shared/media';
import { uploadMedia } from '@/lib/api/media';
import type { Attachment } from '@/lib/api/upload';
import { convertImage, pickImages } from '@/lib/attachments';
import { showToast } from '@/lib/feedback';
import { logError } from '@/lib/log';
import { useRuntime } from './runtime';

/** Uploads a form's new attachments. A second submission skips those that were uploaded. */
export function useUploads(purpose: MediaPurpose) {
  const { api } = useRuntime();
  const uploadedKeys = useRef(new Set<string>());
  const [progress, setProgress] = useState<number>();

  async function upload(attachments: Attachment[]): Promise<void> {
    const pending = attachments.flatMap(({ key, local }) =>
      local && !uploadedKeys.current.has(key) ? { key, local } : [],
    );
    try {
      for (const [index, { key, local }] of pending.entries()) {
        const onProgress = (fraction: number) => setProgress((index + fraction) / pending.length);
        onProgress(0);
        await uploadMedia(api, local, { id: key, purpose }, onProgress);
        uploadedKeys.current.add(key);
      }
    } finally {
      setProgress(undefined);
    }
  }

  return { upload, progress };
}

/** Picks and converts images. `onImage` receives each one, in the order in which it was picked. */
export function useImagePicker(maxSide: number, onImage: (image: Attachment) => void) {
  const { t } = useTranslation();
  const [pendingCount, setPendingCount] = useState(0);
  const [isWaiting, setIsWaiting] = useState(false);
  /** Each running batch resolves with whether all its images were converted. */
  const batches = useRef(new Set<Promise<boolean>>());
  const addPending = (count: number) => setPendingCount((current) => current + count);

  function reportFailure(error: unknown): undefined {
    logError('pick an image', error);
    showToast('error', t('publish.unreadableImage'));
  }

  async function runBatch(maxCount: number, earlierBatches: Promise<unknown>): Promise<boolean> {
    // The picker can take seconds to return large files after its sheet has closed.
    addPending(1);
    const assets = await pickImages(maxCount).catch(reportFailure);
    addPending((assets?.length ?? 0) - 1);
    if (!assets) return false;

    // One at a time, since each is whole in memory while it is converted.
    await earlierBatches;
    let isComplete = true;
    for (const asset of assets) {
      const image = await convertImage(asset, maxSide).catch(reportFailure);
      if (image) onImage(image);
      else isComplete = false;
      addPending(-1);
    }
    return isComplete;
  }

  return {
    /** The number of picked images that `onImage` has not received yet. */
    pendingCount,
    /** Whether `runWhenReady` is waiting. */
    isWaiting,

    async pick(maxCount: number): Promise<void> {
      const batch = runBatch(maxCount, Promise.all(batches.current));
      batches.current.add(batch);
      await batch;
      batches.current.delete(batch);
    },

    /** Calls `action` once the pending images are converted, unless one of them fails. */
    async runWhenReady(action: () => Promise<unknown>): Promise<void> {
      setIsWaiting(batches.current.size > 0);
      const results = await Promise.all(batches.current);
      if (results.every(Boolean)) await action();
      setIsWaiting(false);
    },
  };
}

export type ImagePicker = ReturnType<typeof useImagePicker>;

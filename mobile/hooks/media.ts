import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaPurpose } from '@tanawub/shared/media';
import { uploadMedia } from '@/lib/api/media';
import type { Attachment } from '@/lib/api/upload';
import { pickImages } from '@/lib/attachments';
import { showToast } from '@/lib/feedback';
import { useRuntime } from './runtime';

/** Uploads a form's new attachments. Sending the form again skips those that already arrived. */
export function useUploads(purpose: MediaPurpose) {
  const { api } = useRuntime();
  const arrived = useRef(new Set<string>());
  const [progress, setProgress] = useState<number>();

  async function upload(attachments: Attachment[]): Promise<void> {
    const due = attachments.flatMap(({ key, local }) =>
      local && !arrived.current.has(key) ? { key, local } : [],
    );
    try {
      for (const [done, { key, local }] of due.entries()) {
        const advance = (share: number) => setProgress((done + share) / due.length);
        advance(0);
        await uploadMedia(api, local, { id: key, purpose }, advance);
        arrived.current.add(key);
      }
    } finally {
      setProgress(undefined);
    }
  }

  return { upload, progress };
}

/** `mutate` takes how many images may be picked. */
export function useImagePicker(longestSide: number, onPicked: (images: Attachment[]) => void) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (most: number) => pickImages(most, longestSide),
    onSuccess: (images) => images.length > 0 && onPicked(images),
    onError: () => showToast('error', t('common.unreadableFile')),
  });
}

import { useTranslation } from 'react-i18next';
import type { Publishing } from '@/lib/api/publishing';
import type { Attachment } from '@/lib/api/upload';
import { useUploads } from './media';
import { useApiMutation, useNewId } from './server';

/** Saves or removes what a form publishes: a new item, or the one with `existingId`. */
export function usePublication<Input>(
  topic: 'news' | 'activities' | 'documents',
  writes: Publishing<Input>,
  existingId?: string,
) {
  const { t } = useTranslation();
  const newId = useNewId();
  const id = existingId ?? newId;
  const { upload, progress } = useUploads(topic === 'documents' ? 'document' : 'image');

  const save = useApiMutation(
    async (api, { input, files }: { input: Input; files: Attachment[] }) => {
      await upload(files);
      return (existingId ? writes.edit : writes.create)(api, id, input);
    },
    {
      invalidates: [topic],
      success: t(existingId ? 'common.saved' : 'publish.published'),
      quiet: true,
    },
  );
  const remove = useApiMutation((api) => writes.remove(api, id), {
    invalidates: [topic],
    success: t('publish.removed'),
  });
  return { save, remove, progress, existing: existingId !== undefined };
}

export type Publication<Input> = ReturnType<typeof usePublication<Input>>;

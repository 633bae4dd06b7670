import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState } from 'react';
import { isApiError } from '@tanawub/shared/api-errors';
import { byId } from '@tanawub/shared/collections';
import type {
  ImportBatch,
  ImportChoices,
  ImportPreview,
  ReadOptions,
} from '@tanawub/shared/imports';
import { applyImport, getImports, previewDraft, previewFile } from '@/lib/api/imports';
import type { PickedFile } from '@/lib/api/upload';
import { triggerOutcomeHaptic } from '@/lib/feedback';
import { mergeChoices } from '@/lib/imports/choices';
import { listQuestions } from '@/lib/imports/questions';
import { countOutcomes } from '@/lib/imports/summary';
import { useRuntime } from './runtime';
import { useApiMutation, useLiveQuery, useNewId } from './server';

type MissingChoices = NonNullable<ImportChoices['missing']>;

export const usePastImports = () => useLiveQuery(['imports', 'past'], getImports);

/** The import of one file into one group: its preview, the officer's answers, and the request. */
export function useImport(file: PickedFile, groupId: string, options: ReadOptions) {
  const { api } = useRuntime();
  const queryId = useNewId();
  const [batchId, setBatchId] = useState(randomUUID);
  const [choices, setChoices] = useState<ImportChoices>({});
  // Keeping or cancelling a missing shift changes no row, so it needs no new preview.
  const [missing, setMissing] = useState<MissingChoices>({});
  /** The preview of a request that got no response, and that may have been applied. */
  const [unacknowledged, setUnacknowledged] = useState<ImportPreview>();
  const upload = useRef<ImportPreview>(undefined);

  const query = useQuery({
    queryKey: ['imports', queryId, choices],
    async queryFn() {
      if (!upload.current) {
        upload.current = await previewFile(api, file, groupId, options);
        return upload.current;
      }
      const { fileName, fileRows, source, suggestedGroupId } = upload.current;
      const answered = await previewDraft(api, { groupId, fileName, fileRows, choices });
      return { ...answered, source, suggestedGroupId };
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const preview = query.data;
  const cancelled = preview?.missing.filter(({ id }) => missing[id] === 'cancel') ?? [];

  const mutation = useApiMutation(
    (client, { basis, fileName, fileRows }: ImportPreview) =>
      applyImport(client, {
        id: batchId,
        groupId,
        basis,
        fileName,
        fileRows,
        choices: { ...choices, missing, confirmedCancellations: cancelled.length },
      }),
    {
      invalidates: ['roster', 'swaps', 'members', 'imports'],
      apply: () => triggerOutcomeHaptic('success'),
    },
  );

  function handleError(error: unknown, sent: ImportPreview) {
    if (!isApiError(error)) setUnacknowledged(unacknowledged ?? sent);
    if (!isApiError(error, 'import_already_applied')) return;
    setBatchId(randomUUID());
    setUnacknowledged(undefined);
  }

  /** After a lost response, the retry's preview shows no change, and so nobody to tell. */
  function getAppliedPreview(batch: ImportBatch, sent: ImportPreview): ImportPreview {
    const { added, changed } = countOutcomes(sent.rows);
    const describesBatch =
      batch.added === added && batch.changed === changed && batch.cancelled <= sent.missing.length;
    return describesBatch ? sent : (unacknowledged ?? sent);
  }

  return {
    groupId,
    query,
    mutation,
    choices,
    missing,
    cancelled,
    getAppliedPreview,
    questions: useMemo(() => listQuestions(preview?.rows ?? []), [preview]),
    members: useMemo(() => byId(preview?.members ?? []), [preview]),
    hasChoices: Object.keys({ ...choices, ...missing }).length > 0,
    addAnswer: (answer: ImportChoices) => setChoices((earlier) => mergeChoices(earlier, answer)),
    decideMissing: (shifts: { id: string }[], action: MissingChoices[string]) =>
      setMissing((earlier) => ({
        ...earlier,
        ...Object.fromEntries(shifts.map(({ id }) => [id, action])),
      })),
    clearChoices() {
      setChoices({});
      setMissing({});
    },
    submitImport: () => preview && mutation.mutate(preview, { onError: handleError }),
  };
}

export type ImportSession = ReturnType<typeof useImport>;

export interface StepProps {
  session: ImportSession;
  preview: ImportPreview;
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTime, day } from '@tanawub/shared/fields';
import {
  countUnresolved,
  type Cells,
  type ImportBatch,
  type ImportChoices,
  type ImportDraft,
} from '@tanawub/shared/imports';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { applyImport, getImports, previewDraft, previewFile } from '@/lib/api/imports';
import type { PickedFile } from '@/lib/api/upload';
import { mergeChoices } from '@/lib/imports';
import { joinWithDots } from '@/lib/names';
import { useRuntime } from './runtime';
import { useApiMutation, useLiveQuery, useNewId } from './server';
import { useDateFormatter } from './time';

export const usePastImports = () => useLiveQuery(['imports', 'past'], getImports);

/** What an import did: "12 added, 1 changed". */
export function useTally() {
  const { t } = useTranslation();
  return (batch: ImportBatch) =>
    (['added', 'changed', 'cancelled'] as const)
      .filter((effect) => batch[effect] > 0)
      .map((effect) => t(`imports.${effect}Count`, { count: batch[effect] }))
      .join(t('common.comma')) || t('imports.noChange');
}

/** A row's day, hours and place, with any cell that could not be read as it was typed. */
export function useRowSummary() {
  const words = useDateFormatter();
  return ({ date, start, end, location }: Omit<Cells, 'memberName'>) => {
    const readable = [start, end].every((time) => clockTime.safeParse(time).success);
    return joinWithDots(
      day.safeParse(date).success ? words.day(date, 'short') : date && leftToRight(date),
      leftToRight(readable ? hoursText({ start, end }) : `${start}–${end}`),
      location,
    );
  };
}

/** One file on its way into one group: its preview, the officer's answers, and the import. */
export function useImport(file: PickedFile, groupId: string) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const tally = useTally();
  const id = useNewId();
  const [answers, setAnswers] = useState<ImportChoices[]>([]);
  // Keeping or cancelling a missing shift changes no row, so it needs no new preview.
  const [missing, setMissing] = useState<NonNullable<ImportChoices['missing']>>({});
  const choices = useMemo(() => mergeChoices(answers), [answers]);
  const contents = useRef<Pick<ImportDraft, 'fileName' | 'fileRows'>>(undefined);

  const preview = useQuery({
    queryKey: ['imports', id, choices],
    async queryFn() {
      if (contents.current) return previewDraft(api, { ...contents.current, groupId, choices });
      const first = await previewFile(api, file, groupId);
      contents.current = { fileName: first.fileName, fileRows: first.fileRows };
      return first;
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  const importing = useApiMutation(applyImport, {
    invalidates: ['roster', 'swaps', 'members', 'imports'],
    success: (batch) => t('imports.done', { tally: tally(batch) }),
  });

  return {
    preview,
    missing,
    importing,
    answered: answers.length,
    hasChoices: answers.length > 0 || Object.keys(missing).length > 0,
    clearChoices() {
      setAnswers([]);
      setMissing({});
    },
    unresolved: preview.data ? countUnresolved(preview.data, { missing }) : 0,
    answer: (choice: ImportChoices) => setAnswers((earlier) => [...earlier, choice]),
    undo: () => setAnswers((earlier) => earlier.slice(0, -1)),
    decideMissing: (shiftIds: string[], fate: 'keep' | 'cancel') =>
      setMissing((earlier) => ({
        ...earlier,
        ...Object.fromEntries(shiftIds.map((shiftId) => [shiftId, fate])),
      })),
    confirm() {
      if (!preview.data) return;
      const { basis, fileName, fileRows } = preview.data;
      importing.mutate({
        id,
        groupId,
        basis,
        fileName,
        fileRows,
        choices: { ...choices, missing },
      });
    },
  };
}

export type ImportRun = ReturnType<typeof useImport>;

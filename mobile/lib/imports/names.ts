import { groupBy } from '@tanawub/shared/collections';
import type { ImportChoices, ImportPreview, NameChoice, OpenName } from '@tanawub/shared/imports';
import { createRowChoices } from './choices';
import type { Rows } from './questions';

/** A name of the file that is not the exact name of one member, with its rows and its answer. */
export interface NameItem extends OpenName {
  rows: Rows;
  answer?: NameChoice;
  isOpen: boolean;
  /** The only likely member, if there is one. */
  suggestedId?: string;
}

export function listNameItems(preview: ImportPreview, choices: ImportChoices): NameItem[] {
  const rowsByName = groupBy(preview.rows, (row) => row.nameKey);
  const skippedLabels = preview.labels.filter(({ choice }) => choice.action === 'skip');
  return preview.names.flatMap((name): NameItem[] => {
    const [first, ...others] = (rowsByName.get(name.key) ?? []).filter(
      (row) => !skippedLabels.some(({ key }) => key === row.labelKey),
    );
    if (!first) return [];
    const rows: Rows = [first, ...others];
    const isOpen = rows.some(
      ({ problems }) => problems.includes('unknown_name') || problems.includes('ambiguous_name'),
    );
    const hasOneCandidate = name.kind === 'person' && name.candidateIds.length === 1;
    const suggestedId = hasOneCandidate ? name.candidateIds[0] : undefined;
    return [
      { ...name, rows, isOpen, suggestedId, answer: choices.names?.[name.key] ?? name.remembered },
    ];
  });
}

/** Answers for whole names. This clears what was chosen for their single rows. */
export function createNameChoices(
  answers: [NameItem, NameChoice][],
  choices: ImportChoices,
): ImportChoices {
  const assignedRows = answers
    .flatMap(([{ rows }]) => rows)
    .filter((row) => choices.rows?.[row.key]?.memberId);
  return {
    ...createRowChoices(assignedRows, { memberId: undefined }),
    names: Object.fromEntries(answers.map(([{ key }, choice]) => [key, choice])),
  };
}

import type { ImportChoices, PreviewRow, RowChoice } from '@tanawub/shared/imports';

export const createRowChoices = (rows: PreviewRow[], choice: RowChoice): ImportChoices => ({
  rows: Object.fromEntries(rows.map((row) => [row.key, choice])),
});

/** Adds `answer` to `choices`. A field that `answer` sets to undefined is cleared. */
export function mergeChoices(choices: ImportChoices, answer: ImportChoices): ImportChoices {
  const rows = Object.entries(answer.rows ?? {}).map(
    ([key, choice]) => [key, { ...choices.rows?.[key], ...choice }] as const,
  );
  return {
    ...choices,
    ...answer,
    labels: { ...choices.labels, ...answer.labels },
    names: { ...choices.names, ...answer.names },
    starts: { ...choices.starts, ...answer.starts },
    ends: { ...choices.ends, ...answer.ends },
    rows: { ...choices.rows, ...Object.fromEntries(rows) },
  };
}

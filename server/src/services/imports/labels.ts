import { groupBy } from '@tanawub/shared/collections';
import type { ImportDraft, LabelChoice, PreviewLabel } from '@tanawub/shared/imports';
import { shiftValues } from '@tanawub/shared/roster';
import { getLabelKey, hasAbsenceWord, parseLabel } from './label-text';
import { memoize } from './memoize';
import type { Memory } from './memory';

/**
 * Returns the answer in effect for each label, by its text: the officer's, else the remembered one,
 * else what the label itself says. A label that names no location gets `defaultLocation`.
 */
export function resolveLabels(
  { fileRows, choices }: ImportDraft,
  { template }: Memory,
  defaultLocation: string,
): Map<string, PreviewLabel> {
  const chosen = new Map(Object.entries(choices.labels ?? {}));
  const remembered = new Map(Object.entries(template?.choices.labels ?? {}));
  const getKey = memoize(getLabelKey);
  const labelled = fileRows.flatMap(({ label, start, end, location, isComment }) =>
    label === undefined
      ? []
      : { text: label, hasHours: Boolean(start || end), hasLocation: location !== '', isComment },
  );

  const labelsByText = new Map<string, PreviewLabel>();
  for (const [key, rows] of groupBy(labelled, ({ text }) => getKey(text))) {
    const [{ text }] = rows;
    const { hours, location } = parseLabel(text);
    const areComments = rows.every(({ isComment }) => isComment);
    const fromFile: LabelChoice = { action: areComments ? 'skip' : 'import', hours };
    const choice = chosen.get(key) ?? remembered.get(key) ?? fromFile;
    const origin = chosen.has(key) ? 'chosen' : remembered.has(key) ? 'remembered' : 'file';
    const importsUnasked =
      origin === 'file' && !areComments && rows.some(({ hasHours }) => hasHours || hours);
    const label: PreviewLabel = {
      key,
      text,
      suppliesHours: rows.some(({ hasHours }) => !hasHours),
      suppliesLocation: rows.some(({ hasLocation }) => !hasLocation),
      choice:
        choice.action === 'skip'
          ? { action: 'skip' }
          : {
              hours,
              location: shiftValues.shape.location.safeParse(location).data ?? defaultLocation,
              ...choice,
            },
      origin,
      isDoubtful: importsUnasked && hasAbsenceWord(text),
    };
    for (const row of rows) labelsByText.set(row.text, label);
  }
  return labelsByText;
}

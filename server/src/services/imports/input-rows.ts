import type { FileRow, ImportDraft, PreviewLabel, RowChoice } from '@tanawub/shared/imports';
import { memoize } from './memoize';
import type { Memory } from './memory';
import { getSpellingKey, splitNames } from './name-text';

/** A row of the file with the answers that apply to it. */
export interface InputRow {
  key: string;
  fileRow: FileRow;
  nameKey: string;
  label?: PreviewLabel;
  choice: RowChoice;
  /** Its label is not a shift. */
  isExcluded: boolean;
}

/** Returns the function that merges a row's remembered choice with the officer's. */
export function createChoiceReader({ choices }: ImportDraft, { rowChoices }: Memory) {
  return (key: string, nameKey: string): RowChoice => {
    const remembered = { ...rowChoices.get(key) };
    // A new answer for the name replaces the answers that its rows had.
    if (Object.hasOwn(choices.names ?? {}, nameKey)) {
      delete remembered.memberId;
      delete remembered.skip;
    }
    return { ...remembered, ...choices.rows?.[key] };
  };
}

export type ChoiceReader = ReturnType<typeof createChoiceReader>;

export function buildInputRows(
  fileRows: FileRow[],
  labels: Map<string, PreviewLabel>,
  getChoice: ChoiceReader,
): InputRow[] {
  const getNameKey = memoize(getSpellingKey);

  return fileRows.flatMap((fileRow) => {
    const label = fileRow.label === undefined ? undefined : labels.get(fileRow.label);
    const [key, nameKey] = [String(fileRow.line), getNameKey(fileRow.memberName)];
    const choice = getChoice(key, nameKey);
    const row = {
      key,
      fileRow,
      nameKey,
      label,
      choice,
      isExcluded: label?.choice.action === 'skip',
    };
    if (!choice.splitNames) return row;

    // The first name keeps the row's key. The others share only its corrected values.
    const { skip, memberId, shiftId, overwrite, ...sharedChoice } = choice;
    return splitNames(fileRow.memberName).map((memberName, index) => {
      const [partKey, partNameKey] = [`${key}.n${index}`, getNameKey(memberName)];
      const part = { ...row, fileRow: { ...fileRow, memberName }, nameKey: partNameKey };
      if (index === 0) return part;
      return {
        ...part,
        key: partKey,
        choice: { ...sharedChoice, ...getChoice(partKey, partNameKey) },
      };
    });
  });
}

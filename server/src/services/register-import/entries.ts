import { byId, groupBy } from '@tanawub/shared/collections';
import { memberInput, type Group, type Member } from '@tanawub/shared/members';
import type { RegisterRow } from '@tanawub/shared/register-import';
import { plainText } from '@tanawub/shared/spelling';
import { nameKey } from '../members/names';
import { createGroupFinder, getGroupLabelKey, parseStatus } from './labels';
import type { Questionnaire } from './questions';

/** A file row whose name, number and group are known. */
export interface Entry extends Pick<Member, 'fullName' | 'memberNumber' | 'groupId'> {
  rowIndex: number;
  nameKey: string;
  statusLabel: string;
  /** The record that has the row's number. */
  numberOwner?: Member;
}

const nameAndNumber = memberInput.pick({ fullName: true, memberNumber: true });

/** Removes leading titles such as "Dr". Returns '' for a text that has no name. */
function removeTitles(name: string): string {
  const words = name.split(' ');
  const firstIndex = words.findIndex((word) => nameKey(word) !== '');
  return firstIndex < 0 ? '' : words.slice(firstIndex).join(' ');
}

/** A heading that is merged across the table repeats its text in each column, and each name part. */
export const isHeading = ({ fullName, memberNumber, status, group }: RegisterRow) =>
  [memberNumber, status, group].some((cell) => cell && fullName.replaceAll(cell, '').trim() === '');

/** Returns the entries of the rows that are valid and have a group. */
export function readEntries(
  fileRows: RegisterRow[],
  { groups, records }: { groups: Group[]; records: Member[] },
  { askQuestion }: Questionnaire,
): Entry[] {
  const groupsById = byId(groups);
  const findGroupIds = createGroupFinder(groups);
  const recordsByNumber = new Map(records.map((record) => [record.memberNumber, record]));

  function resolveGroupId(row: RegisterRow, rowIndex: number, numberOwner?: Member) {
    const subject = getGroupLabelKey([row.hospital, row.service, row.group]);
    const candidateGroupIds = findGroupIds(subject);
    if (candidateGroupIds.length === 1) return candidateGroupIds[0];
    // A label that is empty, or fits the member's current group among others, is not a move.
    if (numberOwner && (!subject || candidateGroupIds.includes(numberOwner.groupId)))
      return numberOwner.groupId;
    return askQuestion(
      rowIndex,
      { kind: 'group', subject, candidateGroupIds },
      (answer) => groupsById.get(answer)?.id,
    );
  }

  return fileRows.flatMap((row, rowIndex) => {
    const values = nameAndNumber.safeParse({ ...row, fullName: removeTitles(row.fullName) }).data;
    if (!values || isHeading(row)) {
      askQuestion(rowIndex, { kind: 'invalid', subject: rowIndex }, () => undefined);
      return [];
    }
    const numberOwner = values.memberNumber ? recordsByNumber.get(values.memberNumber) : undefined;
    const groupId = resolveGroupId(row, rowIndex, numberOwner);
    if (!groupId) return [];
    return {
      ...values,
      groupId,
      rowIndex,
      numberOwner,
      nameKey: nameKey(values.fullName),
      statusLabel: plainText(row.status),
    };
  });
}

export const getNameInGroup = (person: Pick<Entry, 'groupId' | 'nameKey'>) =>
  `${person.groupId} ${person.nameKey}`;

const getValuesKey = (entry: Entry) =>
  `${getNameInGroup(entry)} ${entry.memberNumber} ${parseStatus(entry.statusLabel) ?? entry.statusLabel}`;

/** Keeps one entry per number. An entry without a number repeats any other of its name and group. */
export function removeRepeats(
  entries: Entry[],
  { askQuestion, skippedIndexes }: Questionnaire,
): Entry[] {
  const numbersByName = new Map(
    entries
      .filter((entry) => entry.memberNumber)
      .map((entry) => [getNameInGroup(entry), entry.memberNumber]),
  );
  const entriesByMember = groupBy(entries, (entry) => {
    const name = getNameInGroup(entry);
    return entry.memberNumber ?? numbersByName.get(name) ?? name;
  });
  return [...entriesByMember].flatMap(([subject, repeats]) => {
    const areEqual = new Set(repeats.map(getValuesKey)).size === 1;
    const repeatsByIndex = new Map(repeats.map((entry) => [String(entry.rowIndex), entry]));
    return repeats.filter((entry) => {
      const keptEntry = areEqual
        ? repeats[0]
        : askQuestion(entry.rowIndex, { kind: 'conflict', subject }, (answer) =>
            repeatsByIndex.get(answer),
          );
      if (keptEntry && keptEntry !== entry) skippedIndexes.add(entry.rowIndex);
      return keptEntry === entry;
    });
  });
}

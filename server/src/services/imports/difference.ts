import { randomUUID } from 'node:crypto';
import type { ExistingShift, ImportDraft, Period, PreviewRow } from '@tanawub/shared/imports';
import { getShiftValues, sameValues, valuesKey } from '@tanawub/shared/shift-rules';
import type { ShiftRow } from '../../db/schema/roster';
import { isVisible, type ShiftChange } from '../roster/store';
import { pairEqualRows, type Pairs } from './equal-pairing';
import { findListing, type ShiftHistory } from './history';
import { mergeRow } from './merge';
import { createCandidateSearch, findShiftsOfSkippedRows, pairChangedRows } from './pairing';
import { isComplete, isSkipped, type CompleteRow, type ReadRow } from './read-rows';
import { findScope, type Scope } from './relation';

export const toExistingShift = (shift: ShiftRow): ExistingShift => ({
  ...getShiftValues(shift),
  id: shift.id,
  cancelled: shift.cancelled,
});

function excludeItems<Item>(items: Item[], excluded: Iterable<Item>): Item[] {
  const excludedSet = new Set(excluded);
  return items.filter((item) => !excludedSet.has(item));
}

/** Pairs the rows that equal no shift, and flags those for which the officer must choose. */
function pairCorrections(
  rows: CompleteRow[],
  skippedRows: ReadRow[],
  unpaired: ShiftHistory[],
  scope: Scope,
) {
  const { seriesIds, correctsUnlisted } = scope;
  const listed = unpaired.filter((history) => findListing(history, seriesIds));
  const unlisted = scope.others.filter(({ listings }) => listings.length === 0);
  const corrected = correctsUnlisted ? [...listed, ...unlisted] : listed;
  const pairs = pairChangedRows([...rows, ...skippedRows], corrected, seriesIds);
  const findCandidates = createCandidateSearch(
    excludeItems(corrected, pairs.values()),
    correctsUnlisted ? [] : unlisted,
    seriesIds,
  );
  const questions = rows
    .filter((row) => !pairs.has(row))
    .map((readRow) => ({ readRow, candidates: findCandidates(readRow) }));
  for (const row of rows) if (row.choice.shiftId === null) pairs.delete(row);

  const chosen = new Set<ShiftHistory>();
  for (const { readRow, candidates } of questions) {
    const history = candidates.find(({ shift }) => shift.id === readRow.choice.shiftId);
    if (!history || chosen.has(history)) continue;
    chosen.add(history);
    pairs.set(readRow, history);
  }

  const undecided: ShiftHistory[] = [];
  for (const { readRow, candidates } of questions) {
    const options = candidates.filter((each) => !chosen.has(each) || each === pairs.get(readRow));
    if (options.length === 0) continue;
    readRow.row.shifts = options.map(({ shift }) => toExistingShift(shift));
    if (pairs.has(readRow) || readRow.choice.shiftId === null) continue;
    readRow.row.problems.push('ambiguous_shift');
    undecided.push(...options);
  }
  return { pairs, absent: excludeItems(corrected, [...pairs.values(), ...undecided]) };
}

/** Sets each row's outcome and final values, and returns what must be written for it. */
function resolveRows(rows: CompleteRow[], pairs: Pairs, groupId: string, seriesIds: string[]) {
  const results = new Map<CompleteRow, ShiftChange>();
  for (const readRow of rows.filter(({ row }) => row.problems.length === 0)) {
    const { row, values, choice } = readRow;
    const history = pairs.get(readRow);
    if (!history) {
      const newShift = { id: randomUUID(), groupId, cancelled: false, importBatchId: null };
      results.set(readRow, { after: { ...values, ...newShift, imported: values } });
      row.outcome = 'added';
      continue;
    }

    const { shift: before } = history;
    const { after, conflict } = mergeRow(values, history, seriesIds, choice.overwrite);
    row.conflict = conflict;
    if (before.cancelled || !sameValues(before, values)) row.before = toExistingShift(before);
    if (!after) {
      row.problems.push('undoes_change');
      continue;
    }
    const { assigneeId, ...slot } = getShiftValues(after);
    const { assigneeId: fileAssigneeId, ...fileSlot } = values;
    if (conflict) row.fileSlot = fileSlot;
    Object.assign<PreviewRow, Partial<PreviewRow>>(row, {
      ...slot,
      memberId: assigneeId === fileAssigneeId ? row.memberId : assigneeId,
      outcome: isVisible({ before, after }) && !after.cancelled ? 'changed' : 'unchanged',
    });
    results.set(readRow, { before, after });
  }
  return results;
}

/** Compares the file's rows with the existing shifts. Sets each row's outcome or its problem. */
export function compareRows(
  { groupId, choices }: ImportDraft,
  readRows: ReadRow[],
  histories: ShiftHistory[],
  period?: Period,
) {
  const areAllReadable = readRows.every(({ row }) => row.problems.length === 0);
  const activeRows = readRows
    .filter(isComplete)
    .filter((readRow) => !isSkipped(readRow) && readRow.row.problems.length === 0);
  const activeKeys = new Set(activeRows.map(({ values }) => valuesKey(values)));
  // A skipped row still stands for its shift, unless it only repeats another row.
  const skippedRows = readRows
    .filter((readRow) => isSkipped(readRow) && !readRow.isExcluded)
    .filter((readRow) => !isComplete(readRow) || !activeKeys.has(valuesKey(readRow.values)));

  const comparedRows = [...activeRows, ...skippedRows.filter(isComplete)];
  const equalPairs = pairEqualRows(comparedRows, histories);
  const countedRows = comparedRows.filter((row) => !isSkipped(row) || equalPairs.has(row));
  const scope = findScope(countedRows, equalPairs, histories, period, choices.relation);
  const { relation, seriesIds } = scope;

  const changedRows = excludeItems(activeRows, equalPairs.keys());
  const changedSkippedRows = excludeItems<ReadRow>(skippedRows, equalPairs.keys());
  if (!relation) for (const { row } of changedRows) row.problems.push('unknown_relation');
  const { pairs, absent } =
    relation === 'correct'
      ? pairCorrections(
          changedRows,
          changedSkippedRows,
          excludeItems(histories, equalPairs.values()),
          scope,
        )
      : { pairs: [], absent: [] };

  const uncancelled = absent.filter(({ shift }) => !shift.cancelled);
  const shielded = findShiftsOfSkippedRows(changedSkippedRows, uncancelled, seriesIds);
  const missing = excludeItems(
    uncancelled,
    shielded.flatMap((each) => each.histories),
  )
    .filter((history) => !findListing(history, seriesIds)?.kept)
    .map(({ shift }) => shift);

  return {
    scope,
    results: resolveRows(activeRows, new Map([...equalPairs, ...pairs]), groupId, seriesIds),
    // An unreadable row may yet turn out to be one of these shifts.
    missing: areAllReadable ? missing : [],
    /** The skipped rows that keep a shift from being missing. */
    shieldingRows: new Set(shielded.map(({ row }) => row)),
  };
}

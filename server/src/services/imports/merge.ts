import type { PreviewRow } from '@tanawub/shared/imports';
import type { ShiftValues } from '@tanawub/shared/roster';
import { sameValues } from '@tanawub/shared/shift-rules';
import type { ShiftRow } from '../../db/schema/roster';
import { findListing, type ShiftHistory } from './history';

interface Merge {
  /** Absent while the officer must allow or forbid undoing `conflict`. */
  after?: ShiftRow;
  conflict?: PreviewRow['conflict'];
}

/** Returns the row's values, except for what a swap or an officer has changed since `base`. */
function keepLaterChanges(row: ShiftValues, history: ShiftHistory, base: ShiftValues): ShiftValues {
  const { shift, formerAssigneeIds } = history;
  const getSource = (...fields: (keyof ShiftValues)[]) =>
    fields.every((field) => base[field] === shift[field]) ? row : shift;
  const { start, end } = getSource('start', 'end');
  const returnsShift = formerAssigneeIds.includes(row.assigneeId);
  return {
    assigneeId: (returnsShift ? shift : getSource('assigneeId')).assigneeId,
    date: getSource('date').date,
    start,
    end,
    location: getSource('location').location,
  };
}

function findConflict(row: ShiftValues, kept: ShiftValues, history: ShiftHistory) {
  if (history.shift.cancelled) return 'cancellation';
  if (sameValues(row, kept)) return undefined;
  const isSwapped = kept.assigneeId !== row.assigneeId && history.formerAssigneeIds.length > 0;
  return isSwapped ? 'swap' : 'edit';
}

/** Merges a row into its shift, three ways: the base is what the corrected import last said. */
export function mergeRow(
  row: ShiftValues,
  history: ShiftHistory,
  seriesIds: string[],
  overwrite?: boolean,
): Merge {
  const { shift, listings } = history;
  const listing = findListing(history, seriesIds);
  const earlierRows = [
    shift.imported,
    ...(listing ? [listing] : listings).map((each) => each.values),
  ];
  const isRowUnchanged = earlierRows.some((values) => values && sameValues(values, row));
  const kept = isRowUnchanged
    ? shift
    : keepLaterChanges(row, history, listing?.values ?? shift.imported ?? shift);
  const conflict = findConflict(row, kept, history);

  if (conflict && overwrite)
    return { conflict, after: { ...shift, ...row, cancelled: false, imported: row } };
  if (isRowUnchanged) return { conflict, after: shift };

  // A shift that an import cancelled and a later file lists again is a question.
  const isCancelledByImport = shift.cancelled && shift.importBatchId && !shift.imported;
  const needsAnswer = conflict && (isCancelledByImport || !sameValues(shift, row));
  if (needsAnswer && overwrite === undefined) return { conflict };
  return { conflict, after: { ...shift, ...kept, imported: row } };
}

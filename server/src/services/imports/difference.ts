import { randomUUID } from 'node:crypto';
import type { ExistingShift, ImportDraft, PreviewRow } from '@tanawub/shared/imports';
import type { ShiftValues } from '@tanawub/shared/roster';
import { sameValues, getShiftValues } from '@tanawub/shared/shift-rules';
import type { ShiftRow } from '../../db/schema/roster';
import { isVisible, type ShiftChange } from '../roster/store';
import { pairRows } from './pairing';
import type { ReadRow } from './read-rows';

const TIED_SHIFTS_SHOWN = 12;

export const asExisting = (shift: ShiftRow): ExistingShift => ({
  ...getShiftValues(shift),
  id: shift.id,
  cancelled: shift.cancelled,
});

/** The row's values, except for what a swap or an officer changed since the last import. */
function keepingLaterChanges(row: ShiftValues, shift: ShiftRow): ShiftValues {
  const source = (...fields: (keyof ShiftValues)[]) =>
    fields.every((field) => shift.imported?.[field] === shift[field]) ? row : shift;
  const { start, end } = source('start', 'end');
  return {
    assigneeId: source('assigneeId').assigneeId,
    date: source('date').date,
    start,
    end,
    location: source('location').location,
  };
}

/** What a row makes of its shift, or nothing while the officer has yet to allow or forbid an undo. */
function corrected(
  shift: ShiftRow,
  values: ShiftValues,
  overwrite?: boolean,
): ShiftRow | undefined {
  if (shift.imported && sameValues(shift.imported, values)) return shift;
  const kept = keepingLaterChanges(values, shift);
  const undoes = shift.cancelled || !sameValues(kept, values);
  if (undoes && overwrite === undefined) return undefined;
  return { ...shift, ...(overwrite ? { ...values, cancelled: false } : kept), imported: values };
}

/** Sets each readable row's outcome against the existing shifts, and lists what must be written. */
export function compareRows(
  { groupId, choices }: ImportDraft,
  read: ReadRow[],
  existing: ShiftRow[],
) {
  const claims = read.flatMap(({ row, values }) =>
    values ? { row, values, chosenId: choices.rows?.[row.line]?.shiftId } : [],
  );
  const { pairs, ties, unpaired } = pairRows(claims, existing);
  const results = new Map<PreviewRow, ShiftChange>();

  for (const claim of claims) {
    const { row, values } = claim;
    const before = pairs.get(claim);
    const tied = ties.get(claim);
    if (tied) {
      row.problems.push('ambiguous_shift');
      row.shifts = tied.slice(0, TIED_SHIFTS_SHOWN).map(asExisting);
    } else if (before) {
      const after = corrected(before, values, choices.rows?.[row.line]?.overwrite);
      if (before.cancelled || !sameValues(before, values)) row.shifts = [asExisting(before)];
      if (after) {
        results.set(row, { before, after });
        row.outcome = isVisible({ before, after }) && !after.cancelled ? 'changed' : 'unchanged';
      } else row.problems.push('undoes_change');
    } else {
      const fresh = { id: randomUUID(), groupId, cancelled: false, importBatchId: null };
      results.set(row, { after: { ...values, ...fresh, imported: values } });
      row.outcome = 'added';
    }
  }

  // A flagged row may yet turn out to be one of the unpaired shifts.
  const settled = read.every(({ row }) => row.problems.length === 0);
  return { results, missing: settled ? unpaired.filter((shift) => !shift.cancelled) : [] };
}

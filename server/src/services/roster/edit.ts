import { randomUUID } from 'node:crypto';
import { and, eq, not } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { shift, type NewShiftInput, type Shift, type ShiftEditInput } from '@tanawub/shared/roster';
import { sameValues } from '@tanawub/shared/shift-rules';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { expireSwapsHolding } from '../swaps/expiry';
import { expireDependents } from './dependents';
import { notifyShiftChanges } from './notifications';
import { storeShifts, type ShiftChange } from './store';
import { writeRoster, type RosterWrite } from './write';

/** Applies an officer's changes, typed or imported, with all that follows from them. */
export async function publishShifts(write: RosterWrite, changes: ShiftChange[]) {
  const stored = await storeShifts(write, changes);
  const rows = stored.map(({ after }) => after);
  await expireSwapsHolding(
    write,
    rows.filter((row) => row.cancelled),
  );
  await expireDependents(write, stored);
  await notifyShiftChanges(write, stored);
  return rows;
}

const selectShift = (executor: Executor, id: string) =>
  executor.select().from(shifts).where(eq(shifts.id, id));

/** Not a unique index, because release 1.0 stored duplicates and a swap is never blocked. */
async function assertNotDuplicate({ tx }: RosterWrite, values: ShiftChange['after']) {
  const sameDayShifts = await tx
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.groupId, values.groupId), eq(shifts.date, values.date), not(shifts.cancelled)),
    );
  if (sameDayShifts.some((other) => sameValues(other, values)))
    throw new ApiError('shift_duplicate');
}

async function publishShift(write: RosterWrite, change: ShiftChange): Promise<Shift> {
  const { before, after } = change;
  if (!before || !sameValues(before, after)) await assertNotDuplicate(write, after);
  return shift.parse(getFirstOrThrow(await publishShifts(write, [change])));
}

export function addShift(context: Context, input: NewShiftInput): Promise<Shift> {
  const id = input.id ?? randomUUID();
  return writeRoster(context, [input.groupId], async (write) => {
    const [before] = await selectShift(write.tx, id);
    if (before && before.groupId !== input.groupId) throw new ApiError('id_taken');
    // A repeated request can carry corrected values, but must not undo a later edit or swap.
    if (before && before.version > 1) {
      if (!sameValues(before, input)) throw new ApiError('already_sent');
      return shift.parse(before);
    }
    const after = { ...input, id, cancelled: false, importBatchId: null, imported: null };
    return publishShift(write, { before, after });
  });
}

async function changeShift(context: Context, id: string, change: (before: ShiftRow) => ShiftRow) {
  const { groupId } = getFirstOrThrow(await selectShift(context.db, id));
  return writeRoster(context, [groupId], async (write) => {
    const before = getFirstOrThrow(await selectShift(write.tx, id));
    return publishShift(write, { before, after: change(before) });
  });
}

function assertVersion(stored: ShiftRow, expected: number | undefined): void {
  if (expected !== undefined && expected !== stored.version) throw new ApiError('shift_outdated');
}

export function editShift(context: Context, id: string, { version, ...values }: ShiftEditInput) {
  return changeShift(context, id, (before) => {
    if (before.cancelled) throw new ApiError('shift_cancelled');
    const after = { ...before, ...values };
    if (!sameValues(before, after)) assertVersion(before, version);
    return after;
  });
}

export async function cancelShift(context: Context, id: string, version?: number): Promise<void> {
  await changeShift(context, id, (before) => {
    if (!before.cancelled) assertVersion(before, version);
    return { ...before, cancelled: true };
  });
}

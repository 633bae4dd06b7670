import { randomUUID } from 'node:crypto';
import { and, between, eq, ne, not } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { shift, type NewShiftInput, type Shift, type ShiftEditInput } from '@tanawub/shared/roster';
import { overlaps, sameValues } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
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

/** No unique index can refuse duplicates: release 1.0 stored some, and a swap is never blocked. */
async function assertAssignable(
  { tx, zone }: RosterWrite,
  values: ShiftChange['after'],
  allowOverlap: boolean,
) {
  const nearbyShifts = await tx
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.assigneeId, values.assigneeId),
        between(shifts.date, plusDays(values.date, -1), plusDays(values.date, 1)),
        ne(shifts.id, values.id),
        not(shifts.cancelled),
      ),
    );
  if (nearbyShifts.some((other) => other.groupId === values.groupId && sameValues(other, values)))
    throw new ApiError('shift_duplicate');
  if (!allowOverlap && nearbyShifts.some((other) => overlaps(other, zone.getSpan(values))))
    throw new ApiError('shift_overlap');
}

async function publishShift(
  write: RosterWrite,
  change: ShiftChange,
  allowOverlap = true,
): Promise<Shift> {
  const { before, after } = change;
  if (!before || !sameValues(before, after)) await assertAssignable(write, after, allowOverlap);
  return shift.parse(getFirstOrThrow(await publishShifts(write, [change])));
}

export function addShift(
  context: Context,
  { allowOverlap, ...input }: NewShiftInput,
): Promise<Shift> {
  const id = input.id ?? randomUUID();
  return writeRoster(context, input.groupId, async (write) => {
    const [before] = await selectShift(write.tx, id);
    if (before && before.groupId !== input.groupId) throw new ApiError('id_taken');
    // A repeated request can carry corrected values, but must not undo a later edit or swap.
    if (before && before.version > 1) {
      if (!sameValues(before, input)) throw new ApiError('already_sent');
      return shift.parse(before);
    }
    const after = { ...input, id, cancelled: false, importBatchId: null, imported: null };
    return publishShift(write, { before, after }, allowOverlap);
  });
}

async function changeShift(
  context: Context,
  id: string,
  change: (before: ShiftRow) => ShiftRow,
  allowOverlap?: boolean,
) {
  const { groupId } = getFirstOrThrow(await selectShift(context.db, id));
  return writeRoster(context, groupId, async (write) => {
    const before = getFirstOrThrow(await selectShift(write.tx, id));
    return publishShift(write, { before, after: change(before) }, allowOverlap);
  });
}

function assertVersion(stored: ShiftRow, expected: number | undefined): void {
  if (expected !== undefined && expected !== stored.version) throw new ApiError('shift_outdated');
}

export function editShift(context: Context, id: string, input: ShiftEditInput) {
  const { version, allowOverlap, ...values } = input;
  function applyEdit(before: ShiftRow): ShiftRow {
    if (before.cancelled) throw new ApiError('shift_cancelled');
    const after = { ...before, ...values };
    if (!sameValues(before, after)) assertVersion(before, version);
    return after;
  }
  return changeShift(context, id, applyEdit, allowOverlap);
}

export async function cancelShift(context: Context, id: string, version?: number): Promise<void> {
  await changeShift(context, id, (before) => {
    if (!before.cancelled) assertVersion(before, version);
    return { ...before, cancelled: true };
  });
}

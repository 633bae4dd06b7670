import { eq } from 'drizzle-orm';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import type { RecordedShift } from '../../db/schema/swaps';
import type { RosterWrite } from '../roster/write';

export function recordShift({ id, date, start, end, location, version }: ShiftRow): RecordedShift {
  return { id, date, start, end, location, version };
}

/** A shift never changes group, so this can be read before the group is locked. */
export async function getShiftGroupId({ db }: Context, shiftId: string): Promise<string> {
  const rows = await db
    .select({ groupId: shifts.groupId })
    .from(shifts)
    .where(eq(shifts.id, shiftId));
  return getFirstOrThrow(rows, 'not_your_shift').groupId;
}

/** Returns the future shift that matches `expected`. Another assignee gives `assigneeError`. */
export async function requireSwappableShift(
  { tx, now }: RosterWrite,
  expected: { id: string; assigneeId: string; version?: number },
  assigneeError: ApiErrorCode,
): Promise<ShiftRow> {
  const [shift] = await tx.select().from(shifts).where(eq(shifts.id, expected.id));
  if (shift?.assigneeId !== expected.assigneeId) throw new ApiError(assigneeError);
  if (shift.cancelled) throw new ApiError('shift_cancelled');
  if (shift.startsAt <= now) throw new ApiError('shift_started');
  if (shift.version !== (expected.version ?? shift.version)) throw new ApiError('shift_outdated');
  return shift;
}

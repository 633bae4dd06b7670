import { eq, sql } from 'drizzle-orm';
import type { Takeover } from '@tanawub/shared/roster';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { takeovers, type ShiftRow } from '../../db/schema/roster';
import type { RosterWrite } from './write';

/** Records that each of `previousShifts` has just passed from its assignee to someone else. */
export async function recordTakeovers({ tx, now }: RosterWrite, previousShifts: ShiftRow[]) {
  if (previousShifts.length === 0) return;
  await tx
    .insert(takeovers)
    .values(
      previousShifts.map(({ id, assigneeId }) => ({
        shiftId: id,
        firstAssigneeId: assigneeId,
        previousAssigneeId: assigneeId,
        takenOverAt: now,
      })),
    )
    .onConflictDoUpdate({
      target: takeovers.shiftId,
      set: { previousAssigneeId: sql`excluded.previous_assignee_id`, takenOverAt: now },
    });
}

export function listTakeovers(executor: Executor, shifts: { id: string }[]): Promise<Takeover[]> {
  const shiftIds = shifts.map((shift) => shift.id);
  return executor
    .select({
      shiftId: takeovers.shiftId,
      previousAssigneeId: takeovers.previousAssigneeId,
      previousAssigneeName: members.fullName,
      takenOverAt: takeovers.takenOverAt,
    })
    .from(takeovers)
    .innerJoin(members, eq(members.id, takeovers.previousAssigneeId))
    .where(matchAny(takeovers.shiftId, shiftIds))
    .orderBy(takeovers.shiftId);
}

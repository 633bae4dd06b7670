import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { lockGroup, lockRegisterExclusive } from '../../db/locks';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { shifts, takeovers } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { renewRevisions, type RosterWrite } from '../roster/write';

export interface RegisterWrite extends RosterWrite {
  /** The groups that members in `touchedMemberIds` were moved out of. */
  previousGroupIds: Set<string>;
}

/** Returns the groups in which `memberIds` have or last gave up a shift, or have a swap partner. */
async function findDependentGroupIds(tx: Transaction, memberIds: Set<string>): Promise<string[]> {
  const selectPartyGroups = (party: typeof swaps.fromUserId | typeof swaps.toUserId) =>
    tx
      .select({ groupId: members.groupId })
      .from(swaps)
      .innerJoin(users, eq(users.id, party))
      .innerJoin(members, eq(members.id, users.memberId));

  const rows = await union(
    tx
      .select({ groupId: shifts.groupId })
      .from(shifts)
      .where(matchAny(shifts.assigneeId, memberIds)),
    tx
      .select({ groupId: shifts.groupId })
      .from(takeovers)
      .innerJoin(shifts, eq(shifts.id, takeovers.shiftId))
      .where(matchAny(takeovers.previousAssigneeId, memberIds)),
    selectPartyGroups(swaps.toUserId).where(matchAny(swaps.fromMemberId, memberIds)),
    selectPartyGroups(swaps.fromUserId).where(matchAny(swaps.toMemberId, memberIds)),
  );
  return rows.map((row) => row.groupId);
}

/**
 * Runs `operation` in a transaction that excludes every other register write and roster write,
 * then invalidates the cached rosters and swap lists that contain `touchedMemberIds`. An operation
 * that writes a group's own row names it in `lockedGroupId`, because that lock is taken first.
 */
export function writeRegister<Result>(
  { db, writeQueue, clock, zone }: Context,
  operation: (write: RegisterWrite) => Promise<Result>,
  { lockedGroupId }: { lockedGroupId?: string } = {},
): Promise<Result> {
  async function runOperation(tx: Transaction) {
    if (lockedGroupId) await lockGroup(tx, lockedGroupId);
    await lockRegisterExclusive(tx);
    const write: RegisterWrite = {
      tx,
      zone,
      now: clock().toISOString(),
      touchedMemberIds: new Set(),
      previousGroupIds: new Set(),
    };
    const result = await operation(write);

    const dependentGroupIds = await findDependentGroupIds(tx, write.touchedMemberIds);
    const groupIds = await renewRevisions(write, [...write.previousGroupIds, ...dependentGroupIds]);
    publishChanges(tx, ['roster', 'swaps', 'offers'], { groupIds });
    publishChanges(tx, ['account'], { memberIds: write.touchedMemberIds });
    return result;
  }

  return writeQueue.run('register', () => db.transaction(runOperation));
}

import { randomUUID } from 'node:crypto';
import { and, gte, inArray, not, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Zone } from '../../config/zone';
import type { DatabaseContext } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { lockGroup, lockRegisterForBulkWrite, lockRegisterShared } from '../../db/locks';
import { matchAny } from '../../db/rows';
import { groupRevisions, groups, members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { getEarliestUnendedDate } from './participants';

export interface RosterWrite {
  tx: Transaction;
  zone: Zone;
  /** Read once the lock was held, as ISO text. */
  now: string;
  /** Members whose other rosters this write invalidates too, though those groups are not locked. */
  touchedMemberIds: Set<string>;
}

type Operation<Result> = (write: RosterWrite) => Promise<Result>;

function writeGroup<Result>(
  { db, writeQueue, clock, zone }: DatabaseContext,
  groupId: string,
  lockRegister: (tx: Transaction) => Promise<void>,
  operation: Operation<Result>,
): Promise<Result> {
  return writeQueue.run(groupId, () =>
    db.transaction(async (tx) => {
      if (!(await lockGroup(tx, groupId))) throw new ApiError('unknown_group');
      await lockRegister(tx);

      const write = { tx, zone, now: clock().toISOString(), touchedMemberIds: new Set<string>() };
      const result = await operation(write);
      // `operation` publishes swaps and offers itself, so that an edit costs each app one read.
      publishChanges(tx, ['roster'], { groupIds: await renewRevisions(write, [groupId]) });
      return result;
    }),
  );
}

/**
 * Runs `operation`, which changes shifts or swaps, in a transaction that locks `groupId`. It then
 * renews the group's revision, which invalidates its cached rosters and swap lists.
 */
export function writeRoster<Result>(
  context: DatabaseContext,
  groupId: string,
  operation: Operation<Result>,
): Promise<Result> {
  return writeGroup(context, groupId, lockRegisterShared, operation);
}

/** Like `writeRoster`, for an `operation` that can take seconds. */
export function writeImport<Result>(
  context: DatabaseContext,
  groupId: string,
  operation: Operation<Result>,
): Promise<Result> {
  return writeGroup(context, groupId, lockRegisterForBulkWrite, operation);
}

/** One statement, in id order and last in its transaction, so that two writes cannot deadlock. */
export async function renewRevisions(write: RosterWrite, groupIds: string[]) {
  const { tx, now, touchedMemberIds } = write;
  const revision = randomUUID();
  const isRecentShift = and(gte(shifts.date, getEarliestUnendedDate(now)), not(shifts.cancelled));
  const affectedGroupIds = union(
    tx.select({ id: groups.id }).from(groups).where(matchAny(groups.id, groupIds)),
    tx.select({ id: members.groupId }).from(members).where(matchAny(members.id, touchedMemberIds)),
    tx
      .select({ id: shifts.groupId })
      .from(shifts)
      .where(and(matchAny(shifts.assigneeId, touchedMemberIds), isRecentShift)),
  );
  const renewed = await tx
    .insert(groupRevisions)
    .select(
      tx
        .select({ groupId: groups.id, revision: sql<string>`${revision}::uuid`.as('revision') })
        .from(groups)
        .where(inArray(groups.id, affectedGroupIds))
        .orderBy(groups.id),
    )
    .onConflictDoUpdate({ target: groupRevisions.groupId, set: { revision } })
    .returning({ groupId: groupRevisions.groupId });
  return renewed.map((row) => row.groupId);
}

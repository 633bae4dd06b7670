import { randomUUID } from 'node:crypto';
import { and, gte, inArray, not, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { lockRegisterShared } from '../../db/locks';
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

/**
 * Runs `operation`, which changes shifts or swaps, in a transaction that locks `groupIds`. It then
 * renews the groups' revisions, which invalidates their cached rosters and swap lists.
 */
export function writeRoster<Result>(
  { db, clock, zone }: Context,
  groupIds: string[],
  operation: (write: RosterWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const lockedGroups = await tx
      .select({ id: groups.id })
      .from(groups)
      .where(matchAny(groups.id, groupIds))
      .orderBy(groups.id)
      .for('no key update');
    if (lockedGroups.length < new Set(groupIds).size) throw new ApiError('unknown_group');

    const write = { tx, zone, now: clock().toISOString(), touchedMemberIds: new Set<string>() };
    const result = await operation(write);
    await renewRevisions(write, groupIds);
    return result;
  });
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
  publishChanges(tx, ['roster', 'swaps', 'offers'], {
    groupIds: renewed.map((row) => row.groupId),
  });
}

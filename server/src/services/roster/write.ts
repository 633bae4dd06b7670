import { randomUUID } from 'node:crypto';
import { inArray, or, sql } from 'drizzle-orm';
import { Refusal } from '@tanawub/shared/refusals';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { among } from '../../db/rows';
import { groupRevisions, groups, members } from '../../db/schema/members';

export interface RosterWrite {
  tx: Transaction;
  zone: Zone;
  /** Read once the lock was held, as ISO text. */
  now: string;
  /** Members whose own group must learn of this write too, though it was not locked. */
  touchedMemberIds: Set<string>;
}

/**
 * The frame of every write that shows in a roster or a list of swaps. It locks the groups, so that
 * such writes run one at a time, and gives them a new revision, so that no cached answer survives.
 */
export function writeRoster<Result>(
  { db, clock, zone }: Context,
  groupIds: string[],
  work: (write: RosterWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const locked = await tx
      .select({ id: groups.id })
      .from(groups)
      .where(among(groups.id, groupIds))
      .orderBy(groups.id)
      .for('no key update');
    if (locked.length < new Set(groupIds).size) throw new Refusal('unknown_group');

    const write = { tx, zone, now: clock().toISOString(), touchedMemberIds: new Set<string>() };
    const result = await work(write);
    await renewRevisions(write, groupIds);
    return result;
  });
}

/** One statement, in id order and last in its transaction, so that two writes cannot deadlock. */
async function renewRevisions({ tx, touchedMemberIds }: RosterWrite, groupIds: string[]) {
  const revision = randomUUID();
  const homes = tx
    .select({ id: members.groupId })
    .from(members)
    .where(among(members.id, touchedMemberIds));
  await tx
    .insert(groupRevisions)
    .select(
      tx
        .select({ groupId: groups.id, revision: sql<string>`${revision}::uuid`.as('revision') })
        .from(groups)
        .where(or(among(groups.id, groupIds), inArray(groups.id, homes)))
        .orderBy(groups.id),
    )
    .onConflictDoUpdate({ target: groupRevisions.groupId, set: { revision } });
}

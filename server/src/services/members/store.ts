import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { byId, chunks } from '@tanawub/shared/collections';
import { matchAny, ROWS_PER_STATEMENT } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { groups, members, type MemberRow } from '../../db/schema/members';
import { notifyMembers } from '../notifications/store';
import { expireIneligibleSwaps, matchParties } from '../swaps/expiry';
import { addDerivedColumns } from './search';
import type { RegisterWrite } from './write';

const EDITABLE_FIELDS = ['fullName', 'memberStatus', 'groupId', 'memberNumber'] as const;

export type RecordValues = Pick<MemberRow, (typeof EDITABLE_FIELDS)[number]>;

interface RecordChange {
  before: MemberRow;
  after: MemberRow;
}

export const hasSameValues = (a: RecordValues, b: RecordValues) =>
  EDITABLE_FIELDS.every((field) => a[field] === b[field]);

async function applyGroupChanges(write: RegisterWrite, changes: RecordChange[]): Promise<void> {
  const moves = changes.filter(({ before, after }) => before.groupId !== after.groupId);
  if (moves.length === 0) return;
  const groupIds = moves.flatMap(({ before, after }) => [before.groupId, after.groupId]);
  const groupsById = byId(
    await write.tx
      .select()
      .from(groups)
      .where(matchAny(groups.id, new Set(groupIds))),
  );

  const notifications = moves.map((move) => {
    const [before, after] = [
      groupsById.get(move.before.groupId),
      groupsById.get(move.after.groupId),
    ];
    if (!before || !after) throw new ApiError('unknown_group');
    return { memberId: move.after.id, content: { type: 'group' as const, before, after } };
  });
  await notifyMembers(write, notifications);
  await expireIneligibleSwaps(write, matchParties(moves.map(({ after }) => after.id)));
  for (const { before } of moves) write.previousGroupIds.add(before.groupId);
}

/** Copies each changed number to the member's issued cards. */
async function updateCardNumbers({ tx }: RegisterWrite, changes: RecordChange[]): Promise<void> {
  const memberIds = changes
    .filter(({ before, after }) => before.memberNumber !== after.memberNumber)
    .map(({ after }) => after.id);
  if (memberIds.length === 0) return;
  await tx
    .update(cards)
    .set({ memberNumber: sql`coalesce(${members.memberNumber}, '')`, hasDuplicateNumber: false })
    .from(users)
    .innerJoin(members, eq(members.id, users.memberId))
    .where(
      and(
        eq(cards.userId, users.id),
        matchAny(members.id, memberIds),
        inArray(cards.status, ['active', 'expired']),
      ),
    );
}

/**
 * The only function that edits member records. It raises their versions, and applies what follows
 * from a new group or number. An update that changes no value is ignored.
 */
export async function updateRecords(
  write: RegisterWrite,
  updates: (Partial<RecordValues> & { id: string })[],
): Promise<void> {
  if (updates.length === 0) return;
  const updatesById = byId(updates);
  const records = await write.tx
    .select()
    .from(members)
    .where(matchAny(members.id, updatesById.keys()));
  if (records.length < updatesById.size) throw new ApiError('unknown_member');
  const changes = records
    .map((before) => ({ before, after: { ...before, ...updatesById.get(before.id) } }))
    .filter(({ before, after }) => !hasSameValues(before, after));

  // An upsert gives each row its own values in one statement.
  for (const batch of chunks(changes, ROWS_PER_STATEMENT)) {
    await write.tx
      .insert(members)
      .values(batch.map(({ after }) => addDerivedColumns(after)))
      .onConflictDoUpdate({
        target: members.id,
        set: {
          fullName: sql`excluded.full_name`,
          memberStatus: sql`excluded.member_status`,
          groupId: sql`excluded.group_id`,
          memberNumber: sql`excluded.member_number`,
          searchText: sql`excluded.search_text`,
          nameKey: sql`excluded.name_key`,
          nameAffixes: sql`excluded.name_affixes`,
          version: sql`${members.version} + 1`,
        },
      });
  }
  await applyGroupChanges(write, changes);
  await updateCardNumbers(write, changes);
  for (const { after } of changes) write.touchedMemberIds.add(after.id);
}

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import type { MemberInput } from '@tanawub/shared/members';
import type { MemberWithAccount, MoveInput } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { groups, members } from '../../db/schema/members';
import { notifyMembers } from '../notifications/store';
import { expireSwapsOf } from '../swaps/expiry';
import { getMember } from './read';
import { addDerivedColumns } from './search';
import { writeRegister, type RegisterWrite } from './write';

/** Must run before the records are moved, while they still name their previous group. */
async function notifyGroupChange(write: RegisterWrite, { memberIds, groupId }: MoveInput) {
  const { tx } = write;
  const after = getFirstOrThrow(
    await tx.select().from(groups).where(eq(groups.id, groupId)),
    'unknown_group',
  );
  const rows = await tx
    .select({ memberId: members.id, before: groups })
    .from(members)
    .innerJoin(groups, eq(groups.id, members.groupId))
    .where(matchAny(members.id, memberIds));
  await notifyMembers(
    write,
    rows.map(({ memberId, before }) => ({ memberId, content: { type: 'group', before, after } })),
  );
}

async function changeGroup(write: RegisterWrite, { memberIds, groupId }: MoveInput): Promise<void> {
  const records = await write.tx.select().from(members).where(matchAny(members.id, memberIds));
  if (records.length < new Set(memberIds).size) throw new ApiError('unknown_member');

  const movedRecords = records.filter((record) => record.groupId !== groupId);
  const movedIds = movedRecords.map((record) => record.id);
  await notifyGroupChange(write, { memberIds: movedIds, groupId });
  await write.tx.update(members).set({ groupId }).where(matchAny(members.id, movedIds));
  await expireSwapsOf(write, movedIds);
  for (const record of movedRecords) {
    write.touchedMemberIds.add(record.id);
    write.previousGroupIds.add(record.groupId);
  }
}

async function applyUpdate(write: RegisterWrite, id: string, input: MemberInput): Promise<void> {
  await changeGroup(write, { memberIds: [id], groupId: input.groupId });
  await write.tx
    .update(members)
    .set(addDerivedColumns({ ...input, id }))
    .where(eq(members.id, id));
  write.touchedMemberIds.add(id);
}

/** Inserts a record, or updates it if `input.id` already exists. Returns its id. */
export async function insertMember(write: RegisterWrite, input: MemberInput): Promise<string> {
  const id = input.id ?? randomUUID();
  const insertedRows = await write.tx
    .insert(members)
    .values(addDerivedColumns({ ...input, id }))
    .onConflictDoNothing({ target: members.id })
    .returning();
  if (insertedRows.length === 0) await applyUpdate(write, id, input);
  write.touchedMemberIds.add(id);
  return id;
}

export function createMember(context: Context, input: MemberInput): Promise<MemberWithAccount> {
  return writeRegister(context, async (write) => {
    const id = await insertMember(write, input);
    return getMember(write.tx, id);
  });
}

export function updateMember(
  context: Context,
  id: string,
  input: MemberInput,
): Promise<MemberWithAccount> {
  return writeRegister(context, async (write) => {
    await applyUpdate(write, id, input);
    return getMember(write.tx, id);
  });
}

export function moveMembers(context: Context, input: MoveInput): Promise<void> {
  return writeRegister(context, (write) => changeGroup(write, input));
}

import { randomUUID } from 'node:crypto';
import { ApiError } from '@tanawub/shared/api-errors';
import type { MemberInput } from '@tanawub/shared/members';
import type { MemberEditInput, MemberWithAccount, MoveInput } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { members } from '../../db/schema/members';
import { getMember } from './read';
import { addDerivedColumns } from './search';
import { hasSameValues, updateRecords } from './store';
import { writeRegister, type RegisterWrite } from './write';

/** Inserts a record and returns its id. A repeated `input.id` can carry corrected values. */
export async function insertMember(write: RegisterWrite, input: MemberInput): Promise<string> {
  const values = { ...input, id: input.id ?? randomUUID() };
  const insertedRows = await write.tx
    .insert(members)
    .values(addDerivedColumns(values))
    .onConflictDoNothing({ target: members.id })
    .returning();
  if (insertedRows.length === 0) {
    const current = await getMember(write.tx, values.id);
    const undoesEdit = current.version > 1 && !hasSameValues(current, values);
    if (undoesEdit) throw new ApiError('already_sent');
    await updateRecords(write, [values]);
  }
  write.touchedMemberIds.add(values.id);
  return values.id;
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
  { version, ...values }: MemberEditInput,
): Promise<MemberWithAccount> {
  return writeRegister(context, async (write) => {
    const current = await getMember(write.tx, id);
    const isOutdated = version !== undefined && version !== current.version;
    if (isOutdated && !hasSameValues(current, values))
      throw new ApiError('edit_outdated', { current });
    await updateRecords(write, [{ ...values, id }]);
    return getMember(write.tx, id);
  });
}

export function moveMembers(context: Context, { memberIds, groupId }: MoveInput): Promise<void> {
  const updates = memberIds.map((id) => ({ id, groupId }));
  return writeRegister(context, (write) => updateRecords(write, updates));
}

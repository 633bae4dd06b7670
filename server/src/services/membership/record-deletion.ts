import { and, arrayContains, eq } from 'drizzle-orm';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { isForeignKeyViolation } from '../../db/constraints';
import { users } from '../../db/schema/accounts';
import { documents } from '../../db/schema/documents';
import { groups, members } from '../../db/schema/members';
import { buildApplicantCondition } from '../members/applicants';
import { writeRegister, type RegisterWrite } from '../members/write';

/** The foreign keys decide whether a row is in use, so a new reference needs no code here. */
async function refuseIfReferenced<Result>(deletion: Promise<Result>, code: ApiErrorCode) {
  try {
    return await deletion;
  } catch (error) {
    throw isForeignKeyViolation(error) ? new ApiError(code) : error;
  }
}

/** Deletes a member record that nothing refers to. An unknown `id` counts as already deleted. */
export function deleteMember(context: Context, id: string): Promise<void> {
  return writeRegister(context, async ({ tx, previousGroupIds }) => {
    const deletion = tx.delete(members).where(eq(members.id, id)).returning();
    const [record] = await refuseIfReferenced(deletion, 'member_in_use');
    if (record) previousGroupIds.add(record.groupId);
  });
}

/** Deletes a group that nothing refers to. An unknown `id` counts as already deleted. */
export function deleteGroup(context: Context, id: string): Promise<void> {
  async function deleteIfUnused({ tx }: RegisterWrite) {
    const namesGroup = eq(users.groupId, id);
    const applicantCount = await tx.$count(
      users,
      and(namesGroup, buildApplicantCondition('pending')),
    );
    const documentCount = await tx.$count(documents, arrayContains(documents.groupIds, [id]));
    if (applicantCount + documentCount > 0) throw new ApiError('group_in_use');

    // For every other account, the group in its sign-up profile is not in use.
    await tx.update(users).set({ groupId: null }).where(namesGroup);
    await refuseIfReferenced(tx.delete(groups).where(eq(groups.id, id)), 'group_in_use');
  }

  return writeRegister(context, deleteIfUnused, { lockedGroupId: id });
}

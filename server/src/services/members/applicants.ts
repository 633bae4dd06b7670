import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import {
  accountSummary,
  type Applicant,
  type ApplicantFilter,
  type MemberWithAccount,
} from '@tanawub/shared/register';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { getUser } from '../accounts/users';
import { nameKey } from './names';
import { findSimilarMembers, selectMembersWithAccount } from './read';

/** Matches the unlinked accounts that have a confirmed address and a submitted profile. */
export function buildApplicantCondition(status: ApplicantFilter['status']): SQL | undefined {
  return and(
    eq(users.status, status),
    isNull(users.memberId),
    users.emailConfirmed,
    ne(users.hospital, ''),
  );
}

function getMatchKey({ groupId, fullName }: Pick<UserRow, 'groupId' | 'fullName'>): string {
  return `${groupId} ${nameKey(fullName)}`;
}

/** Returns one page of applicants, oldest first. */
export async function listApplicants(
  { db }: Context,
  { status, offset, limit }: ApplicantFilter,
): Promise<Applicant[]> {
  const isApplicant = buildApplicantCondition(status);
  const accounts = await db
    .select()
    .from(users)
    .where(isApplicant)
    .orderBy(users.createdAt, users.id)
    .offset(offset)
    .limit(limit);
  const groupIds = accounts.flatMap((account) => account.groupId ?? []);
  const nameKeys = accounts.map((account) => nameKey(account.fullName));

  const [records, groupApplicants] = await Promise.all([
    selectMembersWithAccount(db).where(and(matchAny(members.nameKey, nameKeys), isNull(users.id))),
    // Two applicants with the same name can be on different pages.
    db
      .select({ groupId: users.groupId, fullName: users.fullName })
      .from(users)
      .where(and(isApplicant, matchAny(users.groupId, groupIds))),
  ]);
  const recordsByKey = groupBy(records, getMatchKey);
  const applicantsByKey = groupBy(groupApplicants, getMatchKey);
  const suspendedRecords = records.filter((record) => record.suspended);
  const suspendedNameKeys = new Set(suspendedRecords.map((record) => nameKey(record.fullName)));

  return accounts.map((account) => {
    const matchKey = getMatchKey(account);
    const matches = recordsByKey.get(matchKey);
    const isUnambiguous = matches?.length === 1 && applicantsByKey.get(matchKey)?.length === 1;
    const hasSuspendedMatch = suspendedNameKeys.has(nameKey(account.fullName));
    const exactMatch =
      status === 'pending' && isUnambiguous && !hasSuspendedMatch ? matches[0] : null;
    return { ...accountSummary.parse(account), exactMatch, hasSuspendedMatch };
  });
}

/** Returns the unlinked records whose name is most similar to the account's, best first. */
export async function suggestMembers(
  context: Context,
  userId: string,
): Promise<MemberWithAccount[]> {
  const { fullName } = await getUser(context.db, userId);
  return findSimilarMembers(context, fullName, isNull(users.id));
}

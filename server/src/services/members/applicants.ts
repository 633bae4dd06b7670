import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { Member } from '@tanawub/shared/members';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { accountSummary, type Applicant, type ApplicantFilter } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { getUser } from '../accounts/users';
import { createNameSearch, getNameAffixes, nameKey } from './names';
import { selectMembers } from './read';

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
  { status, offset }: ApplicantFilter,
): Promise<Applicant[]> {
  const isApplicant = buildApplicantCondition(status);
  const accounts = await db
    .select()
    .from(users)
    .where(isApplicant)
    .orderBy(users.createdAt, users.id)
    .offset(offset)
    .limit(PAGE_SIZE);
  const groupIds = accounts.flatMap((account) => account.groupId ?? []);
  const nameKeys = accounts.map((account) => nameKey(account.fullName));

  const [records, groupApplicants] = await Promise.all([
    selectMembers(db).where(and(matchAny(members.nameKey, nameKeys), isNull(users.id))),
    // Two applicants with the same name can be on different pages.
    db
      .select({ groupId: users.groupId, fullName: users.fullName })
      .from(users)
      .where(and(isApplicant, matchAny(users.groupId, groupIds))),
  ]);
  const recordsByKey = groupBy(records, getMatchKey);
  const applicantsByKey = groupBy(groupApplicants, getMatchKey);

  return accounts.map((account) => {
    const matchKey = getMatchKey(account);
    const matches = recordsByKey.get(matchKey);
    const isUnambiguous = matches?.length === 1 && applicantsByKey.get(matchKey)?.length === 1;
    return { ...accountSummary.parse(account), exactMatch: isUnambiguous ? matches[0] : null };
  });
}

/** Returns the unlinked records whose name is most similar to the account's, best first. */
export async function suggestMembers({ db }: Context, userId: string): Promise<Member[]> {
  const { fullName } = await getUser(db, userId);
  const sharesAffix = sql`${members.nameAffixes} && ${sql.param(getNameAffixes(fullName))}`;
  const candidates = await selectMembers(db).where(and(sharesAffix, isNull(users.id)));
  return createNameSearch(candidates)(fullName);
}

import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { Member } from '@tanawub/shared/members';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { accountSummary, type Applicant, type ApplicantFilter } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { users, type UserRow } from '../../db/schema/accounts';
import { createNameSearch, nameKey } from './names';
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

function findExactMatch({ fullName, groupId }: UserRow, suggestions: Member[]): Member | null {
  const [match, secondMatch] = suggestions.filter(
    (member) => nameKey(member.fullName) === nameKey(fullName),
  );
  return match?.groupId === groupId && !secondMatch ? match : null;
}

/** Returns one page of applicants, oldest first. */
export async function listApplicants(
  { db }: Context,
  { status, offset }: ApplicantFilter,
): Promise<Applicant[]> {
  // All pages are loaded, because two applicants with the same name can be on different pages.
  const accounts = await db
    .select()
    .from(users)
    .where(buildApplicantCondition(status))
    .orderBy(users.createdAt, users.id);
  if (accounts.length <= offset) return [];

  const accountsByName = groupBy(accounts, (account) => nameKey(account.fullName));
  const findSuggestions = createNameSearch(await selectMembers(db).where(isNull(users.id)));

  return accounts.slice(offset, offset + PAGE_SIZE).map((account) => {
    const suggestions = findSuggestions(account.fullName);
    const hasUniqueName = accountsByName.get(nameKey(account.fullName))?.length === 1;
    return {
      ...accountSummary.parse(account),
      suggestions,
      exactMatch: hasUniqueName ? findExactMatch(account, suggestions) : null,
    };
  });
}

import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Member } from '@tanawub/shared/members';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { MemberFilter, MemberWithAccount } from '@tanawub/shared/register';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { createNameSearch, getNameAffixes } from './names';
import { buildSearchCondition } from './search';

const memberColumns = {
  id: members.id,
  fullName: members.fullName,
  memberStatus: members.memberStatus,
  groupId: members.groupId,
  memberNumber: members.memberNumber,
  userId: users.id,
} satisfies Record<keyof Member, object>;
const accountColumns = { id: users.id, email: users.email, role: users.role, status: users.status };

export const selectMembers = (executor: Executor) =>
  executor.select(memberColumns).from(members).leftJoin(users, eq(users.memberId, members.id));

export const selectMembersWithAccount = (executor: Executor) =>
  executor
    .select({
      ...memberColumns,
      version: members.version,
      suspended: members.suspended,
      account: accountColumns,
    })
    .from(members)
    .leftJoin(users, eq(users.memberId, members.id));

const accountConditions = {
  active: eq(users.status, 'active'),
  none: isNull(users.id),
  suspended: or(eq(users.status, 'suspended'), members.suspended),
};

export async function searchMembers(
  { db }: Context,
  filter: MemberFilter,
): Promise<MemberWithAccount[]> {
  const conditions = [await buildSearchCondition(db, filter.q)];
  if (filter.groupId) conditions.push(eq(members.groupId, filter.groupId));
  if (filter.account) conditions.push(accountConditions[filter.account]);
  return selectMembersWithAccount(db)
    .where(and(...conditions))
    .orderBy(members.searchText, members.id)
    .offset(filter.offset)
    .limit(PAGE_SIZE);
}

export function listGroupMembers({ db }: Context, groupId: string): Promise<MemberWithAccount[]> {
  return selectMembersWithAccount(db)
    .where(eq(members.groupId, groupId))
    .orderBy(members.searchText, members.id);
}

export async function getMember(executor: Executor, id: string): Promise<MemberWithAccount> {
  const rows = await selectMembersWithAccount(executor).where(eq(members.id, id));
  return getFirstOrThrow(rows, 'unknown_member');
}

/** Returns the records matching `condition` whose name is most similar to `fullName`, best first. */
export async function findSimilarMembers(
  { db }: Context,
  fullName: string,
  condition?: SQL,
): Promise<MemberWithAccount[]> {
  const sharesAffix = sql`${members.nameAffixes} && ${sql.param(getNameAffixes(fullName))}`;
  const candidates = await selectMembersWithAccount(db).where(and(sharesAffix, condition));
  return createNameSearch(candidates)(fullName);
}

import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Member } from '@tanawub/shared/members';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { MemberFilter, MemberWithAccount } from '@tanawub/shared/register';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { matching } from './search';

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

const selectMembersWithAccount = (executor: Executor) =>
  executor
    .select({ ...memberColumns, account: accountColumns })
    .from(members)
    .leftJoin(users, eq(users.memberId, members.id));

function buildFilterCondition({ q, groupId, account }: MemberFilter): SQL | undefined {
  const conditions = [matching(q)];
  if (groupId) conditions.push(eq(members.groupId, groupId));
  if (account) conditions.push(account === 'none' ? isNull(users.id) : eq(users.status, account));
  return and(...conditions);
}

export function searchMembers({ db }: Context, filter: MemberFilter): Promise<MemberWithAccount[]> {
  return selectMembersWithAccount(db)
    .where(buildFilterCondition(filter))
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

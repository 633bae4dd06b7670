import { eq, getTableColumns } from 'drizzle-orm';
import type { Group, Member } from '@tanawub/shared/members';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { groups, members } from '../../db/schema/members';

export function listGroups({ db }: Context): Promise<Group[]> {
  return db.select().from(groups).orderBy(groups.hospital, groups.service, groups.name);
}

const { searchText, ...memberColumns } = getTableColumns(members);

export const selectMembers = (executor: Executor) =>
  executor
    .select({ ...memberColumns, userId: users.id })
    .from(members)
    .leftJoin(users, eq(users.memberId, members.id));

export function listMembers({ db }: Context, groupId?: string): Promise<Member[]> {
  return selectMembers(db)
    .where(groupId ? eq(members.groupId, groupId) : undefined)
    .orderBy(members.fullName);
}

import { eq, sql, type Column } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import type { MemberStatus } from '@tanawub/shared/members';
import { accountSummary, type AccountSummary } from '@tanawub/shared/register';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { groups, members } from '../../db/schema/members';

const recorded = <Value>(inRegister: Column, typed: Column) =>
  sql<Value>`coalesce(${inRegister}, ${typed})`;

/** Requires joins to the user's member record and its group. */
export const userColumns = {
  id: users.id,
  authId: sql<string>`coalesce(${users.appleSubject}, ${users.email})`,
  email: users.email,
  emailConfirmed: users.emailConfirmed,
  role: users.role,
  status: users.status,
  memberId: users.memberId,
  fullName: recorded<string>(members.fullName, users.fullName),
  memberStatus: recorded<MemberStatus>(members.memberStatus, users.memberStatus),
  hospital: recorded<string>(groups.hospital, users.hospital),
  service: recorded<string>(groups.service, users.service),
  groupId: recorded<string | null>(members.groupId, users.groupId),
  locale: users.locale,
  pushEnabled: users.pushEnabled,
  offersMuted: users.offersMuted,
  calendarSync: users.calendarSync,
  calendarId: users.calendarId,
  calendarReminder: users.calendarReminder,
  createdAt: users.createdAt,
};

/** Users as the API shows them. */
export const selectUsers = (executor: Executor) =>
  executor
    .select({ user: userColumns })
    .from(users)
    .leftJoin(members, eq(members.id, users.memberId))
    .leftJoin(groups, eq(groups.id, members.groupId));

export async function findUser(executor: Executor, id: string): Promise<User | undefined> {
  const [row] = await selectUsers(executor).where(eq(users.id, id));
  return row?.user;
}

export async function getUser(executor: Executor, id: string): Promise<User> {
  return getFirstOrThrow(await selectUsers(executor).where(eq(users.id, id))).user;
}

export async function getAccountSummary(executor: Executor, id: string): Promise<AccountSummary> {
  return accountSummary.parse(await getUser(executor, id));
}

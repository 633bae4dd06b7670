import { and, eq, isNull, sql } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { byId } from '@tanawub/shared/collections';
import type { AccountLink, AccountSummary, LinkInput } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { getAccountSummary } from '../accounts/users';
import { storeNotifications } from '../notifications/store';
import { insertMember } from './edit';
import { updateRecords } from './store';
import { writeRegister, type RegisterWrite } from './write';

/** Refuses if any of `links` is invalid. Returns those that do not exist yet. */
async function validateLinks({ tx }: RegisterWrite, links: AccountLink[]): Promise<AccountLink[]> {
  const userIds = new Set(links.map((link) => link.userId));
  if (userIds.size < links.length) throw new ApiError('account_already_linked');
  const accounts = byId(await tx.select().from(users).where(matchAny(users.id, userIds)));

  const newLinks = links.filter((link) => accounts.get(link.userId)?.memberId !== link.memberId);
  for (const link of newLinks) {
    const account = accounts.get(link.userId);
    if (!account) throw new ApiError('not_found');
    if (account.memberId) throw new ApiError('account_already_linked');
    if (!account.emailConfirmed) throw new ApiError('email_unconfirmed');
  }
  return newLinks;
}

async function applyLinks(write: RegisterWrite, links: AccountLink[]): Promise<void> {
  const newLinks = await validateLinks(write, links);
  await write.tx
    .update(users)
    .set({
      memberId: sql`link."memberId"`,
      status: 'active',
      role: sql`case ${users.role} when 'guest' then 'member' else ${users.role} end`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(newLinks)}) as link("userId" uuid, "memberId" uuid)`,
    )
    .where(eq(users.id, sql`link."userId"`));
  await storeNotifications(
    write,
    newLinks.map(({ userId }) => ({ userId, content: { type: 'account', event: 'verified' } })),
  );

  const memberIds = newLinks.map((link) => link.memberId);
  await write.tx
    .update(members)
    .set({ suspended: false })
    .where(and(matchAny(members.id, memberIds), members.suspended));
  await updateRecords(
    write,
    links.flatMap(({ memberId: id, memberStatus }) => (memberStatus ? { id, memberStatus } : [])),
  );
  for (const memberId of memberIds) write.touchedMemberIds.add(memberId);
  publishChanges(write.tx, ['account'], { userIds: newLinks.map((link) => link.userId) });
}

/** Linking lifts a refusal or a suspension, which an officer must decide for each person. */
async function assertNoSuspension({ tx }: RegisterWrite, links: AccountLink[]): Promise<void> {
  const userIds = links.map((link) => link.userId);
  const memberIds = links.map((link) => link.memberId);
  const isRefused = and(eq(users.status, 'suspended'), isNull(users.memberId));
  const refusedCount = await tx.$count(users, and(matchAny(users.id, userIds), isRefused));
  const suspendedCount = await tx.$count(
    members,
    and(matchAny(members.id, memberIds), members.suspended),
  );
  if (refusedCount + suspendedCount > 0) throw new ApiError('link_needs_review');
}

/** Applies all of `links`, or none. */
export function linkAccounts(context: Context, links: AccountLink[]): Promise<void> {
  return writeRegister(context, async (write) => {
    await assertNoSuspension(write, links);
    await applyLinks(write, links);
  });
}

/** Links an account to an existing member record, or to a new one. */
export function linkAccount(
  context: Context,
  userId: string,
  input: LinkInput,
): Promise<AccountSummary> {
  return writeRegister(context, async (write) => {
    const target =
      'member' in input ? { memberId: await insertMember(write, input.member) } : input;
    await applyLinks(write, [{ ...target, userId }]);
    return getAccountSummary(write.tx, userId);
  });
}

import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { accountSummary, type AccountSummary } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { findOrCreateConfirmedAccount } from '../accounts/address';
import { selectUsers } from '../accounts/users';
import { writeRegister } from './write';

export async function listOfficers({ db }: Context): Promise<AccountSummary[]> {
  const rows = await selectUsers(db).where(eq(users.role, 'officer')).orderBy(users.createdAt);
  return rows.map((row) => accountSummary.parse(row.user));
}

/** Refuses unless an active officer other than `userId` exists. Requires a register write. */
export async function assertOfficerRemains(tx: Transaction, userId: string): Promise<void> {
  const otherOfficerCount = await tx.$count(
    users,
    and(eq(users.role, 'officer'), eq(users.status, 'active'), ne(users.id, userId)),
  );
  if (otherOfficerCount === 0) throw new ApiError('last_officer');
}

/** Makes the account of `email` an active officer. A new account has no password. */
export function createOfficer(context: Context, email: string, fullName: string): Promise<void> {
  return writeRegister(context, async ({ tx, now, touchedMemberIds }) => {
    const id = await findOrCreateConfirmedAccount(tx, { email, fullName, createdAt: now });
    const [account] = await tx
      .update(users)
      .set({ role: 'officer', status: 'active', fullName })
      .where(eq(users.id, id))
      .returning();
    if (account?.memberId) touchedMemberIds.add(account.memberId);
    publishChanges(tx, ['account'], { userIds: [id] });
  });
}

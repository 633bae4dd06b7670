import { and, eq, ne, not } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { queueCodeEmail, spendCode } from './codes';
import { getUser } from './users';

/** Confirms `email` for the account `id`, and deletes the other unconfirmed accounts that have it. */
export async function markEmailConfirmed(
  tx: Transaction,
  { id, email }: Pick<User, 'id' | 'email'>,
): Promise<void> {
  const hasEmail = eq(users.email, email);
  await tx.delete(users).where(and(hasEmail, ne(users.id, id), not(users.emailConfirmed)));
  const confirmedRows = await tx
    .update(users)
    .set({ emailConfirmed: true })
    .where(and(hasEmail, eq(users.id, id)))
    .returning();
  getFirstOrThrow(confirmedRows, 'wrong_code');
  publishChanges(tx, ['account'], { userIds: [id] });
}

/**
 * Returns the id of the confirmed account with `values.email`, or inserts one from `values`. An
 * unconfirmed account is never reused, because anyone may have created it and set its password.
 */
export async function findOrCreateConfirmedAccount(
  tx: Transaction,
  values: typeof users.$inferInsert,
): Promise<string> {
  const [existingAccount] = await tx
    .select()
    .from(users)
    .where(and(eq(users.email, values.email), users.emailConfirmed));
  if (existingAccount) return existingAccount.id;

  const newAccount = getFirstOrThrow(await tx.insert(users).values(values).returning());
  await markEmailConfirmed(tx, newAccount);
  return newAccount.id;
}

export async function confirmAddress(context: Context, user: User, code: string): Promise<User> {
  if (user.emailConfirmed) return user;
  await spendCode(context, { user, purpose: 'confirm', code }, (tx) =>
    markEmailConfirmed(tx, user),
  );
  return getUser(context.db, user.id);
}

export async function resendCode({ db }: Context, user: User): Promise<void> {
  if (user.emailConfirmed) throw new ApiError('email_already_confirmed');
  await queueCodeEmail(db, { userId: user.id, purpose: 'confirm' });
}

export async function correctAddress({ db }: Context, user: User, email: string): Promise<User> {
  if (email === user.email) return user;
  return db.transaction(async (tx) => {
    const unconfirmed = and(eq(users.id, user.id), not(users.emailConfirmed));
    const corrected = await tx.update(users).set({ email }).where(unconfirmed).returning();
    getFirstOrThrow(corrected, 'email_already_confirmed');
    publishChanges(tx, ['account'], { userIds: [user.id] });
    await queueCodeEmail(tx, { userId: user.id, purpose: 'confirm' });
    return getUser(tx, user.id);
  });
}

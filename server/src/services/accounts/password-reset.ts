import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { desc, eq } from 'drizzle-orm';
import type { PasswordResetInput, Session } from '@tanawub/shared/accounts';
import { isApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { sessions, users } from '../../db/schema/accounts';
import { markEmailConfirmed } from './address';
import { queueCodeEmail, spendCode } from './codes';
import { findAccountIdByPassword } from './passwords';
import { openSession } from './sessions';

/**
 * Returns a random id when `email` has no account. Callers then run the same queries for known
 * and unknown addresses, so neither the response nor its duration distinguishes them.
 */
async function resolveResetAccount({ db }: Context, email: string) {
  const [account] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email))
    .orderBy(desc(users.emailConfirmed), users.createdAt)
    .limit(1);
  return { id: account?.id ?? randomUUID(), email };
}

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  const account = await resolveResetAccount(context, email);
  await queueCodeEmail(context.db, { userId: account.id, purpose: 'reset' });
}

export async function resetPassword(context: Context, input: PasswordResetInput): Promise<Session> {
  const user = await resolveResetAccount(context, input.email);
  const passwordHash = await hash(input.password);
  try {
    await spendCode(context, { user, purpose: 'reset', code: input.code }, async (tx) => {
      await markEmailConfirmed(tx, user);
      await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await tx.delete(sessions).where(eq(sessions.userId, user.id));
    });
  } catch (error) {
    // A retried request carries a used code, and its password is already the current one.
    const isRetry =
      isApiError(error, 'wrong_code') &&
      (await findAccountIdByPassword(context, input)) === user.id;
    if (!isRetry) throw error;
  }
  return openSession(context, user.id);
}

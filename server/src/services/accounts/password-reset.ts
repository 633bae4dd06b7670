import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { and, desc, eq, gt } from 'drizzle-orm';
import {
  CODE_MINUTES,
  type PasswordResetInput,
  type ResetRequestInput,
  type Session,
} from '@tanawub/shared/accounts';
import { isApiError } from '@tanawub/shared/api-errors';
import { MINUTE } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { sessions, users } from '../../db/schema/accounts';
import { markEmailConfirmed } from './address';
import { hashCode, queueCodeEmail, spendCode } from './codes';
import { findAccountIdByPassword } from './passwords';
import { insertSession } from './sessions';
import { getUser } from './users';

interface Reset {
  userId: string;
  resetCodeHash: string;
}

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

export async function requestPasswordReset(
  context: Context,
  { email, locale }: ResetRequestInput,
): Promise<void> {
  const account = await resolveResetAccount(context, email);
  await queueCodeEmail(context.db, { userId: account.id, purpose: 'reset', locale });
}

/** Ends every session of the account, and opens a new one. */
async function replaceSessions(
  { clock }: Context,
  tx: Transaction,
  reset: Reset,
): Promise<Session> {
  const { userId } = reset;
  await tx
    .update(sessions)
    .set({ lastUsedAt: null, resetCodeHash: null })
    .where(eq(sessions.userId, userId));
  publishChanges(tx, ['account'], { userIds: [userId] });
  return { token: await insertSession(tx, clock(), reset), user: await getUser(tx, userId) };
}

/** True if the same code has just set the same password, as when the response was lost. */
async function isRetry(
  context: Context,
  input: PasswordResetInput,
  reset: Reset,
): Promise<boolean> {
  const cutoff = new Date(context.clock().getTime() - CODE_MINUTES * MINUTE).toISOString();
  const sessionCount = await context.db.$count(
    sessions,
    and(
      eq(sessions.userId, reset.userId),
      eq(sessions.resetCodeHash, reset.resetCodeHash),
      gt(sessions.createdAt, cutoff),
    ),
  );
  return sessionCount > 0 && (await findAccountIdByPassword(context, input)) === reset.userId;
}

export async function resetPassword(context: Context, input: PasswordResetInput): Promise<Session> {
  const user = await resolveResetAccount(context, input.email);
  const reset = { userId: user.id, resetCodeHash: hashCode(user, input.code) };
  const passwordHash = await hash(input.password);
  try {
    return await spendCode(context, { user, purpose: 'reset', code: input.code }, async (tx) => {
      await markEmailConfirmed(tx, user);
      await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      return replaceSessions(context, tx, reset);
    });
  } catch (error) {
    if (!isApiError(error, 'wrong_code') || !(await isRetry(context, input, reset))) throw error;
    return context.db.transaction((tx) => replaceSessions(context, tx, reset));
  }
}

import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { CODE_LENGTH, CODE_MINUTES, type User } from '@tanawub/shared/accounts';
import { MINUTE } from '@tanawub/shared/time';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { defineMailKind } from '../../db/queue';
import { getFirstOrThrow } from '../../db/rows';
import { emailCodes } from '../../db/schema/accounts';
import type { CodePurpose } from '../../mail/code-letter';
import { digest } from '../digest';

const TRIES = 5;

type Addressee = Pick<User, 'id' | 'email'>;

export const codeMail = defineMailKind<{ purpose: CodePurpose }>('mail_code');

const hashOf = (user: Addressee, code: string) => digest(`${user.id} ${user.email} ${code}`);

/** Draws a new code, which replaces the user's earlier one for the same purpose. */
export async function issueCode({ db, clock }: Context, user: Addressee, purpose: CodePurpose) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: hashOf(user, code),
    expiresAt: new Date(clock().getTime() + CODE_MINUTES * MINUTE).toISOString(),
    tries: 0,
  };
  await db
    .insert(emailCodes)
    .values({ userId: user.id, purpose, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: fresh });
  return code;
}

/** Counts a try and, if the code is right, uses it up in one transaction with `work`. */
export async function spendCode(
  { db, clock }: Context,
  { user, purpose, code }: { user: Addressee; purpose: CodePurpose; code: string },
  work: (tx: Transaction) => Promise<void>,
): Promise<void> {
  const theirs = and(eq(emailCodes.userId, user.id), eq(emailCodes.purpose, purpose));
  const live = and(lt(emailCodes.tries, TRIES), gt(emailCodes.expiresAt, clock().toISOString()));
  const counted = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(and(theirs, live))
    .returning();
  getFirstOrThrow(counted, 'wrong_code');

  await db.transaction(async (tx) => {
    const right = eq(emailCodes.codeHash, hashOf(user, code));
    getFirstOrThrow(
      await tx.delete(emailCodes).where(and(theirs, right)).returning(),
      'wrong_code',
    );
    await work(tx);
  });
}

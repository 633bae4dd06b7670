import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { CODE_LENGTH, CODE_MINUTES, type User } from '@tanawub/shared/accounts';
import type { Locale } from '@tanawub/shared/fields';
import { MINUTE } from '@tanawub/shared/time';
import type { Context } from '../../context';
import type { Executor, Transaction } from '../../db/connection';
import { addJobs, removeJob } from '../../db/queue';
import { getFirstOrThrow } from '../../db/rows';
import { emailCodes, users } from '../../db/schema/accounts';
import { buildAddressTakenEmail } from '../../mail/address-taken-email';
import { buildCodeEmail, type CodePurpose } from '../../mail/code-email';
import { digest } from '../digest';
import { findUser } from './users';

export const MAIL_CODE_TASK = 'mail_code';

const TRIES = 5;
/** The user is waiting for a code, so it runs before all other jobs. */
const CODE_PRIORITY = -1;

type Addressee = Pick<User, 'id' | 'email'>;

export interface CodeJob {
  userId: string;
  purpose: CodePurpose;
  /** Replaces the account's language. */
  locale?: Locale;
}

export const hashCode = (user: Addressee, code: string) =>
  digest(`${user.id} ${user.email} ${code}`);

const getJobKey = ({ userId, purpose }: CodeJob) => `${MAIL_CODE_TASK}:${userId}:${purpose}`;

/** Replaces the queued job of the same user and purpose, whose retry would cancel the new code. */
export function queueCodeEmail(executor: Executor, job: CodeJob): Promise<void> {
  return addJobs(executor, MAIL_CODE_TASK, [job], { priority: CODE_PRIORITY, key: getJobKey(job) });
}

/** Generates the code at send time, so the queue never stores it and retries do not age it. */
export async function sendCodeEmail({ db, clock, mailer }: Context, job: CodeJob) {
  const { userId, purpose } = job;
  const user = await findUser(db, userId);
  if (!user || (purpose === 'confirm' && user.emailConfirmed)) return;

  const isOtherOwner = and(eq(users.email, user.email), users.emailConfirmed, ne(users.id, userId));
  const [owner] = await db.select().from(users).where(isOtherOwner);
  if (owner) return mailer.send(owner, buildAddressTakenEmail(owner.locale));

  const locale = job.locale ?? user.locale;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: hashCode(user, code),
    expiresAt: new Date(clock().getTime() + CODE_MINUTES * MINUTE).toISOString(),
    tries: 0,
  };
  const [insertedRow] = await db
    .insert(emailCodes)
    .values({ userId, purpose, ...values })
    .onConflictDoNothing()
    .returning();
  await mailer.send({ ...user, locale }, buildCodeEmail(code, purpose, locale));
  if (insertedRow) return;

  // A previous code is replaced only after the send, so that a failed send leaves it valid.
  await db
    .insert(emailCodes)
    .values({ userId, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });
}

/** Counts a try and, if the code is right, uses it up in one transaction with `work`. */
export async function spendCode<Result>(
  { db, clock }: Context,
  { user, purpose, code }: { user: Addressee; purpose: CodePurpose; code: string },
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const theirs = and(eq(emailCodes.userId, user.id), eq(emailCodes.purpose, purpose));
  const live = and(lt(emailCodes.tries, TRIES), gt(emailCodes.expiresAt, clock().toISOString()));
  const counted = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(and(theirs, live))
    .returning();
  getFirstOrThrow(counted, 'wrong_code');

  return db.transaction(async (tx) => {
    const right = eq(emailCodes.codeHash, hashCode(user, code));
    getFirstOrThrow(
      await tx.delete(emailCodes).where(and(theirs, right)).returning(),
      'wrong_code',
    );
    await removeJob(tx, getJobKey({ userId: user.id, purpose }));
    return work(tx);
  });
}

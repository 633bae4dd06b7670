import { and, eq, ne, not } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import { Refusal } from '@tanawub/shared/refusals';
import type { Context } from '../../context';
import type { Executor, Transaction } from '../../db/connection';
import { one } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { codeMail, spendCode } from './codes';
import { getUser } from './users';

export async function refuseIfTaken(executor: Executor, email: string): Promise<void> {
  const owners = await executor.$count(users, and(eq(users.email, email), users.emailConfirmed));
  if (owners > 0) throw new Refusal('email_taken');
}

/** Gives the address to the account that proved it. Its other claims end, with their sign-ins. */
async function awardAddress(tx: Transaction, { id, email }: Pick<User, 'id' | 'email'>) {
  const claims = eq(users.email, email);
  await tx.delete(users).where(and(claims, ne(users.id, id), not(users.emailConfirmed)));
  const confirmed = await tx
    .update(users)
    .set({ emailConfirmed: true })
    .where(and(claims, eq(users.id, id)))
    .returning();
  one(confirmed, 'wrong_code');
}

export async function confirmAddress(context: Context, user: User, code: string): Promise<User> {
  if (user.emailConfirmed) return user;
  await spendCode(context, { user, purpose: 'confirm', code }, (tx) => awardAddress(tx, user));
  return getUser(context.db, user.id);
}

export async function resendCode({ db }: Context, user: User): Promise<void> {
  if (user.emailConfirmed) throw new Refusal('email_already_confirmed');
  await codeMail.queue(db, [{ userId: user.id, purpose: 'confirm' }]);
}

export async function correctAddress({ db }: Context, user: User, email: string): Promise<User> {
  if (email === user.email) return user;
  return db.transaction(async (tx) => {
    const unconfirmed = and(eq(users.id, user.id), not(users.emailConfirmed));
    const corrected = await tx.update(users).set({ email }).where(unconfirmed).returning();
    one(corrected, 'email_already_confirmed');
    await refuseIfTaken(tx, email);
    await codeMail.queue(tx, [{ userId: user.id, purpose: 'confirm' }]);
    return getUser(tx, user.id);
  });
}

import { hash, verify } from '@node-rs/argon2';
import { desc, eq } from 'drizzle-orm';
import type { Session, SignInInput, SignUpInput } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { refuseIfTaken } from './address';
import { queueCodeEmail } from './codes';
import { openSession } from './sessions';

/** Bounds the hashing cost of one attempt when several unconfirmed accounts share an address. */
const MAX_CANDIDATE_ACCOUNTS = 5;

export async function findAccountIdByPassword({ db }: Context, { email, password }: SignInInput) {
  const accounts = await db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email))
    .orderBy(desc(users.emailConfirmed), desc(users.createdAt))
    .limit(MAX_CANDIDATE_ACCOUNTS);
  // An address with no password takes as long as a wrong password.
  if (!accounts.some((account) => account.passwordHash)) await hash(password);
  for (const { id, passwordHash } of accounts) {
    if (passwordHash && (await verify(passwordHash, password))) return id;
  }
  return undefined;
}

export async function signIn(context: Context, input: SignInInput): Promise<Session> {
  const userId = await findAccountIdByPassword(context, input);
  if (!userId) throw new ApiError('wrong_credentials');
  return openSession(context, userId);
}

export async function signUp(context: Context, input: SignUpInput): Promise<Session> {
  const repeated = await findAccountIdByPassword(context, input);
  if (repeated) return openSession(context, repeated);

  await refuseIfTaken(context.db, input.email);
  const account = {
    email: input.email,
    locale: input.locale,
    passwordHash: await hash(input.password),
    createdAt: context.clock().toISOString(),
  };
  const userId = await context.db.transaction(async (tx) => {
    const { id } = getFirstOrThrow(await tx.insert(users).values(account).returning());
    await queueCodeEmail(tx, { userId: id, purpose: 'confirm' });
    return id;
  });
  return openSession(context, userId);
}

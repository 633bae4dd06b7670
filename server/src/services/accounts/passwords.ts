import { hash, verify } from '@node-rs/argon2';
import { desc, eq } from 'drizzle-orm';
import type { Session, SignInInput, SignUpInput } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { queueCodeEmail } from './codes';
import { openSession } from './sessions';

/** Bounds the hashing cost of one attempt when several unconfirmed accounts share an address. */
const MAX_UNCONFIRMED_ACCOUNTS = 5;

/** Neither the result for a wrong password nor its duration shows whether `email` has an owner. */
export async function findAccountIdByPassword({ db }: Context, { email, password }: SignInInput) {
  const accounts = await db
    .select({ id: users.id, passwordHash: users.passwordHash, isConfirmed: users.emailConfirmed })
    .from(users)
    .where(eq(users.email, email))
    .orderBy(desc(users.emailConfirmed), desc(users.createdAt))
    .limit(1 + MAX_UNCONFIRMED_ACCOUNTS);
  const owner = accounts.find((account) => account.isConfirmed);
  const candidates = owner ? accounts : accounts.slice(0, MAX_UNCONFIRMED_ACCOUNTS);
  // Takes the time that checking the owner's password would.
  if (!owner?.passwordHash) await hash(password);
  for (const { id, passwordHash } of candidates) {
    if (passwordHash && (await verify(passwordHash, password))) return id;
  }
  return undefined;
}

export async function signIn(context: Context, input: SignInInput): Promise<Session> {
  const userId = await findAccountIdByPassword(context, input);
  if (!userId) throw new ApiError('wrong_credentials');
  return openSession(context, userId);
}

/** Responds alike whether or not the address is taken. `sendCodeEmail` tells only its owner. */
export async function signUp(context: Context, input: SignUpInput): Promise<Session> {
  const repeated = await findAccountIdByPassword(context, input);
  if (repeated) return openSession(context, repeated);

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

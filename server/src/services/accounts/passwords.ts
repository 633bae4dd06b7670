import { hash, verify } from '@node-rs/argon2';
import { desc, eq } from 'drizzle-orm';
import type { Session, SignInInput, SignUpInput } from '@tanawub/shared/accounts';
import { Refusal } from '@tanawub/shared/refusals';
import type { Context } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { refuseIfTaken } from './address';
import { codeMail } from './codes';
import { openSession } from './sessions';

/** Bounds the hashing that one attempt costs while several accounts claim an address. */
const CLAIMS_TRIED = 5;

async function accountOpenedBy({ db }: Context, { email, password }: SignInInput) {
  const claims = await db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email))
    .orderBy(desc(users.emailConfirmed), desc(users.createdAt))
    .limit(CLAIMS_TRIED);
  // An unknown address takes as long as a wrong password.
  if (claims.length === 0) await hash(password);
  for (const claim of claims) if (await verify(claim.passwordHash, password)) return claim.id;
  return undefined;
}

export async function signIn(context: Context, input: SignInInput): Promise<Session> {
  const userId = await accountOpenedBy(context, input);
  if (!userId) throw new Refusal('wrong_credentials');
  return openSession(context, userId);
}

export async function signUp(context: Context, input: SignUpInput): Promise<Session> {
  const repeated = await accountOpenedBy(context, input);
  if (repeated) return openSession(context, repeated);

  await refuseIfTaken(context.db, input.email);
  const account = {
    email: input.email,
    locale: input.locale,
    passwordHash: await hash(input.password),
    createdAt: context.clock().toISOString(),
  };
  const userId = await context.db.transaction(async (tx) => {
    const { id } = one(await tx.insert(users).values(account).returning());
    await codeMail.queue(tx, [{ userId: id, purpose: 'confirm' }]);
    return id;
  });
  return openSession(context, userId);
}

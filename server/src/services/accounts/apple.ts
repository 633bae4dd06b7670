import { eq } from 'drizzle-orm';
import type { AppleSignInInput, Session } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { AppleIdentity } from '../../config/apple';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { users } from '../../db/schema/accounts';
import { findOrCreateConfirmedAccount } from './address';
import { openSession } from './sessions';

export const REVOKE_APPLE_TOKEN_TASK = 'revoke_apple_token';

export interface AppleRevocation {
  refreshToken: string;
}

/** Returns the id of the account that has the address of `identity`, creating it if necessary. */
async function resolveAccountByEmail(
  tx: Transaction,
  { email }: AppleIdentity,
  { fullName, locale }: AppleSignInInput,
  createdAt: string,
): Promise<string> {
  if (!email) throw new ApiError('apple_email_missing');
  return findOrCreateConfirmedAccount(tx, { email, fullName, locale, createdAt });
}

export async function signInWithApple(context: Context, input: AppleSignInInput): Promise<Session> {
  const { apple, db, clock } = context;
  if (!apple) throw new ApiError('apple_disabled');

  const identity = await apple.verifyIdentityToken(input.identityToken, input.nonce);
  if (!identity) throw new ApiError('apple_token_invalid');

  const refreshToken = await apple.exchangeAuthorizationCode(input.authorizationCode);
  const [account] = await db.select().from(users).where(eq(users.appleSubject, identity.subject));
  if (!refreshToken) {
    // A retried request carries a used code. Its first attempt has stored the refresh token.
    if (!account) throw new ApiError('apple_token_invalid');
    return openSession(context, account.id);
  }

  const userId = await db.transaction(async (tx) => {
    const id =
      account?.id ?? (await resolveAccountByEmail(tx, identity, input, clock().toISOString()));
    await tx
      .update(users)
      .set({ appleSubject: identity.subject, appleRefreshToken: refreshToken })
      .where(eq(users.id, id));
    return id;
  });
  return openSession(context, userId);
}

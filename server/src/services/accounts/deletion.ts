import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { addJobs } from '../../db/queue';
import { accountDeletions, users, type UserRow } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { media } from '../../db/schema/media';
import { swaps } from '../../db/schema/swaps';
import { revokeCardsOf } from '../cards/decide';
import { digest } from '../digest';
import { eraseMedia } from '../media/store';
import { assertOfficerRemains } from '../members/officers';
import { writeRegister, type RegisterWrite } from '../members/write';
import { eraseAuthoredMessages } from '../notifications/store';
import { closeSwaps } from '../swaps/steps';
import type { Caller } from './sessions';

export const REVOKE_APPLE_TOKEN_TASK = 'revoke_apple_token';

export interface AppleRevocation {
  refreshToken: string;
}

async function clearSwaps(write: RegisterWrite, userId: string): Promise<void> {
  const isParty = or(eq(swaps.fromUserId, userId), eq(swaps.toUserId, userId));
  const requests = await write.tx.select().from(swaps).where(isParty);
  const pendingRequests = requests.filter((request) => request.status === 'pending');
  await closeSwaps(write, pendingRequests, 'cancelled', 'member_left');
  await write.tx.update(swaps).set({ message: '' }).where(eq(swaps.fromUserId, userId));

  // The account may have been linked to another member record when a request was made.
  for (const { fromUserId, fromMemberId, toMemberId } of requests) {
    write.touchedMemberIds.add(fromUserId === userId ? fromMemberId : toMemberId);
  }
}

/** A card keeps its id and secret, so that its QR code is reported as revoked, not unknown. */
async function anonymizeCards(tx: Transaction, userId: string): Promise<void> {
  await revokeCardsOf(tx, userId);
  await tx
    .update(cards)
    .set({ memberNumber: '', rejectReason: null })
    .where(eq(cards.userId, userId));
}

async function eraseAccount(context: Context, write: RegisterWrite, account: UserRow) {
  const { tx } = write;
  if (account.role === 'officer') await assertOfficerRemains(tx, account.id);
  if (account.memberId) write.touchedMemberIds.add(account.memberId);

  await clearSwaps(write, account.id);
  await eraseAuthoredMessages(tx, account.id);
  await anonymizeCards(tx, account.id);
  if (account.appleRefreshToken) {
    const revocation: AppleRevocation = { refreshToken: account.appleRefreshToken };
    await addJobs(tx, REVOKE_APPLE_TOKEN_TASK, [revocation]);
  }
  await eraseMedia(context, tx, and(eq(media.uploaderId, account.id), eq(media.purpose, 'card')));
  // Cascades to sessions, e-mail codes, notes, notifications and registrations.
  await tx.delete(users).where(eq(users.id, account.id));
  publishChanges(tx, ['account'], { userIds: [account.id] });
}

export function deleteAccount(context: Context, { user, token }: Caller): Promise<void> {
  return writeRegister(context, async (write) => {
    const { tx } = write;
    await tx
      .insert(accountDeletions)
      .values({ tokenHash: digest(token) })
      .onConflictDoNothing();
    const [account] = await tx.select().from(users).where(eq(users.id, user.id)).for('update');
    if (account) await eraseAccount(context, write, account);
  });
}

/** Deletes every account that has `email`. Unconfirmed accounts can share an address. */
export function deleteAccountByEmail(context: Context, email: string): Promise<void> {
  return writeRegister(context, async (write) => {
    const { tx } = write;
    const accounts = await tx.select().from(users).where(eq(users.email, email)).for('update');
    if (accounts.length === 0) throw new Error(`No account has email=${email}`);
    for (const account of accounts) await eraseAccount(context, write, account);
  });
}

/** True if `token` belonged to the session that deleted its account. */
export async function hasDeletedAccount({ db }: Context, token: string): Promise<boolean> {
  const rowCount = await db.$count(accountDeletions, eq(accountDeletions.tokenHash, digest(token)));
  return rowCount > 0;
}

import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Transaction } from '../../db/connection';
import { addJobs } from '../../db/queue';
import { matchAny } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { media } from '../../db/schema/media';
import { swaps } from '../../db/schema/swaps';
import { REVOKE_APPLE_TOKEN_TASK, type AppleRevocation } from '../accounts/apple';
import { recordAccountDeletion } from '../accounts/sessions';
import { eraseMedia } from '../media/store';
import { assertOfficerRemains } from '../members/officers';
import { writeRegister, type RegisterWrite } from '../members/write';
import { eraseAuthoredMessages } from '../notifications/store';
import { closeSwaps } from '../swaps/steps';
import { detachAccount } from './detach';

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
  await tx
    .update(cards)
    .set({ memberNumber: '', photoKey: null, rejectReason: null })
    .where(eq(cards.userId, userId));
}

async function eraseAccount(write: RegisterWrite, account: UserRow) {
  const { tx } = write;
  if (account.role === 'officer') await assertOfficerRemains(tx, account.id);

  await detachAccount(write, account);
  await clearSwaps(write, account.id);
  await eraseAuthoredMessages(tx, account.id);
  await anonymizeCards(tx, account.id);
  if (account.appleRefreshToken) {
    const revocation: AppleRevocation = { refreshToken: account.appleRefreshToken };
    await addJobs(tx, REVOKE_APPLE_TOKEN_TASK, [revocation]);
  }
  await recordAccountDeletion(tx, account.id);
  // Cascades to sessions, e-mail codes, notes, notifications and registrations.
  await tx.delete(users).where(eq(users.id, account.id));
  publishChanges(tx, ['account'], { userIds: [account.id] });
}

/** Deletes the accounts that match `condition`, and returns their count. */
async function deleteAccounts(context: Context, condition: SQL): Promise<number> {
  const { accountCount, photoKeys } = await writeRegister(context, async (write) => {
    const accounts = await write.tx.select().from(users).where(condition).for('update');
    const photos = await write.tx
      .select({ key: media.key })
      .from(media)
      .innerJoin(users, eq(users.id, media.uploaderId))
      .where(and(condition, eq(media.purpose, 'card')));
    for (const account of accounts) await eraseAccount(write, account);
    return { accountCount: accounts.length, photoKeys: photos.map((photo) => photo.key) };
  });

  // Erasing a file cannot be rolled back, so it follows the commit. `sweepMedia` retries a failure.
  try {
    await eraseMedia(context, context.db, matchAny(media.key, photoKeys));
  } catch (error) {
    context.log.warn({ error }, 'failed to erase the card photos of a deleted account');
  }
  return accountCount;
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await deleteAccounts(context, eq(users.id, userId));
}

/** Deletes every account that has `email`. Unconfirmed accounts can share an address. */
export async function deleteAccountByEmail(context: Context, email: string): Promise<void> {
  const accountCount = await deleteAccounts(context, eq(users.email, email));
  if (accountCount === 0) throw new Error(`No account has email=${email}`);
}

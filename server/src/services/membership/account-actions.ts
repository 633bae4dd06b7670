import { eq } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import type { NotificationContent } from '@tanawub/shared/notifications';
import type { AccountAction, AccountSummary } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { getFirstOrThrow } from '../../db/rows';
import { users, type UserRow } from '../../db/schema/accounts';
import { getAccountSummary } from '../accounts/users';
import { releaseSeats } from '../activities/seats';
import { assertOfficerRemains } from '../members/officers';
import { writeRegister, type RegisterWrite } from '../members/write';
import { deleteMemberNotifications, storeNotifications } from '../notifications/store';
import { expireMemberOffers } from '../offers/expiry';
import { expireMemberSwaps } from '../swaps/expiry';
import { detachAccount } from './detach';

/** Every handler is idempotent: it changes nothing if `account` is already in the target state. */
type ActionHandler = (write: RegisterWrite, account: UserRow) => Promise<void>;

/** Stores `changes`, and derives the role and the status that follow from them. */
async function updateAccess(
  { tx }: RegisterWrite,
  account: UserRow,
  changes: { memberId?: null; isOfficer?: boolean; isSuspended?: boolean },
): Promise<void> {
  const {
    memberId = account.memberId,
    isOfficer = account.role === 'officer',
    isSuspended = account.status === 'suspended',
  } = changes;
  const baseRole = memberId ? 'member' : 'guest';
  const baseStatus = memberId || isOfficer ? 'active' : 'pending';
  await tx
    .update(users)
    .set({
      memberId,
      role: isOfficer ? 'officer' : baseRole,
      status: isSuspended ? 'suspended' : baseStatus,
    })
    .where(eq(users.id, account.id));
  publishChanges(tx, ['account'], { userIds: [account.id] });
}

const notifyAccount = (
  write: RegisterWrite,
  account: UserRow,
  event: NotificationContent<'account'>['event'],
) => storeNotifications(write, [{ userId: account.id, content: { type: 'account', event } }]);

async function expireSwapsAndOffers(write: RegisterWrite, memberId: string): Promise<void> {
  await expireMemberSwaps(write, memberId);
  await expireMemberOffers(write, memberId);
}

const refuseAccount: ActionHandler = async (write, account) => {
  if (account.role !== 'guest') throw new ApiError('account_already_linked');
  if (account.status === 'suspended') return;
  await updateAccess(write, account, { isSuspended: true });
  await notifyAccount(write, account, 'refused');
};

const unlinkAccount: ActionHandler = async (write, account) => {
  if (!account.memberId) return;
  // Ending the suspension must not give a suspended officer their rights back.
  const isOfficer = account.role === 'officer' && account.status === 'active';
  await updateAccess(write, account, { memberId: null, isOfficer, isSuspended: false });
  await deleteMemberNotifications(write.tx, account.id);
  await expireSwapsAndOffers(write, account.memberId);
  await detachAccount(write, account);
  await releaseSeats(write, account.id);
};

const suspendAccount: ActionHandler = async (write, account) => {
  if (account.status === 'suspended') return;
  if (account.role === 'officer') await assertOfficerRemains(write.tx, account.id);
  await updateAccess(write, account, { isSuspended: true });
  if (account.memberId) await expireSwapsAndOffers(write, account.memberId);
  await releaseSeats(write, account.id);
  await notifyAccount(write, account, 'suspended');
};

const restoreAccount: ActionHandler = async (write, account) => {
  if (account.status !== 'suspended') return;
  await updateAccess(write, account, { isSuspended: false });
  await notifyAccount(write, account, 'restored');
};

const promoteAccount: ActionHandler = (write, account) =>
  updateAccess(write, account, { isOfficer: true });

const demoteAccount: ActionHandler = async (write, account) => {
  await assertOfficerRemains(write.tx, account.id);
  await updateAccess(write, account, { isOfficer: false });
};

const actionHandlers: Record<AccountAction, ActionHandler> = {
  refuse: refuseAccount,
  unlink: unlinkAccount,
  suspend: suspendAccount,
  restore: restoreAccount,
  promote: promoteAccount,
  demote: demoteAccount,
};

export function applyAccountAction(
  context: Context,
  userId: string,
  action: AccountAction,
): Promise<AccountSummary> {
  return writeRegister(context, async (write) => {
    const account = getFirstOrThrow(
      await write.tx.select().from(users).where(eq(users.id, userId)),
    );
    if (!account.emailConfirmed) throw new ApiError('email_unconfirmed');
    if (account.memberId) write.touchedMemberIds.add(account.memberId);
    await actionHandlers[action](write, account);
    return getAccountSummary(write.tx, userId);
  });
}

import { eq } from 'drizzle-orm';
import type { UserRow } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { closeCards } from '../cards/decide';
import type { RegisterWrite } from '../members/write';

/** The steps common to unlinking and deleting `account`. Its record keeps any suspension. */
export async function detachAccount(write: RegisterWrite, account: UserRow): Promise<void> {
  if (!account.memberId) return;
  await closeCards(write.tx, account.id);
  await write.tx
    .update(members)
    .set({ suspended: account.status === 'suspended' })
    .where(eq(members.id, account.memberId));
  write.touchedMemberIds.add(account.memberId);
}

import { and, eq, isNull, ne } from 'drizzle-orm';
import type { User } from '@tanawub/shared/accounts';
import { applicant, type Applicant, type LinkInput } from '@tanawub/shared/members';
import { Refusal } from '@tanawub/shared/refusals';
import type { Context } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { getUser } from '../accounts/users';
import { writeRoster } from '../roster/write';
import { createNameSearch } from './names';
import { selectMembers } from './register';
import { searchable } from './search';

/** Accounts that have confirmed their address and filled in their profile, oldest first. */
export async function listApplicants({ db }: Context): Promise<Applicant[]> {
  const waiting = await db
    .select()
    .from(users)
    .where(and(eq(users.status, 'pending'), users.emailConfirmed, ne(users.fullName, '')))
    .orderBy(users.createdAt);
  const search = createNameSearch(await selectMembers(db).where(isNull(users.id)));
  return waiting.map((user) => applicant.parse({ ...user, suggestions: search(user.fullName) }));
}

export async function linkAccount(context: Context, userId: string, to: LinkInput): Promise<User> {
  const record =
    'member' in to
      ? to.member
      : one(await selectMembers(context.db).where(eq(members.id, to.memberId)), 'unknown_member');

  return writeRoster(context, [record.groupId], async ({ tx }) => {
    const user = one(await tx.select().from(users).where(eq(users.id, userId)).for('update'));
    if (user.memberId === record.id) return getUser(tx, userId);
    if (user.memberId) throw new Refusal('account_already_linked');
    if (!user.emailConfirmed) throw new Refusal('email_unconfirmed');

    const memberId =
      'member' in to
        ? one(await tx.insert(members).values(searchable(to.member)).returning()).id
        : to.memberId;
    await tx
      .update(users)
      .set({ memberId, status: 'active', role: user.role === 'officer' ? 'officer' : 'member' })
      .where(eq(users.id, userId));
    return getUser(tx, userId);
  });
}

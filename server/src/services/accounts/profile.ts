import { eq } from 'drizzle-orm';
import type { PreferencesInput, ProfileInput, User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { users } from '../../db/schema/accounts';
import { getUser } from './users';

function updateUser({ db }: Context, id: string, values: ProfileInput | PreferencesInput) {
  return db.transaction(async (tx) => {
    await tx.update(users).set(values).where(eq(users.id, id));
    publishChanges(tx, ['account'], { userIds: [id] });
    return getUser(tx, id);
  });
}

export async function saveProfile(context: Context, user: User, profile: ProfileInput) {
  if (user.status !== 'pending') throw new ApiError('profile_locked');
  return updateUser(context, user.id, profile);
}

export function savePreferences(context: Context, user: User, changes: PreferencesInput) {
  return updateUser(context, user.id, changes);
}

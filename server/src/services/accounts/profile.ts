import { eq } from 'drizzle-orm';
import type { PreferencesInput, ProfileInput, User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { getUser } from './users';

export async function saveProfile({ db }: Context, user: User, profile: ProfileInput) {
  if (user.status !== 'pending') throw new ApiError('profile_locked');
  await db.update(users).set(profile).where(eq(users.id, user.id));
  return getUser(db, user.id);
}

export async function savePreferences({ db }: Context, user: User, changes: PreferencesInput) {
  await db.update(users).set(changes).where(eq(users.id, user.id));
  return getUser(db, user.id);
}

import type { StoreApi } from 'zustand/vanilla';
import type { PreferencesInput, User } from '@tanawub/shared/accounts';

interface SessionState {
  user: User | null;
  /** Changed on this phone, and not yet on the server. */
  unsentPreferences: PreferencesInput | null;
  /** Whom the server signed out. What they kept on the phone waits for their return. */
  interrupted: User | null;
}

export const signedOut: SessionState = { user: null, unsentPreferences: null, interrupted: null };

/** Returns the user whose data is on the phone, whether or not their session is still valid. */
export const selectDataOwner = (state: SessionState) => state.user ?? state.interrupted;

/** Changes whenever what was read earlier may no longer be shown. */
export const getCacheScope = (user: User | null) =>
  user ? `${user.id} ${user.status} ${user.memberId}` : 'guest';

/** Returns the sign-up step that `user` must complete before an officer can verify the account. */
export function getNextSignUpStep(user: User): 'confirm' | 'profile' | undefined {
  if (!user.emailConfirmed) return 'confirm';
  return user.status === 'pending' && !user.hospital ? 'profile' : undefined;
}

/** Calls back with the signed-in user's id, now and whenever it is someone else or nobody. */
export function followUser(
  session: StoreApi<SessionState>,
  listener: (userId: string | undefined) => void,
): void {
  listener(session.getState().user?.id);
  session.subscribe(({ user }, before) => user?.id !== before.user?.id && listener(user?.id));
}

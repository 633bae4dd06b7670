import type { PreferencesInput, Session, User } from '@tanawub/shared/accounts';
import { getAccount, savePreferences } from './api/accounts';
import type { Core } from './core';
import { logError } from './log';
import { deleteUserStores, createKeyValueStore } from './offline/key-value-store';
import { createSignOutQueue } from './offline/sign-out-queue';
import { oneAtATime } from './one-at-a-time';
import { selectDataOwner, signedOut, getCacheScope } from './stores/session';

export const DELETE_ACCOUNT_MUTATION_KEY = ['delete-account'];

export const isDeletingAccount = (queries: Core['queries']) =>
  queries.isMutating({ mutationKey: DELETE_ACCOUNT_MUTATION_KEY }) > 0;

/** Erases what one feature keeps of a user outside the key-value stores. */
type Eraser = (userId: string) => void | Promise<void>;

/** Every step runs, whichever of the others fail. */
const runAll = (steps: Eraser[], userId: string) =>
  Promise.all(
    steps.map(async (step) => {
      try {
        await step(userId);
      } catch (error) {
        logError('erase account data', error);
      }
    }),
  );

/** Who is signed in on this phone, and what becomes of their data when that changes. */
export function createAccount(core: Core, erasers: Eraser[], unregisterPush: () => Promise<void>) {
  const { api, db, ports, queries, session, credentials } = core;
  const signOutQueue = createSignOutQueue(core);

  /** Drops the copy of what the server showed this user. Their notes stay. */
  function dropCopy(user: User) {
    const cacheScope = getCacheScope(user);
    return runAll(
      [
        (userId) => createKeyValueStore(db, `answers:${userId}`).clear(),
        () =>
          queries.removeQueries({ predicate: ({ queryKey }) => queryKey.at(-1) === cacheScope }),
        ...erasers,
      ],
      user.id,
    );
  }

  /** Takes the server's word on the user, unless someone else has signed in meanwhile. */
  function update(user: User): void {
    const { user: known, unsentPreferences } = session.getState();
    if (known?.id !== user.id) return;
    const next = { ...user, ...unsentPreferences };
    if (JSON.stringify(next) !== JSON.stringify(known)) session.setState({ user: next });
    if (getCacheScope(known) !== getCacheScope(user)) void dropCopy(known);
  }

  /** Sends the unsent preferences and reads the account. Rejects if the request fails. */
  const reload = oneAtATime(async () => {
    const { user, unsentPreferences: sent } = session.getState();
    if (!user) return;
    const fresh = await (sent ? savePreferences(api, sent) : getAccount(api));
    // A newer answer or choice has arrived meanwhile; the next refresh follows it.
    if (session.getState().user !== user) return;
    if (sent) session.setState({ unsentPreferences: null });
    update(fresh);
  });

  const refresh = () => reload().catch((error) => logError('refresh the account', error));

  function interrupt(): void {
    const { user } = session.getState();
    if (user) void unregisterPush();
    credentials.setState({ token: null });
    if (user) session.setState({ ...signedOut, interrupted: user });
  }

  function eraseDeletedAccount(): void {
    const { user } = session.getState();
    // A deletion made on this phone clears the data itself, after it has removed calendar events.
    if (user && !isDeletingAccount(queries)) void clearLocalData(user);
  }

  core.apiErrors.subscribe(({ last }) => {
    if (last?.code === 'account_deleted') eraseDeletedAccount();
    if (last?.code === 'signed_out') interrupt();
    if (last?.code === 'members_only' || last?.code === 'officers_only') void refresh();
  });
  if (!credentials.getState().token) interrupt();

  /** Removes the session and all data of `user` from the phone. It needs no network. */
  async function clearLocalData(user: User): Promise<void> {
    void unregisterPush();
    credentials.setState({ token: null });
    session.setState(signedOut);
    await dropCopy(user);
    await runAll(
      [(userId) => deleteUserStores(db, userId), () => ports.secureStore.erase('session-token')],
      user.id,
    );
  }

  return {
    update,
    reload,
    refresh,
    clearLocalData,

    /** Also clears the data of a user whose session the server has ended. */
    async signOut(): Promise<void> {
      const user = selectDataOwner(session.getState());
      const { token } = credentials.getState();
      if (!user) return;
      await unregisterPush();
      if (token)
        await signOutQueue.add(token).catch((error) => logError('queue a sign-out', error));
      await clearLocalData(user);
    },

    async enter({ token, user }: Session): Promise<void> {
      const { interrupted } = session.getState();
      if (interrupted && getCacheScope(interrupted) !== getCacheScope(user))
        await dropCopy(interrupted);
      await ports.secureStore.write('session-token', token);
      credentials.setState({ token });
      session.setState({ ...signedOut, user });
    },

    /** Takes effect at once, and reaches the server when it can. */
    prefer(changes: PreferencesInput): void {
      const { user, unsentPreferences } = session.getState();
      if (!user) return;
      session.setState({
        user: { ...user, ...changes },
        unsentPreferences: { ...unsentPreferences, ...changes },
      });
      void refresh();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { isActiveMember } from '@tanawub/shared/accounts';
import { getOwnShifts } from '../api/roster';
import type { Core } from '../core';
import { createKeyValueStore } from '../offline/key-value-store';
import { oneAtATime } from '../one-at-a-time';
import { followUser } from '../stores/session';
import { runPass, type SyncContext } from './pass';
import { initialCalendarState, isActive, unsynced, type CalendarState } from './state';

export const denied = {
  ...unsynced,
  enabled: false,
  pause: 'denied',
} satisfies Partial<CalendarState>;

/** Holds the signed-in user's sync state, and runs its passes one at a time. */
export function createRunner({ api, db, ports, session }: Core) {
  const store = createStore(() => initialCalendarState);
  let userId: string | undefined;
  /** Counts what invalidates a running pass: another user, or other settings. */
  let generation = 0;

  followUser(session, (signedIn) => {
    userId = signedIn;
    generation += 1;
    const kept = userId
      ? createKeyValueStore(db, `state:${userId}`).read<CalendarState>('calendar')
      : undefined;
    store.setState({ ...initialCalendarState, ...kept });
  });

  function record(changes: Partial<CalendarState>): void {
    if (!userId) return;
    createKeyValueStore(db, `state:${userId}`).write('calendar', {
      ...store.getState(),
      ...changes,
    });
    store.setState(changes);
  }

  function getSyncContext(): SyncContext | undefined {
    const begun = generation;
    return userId
      ? { port: ports.calendar, db, userId, isCurrent: () => generation === begun }
      : undefined;
  }

  async function attempt(place: SyncContext): Promise<Partial<CalendarState>> {
    if (!(await place.port.hasAccess())) return denied;
    // Only a fresh answer is acted on, so a phone with an old copy of the roster undoes nothing.
    const answer = await getOwnShifts(api).catch(() => undefined);
    if (answer?.userId !== place.userId) return { pause: 'offline' };
    const result = await runPass(place, answer, store.getState()).catch(
      () => ({ pause: 'failed' }) as const,
    );
    return result.pause === 'failed' && !(await place.port.hasAccess()) ? denied : result;
  }

  const sync = oneAtATime(async () => {
    const place = getSyncContext();
    if (!place || !isActiveMember(session.getState().user) || !isActive(store.getState())) return;
    const result = await attempt(place).catch(() => ({ pause: 'failed' }) as const);
    if (place.isCurrent()) record(result);
  });

  return {
    store,
    sync,
    getSyncContext,
    /** Stops the running pass, and settles once one has run with the new settings. */
    change(changes: Partial<CalendarState>): Promise<void> {
      generation += 1;
      record(changes);
      return sync();
    },
  };
}

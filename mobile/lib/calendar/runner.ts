import { createStore } from 'zustand/vanilla';
import { isActiveMember, type PreferencesInput } from '@tanawub/shared/accounts';
import type { OwnShifts } from '@tanawub/shared/roster';
import { getOwnShifts } from '../api/roster';
import type { Core } from '../core';
import { logError } from '../log';
import { createKeyValueStore } from '../offline/key-value-store';
import { oneAtATime } from '../one-at-a-time';
import { serverNow } from '../stores/connection';
import { selectDataOwner } from '../stores/session';
import { runPass } from './pass';
import { removeFutureEvents } from './removal';
import type { SyncContext } from './scan';
import {
  initialCalendarState,
  isActive,
  isSameCalendar,
  restoreState,
  type CalendarState,
  type Pause,
} from './state';
import { getTargetPause } from './target';

export type SavePreferences = (changes: PreferencesInput) => void;

type StateChanges = Partial<CalendarState>;

/** Holds the sync state of the user whose data is on the phone, and runs passes one at a time. */
export function createRunner(core: Core, savePreferences: SavePreferences) {
  const { api, clock, db, ports, session } = core;
  const port = ports.calendar;
  const store = createStore(() => initialCalendarState);
  const getOwner = () => selectDataOwner(session.getState());
  const openStorage = (userId: string) => createKeyValueStore(db, `state:${userId}`);
  /** Incremented to cancel the running pass, when the user or the settings change. */
  let generation = 0;
  let lastTask: Promise<unknown> = Promise.resolve();

  function loadState(): void {
    generation += 1;
    const owner = getOwner();
    const stored = owner && openStorage(owner.id).read<StateChanges>('calendar');
    store.setState(stored ? restoreState(stored, owner) : initialCalendarState, true);
  }

  function saveState(changes: StateChanges): void {
    const owner = getOwner();
    if (!owner) return;
    const state = store.getState();
    openStorage(owner.id).write('calendar', { ...state, ...changes });
    store.setState(changes);
    if (changes.enabled && !state.enabled) savePreferences({ calendarSync: true });
    if (changes.target && !isSameCalendar(changes.target, state.target))
      savePreferences({ calendarId: changes.target.id });
  }

  /** Runs `task` after the earlier ones, so that it never lists events while a write is pending. */
  function runExclusive(task: (context: SyncContext) => Promise<void>): Promise<void> {
    const owner = getOwner();
    if (!owner) return Promise.resolve();
    const result = lastTask.then(() => task({ port, db, userId: owner.id }));
    lastTask = Promise.allSettled([result]);
    return result;
  }

  /** Turns the switch off when permission is lost, and on again when it is granted. */
  async function checkAccess(isCancelled: () => boolean): Promise<boolean> {
    const hasAccess = await port.hasAccess();
    if (isCancelled()) return false;
    const { enabled, resumesOnAccess, pause } = store.getState();
    const isRequested = enabled === true || resumesOnAccess;
    if (!hasAccess)
      saveState({
        enabled: false,
        resumesOnAccess: isRequested,
        pause: 'denied',
        orphans: [],
        copies: [],
      });
    else if (pause === 'denied')
      saveState({ enabled: isRequested, resumesOnAccess: false, pause: null, syncedAt: null });
    return hasAccess;
  }

  /** Passes use only a fresh response, so a phone with an outdated cache reverts nothing. */
  async function fetchRoster(): Promise<OwnShifts | undefined> {
    // Read before the request, because the server may store them after it has responded.
    const { user, unsentPreferences } = session.getState();
    try {
      const roster = await getOwnShifts(api);
      if (roster.userId !== user?.id) throw new Error(`Unexpected userId ${roster.userId}`);
      const { locale = roster.locale, calendarReminder = roster.reminder } =
        unsentPreferences ?? {};
      return { ...roster, locale, reminder: calendarReminder };
    } catch (error) {
      logError('fetch own shifts', error);
      return undefined;
    }
  }

  /** Moves a reminder that release 1.0 stored on the phone to the account, unless that has one. */
  function migrateReminder(roster: OwnShifts): OwnShifts {
    const { reminder } = store.getState();
    if (reminder === null) return roster;
    if (roster.reminder === null) savePreferences({ calendarReminder: reminder });
    saveState({ reminder: null });
    return { ...roster, reminder: roster.reminder ?? reminder };
  }

  /** A problem with the target is reported even while there is no network. */
  async function getOfflinePause({ target }: CalendarState): Promise<Pause> {
    return (target && getTargetPause(await port.getCalendars(), target)) ?? 'offline';
  }

  async function attemptPass(isCancelled: () => boolean): Promise<void> {
    if (!(await checkAccess(isCancelled)) || !isActive(store.getState())) return;
    const roster = await fetchRoster();
    await runExclusive(async (context) => {
      if (isCancelled()) return;
      const state = store.getState();
      const changes: StateChanges = roster
        ? await runPass(context, migrateReminder(roster), state, isCancelled)
        : { pause: await getOfflinePause(state) };
      // Error codes vary by platform, so a permission revoked during the pass is read instead.
      if (changes.pause && !(await checkAccess(isCancelled))) return;
      if (!isCancelled()) saveState(changes);
    });
  }

  /** Tries once, and never prompts. A retry would compete with that user's other phones. */
  async function removePreviousUserEvents(userId: string): Promise<void> {
    if (!(await port.hasAccess())) return;
    await runExclusive((context) =>
      removeFutureEvents({ ...context, userId }, serverNow(clock.getState())),
    ).finally(() => saveState({ previousUserId: null }));
  }

  const sync = oneAtATime(async () => {
    const { previousUserId } = store.getState();
    if (previousUserId)
      await removePreviousUserEvents(previousUserId).catch((error: unknown) =>
        logError('remove the calendar events of the previous user', error),
      );
    if (!isActiveMember(session.getState().user) || !isActive(store.getState())) return;
    const startGeneration = generation;
    const isCancelled = () => generation !== startGeneration;
    try {
      await attemptPass(isCancelled);
    } catch (error) {
      logError('sync the calendar', error);
      if (!isCancelled()) saveState({ pause: 'failed' });
    }
  });

  /** A sign-in after another user's 401 skips the sign-out that would remove that user's events. */
  function switchOwner(previousUserId: string | undefined): void {
    const previousState = store.getState();
    loadState();
    if (!previousUserId || !getOwner() || !isActive(previousState)) return;
    // On their return, an added shift in `syncedIds` would count as deleted by them.
    openStorage(previousUserId).write('calendar', {
      ...previousState,
      syncedIds: [],
      syncedAt: null,
    });
    saveState({ previousUserId });
    void sync();
  }

  loadState();
  session.subscribe((next, previous) => {
    const previousUserId = selectDataOwner(previous)?.id;
    if (selectDataOwner(next)?.id !== previousUserId) switchOwner(previousUserId);
    else if (next.user?.locale !== previous.user?.locale) void sync();
  });

  return {
    store,
    sync,
    runExclusive,
    /** Cancels the running pass, and resolves after a pass with the new settings. */
    changeSettings(changes: StateChanges): Promise<void> {
      generation += 1;
      saveState(changes);
      return sync();
    },
  };
}

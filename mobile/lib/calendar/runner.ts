import { createStore } from 'zustand/vanilla';
import { isActiveMember, type PreferencesInput } from '@tanawub/shared/accounts';
import type { OwnShifts } from '@tanawub/shared/roster';
import { getOwnShifts } from '../api/roster';
import type { Core } from '../core';
import { logError } from '../log';
import { createKeyValueStore } from '../offline/key-value-store';
import { oneAtATime } from '../one-at-a-time';
import { selectDataOwner } from '../stores/session';
import { runPass } from './pass';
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
export function createRunner({ api, db, ports, session }: Core, savePreferences: SavePreferences) {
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
    const isWanted = enabled === true || resumesOnAccess;
    if (!hasAccess)
      saveState({
        enabled: false,
        resumesOnAccess: isWanted,
        pause: 'denied',
        orphans: [],
        copies: [],
      });
    else if (pause === 'denied')
      saveState({ enabled: isWanted, resumesOnAccess: false, pause: null, syncedAt: null });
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

  const sync = oneAtATime(async () => {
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

  loadState();
  session.subscribe((next, previous) => {
    if (selectDataOwner(next)?.id !== selectDataOwner(previous)?.id) loadState();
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

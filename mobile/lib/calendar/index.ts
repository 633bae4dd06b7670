import type { CalendarReminder } from '@tanawub/shared/accounts';
import { hasEnded } from '@tanawub/shared/shift-rules';
import type { Core } from '../core';
import { logError } from '../log';
import type { EventFields } from '../ports/calendar';
import { serverNow } from '../stores/connection';
import { removeEvents, removeFutureEvents } from './removal';
import { createRunner, type SavePreferences } from './runner';
import {
  isSameCalendar,
  turnedOffState,
  type CalendarRef,
  type CalendarState,
  type Pause,
} from './state';

/** The user's calendar actions. Each resolves after the pass that applies it. */
export function createCalendarSync(core: Core, savePreferences: SavePreferences) {
  const { store, sync, changeSettings, runExclusive } = createRunner(core, savePreferences);
  const port = core.ports.calendar;
  const getNow = () => serverNow(core.clock.getState());
  const getUserId = () => core.session.getState().user?.id;

  /** Shows the permission prompt, then changes the settings unless the user has signed out. */
  async function requestAccessAndChange(
    getChanges: (isGranted: boolean) => Partial<CalendarState>,
  ): Promise<void> {
    const userId = getUserId();
    const isGranted = await port.requestAccess().catch((error: unknown) => {
      logError('request calendar permission', error);
      return false;
    });
    if (getUserId() === userId) await changeSettings(getChanges(isGranted));
  }

  return {
    store,
    sync,

    turnOn: () =>
      requestAccessAndChange((isGranted) => ({
        enabled: isGranted,
        resumesOnAccess: !isGranted,
        pause: isGranted ? null : 'denied',
        syncedAt: null,
      })),

    turnOff(): Promise<void> {
      savePreferences({ calendarSync: false });
      return changeSettings(turnedOffState);
    },

    /** Stops syncing on this phone and deletes the user's future events. Throws if any remain. */
    removeFutureEvents(): Promise<void> {
      void changeSettings(turnedOffState);
      return runExclusive((context) => removeFutureEvents(context, getNow()));
    },

    async chooseTarget(next: CalendarRef): Promise<void> {
      const { target, leaving } = store.getState();
      if (isSameCalendar(next, target)) return;
      const previousTargets = target ? [...leaving, target] : leaving;
      await changeSettings({
        target: next,
        isTargetNew: true,
        leaving: previousTargets.filter((ref) => !isSameCalendar(ref, next)),
        pause: null,
        syncedAt: null,
        copies: [],
      });
    },

    chooseReminder(calendarReminder: CalendarReminder): Promise<void> {
      savePreferences({ calendarReminder });
      return changeSettings({ reminder: null, reminderDue: true });
    },

    /** Deletes the events in `calendar` of the shifts that are also in the target. */
    removeCopies: (calendar: CalendarRef) =>
      changeSettings({ leaving: [...store.getState().leaving, calendar] }),

    resolveOrphans(verdict: 'remove' | 'keep'): Promise<void> {
      const { verdicts, orphans } = store.getState();
      const newVerdicts = Object.fromEntries(orphans.map(({ shiftId }) => [shiftId, verdict]));
      return changeSettings({ verdicts: { ...verdicts, ...newVerdicts }, orphans: [] });
    },

    dismissInvitation(): void {
      if (store.getState().enabled === null) void changeSettings({ enabled: false });
    },

    dismissCopies: () => changeSettings({ areCopiesDismissed: true }),

    /** Creates the event of one own shift and tracks it. Returns why not, if it is not there yet. */
    async addShift(shiftId: string): Promise<Pause | 'not_upcoming' | null> {
      await requestAccessAndChange(() => {
        const { addedIds, syncedIds } = store.getState();
        return {
          addedIds: [...new Set([...addedIds, shiftId])],
          // A synced shift with no event counts as deleted by the user.
          syncedIds: syncedIds.filter((id) => id !== shiftId),
        };
      });
      const { syncedIds, pause } = store.getState();
      return syncedIds.includes(shiftId) ? null : (pause ?? 'not_upcoming');
    },

    /** Reverts `addShift`. Throws, and keeps tracking the shift, if its event remains. */
    removeShift: (shiftId: string) =>
      runExclusive(async (context) => {
        const now = getNow();
        await removeEvents(
          context,
          now,
          (event) => event.shiftId === shiftId && !hasEnded(event, now),
        );
        const state = store.getState();
        const addedIds = state.addedIds.filter((id) => id !== shiftId);
        const syncedIds = state.syncedIds.filter((id) => id !== shiftId);
        void changeSettings({ addedIds, syncedIds });
      }),

    /** For a colleague's shift, which is not tracked. */
    async showForm(fields: EventFields): Promise<Pause | null> {
      if (!(await port.requestAccess())) return 'denied';
      const calendars = (await port.getCalendars()).filter(({ state }) => state === 'usable');
      const calendar =
        calendars.find((usable) => isSameCalendar(usable, store.getState().target)) ?? calendars[0];
      if (!calendar) return 'no_target';
      await port.showForm(calendar.id, fields);
      return null;
    },
  };
}

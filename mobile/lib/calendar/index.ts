import type { PreferencesInput } from '@tanawub/shared/accounts';
import type { Core } from '../core';
import type { EventFields } from '../ports/calendar';
import { serverNow } from '../stores/connection';
import { futureEventsIn, type SyncContext } from './pass';
import { createRunner, denied } from './runner';
import {
  isSameCalendar,
  unsynced,
  type CalendarRef,
  type CalendarState,
  type Pause,
} from './state';

/** What the user can ask of calendar sync. `remember` notes their choice on their account. */
export function createCalendarSync(core: Core, remember: (choice: PreferencesInput) => void) {
  const { store, sync, change, getSyncContext } = createRunner(core);
  const port = core.ports.calendar;
  const now = () => serverNow(core.clock.getState());
  const usableCalendars = async () =>
    (await port.calendars()).filter(({ state }) => state === 'usable');

  /**
   * The calendar that already holds the user's events, as after a reinstall, or else their only
   * main Google calendar. Any other could be shared with someone, so it is theirs to choose.
   */
  async function evidentTarget(place: SyncContext): Promise<CalendarRef | null> {
    const calendars = await usableCalendars();
    for (const calendar of calendars) {
      if ((await futureEventsIn(place, calendar.id, now())).events.length > 0) return calendar;
    }
    const [main, rival] = calendars.filter(
      ({ provider, primary }) => provider === 'google' && primary,
    );
    return main && !rival ? main : null;
  }

  /** Asks for permission, finds a target if there is none, and applies `changes`. */
  async function begin(changes: (state: CalendarState) => Partial<CalendarState>): Promise<void> {
    const place = getSyncContext();
    if (!place) return;
    const granted = await port.requestAccess().catch(() => false);
    const found =
      granted && !store.getState().target ? await evidentTarget(place).catch(() => null) : null;
    if (getSyncContext()?.userId !== place.userId) return;
    const state = store.getState();
    await change(
      granted ? { target: state.target ?? found, pause: null, ...changes(state) } : denied,
    );
  }

  return {
    store,
    sync,

    async turnOn(): Promise<void> {
      await begin(() => ({ enabled: true, addedIds: [] }));
      const { enabled, target } = store.getState();
      if (enabled) remember({ calendarSync: true, calendarId: target?.id ?? null });
    },

    async turnOff(): Promise<void> {
      remember({ calendarSync: false });
      await change({ ...unsynced, enabled: false });
    },

    /** Stops syncing and deletes the user's future events. It needs no network. */
    async removeFutureEvents(): Promise<void> {
      void change({ ...unsynced, enabled: false });
      const { target, leaving } = store.getState();
      const place = getSyncContext();
      if (!place) return;
      for (const calendar of await port.calendars()) {
        if (![target, ...leaving].some((ref) => isSameCalendar(calendar, ref))) continue;
        if (calendar.state !== 'usable') throw new Error(`The calendar is ${calendar.state}`);
        const { listing, events } = await futureEventsIn(place, calendar.id, now());
        for (const event of events) await listing.remove(event.id);
      }
    },

    chooseTarget(next: CalendarRef): Promise<void> {
      const { target, leaving } = store.getState();
      remember({ calendarId: next.id });
      return change({
        target: next,
        leaving: [...leaving, ...(target ? [target] : [])].filter(
          (ref) => !isSameCalendar(ref, next),
        ),
      });
    },

    chooseReminder: (reminder: number | null) => change({ reminder, reminderDue: true }),

    settleUnexplained(verdict: 'remove' | 'keep'): Promise<void> {
      const { verdicts, unexplainedIds } = store.getState();
      return change({
        verdicts: { ...verdicts, ...Object.fromEntries(unexplainedIds.map((id) => [id, verdict])) },
        unexplainedIds: [],
      });
    },

    /** The user has seen the settings, so the offer to sync, or the news that it stopped, can go. */
    acknowledge(): void {
      const { enabled, pause } = store.getState();
      if (enabled === null) void change({ enabled: false });
      if (pause === 'denied') remember({ calendarSync: false });
    },

    /** Puts one own shift in the calendar and follows it. Returns why not, if it is not there yet. */
    async add(shiftId: string): Promise<Pause | null> {
      await begin(({ addedIds }) => ({ addedIds: [...new Set([...addedIds, shiftId])] }));
      const { syncedIds, pause } = store.getState();
      return syncedIds.includes(shiftId) ? null : (pause ?? 'failed');
    },

    /** For a colleague's shift, which is not followed. */
    async showForm(fields: EventFields): Promise<Pause | null> {
      if (!(await port.requestAccess())) return 'denied';
      const calendars = await usableCalendars();
      const calendar =
        calendars.find((usable) => isSameCalendar(usable, store.getState().target)) ?? calendars[0];
      if (!calendar) return 'no_target';
      await port.showForm(calendar.id, fields);
      return null;
    },
  };
}

import type { CalendarReminder, User } from '@tanawub/shared/accounts';
import type { PhoneCalendar } from '../ports/calendar';

export type CalendarRef = Pick<PhoneCalendar, 'id' | 'account' | 'provider' | 'title'>;

/** `unreadable`: listing the calendar's events threw. */
export type CalendarAccess = PhoneCalendar['state'] | 'unreadable';

/** Why the last pass did not complete. */
export type Pause =
  Exclude<CalendarAccess, 'usable'> | 'denied' | 'no_target' | 'gone' | 'offline' | 'failed';

/** A calendar other than the target that has events of `shiftCount` of the user's shifts. */
export interface CopyReport {
  calendar: CalendarRef & { state: CalendarAccess };
  shiftCount: number;
}

/** The future event of a shift that is neither on the roster nor released. */
export interface OrphanedEvent {
  shiftId: string;
  title: string;
  startsAt: string;
}

/** One user's sync state on this phone. Calendar ids are not valid on other phones. */
export interface CalendarState {
  /** The switch. Null until the user opens the calendar settings or dismisses the invitation. */
  enabled: boolean | null;
  /** The switch is off only for lack of permission, and turns on when permission is granted. */
  resumesOnAccess: boolean;
  /** The shifts added one by one, which are tracked while the switch is off. */
  addedIds: string[];
  target: CalendarRef | null;
  /** The user chose `target`, and no pass has filled it yet. */
  isTargetNew: boolean;
  /** Calendars to empty once: previous targets, and those whose copies the user asked to remove. */
  leaving: CalendarRef[];
  /** A reminder that release 1.0 stored on the phone. The next pass moves it to the account. */
  reminder: CalendarReminder;
  /** The reminder was changed on this phone, and future events do not have it yet. */
  reminderDue: boolean;
  /** The user's decision on each orphaned event, by shift id. */
  verdicts: Record<string, 'remove' | 'keep'>;
  pause: Pause | null;
  /** The shifts whose event in the target was correct after the last pass. */
  syncedIds: string[];
  syncedAt: string | null;
  orphans: OrphanedEvent[];
  copies: CopyReport[];
  /** The user dismissed the Roster tab's alert about `copies`. */
  areCopiesDismissed: boolean;
  /** The user who synced on this phone before and never signed out, until their events are removed. */
  previousUserId: string | null;
}

export const turnedOffState = {
  enabled: false,
  resumesOnAccess: false,
  addedIds: [],
  pause: null,
  syncedIds: [],
  syncedAt: null,
  orphans: [],
  copies: [],
  areCopiesDismissed: false,
} satisfies Partial<CalendarState>;

export const initialCalendarState: CalendarState = {
  ...turnedOffState,
  enabled: null,
  target: null,
  isTargetNew: false,
  leaving: [],
  reminder: null,
  reminderDue: false,
  verdicts: {},
  previousUserId: null,
};

/** Fills in the fields that the release which wrote `stored` did not have. */
export function restoreState(stored: Partial<CalendarState>, user: User): CalendarState {
  // Release 1.0 recorded a revoked permission as a `denied` pause with `calendarSync` still true.
  const resumesOnAccess = stored.pause === 'denied' && Boolean(stored.target) && user.calendarSync;
  return { ...initialCalendarState, resumesOnAccess, ...stored };
}

/** Returns true if a pass has events to maintain, or a denied permission to read again. */
export const isActive = (state: CalendarState) =>
  state.enabled === true || state.addedIds.length > 0 || state.pause === 'denied';

/** Returns true if sync has stopped until the user acts. A network error resolves by itself. */
export const isPaused = (state: CalendarState) =>
  isActive(state) && state.pause !== null && state.pause !== 'offline';

/** Returns true if the app maintains the events of `shiftId`. */
export const isTracked = (state: CalendarState, shiftId: string) =>
  state.enabled === true || state.addedIds.includes(shiftId);

/** Android reuses row ids, so the same id under another account is another calendar. */
export const isSameCalendar = (a: CalendarRef, b: CalendarRef | null | undefined) =>
  a.id === b?.id && a.account === b.account;

export const isLeaving = (state: CalendarState, calendar: CalendarRef) =>
  state.leaving.some((ref) => isSameCalendar(calendar, ref));

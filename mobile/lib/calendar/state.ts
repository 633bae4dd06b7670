import type { PhoneCalendar } from '../ports/calendar';

export const reminders = [null, 60, 120, 720, 1440] as const;

export type CalendarRef = Pick<PhoneCalendar, 'id' | 'account' | 'provider' | 'title'>;

/** Why the last pass could not do its work. */
export type Pause = 'denied' | 'no_target' | 'gone' | 'hidden' | 'read_only' | 'offline' | 'failed';

/** One user's sync on this phone. A calendar's id means nothing on another. */
export interface CalendarState {
  /** Null until the user has been to the calendar's settings on this phone. */
  enabled: boolean | null;
  /** The shifts added by hand, which are followed while sync is off. */
  addedIds: string[];
  target: CalendarRef | null;
  /** Earlier targets that may still hold events. */
  leaving: CalendarRef[];
  reminder: number | null;
  reminderDue: boolean;
  verdicts: Record<string, 'remove' | 'keep'>;
  pause: Pause | null;
  /** What the last pass that reached the calendar found. */
  syncedIds: string[];
  unexplainedIds: string[];
  syncedAt: string | null;
}

export const unsynced = {
  addedIds: [],
  syncedIds: [],
  unexplainedIds: [],
  syncedAt: null,
  pause: null,
} satisfies Partial<CalendarState>;

export const initialCalendarState: CalendarState = {
  ...unsynced,
  enabled: null,
  target: null,
  leaving: [],
  reminder: null,
  reminderDue: false,
  verdicts: {},
};

export const isActive = (state: CalendarState) =>
  state.enabled === true || state.addedIds.length > 0;

/** Android reuses row numbers, so an id that now belongs to another account is another calendar. */
export const isSameCalendar = (a: CalendarRef, b: CalendarRef | null) =>
  a.id === b?.id && a.account === b.account;

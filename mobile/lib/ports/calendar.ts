export interface PhoneCalendar {
  id: string;
  title: string;
  color?: string;
  account: string;
  provider: 'google' | 'icloud' | 'other' | 'local';
  /** The account's own calendar, as opposed to one made or shared later. */
  primary: boolean;
  state: 'usable' | 'hidden' | 'read_only';
}

/** The parts of an event that the roster owns. */
export interface EventFields {
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
  allDay: boolean;
}

export interface CalendarEvent extends EventFields {
  id: string;
  notes: string;
}

/** What is left out stays as it is. */
export interface EventChanges {
  fields?: EventFields;
  notes?: string;
  /** Minutes before the start, or null for no alarm. */
  reminder?: number | null;
}

/** One listing of a calendar. Events can only be changed through the listing that found them. */
export interface Listing {
  events: CalendarEvent[];
  /** Returns the new event's id. It may throw although the event was saved. */
  create(event: Required<EventChanges>, timeZone: string): Promise<string>;
  update(eventId: string, changes: EventChanges): Promise<void>;
  remove(eventId: string): Promise<void>;
}

export interface CalendarPort {
  platform: 'ios' | 'android';
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  calendars(): Promise<PhoneCalendar[]>;
  list(calendarId: string, from: Date, to: Date): Promise<Listing>;
  /** Opens the system's own form for a new event, filled in. */
  showForm(calendarId: string, fields: EventFields): Promise<void>;
}

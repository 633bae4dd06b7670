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

/** An omitted property is left unchanged. */
export interface EventChanges {
  fields?: EventFields;
  notes?: string;
  /** In minutes before the start. */
  alarms?: number[];
}

/** An event with its methods. iOS cannot look an event up again by its `id`. */
export interface ListedEvent extends CalendarEvent {
  /** Returns the alarms that are relative to the start, in minutes before it. */
  getAlarms(): Promise<number[]>;
  update(changes: EventChanges): Promise<void>;
  delete(): Promise<void>;
}

export interface EventQuery {
  from: Date;
  to: Date;
  /** Runs before the other properties are read, because each read is a native call. */
  filter(event: Pick<CalendarEvent, 'id' | 'notes'>): boolean;
}

export interface CalendarPort {
  platform: 'ios' | 'android';
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  /** The methods below take the id of a calendar from the latest result. */
  getCalendars(): Promise<PhoneCalendar[]>;
  listEvents(calendarId: string, query: EventQuery): Promise<ListedEvent[]>;
  /** Returns the new event's id. It may throw although the event was saved. */
  createEvent(calendarId: string, event: Required<EventChanges>, timeZone: string): Promise<string>;
  /** Opens the system's own form for a new event, filled in. */
  showForm(calendarId: string, fields: EventFields): Promise<void>;
}

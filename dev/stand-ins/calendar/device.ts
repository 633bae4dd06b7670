export interface StoredCalendar {
  id: string;
  title: string;
  color: string;
  provider: 'google' | 'icloud' | 'local';
  writable: boolean;
  visible: boolean;
  /** Listing its events throws, as on Android when one has an unsupported recurrence rule. */
  unreadable?: boolean;
}

export interface EventContent {
  title: string;
  start: number;
  end: number;
  allDay: boolean;
  location: string;
  notes: string;
  timeZone?: string;
  /** In minutes from the start. */
  alarms: number[];
}

export interface StoredEvent extends EventContent {
  /** The same on every phone, unlike the key under which a phone stores the event. */
  uid: string;
  calendarId: string;
}

/** One phone's calendar database. It is plain data, so that a browser tab can keep it. */
export interface CalendarDevice {
  platform: 'ios' | 'android';
  permission: 'undetermined' | 'granted' | 'denied' | 'write-only';
  /** Android writes the dates that it returns in the phone's digits. */
  arabicDigits: boolean;
  calendars: StoredCalendar[];
  events: Record<string, StoredEvent>;
  lastId: number;
  /** The uids changed or deleted since Google last heard from this phone. */
  unsent: Record<string, true>;
}

export const GOOGLE_ACCOUNT = 'resident@gmail.example';

export function createCalendarDevice(platform: CalendarDevice['platform']): CalendarDevice {
  const calendars = [
    { title: 'Calendrier local', provider: 'local', color: '#7F8DA1' },
    { title: GOOGLE_ACCOUNT, provider: 'google', color: '#C58A24' },
    { title: 'Gardes', provider: 'google', color: '#2B8156' },
    { title: 'Jours fériés', provider: 'google', color: '#B42318', writable: false },
    ...(platform === 'ios'
      ? ([{ title: 'Famille', provider: 'icloud', color: '#4A7FC1' }] as const)
      : []),
  ] as const;
  return {
    platform,
    permission: 'undetermined',
    arabicDigits: false,
    calendars: calendars.map((calendar, index) => ({
      id: String(index + 1),
      writable: true,
      visible: true,
      ...calendar,
    })),
    events: {},
    lastId: 0,
    unsent: {},
  };
}

export function addEvent(
  device: CalendarDevice,
  calendarId: string,
  content: Partial<EventContent>,
): string {
  const id = String(++device.lastId);
  const blank = { title: '', start: 0, end: 0, allDay: false, location: '', notes: '', alarms: [] };
  device.events[id] = { ...blank, uid: Math.random().toString(36).slice(2), calendarId };
  editEvent(device, id, content);
  return id;
}

export function editEvent(
  device: CalendarDevice,
  id: string,
  changes: Partial<EventContent>,
): void {
  const event = device.events[id];
  if (!event) throw new Error('The event no longer exists');
  Object.assign(event, changes);
  device.unsent[event.uid] = true;
}

export function deleteEvent(device: CalendarDevice, id: string): void {
  editEvent(device, id, {});
  delete device.events[id];
}

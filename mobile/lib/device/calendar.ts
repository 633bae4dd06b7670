import type * as Expo from 'expo-calendar';
import { byId } from '@tanawub/shared/collections';
import { latinDigits } from '@tanawub/shared/spelling';
import type { CalendarPort, EventChanges, ListedEvent, PhoneCalendar } from '../ports/calendar';

/** Android's calendar provider schedules a notification only for reminders with this method. */
const ALERT_METHOD = 'alert' as Expo.AlarmMethod;

export type NativeEvent = Pick<
  Expo.ExpoCalendarEvent,
  | 'id'
  | 'title'
  | 'startDate'
  | 'endDate'
  | 'allDay'
  | 'location'
  | 'notes'
  | 'alarms'
  | 'timeZone'
  | 'update'
  | 'delete'
>;

export interface NativeCalendar extends Pick<
  Expo.ExpoCalendar,
  | 'id'
  | 'title'
  | 'color'
  | 'source'
  | 'allowsModifications'
  | 'isPrimary'
  | 'isVisible'
  | 'isSynced'
  | 'addEventWithForm'
> {
  listEvents(...range: Parameters<Expo.ExpoCalendar['listEvents']>): Promise<NativeEvent[]>;
  createEvent(...details: Parameters<Expo.ExpoCalendar['createEvent']>): Promise<NativeEvent>;
}

/** The part of expo-calendar that the adapter uses. */
export interface CalendarModule extends Pick<
  typeof Expo,
  'getCalendarPermissions' | 'requestCalendarPermissions'
> {
  EntityTypes: Pick<typeof Expo.EntityTypes, 'EVENT'>;
  ExpoCalendarEvent: { get(eventId: string): Promise<NativeEvent> };
  getCalendars(...type: Parameters<typeof Expo.getCalendars>): Promise<NativeCalendar[]>;
}

/** iOS calls Google and iCloud both `caldav`, so there the account's name is the only hint. */
function getProvider({ type, name, isLocalAccount }: Expo.Source): PhoneCalendar['provider'] {
  if (type === 'com.google' || (type === 'caldav' && /google|gmail/i.test(name))) return 'google';
  if (isLocalAccount || type.toLowerCase() === 'local') return 'local';
  return /icloud/i.test(name) ? 'icloud' : 'other';
}

function toPhoneCalendar(calendar: NativeCalendar): PhoneCalendar {
  // A hidden Android calendar lists no event, yet accepts new ones.
  const shown = calendar.isVisible === false || calendar.isSynced === false ? 'hidden' : 'usable';
  return {
    id: calendar.id,
    title: calendar.title,
    color: calendar.color,
    account: calendar.source.name,
    provider: getProvider(calendar.source),
    primary: calendar.isPrimary ?? calendar.title.includes('@'),
    state: calendar.allowsModifications ? shown : 'read_only',
  };
}

/** Android writes dates in the phone's own digits. */
const toInstant = (date: string | Date) =>
  new Date(typeof date === 'string' ? latinDigits(date) : date).toISOString();

/** A key is absent, never undefined, where nothing is to change. */
const toNativeDetails = ({ fields, notes, alarms }: EventChanges) => ({
  ...(fields && {
    title: fields.title,
    startDate: new Date(fields.startsAt),
    endDate: new Date(fields.endsAt),
    allDay: fields.allDay,
    location: fields.location,
  }),
  ...(notes !== undefined && { notes }),
  ...(alarms && {
    alarms: alarms.map((minutes) => ({ relativeOffset: -minutes, method: ALERT_METHOD })),
  }),
});

export function createCalendarAdapter(
  expo: CalendarModule,
  platform: CalendarPort['platform'],
): CalendarPort {
  let nativeCalendars: NativeCalendar[] = [];

  function requireCalendar(calendarId: string): NativeCalendar {
    const calendar = nativeCalendars.find(({ id }) => id === calendarId);
    if (!calendar) throw new Error(`No calendar has calendarId ${calendarId}`);
    return calendar;
  }

  async function getAlarms(event: NativeEvent): Promise<number[]> {
    // Android lists events without their alarms, and iOS cannot get an event by its `id`.
    const { alarms } = platform === 'android' ? await expo.ExpoCalendarEvent.get(event.id) : event;
    return (alarms ?? []).flatMap(({ absoluteDate, relativeOffset = 0 }) =>
      absoluteDate ? [] : -relativeOffset,
    );
  }

  const toListedEvent = (event: NativeEvent): ListedEvent => ({
    id: event.id,
    title: event.title ?? '',
    startsAt: toInstant(event.startDate),
    endsAt: toInstant(event.endDate),
    allDay: event.allDay,
    location: event.location ?? '',
    notes: event.notes ?? '',
    getAlarms: () => getAlarms(event),
    update: (changes) => event.update(toNativeDetails(changes)),
    delete: () => event.delete(),
  });

  return {
    platform,
    hasAccess: async () => (await expo.getCalendarPermissions()).granted,
    requestAccess: async () => (await expo.requestCalendarPermissions()).granted,

    async getCalendars() {
      // Without the type, iOS also demands access to Reminders.
      nativeCalendars = await expo.getCalendars(expo.EntityTypes.EVENT);
      return nativeCalendars.map(toPhoneCalendar);
    },

    async listEvents(calendarId, { from, to, filter }) {
      const instances = await requireCalendar(calendarId).listEvents(from, to);
      const matches = instances.filter(({ id, notes }) => filter({ id, notes: notes ?? '' }));
      // A recurring event is listed once per occurrence under one id: the first one is kept.
      return [...byId(matches.reverse()).values()].map(toListedEvent);
    },

    async createEvent(calendarId, event, timeZone) {
      const calendar = requireCalendar(calendarId);
      const details = toNativeDetails(event);
      const saved =
        platform === 'android'
          ? calendar.createEvent({ ...details, timeZone, endTimeZone: timeZone })
          : // iOS rejects an unknown timeZone before it saves anything.
            calendar
              .createEvent({ ...details, timeZone })
              .catch(() => calendar.createEvent(details));
      return (await saved).id;
    },

    async showForm(calendarId, fields) {
      await requireCalendar(calendarId).addEventWithForm(toNativeDetails({ fields }));
    },
  };
}

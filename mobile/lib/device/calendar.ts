import type * as Expo from 'expo-calendar';
import { byId } from '@tanawub/shared/collections';
import { latinDigits } from '@tanawub/shared/spelling';
import type { CalendarEvent, CalendarPort, EventChanges, PhoneCalendar } from '../ports/calendar';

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
  getCalendars(...type: Parameters<typeof Expo.getCalendars>): Promise<NativeCalendar[]>;
}

/** iOS calls Google and iCloud both `caldav`, so there the account's name is the only hint. */
function providerOf({ type, name, isLocalAccount }: Expo.Source): PhoneCalendar['provider'] {
  if (type === 'com.google' || (type === 'caldav' && /google|gmail/i.test(name))) return 'google';
  if (isLocalAccount || type.toLowerCase() === 'local') return 'local';
  return /icloud/i.test(name) ? 'icloud' : 'other';
}

function describeCalendar(calendar: NativeCalendar): PhoneCalendar {
  // A hidden Android calendar lists no event, yet accepts new ones.
  const shown = calendar.isVisible === false || calendar.isSynced === false ? 'hidden' : 'usable';
  return {
    id: calendar.id,
    title: calendar.title,
    color: calendar.color,
    account: calendar.source.name,
    provider: providerOf(calendar.source),
    primary: calendar.isPrimary ?? calendar.title.includes('@'),
    state: calendar.allowsModifications ? shown : 'read_only',
  };
}

/** Android writes dates in the phone's own digits. */
const instantOf = (date: string | Date) =>
  new Date(typeof date === 'string' ? latinDigits(date) : date).toISOString();

const describeEvent = (event: NativeEvent): CalendarEvent => ({
  id: event.id,
  title: event.title ?? '',
  startsAt: instantOf(event.startDate),
  endsAt: instantOf(event.endDate),
  allDay: event.allDay,
  location: event.location ?? '',
  notes: event.notes ?? '',
});

/** A key is absent, never undefined, where nothing is to change. */
const detailsOf = ({ fields, notes, reminder }: EventChanges) => ({
  ...(fields && {
    title: fields.title,
    startDate: new Date(fields.startsAt),
    endDate: new Date(fields.endsAt),
    allDay: fields.allDay,
    location: fields.location,
  }),
  ...(notes !== undefined && { notes }),
  ...(reminder !== undefined && {
    alarms: reminder === null ? [] : [{ relativeOffset: -reminder, method: ALERT_METHOD }],
  }),
});

export function createCalendarAdapter(
  expo: CalendarModule,
  platform: CalendarPort['platform'],
): CalendarPort {
  // Without the type, iOS also demands access to Reminders.
  const nativeCalendars = () => expo.getCalendars(expo.EntityTypes.EVENT);

  async function find(calendarId: string): Promise<NativeCalendar> {
    const calendar = byId(await nativeCalendars()).get(calendarId);
    if (!calendar) throw new Error('The calendar is gone');
    return calendar;
  }

  return {
    platform,
    hasAccess: async () => (await expo.getCalendarPermissions()).granted,
    requestAccess: async () => (await expo.requestCalendarPermissions()).granted,
    calendars: async () => (await nativeCalendars()).map(describeCalendar),

    async list(calendarId, from, to) {
      const calendar = await find(calendarId);
      // An event that the user made repeat is listed once per day under one id: the first counts.
      const listed = byId((await calendar.listEvents(from, to)).reverse());
      return {
        events: [...listed.values()].map(describeEvent),
        update: async (eventId, changes) => listed.get(eventId)?.update(detailsOf(changes)),
        remove: async (eventId) => listed.get(eventId)?.delete(),
        async create(event, timeZone) {
          const details = detailsOf(event);
          const saved =
            platform === 'android'
              ? calendar.createEvent({ ...details, timeZone, endTimeZone: timeZone })
              : // iOS refuses a zone that it does not know before it saves anything.
                calendar
                  .createEvent({ ...details, timeZone })
                  .catch(() => calendar.createEvent(details));
          return (await saved).id;
        },
      };
    },

    async showForm(calendarId, fields) {
      await (await find(calendarId)).addEventWithForm(detailsOf({ fields }));
    },
  };
}

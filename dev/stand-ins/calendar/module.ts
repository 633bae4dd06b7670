import type { CalendarDialogResultActions, EntityTypes, PermissionResponse } from 'expo-calendar';
import { DAY } from '@tanawub/shared/time';
import type { CalendarModule, NativeCalendar, NativeEvent } from '@/lib/device/calendar';
import {
  addEvent,
  deleteEvent,
  editEvent,
  GOOGLE_ACCOUNT,
  type CalendarDevice,
  type EventContent,
  type StoredCalendar,
  type StoredEvent,
} from './device';

type Call = 'calendars' | 'list' | 'create' | 'update' | 'delete' | 'form';

/** Wraps each call, to count it, delay it or make it fail before or after its effect. */
type Around = <Result>(call: Call, effect: () => Result) => Result | Promise<Result>;

type Details = Parameters<NativeCalendar['createEvent']>[0];

const EVENT = 'event' as EntityTypes.EVENT;
const LONGEST_IOS_LISTING = 4 * 365 * DAY;

function toEventContent({
  title,
  startDate,
  endDate,
  allDay,
  location,
  notes,
  timeZone,
  alarms,
}: Details): Partial<EventContent> {
  const [start, end] = [startDate, endDate].map((date) => date && new Date(date).getTime());
  const content = {
    title,
    start,
    end,
    allDay,
    location,
    notes,
    timeZone,
    alarms: alarms?.map((alarm) => alarm.relativeOffset),
  };
  return Object.fromEntries(Object.entries(content).filter(([, value]) => value !== undefined));
}

const toNativeAlarms = ({ alarms }: StoredEvent) =>
  alarms.map((relativeOffset) => ({ relativeOffset }));

/** expo-calendar as its iOS and Android sources behave, defects included. */
export function createFakeCalendarModule(device: CalendarDevice, around: Around) {
  const isIos = () => device.platform === 'ios';

  const callWithPermission = async <Result>(call: Call, effect: () => Result) =>
    around(call, () => {
      if (device.permission !== 'granted') throw new Error('Calendar permission is required');
      return effect();
    });

  const getPermission = async (): Promise<PermissionResponse> => ({
    status: device.permission.replace('write-only', 'denied') as PermissionResponse['status'],
    granted: device.permission === 'granted',
    canAskAgain: device.permission === 'undetermined',
    expires: 'never',
  });

  function formatDate(time: number): string {
    const text = new Date(time).toISOString();
    return !isIos() && device.arabicDigits
      ? text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)))
      : text;
  }

  const toNativeEvent = (id: string, event: StoredEvent): NativeEvent => ({
    id,
    title: event.title,
    startDate: formatDate(event.start),
    endDate: formatDate(event.end),
    allDay: event.allDay,
    location: event.location || null,
    notes: event.notes,
    alarms: isIos() ? toNativeAlarms(event) : [],
    timeZone: isIos() ? 'UTC+1' : (event.timeZone ?? 'UTC'),
    update: (details) =>
      callWithPermission('update', () => editEvent(device, id, parseDetails(details))),
    delete: () =>
      callWithPermission('delete', () =>
        isIos() || device.events[id] ? deleteEvent(device, id) : undefined,
      ),
  });

  function parseDetails(details: Details) {
    // Throws on a zone that it does not know, as iOS does.
    if (isIos()) Intl.DateTimeFormat('en', { timeZone: details.timeZone });
    return toEventContent(details);
  }

  function listCalendarEvents(calendar: StoredCalendar, from: Date, to: Date): NativeEvent[] {
    if (!isIos() && !calendar.visible) return [];
    if (calendar.unreadable) throw new Error('Could not parse a recurrence rule');
    const until = isIos()
      ? Math.min(to.getTime(), from.getTime() + LONGEST_IOS_LISTING)
      : to.getTime();
    return Object.entries(device.events)
      .filter(
        ([, event]) =>
          event.calendarId === calendar.id && event.end >= from.getTime() && event.start <= until,
      )
      .map(([id, event]) => toNativeEvent(id, event));
  }

  function saveEvent(calendar: StoredCalendar, details: Details): NativeEvent {
    if (!calendar.writable) throw new Error('The calendar is read-only');
    const id = addEvent(device, calendar.id, parseDetails(details));
    return toNativeEvent(id, device.events[id] as StoredEvent);
  }

  function toNativeCalendar(calendar: StoredCalendar): NativeCalendar {
    const sources = {
      google: isIos()
        ? { type: 'caldav', name: 'Gmail' }
        : { type: 'com.google', name: GOOGLE_ACCOUNT },
      icloud: { type: 'caldav', name: 'iCloud' },
      local: isIos()
        ? { type: 'local', name: 'Default' }
        : { type: 'LOCAL', name: 'Phone', isLocalAccount: true },
    };
    return {
      id: calendar.id,
      title: calendar.title,
      color: calendar.color,
      source: sources[calendar.provider],
      allowsModifications: calendar.writable,
      ...(!isIos() && {
        isVisible: calendar.visible,
        isSynced: true,
        isPrimary: calendar.title === GOOGLE_ACCOUNT,
      }),
      listEvents: (from, to) =>
        callWithPermission('list', () => listCalendarEvents(calendar, from, to)),
      createEvent: (details) => callWithPermission('create', () => saveEvent(calendar, details)),
      // The stand-in's user always saves the form. Android does not say so.
      addEventWithForm: (details = {}) =>
        callWithPermission('form', () => {
          const { id } = saveEvent(calendar, details);
          return {
            action: (isIos() ? 'saved' : 'done') as CalendarDialogResultActions.done,
            id: isIos() ? id : null,
          };
        }),
    };
  }

  const calendarModule: CalendarModule = {
    EntityTypes: { EVENT },
    getCalendarPermissions: getPermission,
    requestCalendarPermissions() {
      if (device.permission === 'undetermined') device.permission = 'granted';
      return getPermission();
    },
    getCalendars: (type) =>
      callWithPermission('calendars', () => {
        if (isIos() && type !== EVENT) throw new Error('Reminders permission is required');
        return device.calendars.map(toNativeCalendar);
      }),
    ExpoCalendarEvent: {
      async get(id) {
        const event = device.events[id];
        // iOS looks up another kind of id than `.id` returns.
        if (isIos() || !event) throw new Error(`No event has id ${id}`);
        return { ...toNativeEvent(id, event), alarms: toNativeAlarms(event) };
      },
    },
  };

  return {
    ...calendarModule,
    // The adapter must not use this function: on Android, its events cannot be updated.
    listEvents: async (ids: string[], from: Date, to: Date) =>
      device.calendars
        .flatMap((calendar) =>
          ids.includes(calendar.id) ? listCalendarEvents(calendar, from, to) : [],
        )
        .map((event) =>
          isIos()
            ? event
            : { ...event, update: () => Promise.reject(new Error('The event has no wrapper')) },
        ),
  };
}

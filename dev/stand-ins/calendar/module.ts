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

/** Stands around each call, to count it, delay it or make it fail before or after its effect. */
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

/** expo-calendar as its iOS and Android sources behave, traps included. */
export function createFakeCalendarModule(device: CalendarDevice, around: Around) {
  const onIos = () => device.platform === 'ios';

  const guarded = async <Result>(call: Call, effect: () => Result) =>
    around(call, () => {
      if (device.permission !== 'granted') throw new Error('Calendar permission is required');
      return effect();
    });

  const permission = async (): Promise<PermissionResponse> => ({
    status: device.permission.replace('write-only', 'denied') as PermissionResponse['status'],
    granted: device.permission === 'granted',
    canAskAgain: device.permission === 'undetermined',
    expires: 'never',
  });

  function dateText(time: number): string {
    const text = new Date(time).toISOString();
    return !onIos() && device.arabicDigits
      ? text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)))
      : text;
  }

  const nativeEvent = (id: string, event: StoredEvent): NativeEvent => ({
    id,
    title: event.title,
    startDate: dateText(event.start),
    endDate: dateText(event.end),
    allDay: event.allDay,
    location: event.location || null,
    notes: event.notes,
    alarms: onIos() ? event.alarms.map((relativeOffset) => ({ relativeOffset })) : [],
    timeZone: onIos() ? 'UTC+1' : (event.timeZone ?? 'UTC'),
    update: (details) => guarded('update', () => editEvent(device, id, checked(details))),
    delete: () =>
      guarded('delete', () => (onIos() || device.events[id] ? deleteEvent(device, id) : undefined)),
  });

  function checked(details: Details) {
    // Throws on a zone that it does not know, as iOS does.
    if (onIos()) Intl.DateTimeFormat('en', { timeZone: details.timeZone });
    return toEventContent(details);
  }

  function eventsIn(calendar: StoredCalendar, from: Date, to: Date): NativeEvent[] {
    if (!onIos() && !calendar.visible) return [];
    if (calendar.unreadable) throw new Error('Could not parse a recurrence rule');
    const until = onIos()
      ? Math.min(to.getTime(), from.getTime() + LONGEST_IOS_LISTING)
      : to.getTime();
    return Object.entries(device.events)
      .filter(
        ([, event]) =>
          event.calendarId === calendar.id && event.end >= from.getTime() && event.start <= until,
      )
      .map(([id, event]) => nativeEvent(id, event));
  }

  function save(calendar: StoredCalendar, details: Details): NativeEvent {
    if (!calendar.writable) throw new Error('The calendar is read-only');
    const id = addEvent(device, calendar.id, checked(details));
    return nativeEvent(id, device.events[id] as StoredEvent);
  }

  function nativeCalendar(calendar: StoredCalendar): NativeCalendar {
    const sources = {
      google: onIos()
        ? { type: 'caldav', name: 'Gmail' }
        : { type: 'com.google', name: GOOGLE_ACCOUNT },
      icloud: { type: 'caldav', name: 'iCloud' },
      local: onIos()
        ? { type: 'local', name: 'Default' }
        : { type: 'LOCAL', name: 'Phone', isLocalAccount: true },
    };
    return {
      id: calendar.id,
      title: calendar.title,
      color: calendar.color,
      source: sources[calendar.provider],
      allowsModifications: calendar.writable,
      ...(!onIos() && {
        isVisible: calendar.visible,
        isSynced: true,
        isPrimary: calendar.title === GOOGLE_ACCOUNT,
      }),
      listEvents: (from, to) => guarded('list', () => eventsIn(calendar, from, to)),
      createEvent: (details) => guarded('create', () => save(calendar, details)),
      // The stand-in's user always saves the form. Android does not say so.
      addEventWithForm: (details = {}) =>
        guarded('form', () => {
          const { id } = save(calendar, details);
          return {
            action: (onIos() ? 'saved' : 'done') as CalendarDialogResultActions.done,
            id: onIos() ? id : null,
          };
        }),
    };
  }

  const used: CalendarModule = {
    EntityTypes: { EVENT },
    getCalendarPermissions: permission,
    requestCalendarPermissions() {
      if (device.permission === 'undetermined') device.permission = 'granted';
      return permission();
    },
    getCalendars: (type) =>
      guarded('calendars', () => {
        if (onIos() && type !== EVENT) throw new Error('Reminders permission is required');
        return device.calendars.map(nativeCalendar);
      }),
  };

  // The calls that look right and fail on a phone, so that an adapter which turns to them fails here.
  const fails = (why: string) => () => Promise.reject(new Error(why));
  return {
    ...used,
    ExpoCalendarEvent: {
      get: (id: string) =>
        onIos() || !device.events[id]
          ? fails('No event has this id')()
          : Promise.resolve(nativeEvent(id, device.events[id])),
    },
    listEvents: async (ids: string[], from: Date, to: Date) =>
      device.calendars
        .flatMap((calendar) => (ids.includes(calendar.id) ? eventsIn(calendar, from, to) : []))
        .map((event) =>
          onIos() ? event : { ...event, update: fails('The event has no wrapper') },
        ),
  };
}

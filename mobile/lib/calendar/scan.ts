import { byId, groupBy } from '@tanawub/shared/collections';
import type { Slot } from '@tanawub/shared/roster';
import { hasEnded } from '@tanawub/shared/shift-rules';
import { DAY } from '@tanawub/shared/time';
import { logError } from '../log';
import type { CalendarPort, EventQuery, ListedEvent, PhoneCalendar } from '../ports/calendar';
import type { Database } from '../ports/database';
import { hasSameTitleAndTimes, isAppTitle } from './event-fields';
import { readLinks, type CalendarLink } from './links';
import { createMarkerCodec, hasAnyMarker, type Marker } from './marker';
import type { CalendarAccess } from './state';

const YEAR = 366 * DAY;

/** Later shifts get no event: iOS lists four years at most, and an unlisted event is duplicated. */
export const SYNC_HORIZON = 2 * YEAR;

export interface SyncContext {
  port: CalendarPort;
  db: Database;
  userId: string;
}

export interface ScannedCalendar extends Omit<PhoneCalendar, 'state'> {
  state: CalendarAccess;
}

export interface ShiftEvent extends ListedEvent, Marker {
  calendar: ScannedCalendar;
  /** False if the user removed the marker, and a link identified the event. */
  isMarked: boolean;
}

export interface Scan {
  calendars: ScannedCalendar[];
  links: CalendarLink[];
  /** The events that the app manages for this user, in every calendar that could be listed. */
  events: ShiftEvent[];
  /** Unended personal events that have a marker because the user duplicated a shift's event. */
  personalCopies: ShiftEvent[];
  /** The links to unended events in hidden and unreadable calendars. */
  unlistedLinks: CalendarLink[];
}

export const isWritable = ({ calendar }: ShiftEvent) => calendar.state === 'usable';

/** An id alone does not identify an event: without a marker, title and times must match its link. */
async function listShiftEvents(
  { port, userId }: SyncContext,
  calendar: ScannedCalendar,
  links: CalendarLink[],
  range: Pick<EventQuery, 'from' | 'to'>,
): Promise<ShiftEvent[]> {
  const markers = createMarkerCodec(userId);
  const linksByEventId = new Map(
    links.filter((link) => link.calendarId === calendar.id).map((link) => [link.eventId, link]),
  );
  const candidates = await port.listEvents(calendar.id, {
    ...range,
    filter: ({ id, notes }) => linksByEventId.has(id) || hasAnyMarker(notes),
  });
  return candidates.flatMap((event): ShiftEvent | [] => {
    const marker = markers.parse(event.notes);
    if (marker) return { ...event, ...marker, calendar, isMarked: true };
    const link = linksByEventId.get(event.id);
    if (!link || !hasSameTitleAndTimes(link, event) || hasAnyMarker(event.notes)) return [];
    return { ...event, shiftId: link.shiftId, copy: link.copy, calendar, isMarked: false };
  });
}

const getMarkerKey = ({ shiftId, copy }: Marker) => `${shiftId}-${copy}`;

/** Returns the renamed events, except those that a link or their start identifies as originals. */
function findPersonalCopies(
  events: ShiftEvent[],
  links: CalendarLink[],
  shifts: Slot[],
): ShiftEvent[] {
  const renamedEvents = events.filter(({ title }) => !isAppTitle(title));
  if (renamedEvents.length === 0) return [];
  const eventsByMarker = groupBy(events, getMarkerKey);
  const linksByMarker = new Map(links.map((link) => [getMarkerKey(link), link]));
  const shiftsById = byId(shifts);

  function findOriginal(marker: Marker): ShiftEvent | undefined {
    const candidates = eventsByMarker.get(getMarkerKey(marker)) ?? [];
    const link = linksByMarker.get(getMarkerKey(marker));
    const expectedStart = (link ?? shiftsById.get(marker.shiftId))?.startsAt;
    return (
      candidates.find(({ title }) => isAppTitle(title)) ??
      candidates.find(({ id }) => id === link?.eventId) ??
      candidates.find(({ startsAt }) => startsAt === expectedStart)
    );
  }

  return renamedEvents.filter((event) => event !== findOriginal(event));
}

/**
 * Finds the user's events in every calendar, from a month before `now` to a year after the last of
 * `shifts`, or after the horizon if they are unknown. The margins cover events that the user moved.
 */
export async function scanCalendars(
  context: SyncContext,
  now: number,
  shifts?: Slot[],
): Promise<Scan> {
  const links = readLinks(context.db, context.userId);
  const lastEnd = [...links, ...(shifts ?? [])].reduce(
    (end, { endsAt }) => Math.max(end, Date.parse(endsAt)),
    shifts ? now : now + SYNC_HORIZON,
  );
  const range = { from: new Date(now - 31 * DAY), to: new Date(lastEnd + YEAR) };
  const calendars: ScannedCalendar[] = await context.port.getCalendars();

  const found: ShiftEvent[] = [];
  for (const calendar of calendars.filter(({ state }) => state !== 'hidden')) {
    try {
      found.push(...(await listShiftEvents(context, calendar, links, range)));
    } catch (error) {
      // On Android, one recurrence rule that expo-calendar cannot parse fails the whole listing.
      logError(`list the events of calendar ${calendar.id}`, error);
      calendar.state = 'unreadable';
    }
  }

  const personalCopies = findPersonalCopies(found, links, shifts ?? []);
  const unlistedIds = calendars
    .filter(({ state }) => state === 'hidden' || state === 'unreadable')
    .map(({ id }) => id);
  return {
    calendars,
    links,
    events: found.filter((event) => !personalCopies.includes(event)),
    personalCopies: personalCopies.filter((event) => !hasEnded(event, now)),
    unlistedLinks: links.filter(
      (link) => unlistedIds.includes(link.calendarId) && !hasEnded(link, now),
    ),
  };
}

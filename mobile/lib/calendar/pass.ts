import type { OwnShifts } from '@tanawub/shared/roster';
import { DAY } from '@tanawub/shared/time';
import type { CalendarPort, Listing } from '../ports/calendar';
import type { Database } from '../ports/database';
import { linksOf, type CalendarLink } from './links';
import { newCopyToken } from './marker';
import { ownEventsAmong, plan, type Placement } from './planner';
import { isSameCalendar, type CalendarRef, type CalendarState } from './state';

const YEAR = 366 * DAY;
/** iOS lists four years at most, and an event that is not listed would be made again each pass. */
const HORIZON = 2 * YEAR;

export interface SyncContext {
  port: CalendarPort;
  db: Database;
  userId: string;
  /** Turns false when the user signs out or changes the settings. Nothing is written after that. */
  isCurrent: () => boolean;
}

/** Lists from a month ago to a year past the last known shift, to find events that were moved. */
async function survey(
  { port, db, userId }: SyncContext,
  calendarId: string,
  now: number,
  shifts: OwnShifts['shifts'] = [],
) {
  const links = linksOf(db, userId, calendarId);
  const last = [...shifts, ...links.known].reduce(
    (latest, { endsAt }) => Math.max(latest, Date.parse(endsAt)),
    now,
  );
  const listing = await port.list(calendarId, new Date(now - 31 * DAY), new Date(last + YEAR));
  return { links, listing };
}

export async function futureEventsIn(place: SyncContext, calendarId: string, now: number) {
  const { links, listing } = await survey(place, calendarId, now);
  const events = ownEventsAmong(listing.events, links.known, place.userId).filter(
    ({ startsAt }) => Date.parse(startsAt) > now,
  );
  return { listing, events };
}

async function carryOut(listing: Listing, placement: Placement, timeZone: string): Promise<string> {
  if ('create' in placement) return listing.create(placement.create, timeZone);
  if (placement.update) await listing.update(placement.eventId, placement.update);
  return placement.eventId;
}

/** Brings one calendar in line. A write that fails does not hold back the others. */
async function reconcile(
  place: SyncContext,
  calendar: CalendarRef,
  roster: OwnShifts,
  state: CalendarState,
) {
  const { links, listing } = await survey(
    place,
    calendar.id,
    Date.parse(roster.now),
    roster.shifts,
  );
  const { placements, removals, unexplained } = plan({
    ...state,
    roster,
    events: listing.events,
    links: links.known,
    follows: (shiftId) => state.enabled === true || state.addedIds.includes(shiftId),
    leaving: !isSameCalendar(calendar, state.target),
    copy: newCopyToken(roster.now),
  });

  const placed: CalendarLink[] = [];
  const steps = [
    ...placements.map((placement) => async () => {
      const eventId = await carryOut(listing, placement, roster.timeZone);
      placed.push({ ...placement, ...placement.fields, eventId });
    }),
    ...removals.map((eventId) => () => listing.remove(eventId)),
  ];
  let complete = true;
  for (const step of steps) if (place.isCurrent()) await step().catch(() => (complete = false));
  if (place.isCurrent()) links.replace(placed);
  return { complete, unexplained, placedIds: placed.map(({ shiftId }) => shiftId) };
}

/** One pass over the target and then any earlier ones. Returns what to record of it. */
export async function runPass(
  place: SyncContext,
  answer: OwnShifts,
  state: CalendarState,
): Promise<Partial<CalendarState>> {
  const horizon = Date.parse(answer.now) + HORIZON;
  const roster = {
    ...answer,
    shifts: answer.shifts.filter(({ startsAt }) => Date.parse(startsAt) < horizon),
  };
  const calendars = await place.port.calendars();
  const stateOf = (ref: CalendarRef) =>
    calendars.find((calendar) => isSameCalendar(calendar, ref))?.state ?? 'gone';
  if (!state.target) return { pause: 'no_target' };
  const condition = stateOf(state.target);
  if (condition !== 'usable') return { pause: condition };

  const filled = await reconcile(place, state.target, roster, state);
  if (!filled.complete) return { pause: 'failed', syncedIds: filled.placedIds };

  const unexplained = new Set(filled.unexplained);
  const leaving = state.leaving.filter((ref) => ['hidden', 'read_only'].includes(stateOf(ref)));
  for (const ref of state.leaving.filter((earlier) => stateOf(earlier) === 'usable')) {
    const emptied = await reconcile(place, ref, roster, state);
    for (const shiftId of emptied.unexplained) unexplained.add(shiftId);
    // With sync off, only the shifts added by hand have moved out.
    if (!emptied.complete || emptied.unexplained.length > 0 || !state.enabled) leaving.push(ref);
  }

  const stillMatters = (shiftId: string) =>
    filled.placedIds.includes(shiftId) || unexplained.has(shiftId);
  return {
    leaving,
    pause: null,
    reminderDue: false,
    addedIds: state.addedIds.filter(stillMatters),
    syncedIds: filled.placedIds,
    unexplainedIds: [...unexplained],
    syncedAt: roster.now,
  };
}

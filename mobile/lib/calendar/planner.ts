import { byId, groupBy } from '@tanawub/shared/collections';
import type { Locale } from '@tanawub/shared/fields';
import type { OwnShifts, Slot } from '@tanawub/shared/roster';
import { leftToRight } from '@tanawub/shared/spelling';
import { calendar as phrases } from '../i18n/phrases/calendar';
import type { CalendarEvent, EventChanges, EventFields } from '../ports/calendar';
import type { CalendarLink } from './links';
import { hasAnyMarker, markersOf, type Marker } from './marker';

/** The title holds the hours, since a phone with old zone rules draws a right instant wrongly. */
export function getEventFields(
  { start, end, startsAt, endsAt, location }: Slot,
  locale: Locale,
): EventFields {
  const hours = `${start}–${end}`;
  const title = `${phrases.eventTitle[locale]} ${locale === 'ar' ? leftToRight(hours) : hours}`;
  return { title, startsAt, endsAt, location, allDay: false };
}

type Written = Pick<EventFields, 'title' | 'startsAt' | 'endsAt'>;

const sameTitleAndTimes = (a: Written, b: Written) =>
  a.title === b.title && a.startsAt === b.startsAt && a.endsAt === b.endsAt;

const hasSameFields = (a: EventFields, b: EventFields) =>
  sameTitleAndTimes(a, b) && a.location === b.location && a.allDay === b.allDay;

interface OwnEvent extends CalendarEvent, Marker {
  marked: boolean;
}

/** The user's events. An id alone proves nothing: without a marker, title and times must match. */
export function ownEventsAmong(
  events: CalendarEvent[],
  links: CalendarLink[],
  userId: string,
): OwnEvent[] {
  const markers = markersOf(userId);
  const linksByEvent = new Map(links.map((link) => [link.eventId, link]));
  return events.flatMap((event): OwnEvent | [] => {
    const marker = markers.read(event.notes);
    if (marker) return { ...event, ...marker, marked: true };
    const link = linksByEvent.get(event.id);
    const intact = link && sameTitleAndTimes(link, event) && !hasAnyMarker(event.notes);
    return intact ? { ...event, shiftId: link.shiftId, copy: link.copy, marked: false } : [];
  });
}

interface Situation {
  roster: OwnShifts;
  events: CalendarEvent[];
  links: CalendarLink[];
  /** Whether a shift's event is ours to manage: all with sync on, else those added by hand. */
  follows: (shiftId: string) => boolean;
  /** True for an earlier target, which is emptied instead of filled. */
  leaving: boolean;
  /** The user's word on events whose shift vanished without explanation. */
  verdicts: Record<string, 'remove' | 'keep'>;
  reminder: number | null;
  /** The reminder was changed, so future events get it once. */
  reminderDue: boolean;
  /** For the events that this pass creates. */
  copy: string;
}

/** One shift's event as it should be, and the write, if any, that makes it so. */
export type Placement = Marker & { fields: EventFields } & (
    { create: Required<EventChanges> } | { eventId: string; update?: EventChanges }
  );

interface Plan {
  placements: Placement[];
  /** Event ids, to delete after every placement. */
  removals: string[];
  /** Shifts that have a future event but are merely absent from the roster. */
  unexplained: string[];
}

function place(
  shiftId: string,
  fields: EventFields,
  kept: OwnEvent | undefined,
  situation: Situation,
): Placement {
  const { roster, reminder } = situation;
  const marker = { shiftId, copy: kept?.copy ?? situation.copy };
  const mark = markersOf(roster.userId).write(marker);
  if (!kept) return { ...marker, fields, create: { fields, notes: mark, reminder } };

  const changes: EventChanges = {
    ...(!hasSameFields(kept, fields) && { fields }),
    ...(!kept.marked && { notes: kept.notes ? `${kept.notes}\n\n${mark}` : mark }),
    ...(situation.reminderDue && fields.startsAt > roster.now && { reminder }),
  };
  return {
    ...marker,
    fields,
    eventId: kept.id,
    update: Object.keys(changes).length > 0 ? changes : undefined,
  };
}

/** What to write to one calendar so that it holds one event for each followed shift. */
export function plan(situation: Situation): Plan {
  const { roster, follows, leaving, verdicts } = situation;
  const own = ownEventsAmong(situation.events, situation.links, roster.userId);
  const unclaimed = groupBy(
    own.filter(({ shiftId }) => follows(shiftId)),
    ({ shiftId }) => shiftId,
  );
  const result: Plan = { placements: [], removals: [], unexplained: [] };
  const remove = (events: OwnEvent[]) => result.removals.push(...events.map(({ id }) => id));

  for (const shift of leaving ? [] : roster.shifts.filter(({ id }) => follows(id))) {
    const fields = getEventFields(shift, roster.locale);
    // A copy that the user made in their calendar shares its token: the one in place wins.
    const rank = (event: OwnEvent) => `${event.copy} ${hasSameFields(event, fields) ? 0 : 1}`;
    const [kept, ...copies] = (unclaimed.get(shift.id) ?? []).sort((a, b) =>
      rank(a) < rank(b) ? -1 : 1,
    );
    result.placements.push(place(shift.id, fields, kept, situation));
    remove(copies);
    unclaimed.delete(shift.id);
  }

  const current = byId(roster.shifts);
  const released = new Set(roster.releasedIds);
  for (const [shiftId, events] of unclaimed) {
    if (current.has(shiftId)) remove(events);
    else if (released.has(shiftId) || verdicts[shiftId] === 'remove')
      remove(events.filter(({ endsAt }) => endsAt > roster.now));
    else if (!verdicts[shiftId] && events.some(({ startsAt }) => startsAt > roster.now))
      result.unexplained.push(shiftId);
  }
  return result;
}

import { groupBy } from '@tanawub/shared/collections';
import type { OwnShifts, Slot } from '@tanawub/shared/roster';
import type { EventChanges, EventFields } from '../ports/calendar';
import { getEventFields, hasSameFields } from './event-fields';
import type { CalendarLink } from './links';
import { createMarkerCodec, removeMarkers } from './marker';
import { isWritable, type Scan, type ShiftEvent } from './scan';
import {
  isLeaving,
  isSameCalendar,
  isTracked,
  type CalendarRef,
  type CalendarState,
  type OrphanedEvent,
} from './state';

interface PlanInput {
  roster: OwnShifts;
  scan: Scan;
  state: CalendarState;
  /** Null if the target is not usable. The other calendars are still maintained. */
  target: CalendarRef | null;
  /** The copy token of the events that this plan creates. */
  copy: string;
}

export interface Create {
  link: Omit<CalendarLink, 'eventId'>;
  content: Required<EventChanges>;
  timeZone: string;
  /** The event in a previous target whose alarms replace `content.alarms`. */
  alarmSource?: ShiftEvent;
}

export interface Update {
  event: ShiftEvent;
  changes: EventChanges;
}

export interface Writes {
  creates: Create[];
  updates: Update[];
  deletes: ShiftEvent[];
}

interface Plan extends Writes {
  /** Links to the existing events that the target keeps, with their fields after the updates. */
  keptLinks: CalendarLink[];
  orphans: OrphanedEvent[];
}

/** Removes the marker from each personal copy, so that no later pass claims it. */
export const planUnmarking = ({ personalCopies }: Scan): Update[] =>
  personalCopies
    .filter(isWritable)
    .map((event) => ({ event, changes: { notes: removeMarkers(event.notes) } }));

/** Every phone keeps the lowest copy token. Among equal tokens, an event that is correct wins. */
function sortByPriority(events: ShiftEvent[], fields: EventFields): ShiftEvent[] {
  const getSortKey = (event: ShiftEvent) => `${event.copy} ${hasSameFields(event, fields) ? 0 : 1}`;
  return [...events].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

/** Returns the writes after which the target has exactly one correct event per tracked shift. */
export function createPlan({ roster, scan, state, target, copy }: PlanInput): Plan {
  const { now, reminder, timeZone } = roster;
  const alarms = reminder === null ? [] : [reminder];
  const markers = createMarkerCodec(roster.userId);
  const releasedIds = new Set(roster.releasedIds);
  const plan: Plan = {
    creates: [],
    updates: planUnmarking(scan),
    deletes: [],
    keptLinks: [],
    orphans: [],
  };

  function planUpdate(event: ShiftEvent, fields: EventFields): void {
    const isReminderDue =
      state.reminderDue && fields.startsAt > now && isSameCalendar(event.calendar, target);
    const changes: EventChanges = {
      ...(!hasSameFields(event, fields) && { fields }),
      ...(!event.isMarked && { notes: markers.append(event.notes, event) }),
      ...(isReminderDue && { alarms }),
    };
    if (Object.keys(changes).length > 0) plan.updates.push({ event, changes });
  }

  function planCurrentShift(shift: Slot, unsortedEvents: ShiftEvent[]): void {
    const fields = getEventFields(shift, roster.locale);
    const events = sortByPriority(unsortedEvents, fields);
    const kept = events.find((event) => isSameCalendar(event.calendar, target));

    for (const event of events) {
      const isRedundant = isSameCalendar(event.calendar, target)
        ? event !== kept
        : target !== null && isLeaving(state, event.calendar);
      // Any other copy may be in the target of another phone, which would create it again.
      if (isRedundant) plan.deletes.push(event);
      else planUpdate(event, fields);
    }
    if (!target) return;

    const link = { ...fields, calendarId: target.id, shiftId: shift.id, copy: kept?.copy ?? copy };
    if (kept) {
      plan.keptLinks.push({ ...link, eventId: kept.id });
    } else {
      const moved = events.find((event) => isLeaving(state, event.calendar));
      const notes = markers.append(removeMarkers(moved?.notes ?? ''), link);
      const alarmSource = state.reminderDue ? undefined : moved;
      plan.creates.push({ link, content: { fields, notes, alarms }, timeZone, alarmSource });
    }
  }

  function planAbsentShift(shiftId: string, events: ShiftEvent[]): void {
    const verdict = releasedIds.has(shiftId) ? 'remove' : state.verdicts[shiftId];
    const future = events.find(({ startsAt }) => startsAt > now);
    if (verdict === 'remove') plan.deletes.push(...events.filter(({ endsAt }) => endsAt > now));
    else if (!verdict && future)
      plan.orphans.push({ shiftId, title: future.title, startsAt: future.startsAt });
  }

  const eventsByShiftId = groupBy(
    scan.events.filter((event) => isWritable(event) && isTracked(state, event.shiftId)),
    ({ shiftId }) => shiftId,
  );
  for (const shift of roster.shifts.filter(({ id }) => isTracked(state, id))) {
    planCurrentShift(shift, eventsByShiftId.get(shift.id) ?? []);
    eventsByShiftId.delete(shift.id);
  }
  for (const [shiftId, events] of eventsByShiftId) planAbsentShift(shiftId, events);
  return plan;
}

import type { Scan, ScannedCalendar } from './scan';
import {
  isLeaving,
  isSameCalendar,
  type CalendarRef,
  type CalendarState,
  type Pause,
} from './state';

/** Returns the calendar with the highest score above 0. */
function findBestCalendar(
  calendars: ScannedCalendar[],
  getScore: (calendar: ScannedCalendar) => number,
): ScannedCalendar | undefined {
  const scores = calendars.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? calendars[scores.indexOf(bestScore)] : undefined;
}

/**
 * Returns the calendar that already has the user's events, as after a reinstall, or else their only
 * primary Google calendar. Any other may be shared, so the user has to choose it.
 */
function findDefaultTarget(candidates: ScannedCalendar[], { events }: Scan, now: string) {
  const countEvents = (calendar: ScannedCalendar) =>
    events.filter((event) => event.calendar === calendar && event.endsAt > now).length;
  const primaries = candidates.filter(({ provider, primary }) => provider === 'google' && primary);
  return (
    findBestCalendar(candidates, countEvents) ?? (primaries.length === 1 ? primaries[0] : undefined)
  );
}

/**
 * Returns the calendar that another phone moved the events of `shiftIds` to. Most of them must have
 * moved, so that one event copied to a shared calendar never makes it the target.
 */
function findMoveDestination(
  candidates: ScannedCalendar[],
  { events, links }: Scan,
  target: CalendarRef,
  shiftIds: string[],
) {
  const getShiftIdsIn = (calendar: CalendarRef) =>
    new Set(
      events.flatMap((event) => (isSameCalendar(event.calendar, calendar) ? event.shiftId : [])),
    );
  const inTarget = getShiftIdsIn(target);
  const linked = new Set(
    links.flatMap((link) => (link.calendarId === target.id ? link.shiftId : [])),
  );

  return findBestCalendar(candidates, (calendar) => {
    const inCandidate = getShiftIdsIn(calendar);
    const hasMoved = (id: string) => inCandidate.has(id) && !inTarget.has(id);
    const notMoved = shiftIds.filter((id) => !hasMoved(id) && (inTarget.has(id) || linked.has(id)));
    return shiftIds.filter(hasMoved).length - notMoved.length;
  });
}

/** Returns the calendar that this pass writes to. `shiftIds` are the tracked, unended shifts. */
export function resolveTarget(
  state: CalendarState,
  scan: Scan,
  shiftIds: string[],
  now: string,
): CalendarRef | null {
  const { target, isTargetNew } = state;
  const candidates = scan.calendars.filter(
    (calendar) => calendar.state === 'usable' && !isLeaving(state, calendar),
  );
  if (!target) return findDefaultTarget(candidates, scan, now) ?? null;
  const pause = getTargetPause(scan.calendars, target);
  // A new target, or one that cannot be listed, has no events in `scan` although none have moved.
  if (isTargetNew || pause === 'hidden' || pause === 'unreadable') return target;
  return findMoveDestination(candidates, scan, target, shiftIds) ?? target;
}

/** Returns why `target` cannot be written to, or null if it can. */
export function getTargetPause(
  calendars: ScannedCalendar[],
  target: CalendarRef | null,
): Pause | null {
  if (!target) return 'no_target';
  const state = calendars.find((calendar) => isSameCalendar(calendar, target))?.state ?? 'gone';
  return state === 'usable' ? null : state;
}

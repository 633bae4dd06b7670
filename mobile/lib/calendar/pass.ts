import type { OwnShifts } from '@tanawub/shared/roster';
import { replaceLinks, type CalendarLink } from './links';
import { createCopyToken } from './marker';
import { createPlan } from './planner';
import { scanCalendars, SYNC_HORIZON, type Scan, type ShiftEvent, type SyncContext } from './scan';
import { isSameCalendar, isTracked, type CalendarState, type CopyReport } from './state';
import { getTargetPause, resolveTarget } from './target';
import { applyWrites } from './writer';

/** Treats shifts beyond the horizon as released, so that one moved there loses its old event. */
function limitToHorizon(roster: OwnShifts): OwnShifts {
  const horizon = new Date(Date.parse(roster.now) + SYNC_HORIZON).toISOString();
  const distantIds = roster.shifts.flatMap(({ id, startsAt }) => (startsAt < horizon ? [] : id));
  return {
    ...roster,
    shifts: roster.shifts.filter(({ startsAt }) => startsAt < horizon),
    releasedIds: [...roster.releasedIds, ...distantIds],
  };
}

/** Updates `state` with what the user or another phone did to the calendars since the last pass. */
function applyExternalChanges(state: CalendarState, scan: Scan, roster: OwnShifts): CalendarState {
  const shiftIds = roster.shifts.map(({ id }) => id).filter((id) => isTracked(state, id));
  const target = resolveTarget(state, scan, shiftIds, roster.now);
  const previousTarget =
    state.target && !isSameCalendar(state.target, target) ? [state.target] : [];

  const canDetectDeletion = !state.isTargetNew && !getTargetPause(scan.calendars, target);
  const wasDeleted = (shiftId: string) =>
    canDetectDeletion &&
    state.syncedIds.includes(shiftId) &&
    !scan.events.some((event) => event.shiftId === shiftId);

  return {
    ...state,
    target,
    leaving: [...state.leaving, ...previousTarget],
    addedIds: state.addedIds.filter((shiftId) => !wasDeleted(shiftId)),
  };
}

/** Counts the tracked shifts that are also in each calendar other than the target. */
function reportCopies(state: CalendarState, scan: Scan, events: ShiftEvent[]): CopyReport[] {
  return scan.calendars
    .filter((calendar) => !isSameCalendar(calendar, state.target))
    .flatMap((calendar) => {
      const shiftIds = [
        ...events.filter((event) => event.calendar === calendar),
        ...scan.unlistedLinks.filter((link) => link.calendarId === calendar.id),
      ].map(({ shiftId }) => shiftId);
      const shiftCount = new Set(shiftIds.filter((id) => isTracked(state, id))).size;
      return shiftCount > 0 ? { calendar, shiftCount } : [];
    });
}

/** Reconciles every calendar with `response`, and returns the changes to the sync state. */
export async function runPass(
  context: SyncContext,
  response: OwnShifts,
  storedState: CalendarState,
  isCancelled: () => boolean,
): Promise<Partial<CalendarState>> {
  const roster = limitToHorizon(response);
  const scan = await scanCalendars(context, Date.parse(roster.now), roster.shifts);
  const state = applyExternalChanges(storedState, scan, roster);
  const targetPause = getTargetPause(scan.calendars, state.target);

  const target = targetPause ? null : state.target;
  const plan = createPlan({ roster, scan, state, target, copy: createCopyToken(roster.now) });
  const { failedIds, createdLinks } = await applyWrites(context.port, plan, isCancelled);
  if (isCancelled()) return {};
  if (targetPause) return { target: state.target, pause: targetPause, orphans: [], copies: [] };

  const hasSucceeded = ({ shiftId }: CalendarLink | ShiftEvent) => !failedIds.has(shiftId);
  const links = [...plan.keptLinks, ...createdLinks].filter(hasSucceeded);
  const unlistedLinks = new Set(scan.unlistedLinks);
  const previousLinks = scan.links.filter((link) => hasSucceeded(link) && !unlistedLinks.has(link));
  replaceLinks(context.db, context.userId, previousLinks, links);

  const currentIds = new Set(roster.shifts.map(({ id }) => id));
  const deleted = new Set(plan.deletes.filter(hasSucceeded));
  const remaining = scan.events.filter(
    (event) => currentIds.has(event.shiftId) && !deleted.has(event),
  );
  const mayHaveEvent = (id: string) =>
    currentIds.has(id) ||
    failedIds.has(id) ||
    [...plan.orphans, ...unlistedLinks].some(({ shiftId }) => shiftId === id);
  const changes = {
    target,
    leaving: state.leaving.filter((ref) =>
      plan.deletes.some((event) => !deleted.has(event) && isSameCalendar(event.calendar, ref)),
    ),
    addedIds: state.addedIds.filter(mayHaveEvent),
    syncedIds: links.map(({ shiftId }) => shiftId),
    orphans: plan.orphans.sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
  };
  if (failedIds.size > 0) return { ...changes, pause: 'failed', copies: [] };

  const copies = reportCopies(state, scan, remaining);
  return {
    ...changes,
    pause: null,
    syncedAt: roster.now,
    isTargetNew: false,
    reminderDue: false,
    copies,
    areCopiesDismissed: state.areCopiesDismissed && copies.length > 0,
  };
}

import { hasStarted, type Span } from '@tanawub/shared/shift-rules';
import { replaceLinks } from './links';
import { planUnmarking } from './planner';
import { isWritable, scanCalendars, type SyncContext } from './scan';
import { applyWrites } from './writer';

/**
 * Deletes the user's events that match `filter` from every calendar, without the network or a
 * stored target. Throws if one is known to remain.
 */
export async function removeEvents(
  context: SyncContext,
  now: number,
  filter: (event: Span & { shiftId: string }) => boolean,
): Promise<void> {
  const { port, db, userId } = context;
  if (!(await port.requestAccess())) throw new Error('Calendar permission is denied');

  const scan = await scanCalendars(context, now);
  const events = scan.events.filter(filter);
  const { failedIds } = await applyWrites(port, {
    creates: [],
    updates: planUnmarking(scan),
    deletes: events.filter(isWritable),
  });

  const remainingCount =
    events.filter((event) => !isWritable(event) || failedIds.has(event.shiftId)).length +
    scan.unlistedLinks.filter(filter).length;
  if (remainingCount > 0) throw new Error(`${remainingCount} calendar events were not deleted`);
  replaceLinks(db, userId, scan.links.filter(filter), []);
}

export const removeFutureEvents = (context: SyncContext, now: number) =>
  removeEvents(context, now, (event) => !hasStarted(event, now));

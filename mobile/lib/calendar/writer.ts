import { logError } from '../log';
import type { CalendarPort } from '../ports/calendar';
import type { CalendarLink } from './links';
import type { Writes } from './planner';

/**
 * Applies `writes`, deletes last. A failed write skips the remaining writes of its shift only, so a
 * shift never loses its old event before it has a new one. `isCancelled` skips all remaining writes.
 */
export async function applyWrites(
  port: CalendarPort,
  { creates, updates, deletes }: Writes,
  isCancelled = () => false,
) {
  const failedIds = new Set<string>();
  const createdLinks: CalendarLink[] = [];

  async function tryWrite(shiftId: string, write: () => Promise<void>): Promise<void> {
    if (isCancelled() || failedIds.has(shiftId)) return;
    try {
      await write();
    } catch (error) {
      logError(`write the calendar event of shift ${shiftId}`, error);
      failedIds.add(shiftId);
    }
  }

  for (const { link, content, timeZone, alarmSource } of creates) {
    await tryWrite(link.shiftId, async () => {
      const alarms = alarmSource ? await alarmSource.getAlarms() : content.alarms;
      const eventId = await port.createEvent(link.calendarId, { ...content, alarms }, timeZone);
      createdLinks.push({ ...link, eventId });
    });
  }
  for (const { event, changes } of updates)
    await tryWrite(event.shiftId, () => event.update(changes));
  for (const event of deletes) await tryWrite(event.shiftId, event.delete);
  return { failedIds, createdLinks };
}

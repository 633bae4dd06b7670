import type { CalendarDevice, EventContent } from './device';

/** One Google account between phones. Nothing moves until a phone syncs, and the last upload wins. */
export function createGoogle() {
  const events = new Map<string, EventContent & { calendarTitle: string }>();

  return {
    sync(device: CalendarDevice): void {
      const calendars = device.calendars.filter(({ provider }) => provider === 'google');
      const localIds = new Map<string, string>();

      for (const uid of Object.keys(device.unsent)) events.delete(uid);
      for (const [id, { uid, calendarId, ...content }] of Object.entries(device.events)) {
        const calendar = calendars.find((candidate) => candidate.id === calendarId);
        if (!calendar) continue;
        if (device.unsent[uid]) events.set(uid, { ...content, calendarTitle: calendar.title });
        localIds.set(uid, id);
        delete device.events[id];
      }
      device.unsent = {};

      for (const [uid, { calendarTitle, ...content }] of events) {
        const calendar = calendars.find(({ title }) => title === calendarTitle);
        if (calendar)
          device.events[localIds.get(uid) ?? ++device.lastId] = {
            ...content,
            uid,
            calendarId: calendar.id,
          };
      }
    },

    /** What saving each event on Google's website does to it. */
    editOnWebsite(): void {
      for (const event of events.values()) {
        event.notes = `<p>${event.notes.replaceAll('\n', '<br>').replace(/[\w-]{30}/g, '$&<wbr>')}</p>`;
        event.alarms = [...new Set([...event.alarms, -30])];
        event.timeZone = 'Etc/GMT';
      }
    },
  };
}

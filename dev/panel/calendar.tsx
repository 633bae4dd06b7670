import { useStore } from 'zustand';
import { runBackgroundTask } from '../background-task';
import type { BrowserPhone } from '../stand-ins/browser-phone';
import { deleteEvent } from '../stand-ins/calendar/device';

export function Calendar({ phone: { calendar, ports } }: { phone: BrowserPhone }) {
  const { device } = useStore(calendar.store);
  const denied = device.permission === 'denied';
  const events = Object.entries(device.events).sort(([, a], [, b]) => a.start - b.start);

  return (
    <section aria-label="Phone calendar">
      <h2>Phone calendar, as on {device.platform}</h2>
      <div className="tools">
        <label>
          <input type="checkbox" checked={denied} onChange={() => calendar.permit(denied)} />
          Deny permission
        </label>
        <button onClick={() => void runBackgroundTask(ports)}>Run the background task</button>
      </div>
      {events.length === 0 && <small>No event. Turn sync on under Settings, Calendar.</small>}
      <ul>
        {events.map(([id, { title, start, location, calendarId, alarms }]) => (
          <li key={id}>
            <div>
              <b>{new Date(start).toUTCString().slice(0, 11)}</b> <bdi>{title}</bdi>
              <small>
                {[
                  location,
                  device.calendars.find((each) => each.id === calendarId)?.title,
                  ...alarms.map((offset) => `alarm ${offset} min`),
                ].join(' · ')}
              </small>
            </div>
            <button onClick={() => calendar.change(() => deleteEvent(device, id))}>Delete</button>
          </li>
        ))}
      </ul>
    </section>
  );
}

import { useStore } from 'zustand';
import { runBackgroundTask } from '../background-task';
import type { BrowserPhone } from '../stand-ins/browser-phone';
import { deleteEvent, type StoredCalendar } from '../stand-ins/calendar/device';

const usable = { writable: true, visible: true, unreadable: false };
const calendarStates = {
  usable,
  'hidden (Android)': { ...usable, visible: false },
  'read-only': { ...usable, writable: false },
  unreadable: { ...usable, unreadable: true },
};
type StateName = keyof typeof calendarStates;

function getStateName({ writable, visible, unreadable }: StoredCalendar): StateName {
  if (unreadable) return 'unreadable';
  if (!visible) return 'hidden (Android)';
  return writable ? 'usable' : 'read-only';
}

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
      <details>
        <summary>Calendars</summary>
        {device.calendars.map((stored) => (
          <label key={stored.id} className="tools">
            <select
              value={getStateName(stored)}
              onChange={({ target }) =>
                calendar.changeExternally(() =>
                  Object.assign(stored, calendarStates[target.value as StateName]),
                )
              }
            >
              {Object.keys(calendarStates).map((name) => (
                <option key={name}>{name}</option>
              ))}
            </select>
            {stored.title}
          </label>
        ))}
      </details>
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

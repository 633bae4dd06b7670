import { createCalendarAdapter } from '@/lib/device/calendar';
import { createCalendarDevice } from '../../dev/stand-ins/calendar/device';
import { createFakeCalendarModule } from '../../dev/stand-ins/calendar/module';
import { nodePhone } from './node-phone';

export const [LOCAL, MAIN, GARDES] = ['1', '2', '3'];
const WRITES = ['create', 'update', 'delete'];

/** A phone whose real calendar adapter runs over the stand-in. `app` is its running process. */
export async function calendarPhone(
  url,
  platform,
  user,
  transport?,
  { calendarDevice: device = createCalendarDevice(platform), ...storage } = {},
) {
  const calendarFor = (isAlive) =>
    createFakeCalendarModule(device, (call, effect) => {
      if (!isAlive()) throw new Error('The process is dead');
      phone.calls.push(call);
      return phone.around(call, effect);
    });

  const phone = Object.assign(
    nodePhone(
      url,
      (isAlive) => ({ calendar: createCalendarAdapter(calendarFor(isAlive), platform) }),
      transport,
      storage,
    ),
    {
      device,
      app: undefined,
      calls: [],
      around: (_call, effect) => effect(),

      state: () => phone.app.calendar.store.getState(),

      events: (calendarId = MAIN) =>
        Object.entries(device.events)
          .map(([id, event]) => ({ id, ...event }))
          .filter((event) => event.calendarId === calendarId)
          .sort((a, b) => a.start - b.start),

      /** Runs a pass, and returns its writes. */
      async sync() {
        phone.calls = [];
        await phone.app.calendar.sync();
        return phone.calls.filter((call) => WRITES.includes(call));
      },

      editCalendar: (calendarId, changes) =>
        Object.assign(
          device.calendars.find(({ id }) => id === calendarId),
          changes,
        ),

      async target(calendarId) {
        const calendars = await phone.app.ports.calendar.getCalendars();
        await phone.app.calendar.chooseTarget(calendars.find(({ id }) => id === calendarId));
      },

      async restart(signedInAs?) {
        phone.around = (_call, effect) => effect();
        phone.app = await phone.start(signedInAs);
      },

      async reinstall() {
        const [tables] = phone.sqlite.exec("select name from sqlite_master where type = 'table'");
        for (const [name] of tables.values) phone.sqlite.run(`drop table ${name}`);
        phone.sqlite.run('pragma user_version = 0');
        device.permission = 'undetermined';
        await phone.restart(user);
      },

      /** Runs `interruption` right after the nth write from now has been saved. */
      afterWrite(nth, interruption) {
        let writes = 0;
        phone.around = async (call, effect) => {
          const result = effect();
          if (WRITES.includes(call) && ++writes === nth) await interruption();
          return result;
        };
      },

      crashAfterWrite: (nth) => phone.afterWrite(nth, phone.ports),
    },
  );

  await phone.restart(user);
  return phone;
}

/** A transport that serves `GET /shifts/mine` from a function, for runs too many for a database. */
export const createOwnShiftsTransport = (user, ownShifts) => async (config) => ({
  config,
  status: 200,
  headers: { 'x-server-time': String(Date.parse(ownShifts().now)), 'x-utc-offset': '0' },
  data:
    config.url === '/shifts/mine'
      ? { userId: user.id, locale: 'en', reminder: null, timeZone: 'UTC', ...ownShifts() }
      : user,
});

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const member = { id: uuid(999_999), status: 'active', memberId: uuid(999_998) };
export const modelUser = { ...member, session: { token: 'token', user: member } };

/** A shift of some hours that starts some hours after an instant. */
export function createSlot(number, from, hoursLater, length = 6, location = 'Ward') {
  const [startsAt, endsAt] = [hoursLater, hoursLater + length].map((hours) =>
    new Date(Date.parse(from) + hours * 3_600_000).toISOString(),
  );
  return {
    id: uuid(number),
    date: startsAt.slice(0, 10),
    start: startsAt.slice(11, 16),
    end: endsAt.slice(11, 16),
    startsAt,
    endsAt,
    location,
    version: 1,
  };
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR } from '@tanawub/shared/time';
import { markersOf } from '@/lib/calendar/marker';
import { addEvent, deleteEvent, editEvent } from '../../dev/stand-ins/calendar/device';
import { createGoogle } from '../../dev/stand-ins/calendar/google';
import {
  answering,
  calendarPhone,
  GARDES,
  LOCAL,
  MAIN,
  modelUser,
  slotAt,
  uuid,
} from '../support/calendar-phone';

const markers = markersOf(modelUser.id);
const visiblePart = ({ title, start, end, location, notes }) => ({
  title,
  start,
  end,
  location,
  notes: notes.replace(/<.*?>/g, ''),
});

/** One resident, their roster, two phones and the Google account between them. */
async function household(platforms) {
  const roster = { now: '2027-02-10T09:00:00.000Z', own: new Map(), released: new Set() };
  const ownShifts = () => ({
    now: roster.now,
    shifts: [...roster.own.values()].filter(({ endsAt }) => endsAt > roster.now),
    releasedIds: [...roster.released].map(uuid),
  });
  const transport = answering(modelUser.session.user, ownShifts);
  const phones = await Promise.all(
    platforms.map((platform) => calendarPhone('', platform, modelUser, transport)),
  );
  return { roster, ownShifts, phones, google: createGoogle(), foreign: new Map() };
}

function withOwnEvent(phone, n, act) {
  const own = Object.entries(phone.device.events).filter(([, event]) => markers.read(event.notes));
  if (own.length > 0) act(...own[n % own.length]);
}

const later = ({ start, end }) => ({ start: start + 30 * HOUR, end: end + 30 * HOUR });
const someCalendar = (n) => [MAIN, GARDES, LOCAL][n % 3];

const moves = {
  assignOrEdit({ roster }, _phone, n) {
    roster.own.set(n % 5, slotAt(n % 5, roster.now, 1 + n, 6, `Ward ${n % 2}`));
    roster.released.delete(n % 5);
  },
  swapAway: ({ roster }, _phone, n) => roster.own.delete(n % 5) && roster.released.add(n % 5),
  wait: ({ roster }, _phone, n) =>
    (roster.now = new Date(Date.parse(roster.now) + (n % 12) * HOUR).toISOString()),
  pass: (_home, phone) => phone.sync(),
  upload: ({ google }, phone) => google.sync(phone.device),
  website: ({ google }) => google.editOnWebsite(),
  turnOn: (_home, phone) => phone.app.calendar.turnOn(),
  turnOff: (_home, phone, n) =>
    n % 2 && phone.state().enabled
      ? phone.app.calendar.removeFutureEvents()
      : phone.app.calendar.turnOff(),
  retarget: (_home, phone, n) => phone.state().enabled && phone.target(someCalendar(n)),
  reinstall: (_home, phone) => phone.reinstall().then(() => phone.app.calendar.turnOn()),
  async crash(home, phone, n) {
    phone.crashAfterWrite(1 + (n % 4));
    await (n % 2 ? moves.retarget : moves.pass)(home, phone, n);
    await phone.restart();
  },
  deleteEvent: (_home, phone, n) => withOwnEvent(phone, n, (id) => deleteEvent(phone.device, id)),
  moveEvent: (_home, phone, n) =>
    withOwnEvent(phone, n, (id, event) => editEvent(phone.device, id, later(event))),
  unmarkEvent: (_home, phone, n) =>
    withOwnEvent(phone, n, (id) => editEvent(phone.device, id, { notes: 'Mine' })),
  copyEvent: (_home, phone, n) =>
    withOwnEvent(phone, n, (_id, event) =>
      addEvent(phone.device, event.calendarId, visiblePart(event)),
    ),
  addLookAlike: ({ foreign }, phone, n) =>
    withOwnEvent(phone, n, (_id, event) => {
      const colleagues = markersOf(uuid(7)).write(markers.read(event.notes));
      const content = { ...visiblePart(event), notes: n % 2 ? colleagues : '' };
      foreign.set(
        phone.device.events[addEvent(phone.device, event.calendarId, content)].uid,
        content,
      );
    }),
  renumber(_home, { device }) {
    device.events = Object.fromEntries(
      Object.values(device.events).map((event) => [++device.lastId, event]),
    );
  },
};

const frequent = ['assignOrEdit', 'assignOrEdit', 'pass', 'pass', 'upload', 'upload'];
const history = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(moves), ...frequent), fc.nat(1), fc.nat(200)),
  { minLength: 10, maxLength: 50, size: 'max' },
);
const platform = fc.constantFrom('ios', 'android');

/** Lets each phone hear from Google, run a pass and answer. Returns the writes. */
async function round({ phones, google }) {
  const writes = [];
  for (const { device } of phones) google.sync(device);
  for (const phone of phones) {
    google.sync(phone.device);
    writes.push(...(await phone.sync()));
    google.sync(phone.device);
  }
  return writes;
}

test(
  'any history settles to one event per own shift, with foreign events unchanged',
  { timeout: 300_000 },
  async () => {
    const settles = fc.asyncProperty(
      fc.tuple(platform, platform),
      history,
      async (platforms, steps) => {
        const home = await household(platforms);
        const opening = [
          ['assignOrEdit', 0, 100],
          ['assignOrEdit', 0, 151],
          ['turnOn', 0],
          ['turnOn', 1],
        ];
        for (const [move, phone, n] of [...opening, ...steps])
          await moves[move](home, home.phones[phone], n);
        await round(home);
        await round(home);
        expect(await round(home)).toEqual([]);

        const { shifts, releasedIds, now } = home.ownShifts();
        for (const phone of home.phones.filter(({ state }) => state().enabled)) {
          const marked = phone
            .events(phone.state().target.id)
            .map((event) => ({ ...event, ...markers.read(event.notes) }));
          for (const { id, startsAt, endsAt, location } of shifts) {
            expect(marked.filter(({ shiftId }) => shiftId === id)).toMatchObject([
              { start: Date.parse(startsAt), end: Date.parse(endsAt), location },
            ]);
          }
          // What else lies ahead is an ended shift's event that the user moved, and they are asked about it.
          const strays = marked.filter(
            ({ shiftId, start }) =>
              shiftId && start > Date.parse(now) && !shifts.some(({ id }) => id === shiftId),
          );
          expect(
            strays.filter(
              ({ shiftId }) =>
                releasedIds.includes(shiftId) || !phone.state().unexplainedIds.includes(shiftId),
            ),
          ).toEqual([]);
        }

        const everywhere = home.phones.flatMap(({ device }) => Object.values(device.events));
        for (const [uid, content] of home.foreign)
          expect(visiblePart(everywhere.find((event) => event.uid === uid))).toEqual(content);
        for (const phone of home.phones) phone.discard();
      },
    );
    await fc.assert(settles, { seed: 24, numRuns: 500 });
  },
);

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR } from '@tanawub/shared/time';
import { createMarkerCodec } from '@/lib/calendar/marker';
import { addEvent, deleteEvent, editEvent } from '../../dev/stand-ins/calendar/device';
import { createGoogle } from '../../dev/stand-ins/calendar/google';
import {
  createOwnShiftsTransport,
  calendarPhone,
  GARDES,
  LOCAL,
  MAIN,
  modelUser,
  createSlot,
  uuid,
} from '../support/calendar-phone';
import { suppressWarnings } from '../support/calendar-test';

suppressWarnings();

const markers = createMarkerCodec(modelUser.id);
const getVisibleContent = ({ title, start, end, location, notes }) => ({
  title,
  start,
  end,
  location,
  notes: notes.replace(/<.*?>/g, ''),
});

/** One resident, their roster, two phones and the Google account that both use. */
async function createModel(platforms) {
  const roster = { now: '2027-02-10T09:00:00.000Z', own: new Map(), released: new Set() };
  const getOwnShifts = () => ({
    now: roster.now,
    shifts: [...roster.own.values()].filter(({ endsAt }) => endsAt > roster.now),
    releasedIds: [...roster.released].map(uuid),
  });
  const transport = createOwnShiftsTransport(modelUser.session.user, getOwnShifts);
  const phones = await Promise.all(
    platforms.map((platform) => calendarPhone('', platform, modelUser, transport)),
  );
  return { roster, getOwnShifts, phones, google: createGoogle(), foreignEvents: new Map() };
}

const getMarkedEvents = ({ device }) =>
  Object.entries(device.events)
    .map(([id, event]) => ({ id, ...event, ...markers.parse(event.notes) }))
    .filter(({ shiftId }) => shiftId);

/** Returns a command that applies `action` to one marked event, if the phone has any. */
const onMarkedEvent = (action) => (model, phone, n) => {
  const events = getMarkedEvents(phone);
  if (events.length > 0) action(phone.device, events[n % events.length], model, n);
};

const pickCalendar = (n) => [MAIN, GARDES, LOCAL][n % 3];

/** Removal fails if a calendar that has events cannot be listed. The user then continues. */
const tryRemoval = (phone) => Promise.allSettled([phone.app.calendar.removeFutureEvents()]);

const commands = {
  assignOrEdit({ roster }, _phone, n) {
    roster.own.set(n % 5, createSlot(n % 5, roster.now, 1 + n, 6, `Ward ${n % 2}`));
    roster.released.delete(n % 5);
  },
  swapAway: ({ roster }, _phone, n) => roster.own.delete(n % 5) && roster.released.add(n % 5),
  advanceTime: ({ roster }, _phone, n) =>
    (roster.now = new Date(Date.parse(roster.now) + (n % 12) * HOUR).toISOString()),
  runPass: (_model, phone) => phone.sync(),
  upload: ({ google }, phone) => google.sync(phone.device),
  editOnWebsite: ({ google }) => google.editOnWebsite(),
  turnOn: (_model, phone) => phone.app.calendar.turnOn(),
  turnOff: (_model, phone, n) => (n % 2 ? tryRemoval(phone) : phone.app.calendar.turnOff()),
  addShift: (_model, phone, n) => phone.app.calendar.addShift(uuid(n % 5)),
  changeTarget: (_model, phone, n) =>
    phone.device.permission === 'granted' && phone.target(pickCalendar(n)),
  hideCalendar: (_model, phone, n) => phone.editCalendar(pickCalendar(n), { visible: false }),
  failListing: (_model, phone, n) => phone.editCalendar(pickCalendar(n), { unreadable: true }),
  revokePermission: (_model, { device }) => (device.permission = 'denied'),
  restoreAccess(_model, phone) {
    phone.device.permission = 'granted';
    for (const id of [MAIN, GARDES, LOCAL])
      phone.editCalendar(id, { visible: true, unreadable: false });
  },
  async signOutAndIn(_model, phone, n) {
    if (n % 2) await tryRemoval(phone);
    await phone.app.account.signOut();
    await phone.app.account.enter(modelUser.session);
    await phone.app.calendar.turnOn();
  },
  reinstall: (_model, phone) => phone.reinstall().then(() => phone.app.calendar.turnOn()),
  async crash(model, phone, n) {
    phone.crashAfterWrite(1 + (n % 4));
    await (n % 2 ? commands.changeTarget : commands.runPass)(model, phone, n);
    await phone.restart();
  },
  deleteEvent: onMarkedEvent((device, { id }) => deleteEvent(device, id)),
  moveEvent: onMarkedEvent((device, { id, start, end }) =>
    editEvent(device, id, { start: start + 30 * HOUR, end: end + 30 * HOUR }),
  ),
  unmarkEvent: onMarkedEvent((device, { id }) => editEvent(device, id, { notes: 'Mine' })),
  copyEvent: onMarkedEvent((device, event, _model, n) =>
    addEvent(device, pickCalendar(n), getVisibleContent(event)),
  ),
  addLookAlike: onMarkedEvent((device, event, { foreignEvents }, n) => {
    const colleagueMarker = createMarkerCodec(uuid(7)).append('', event);
    const content = { ...getVisibleContent(event), notes: n % 2 ? colleagueMarker : '' };
    foreignEvents.set(device.events[addEvent(device, event.calendarId, content)].uid, content);
  }),
  renumberEvents(_model, { device }) {
    device.events = Object.fromEntries(
      Object.values(device.events).map((event) => [++device.lastId, event]),
    );
  },
};

const frequentCommands = ['assignOrEdit', 'runPass', 'upload', 'changeTarget', 'restoreAccess'];
const commandName = fc.constantFrom(
  ...Object.keys(commands),
  ...frequentCommands,
  ...frequentCommands,
);
const history = fc.array(fc.tuple(commandName, fc.nat(1), fc.nat(200)), {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});
const platform = fc.constantFrom('ios', 'android');

/** Each phone downloads from Google, runs a pass and uploads. Returns the writes. */
async function runRound({ phones, google }) {
  const writes = [];
  for (const { device } of phones) google.sync(device);
  for (const phone of phones) {
    google.sync(phone.device);
    writes.push(...(await phone.sync()));
    google.sync(phone.device);
  }
  return writes;
}

async function expectConvergence(model) {
  await runRound(model);
  await runRound(model);
  expect(await runRound(model)).toEqual([]);
}

/** Runs `check` after each random history, once both phones have stopped writing. */
function checkHistories(seed, numRuns, check) {
  const property = fc.asyncProperty(
    fc.tuple(platform, platform),
    history,
    async (platforms, steps) => {
      const model = await createModel(platforms);
      const allSteps = [
        ['assignOrEdit', 0, 100],
        ['assignOrEdit', 0, 151],
        ['turnOn', 0],
        ['turnOn', 1],
        ...steps,
        ['restoreAccess', 0],
        ['restoreAccess', 1],
      ];
      for (const [name, phoneIndex, n] of allSteps)
        await commands[name](model, model.phones[phoneIndex], n);
      await expectConvergence(model);
      await check(
        model,
        model.phones.filter((phone) => phone.state().enabled),
      );
      for (const phone of model.phones) phone.discard();
    },
  );
  return fc.assert(property, { seed, numRuns });
}

const options = { timeout: 300_000 };

test('the target has exactly one correct event per shift', options, () =>
  checkHistories(24, 300, ({ getOwnShifts }, enabledPhones) => {
    for (const phone of enabledPhones) {
      const events = getMarkedEvents(phone).filter(
        ({ calendarId }) => calendarId === phone.state().target.id,
      );
      for (const { id, startsAt, endsAt, location } of getOwnShifts().shifts) {
        expect(events.filter(({ shiftId }) => shiftId === id)).toMatchObject([
          { start: Date.parse(startsAt), end: Date.parse(endsAt), location },
        ]);
      }
    }
  }),
);

test('no calendar has a future event of a released shift', options, () =>
  checkHistories(25, 100, ({ getOwnShifts }, enabledPhones) => {
    const { releasedIds, now } = getOwnShifts();
    const releasedEvents = enabledPhones
      .flatMap(getMarkedEvents)
      .filter(({ shiftId, start }) => releasedIds.includes(shiftId) && start > Date.parse(now));
    expect(releasedEvents).toEqual([]);
  }),
);

test('removing what a phone reports leaves it one future event per shift', options, () =>
  checkHistories(26, 100, async ({ getOwnShifts }, enabledPhones) => {
    const { shifts, now } = getOwnShifts();
    const expectedIds = shifts.filter(({ startsAt }) => startsAt > now).map(({ id }) => id);
    for (const phone of enabledPhones) {
      for (const { calendar } of phone.state().copies)
        await phone.app.calendar.removeCopies(calendar);
      await phone.app.calendar.resolveOrphans('remove');
      const futureEvents = getMarkedEvents(phone).filter(({ start }) => start > Date.parse(now));
      expect(futureEvents.map(({ shiftId }) => shiftId).sort()).toEqual(expectedIds.sort());
    }
  }),
);

test('events of other people and apps are unchanged', options, () =>
  checkHistories(27, 100, ({ phones, foreignEvents }) => {
    const events = phones.flatMap(({ device }) => Object.values(device.events));
    for (const [uid, content] of foreignEvents)
      expect(getVisibleContent(events.find((event) => event.uid === uid))).toEqual(content);
  }),
);

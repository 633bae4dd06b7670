import initSqlJs from 'sql.js';
import { test as baseTest, expect } from 'vitest';
import { editEvent } from '../../dev/stand-ins/calendar/device';
import { calendarPhone, GARDES, MAIN } from '../support/calendar-phone';
import { createUpgradedServer, readReleaseFile, releasePhone } from '../support/release-fixture';

const { Database } = await initSqlJs();

/** Starts the app on 1.0's data. `getStateChanges` edits the sync state that 1.0 stored. */
function startUpgradedPhone(server, getStateChanges = (_state) => ({})) {
  const sqlite = new Database(readReleaseFile('phone.sqlite'));
  const [{ values }] = sqlite.exec("select value from shelves where key = 'calendar'");
  const state = JSON.parse(values[0][0]);
  sqlite.run("update shelves set value = ? where key = 'calendar'", [
    JSON.stringify({ ...state, ...getStateChanges(state) }),
  ]);
  return calendarPhone(server.url, 'ios', undefined, undefined, {
    sqlite,
    secrets: releasePhone.secrets,
    calendarDevice: structuredClone(releasePhone.calendarDevice),
  });
}

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern
  server: async ({}, provide) => {
    const server = await createUpgradedServer();
    await provide(server);
    await server.close();
  },
});

async function getAccountReminder(phone, { users }) {
  await phone.app.account.refresh();
  return (await users.amina.get('/account')).body.calendarReminder;
}

test('the events and the target of 1.0 are adopted without a write', async ({ server }) => {
  const phone = await startUpgradedPhone(server);
  expect(await phone.sync()).toEqual([]);
  expect(phone.calls).toContain('list');
  expect(phone.state()).toMatchObject({ enabled: true, target: { id: MAIN }, pause: null });
  expect(phone.state().syncedIds).toHaveLength(3);
});

test('an event of 1.0 is updated in place', async ({ server }) => {
  const phone = await startUpgradedPhone(server);
  await server.users.officer.patch(`/shifts/${server.ids.aminaShift}`, { location: 'Theatre' });
  expect(await phone.sync()).toEqual(['update']);
  expect(phone.device.events[1]).toEqual({
    ...releasePhone.calendarDevice.events[1],
    location: 'Theatre',
  });
});

test('a link of 1.0 identifies an event that lost its marker', async ({ server }) => {
  const phone = await startUpgradedPhone(server);
  editEvent(phone.device, '1', { notes: '' });
  expect(await phone.sync()).toEqual(['update']);
  expect(phone.device.events).toEqual(releasePhone.calendarDevice.events);
});

test('the reminder of 1.0 moves to the account', async ({ server }) => {
  const phone = await startUpgradedPhone(server);
  await phone.sync();
  expect(await getAccountReminder(phone, server)).toBe(120);
});

test('the reminder of 1.0 applies to an event that the first pass creates', async ({ server }) => {
  const phone = await startUpgradedPhone(server);
  delete phone.device.events[1];
  expect(await phone.sync()).toEqual(['create']);
  expect(phone.events()).toMatchObject(Array(3).fill({ alarms: [-120] }));
});

test('the reminder of 1.0 does not replace one chosen since on another phone', async ({
  server,
}) => {
  await server.users.amina.patch('/account', { calendarReminder: 60 });
  const phone = await startUpgradedPhone(server);
  await phone.sync();
  expect(await getAccountReminder(phone, server)).toBe(60);
});

test('a change of target that 1.0 did not finish is completed', async ({ server }) => {
  const phone = await startUpgradedPhone(server, ({ target }) => ({
    target: { ...target, id: GARDES, title: 'Gardes' },
    leaving: [target],
  }));
  await phone.sync();
  expect([phone.events(MAIN).length, phone.events(GARDES).length]).toEqual([0, 3]);
});

test('a sync that 1.0 stopped for lack of permission resumes', async ({ server }) => {
  const phone = await startUpgradedPhone(server, () => ({ enabled: false, pause: 'denied' }));
  await phone.sync();
  expect(phone.state()).toMatchObject({ enabled: true, pause: null });
});

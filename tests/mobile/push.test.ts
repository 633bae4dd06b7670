import { expect } from 'vitest';
import { createPollingPush } from '../../dev/stand-ins/polling-push';
import { askSwap, swapShifts } from '../support/builders';
import { test } from '../support/server-test';

function deviceOf(testServer, user) {
  const memory = new Map();
  const raised = [];
  const device = {
    recall: (key) => memory.get(key),
    remember: (key, value) => memory.set(key, value),
    raise: ({ step }) => raised.push(step),
  };
  /** Opens the app for one poll, and returns the steps that it raised. */
  return async () => {
    const channel = createPollingPush({ baseURL: testServer.url }, device);
    await channel.register(user.session);
    await channel.unregister();
    return raised.splice(0);
  };
}

test('each step is raised once, also those missed while the app was closed', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift, chaima, officer },
}) => {
  const devices = [amina, bilal, chaima].map((user) => deviceOf(testServer, user));
  const openAll = () => Promise.all(devices.map((open) => open()));
  const ask = async () => (await askSwap(amina, aminaShift, bilal, bilalShift)).body.id;
  await openAll();

  await bilal.post(`/swaps/${await ask()}/decline`);
  await amina.post(`/swaps/${await ask()}/cancel`);
  await ask();
  await officer.delete(`/shifts/${bilalShift.id}`);
  await swapShifts(amina, aminaShift, bilal);

  expect(await openAll()).toEqual([
    ['declined', 'expired', 'accepted'],
    ['pending', 'pending', 'cancelled', 'pending', 'expired', 'pending'],
    [],
  ]);
  expect(await openAll()).toEqual([[], [], []]);
  expect(await deviceOf(testServer, bilal)()).toEqual([]);
});

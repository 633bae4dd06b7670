import { getAdapter } from 'axios';
import { expect, onTestFinished, vi } from 'vitest';
import { runBackgroundTask } from '../../dev/background-task';
import { createPollingPush } from '../../dev/stand-ins/polling-push';
import { askSwap, swapShifts } from '../support/builders';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

/** A device whose storage outlives its channels, as it outlives the app's processes. */
function createDevice(testServer) {
  const values = new Map();
  const shownSteps = [];
  let latestGeneration = 0;
  onTestFinished(() => void latestGeneration++);
  return {
    takeShownSteps: () => shownSteps.splice(0),
    createChannel() {
      // An earlier channel belongs to a process that has ended, so it can no longer send.
      const generation = ++latestGeneration;
      const adapter = (request) =>
        generation === latestGeneration ? getAdapter('http')(request) : networks.cut();
      return createPollingPush(
        { baseURL: testServer.url, adapter },
        {
          storage: {
            getItem: (key) => values.get(key),
            setItem: (key, value) => values.set(key, value),
          },
          showNotification: ({ step }) => shownSteps.push(step),
        },
      );
    },
  };
}

/** Registers a new channel, which polls once, and returns the steps that it showed. */
async function openApp(device, user) {
  await device.createChannel().register(user.session);
  return device.takeShownSteps();
}

test('each step is shown once, also those missed while the app was closed', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift, chaima, officer },
}) => {
  const users = [amina, bilal, chaima];
  const devices = users.map(() => createDevice(testServer));
  const openAll = () => Promise.all(users.map((user, index) => openApp(devices[index], user)));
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
});

test('a new device is not notified of closed requests', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  await swapShifts(amina, aminaShift, bilal);
  expect(await openApp(createDevice(testServer), bilal)).toEqual([]);
});

test('turning notifications back on replays nothing', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const device = createDevice(testServer);
  const push = device.createChannel();
  const app = await nodePhone(testServer.url, () => ({ push })).start(bilal);
  await push.poll();
  app.account.prefer({ pushEnabled: false });
  const { body: swap } = await askSwap(amina, aminaShift, bilal).expect(201);
  app.account.prefer({ pushEnabled: true });
  await push.poll();

  await amina.post(`/swaps/${swap.id}/cancel`).expect(200);
  await push.poll();
  expect(device.takeShownSteps()).toEqual(['cancelled']);
});

test('the background task shows a request while the app is closed', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const device = createDevice(testServer);
  const phone = nodePhone(testServer.url, () => ({ push: device.createChannel() }));
  await (await phone.start(bilal)).ports.push.poll();
  await askSwap(amina, aminaShift, bilal).expect(201);
  await runBackgroundTask(phone.ports());
  expect(device.takeShownSteps()).toEqual(['pending']);
});

test('a tap that launches the app reaches the first handler only', ({ testServer }) => {
  const channel = createDevice(testServer).createChannel();
  const handler = vi.fn();
  channel.handleTap({ swapId: 'swap', step: 'expired' });
  const unsubscribe = channel.onMessage(handler);
  unsubscribe();
  channel.onMessage(handler);
  expect(handler.mock.calls).toEqual([[{ swapId: 'swap', step: 'expired', tapped: true }]]);
});

test('on sign-out, unregister can still use the session', async ({
  testServer,
  groupFixture: { amina },
}) => {
  let status;
  const push = {
    async register() {},
    async unregister() {
      await testServer.guest.get('/health');
      ({ status } = await testServer.as(app.credentials.getState().token).get('/account'));
    },
  };
  const app = await nodePhone(testServer.url, () => ({ push })).start(amina);
  await app.account.signOut();
  expect(status).toBe(200);
});

test('sign-out completes when unregister never does', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const push = { async register() {}, unregister: () => new Promise(() => {}) };
  const app = await nodePhone(testServer.url, () => ({ push })).start(amina);
  await app.account.signOut();
  expect(app.session.getState().user).toBeNull();
});

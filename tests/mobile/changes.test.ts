import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished } from 'vitest';
import { followChanges } from '@/lib/changes';
import { createRosterQuery } from '@/lib/roster';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

const isLongPoll = ({ url, params }) => url === '/changes' && params.cursor !== undefined;

/** Starts an app that observes its roster, and resolves when it has sent its first long poll. */
async function openApp(testServer, user) {
  const phone = nodePhone(testServer.url);
  const app = await phone.start(user);
  const requests = [];
  phone.network = (request, send) => {
    requests.push(request);
    return send(request);
  };
  const observer = new QueryObserver(app.queries, createRosterQuery(app));
  observer.subscribe(() => {});
  const controller = new AbortController();
  const following = followChanges(app, user.id, controller.signal);
  const stop = () => {
    controller.abort();
    return following;
  };
  onTestFinished(stop);
  await expect.poll(() => requests.some(isLongPoll)).toBe(true);
  const getLocations = () => observer.getCurrentResult().data.shifts.map((shift) => shift.location);
  return { app, phone, observer, stop, getLocations };
}

const moveShift = ({ officer, aminaShift }) =>
  officer.patch(`/shifts/${aminaShift.id}`, { location: 'Ward 9' }).expect(200);

test('an open app refreshes its roster after an edit', async ({ testServer, groupFixture }) => {
  const { getLocations } = await openApp(testServer, groupFixture.amina);
  await moveShift(groupFixture);
  await expect.poll(getLocations).toContain('Ward 9');
});

test('an open app receives a note from a second phone', async ({
  testServer,
  groupFixture: { amina, aminaShift },
}) => {
  const { app } = await openApp(testServer, amina);
  await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Keys' }).expect(200);
  await expect.poll(() => app.notes.store.getState()[aminaShift.id]?.text).toBe('Keys');
});

test('an open app learns of a suspension', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  const { app } = await openApp(testServer, amina);
  await officer.post(`/users/${amina.id}/suspend`).expect(200);
  await expect.poll(() => app.session.getState().user.status).toBe('suspended');
});

test('a refresh whose request fails is repeated', async ({ testServer, groupFixture }) => {
  const { phone, getLocations } = await openApp(testServer, groupFixture.amina);
  phone.network = (request, send) => {
    if (request.url !== '/shifts') return send(request);
    phone.network = networks.good;
    return networks.cut();
  };
  await moveShift(groupFixture);
  await expect.poll(getLocations).toContain('Ward 9');
});

test('a slow response from before the change is not the last one', async ({
  testServer,
  groupFixture,
}) => {
  const { phone, observer, getLocations } = await openApp(testServer, groupFixture.amina);
  let releaseResponse;
  phone.network = async (request, send) => {
    phone.network = networks.good;
    const response = await send(request);
    await new Promise((resolve) => (releaseResponse = resolve));
    return response;
  };
  void observer.refetch();
  await expect.poll(() => releaseResponse).toBeDefined();
  await moveShift(groupFixture);
  await groupFixture.amina.get('/changes');
  releaseResponse();
  await expect.poll(getLocations).toContain('Ward 9');
});

test('stopping the long poll does not mark the app offline', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const { app, stop } = await openApp(testServer, amina);
  await stop();
  expect(app.connection.getState().offline).toBe(false);
});

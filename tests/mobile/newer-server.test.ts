import { expect, vi } from 'vitest';
import { signIn } from '@/lib/api/accounts';
import { NetworkError, ServerError } from '@/lib/api/client';
import { getRoster } from '@/lib/api/roster';
import { getSwaps } from '@/lib/api/swaps';
import { createRosterQuery } from '@/lib/roster';
import { askSwap, PASSWORD, swapShifts } from '../support/builders';
import { nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

/** Starts an app whose responses pass through `getChanges`, which returns fields to replace. */
async function startApp(testServer, user, getChanges) {
  const phone = nodePhone(testServer.url);
  const app = await phone.start(user);
  phone.network = async (request, send) => {
    const response = await send(request);
    return { ...response, ...getChanges(response) };
  };
  return app;
}

const replaceInBody =
  (text, replacement) =>
  ({ data }) => ({ data: data.replace(text, replacement) });

test('a sign-in succeeds with an unknown role, which grants nothing', async ({
  testServer,
  groupFixture: { officer },
}) => {
  const { api } = await startApp(testServer, undefined, replaceInBody('"officer"', '"treasurer"'));
  const { user } = await signIn(api, { email: officer.email, password: PASSWORD });
  expect(user).toMatchObject({ id: officer.id, role: 'guest' });
});

test('a swap with an unknown status does not hide the others', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift },
}) => {
  await swapShifts(amina, aminaShift, bilal);
  await askSwap(bilal, bilalShift, amina).expect(201);
  const { api } = await startApp(testServer, amina, replaceInBody('"accepted"', '"approved"'));
  expect((await getSwaps(api)).swaps).toMatchObject([{ status: 'pending' }]);
});

test('a 401 with an unknown code ends the session', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const app = await startApp(testServer, amina, () => ({ status: 401, data: '{"code":"new"}' }));
  await app.account.refresh();
  expect(app.session.getState().user).toBeNull();
});

test('a roster cached by this version is confirmed by a 304', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const { api } = await nodePhone(testServer.url).start(amina);
  const cached = await getRoster(api, {});
  expect(await getRoster(api, {}, cached)).toBe(cached);
});

test.for([undefined, '0.9.0'])(
  'a roster cached with appVersion=%s is downloaded again',
  async (appVersion, { testServer, groupFixture: { amina } }) => {
    const { api } = await nodePhone(testServer.url).start(amina);
    const current = await getRoster(api, {});
    expect(await getRoster(api, {}, { ...current, members: [], appVersion })).toEqual(current);
  },
);

test('a 500 is a server error, and the app stays online', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const app = await startApp(testServer, amina, () => ({ status: 500 }));
  await expect(getRoster(app.api, {})).rejects.toThrow(ServerError);
  expect(app.connection.getState()).toEqual({ offline: false, failure: 'server_error' });
});

test('a failed query is logged', async ({ testServer, groupFixture: { amina } }) => {
  const warn = vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await startApp(testServer, amina, () => ({ status: 500 }));
  await app.queries.prefetchQuery(createRosterQuery(app));
  expect(warn).toHaveBeenCalledWith(expect.any(String), expect.any(ServerError));
});

test('a 502 from the proxy is a network error', async ({ testServer, groupFixture: { amina } }) => {
  const app = await startApp(testServer, amina, () => ({ status: 502, headers: {} }));
  await expect(getRoster(app.api, {})).rejects.toThrow(NetworkError);
});

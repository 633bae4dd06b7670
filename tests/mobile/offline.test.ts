import { describe, expect } from 'vitest';
import { signIn } from '@/lib/api/accounts';
import { NetworkError } from '@/lib/api/client';
import { createRosterQuery } from '@/lib/roster';
import { PASSWORD } from '../support/builders';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

const notesOf = async (user) => (await user.get('/notes')).body.notes.map(({ text }) => text);
const fetchRoster = (app) => app.queries.fetchQuery({ ...createRosterQuery(app), staleTime: 0 });
const keptRoster = (app) => createRosterQuery(app).initialData();
const enter = async (app, { email }) =>
  app.account.enter(await signIn(app.api, { email, password: PASSWORD }));

describe('notes', () => {
  test('survive the app being killed mid-note, and go out later', async ({
    testServer,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = nodePhone(testServer.url);
    (await phone.start(amina)).notes.edit(aminaShift.id, 'Half a sente');
    await (await phone.start()).notes.flush();
    expect(await notesOf(amina)).toEqual(['Half a sente']);
  });

  test('typed on after a lost answer are no conflict', async ({
    testServer,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = nodePhone(testServer.url);
    const app = await phone.start(amina);
    phone.network = networks.losingAnswers;
    app.notes.edit(aminaShift.id, 'One');
    await app.notes.flush();
    app.notes.edit(aminaShift.id, 'One, two');

    phone.network = networks.good;
    const { notes } = await phone.start();
    await notes.flush();
    expect(notes.store.getState()[aminaShift.id]).toEqual({
      text: 'One, two',
      baseVersion: 2,
      unsent: false,
    });
    expect(await notesOf(amina)).toEqual(['One, two']);
  });

  test('written on two phones keep both texts until the user chooses', async ({
    testServer,
    groupFixture: { amina, aminaShift },
  }) => {
    const { notes } = await nodePhone(testServer.url).start(amina);
    await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Tablet' });
    notes.edit(aminaShift.id, 'Phone');
    await Promise.all([notes.flush(), notes.pull()]);
    expect(notes.store.getState()[aminaShift.id]).toMatchObject({
      text: 'Phone',
      rival: { text: 'Tablet' },
    });

    notes.resolveConflict(aminaShift.id, 'Phone');
    await notes.flush();
    expect(await notesOf(amina)).toEqual(['Phone']);
  });

  test('are parked by a 401, and only ever sent as their author', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const app = await nodePhone(testServer.url).start();
    await enter(app, amina);
    await testServer.as(app.credentials.getState().token).post('/auth/signout');
    app.notes.edit(aminaShift.id, 'Mine');
    await app.notes.flush();
    expect(app.session.getState()).toMatchObject({ user: null, interrupted: { id: amina.id } });

    await enter(app, bilal);
    await app.notes.flush();
    expect([app.notes.store.getState(), await notesOf(bilal)]).toEqual([{}, []]);

    await app.account.signOut();
    await enter(app, amina);
    await app.notes.flush();
    expect(await notesOf(amina)).toEqual(['Mine']);
  });
});

test.for(['cut', 'captivePortal'])(
  'a %s network wipes nothing and signs nobody out',
  async (kind, { testServer, groupFixture: { amina, aminaShift } }) => {
    const phone = nodePhone(testServer.url);
    await fetchRoster(await phone.start(amina));
    phone.network = networks[kind];
    const app = await phone.start();
    app.notes.edit(aminaShift.id, 'Queued');
    await Promise.all([app.notes.flush(), app.account.refresh()]);

    await expect(fetchRoster(app)).rejects.toThrow(NetworkError);
    expect(keptRoster(app).shifts).toHaveLength(3);
    expect(app.notes.store.getState()[aminaShift.id].unsent).toBe(true);
    expect([app.connection.getState().offline, app.session.getState().user.id]).toEqual([
      true,
      amina.id,
    ]);
  },
);

test('the roster outlives a 401 for the same user', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const app = await nodePhone(testServer.url).start(amina);
  await fetchRoster(app);
  await amina.post('/auth/signout');
  await app.account.refresh();
  expect(keptRoster(app)).toBeUndefined();
  await enter(app, amina);
  expect(keptRoster(app).shifts).toHaveLength(3);
});

test.for(['good', 'cut'])(
  'signing out on a %s network leaves nothing of the account',
  async (kind, { testServer, groupFixture: { amina, aminaShift } }) => {
    const phone = nodePhone(testServer.url);
    const app = await phone.start(amina);
    await fetchRoster(app);
    phone.network = networks[kind];
    app.notes.edit(aminaShift.id, 'Secret');
    const traces = [amina.id, amina.email, aminaShift.id, 'Secret'];
    expect(traces.filter((trace) => phone.dump().includes(trace))).toEqual(traces);

    await Promise.allSettled([fetchRoster(app), app.notes.flush(), app.account.signOut()]);
    expect(traces.filter((trace) => phone.dump().includes(trace))).toEqual([]);
  },
);

test('a preference chosen offline reaches the server after a restart', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const phone = nodePhone(testServer.url);
  phone.network = networks.cut;
  const { account } = await phone.start(amina);
  account.prefer({ pushEnabled: false });
  await account.refresh();
  phone.network = networks.good;
  await (await phone.start()).account.refresh();
  expect((await amina.get('/account')).body.pushEnabled).toBe(false);
});

test('a token left by an earlier install is wiped', async ({ testServer }) => {
  const phone = nodePhone(testServer.url);
  phone.secrets.set('session-token', 'left behind');
  await phone.start();
  expect(phone.secrets.size).toBe(0);
});

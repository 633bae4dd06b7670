import { describe, expect } from 'vitest';
import { DAY } from '@tanawub/shared/time';
import { getAccount, signIn } from '@/lib/api/accounts';
import { getInlineImage } from '@/lib/api/media';
import { checkConnection } from '@/lib/refresh';
import { PASSWORD } from '../support/builders';
import { issueCard } from '../support/cards';
import { networks, nodePhone } from '../support/node-phone';
import { outcome, test } from '../support/server-test';

const POLL_OPTIONS = { timeout: 20_000 };

const waitForEmptyQueue = (phone) =>
  expect.poll(() => phone.secrets.has('signed-out-tokens'), POLL_OPTIONS).toBe(false);

async function signOutOffline(testServer, user) {
  const phone = nodePhone(testServer.url);
  const app = await phone.start(user);
  phone.network = networks.cut;
  await app.account.signOut();
  await expect.poll(() => app.connection.getState().offline, POLL_OPTIONS).toBe(true);
  phone.network = networks.good;
  return { phone, app };
}

test('a sign-out ends the session and erases its token', async ({ testServer }) => {
  const [phone, user] = [nodePhone(testServer.url), await testServer.account()];
  await (await phone.start(user)).account.signOut();
  await waitForEmptyQueue(phone);
  expect(phone.dump()).not.toContain(user.session.token);
  expect(outcome(await user.get('/account'))).toBe('401 signed_out');
});

test('a sign-out that met a server error is sent when the server recovers', async ({
  testServer,
}) => {
  const [phone, user] = [nodePhone(testServer.url), await testServer.account()];
  const app = await phone.start(user);
  phone.network = async (request, send) => ({
    ...(await send({ ...request, method: 'get', url: '/health' })),
    status: 503,
  });
  await app.account.signOut();
  await expect.poll(() => app.connection.getState().failure, POLL_OPTIONS).toBe('server_error');
  phone.network = networks.good;
  await checkConnection(app);
  await waitForEmptyQueue(phone);
  expect(outcome(await user.get('/account'))).toBe('401 signed_out');
});

describe('an offline sign-out', () => {
  test('is sent at the next start', async ({ testServer }) => {
    const user = await testServer.account();
    const { phone } = await signOutOffline(testServer, user);
    await phone.start();
    await waitForEmptyQueue(phone);
    expect(outcome(await user.get('/account'))).toBe('401 signed_out');
  });

  test('is sent on reconnection, and does not end the next user’s session', async ({
    testServer,
  }) => {
    const [user, nextUser] = [await testServer.account(), await testServer.account()];
    const { phone, app } = await signOutOffline(testServer, user);
    await app.account.enter(nextUser.session);
    await getAccount(app.api);
    await waitForEmptyQueue(phone);
    expect(outcome(await user.get('/account'))).toBe('401 signed_out');
    expect(outcome(await nextUser.get('/account'))).toBe('200');
  });
});

describe('a phone with an unsent note', () => {
  async function writeUnsentNote(testServer, { amina, aminaShift }) {
    const phone = nodePhone(testServer.url);
    const app = await phone.start();
    await app.account.enter(await signIn(app.api, { email: amina.email, password: PASSWORD }));
    phone.network = networks.cut;
    app.notes.edit(aminaShift.id, 'Unsent note');
    await app.notes.flush();
    return { phone, app };
  }

  test('erases it with the account when that was deleted elsewhere', async ({
    testServer,
    groupFixture,
  }) => {
    const { amina } = groupFixture;
    const { phone, app } = await writeUnsentNote(testServer, groupFixture);
    await amina.delete('/account').expect(204);
    phone.network = networks.good;
    await app.account.refresh();
    await expect
      .poll(phone.dump, POLL_OPTIONS)
      .not.toMatch(new RegExp(`Unsent note|${amina.email}|${amina.id}|session-token`));
  });

  test('erases it when the first request after the deletion is for a file', async ({
    testServer,
    groupFixture,
  }) => {
    const { amina, bilal } = groupFixture;
    await issueCard(bilal, await testServer.officer());
    const { photoKey } = (await bilal.get('/cards/mine')).body.card;
    const { phone, app } = await writeUnsentNote(testServer, groupFixture);
    await amina.delete('/account').expect(204);
    phone.network = networks.good;
    await expect(getInlineImage(app.api, photoKey)).rejects.toMatchObject({
      code: 'account_deleted',
    });
    await expect.poll(phone.dump, POLL_OPTIONS).not.toContain('Unsent note');
  });

  test('sends it after the session has expired and the user has signed in again', async ({
    testServer,
    groupFixture,
  }) => {
    const { amina } = groupFixture;
    const { phone, app } = await writeUnsentNote(testServer, groupFixture);
    testServer.advance(5 * 365 * DAY);
    phone.network = networks.good;
    await app.account.refresh();
    await expect.poll(() => app.session.getState().user, POLL_OPTIONS).toBeNull();

    await app.account.enter(await signIn(app.api, { email: amina.email, password: PASSWORD }));
    await app.notes.flush();
    expect((await amina.get('/notes')).body.notes).toMatchObject([{ text: 'Unsent note' }]);
  });
});

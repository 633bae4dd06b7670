import { expect } from 'vitest';
import { DAY } from '@tanawub/shared/time';
import { codeIn, PASSWORD } from '../support/builders';
import { outcome, test } from '../support/server-test';

async function openSession(testServer, { email }) {
  const { body } = await testServer.guest.post('/auth/signin', { email, password: PASSWORD });
  return testServer.as(body.token);
}

test('a session ends after 90 days without a request', async ({ testServer }) => {
  const session = await openSession(testServer, await testServer.account());
  testServer.advance(90 * DAY);
  expect(outcome(await session.get('/account'))).toBe('401 signed_out');
});

test('each request restarts the 90 days', async ({ testServer }) => {
  const session = await openSession(testServer, await testServer.account());
  for (let period = 0; period < 3; period++) {
    testServer.advance(89 * DAY);
    expect(outcome(await session.get('/account'))).toBe('200');
  }
});

test('every session of a deleted account gets account_deleted', async ({ testServer }) => {
  const account = await testServer.account();
  const otherSession = await openSession(testServer, account);
  await account.delete('/account').expect(204);
  expect(outcome(await otherSession.get('/account'))).toBe('401 account_deleted');
});

test('a session that expired before the deletion gets account_deleted', async ({ testServer }) => {
  const account = await testServer.account();
  const otherSession = await openSession(testServer, account);
  testServer.advance(100 * DAY);
  await account.delete('/account').expect(204);
  expect(outcome(await otherSession.get('/account'))).toBe('401 account_deleted');
});

test('a session that a reset ended before the deletion gets account_deleted', async ({
  testServer,
}) => {
  const account = await testServer.account();
  const { email } = account;
  await testServer.guest.post('/auth/forgot', { email }).expect(204);
  const code = codeIn((await testServer.takeMail())[0]);
  const { body } = await testServer.guest.post('/auth/reset', { email, code, password: PASSWORD });
  await testServer.as(body.token).delete('/account').expect(204);
  expect(outcome(await account.get('/account'))).toBe('401 account_deleted');
});

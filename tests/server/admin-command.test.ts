import { expect } from 'vitest';
import { PASSWORD } from '../support/builders';
import { runAdminCommand } from '../support/release-server';
import { outcome, test } from '../support/server-test';

test('a new database has no account', async ({ testServer }) => {
  expect(await testServer.sql('select id from users')).toEqual([]);
});

test('create-officer promotes an existing confirmed account', async ({ testServer }) => {
  const account = await testServer.account();
  await runAdminCommand(testServer, ['create-officer', account.email, 'Samira Alami']);
  expect(outcome(await account.get('/members'))).toBe('200');
});

test('create-officer gives no rights to an unconfirmed account with the address', async ({
  testServer,
}) => {
  const { email } = await testServer.account({ emailConfirmed: false });
  await runAdminCommand(testServer, ['create-officer', email, 'Samira Alami']);
  expect(outcome(await testServer.guest.post('/auth/signin', { email, password: PASSWORD }))).toBe(
    '401 wrong_credentials',
  );
});

test('delete-account deletes the account with the address', async ({ testServer }) => {
  await runAdminCommand(testServer, ['delete-account', (await testServer.account()).email]);
  expect(await testServer.sql('select id from users')).toEqual([]);
});

test('invalid arguments print the usage', async ({ testServer }) => {
  await expect(runAdminCommand(testServer, ['create-officer', 'not an address'])).rejects.toThrow(
    'Usage:',
  );
});

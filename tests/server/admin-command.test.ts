import { expect } from 'vitest';
import { PASSWORD } from '../support/builders';
import { runAdminCommand } from '../support/release-server';
import { outcome, test } from '../support/server-test';

test('a new database has no account', async ({ world }) => {
  expect(await world.sql('select id from users')).toEqual([]);
});

test('create-officer promotes an existing confirmed account', async ({ world }) => {
  const account = await world.account();
  await runAdminCommand(world, ['create-officer', account.email, 'Samira Alami']);
  expect(outcome(await account.get('/members'))).toBe('200');
});

test('create-officer gives no rights to an unconfirmed account with the address', async ({
  world,
}) => {
  const { email } = await world.account({ emailConfirmed: false });
  await runAdminCommand(world, ['create-officer', email, 'Samira Alami']);
  expect(outcome(await world.guest.post('/auth/signin', { email, password: PASSWORD }))).toBe(
    '401 wrong_credentials',
  );
});

test('delete-account deletes the account with the address', async ({ world }) => {
  await runAdminCommand(world, ['delete-account', (await world.account()).email]);
  expect(await world.sql('select id from users')).toEqual([]);
});

test('invalid arguments print the usage', async ({ world }) => {
  await expect(runAdminCommand(world, ['create-officer', 'not an address'])).rejects.toThrow(
    'Usage:',
  );
});

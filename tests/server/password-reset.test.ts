import { expect } from 'vitest';
import { codeIn, PASSWORD } from '../support/builders';
import { outcome, test } from '../support/server-test';

const NEW_PASSWORD = 'a different password';

async function requestCode(world, { email }) {
  await world.guest.post('/auth/forgot', { email }).expect(204);
  const [mail] = await world.takeMail();
  return codeIn(mail);
}

const submitReset = (world, { email }, code, password = NEW_PASSWORD) =>
  world.guest.post('/auth/reset', { email, code, password });

const signIn = (world, { email }, password) =>
  world.guest.post('/auth/signin', { email, password });

test('a reset replaces the password', async ({ world }) => {
  const account = await world.account();
  await submitReset(world, account, await requestCode(world, account)).expect(200);
  expect(outcome(await signIn(world, account, PASSWORD))).toBe('401 wrong_credentials');
  expect(outcome(await signIn(world, account, NEW_PASSWORD))).toBe('200');
});

test('a reset ends the other sessions and opens a new one', async ({ world }) => {
  const account = await world.account();
  const { body } = await submitReset(world, account, await requestCode(world, account));
  expect(outcome(await account.get('/account'))).toBe('401 signed_out');
  expect(outcome(await world.as(body.token).get('/account'))).toBe('200');
});

test('a code cannot set a second password', async ({ world }) => {
  const account = await world.account();
  const code = await requestCode(world, account);
  await submitReset(world, account, code).expect(200);
  expect(outcome(await submitReset(world, account, code, 'a third password'))).toBe(
    '400 wrong_code',
  );
});

test('a code does not reset another account', async ({ world }) => {
  const [account, otherAccount] = [await world.account(), await world.account()];
  const code = await requestCode(world, account);
  expect(outcome(await submitReset(world, otherAccount, code))).toBe('400 wrong_code');
});

test('a reset confirms an unconfirmed address', async ({ world }) => {
  const account = await world.account({ emailConfirmed: false });
  const { body } = await submitReset(world, account, await requestCode(world, account));
  expect(body.user.emailConfirmed).toBe(true);
});

test('a reset succeeds while sign-in is rate-limited', async ({ world }) => {
  const account = await world.account();
  for (let attempt = 0; attempt < 10; attempt++) await signIn(world, account, 'wrong');
  expect(outcome(await submitReset(world, account, await requestCode(world, account)))).toBe('200');
});

test.for([
  ['/auth/forgot', 5, '204'],
  ['/auth/reset', 10, '400 wrong_code'],
])(
  '%s responds identically for a known and an unknown address',
  async ([path, limit, expectedOutcome], { world }) => {
    for (const email of [(await world.account()).email, 'nobody@example.org']) {
      const outcomes = [];
      for (let attempt = 0; attempt <= limit; attempt++) {
        outcomes.push(
          outcome(await world.guest.post(path, { email, code: 'abcdef', password: NEW_PASSWORD })),
        );
      }
      expect(outcomes).toEqual([...Array(limit).fill(expectedOutcome), '429 too_many_requests']);
    }
  },
);

test('an unknown address receives no mail', async ({ world }) => {
  await world.guest.post('/auth/forgot', { email: 'nobody@example.org' }).expect(204);
  expect(await world.takeMail()).toEqual([]);
});

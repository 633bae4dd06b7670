import { expect } from 'vitest';
import { codeIn, PASSWORD } from '../support/builders';
import { outcome, test } from '../support/server-test';

const NEW_PASSWORD = 'a different password';

async function requestCode(testServer, { email }) {
  await testServer.guest.post('/auth/forgot', { email }).expect(204);
  const [mail] = await testServer.takeMail();
  return codeIn(mail);
}

const submitReset = (testServer, { email }, code, password = NEW_PASSWORD) =>
  testServer.guest.post('/auth/reset', { email, code, password });

const signIn = (testServer, { email }, password) =>
  testServer.guest.post('/auth/signin', { email, password });

test('a reset replaces the password', async ({ testServer }) => {
  const account = await testServer.account();
  await submitReset(testServer, account, await requestCode(testServer, account)).expect(200);
  expect(outcome(await signIn(testServer, account, PASSWORD))).toBe('401 wrong_credentials');
  expect(outcome(await signIn(testServer, account, NEW_PASSWORD))).toBe('200');
});

test('a reset ends the other sessions and opens a new one', async ({ testServer }) => {
  const account = await testServer.account();
  const { body } = await submitReset(testServer, account, await requestCode(testServer, account));
  expect(outcome(await account.get('/account'))).toBe('401 signed_out');
  expect(outcome(await testServer.as(body.token).get('/account'))).toBe('200');
});

test('a code cannot set a second password', async ({ testServer }) => {
  const account = await testServer.account();
  const code = await requestCode(testServer, account);
  await submitReset(testServer, account, code).expect(200);
  expect(outcome(await submitReset(testServer, account, code, 'a third password'))).toBe(
    '400 wrong_code',
  );
});

test('a wrong code is refused with the current password', async ({ testServer }) => {
  const account = await testServer.account();
  await requestCode(testServer, account);
  expect(outcome(await submitReset(testServer, account, 'abcdef', PASSWORD))).toBe(
    '400 wrong_code',
  );
});

test('a retried reset also ends the sessions opened since the first', async ({ testServer }) => {
  const account = await testServer.account();
  const code = await requestCode(testServer, account);
  await submitReset(testServer, account, code).expect(200);
  const { body } = await signIn(testServer, account, NEW_PASSWORD);
  await submitReset(testServer, account, code).expect(200);
  expect(outcome(await testServer.as(body.token).get('/account'))).toBe('401 signed_out');
});

test('a used code is not accepted as a retry after 15 minutes', async ({ testServer }) => {
  const account = await testServer.account();
  const code = await requestCode(testServer, account);
  await submitReset(testServer, account, code).expect(200);
  testServer.advance(15 * 60_000);
  expect(outcome(await submitReset(testServer, account, code))).toBe('400 wrong_code');
});

test('a reset clears the limit on wrong passwords', async ({ testServer }) => {
  const account = await testServer.account();
  for (let attempt = 0; attempt < 10; attempt++) await signIn(testServer, account, 'wrong');
  await submitReset(testServer, account, await requestCode(testServer, account)).expect(200);
  expect(outcome(await signIn(testServer, account, NEW_PASSWORD))).toBe('200');
});

test('the code is mailed in the language of the app that asks for it', async ({ testServer }) => {
  const { email } = await testServer.account({ locale: 'fr' });
  await testServer.guest.post('/auth/forgot', { email, locale: 'en' }).expect(204);
  expect(await testServer.takeMail()).toMatchObject([{ subject: 'Your Tanawub code' }]);
});

test('a code does not reset another account', async ({ testServer }) => {
  const [account, otherAccount] = [await testServer.account(), await testServer.account()];
  const code = await requestCode(testServer, account);
  expect(outcome(await submitReset(testServer, otherAccount, code))).toBe('400 wrong_code');
});

test('a reset confirms an unconfirmed address', async ({ testServer }) => {
  const account = await testServer.account({ emailConfirmed: false });
  const { body } = await submitReset(testServer, account, await requestCode(testServer, account));
  expect(body.user.emailConfirmed).toBe(true);
});

test('a reset succeeds while sign-in is rate-limited', async ({ testServer }) => {
  const account = await testServer.account();
  for (let attempt = 0; attempt < 10; attempt++) await signIn(testServer, account, 'wrong');
  expect(
    outcome(await submitReset(testServer, account, await requestCode(testServer, account))),
  ).toBe('200');
});

test.for([
  ['/auth/forgot', 5, '204'],
  ['/auth/reset', 10, '400 wrong_code'],
])(
  '%s responds identically for a known and an unknown address',
  async ([path, limit, expectedOutcome], { testServer }) => {
    for (const email of [(await testServer.account()).email, 'nobody@example.org']) {
      const outcomes = [];
      for (let attempt = 0; attempt <= limit; attempt++) {
        outcomes.push(
          outcome(
            await testServer.guest.post(path, { email, code: 'abcdef', password: NEW_PASSWORD }),
          ),
        );
      }
      expect(outcomes).toEqual([...Array(limit).fill(expectedOutcome), '429 too_many_requests']);
    }
  },
);

test('an unknown address receives no mail', async ({ testServer }) => {
  await testServer.guest.post('/auth/forgot', { email: 'nobody@example.org' }).expect(204);
  expect(await testServer.takeMail()).toEqual([]);
});

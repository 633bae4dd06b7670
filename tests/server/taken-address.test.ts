import { expect } from 'vitest';
import { codeIn, PASSWORD } from '../support/builders';
import { test } from '../support/server-test';

const OTHER_PASSWORD = 'not the owner’s password';

const signUp = (testServer, email, password = OTHER_PASSWORD) =>
  testServer.guest.post('/auth/signup', { email, password, locale: 'fr' });

/** Returns the responses of every route that names an unconfirmed address, without unique values. */
async function probeAddress(testServer, email) {
  const signUpResponse = await signUp(testServer, email);
  const claimant = testServer.as(signUpResponse.body.token);
  const corrector = await testServer.account({ emailConfirmed: false });
  const responses = [
    signUpResponse,
    await claimant.post('/auth/resend'),
    await claimant.post('/auth/confirm', { code: 'abcdef' }),
    await testServer.guest.post('/auth/signin', { email, password: OTHER_PASSWORD }),
    await corrector.put('/account/email', { email }),
  ];
  const uniqueKeys = ['token', 'id', 'authId', 'email', 'createdAt'];
  return responses.map(({ status, body }) => [
    status,
    JSON.stringify(body, (key, value) => (uniqueKeys.includes(key) ? typeof value : value)),
  ]);
}

test('a taken address gets the same responses as a new one', async ({ testServer }) => {
  const owner = await testServer.account();
  expect(await probeAddress(testServer, owner.email)).toEqual(
    await probeAddress(testServer, 'new@example.org'),
  );
});

test('no code is issued for a taken address', async ({ testServer }) => {
  await probeAddress(testServer, (await testServer.account()).email);
  expect((await testServer.takeMail()).map((mail) => mail.text).join()).not.toMatch(/\d{6}/);
  expect(await testServer.sql('select * from email_codes')).toEqual([]);
});

test('the owner is told how to sign in, in their own language', async ({ testServer }) => {
  const owner = await testServer.account();
  await signUp(testServer, owner.email).expect(201);
  expect(await testServer.takeMail()).toMatchObject([
    {
      to: owner.email,
      subject: 'You already have a Tanawub account',
      text: expect.stringContaining('Forgot your password?'),
    },
  ]);
});

test('the owner’s password still opens the owner’s account', async ({ testServer }) => {
  const { id, email } = await testServer.account();
  for (let index = 0; index < 5; index++)
    await signUp(testServer, email, `password ${index}`).expect(201);
  const { body } = await testServer.guest.post('/auth/signin', { email, password: PASSWORD });
  expect(body.user.id).toBe(id);
});

test('an owner who signed up again by mistake recovers the first account by a reset', async ({
  testServer,
}) => {
  const { id, email } = await testServer.account();
  await signUp(testServer, email).expect(201);
  await testServer.takeMail();
  await testServer.guest.post('/auth/forgot', { email }).expect(204);
  const code = codeIn((await testServer.takeMail())[0]);
  await testServer.guest.post('/auth/reset', { email, code, password: OTHER_PASSWORD }).expect(200);
  expect(await testServer.sql('select id from users')).toEqual([{ id }]);
});

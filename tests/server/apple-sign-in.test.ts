import { expect } from 'vitest';
import { readAppleCredentials } from '@tanawub/server/config/apple';
import { createAppleRequest } from '../support/apple';
import { PASSWORD } from '../support/builders';
import { drainJobQueue } from '../support/database';
import { outcome, test } from '../support/server-test';

const signInWithApple = async (testServer, claims?) =>
  testServer.guest.post('/auth/apple', await createAppleRequest(testServer, claims));

test('a first sign-in creates a pending account with a confirmed address', async ({
  testServer,
}) => {
  const { body } = await signInWithApple(testServer, {
    sub: 'apple-1',
    email: 'Nadia@Example.org',
  });
  expect(body.user).toMatchObject({
    authId: 'apple-1',
    email: 'nadia@example.org',
    emailConfirmed: true,
    fullName: 'Nadia Mernissi',
    status: 'pending',
  });
});

test('the subject identifies the account when the address has changed', async ({ testServer }) => {
  const first = await signInWithApple(testServer);
  const second = await signInWithApple(testServer, { email: 'changed@example.org' });
  expect(second.body.user.id).toBe(first.body.user.id);
});

test('an existing confirmed account with the same address is signed in', async ({ testServer }) => {
  const account = await testServer.account();
  const { body } = await signInWithApple(testServer, { email: account.email });
  expect(body.user.id).toBe(account.id);
});

test('an unconfirmed account with the same address loses its password', async ({ testServer }) => {
  const { email } = await testServer.account({ emailConfirmed: false });
  await signInWithApple(testServer, { email });
  const response = await testServer.guest.post('/auth/signin', { email, password: PASSWORD });
  expect(outcome(response)).toBe('401 wrong_credentials');
});

test('an address that Apple has not verified opens no account', async ({ testServer }) => {
  const { email } = await testServer.account();
  const response = await signInWithApple(testServer, { email, email_verified: 'false' });
  expect(outcome(response)).toBe('400 apple_email_missing');
});

test.for([
  ['issuer', { iss: 'https://issuer.example.org' }],
  ['audience', { aud: 'org.example.other' }],
  ['expiry', { exp: 1_700_000_000 }],
  ['nonce', { nonce: 'another nonce' }],
])('a token with a wrong %s is refused', async ([, claims], { testServer }) => {
  expect(outcome(await signInWithApple(testServer, claims))).toBe('401 apple_token_invalid');
});

test('a token with a wrong signature is refused', async ({ testServer }) => {
  const request = await createAppleRequest(testServer);
  const [header, payload] = request.identityToken.split('.');
  const otherSignature = (await createAppleRequest(testServer)).identityToken.split('.')[2];
  const identityToken = [header, payload, otherSignature].join('.');
  const response = await testServer.guest.post('/auth/apple', { ...request, identityToken });
  expect(outcome(response)).toBe('401 apple_token_invalid');
});

test('a first sign-in with an invalid authorization code is refused', async ({ testServer }) => {
  const request = { ...(await createAppleRequest(testServer)), authorizationCode: 'invalid' };
  expect(outcome(await testServer.guest.post('/auth/apple', request))).toBe(
    '401 apple_token_invalid',
  );
});

test('deleting the account revokes the Apple refresh token', async ({ testServer }) => {
  const { body } = await signInWithApple(testServer);
  expect(testServer.apple.activeRefreshTokens.size).toBe(1);
  await testServer.as(body.token).delete('/account').expect(204);
  await drainJobQueue(testServer);
  expect(testServer.apple.activeRefreshTokens.size).toBe(0);
});

test('incomplete Apple settings name the missing ones', () => {
  expect(() =>
    readAppleCredentials({ APPLE_CLIENT_ID: 'org.tanawub.app', APPLE_KEY_ID: 'K' }),
  ).toThrow('missing APPLE_TEAM_ID, APPLE_PRIVATE_KEY_FILE');
});

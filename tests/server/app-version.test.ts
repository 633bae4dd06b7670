import { expect } from 'vitest';
import { readSettings } from '@tanawub/server/config/settings';
import { APP_VERSION_HEADER } from '@tanawub/shared/app-version';
import { outcome, test as serverTest } from '../support/server-test';

const test = serverTest.extend({ settings: { MIN_APP_VERSION: '1.9.2' } });

test.for([
  ['1.9.1', '426 update_required'],
  ['0.10.0', '426 update_required'],
  ['1.9.2', '200'],
  ['1.10.0', '200'],
])(
  'with MIN_APP_VERSION=1.9.2, version %s gets %s',
  async ([version, expected], { testServer }) => {
    expect(outcome(await testServer.guest.get('/news').set(APP_VERSION_HEADER, version))).toBe(
      expected,
    );
  },
);

test('a client that sends no version is served', async ({ testServer }) => {
  expect(outcome(await testServer.guest.get('/news'))).toBe('200');
});

test('an outdated app can sign out', async ({ groupFixture: { amina } }) => {
  await amina.post('/auth/signout').set(APP_VERSION_HEADER, '1.0.0').expect(204);
  expect(outcome(await amina.get('/account'))).toBe('401 signed_out');
});

test('a malformed MIN_APP_VERSION is refused', ({ testServer }) => {
  expect(() => readSettings({ ...testServer.environment, MIN_APP_VERSION: 'v2' })).toThrow(
    'MIN_APP_VERSION must be a version such as 1.1.0',
  );
});

import { describe, expect } from 'vitest';
import { isLoopbackPeer } from '@tanawub/server/middleware/proxy';
import { test } from '../support/server-test';

/** Returns how many requests have counted against the address that the server derives. */
async function countRequest(testServer, forwardedFor) {
  const { headers } = await testServer.guest
    .post('/auth/apple', {})
    .set('X-Forwarded-For', forwardedFor);
  return headers['ratelimit-limit'] - headers['ratelimit-remaining'];
}

test.for([
  ['127.0.0.1', 0, true],
  ['::1', 0, true],
  ['::ffff:127.0.0.1', 0, true],
  ['127.0.0.1', 1, false],
  ['10.0.0.2', 0, false],
  ['::ffff:203.0.113.7', 0, false],
  ['2001:db8::1', 0, false],
  [undefined, 0, false],
])('by default, trust in address %s at hop %i is %s', ([address, hopIndex, expected]) => {
  expect(isLoopbackPeer(address, hopIndex)).toBe(expected);
});

test('behind a loopback proxy, each client address has its own limit', async ({ testServer }) => {
  await countRequest(testServer, '203.0.113.1');
  expect(await countRequest(testServer, '203.0.113.2')).toBe(1);
});

test('only the address that the proxy appended counts', async ({ testServer }) => {
  await countRequest(testServer, '198.51.100.1, 203.0.113.1');
  expect(await countRequest(testServer, '198.51.100.2, 203.0.113.1')).toBe(2);
});

describe('TRUST_PROXY=0', () => {
  test.override({ settings: { TRUST_PROXY: '0' } });

  test('ignores X-Forwarded-For', async ({ testServer }) => {
    await countRequest(testServer, '203.0.113.1');
    expect(await countRequest(testServer, '203.0.113.2')).toBe(2);
  });
});

describe('TRUST_PROXY=2', () => {
  test.override({ settings: { TRUST_PROXY: '2' } });

  test('reads the address behind two proxies', async ({ testServer }) => {
    await countRequest(testServer, '198.51.100.1, 203.0.113.1');
    expect(await countRequest(testServer, '198.51.100.2, 203.0.113.1')).toBe(1);
  });
});

// A sign-up without a password passes the same limiters, and costs no password hash.
test.for([
  ['/auth/signup', 400],
  ['/auth/forgot', 204],
])(
  '2,000 people at one address are not limited on %s',
  { timeout: 300_000 },
  async ([path, status], { testServer }) => {
    const statuses = new Set();
    for (let index = 0; index < 2000; index++) {
      const response = await fetch(testServer.url + path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email: `resident${index}@example.org` }),
      });
      await response.arrayBuffer();
      statuses.add(response.status);
    }
    expect([...statuses]).toEqual([status]);
  },
);

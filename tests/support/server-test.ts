import { test as base } from 'vitest';
import { createTestServer } from './test-server';

export const test = base.extend({
  settings: {},
  async testServer({ settings }, provide) {
    const testServer = await createTestServer({ settings });
    await provide(testServer);
    await testServer.close();
  },
  groupFixture: async ({ testServer }, provide) => provide(await testServer.createGroupFixture()),
});

/** Uses one test server for all tests of a file. Each test must create its own data. */
export const sharedServerTest = base.extend({
  testServer: [
    async ({}, provide) => {
      const testServer = await createTestServer();
      await provide(testServer);
      await testServer.close();
    },
    { scope: 'file' },
  ],
});

/** A response as `409 shift_held`, or as its status alone when it is no API error. */
export const outcome = ({ status, body }) =>
  status < 400 ? String(status) : `${status} ${body.code}`;

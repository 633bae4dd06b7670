// Each test waits for a shutdown timeout. A server that never exits fails on the test's own.
import { once } from 'node:events';
import { truncate } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { getFileName } from '@tanawub/server/services/media/store';
import { DOCUMENT_MAX_BYTES } from '@tanawub/shared/media';
import { test } from '../support/fault-test';
import { imageKey } from '../support/publishing';
import { clientFor } from '../support/test-server';

test.override({ settings: { LOCK_TIMEOUT_MS: '600000' } });

test('SIGTERM ends the process during a stalled download', async ({
  testServer,
  groupFixture: { officer },
  startReleaseServer,
}) => {
  const key = await imageKey(officer);
  // The file must be larger than the socket buffers.
  const file = path.join(testServer.environment.MEDIA_DIR, getFileName(key, 'full'));
  await truncate(file, DOCUMENT_MAX_BYTES);
  const server = await startReleaseServer();
  const request = get(`${server.url}/media/${key}`, {
    headers: { authorization: `Bearer ${officer.session.token}` },
  });
  onTestFinished(() => request.destroy());
  const [unreadResponse] = await once(request, 'response');
  expect(unreadResponse.headers['content-length']).toBe(String(DOCUMENT_MAX_BYTES));

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('SIGTERM ends the process with status 1 during a query that hangs', async ({
  testServer,
  groupFixture: { aminaShift, officer },
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  const lockHolder = await testServer.context.db.$client.connect();
  await lockHolder.query('begin; select from groups for update');
  const requestError = clientFor(server.url, officer.session.token)
    .patch(`/shifts/${aminaShift.id}`, { location: 'Ward 2' })
    .catch((error) => error.code);
  const blockedQueries =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => testServer.sql(blockedQueries)).toHaveLength(1);

  const exitCode = await server.stop('SIGTERM');
  lockHolder.release(true);

  expect([exitCode, await requestError]).toEqual([1, 'ECONNRESET']);
});

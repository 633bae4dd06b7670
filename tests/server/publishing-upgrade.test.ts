import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createUpgradedServer, readReleaseFile } from '../support/release-fixture';
import { createTestServer } from '../support/test-server';

test('news that 1.0 stored has a version, and no event date or place', async () => {
  const testServer = await createUpgradedServer();
  onTestFinished(testServer.close);
  const [item] = (await testServer.guest.get('/news')).body.news;
  expect(item).toMatchObject({ version: 1, date: null, place: '' });
});

test.for([
  ['frees a suspended member’s seat in a future activity', 'suspended', '2099-01-01', 0],
  ['keeps a suspended member’s seat in a past activity', 'suspended', '2020-01-01', 1],
  ['keeps an active member’s seat', 'active', '2099-01-01', 1],
])('the upgrade %s', async ([_case, status, date, expectedCount]) => {
  async function restoreData({ DATABASE_URL }) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(readReleaseFile('server.sql').toString());
    await client.query("update public.users set status = $1 where role = 'member'", [status]);
    await client.query('update public.activities set date = $1', [date]);
    await client.end();
  }
  const testServer = await createTestServer({ restoreData });
  onTestFinished(testServer.close);
  expect(await testServer.sql('select 1 from registrations')).toHaveLength(expectedCount);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { askSwap, PASSWORD } from '../support/builders';
import { askForCard } from '../support/cards';
import { test } from '../support/fault-test';
import { clientFor } from '../support/test-server';

const POOL_SIZE = 12;
const FUTURE_DATE = '2045-03-14';

const getHealthStatus = async (server) => (await clientFor(server.url).get('/health')).status;

test('/health reports a database outage and the recovery', async ({
  proxy,
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  proxy.setAvailable(false);
  expect(await getHealthStatus(server)).toBe(503);
  proxy.setAvailable(true);
  await expect.poll(() => getHealthStatus(server)).toBe(200);
});

test('a database outage is not reported as an ended session', async ({
  groupFixture: { amina },
  proxy,
  startReleaseServer,
}) => {
  const client = clientFor((await startReleaseServer()).url, amina.session.token);
  proxy.setAvailable(false);
  expect((await client.get('/shifts')).status).toBe(500);
});

test('connections that fail at BEGIN do not exhaust the pool', async ({
  groupFixture: { aminaShift, officer },
  proxy,
  startReleaseServer,
}) => {
  const client = clientFor((await startReleaseServer()).url, officer.session.token);
  const editShift = () => client.patch(`/shifts/${aminaShift.id}`, { location: 'Ward 2' });
  proxy.dropOnStatement('begin');
  for (let attempt = 0; attempt < POOL_SIZE; attempt++) await editShift().expect(500);
  proxy.dropOnStatement(undefined);
  expect((await editShift()).status).toBe(200);
});

test('mail is sent again after the worker has failed to complete a job', async ({
  testServer,
  groupFixture: { amina, bilal, chaima },
  proxy,
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  const client = clientFor(server.url, amina.session.token);
  proxy.dropOnStatement('delete from "graphile_worker"');
  await askSwap(client, await testServer.shift(amina, FUTURE_DATE), bilal).expect(201);
  await expect.poll(() => server.output.join()).toContain('Failed to complete jobs');
  proxy.dropOnStatement(undefined);

  await askSwap(client, await testServer.shift(amina, FUTURE_DATE), chaima).expect(201);
  await expect.poll(() => testServer.mailbox.mails.map((mail) => mail.to)).toContain(chaima.email);
});

test('SIGTERM lets a running request finish before the process exits', async ({
  testServer,
  groupFixture: { aminaShift, officer },
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  const lockHolder = await testServer.context.db.$client.connect();
  await lockHolder.query('begin; select from groups for update');
  const responseStatus = clientFor(server.url, officer.session.token)
    .patch(`/shifts/${aminaShift.id}`, { location: 'Ward 2' })
    .then((response) => response.status);
  const blockedQueries =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => testServer.sql(blockedQueries)).toHaveLength(1);

  const exitCode = server.stop('SIGTERM');
  await sleep(300);
  lockHolder.release(true);
  expect([await responseStatus, await exitCode]).toEqual([200, 0]);
});

test('the log of failed queries holds no token, password, note or secret', async ({
  groupFixture: { amina, aminaShift, officer },
  proxy,
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  const card = (await askForCard(amina)).body;
  const memberClient = clientFor(server.url, amina.session.token);

  proxy.dropOnStatement('insert into "notes"');
  await memberClient.put(`/shifts/${aminaShift.id}/note`, { text: 'Private note' }).expect(500);
  proxy.dropOnStatement('insert into "users"');
  await memberClient
    .post('/auth/signup', { email: 'nadia@example.org', password: PASSWORD })
    .expect(500);
  proxy.dropOnStatement('update "cards"');
  await clientFor(server.url, officer.session.token).post(`/cards/${card.id}/approve`).expect(500);

  await expect
    .poll(() => server.output.filter((line) => line.includes('request failed')))
    .toHaveLength(3);
  const cardSecretPattern = '[0-9a-f]{64}';
  const privateValues = [
    amina.session.token,
    PASSWORD,
    'argon2id',
    'nadia@',
    'Private note',
    cardSecretPattern,
  ];
  expect(server.output.join('\n')).not.toMatch(new RegExp(privateValues.join('|')));
});

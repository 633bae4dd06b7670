// Two release servers run a random workload while one is killed and connections are dropped.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freeAbandonedJobs } from '@tanawub/server/jobs/worker';
import { getSwap } from '@tanawub/server/services/swaps/read';
import { groupBy } from '@tanawub/shared/collections';
import { formatSwapHeadline } from '@tanawub/shared/swap-headlines';
import { getRecipientIds } from '@tanawub/shared/swaps';
import { plusDays } from '@tanawub/shared/time';
import { drainJobQueue } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { publishActivity } from '../support/publishing';
import { spawnServer } from '../support/release-server';
import { createTestServer } from '../support/test-server';
import { createWorkload } from '../support/workload';

const OPERATION_COUNT = 1000;
const KILL_AT_OPERATION = 450;
const OPERATIONS_BETWEEN_DISCONNECTS = 100;
const CAPACITY = 3;
const RUN_TIMEOUT = 300_000;

const servers = [];
let testServer, proxy, workload;

const startReleaseServer = () =>
  spawnServer({ ...testServer.environment, DATABASE_URL: proxy.url });

const createMany = (count, createOne) =>
  Promise.all(Array.from({ length: count }, (_, index) => createOne(index)));

async function injectFault(operationNumber) {
  if (operationNumber % OPERATIONS_BETWEEN_DISCONNECTS === 0) proxy.dropConnections();
  if (operationNumber === KILL_AT_OPERATION) {
    await servers[0].stop('SIGKILL');
    servers[0] = await startReleaseServer();
  }
}

beforeAll(async () => {
  testServer = await createTestServer();
  await testServer.stopWorker();
  proxy = await startDatabaseProxy(testServer.environment.DATABASE_URL);
  servers.push(...(await createMany(2, startReleaseServer)));

  const group = await testServer.group();
  const officers = await createMany(2, testServer.officer);
  const members = await createMany(8, (index) => testServer.member(group, `Member ${index}`));
  const activities = await createMany(2, () =>
    publishActivity(officers[0], { date: '2045-01-01', capacity: CAPACITY }),
  );
  const shifts = await createMany(48, (index) =>
    testServer.shift(members[index % members.length], plusDays('2045-01-01', index)),
  );

  const randomValues = fc.sample(fc.nat(), { seed: 8, numRuns: 10_000, unbiased: true });
  workload = createWorkload({ servers, group, members, activities, randomValues });
  shifts.forEach(workload.recordAssignment);

  let startedCount = 0;
  await Promise.all(
    [...members, ...officers].map(async (user) => {
      while (startedCount < OPERATION_COUNT) {
        await injectFault(++startedCount);
        await workload.runRandomOperation(user);
      }
    }),
  );
}, RUN_TIMEOUT);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await proxy.close();
  await testServer.close();
});

test('the faults interrupted requests', () => {
  expect(workload.getRetryCount()).toBeGreaterThan(10);
});

test('the workload reached every final status of a swap', async () => {
  const rows = await testServer.sql('select distinct status from swaps');
  expect(rows.map((row) => row.status)).toEqual(
    expect.arrayContaining(['accepted', 'declined', 'cancelled', 'expired']),
  );
});

test('the workload reached every final status of an offer', async () => {
  const rows = await testServer.sql('select distinct status from offers');
  expect(rows.map((row) => row.status)).toEqual(
    expect.arrayContaining(['taken', 'withdrawn', 'expired']),
  );
});

test('every open offer has the current version of its shift', async () => {
  const outdatedOffers = await testServer.sql(`
    select offers.id from offers join shifts on shifts.id = shift_id
    where status = 'open' and version <> (shift ->> 'version')::int`);
  expect(outdatedOffers).toEqual([]);
});

test('every shift has the assignee of its last acknowledged operation', async () => {
  const byVersion = workload.acknowledged.assignments.toSorted((a, b) => a.version - b.version);
  const storedShifts = await testServer.sql(
    'select id, version, assignee_id as "assigneeId" from shifts',
  );
  expect(new Map(storedShifts.map((shift) => [shift.id, shift]))).toEqual(
    new Map(byVersion.map((assignment) => [assignment.id, assignment])),
  );
});

test('no version of a shift was acknowledged with two assignees', () => {
  const byVersion = groupBy(
    workload.acknowledged.assignments,
    ({ id, version }) => `${id} ${version}`,
  );
  const conflicts = [...byVersion.values()].filter(
    (assignments) => new Set(assignments.map((item) => item.assigneeId)).size > 1,
  );
  expect(conflicts).toEqual([]);
});

test('no shift is in two pending requests', async () => {
  const duplicates = await testServer.sql(`
    select shift_id from swaps, unnest(array[from_shift_id, to_shift_id]) as shift_id
    where status = 'pending' and shift_id is not null group by shift_id having count(*) > 1`);
  expect(duplicates).toEqual([]);
});

test('the stored registrations are the acknowledged ones', async () => {
  const rows = await testServer.sql(
    "select activity_id || ' ' || user_id as seat from registrations",
  );
  expect(new Set(rows.map((row) => row.seat))).toEqual(workload.acknowledged.seats);
});

test('no activity exceeds its capacity', async () => {
  const overbooked = await testServer.sql(
    'select activity_id from registrations group by 1 having count(*) > $1',
    [CAPACITY],
  );
  expect(overbooked).toEqual([]);
});

test('no step of a swap is notified twice', async () => {
  const duplicates = await testServer.sql(
    `select user_id, content->>'swapId', content->>'step' from notifications
     where content->>'type' = 'swap' group by 1, 2, 3 having count(*) > 1`,
  );
  expect(duplicates).toEqual([]);
});

test('the last step of every swap is e-mailed', { timeout: RUN_TIMEOUT }, async () => {
  // The jobs of the killed server are still locked. The test skips the three-minute timeout.
  await freeAbandonedJobs(testServer.context, 0);
  await drainJobQueue(testServer);
  const receivedMails = groupBy(
    testServer.mailbox.mails,
    ({ to, subject }) => `${to} ${subject.split(' · ')[0]}`,
  );
  const emailsById = new Map(
    (await testServer.sql('select * from users')).map((user) => [user.id, user.email]),
  );

  const missingMails = [];
  for (const { id } of await testServer.sql('select id from swaps')) {
    const swap = await getSwap(testServer.context, id);
    for (const userId of getRecipientIds(swap, swap.status)) {
      const title = formatSwapHeadline(swap, swap.status, { id: userId, locale: 'en' });
      const mailKey = `${emailsById.get(userId)} ${title}`;
      if (!receivedMails.get(mailKey)?.pop()) missingMails.push(mailKey);
    }
  }
  expect(missingMails).toEqual([]);
});

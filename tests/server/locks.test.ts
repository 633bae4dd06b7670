import pg from 'pg';
import { describe, expect, onTestFinished } from 'vitest';
import { createWaitQueue, QueueTimeoutError } from '@tanawub/server/db/wait-queue';
import { askSwap, swapShifts } from '../support/builders';
import { csv, importerFor } from '../support/imports';
import { outcome, test } from '../support/server-test';

const MORE_THAN_POOL_SIZE = 20;

/** Holds the locks of `statement` on a connection outside the pool. Returns their release. */
async function holdLock(testServer, statement, values?) {
  const client = new pg.Client(testServer.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.end();
}

const holdGroupLock = (testServer, group) =>
  holdLock(testServer, 'select from groups where id = $1 for no key update', [group.id]);

async function waitForBlockedQueries(testServer, count) {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => testServer.sql(query)).toHaveLength(count);
}

/** Starts an import that stalls inside its transaction until `resume` is called. */
async function startStalledImport(testServer, officer) {
  const group = await testServer.group('Importing group');
  const record = await testServer.record(group, 'Driss Amrani');
  const { preview, confirm } = importerFor(officer, group);
  const draft = await preview(csv('2027-03-14,08:00,20:00,Ward 2,Driss Amrani'));
  const resume = await holdLock(testServer, 'lock table import_templates in exclusive mode');
  const result = confirm(draft).then(outcome);
  await waitForBlockedQueries(testServer, 1);
  return { record, result, resume };
}

async function linkApplicant(testServer, officer, record) {
  const applicant = await testServer.createApplicant(record.fullName);
  return outcome(await officer.post(`/users/${applicant.id}/link`, { memberId: record.id }));
}

const startEdit = (officer, shift) =>
  officer.patch(`/shifts/${shift.id}`, { location: 'Ward 9' }).then(outcome);

describe('while a lock is held', () => {
  test.override({ settings: { LOCK_TIMEOUT_MS: '600000' } });

  test('a write that outlasts its account reports the deletion', async ({
    testServer,
    groupFixture: { amina, aminaShift },
  }) => {
    const release = await holdLock(testServer, 'lock table released_shifts');
    const save = amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Bed 4' }).then(outcome);
    await waitForBlockedQueries(testServer, 1);
    await amina.delete('/account').expect(204);
    await release();
    expect(await save).toBe('401 account_deleted');
  });

  test('a link that waits for an import does not block a swap in another group', async ({
    testServer,
    groupFixture: { officer, amina, aminaShift, bilal },
  }) => {
    const stalledImport = await startStalledImport(testServer, officer);
    const link = linkApplicant(testServer, officer, stalledImport.record);
    await waitForBlockedQueries(testServer, 2);

    await swapShifts(amina, aminaShift, bilal);

    await stalledImport.resume();
    expect(await Promise.all([stalledImport.result, link])).toEqual(['201', '200']);
  });

  test('the writes that wait for one group do not block a swap in another', async ({
    testServer,
    groupFixture: { officer, amina, aminaShift, bilal },
  }) => {
    const lockedFixture = await testServer.createGroupFixture();
    const releaseLock = await holdGroupLock(testServer, lockedFixture.group);
    const edits = Array.from({ length: MORE_THAN_POOL_SIZE }, () =>
      startEdit(officer, lockedFixture.aminaShift),
    );
    await waitForBlockedQueries(testServer, 1);

    await swapShifts(amina, aminaShift, bilal);

    await releaseLock();
    expect(new Set(await Promise.all(edits))).toEqual(new Set(['200']));
  });

  test('a write that waits for its group does not block a link', async ({
    testServer,
    groupFixture: { group, officer, aminaShift },
  }) => {
    const record = await testServer.record(await testServer.group('Group B'), 'Driss Amrani');
    const releaseLock = await holdGroupLock(testServer, group);
    const edit = startEdit(officer, aminaShift);
    await waitForBlockedQueries(testServer, 1);

    expect(await linkApplicant(testServer, officer, record)).toBe('200');

    await releaseLock();
    await edit;
  });

  test('writes that wait in many groups leave connections for reads', async ({
    testServer,
    groupFixture: { officer, amina },
  }) => {
    const shifts = [];
    for (let index = 0; index < MORE_THAN_POOL_SIZE; index++) {
      const record = await testServer.record(await testServer.group(`G${index}`), 'Driss Amrani');
      shifts.push(await testServer.shift(record, '2027-03-01'));
    }
    const releaseLock = await holdLock(testServer, 'select from groups for no key update');
    const edits = shifts.map((shift) => startEdit(officer, shift));
    await waitForBlockedQueries(testServer, 8);

    await amina.get('/shifts').expect(200);

    await releaseLock();
    expect(new Set(await Promise.all(edits))).toEqual(new Set(['200']));
  });
});

describe('after LOCK_TIMEOUT_MS', () => {
  test.override({ settings: { LOCK_TIMEOUT_MS: '1000' } });

  test('waiting writes get 503 and change nothing', async ({
    testServer,
    groupFixture: { group, amina, aminaShift, bilal },
  }) => {
    const releaseLock = await holdGroupLock(testServer, group);
    const responses = await Promise.all([1, 2, 3].map(() => askSwap(amina, aminaShift, bilal)));
    await releaseLock();

    expect(responses.map(outcome)).toEqual(Array(3).fill('503 server_busy'));
    expect(testServer.takeLogs()).toHaveLength(3);
    await askSwap(amina, aminaShift, bilal).expect(201);
  });

  test('a waiting import gets 503', async ({ testServer, groupFixture: { group, officer } }) => {
    const { preview, confirm } = importerFor(officer, group);
    const draft = await preview(csv('2027-03-14,08:00,20:00,Ward 2,Amina Benali'));
    const releaseLock = await holdGroupLock(testServer, group);
    const response = await confirm(draft);
    await releaseLock();

    expect(outcome(response)).toBe('503 server_busy');
    expect(testServer.takeLogs()).toHaveLength(1);
  });
});

describe('a wait queue', () => {
  test('never starts a task that timed out', async () => {
    const queue = createWaitQueue(1, 1);
    const startedTasks = [];
    let finishFirstTask;
    void queue.run('key', () => new Promise((resolve) => (finishFirstTask = resolve)));

    const lateTask = queue.run('key', async () => startedTasks.push('late'));
    await expect(lateTask).rejects.toThrow(QueueTimeoutError);
    finishFirstTask();
    await queue.run('key', async () => startedTasks.push('next'), 60_000);

    expect(startedTasks).toEqual(['next']);
  });

  test('continues after a task fails', async () => {
    const queue = createWaitQueue(1, 60_000);
    const failingTask = queue.run('key', () => Promise.reject(new Error('failed')));
    const nextTask = queue.run('key', async () => 'done');

    await expect(failingTask).rejects.toThrow('failed');
    expect(await nextTask).toBe('done');
  });
});

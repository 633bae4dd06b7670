import { expect, vi } from 'vitest';
import { CHANGE_CHANNEL, publishChanges } from '@tanawub/server/db/changes';
import { CHANGES_MAX_WAIT, changeTopics } from '@tanawub/shared/changes';
import { askSwap } from '../support/builders';
import { test } from '../support/fault-test';
import { offerShift } from '../support/offers';
import { publishDocument } from '../support/publishing';
import { outcome } from '../support/server-test';
import { clientFor } from '../support/test-server';

const POOL_SIZE = 12;

const getCursor = async (user) => (await user.get('/changes').expect(200)).body.cursor;
const poll = async (user, cursor) => user.get(`/changes?cursor=${cursor}`);
const pollTopics = async (user, cursor) => (await poll(user, cursor)).body.topics;

const publish = ({ context }, topics, audience) =>
  context.db.transaction(async (tx) => publishChanges(tx, topics, audience));

/** Starts a poll per user, and resolves with their pending responses once the server waits. */
async function startPolls({ context }, users) {
  const cursors = await Promise.all(users.map(getCursor));
  const subscribe = vi.spyOn(context.changeListener, 'subscribe');
  const responses = users.map((user, index) => poll(user, cursors[index]));
  await expect.poll(() => subscribe.mock.calls.length).toBeGreaterThanOrEqual(users.length);
  return responses;
}

/** Returns the topics that `operation` reports to `user`, without waiting if there are none. */
async function getReportedTopics(user, operation) {
  const cursor = await getCursor(user);
  await operation();
  return (await getCursor(user)) === cursor ? [] : pollTopics(user, cursor);
}

test('a request without a cursor returns only a cursor', async ({ groupFixture: { amina } }) => {
  expect((await amina.get('/changes')).body).toEqual({ cursor: expect.any(String) });
});

test('a waiting request returns when a swap request is committed', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const [response] = await startPolls(testServer, [bilal]);
  await askSwap(amina, aminaShift, bilal).expect(201);
  expect((await response).body).toEqual({
    cursor: await getCursor(bilal),
    topics: expect.arrayContaining(['swaps', 'notifications']),
  });
});

test('with no change, a request returns its cursor after the maximum wait', async ({
  groupFixture: { amina },
}) => {
  const cursor = await getCursor(amina);
  const startTime = performance.now();
  expect((await poll(amina, cursor)).body).toEqual({ cursor, topics: [] });
  expect(performance.now() - startTime).toBeGreaterThan(CHANGES_MAX_WAIT - 100);
});

test('a transaction that commits after a later one is still reported', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const cursor = await testServer.context.db.transaction(async (tx) => {
    publishChanges(tx, ['notes'], { userIds: [amina.id] });
    await publish(testServer, ['notes'], { userIds: [amina.id] });
    return getCursor(amina);
  });
  expect(await pollTopics(amina, cursor)).toEqual(['notes']);
});

test('a rollback reports nothing', async ({ testServer, groupFixture: { amina } }) => {
  const rollBack = () =>
    expect(
      testServer.context.db.transaction(async (tx) => {
        publishChanges(tx, ['notes'], { userIds: [amina.id] });
        tx.rollback();
      }),
    ).rejects.toThrow('Rollback');
  expect(await getReportedTopics(amina, rollBack)).toEqual([]);
});

test('transactions that publish in opposite orders do not deadlock', async ({
  testServer,
  groupFixture: { amina, bilal, chaima },
}) => {
  const userIds = [amina.id, bilal.id, chaima.id];
  const results = await Promise.allSettled(
    Array.from({ length: 100 }, (_, index) =>
      publish(testServer, ['notes'], { userIds: index % 2 ? userIds : userIds.toReversed() }),
    ),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('an unrecognized cursor reports every topic', async ({ groupFixture: { amina } }) => {
  expect(await pollTopics(amina, 'unrecognized')).toEqual(changeTopics);
});

test.for([
  ['its author', 'amina', ['notes']],
  ['no colleague', 'bilal', []],
])('a note is reported to %s', async ([, viewerName, expected], { groupFixture }) => {
  const { amina, aminaShift } = groupFixture;
  const saveNote = () => amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Keys' }).expect(200);
  expect(await getReportedTopics(groupFixture[viewerName], saveNote)).toEqual(expected);
});

test('an edit reports only the roster to a colleague', async ({
  groupFixture: { aminaShift, bilal, officer },
}) => {
  const cancelShift = () => officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  expect(await getReportedTopics(bilal, cancelShift)).toEqual(['roster']);
});

test('a response to a swap is reported to its author’s other phones', async ({
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const { body: swap } = await askSwap(amina, aminaShift, bilal).expect(201);
  const declineSwap = () => bilal.post(`/swaps/${swap.id}/decline`).expect(200);
  expect(await getReportedTopics(bilal, declineSwap)).toContain('swaps');
});

test('a new offer is reported to the group', async ({
  groupFixture: { amina, aminaShift, chaima },
}) => {
  expect(await getReportedTopics(chaima, () => offerShift(amina, aminaShift))).toContain('offers');
});

test.for([
  ['taken', ({ bilal }, id) => bilal.post(`/offers/${id}/take`)],
  ['withdrawn', ({ amina }, id) => amina.post(`/offers/${id}/withdraw`)],
  ['expired', ({ officer, aminaShift }) => officer.delete(`/shifts/${aminaShift.id}`)],
])('an offer that is %s is reported to the group', async ([, send], { groupFixture }) => {
  const { amina, aminaShift, chaima } = groupFixture;
  const { id } = await offerShift(amina, aminaShift);
  expect(await getReportedTopics(chaima, () => send(groupFixture, id))).toContain('offers');
});

test('a taken offer reports swaps to its owner', async ({
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const { id } = await offerShift(amina, aminaShift);
  expect(await getReportedTopics(amina, () => bilal.post(`/offers/${id}/take`))).toContain('swaps');
});

test('a document is reported to its group', async ({ groupFixture: { amina, group, officer } }) => {
  expect(await getReportedTopics(amina, () => publishDocument(officer, [group]))).toEqual([
    'documents',
  ]);
});

test('an edit in any group is reported to an officer', async ({
  groupFixture: { aminaShift, officer },
}) => {
  const cancelShift = () => officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  expect(await getReportedTopics(officer, cancelShift)).toEqual(['roster']);
});

test('a shift in another group is reported to its assignee', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const { id: groupId } = await testServer.group('Group B');
  const addShift = () => testServer.shift(amina, '2027-03-01', { groupId });
  expect(await getReportedTopics(amina, addShift)).toContain('roster');
});

test('an edit is not reported to another group', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const outsider = await testServer.member(await testServer.group('Group B'), 'Driss Alami');
  const addShift = () => testServer.shift(amina, '2027-03-01');
  expect(await getReportedTopics(outsider, addShift)).toEqual([]);
});

test('an edit is not reported to an applicant who claims the group', async ({
  testServer,
  groupFixture: { amina, group },
}) => {
  const applicant = await testServer.createApplicant('Driss Alami', group);
  const addShift = () => testServer.shift(amina, '2027-03-01');
  expect(await getReportedTopics(applicant, addShift)).toEqual([]);
});

test('linking an account reports every topic to its waiting request', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const applicant = await testServer.createApplicant('Driss Alami', group);
  const { id: memberId } = await testServer.record(group, 'Driss Alami');
  const [response] = await startPolls(testServer, [applicant]);
  await officer.post(`/users/${applicant.id}/link`, { memberId }).expect(200);
  expect((await response).body.topics).toEqual(changeTopics);
});

test.for([
  ['a suspension', ({ amina, officer }) => officer.post(`/users/${amina.id}/suspend`)],
  ['unlinking', ({ amina, officer }) => officer.post(`/users/${amina.id}/unlink`)],
  ['a promotion', ({ amina, officer }) => officer.post(`/users/${amina.id}/promote`)],
  ['a preference', ({ amina }) => amina.patch('/account', { locale: 'ar' })],
])('%s ends the wait with the account topic', async ([, send], { testServer, groupFixture }) => {
  const [response] = await startPolls(testServer, [groupFixture.amina]);
  await send(groupFixture).expect(200);
  expect((await response).body.topics).toContain('account');
});

test('deleting the account ends the wait with a 401', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const [response] = await startPolls(testServer, [amina]);
  await amina.delete('/account').expect(204);
  expect(outcome(await response)).toMatch(/^401/);
});

test('waiting requests hold no database connection', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  const responses = await startPolls(testServer, Array(3 * POOL_SIZE).fill(amina));
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  for (const { body } of await Promise.all(responses)) expect(body.topics).toContain('roster');
});

/** Starts a poll on `server`, and resolves with its pending response once the server waits. */
async function startRemotePoll(testServer, server, user) {
  const cursor = await getCursor(user);
  const lockHolder = await testServer.context.db.$client.connect();
  await lockHolder.query('begin; lock table topic_revisions');
  const response = poll(clientFor(server.url, user.session.token), cursor);
  const findBlockedReads = () =>
    testServer.sql(
      `select 1 from pg_stat_activity where datname = current_database()
       and wait_event_type = 'Lock' and query like 'select "audience_key"%'`,
    );
  await expect.poll(findBlockedReads).not.toEqual([]);
  // The second lock is granted only after the server has read the revisions.
  await lockHolder.query('commit; begin; lock table topic_revisions; commit');
  lockHolder.release();
  return { response };
}

test('a change on one server ends a wait on another', async ({
  testServer,
  groupFixture: { amina },
  startReleaseServer,
}) => {
  const { response } = await startRemotePoll(testServer, await startReleaseServer(), amina);
  await publish(testServer, ['notes'], { userIds: [amina.id] });
  expect((await response).body.topics).toEqual(['notes']);
});

test('a change made while the listener is disconnected ends the wait', async ({
  testServer,
  groupFixture: { amina },
  proxy,
  startReleaseServer,
}) => {
  const server = await startReleaseServer();
  const { response } = await startRemotePoll(testServer, server, amina);
  proxy.dropOnStatement(`listen ${CHANGE_CHANNEL}`);
  proxy.dropConnections();
  await expect.poll(() => server.output.join()).toContain('change listener disconnected');
  await publish(testServer, ['notes'], { userIds: [amina.id] });
  proxy.dropOnStatement(undefined);
  expect((await response).body.topics).toEqual(['notes']);
});

test(
  'SIGTERM releases a waiting request',
  { timeout: CHANGES_MAX_WAIT },
  async ({ testServer, groupFixture: { amina }, startReleaseServer }) => {
    const server = await startReleaseServer();
    const { response } = await startRemotePoll(testServer, server, amina);
    expect(await server.stop()).toBe(0);
    expect((await response).body.topics).toEqual([]);
  },
);

import { describe, expect } from 'vitest';
import { deleteExpiredNotifications } from '@tanawub/server/services/notifications/store';
import { remindUnansweredSwaps } from '@tanawub/server/services/swaps/reminders';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { DAY, HOUR } from '@tanawub/shared/time';
import { askSwap } from '../support/builders';
import { issueCard } from '../support/cards';
import { publishActivity } from '../support/publishing';
import { test } from '../support/server-test';

const getInbox = async (user, query = {}) =>
  (await user.get('/notifications').query(query).expect(200)).body;

const listNotifications = async (user, query?) => (await getInbox(user, query)).notifications;

const listSwapSteps = async (user) =>
  (await listNotifications(user, { type: 'swap' })).map(({ step }) => step);

/** Stores `count` roster notifications for the assignee of `shift`. */
async function editRepeatedly(officer, shift, count) {
  for (let index = 0; index < count; index++)
    await officer.patch(`/shifts/${shift.id}`, { location: `Ward ${index}` }).expect(200);
}

describe('swaps', () => {
  test('a request is described from the side of its recipient', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    const { body } = await askSwap(amina, aminaShift, bilal, bilalShift, { message: 'Please' });
    expect(await getInbox(bilal)).toMatchObject({
      unreadCount: 1,
      notifications: [
        {
          type: 'swap',
          step: 'pending',
          swapId: body.id,
          incoming: true,
          otherName: 'Amina Benali',
          gives: { id: bilalShift.id, date: '2027-02-18' },
          takes: { id: aminaShift.id, date: '2027-02-15' },
          message: 'Please',
          readAt: null,
        },
      ],
    });
  });

  test.for([
    { action: 'accept', actor: 'bilal', expected: [['accepted'], ['pending'], []] },
    { action: 'decline', actor: 'bilal', expected: [['declined'], ['pending'], []] },
    { action: 'cancel', actor: 'amina', expected: [[], ['cancelled', 'pending'], []] },
  ])(
    'a repeated $action notifies the other party once',
    async ({ action, actor, expected }, { groupFixture }) => {
      const { amina, aminaShift, bilal, chaima } = groupFixture;
      const { body } = await askSwap(amina, aminaShift, bilal);
      await groupFixture[actor].post(`/swaps/${body.id}/${action}`).expect(200);
      await groupFixture[actor].post(`/swaps/${body.id}/${action}`).expect(200);
      expect(await Promise.all([amina, bilal, chaima].map(listSwapSteps))).toEqual(expected);
    },
  );

  test('a response marks the request as read', async ({
    groupFixture: { amina, aminaShift, bilal, chaima, chaimaShift },
  }) => {
    const { body } = await askSwap(amina, aminaShift, bilal);
    await askSwap(chaima, chaimaShift, bilal);
    await bilal.post(`/swaps/${body.id}/accept`).expect(200);
    expect(await listNotifications(bilal, { unread: true })).toMatchObject([
      { otherName: chaima.fullName },
    ]);
  });

  test('an expiry notifies both parties', async ({
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal);
    await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
    expect(await listSwapSteps(amina)).toEqual(['expired']);
    expect(await listSwapSteps(bilal)).toEqual(['expired', 'pending']);
  });

  test('an unanswered request reminds its recipient once, after a day', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await askSwap(amina, aminaShift, bilal);
    testServer.advance(23 * HOUR);
    await remindUnansweredSwaps(testServer.context);
    expect(await listSwapSteps(bilal)).toEqual(['pending']);

    testServer.advance(HOUR);
    await Promise.all([1, 2, 3].map(() => remindUnansweredSwaps(testServer.context)));
    testServer.advance(DAY);
    await remindUnansweredSwaps(testServer.context);
    expect(await listSwapSteps(bilal)).toEqual(['reminder', 'pending']);
    expect(await listSwapSteps(amina)).toEqual([]);
  });

  test('a request that can no longer be accepted has no reminder', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal);
    await officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' }).expect(200);
    testServer.advance(DAY);
    await remindUnansweredSwaps(testServer.context);
    expect(await listSwapSteps(bilal)).toEqual(['pending']);
  });

  test('the message of a deleted account is erased', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await askSwap(amina, aminaShift, bilal, undefined, { message: 'Private' });
    await amina.delete('/account').expect(204);
    expect(await listNotifications(bilal)).toMatchObject([
      { step: 'cancelled', message: '' },
      { step: 'pending', message: '' },
    ]);
  });
});

test('an edited shift is reported with its values before and after', async ({
  groupFixture: { amina, aminaShift, officer },
}) => {
  await officer.patch(`/shifts/${aminaShift.id}`, { date: '2027-02-16' }).expect(200);
  const before = { date: '2027-02-15', start: '08:00', end: '20:00', location: 'Emergency' };
  const [notification] = await listNotifications(amina);
  expect(notification.changes).toEqual([
    { shiftId: aminaShift.id, before, after: { ...before, date: '2027-02-16' } },
  ]);
});

test('a cancelled shift is told apart from a reassigned one', async ({
  groupFixture: { amina, aminaShift, bilal, officer },
}) => {
  await officer.patch(`/shifts/${aminaShift.id}`, { assigneeId: bilal.memberId }).expect(200);
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  const [reassignment] = await listNotifications(amina);
  const [cancellation] = await listNotifications(bilal);
  expect(reassignment.changes[0].isCancelled).toBeUndefined();
  expect(cancellation.changes[0].isCancelled).toBe(true);
});

test('a repeated move to another group is reported once', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  const move = { memberIds: [amina.memberId], groupId: (await testServer.group('Group B')).id };
  await officer.post('/members/move', move).expect(204);
  await officer.post('/members/move', move).expect(204);
  expect(await listNotifications(amina)).toMatchObject([
    { type: 'group', before: { name: 'Group A' }, after: { name: 'Group B' } },
  ]);
});

test('an approved card is reported with its expiry', async ({
  groupFixture: { amina, officer },
}) => {
  await issueCard(amina, officer);
  expect(await listNotifications(amina)).toMatchObject([
    { type: 'card', status: 'active', validUntil: '2027-08-31' },
  ]);
});

describe('activities', () => {
  const activityTest = test.extend({
    async activity({ groupFixture: { amina, officer } }, provide) {
      const activity = await publishActivity(officer, { date: '2027-03-01' });
      await amina.post(`/activities/${activity.id}/register`).expect(200);
      await provide(activity);
    },
  });

  activityTest(
    'a move notifies the registered members alone',
    async ({ activity, groupFixture: { amina, bilal, officer } }) => {
      await officer
        .put(`/activities/${activity.id}`, { ...activity, date: '2027-03-02' })
        .expect(200);
      expect(await listNotifications(amina)).toMatchObject([
        { activityId: activity.id, before: { date: '2027-03-01' }, after: { date: '2027-03-02' } },
      ]);
      expect(await listNotifications(bilal)).toEqual([]);
    },
  );

  activityTest('a removal is reported', async ({ activity, groupFixture: { amina, officer } }) => {
    await officer.delete(`/activities/${activity.id}`).expect(204);
    expect(await listNotifications(amina)).toMatchObject([{ title: activity.title, after: null }]);
  });

  activityTest(
    'a new capacity notifies nobody',
    async ({ activity, groupFixture: { amina, officer } }) => {
      await officer.put(`/activities/${activity.id}`, { ...activity, capacity: 99 }).expect(200);
      expect(await listNotifications(amina)).toEqual([]);
    },
  );

  activityTest(
    'removing a past activity notifies nobody',
    async ({ testServer, activity, groupFixture: { amina, officer } }) => {
      testServer.setTime('2027-03-05T00:00:00Z');
      await officer.delete(`/activities/${activity.id}`).expect(204);
      expect(await listNotifications(amina)).toEqual([]);
    },
  );
});

describe('the inbox', () => {
  test('is paged, newest first', async ({ groupFixture: { amina, aminaShift, officer } }) => {
    await editRepeatedly(officer, aminaShift, PAGE_SIZE + 1);
    const firstPage = await getInbox(amina);
    expect(firstPage.unreadCount).toBe(PAGE_SIZE + 1);
    expect(firstPage.notifications).toHaveLength(PAGE_SIZE);
    expect(firstPage.notifications[0].changes[0].after.location).toBe(`Ward ${PAGE_SIZE}`);
    expect(await listNotifications(amina, { offset: PAGE_SIZE })).toMatchObject([
      { changes: [{ after: { location: 'Ward 0' } }] },
    ]);
  });

  test('marks the given ids as read', async ({ groupFixture: { amina, aminaShift, officer } }) => {
    await editRepeatedly(officer, aminaShift, 2);
    const [newer, older] = await listNotifications(amina);
    await amina.post('/notifications/read', { ids: [newer.id] }).expect(204);
    expect(await getInbox(amina, { unread: true })).toEqual({
      notifications: [older],
      unreadCount: 1,
    });
  });

  test('marks nothing for an empty list of ids', async ({
    groupFixture: { amina, aminaShift, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 1);
    await amina.post('/notifications/read', { ids: [] }).expect(204);
    expect((await getInbox(amina)).unreadCount).toBe(1);
  });

  test('leaves unread what arrived after throughId', async ({
    groupFixture: { amina, aminaShift, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 3);
    const [unseen, newestSeen] = await listNotifications(amina);
    await amina.post('/notifications/read', { throughId: newestSeen.id }).expect(204);
    expect(await listNotifications(amina, { unread: true })).toEqual([unseen]);
  });

  test('marks everything without a selection', async ({
    groupFixture: { amina, aminaShift, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 2);
    await amina.post('/notifications/read').expect(204);
    expect((await getInbox(amina)).unreadCount).toBe(0);
  });

  test('cannot be marked by another user', async ({
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 1);
    const [{ id }] = await listNotifications(amina);
    for (const selection of [{ ids: [id] }, { throughId: id }, {}])
      await bilal.post('/notifications/read', selection).expect(204);
    expect((await getInbox(amina)).unreadCount).toBe(1);
  });

  test('is filled although the Notifications switch is off', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await bilal.patch('/account', { pushEnabled: false }).expect(200);
    await askSwap(amina, aminaShift, bilal);
    expect(await listSwapSteps(bilal)).toEqual(['pending']);
  });

  test('of a suspended account shows only the decisions about it', async ({
    groupFixture: { amina, aminaShift, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 1);
    await officer.post(`/users/${amina.id}/suspend`).expect(200);
    expect(await getInbox(amina)).toMatchObject({
      notifications: [{ event: 'suspended' }],
      unreadCount: 1,
    });
  });

  test('keeps nothing of a record that the account was unlinked from', async ({
    testServer,
    groupFixture: { amina, aminaShift, group, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 1);
    await officer.post(`/users/${amina.id}/unlink`).expect(200);
    const { id: memberId } = await testServer.record(group, 'Amina Bennani');
    await officer.post(`/users/${amina.id}/link`, { memberId }).expect(200);
    expect(await listNotifications(amina)).toMatchObject([{ event: 'verified' }]);
  });

  test('drops notifications after 90 days', async ({
    testServer,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    await editRepeatedly(officer, aminaShift, 1);
    testServer.advance(2 * DAY);
    await issueCard(amina, officer);
    testServer.advance(89 * DAY);
    await deleteExpiredNotifications(testServer.context);
    expect(await listNotifications(amina)).toMatchObject([{ type: 'card' }]);
  });
});

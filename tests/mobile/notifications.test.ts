import { expect } from 'vitest';
import { storeNotifications } from '@tanawub/server/services/notifications/store';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { createInboxQuery, markRead } from '@/lib/notifications';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

const fetchInbox = (app) => app.queries.fetchQuery({ ...createInboxQuery(app), staleTime: 0 });

function storeCardNotifications({ context }, user, count) {
  const notification = { userId: user.id, content: { type: 'card', status: 'revoked' } };
  return context.db.transaction((tx) =>
    storeNotifications({ tx, now: context.clock().toISOString() }, Array(count).fill(notification)),
  );
}

test('an unknown type is skipped, and paging continues', async ({
  testServer,
  groupFixture: { amina },
}) => {
  await storeCardNotifications(testServer, amina, PAGE_SIZE);
  await testServer.takeMail();
  await testServer.sql(`update notifications set content = '{"type":"future"}' where sequence = 1`);
  const page = await fetchInbox(await nodePhone(testServer.url).start(amina));
  expect(page.notifications).toHaveLength(PAGE_SIZE - 1);
  expect(page.hasMore).toBe(true);
});

test('an unread roster change is found beyond the first page', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  await storeCardNotifications(testServer, amina, PAGE_SIZE);
  const page = await fetchInbox(await nodePhone(testServer.url).start(amina));
  expect(page.unreadRosterNotifications).toMatchObject([{ changes: [{ shiftId: aminaShift.id }] }]);
});

test('marking all offline leaves unread what the phone had not received', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await storeCardNotifications(testServer, amina, 2);
  const phone = nodePhone(testServer.url);
  const app = await phone.start(amina);
  const [newest] = (await fetchInbox(app)).notifications;
  phone.network = networks.cut;
  markRead(app, { throughId: newest.id, createdAt: newest.createdAt });
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);

  phone.network = networks.good;
  expect(await fetchInbox(await phone.start())).toMatchObject({
    unreadCount: 1,
    notifications: [{ type: 'roster', readAt: null }, {}, {}],
  });
});

import { expect } from 'vitest';
import { storeNotifications } from '@tanawub/server/services/notifications/store';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { refreshInBackground } from '@/lib/background';
import { createInboxQuery, markRead } from '@/lib/notifications';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

const fetchInbox = (app) => app.queries.fetchQuery({ ...createInboxQuery(app), staleTime: 0 });

const readStoredInbox = (app) => createInboxQuery(app).initialData();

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

test('the background task stores the inbox with the roster', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  const phone = nodePhone(testServer.url);
  await phone.start(amina);
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  await refreshInBackground(phone.ports());
  expect(readStoredInbox(await phone.start())).toMatchObject({ unreadCount: 1 });
});

test('a mark stays applied when the fetch after it fails', async ({
  testServer,
  groupFixture: { amina },
}) => {
  await storeCardNotifications(testServer, amina, 1);
  const phone = nodePhone(testServer.url);
  const app = await phone.start(amina);
  const [{ id }] = (await fetchInbox(app)).notifications;
  phone.network = (request, send) => (request.method === 'get' ? networks.cut() : send(request));
  markRead(app, { ids: [id] });
  await expect(fetchInbox(app)).rejects.toThrow();
  expect(readStoredInbox(await phone.start())).toMatchObject({ unreadCount: 0 });
});

test('marking a notification beyond the first page lowers the count at once', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  await storeCardNotifications(testServer, amina, PAGE_SIZE);
  const app = await nodePhone(testServer.url).start(amina);
  const [{ id }] = (await fetchInbox(app)).unreadRosterNotifications;
  markRead(app, { ids: [id] });
  expect(readStoredInbox(app).unreadCount).toBe(PAGE_SIZE);
});

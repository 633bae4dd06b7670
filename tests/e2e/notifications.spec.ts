import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';
import { publishActivity } from '../support/publishing';

const getUnreadCount = async (user) => (await user.get('/notifications')).body.unreadCount;

/** Moves one shift of Amina, cancels another and adds a third. */
async function changeThreeShifts(testServer, { amina, aminaShift, group, officer }) {
  const cancelledShift = await testServer.shift(amina, '2027-02-25');
  await officer.patch(`/shifts/${aminaShift.id}`, { date: '2027-02-16' }).expect(200);
  await officer.delete(`/shifts/${cancelledShift.id}`).expect(204);
  const newShift = { date: '2027-02-10', start: '20:00', end: '08:00', location: 'Ward 3' };
  await officer
    .post('/shifts', { ...newShift, groupId: group.id, assigneeId: amina.memberId })
    .expect(201);
}

test('Roster counts and marks the changes until they are dismissed', async ({
  testServer,
  groupFixture,
  openPhone,
}) => {
  await changeThreeShifts(testServer, groupFixture);
  const phone = await openPhone(groupFixture.amina);
  await expect(phone.text('3 changes to your shifts')).toBeVisible();
  await expect(phone.all('shift-row')).toContainText([/New/, /Changed/]);

  await phone.tap('Mark as seen');
  await expect(phone.text('3 changes to your shifts')).toBeHidden();
  await expect(phone.all('shift-row').filter({ hasText: /New|Changed/ })).toHaveCount(0);
  await expect.poll(() => getUnreadCount(groupFixture.amina)).toBe(0);
});

test('a change shows its values before and after, and opens its shift', async ({
  testServer,
  groupFixture,
  openPhone,
}) => {
  await changeThreeShifts(testServer, groupFixture);
  const phone = await openPhone(groupFixture.amina);
  await phone.tap('Notifications, 3 unread');
  await phone
    .all('shift-change')
    .filter({ hasText: /Mon 15 Feb.*Tue 16 Feb/ })
    .click();
  await expect(phone.text('Tuesday 16 February')).toBeVisible();
  await expect.poll(() => getUnreadCount(groupFixture.amina)).toBe(2);
});

test('a cancelled shift is labelled so, under the name of its group', async ({
  groupFixture: { amina, aminaShift, officer },
  openPhone,
}) => {
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  const phone = await openPhone(amina);
  await phone.tap('Notifications, 1 unread');
  await expect(phone.all('notification')).toContainText(/Group A.*No shift.*Cancelled/);
});

test('a declined request raises the badge, and opens in Outgoing', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  const { body } = await askSwap(amina, aminaShift, bilal, undefined, { message: 'On a course' });
  await bilal.post(`/swaps/${body.id}/decline`).expect(200);
  const phone = await openPhone(amina);
  await phone.tap('Notifications, 1 unread');
  await phone.tap('Bilal Toumi declined your request');
  await expect(phone.tab('Outgoing')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.all('swap')).toContainText(/Declined.*15 Feb.*On a course/);
});

test('a request opens in its own list after the other list was chosen', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal).expect(201);
  const phone = await openPhone(bilal);
  for (let visit = 0; visit < 2; visit++) {
    await phone.tap('Notifications');
    await phone.tap('Amina Benali asks you to take a shift');
    await expect(phone.button('Accept')).toBeVisible();
    await phone.tab('Outgoing').click();
  }
});

test('a declined request offers to ask someone else', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  const { body } = await askSwap(amina, aminaShift, bilal);
  await bilal.post(`/swaps/${body.id}/decline`).expect(200);
  const phone = await openPhone(amina);
  await phone.tap('Notifications');
  await phone.tap('Ask someone else');
  await expect(phone.page.getByRole('heading', { name: 'Request swap' })).toBeVisible();
});

test('a moved activity opens from its notification', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer);
  await amina.post(`/activities/${activity.id}/register`).expect(200);
  await officer.put(`/activities/${activity.id}`, { ...activity, place: 'Hall Z' }).expect(200);
  const phone = await openPhone(amina);
  await phone.tap('Notifications');
  await phone.tap('has moved');
  await expect(phone.button('Unregister')).toBeVisible();
});

test('a removed activity opens the list of activities', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer);
  await amina.post(`/activities/${activity.id}/register`).expect(200);
  await officer.delete(`/activities/${activity.id}`).expect(204);
  const phone = await openPhone(amina);
  await phone.tap('Notifications');
  await phone.all('notification').click();
  await expect(phone.tab('Activities')).toHaveAttribute('aria-selected', 'true');
});

test('the inbox is read and marked offline, and the marks follow after a restart', async ({
  testServer,
  groupFixture,
  openPhone,
}) => {
  await changeThreeShifts(testServer, groupFixture);
  const phone = await openPhone(groupFixture.amina);
  await phone.button('Notifications, 3 unread').waitFor();
  await phone.cutNetwork();
  await phone.tap('Notifications');
  await phone.tap('Mark all read');
  await phone.page.reload();

  await phone.tap(/^Notifications$/);
  await expect(phone.all('notification')).toHaveCount(3);
  await phone.restoreNetwork();
  await expect.poll(() => getUnreadCount(groupFixture.amina)).toBe(0);
});

test('Home shows the next shift, and opens it', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-10', { start: '20:00', end: '08:00' });
  const phone = await openPhone(amina);
  await phone.tab('Home').click();
  await expect(phone.all('next-shift')).toContainText(/Tonight.*20:00–08:00.*Next shift/);
  await phone.all('next-shift').click();
  await expect(phone.text('Shift detail')).toBeVisible();
});

test('Home shows a running shift before the next one', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-10', { location: 'Ward 3' });
  const phone = await openPhone(amina);
  await phone.tab('Home').click();
  await expect(phone.all('next-shift')).toContainText('Current shift · Ward 3');
});

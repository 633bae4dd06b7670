import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';

const raisedOn = (phone) => async () =>
  (await phone.standIn('tray'))?.notices.map(({ title }) => title);

async function requestSwap({ all, tap, radio, field }) {
  await all('shift-row').first().click();
  await tap('Request swap');
  await tap('Choose a colleague');
  await radio('Bilal').click();
  await radio('Thu 18 Feb').click();
  await field('Message').fill('I am on a course');
  await tap('Send the request');
}

test('a request reaches a locked phone, and accepting exchanges the shifts @check-04', async ({
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const [hers, his] = await Promise.all([openPhone(amina), openPhone(bilal)]);
  await his.setVisible(false);
  await requestSwap(hers);
  await expect(hers.all('swap')).toContainText('Pending');
  await expect.poll(raisedOn(his)).toEqual(['Amina Benali asks you for a swap']);

  await his.setVisible(true);
  await expect(his.tab('Swaps')).toContainText('1');
  await his.tab('Swaps').click();
  await expect(his.all('swap')).toContainText(
    /You giveThu 18 Feb.*You takeMon 15 Feb.*I am on a course/,
  );
  await his.tap('Accept');

  await expect.poll(raisedOn(hers)).toEqual(['Bilal Toumi accepted your request']);
  await expect(hers.all('swap')).toContainText('Accepted');
  for (const [phone, place] of [
    [hers, 'Intensive care'],
    [his, 'Emergency'],
  ]) {
    await phone.tab('Roster').click();
    await expect(phone.all('shift-row')).toContainText(place);
  }
});

test('a closed app is reached by e-mail @check-04', async ({
  testServer,
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const [hers, his] = await Promise.all([openPhone(amina), openPhone(bilal)]);
  await his.page.close();
  await requestSwap(hers);
  await expect
    .poll(() => testServer.mailbox.mails)
    .toMatchObject([
      { to: bilal.email, subject: expect.stringContaining('Amina Benali asks you for a swap') },
    ]);
});

test('accepting after an officer’s edit swaps nothing @check-05', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal, bilalShift);
  const { tab, tap, text, all } = await openPhone(bilal);
  await tab('Swaps').click();
  await officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' });
  await tap('Accept');
  await expect(text('Shift changed, request expired')).toBeVisible();
  await expect(all('swap')).toContainText('Expired');
  await tab('Roster').click();
  await expect(all('shift-row')).toContainText('Intensive care');
});

test('both people are warned of an overlap, which does not block', async ({
  testServer,
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  await testServer.shift(bilal, '2027-02-15', { start: '14:00' });
  const [hers, his] = await Promise.all([openPhone(amina), openPhone(bilal)]);
  await hers.all('shift-row').click();
  await hers.tap('Request swap');
  await hers.tap('Choose a colleague');
  await expect(hers.radio('Chaïma')).toContainText('Free');
  await hers.radio(/Bilal.*Already on duty/).click();
  await expect(hers.text('Bilal Toumi is already on duty then.')).toBeVisible();
  await hers.tap('Send the request');

  await his.tab('Swaps').click();
  await expect(his.text('This overlaps another of your shifts.')).toBeVisible();
  await hers.tap('Cancel request');
  await expect(his.all('swap')).toContainText('Cancelled');
});

test('tapping a notification in the panel opens Swaps', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  const { tap, all, page } = await openPhone(bilal, { viewport: { width: 1200, height: 900 } });
  await tap('Settings');
  await askSwap(amina, aminaShift, bilal);
  await tap(/^Tap$/);
  await tap('Decline');
  await expect(all('swap')).toContainText('Declined');
  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText(
    'asks you to take a shift',
  );
});

test('a request whose response is lost is sent once and reported as sent', async ({
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const phone = await openPhone(amina);
  await phone.dropNextResponse('POST');
  await requestSwap(phone);
  await expect(phone.all('swap')).toContainText('Pending');
  expect((await bilal.get('/swaps')).body.swaps).toHaveLength(1);
});

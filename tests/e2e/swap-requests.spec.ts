import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';

const MESSAGE = { message: 'I am on a course' };

const listSwaps = async (viewer) => (await viewer.get('/swaps')).body.swaps;

async function openRequestSwap({ all, tap }) {
  await all('shift-row').first().click();
  await tap('Request swap');
}

async function sendRequest({ tap, text }) {
  await tap('Send the request');
  await text('Request sent').waitFor();
}

test('the best exchange opens a filled-in request', async ({
  groupFixture: { amina, chaima, chaimaShift },
  openPhone,
}) => {
  const phone = await openPhone(amina);
  await openRequestSwap(phone);
  await expect(phone.all('suggestion')).toContainText(['Chaïma Ferhat', 'Bilal Toumi']);
  await phone.all('suggestion').first().click();
  await sendRequest(phone);
  expect(await listSwaps(chaima)).toMatchObject([{ toShiftId: chaimaShift.id }]);
});

test('asking someone else leaves out who declined, and keeps the message', async ({
  groupFixture: { amina, aminaShift, chaima },
  openPhone,
}) => {
  const { body } = await askSwap(amina, aminaShift, chaima, undefined, MESSAGE);
  await chaima.post(`/swaps/${body.id}/decline`);
  const { tab, tap, all, field } = await openPhone(amina);
  await tab('Swaps').click();
  await tab('Outgoing').click();
  await tap('Ask someone else');
  await expect(all('suggestion')).toContainText('Bilal Toumi');
  await all('suggestion').click();
  await expect(field('Message')).toHaveValue(MESSAGE.message);
});

test('asking someone else cancels the unanswered request', async ({
  groupFixture: { amina, aminaShift, bilal, chaima },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal, undefined, MESSAGE);
  const phone = await openPhone(amina);
  await phone.tab('Swaps').click();
  await phone.tab('Outgoing').click();
  await phone.tap('Ask someone else');
  await phone.all('suggestion').first().click();
  await sendRequest(phone);
  expect(await listSwaps(amina)).toMatchObject([
    { toUserId: chaima.id, status: 'pending', ...MESSAGE },
    { toUserId: bilal.id, status: 'cancelled' },
  ]);
});

test('asking someone else leaves out who has not answered', async ({
  groupFixture: { amina, aminaShift, chaima, chaimaShift },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, chaima, chaimaShift);
  const { tab, tap, all } = await openPhone(amina);
  await tab('Swaps').click();
  await tab('Outgoing').click();
  await tap('Ask someone else');
  await expect(all('suggestion')).toHaveText([/Bilal Toumi/]);
});

test('the second tap of a double tap on a suggestion sends nothing', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, { before: (newPage) => newPage.clock.install() });
  const { page, all, button } = phone;
  await openRequestSwap(phone);
  await all('suggestion').first().waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await all('suggestion').first().click();
  await button('Send the request').click({ force: true });
  await page.clock.resume();

  await phone.field('Message').fill(MESSAGE.message);
  await sendRequest(phone);
  expect(await listSwaps(amina)).toMatchObject([MESSAGE]);
});

test('a return shift in another request cannot be selected', async ({
  groupFixture: { amina, bilal, bilalShift, chaima },
  openPhone,
}) => {
  await askSwap(bilal, bilalShift, chaima);
  const phone = await openPhone(amina);
  await openRequestSwap(phone);
  await phone.tap('Choose a colleague');
  await phone.radio('Bilal').click();
  await expect(phone.radio(/Thu 18 Feb.*In another request/)).toBeDisabled();
});

test('namesakes are told apart', async ({
  testServer,
  groupFixture: { group, amina },
  openPhone,
}) => {
  const { memberId } = await testServer.member(group, 'Bilal Toumi');
  await testServer.sql("update members set member_number = '24-001' where id = $1", [memberId]);
  const phone = await openPhone(amina);
  await openRequestSwap(phone);
  await phone.tap('Choose a colleague');
  await expect(phone.radio(/Bilal Toumi.*24-001/)).toBeVisible();
  await expect(phone.radio(/Bilal Toumi.*on duty 18 Feb/)).toBeVisible();
});

test('a member whose shift is reassigned is told so, and is not her own colleague', async ({
  groupFixture: { amina, aminaShift, bilal, officer },
  openPhone,
}) => {
  const phone = await openPhone(amina);
  await openRequestSwap(phone);
  await phone.tap('Choose a colleague');
  await officer.patch(`/shifts/${aminaShift.id}`, { assigneeId: bilal.memberId });
  await expect(phone.text('This shift is no longer yours')).toBeVisible();
  await expect(phone.radio('Amina')).toBeHidden();
});

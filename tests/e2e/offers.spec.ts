import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';
import { offerShift } from '../support/offers';

test('a shift is offered in three taps, and a colleague takes it', async ({
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const [owner, taker] = await Promise.all([openPhone(amina), openPhone(bilal)]);
  await owner.all('shift-row').click();
  await owner.tap('Request swap');
  await owner.tap('Offer it to the group');
  await owner.tap('Send the offer');
  await expect(owner.all('offer')).toContainText(/Open.*2 colleagues are free/);

  await taker.tap('Notifications, 1 unread');
  await taker.tap(/Amina Benali offers a shift.*You are free/);
  await taker.tap('Take it');
  await taker.tap('Take the shift');
  await expect(taker.all('offer')).toContainText('15 Feb is now yours');
  await expect(owner.all('offer')).toContainText(/Taken.*Bilal Toumi/);
});

test('the confirmation warns of a short rest', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  await testServer.shift(bilal, '2027-02-14', { start: '14:00', end: '23:00' });
  await offerShift(amina, aminaShift);
  const { page, tab, tap } = await openPhone(bilal);
  await tab('Swaps').click();
  await tap('Take it');
  await expect(page.getByRole('dialog')).toContainText(/You would rest only 9\sh/);
});

test('a slower taker reads "Already taken"', async ({
  groupFixture: { amina, aminaShift, bilal, chaima },
  openPhone,
}) => {
  const { id } = await offerShift(amina, aminaShift);
  const { tab, tap, all } = await openPhone(bilal, {
    before: (page) => page.route('**/changes?*', () => {}),
  });
  await tab('Swaps').click();
  await tap('Take it');
  await chaima.post(`/offers/${id}/take`).expect(200);
  await tap('Take the shift');
  await expect(all('offer')).toContainText('Already taken');
});

test('"Propose exchange" is filled in with the most similar shift', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  const dayShift = await testServer.shift(bilal, '2027-02-23');
  await offerShift(amina, aminaShift);
  const { tab, tap, text } = await openPhone(bilal);
  await tab('Swaps').click();
  await tap('Propose exchange');
  await tap('Send the request');
  await text('Request sent').waitFor();
  expect((await amina.get('/swaps')).body.swaps).toMatchObject([
    { status: 'pending', fromShiftId: dayShift.id, toShiftId: aminaShift.id },
  ]);
});

test('a second exchange cannot be proposed while the first is pending', async ({
  groupFixture: { amina, aminaShift, bilal, chaima, chaimaShift },
  openPhone,
}) => {
  await offerShift(amina, aminaShift);
  await askSwap(chaima, chaimaShift, amina, aminaShift);
  const { tab, tap, text, button } = await openPhone(bilal);
  await tab('Swaps').click();
  await tap('Propose exchange');
  await expect(text('Amina Benali’s shift is already in a pending request')).toBeVisible();
  await expect(button('Send the request')).toBeDisabled();
});

test('the owner withdraws an offer', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  await offerShift(amina, aminaShift);
  const { tap, all } = await openPhone(amina);
  await all('shift-row').click();
  await tap('Request swap');
  await tap('See your offer');
  await tap('Withdraw');
  await expect(all('offer')).toContainText('Withdrawn');
  expect((await bilal.get('/offers')).body.offers).toEqual([]);
});

test('a switch mutes offers alone', async ({ groupFixture: { amina }, openPhone }) => {
  const { page, tap } = await openPhone(amina);
  await tap('Settings');
  await page.getByRole('switch', { name: 'Shifts on offer' }).click();
  await expect
    .poll(async () => (await amina.get('/account')).body)
    .toMatchObject({ offersMuted: true, pushEnabled: true });
});

import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap, swapShifts } from '../support/builders';
import { offerShift } from '../support/offers';

const MESSAGE = { message: 'I am on a course' };

const responseCases = [
  { label: 'Accept', box: 'Incoming', status: 'Accepted' },
  { label: 'Decline', box: 'Incoming', status: 'Declined' },
  { label: 'Cancel request', box: 'Outgoing', status: 'Cancelled' },
];

for (const { label, box, status } of responseCases) {
  test(`${label} moves no card, so a second tap reaches no other request`, async ({
    testServer,
    groupFixture: { amina, bilal },
    openPhone,
  }) => {
    const [from, to] = box === 'Incoming' ? [bilal, amina] : [amina, bilal];
    for (const date of ['2027-03-01', '2027-03-08']) {
      // The overlap gives each card a warning, which it loses when it is answered.
      await testServer.shift(to, date, { location: 'Ward' });
      await askSwap(from, await testServer.shift(from, date), to).expect(201);
    }
    const { tab, all } = await openPhone(amina);
    await tab('Swaps').click();
    await tab(box).click();
    const [firstCard, secondCard] = [all('swap').first(), all('swap').last()];
    await expect(secondCard).toContainText(/overlaps|already on duty/);
    const expectedBoxes = [await firstCard.boundingBox(), await secondCard.boundingBox()];

    await firstCard.getByRole('button', { name: label }).click();
    await expect(firstCard).toContainText(status);
    await expect(firstCard.getByRole('button')).toHaveCount(0);
    expect([await firstCard.boundingBox(), await secondCard.boundingBox()]).toEqual(expectedBoxes);
  });
}

test('a response in progress does not resize its card', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal);
  const { page, tab, tap, all, button } = await openPhone(amina, {
    viewport: { width: 370, height: 800 },
  });
  await page.route('**/cancel', () => {});
  await tab('Swaps').click();
  await tab('Outgoing').click();
  const expectedBox = await all('swap').boundingBox();
  await tap('Cancel request');
  await expect(button('Cancel request')).toBeDisabled();
  expect(await all('swap').boundingBox()).toEqual(expectedBox);
});

test('an arriving request moves no button', async ({
  groupFixture: { amina, bilal, bilalShift, chaima, chaimaShift },
  openPhone,
}) => {
  await offerShift(bilal, bilalShift);
  const { tab, button } = await openPhone(amina, { viewport: { width: 320, height: 640 } });
  await tab('Swaps').click();
  const expectedBox = await button('Take it').boundingBox();
  await askSwap(chaima, chaimaShift, amina);
  await expect(button('Accept')).toBeAttached();
  expect(await button('Take it').boundingBox()).toEqual(expectedBox);
});

test.describe('when accepting one request makes another overlap', () => {
  const overlapTest = test.extend({
    /** Amina's phone, after she accepted the second of two requests for the same hours. */
    async phone({ testServer, groupFixture: { amina, bilal, chaima }, openPhone }, provide) {
      for (const requester of [bilal, chaima])
        await askSwap(requester, await testServer.shift(requester, '2027-03-01'), amina);
      const phone = await openPhone(amina);
      await phone.tab('Swaps').click();
      await expect(phone.all('swap')).toHaveCount(2);
      const secondCard = phone.all('swap').last();
      const initialBox = await secondCard.boundingBox();
      await secondCard.getByRole('button', { name: 'Accept' }).click();
      await expect(secondCard).toContainText('is now yours');
      await provide({ ...phone, secondCard, initialBox });
    },
  });

  overlapTest('no card moves', async ({ phone: { secondCard, initialBox } }) => {
    expect(await secondCard.boundingBox()).toEqual(initialBox);
  });

  overlapTest('Accept warns before it commits', async ({ phone: { page, tap, all } }) => {
    await tap('Accept');
    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText('This overlaps another of your shifts.');
    await sheet.getByRole('button', { name: 'Accept' }).click();
    await expect(all('swap').first()).toContainText('Accepted');
  });
});

test('a warning that no longer applies moves no button', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, officer },
  openPhone,
}) => {
  const overlappingShift = await testServer.shift(bilal, aminaShift.date);
  await askSwap(amina, aminaShift, bilal);
  const { tab, text, button } = await openPhone(bilal);
  await tab('Swaps').click();
  await text('This overlaps').waitFor();
  const expectedBox = await button('Accept').boundingBox();
  await officer.delete(`/shifts/${overlappingShift.id}`);
  await expect(text('This overlaps')).toBeHidden();
  expect(await button('Accept').boundingBox()).toEqual(expectedBox);
});

test('an edit of its shift does not resize a request’s card', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal, bilalShift);
  const { tab, all, button } = await openPhone(amina);
  await tab('Swaps').click();
  await tab('Outgoing').click();
  const expectedBox = await all('swap').boundingBox();
  await officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' });
  await button('Ask again').waitFor();
  expect(await all('swap').boundingBox()).toEqual(expectedBox);
});

test('an accepted swap is in the stored roster even if the network then drops', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal, bilalShift);
  const { page, tab, tap, text, all, button } = await openPhone(bilal);
  await expect(all('shift-row')).toContainText('Intensive care');
  await tab('Swaps').click();
  await button('Accept').waitFor();
  await page.route(
    (url) => url.pathname === '/shifts',
    () => {},
  );
  await tap('Accept');
  await text('Your roster is up to date').waitFor();
  await page.reload();
  await tab('Roster').click();
  await expect(all('shift-row')).toContainText('Emergency');
});

test('after an edit, the requester sees the new hours and asks again', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal, bilalShift, MESSAGE);
  await officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' });
  const { tab, tap, text, all } = await openPhone(amina);
  await tab('Swaps').click();
  await tab('Outgoing').click();
  await expect(all('swap')).toContainText(/Shift changed.*09:00–20:00/);
  await tap('Ask again');
  await tap('Send the request');
  await text('Request sent').waitFor();
  expect((await bilal.get('/swaps')).body.swaps).toMatchObject([
    { status: 'pending', fromShift: { start: '09:00' }, toShiftId: bilalShift.id, ...MESSAGE },
    { status: 'expired' },
  ]);
});

test('an earlier swap says who gave what, and opens in full', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift },
  openPhone,
}) => {
  await swapShifts(amina, aminaShift, bilal, bilalShift);
  const { page, tab, tap } = await openPhone(bilal);
  await tab('Swaps').click();
  await tap(/Gave 18\sFeb · took 15\sFeb/);
  await expect(page.getByRole('dialog')).toContainText(
    /You gaveThu 18 Feb.*20:00–08:00.*Intensive care.*You tookMon 15 Feb/,
  );
});

test('the second tap of a double tap does not confirm a sheet', async ({
  groupFixture: { amina, bilal, bilalShift },
  openPhone,
}) => {
  await offerShift(bilal, bilalShift);
  const { page, tab, button } = await openPhone(amina, {
    before: (newPage) => newPage.clock.install(),
  });
  await tab('Swaps').click();
  await button('Take it').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await button('Take it').click();
  await button('Take the shift').click({ force: true });
  await expect(button('Take the shift')).toBeVisible();
});

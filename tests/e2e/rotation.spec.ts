import { expect } from '@playwright/test';
import { test as base } from '../support/browser-test';
import { offerShift } from '../support/offers';

/** Amina is registered in Group A, and on duty beside Nadia in Group B on 5 March. */
const test = base.extend({
  async nadia({ testServer, groupFixture: { amina } }, provide) {
    const nadia = await testServer.member(await testServer.group('Group B'), 'Nadia Kaci');
    await testServer.shift(amina, '2027-03-05', { groupId: nadia.groupId, location: 'Neonatal' });
    await testServer.shift(nadia, '2027-03-05');
    await provide(nadia);
  },
});

test('Full service switches to a second roster, also offline', async ({
  groupFixture: { amina },
  nadia,
  openPhone,
}) => {
  const { page, tab, radio, all, text, cutNetwork } = await openPhone(amina);
  await all('shift-row').last().click();
  await text(nadia.fullName).waitFor();
  await cutNetwork();
  await page.reload();
  await tab('Roster').click();
  await tab('Full service').click();
  await radio('Group B').click();
  await expect(all('shift-row')).toContainText([nadia.fullName, amina.fullName]);
});

test('a shift in a second roster is swapped with that group’s members', async ({
  groupFixture: { amina },
  nadia,
  openPhone,
}) => {
  const { page, tap, all } = await openPhone(amina);
  await all('shift-row').last().click();
  await tap('Request swap');
  await tap('Choose a colleague');
  await page.getByRole('radio').click();
  await tap('Send the request');
  await expect(all('swap')).toContainText(nadia.fullName);
});

test('a shift taken in a second roster joins My shifts with no further read', async ({
  testServer,
  groupFixture: { amina },
  nadia,
  openPhone,
}) => {
  await offerShift(nadia, await testServer.shift(nadia, '2027-03-12', { location: 'Theatre' }));
  const { page, tab, tap, all, text, back } = await openPhone(amina);
  await all('shift-row').last().click();
  await text(nadia.fullName).waitFor();
  await back();
  await tab('Swaps').click();
  await tap('Take it');
  await page.route(
    (url) => url.pathname === '/shifts',
    () => {},
  );
  await tap('Take the shift');
  await tab('Roster').click();
  await expect(all('shift-row').last()).toContainText('Theatre');
});

test('a visitor sees who took their last shift in the group', async ({
  groupFixture: { amina },
  nadia,
  openPhone,
}) => {
  const offer = await offerShift(amina, (await amina.get('/shifts/mine')).body.shifts.at(-1));
  const { tab, button, all } = await openPhone(amina);
  await tab('Swaps').click();
  await tab('Outgoing').click();
  await button('Withdraw').waitFor();
  await nadia.post(`/offers/${offer.id}/take`).expect(200);
  await expect(all('offer')).toContainText(/Taken.*Nadia Kaci/);
});

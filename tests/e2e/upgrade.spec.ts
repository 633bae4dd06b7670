// Each test is the first start, with no network, of today's app on a phone that ran release 1.0.
import { expect } from '@playwright/test';
import { test as base } from '../support/browser-test';
import { readQrCode } from '../support/cards';
import { restoreReleasePhone } from '../support/release-browser-phone';
import { createUpgradedServer, releasePhone } from '../support/release-fixture';
import { webBuild } from '../support/web-build';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async testServer({}, provide) {
    const testServer = await createUpgradedServer({ webBuild });
    await provide(testServer);
    await testServer.close();
  },
  async phone({ testServer, openPhone }, provide) {
    const before = (page) => restoreReleasePhone(page, testServer.url);
    await provide(await openPhone(undefined, { path: '/?push=off', before }));
  },
});

test('news reads offline', async ({ phone: { text } }) => {
  await text('Rest after duty').click();
  await expect(text('Eleven hours of rest follow a night.')).toBeVisible();
});

test('both roster lists read offline', async ({ phone: { tab, all } }) => {
  await tab('Roster').click();
  await expect(all('shift-row')).toHaveCount(3);
  await tab('Full service').click();
  await expect(all('shift-row').filter({ hasText: 'Bilal Toumi' }).first()).toBeVisible();
});

test('a saved note reads offline', async ({ phone: { tab, all, field } }) => {
  await tab('Roster').click();
  await all('shift-row').nth(1).click();
  await expect(field('Private note')).toHaveValue('Saved note');
});

test('an unsent note is kept, and is sent when the network returns', async ({
  testServer: { users },
  phone: { tab, all, field, restoreNetwork },
}) => {
  await tab('Roster').click();
  await all('shift-row').first().click();
  await expect(field('Private note')).toHaveValue('Unsent note');
  await restoreNetwork();
  await expect
    .poll(async () => (await users.amina.get('/notes')).body.notes.map(({ text }) => text).sort())
    .toEqual(['Saved note', 'Unsent note']);
});

test('a pending request reads offline, and can be accepted when the network returns', async ({
  phone: { tab, tap, all, restoreNetwork },
}) => {
  const request = all('swap').filter({ hasText: 'Bilal Toumi' }).first();
  await tab('Swaps').click();
  await expect(request).toContainText('Family event');
  await restoreNetwork();
  await tap('Accept');
  await expect(request).toContainText('Accepted');
});

test('a downloaded document opens offline', async ({ phone: { page, tab, tap } }) => {
  await tab('Community').click();
  await tap('Medicines list');
  await expect(page.frameLocator('iframe').getByText('Paracétamol')).toBeVisible();
});

test('a registration reads offline', async ({ phone: { tab, text, button } }) => {
  await tab('Community').click();
  await tab('Activities').click();
  await text('Reading ECGs').click();
  await expect(button('Unregister')).toBeDisabled();
});

test('the card shows a valid code offline', async ({ testServer, phone: { page, tab, all } }) => {
  await tab('Card').click();
  await all('card-code').waitFor();
  const payload = await readQrCode(await page.screenshot());
  // The fixture's clock offset was measured on another run of the server.
  testServer.setTime(Number(payload.split('.')[2]) * 30_000);
  const { body } = await testServer.users.officer.post('/cards/verify', { payload });
  expect(body.valid).toBe(true);
});

test('calendar sync keeps its settings offline', async ({ phone: { page, tap, radio } }) => {
  await tap('Settings');
  await tap('Calendar');
  await expect(page.getByRole('switch', { name: 'Sync my shifts' })).toBeChecked();
  await expect(radio('resident@gmail.example').first()).toBeChecked();
});

test('an edit updates the event that 1.0 created, and adds none', async ({
  testServer: { users, ids },
  phone: { standIn, restoreNetwork },
}) => {
  const getEvents = async () => (await standIn('calendar')).device.events;
  await users.officer.patch(`/shifts/${ids.aminaShift}`, { location: 'Ward 9' }).expect(200);
  await restoreNetwork();
  await expect.poll(async () => (await getEvents())[1]?.location).toBe('Ward 9');
  expect(Object.keys(await getEvents())).toEqual(Object.keys(releasePhone.calendarDevice.events));
});

test('the roster that 1.0 cached is requested without its ETag', async ({
  phone: { page, setVisible },
}) => {
  const [request] = await Promise.all([page.waitForRequest('**/shifts'), setVisible(true)]);
  expect(request.headers()).not.toHaveProperty('if-none-match');
});

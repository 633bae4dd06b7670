import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';
import { portrait } from '../../dev/seed/drawings';
import { openBrowserPhone } from '../support/browser-phone';
import { test as base } from '../support/browser-test';
import {
  askForCard,
  cameraFilming,
  issueCard,
  issueExpiredCard,
  readQrCode,
  requestRenewal,
} from '../support/cards';
import { launchOptions } from '../support/chromium';

const test = base.extend({
  /** An officer's dark phone whose camera films a screenshot. */
  async scan({ testServer, groupFixture }, provide) {
    let browser;
    await provide(async (screenshot, beforeScanning?) => {
      browser = await chromium.launch({
        ...launchOptions,
        args: [...launchOptions.args, ...(await cameraFilming(screenshot))],
      });
      const phone = await openBrowserPhone(browser, testServer.url, {
        colorScheme: 'dark',
        permissions: ['camera'],
      });
      await phone.signIn(groupFixture.officer);
      await phone.openOfficerArea();
      await beforeScanning?.(phone);
      await phone.tap('Scan a card');
      return phone;
    });
    await browser?.close();
  },
});

async function showCard({ tab, all, page }) {
  await tab('Card').click();
  await all('card-code').waitFor();
  return page.screenshot();
}

test('the code changes after 31 s, and a screenshot 70 s old is stale @check-07', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
  scan,
}) => {
  await issueCard(amina, officer);
  const phone = await openPhone(amina, { before: (page) => page.clock.install() });
  const screenshot = await showCard(phone);
  const first = await readQrCode(screenshot);
  expect(first).toMatch(/^v1\.[\da-f-]{36}\.\d+\.[\da-f]{16}$/);

  testServer.advance(31_000);
  await phone.page.clock.fastForward(31_000);
  await expect
    .poll(async () => (await readQrCode(await phone.page.screenshot())) ?? first)
    .not.toBe(first);

  testServer.advance(39_000);
  const { text, all } = await scan(screenshot);
  await expect(text('Invalid: stale code')).toBeVisible();
  await expect(all('scan-band')).toHaveCSS('background-color', 'rgb(143, 20, 20)');
});

test('a request survives a failed upload, and approval gives an active card @check-08', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const { tab, pick, field, tap, text, page, all, setVisible } = await openPhone(amina);
  await tab('Card').click();
  await pick('Choose a photo', {
    name: 'me.jpeg',
    mimeType: 'image/png',
    buffer: await sharp(await portrait(0))
      .resize(2400)
      .png()
      .toBuffer(),
  });
  await page.getByRole('img', { name: 'Photo' }).waitFor();
  await field('Member number').fill('26-04817');
  await page.route('**/media', (route) => route.abort());
  await tap('Request card');
  await expect(text('The server did not answer')).toBeVisible();
  await page.unrouteAll();
  await tap('Retry');
  await expect(text('Awaiting approval')).toBeVisible();

  const desk = await openPhone(officer);
  await desk.openOfficerArea();
  await desk.tap('Card requests');
  await desk.tap('Amina Benali');
  await expect(desk.text('Valid until 31 August 2027')).toBeVisible();
  await desk.tap('Approve');
  await expect(desk.text('No request is waiting')).toBeVisible();

  await setVisible(true);
  await expect(all('member-card')).toContainText(/26-04817.*Expires31 Aug 2027/);
});

test('on dark phones the card and the verdict keep their light palette @check-09', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
  scan,
}) => {
  await issueCard(amina, officer);
  const phone = await openPhone(amina, { colorScheme: 'dark' });
  const screenshot = await showCard(phone);
  const takenAt = testServer.context.clock();
  const door = await scan(screenshot, () => testServer.setTime(takenAt));
  await expect(door.all('scan-band')).toHaveCSS('background-color', 'rgb(14, 100, 47)');
  for (const surface of [phone.all('member-card'), door.all('scan-result')]) {
    await expect(surface).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    await expect(surface.getByText('Amina Benali')).toHaveCSS('color', 'rgb(15, 23, 42)');
  }
});

test('a card never opened before works offline, at full brightness; the scanner needs the network', async ({
  groupFixture: { amina, officer },
  openPhone,
  scan,
}) => {
  await issueCard(amina, officer);
  const phone = await openPhone(amina);
  await phone.page.waitForFunction(
    () =>
      sessionStorage['secret:card-secret'] &&
      atob(sessionStorage.database ?? '').includes('data:image'),
  );
  await phone.cutNetwork();
  await phone.page.reload();
  const screenshot = await showCard(phone);
  expect(
    (await officer.post('/cards/verify', { payload: await readQrCode(screenshot) })).body.valid,
  ).toBe(true);
  await expect(phone.page.getByRole('img', { name: 'Photo' })).toBeVisible();
  expect(await phone.standIn('screen')).toEqual({ brightness: 1 });
  await phone.tab('Home').click();
  await expect.poll(() => phone.standIn('screen')).toEqual({ brightness: 0.4 });

  const door = await scan(screenshot, ({ cutNetwork }) => cutNetwork());
  await expect(door.all('scan-band')).toContainText('Connection needed to verify');
  await expect(door.all('scan-band')).toHaveCSS('background-color', 'rgb(51, 65, 85)');
});

test('a rejection and a revocation show their reason, and offer a new request', async ({
  groupFixture: { amina, bilal, officer },
  openPhone,
}) => {
  await askForCard(amina);
  await issueCard(bilal, officer, '26-04817');
  const desk = await openPhone(officer);
  await desk.openOfficerArea();
  await desk.tap('Card requests');
  for (const [list, member, step] of [
    ['Requests', amina, 'Reject'],
    ['Issued', bilal, 'Revoke'],
  ]) {
    await desk.tab(list).click();
    await desk.tap(member.fullName);
    await desk.tap(step);
    await desk.field('Reason').fill('Dues unpaid');
    await desk.tap(step);
    const { tab, tap, text, field } = await openPhone(member);
    await tab('Card').click();
    await expect(text('Reason: Dues unpaid')).toBeVisible();
    await tap('Request again');
    await expect(field('Member number')).toHaveValue('26-04817');
  }
});

test('with no camera, the scanner reads a card shown in another tab', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await issueCard(amina, officer);
  const holder = await openPhone(amina);
  await showCard(holder);
  const { openOfficerArea, tap, all } = await openPhone(officer, { beside: holder });
  await openOfficerArea();
  await tap('Scan a card');
  await tap('Allow the camera');
  await expect(all('scan-result')).toContainText(/Valid.*Amina Benali/);
});

test('a valid result whose photo fails offers a retry', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await issueCard(amina, officer);
  const holder = await openPhone(amina);
  await showCard(holder);
  const { openOfficerArea, tap, text, page } = await openPhone(officer, { beside: holder });
  await page.route('**/media/**', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 404, json: { code: 'not_found' } }),
  );
  await openOfficerArea();
  await tap('Scan a card');
  await tap('Allow the camera');
  await expect(text('The photo did not load')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await tap('Retry');
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
});

const LONG_NAME = 'Abderrahmane Mohamed Amine Benabdeljalil El Fassi Fihri';

for (const [locale, width, height, fullName] of [
  ['ar', 375, 812, 'Yasmine Belkacem'],
  ['fr', 360, 800, 'Yasmine Belkacem'],
  ['en', 390, 844, LONG_NAME],
  ['ar', 320, 568, LONG_NAME],
]) {
  test(`the code of ${fullName} decodes in ${locale} at ${width}×${height}, online and offline`, async ({
    testServer,
    groupFixture: { group, officer },
    openPhone,
  }) => {
    const member = await testServer.member(group, fullName);
    const { id } = await issueCard(member, officer);
    const { page, tab, text, words, cutNetwork } = await openPhone(member, {
      locale,
      viewport: { width, height },
    });
    const readVisibleCode = async () => (await readQrCode(await page.screenshot())) ?? '';
    await tab(words('common.cardTab')).click();
    await expect.poll(readVisibleCode).toContain(id);

    await cutNetwork();
    await expect(text(words('common.offline'), true)).toBeVisible();
    await expect.poll(readVisibleCode).toContain(id);
  });
}

test('a card is renewed in one tap, and approved with the other renewals', async ({
  testServer,
  groupFixture: { amina, bilal, officer },
  openPhone,
}) => {
  await issueExpiredCard(testServer, amina, officer);
  await requestRenewal(testServer, bilal, officer);
  const phone = await openPhone(amina);
  await phone.tab('Card').click();
  await phone.tap('Renew my card');
  await expect(phone.text('Awaiting approval')).toBeVisible();

  const officerPhone = await openPhone(officer);
  await officerPhone.openOfficerArea();
  await officerPhone.tap('Card requests');
  await officerPhone.tap('Approve the renewals');
  await officerPhone.tap('Approve the renewals');
  await expect(officerPhone.text('2 cards renewed')).toBeVisible();
  await expect(phone.all('member-card')).toContainText('31 Aug 2027');
});

test('a withdrawn request returns to the form', async ({ groupFixture: { amina }, openPhone }) => {
  await askForCard(amina);
  const { tab, tap, button } = await openPhone(amina);
  await tab('Card').click();
  await tap('Withdraw my request');
  await tap('Withdraw my request');
  await expect(button('Request card')).toBeVisible();
});

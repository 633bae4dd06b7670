import { expect } from '@playwright/test';
import sharp from 'sharp';
import { cover } from '../../dev/seed/drawings';
import { test } from '../support/browser-test';
import { fileKey, publishActivity, publishDocument } from '../support/publishing';

const viewerOf = (page) => page.frameLocator('iframe');

test('the medicines list opens offline after a restart, with search and zoom @check-06', async ({
  groupFixture: { group, amina, officer },
  openPhone,
}) => {
  await publishDocument(officer, [group]);
  const { tab, tap, text, field, page, cutNetwork } = await openPhone(amina);
  await tab('Community').click();
  await tap(/^Download$/);
  await expect(text('Available offline')).toBeVisible();
  await cutNetwork();
  await page.reload();

  await tab('Community').click();
  await tap('Medicines list');
  await expect(viewerOf(page).getByText('Paracétamol')).toBeVisible();
  const { channels } = await sharp(
    await viewerOf(page).locator('canvas').first().screenshot(),
  ).stats();
  expect(channels[0].stdev).toBeGreaterThan(30);

  await field('Search the document').fill('flumazenil');
  const match = viewerOf(page).locator('.highlight.selected');
  await expect(match).toHaveText('Flumazénil');
  await expect(match).toBeInViewport();
  await expect(text('Page 16 of 16')).toBeVisible();
  await tap('Zoom in');
  await expect
    .poll(async () => (await viewerOf(page).locator('.page').last().boundingBox()).width)
    .toBeGreaterThan(500);
});

test('a failed update keeps the good copy, and a download can be removed', async ({
  groupFixture: { group, amina, officer },
  openPhone,
}) => {
  const document = await publishDocument(officer, [group]);
  const { tab, tap, back, text, page, setVisible } = await openPhone(amina);
  const storedFiles = () =>
    page.evaluate(async () => (await (await caches.open('files')).keys()).length);
  await tab('Community').click();
  await tap(/^Download$/);
  await expect(text('Available offline')).toBeVisible();
  await officer.put(`/documents/${document.id}`, {
    ...document,
    fileKey: await fileKey(officer, await cover(0)),
  });
  await setVisible(true);
  await expect(text('Update available')).toBeVisible();

  await page.route('**/media/*', (route) => route.fulfill({ body: '<html>Hospital Wi-Fi</html>' }));
  await tap(/^Update$/);
  await expect(text('Download failed. Your earlier copy still opens.')).toBeVisible();
  await tap('Medicines list');
  await expect(viewerOf(page).getByText('Paracétamol')).toBeVisible();

  await page.unrouteAll();
  await tap('Download failed');
  await expect(viewerOf(page).locator('img')).toBeVisible();
  await expect.poll(storedFiles).toBe(1);
  await back();
  await tap('Remove download');
  await tap('Remove download');
  await expect.poll(storedFiles).toBe(0);
});

test('the second member to ask for the only seat is told Full @check-12', async ({
  groupFixture: { amina, bilal, officer },
  openPhone,
}) => {
  await publishActivity(officer);
  const [hers, his] = await Promise.all([openPhone(amina), openPhone(bilal)]);
  for (const phone of [hers, his]) {
    await phone.tab('Community').click();
    await phone.tab('Activities').click();
    await expect(phone.text('1 seat left')).toBeVisible();
  }
  await hers.tap('Register');
  await expect(hers.button('Unregister')).toBeEnabled();
  await his.tap('Register');
  await expect(his.page.getByRole('alert')).toContainText('Full');
  await expect(his.button('Full')).toBeDisabled();

  await hers.tap('Reading ECGs');
  await hers.cutNetwork();
  await expect(hers.button('Unregister')).toBeDisabled();
  await hers.restoreNetwork();
  await hers.tap('Unregister');
  await hers.page.getByRole('dialog').getByRole('button', { name: 'Unregister' }).click();
  await expect(hers.text('1 seat left')).toBeVisible();
});

test('an officer publishes a document to two groups, and an activity whose registrations they see', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await testServer.group('Group B');
  const { openOfficerArea, tap, back, field, radio, pick, text } = await openPhone(officer);
  await openOfficerArea();
  await tap('Documents');
  await tap('Add');
  await pick('Choose a file', { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: await cover(1) });
  await field('Title').fill('Floor plan');
  await field('Folder').fill('Ward');
  await tap('Groups');
  await tap('Select all');
  await tap('Done');
  await tap('Publish');
  await expect(text('Ward · 2 groups')).toBeVisible();

  await back();
  await tap('Activities');
  await tap('Add');
  await tap('Date');
  await radio('25 February').click();
  for (const [label, typed] of Object.entries({
    Title: 'Sutures',
    Start: '9h',
    Seats: '12',
    Location: 'Skills lab',
  }))
    await field(label).fill(typed);
  await tap('Publish');
  await tap('Sutures');
  const [activity] = (await amina.get('/activities')).body.activities;
  expect(activity).toMatchObject({
    startsAt: '2027-02-25T09:00:00.000Z',
    capacity: 12,
    public: false,
  });
  await amina.post(`/activities/${activity.id}/register`);
  await tap('Registrations');
  await expect(text('Amina Benali')).toBeVisible();
});

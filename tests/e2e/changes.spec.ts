import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';
import { fileKey, publishDocument } from '../support/publishing';

const releaseOptions = { path: '/?push=off' };
const isLongPoll = (request) => request.url().includes('/changes?cursor=');

test('with no push channel, an open app shows a new request', async ({
  groupFixture: { amina, aminaShift, bilal },
  openPhone,
}) => {
  const { tab, text, all } = await openPhone(bilal, releaseOptions);
  await tab('Swaps').click();
  await expect(text('No request received')).toBeVisible();
  await askSwap(amina, aminaShift, bilal).expect(201);
  await expect(all('swap')).toContainText('Hand-over');
});

test('an open note follows what is typed on a second phone', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const [first, second] = await Promise.all([1, 2].map(() => openPhone(amina, releaseOptions)));
  for (const phone of [first, second]) await phone.all('shift-row').click();
  await first.field('Private note').fill('Bring the badge');
  await expect(second.field('Private note')).toHaveValue('Bring the badge');
});

test('a document that is replaced while Community is closed shows its update offline', async ({
  groupFixture: { amina, group, officer },
  openPhone,
}) => {
  const document = await publishDocument(officer, [group]);
  const { page, tab, tap, text, cutNetwork } = await openPhone(amina, releaseOptions);
  await tab('Community').click();
  await tap('Download');
  await expect(text('Available offline')).toBeVisible();
  await Promise.all([page.waitForRequest(isLongPoll), page.reload()]);

  const replacement = { ...document, fileKey: await fileKey(officer) };
  const [response] = await Promise.all([
    page.waitForResponse(
      async (candidate) =>
        candidate.url().endsWith('/documents') &&
        (await candidate.text()).includes(replacement.fileKey),
    ),
    officer.put(`/documents/${document.id}`, replacement).expect(200),
  ]);
  await response.finished();
  await cutNetwork();
  await tab('Community').click();
  await expect(text('Update available')).toBeVisible();
});

test('the long poll ends in the background, and the app catches up on its return', async ({
  groupFixture: { amina, aminaShift, officer },
  openPhone,
}) => {
  const { page, all, tab, setVisible } = await openPhone(amina, releaseOptions);
  await page.reload();
  await tab('Roster').click();
  await expect(all('shift-row')).toContainText('Emergency');
  await setVisible(false);
  await Promise.all([page.waitForRequest(isLongPoll), setVisible(true)]);
  await Promise.all([page.waitForEvent('requestfailed', isLongPoll), setVisible(false)]);

  await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Ward 9' }).expect(200);
  await setVisible(true);
  await expect(all('shift-row')).toContainText('Ward 9');
});

test('a requester who taps an expiry lands on Outgoing', async ({
  groupFixture: { amina, aminaShift, bilal, officer },
  openPhone,
}) => {
  await askSwap(amina, aminaShift, bilal).expect(201);
  const { page, tab, tap, all } = await openPhone(amina, {
    viewport: { width: 1200, height: 900 },
  });
  await page.waitForFunction(() => sessionStorage.getItem('push-handled-ids'));
  await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
  await tap(/^Tap$/);
  await expect(tab('Outgoing')).toHaveAttribute('aria-selected', 'true');
  await expect(all('swap')).toContainText('Expired');
});

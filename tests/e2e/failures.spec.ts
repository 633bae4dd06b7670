import { expect } from '@playwright/test';
import { failApiRequests, overrideAppVersion } from '../support/browser-faults';
import { test as base } from '../support/browser-test';
import { createTestServer } from '../support/test-server';
import { webBuild } from '../support/web-build';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async testServer({}, provide) {
    const testServer = await createTestServer({ webBuild, settings: { MIN_APP_VERSION: '1.0.0' } });
    await provide(testServer);
    await testServer.close();
  },
});

test('an app below MIN_APP_VERSION asks for an update, and keeps a note until then', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const { page, tab, all, field, text, restoreNetwork } = await openPhone(amina);
  await expect(all('shift-row')).toBeVisible();
  await overrideAppVersion(page, '0.9.0');
  await page.reload();
  await tab('Roster').click();
  await expect(text('Update Tanawub', true)).toBeVisible();
  await all('shift-row').click();
  await field('Private note').fill('Written before the update');

  await restoreNetwork();
  await expect
    .poll(async () => (await amina.get('/notes')).body.notes[0]?.text)
    .toBe('Written before the update');
});

test('a 500 shows a server error above the stored roster, until the server recovers', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  const { page, all, text, setVisible } = await openPhone(amina);
  await expect(all('shift-row')).toBeVisible();
  await failApiRequests(page, testServer, 500, 'server_error');
  await setVisible(true);
  await expect(text('Server error', true)).toBeVisible();
  await expect(all('shift-row')).toBeVisible();

  await page.unrouteAll();
  await expect(text('Server error', true)).toBeHidden();
});

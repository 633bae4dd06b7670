import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';

test('a cold start with no network shows roster, swaps and notes, and notes queue', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift },
  openPhone,
}) => {
  await askSwap(bilal, bilalShift, amina);
  await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'From before' });
  const { page, all, tab, tap, back, button, field, text, cutNetwork, restoreNetwork } =
    await openPhone(amina);
  await expect(page.getByRole('img', { name: 'Private note' })).toBeVisible();
  await expect(tab('Swaps')).toContainText('1');
  await cutNetwork();
  await page.reload();

  await tab('Swaps').click();
  await expect(page.getByRole('status')).toContainText(/OfflineLast updated 09:0\d/);
  await expect(button('Accept')).toBeDisabled();
  await tab('Roster').click();
  await all('shift-row').click();
  await expect(button('Request swap')).toBeDisabled();
  await expect(field('Private note')).toHaveValue('From before');
  await field('Private note').fill('Written offline');
  await back();
  await tap('Settings');
  await tap('Sign out');
  await expect(text('1 note has not been sent and will be lost.')).toBeVisible();

  await page.reload();
  await expect(text('Offline', true)).toBeVisible();
  await restoreNetwork();
  await expect
    .poll(async () => (await amina.get('/notes')).body.notes[0].text)
    .toBe('Written offline');
  await expect(text('Offline', true)).toBeHidden();
});

test('a stalled server delays nothing, and shows the banner', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const { page, all, tab, text, apiCalls } = await openPhone(amina);
  await expect(all('shift-row')).toBeVisible();
  await page.route(apiCalls, () => undefined);
  await page.reload();
  await tab('Roster').click();
  await expect(all('shift-row')).toBeVisible();
  await expect(text('Offline', true)).toBeVisible();
});

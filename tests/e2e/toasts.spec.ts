import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';

test('a toast covers neither the title nor the tab bar', async ({
  groupFixture: { amina, bilal, bilalShift },
  openPhone,
}) => {
  await askSwap(bilal, bilalShift, amina);
  const { page, tab, tap } = await openPhone(amina);
  await tab('Swaps').click();
  const titleBox = await page.getByRole('heading', { name: 'Swaps', exact: true }).boundingBox();
  const tabBox = await tab('Swaps').boundingBox();
  await tap('Accept');

  const toast = page.getByRole('alert').filter({ hasText: 'Swap done' });
  await expect(async () => {
    const { y, height } = await toast.boundingBox();
    expect(y).toBeGreaterThan(titleBox.y + titleBox.height);
    expect(y + height).toBeLessThan(tabBox.y);
  }).toPass();
});

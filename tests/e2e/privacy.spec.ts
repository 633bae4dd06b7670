import { expect } from '@playwright/test';
import { test } from '../support/browser-test';

async function deleteAccount({ tap }) {
  await tap('Settings');
  await tap('Delete account');
  await tap('Delete my account');
  await tap('Delete my account');
}

/** Returns the keychain, the file index and the raw SQLite file of the tab, as one string. */
async function dumpPhoneStorage(page) {
  await page.reload();
  return page.evaluate(() =>
    [
      sessionStorage['secret:session-token'],
      sessionStorage.disk,
      atob(sessionStorage.database),
    ].join(),
  );
}

test('deleting the account removes its data from the phone', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina);
  await deleteAccount(phone);
  await expect(phone.button('Sign in')).toBeVisible();
  expect(await dumpPhoneStorage(phone.page)).not.toMatch(new RegExp(`${amina.email}|${amina.id}`));
});

test('a deletion whose response is lost is reported as success', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina);
  await phone.dropNextResponse('DELETE');
  await deleteAccount(phone);
  await expect(phone.text('Your account is deleted')).toBeVisible();
});

test('the last officer is told why the account cannot be deleted', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  const phone = await openPhone(officer);
  await deleteAccount(phone);
  await expect(phone.text('The association needs an officer')).toBeVisible();
});

test('Settings links to the privacy page in the app’s language', async ({ openPhone }) => {
  const { page, tap } = await openPhone(undefined, { locale: 'fr' });
  await tap('Réglages');
  const popup = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Confidentialité' }).click();
  await expect((await popup).getByRole('heading', { name: 'Confidentialité' })).toBeVisible();
});

test('an account deleted on another phone is erased from this one', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const { page, button } = await openPhone(amina);
  await amina.delete('/account').expect(204);
  await expect(button('Create an account')).toBeVisible();
  expect(await dumpPhoneStorage(page)).not.toContain(amina.email);
});

import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { codeIn, PASSWORD } from '../support/builders';

test('a resident signs up, waits, is linked, and sees their shift', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  await testServer.shift(await testServer.record(group, 'Nadia Mernissi'), '2027-02-20');
  const { tab, tap, field, radio, text, all, setVisible } = await openPhone();
  await tab('Roster').click();
  await tap('Create an account');
  await field('E-mail address').fill('nadai@example.org');
  await field('Password').fill(PASSWORD);
  await tap('Create an account');

  await tap('Correct my address');
  await field('E-mail address').fill('nadia@example.org');
  await tap('Send the code');
  await field('6-digit code').waitFor();
  await field('6-digit code').fill(
    codeIn((await testServer.takeMail()).findLast(({ to }) => to === 'nadia@example.org')),
  );
  await tap('Confirm');

  await field('Full name').fill('Mernissi Nadia');
  await tap('Group');
  await radio('Group A').click();
  await tap('Send for verification');
  await expect(text('Waiting for verification')).toBeVisible();

  const desk = await openPhone(officer);
  await desk.openOfficerArea();
  await desk.tap('Accounts to verify');
  await desk.tap('Mernissi Nadia');
  await expect(desk.button('Link the account')).toBeDisabled();
  await desk.radio('Nadia Mernissi').click();
  await desk.tap('Link the account');
  await expect(desk.text('No account is waiting')).toBeVisible();

  await setVisible(true);
  await expect(all('shift-row')).toContainText('N. Mernissi');
});

test('a 401 leads to sign-in', async ({ testServer, groupFixture: { amina }, openPhone }) => {
  const { all, field, tap, text, setVisible } = await openPhone(amina);
  await all('shift-row').click();
  await testServer.sql('delete from sessions');
  await setVisible(true);
  await field('E-mail address').fill(amina.email);
  await field('Password').fill('not the password');
  await tap('Sign in');
  await expect(text('Wrong e-mail address or password')).toBeVisible();
  await field('Password').fill(PASSWORD);
  await tap('Sign in');
  await expect(all('shift-row')).toBeVisible();
});

test('language and theme apply at once, last, and reach the account', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const { tap, radio, page } = await openPhone(amina);
  await tap('Settings');
  await radio('Dark').click();
  await radio('العربية').click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'الرئيسية' })).toHaveCSS(
    'color',
    'rgb(241, 245, 249)',
  );
  await expect.poll(async () => (await amina.get('/account')).body.locale).toBe('ar');
});

test('Apple sign-in leads to the profile form with the name filled in', async ({ openPhone }) => {
  const { tab, tap, field } = await openPhone();
  await tab('Roster').click();
  await tap('Sign in');
  await tap('Continue with Apple');
  await expect(field('Full name')).toHaveValue('Nadia Mernissi');
});

test('a member who signs up again reaches their account from the code screen', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  const { tab, tap, field, all } = await openPhone();
  await tab('Roster').click();
  await tap('Create an account');
  await field('E-mail address').fill(amina.email);
  await field('Password').fill('a forgotten password');
  await tap('Create an account');
  await field('6-digit code').waitFor();
  await testServer.takeMail();

  await tap('Forgot your password?');
  await expect(field('E-mail address')).toHaveValue(amina.email);
  await tap('Send the code');
  await field('New password').fill('a forgotten password');
  await field('6-digit code').fill(codeIn((await testServer.takeMail())[0]));
  await tap('Save and sign in');
  await expect(all('shift-row')).toBeVisible();
});

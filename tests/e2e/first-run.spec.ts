import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { codeIn, PASSWORD } from '../support/builders';
import { samplePath } from '../support/imports';
import { runAdminCommand } from '../support/release-server';

async function enterMailedCode(testServer, phone) {
  await phone.field('6-digit code').waitFor();
  await phone.field('6-digit code').fill(codeIn((await testServer.takeMail()).at(-1)));
}

test('an association goes from an empty database to a resident who sees their shift', async ({
  testServer,
  openPhone,
}) => {
  const officer = await openPhone();
  const resident = await openPhone();

  await test.step('the first officer sets a password', async () => {
    await runAdminCommand(testServer, ['create-officer', 'samira@example.org', 'Samira Alami']);
    await officer.tab('Roster').click();
    await officer.tap('Sign in');
    await officer.field('E-mail address').fill('samira@example.org');
    await officer.tap('Forgot your password?');
    await officer.tap('Send the code');
    await enterMailedCode(testServer, officer);
    await officer.field('New password').fill(PASSWORD);
    await officer.tap('Save and sign in');
    await officer.tap('Officer area');
  });

  await test.step('the officer creates a group', async () => {
    await officer.tap('Start by creating a group');
    await officer.field('Hospital').fill('CHU El Amel');
    await officer.field('Service').fill('Cardiology');
    await officer.field('Group name').fill('Group A');
    await officer.tap('Save');
  });

  await test.step('the officer imports a roster', async () => {
    await officer.tap('Import a roster');
    await officer.pick('Choose a file', samplePath('clean.csv'));
    await officer.tap('Choose a group');
    await officer.radio('Group A').click();
    await officer.tap('Continue');
    await officer.tap('Add unknown names');
    await officer.tap('Create 3 records');
    await officer.tap('Continue');
    await officer.tap(/^Import$/);
    await expect(officer.text('3 shifts imported')).toBeVisible();
    await officer.tap('Done');
  });

  await test.step('a resident signs up', async () => {
    await resident.tab('Roster').click();
    await resident.tap('Create an account');
    await resident.field('E-mail address').fill('helene@example.org');
    await resident.field('Password').fill(PASSWORD);
    await resident.tap('Create an account');
    await enterMailedCode(testServer, resident);
    await resident.tap('Confirm');
    await resident.field('Full name').fill('Helene Traore');
    await resident.tap('Group');
    await resident.radio('Group A').click();
    await resident.tap('Send for verification');
    await expect(resident.text('Waiting for verification')).toBeVisible();
  });

  await test.step('the officer links the account', async () => {
    await officer.tap('Accounts to verify');
    await officer.page.getByRole('checkbox', { name: 'Link to Hélène Traoré' }).click();
    await officer.tap('Link 1 account');
    await expect(officer.text('No account is waiting')).toBeVisible();
  });

  await resident.setVisible(true);
  await expect(resident.all('shift-row')).toContainText('Bloc, salle 2');
});

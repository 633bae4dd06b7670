import { codeIn, PASSWORD } from '../support/builders';
import { login, tour } from './tour';

tour('getting in', undefined, async ({ shot, press, open, field, words, testServer, page }) => {
  await open('roster.title');
  await shot('guest');
  await press('account.signIn');
  await shot('sign-in');
  await press('account.signUp');
  await press('account.signUp');
  await shot('sign-up-errors');
  await field(words('account.email')).fill('nadia.mernissi@example.org');
  await field(words('account.password')).fill(PASSWORD);
  await press('account.signUp');
  await field(words('account.code')).waitFor();
  await shot('confirm-address');
  await field(words('account.code')).fill(codeIn((await testServer.takeMail())[0]));
  await page.keyboard.press('Enter');
  await field(words('members.fullName')).waitFor();
  await shot('profile');
});

tour('pending', login('pending'), ({ shot }) => shot('pending'));

tour('settings', login('officer'), async ({ shot, press }) => {
  await press('settings.title');
  await shot('settings');
  await press('account.signOut');
  await shot('sign-out');
});

tour('password reset', undefined, async ({ shot, press, open, field, words }) => {
  await open('roster.title');
  await press('account.signIn');
  await field(words('account.email')).fill(login('member').email);
  await press('account.forgotPassword');
  await shot('password-forgotten');
  await press('account.sendCode');
  await field(words('account.code')).waitFor();
  await shot('password-reset');
});

tour('privacy', login('member'), async ({ shot, press, page, testServer }) => {
  await press('settings.title');
  await press('deletion.title');
  await shot('delete-account');
  await press('deletion.submit');
  await shot('delete-account-confirm');
  await page.goto(`${testServer.url}/privacy`);
  await shot('privacy');
});

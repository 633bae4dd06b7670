import { expect } from '@playwright/test';
import { test } from '../support/browser-test';

async function openOfficerScreen(phone, title) {
  await phone.openOfficerArea();
  await phone.tap(new RegExp(`^${title}`));
  return phone;
}

async function moveAllMembers({ tap, radio }, sourceName, targetName) {
  await tap(/^From,/);
  await radio(sourceName).click();
  await tap(/^To,/);
  await radio(targetName).click();
  await tap('Select all');
  await tap(/^Move \d/);
}

test('an officer adds a member record', async ({ groupFixture: { officer }, openPhone }) => {
  const { tap, field, radio, all } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Add a member');
  await field('Full name').fill('Tarek Ziani');
  await tap(/^Group,/);
  await radio('Group A').click();
  await tap('Save');
  await expect(all('member-row').filter({ hasText: 'Tarek Ziani' })).toContainText('No account');
});

test('an officer finds and renames a member', async ({
  groupFixture: { officer, chaima },
  openPhone,
}) => {
  const { tap, field, all, text } = await openOfficerScreen(await openPhone(officer), 'Members');
  await field('Search').fill('chaima');
  await expect(all('member-row')).toHaveCount(1);
  await all('member-row').click();
  await tap('Edit the record');
  await field('Full name').fill('Chaïma Tazi');
  await tap('Save');
  await expect(text('Chaïma Tazi')).toBeVisible();
  expect((await chaima.get('/account')).body.fullName).toBe('Chaïma Tazi');
});

test('the account filter narrows the member list', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  await testServer.record(group, 'Tarek Ziani');
  const { tap, radio, all } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap(/^Account$/);
  await radio('No account').click();
  await expect(all('member-row')).toHaveText([/Tarek Ziani/]);
});

test('a suspension closes the roster on the member’s phone', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const memberPhone = await openPhone(amina);
  await expect(memberPhone.all('shift-row')).toBeVisible();
  const { tap, button } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Amina Benali');
  await tap('Suspend the account');
  await tap('Suspend the account');
  await expect(button('Restore the account')).toBeVisible();

  await memberPhone.setVisible(true);
  await expect(memberPhone.text('Contact the association to have it restored.')).toBeVisible();
});

test('a chain of moves does not move the same members twice', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const [groupB, groupC] = [await testServer.group('Group B'), await testServer.group('Group C')];
  const omar = await testServer.member(groupB, 'Omar Tazi');
  const phone = await openOfficerScreen(await openPhone(officer), 'Move members');
  await moveAllMembers(phone, 'Group A', 'Group B');
  await expect(phone.text('3 members moved')).toBeVisible();
  await moveAllMembers(phone, 'Group B', 'Group C');
  await expect(phone.text('1 member moved')).toBeVisible();

  expect((await amina.get('/account')).body.groupId).toBe(groupB.id);
  expect((await omar.get('/account')).body.groupId).toBe(groupC.id);
});

test('"Select all" links only the applicants with an exact match', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  for (const name of ['Tarek Ziani', 'Sonia Karoui']) {
    await testServer.record(group, name);
    await testServer.createApplicant(name, group);
  }
  await testServer.createApplicant('Othmane Sefrioui');
  const { tap, text } = await openOfficerScreen(await openPhone(officer), 'Accounts to verify');
  await tap('Select all');
  await tap('Link 2 accounts');
  await expect(text('Tarek Ziani')).toHaveCount(0);
  await expect(text('Othmane Sefrioui')).toBeVisible();
});

test('a refused account is listed under Refused', async ({
  testServer,
  groupFixture: { officer },
  openPhone,
}) => {
  await testServer.createApplicant('Othmane Sefrioui');
  const { tap, tab, text } = await openOfficerScreen(
    await openPhone(officer),
    'Accounts to verify',
  );
  await tap('Othmane Sefrioui');
  await tap('Refuse the account');
  await tap('Refuse the account');
  await expect(text('No account is waiting')).toBeVisible();
  await tab('Refused').click();
  await expect(text('Othmane Sefrioui')).toBeVisible();
});

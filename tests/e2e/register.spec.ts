import { expect } from '@playwright/test';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { test } from '../support/browser-test';
import { createRegisterCsv } from '../support/register-import';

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
  await field('Search by name or number').fill('chaima');
  await expect(all('member-row')).toHaveCount(1);
  await all('member-row').click();
  await tap(/^Edit$/);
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
  const { tap, text } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Amina Benali');
  await tap(amina.email);
  await tap('Suspend the account');
  await tap('Suspend the account');
  await expect(text('Suspended', true)).toBeVisible();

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

test('"Select all" covers the applicants that are not loaded yet', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  const applicantCount = 2 * PAGE_SIZE + 5;
  for (let index = 0; index < applicantCount; index++) {
    await testServer.record(group, `Resident ${index}`);
    await testServer.createApplicant(`Resident ${index}`, group);
  }
  const { tap, text } = await openOfficerScreen(await openPhone(officer), 'Accounts to verify');
  await tap('Select all');
  await tap(`Link ${applicantCount} accounts`);
  await expect(text('No account is waiting')).toBeVisible();
});

async function createAssistantApplicant(testServer, group) {
  await testServer.record(group, 'Tarek Ziani');
  return testServer.account({
    fullName: 'Tarek Ziani',
    memberStatus: 'assistant',
    hospital: 'CHU',
    service: 'Cardiology',
    groupId: group.id,
  });
}

test('linking several accounts asks about a status that differs', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  const tarek = await createAssistantApplicant(testServer, group);
  const { page, tap, button, radio, text } = await openOfficerScreen(
    await openPhone(officer),
    'Accounts to verify',
  );
  await page.getByRole('checkbox', { name: 'Status differs' }).click();
  await tap('Link 1 account');
  await expect(button('Link 1 account')).toBeDisabled();
  await radio('Assistant doctor').click();
  await tap('Link 1 account');
  await expect(text('No account is waiting')).toBeVisible();
  expect((await tarek.get('/account')).body.memberStatus).toBe('assistant');
});

test('linking one account asks about a status that differs', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  const tarek = await createAssistantApplicant(testServer, group);
  const { tap, button, radio, text } = await openOfficerScreen(
    await openPhone(officer),
    'Accounts to verify',
  );
  await tap('Tarek Ziani');
  await radio('Tarek Ziani').click();
  await expect(button('Link the account')).toBeDisabled();
  await radio('Assistant doctor').click();
  await tap('Link the account');
  await expect(text('No account is waiting')).toBeVisible();
  expect((await tarek.get('/account')).body.memberStatus).toBe('assistant');
});

test('an outdated form keeps what was typed, and another officer’s move', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const { id: groupId } = await testServer.group('Group B');
  const { tap, field, text } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Amina Benali');
  await tap(/^Edit$/);
  await field('Full name').fill('Amina Tazi');
  await officer.post('/members/move', { memberIds: [amina.memberId], groupId }).expect(204);
  await tap('Save');
  await expect(text('Another officer saved')).toContainText('Group B');
  await expect(field('Full name')).toHaveValue('Amina Tazi');

  await tap('Save');
  await expect(field('Full name')).toBeHidden();
  expect((await amina.get('/account')).body).toMatchObject({ fullName: 'Amina Tazi', groupId });
});

test('adding a namesake shows a warning', async ({ groupFixture: { officer }, openPhone }) => {
  const { tap, field, text } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Add a member');
  await field('Full name').fill('BENALI Amina');
  await expect(text('Amina Benali is already in the register')).toBeVisible();
});

test('merging a duplicate opens the kept record with both records’ shifts', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  await testServer.shift(await testServer.record(group, 'Amina Benaly'), '2027-02-25');
  const { tap, radio, all, back } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Amina Benaly');
  await tap('Merge into another record');
  await radio('Amina Benali').click();
  await tap('Merge the records');
  await expect(all('shift-row')).toHaveCount(2);
  await back();
  await expect(all('member-row')).toHaveCount(3);
});

test('an officer deletes an unused record', async ({
  testServer,
  groupFixture: { group, officer },
  openPhone,
}) => {
  await testServer.record(group, 'Vacant');
  const { tap, all } = await openOfficerScreen(await openPhone(officer), 'Members');
  await tap('Vacant');
  await tap('Delete the record');
  await tap('Delete the record');
  await expect(all('member-row')).toHaveCount(3);
});

test('a duplicate group is pointed out until it is deleted', async ({
  testServer,
  groupFixture: { officer },
  openPhone,
}) => {
  await Promise.all([testServer.group('N1'), testServer.group('N1')]);
  const { tap, text } = await openOfficerScreen(
    await openPhone(officer),
    'Some groups have the same name',
  );
  await tap('Duplicate');
  await tap('Delete the group');
  await tap('Delete the group');
  await expect(text('Cardiology · N1')).toHaveCount(1);
  await expect(text('Duplicate')).toHaveCount(0);
});

test('an officer imports the register, and creates a missing group on the way', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  const { tap, pick, field, all, button, text } = await openOfficerScreen(
    await openPhone(officer),
    'Import the register',
  );
  const buffer = createRegisterCsv(
    'BENALI Amina,26-1,assistant,Group A',
    'Tarek Ziani,26-2,resident,Nights',
  );
  await pick('Choose a file', { name: 'register.csv', mimeType: 'text/csv', buffer });
  await expect(button('Save 1 record')).toBeDisabled();

  await tap('Add a group');
  await field('Hospital').fill('CHU El Amel');
  await field('Service').fill('Surgery');
  await tap(/^Save$/);
  await expect(all('register-change')).toHaveText([/Resident → Assistant/, /Surgery · Nights/]);
  await tap('Save 2 records');
  await expect(text('Register updated')).toBeVisible();
});

import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { swapShifts } from '../support/builders';
import { csv, sample, sampleGroup, samplePath } from '../support/imports';

async function preview(phone, file, group = 'Group B') {
  await phone.page.setViewportSize({ width: 390, height: 2600 });
  await phone.openOfficerArea();
  await phone.tap('Import a roster');
  await phone.pick('Choose a file', file);
  await phone.tap('Choose a group');
  await phone.radio(group).click();
  return phone;
}

test('namesakes and other doubts block Import until they are resolved @check-10', async ({
  testServer,
  openPhone,
}) => {
  const { officer, roster, namesakes } = await sampleGroup(testServer);
  const { button, tap, radio, field, all, text } = await preview(
    await openPhone(officer),
    samplePath('needs-choices.csv'),
  );
  const card = (line) => all('import-question').filter({ hasText: `Line ${line}:` });
  const settle = async (line, role, name) => {
    await card(line).getByRole(role, { name }).click();
    await expect(card(line)).toBeHidden();
  };

  await settle(4, 'button', 'Skip');
  await settle(5, 'radio', '24 h in all');
  await field('Date').fill('28/02/2027');
  await settle(6, 'button', 'Correct');
  await field('End').fill('15h');
  await settle(7, 'button', 'Correct');
  await settle(8, 'radio', 'Hélène');
  await settle(9, 'button', 'Skip');
  await expect(card(3)).toContainText('several members have this name');
  await expect(button('Import 6 shifts')).toBeDisabled();

  await radio('21-00958').click();
  await expect(button('Import 6 shifts')).toBeEnabled();
  await tap('Undo my last choice');
  await radio('25-03102').click();
  await tap('Import 6 shifts');
  await expect(text('Roster imported: 6 added')).toBeVisible();
  expect((await roster()).find(({ date }) => date === '2027-03-02').assigneeId).toBe(
    namesakes[1].id,
  );
});

test('one checklist fills an empty group, leaving placeholders out', async ({
  testServer,
  openPhone,
}) => {
  await testServer.group('Group C');
  const { tap, page, button } = await preview(
    await openPhone(await testServer.officer()),
    samplePath('needs-choices.csv'),
    'Group C',
  );
  await tap('Add unknown names');
  await expect(page.getByRole('checkbox', { checked: false })).toContainText([
    'Vacant',
    'Amina Benali / Hélène Traoré',
  ]);
  await tap('Create 2 records');
  await expect(button('Add unknown names')).toBeHidden();
});

test('a correction keeps a swap, and waits for a word on missing shifts', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, roster, amina, helene } = await sampleGroup(testServer);
  await importFile(sample('clean.csv'));
  await swapShifts(amina, (await roster())[0], helene);
  const buffer = Buffer.from(
    csv(
      '2027-03-01,08:00,14:00,Urgences,Amina Benali',
      '2027-03-27,19:00,00:00,Bloc,Hélène Traoré',
    ),
  );
  const { radio, button, tap, text } = await preview(await openPhone(officer), {
    name: 'corrigé.csv',
    mimeType: 'text/csv',
    buffer,
  });

  await radio('Keep the swap').click();
  await expect(text('Keep or cancel the missing shift')).toBeVisible();
  await expect(button('Import 2 shifts')).toBeDisabled();
  await radio('Cancel').click();
  await tap('Import 2 shifts');
  await expect
    .poll(roster)
    .toMatchObject([{ assigneeId: helene.memberId, end: '14:00' }, { location: 'Bloc' }]);
  await tap('Import a roster');
  await expect(text('corrigé.csv')).toBeVisible();
});

test('a file in another encoding is explained, and can be replaced', async ({
  testServer,
  openPhone,
}) => {
  const { officer } = await sampleGroup(testServer);
  const { text, pick, radio, button } = await preview(
    await openPhone(officer),
    samplePath('windows-1252.csv'),
  );
  await expect(text('The file is not UTF-8 text')).toBeVisible();
  await pick('windows-1252.csv', samplePath('unsure-date-order.csv'));
  await radio('3 April 2027').click();
  await expect(button('Import 2 shifts')).toBeEnabled();
});

test('members who have moved to another group keep their shifts in a second import', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, amina, helene } = await sampleGroup(testServer);
  await importFile(sample('clean.csv'));
  const { id: groupId } = await testServer.group('Group C');
  await officer.post('/members/move', { memberIds: [amina.memberId, helene.memberId], groupId });

  const { tap, text } = await preview(await openPhone(officer), samplePath('clean.csv'));
  await tap('Members of other groups');
  await tap('Use 2 records');
  await tap('Import 3 shifts');
  await expect(text('Roster imported: no change')).toBeVisible();
});

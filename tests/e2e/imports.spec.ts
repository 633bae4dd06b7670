import { read, write } from '@e965/xlsx';
import { expect } from '@playwright/test';
import { buildSampleRoster } from '../../dev/server/sample-roster';
import { test } from '../support/browser-test';
import { swapShifts } from '../support/builders';
import { csv, importerFor, sample, sampleGroup, samplePath } from '../support/imports';

const toUpload = (content, name = 'roster.csv') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function openFile(phone, file, group = 'Group B') {
  await phone.page.setViewportSize({ width: 390, height: 1600 });
  await phone.openOfficerArea();
  await phone.tap('Import a roster');
  await phone.pick('Choose a file', file);
  await phone.tap(/Choose a group|Cardiology/);
  await phone.radio(group).click();
  return phone;
}

async function createWorkbookGroup(testServer) {
  const team = await sampleGroup(testServer);
  const otherNames = ['Bilal Toumi', 'Chaïma Ferhat', 'Mourad Aït Ali', 'Soukaïna Filali'];
  for (const name of otherNames) await testServer.record(team.group, name);
  return { ...team, names: ['Amina Benali', ...otherNames] };
}

const fullDay = {
  labels: { reanimation: { action: 'import', hours: { start: '08:00', end: '08:00' } } },
};

test('a name that matches two members blocks the import until it is resolved @check-10', async ({
  testServer,
  openPhone,
}) => {
  const { officer, roster, namesakes } = await sampleGroup(testServer);
  const file = toUpload(csv('2027-03-02,08:00,20:00,Urgences,Mohamed Alaoui'));
  const { button, tap, tab, radio, text } = await openFile(await openPhone(officer), file);

  await tap('Continue');
  await expect(text('Which one?')).toBeVisible();
  await expect(button('Continue')).toBeDisabled();
  await expect(tab('Review')).toBeDisabled();
  await radio('25-03102').click();
  await tap('Continue');
  await tap(/^Import$/);
  await expect(text('1 shift imported')).toBeVisible();
  expect(await roster()).toMatchObject([{ assigneeId: namesakes[1].id }]);
});

for (const [answer, expectedLocations] of [
  ['Not a shift', ['Bloc']],
  ['It is a shift', ['Bloc', 'Congé']],
]) {
  test(`a row that is marked as leave takes the answer "${answer}"`, async ({
    testServer,
    openPhone,
  }) => {
    const { officer, roster } = await sampleGroup(testServer);
    const file = csv('2027-03-14,8h,20h,Bloc,Amina Benali', '2027-03-15,8h,20h,Congé,Amina Benali');
    const { tap, text } = await openFile(await openPhone(officer), toUpload(file));

    await tap('Continue');
    await tap('A shift, or an absence?');
    await tap(answer);
    await tap('Continue');
    await tap('Import and tell 1 member');
    await expect(text(/shifts? imported/)).toBeVisible();
    expect((await roster()).map((shift) => shift.location)).toEqual(expectedLocations);
  });
}

test('a workbook imports after one question', async ({ testServer, openPhone }) => {
  const { officer, roster } = await createWorkbookGroup(testServer);
  const { tap, radio, text } = await openFile(
    await openPhone(officer),
    samplePath('layouts/dates-by-posts.xlsx'),
  );

  await tap('Continue');
  await expect(text('1 column needs hours')).toBeVisible();
  await tap('Réanimation');
  await radio('24 h').click();
  await tap('Apply to 31 shifts');
  await tap('Continue');
  await tap('Import and tell 3 members');
  await expect(text('Tell Bilal Toumi yourself')).toBeVisible();
  expect(await roster()).toHaveLength(98);
  await tap('See the shifts');
  await expect(text('Monday 1 March').first()).toBeVisible();
});

test('a corrected workbook keeps a swap', async ({ testServer, openPhone }) => {
  const { officer, importFile, roster, youssef, amina } = await createWorkbookGroup(testServer);
  await importFile(sample('layouts/dates-by-posts.xlsx'), fullDay);
  const shift = (await roster()).find(({ assigneeId }) => assigneeId === youssef.memberId);
  await swapShifts(youssef, shift, amina);
  const workbook = read(sample('layouts/dates-by-posts.xlsx'));
  workbook.Sheets.Feuil1.C7 = { t: 's', v: 'Youssef El Idrissi' };
  const corrected = toUpload(write(workbook, { type: 'buffer' }), 'corrigé.xlsx');
  const { tap, text, all } = await openFile(await openPhone(officer), corrected);

  await tap('Continue');
  await expect(all('import-row').filter({ hasText: 'Swap kept' })).toContainText('Amina Benali');
  await tap('Import and tell 2 members');
  await expect(text('98 shifts imported')).toBeVisible();
  expect((await roster()).find(({ id }) => id === shift.id).assigneeId).toBe(amina.memberId);
});

/** Imports April's workbook from the Officer area, and returns the number of taps. */
async function countImportTaps(phone, names, extraTaps: string[] = []) {
  const { page, openOfficerArea, tap, pick, text } = phone;
  await openOfficerArea();
  // The tap on the file in the system's picker is outside the page.
  let tapCount = 1;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countTap(), true));

  await tap('Import a roster');
  await pick('Choose a file', toUpload(buildSampleRoster('2027-04', names), 'avril.xlsx'));
  for (const name of [...extraTaps, 'Continue', 'Import and tell']) await tap(name);
  await expect(text('90 shifts imported')).toBeVisible();
  return tapCount;
}

test('the next month imports in 5 taps from the Officer area', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, names } = await createWorkbookGroup(testServer);
  await importFile(sample('layouts/dates-by-posts.xlsx'), fullDay);
  expect(await countImportTaps(await openPhone(officer), names)).toBe(5);
});

test('it takes a new officer 6 taps after an import into another group', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, names } = await createWorkbookGroup(testServer);
  await importFile(sample('layouts/dates-by-posts.xlsx'), fullDay);
  await testServer.sql("update import_batches set created_at = created_at - interval '1 day'");
  const otherGroup = await testServer.group('Group C');
  await testServer.record(otherGroup, 'Zoé Martin');
  await importerFor(officer, otherGroup).importFile(csv('2027-03-01,8,20,Bloc,Zoé Martin'));

  const phone = await openPhone(await testServer.officer());
  expect(await countImportTaps(phone, names, ['Switch to that group?'])).toBe(6);
});

test('a retry after a lost response still says whom to tell', async ({ testServer, openPhone }) => {
  const { officer } = await createWorkbookGroup(testServer);
  const file = toUpload(csv('2027-03-02,8,20,Bloc,Bilal Toumi'));
  const { page, tap, text, all } = await openFile(await openPhone(officer), file);
  await tap('Continue');
  // The app retries by itself, so every response is dropped.
  await page.route('**/imports', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await tap(/^Import$/);
  await expect(all('import-unchanged')).toContainText('1');
  await page.unrouteAll({ behavior: 'wait' });

  await tap(/^Import$/);
  await expect(text('Tell Bilal Toumi yourself')).toBeVisible();
});

test('unreadable values are corrected in place', async ({ testServer, openPhone }) => {
  const { officer, roster } = await sampleGroup(testServer);
  const file = csv('2027-02-30,8,20,Bloc,Amina Benali', '2027-03-02,8:00,5:00,Bloc,Amina Benali');
  const { tap, radio, field, text } = await openFile(await openPhone(officer), toUpload(file));

  await tap('Continue');
  await expect(text('2 points to check')).toBeVisible();
  await tap('Type other hours');
  await field('Start').fill('9h');
  await field('End').fill('17h30');
  await tap('Apply to this shift');
  await tap('Correct');
  await tap('Date');
  await radio('28 February').click();
  await tap('Apply to this shift');
  await tap('Continue');
  await tap('Import and tell');
  await expect
    .poll(roster)
    .toMatchObject([{ date: '2027-02-28' }, { start: '09:00', end: '17:30' }]);
});

test('the checklist of new members leaves out placeholders and near-duplicates', async ({
  testServer,
  openPhone,
}) => {
  await testServer.group('Group C');
  const names = ['Mohammed Tahiri', 'Mohamed Tahiri', 'M. Tahiri', 'Congé'];
  const file = csv(...names.map((name, index) => `2027-03-1${index},8,20,Bloc,${name}`));
  const { tap, page } = await openFile(
    await openPhone(await testServer.officer()),
    toUpload(file),
    'Group C',
  );

  await tap('Continue');
  await tap('Add unknown names');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Mohammed Tahiri/]);
});

test('cancelling all missing shifts is confirmed with the count, and spares worked ones', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, roster } = await sampleGroup(testServer);
  const dates = ['02-01', ...Array.from({ length: 12 }, (_, index) => `03-${10 + index}`)];
  const rows = dates.map((date) => `2027-${date},8,20,Bloc,Amina Benali`);
  await importFile(csv(...rows));
  const { tap, text } = await openFile(await openPhone(officer), toUpload(csv(rows.at(-1))));

  await tap('Continue');
  await tap('Cancel all upcoming');
  await tap('Import and tell');
  await expect(text('Cancel 11 shifts?')).toBeVisible();
  await tap('Confirm and import');
  await expect.poll(roster).toMatchObject([{ date: '2027-02-01' }, { date: '2027-03-21' }]);
});

test('a correction asks before it undoes a swap', async ({ testServer, openPhone }) => {
  const { officer, importFile, roster, amina, helene } = await sampleGroup(testServer);
  await importFile(csv('2027-03-01,8,20,Bloc,Amina Benali'));
  await swapShifts(amina, (await roster())[0], helene);
  const { radio, tap } = await openFile(
    await openPhone(officer),
    toUpload(csv('2027-03-01,8,14,Bloc,Amina Benali')),
  );

  await tap('Continue');
  await radio('It corrects the roster').click();
  await radio('Keep the swap').click();
  await tap('Import and tell 1 member');
  await expect.poll(roster).toMatchObject([{ assigneeId: helene.memberId, end: '14:00' }]);
});

test('a file in another encoding is explained, and can be replaced', async ({
  testServer,
  openPhone,
}) => {
  const { officer } = await sampleGroup(testServer);
  const { text, pick, radio, tap } = await openFile(
    await openPhone(officer),
    samplePath('windows-1252.csv'),
  );

  await expect(text('Pick the Excel workbook itself')).toBeVisible();
  await pick('windows-1252.csv', samplePath('unsure-date-order.csv'));
  await tap('Continue');
  await radio('3 April 2027').click();
  await tap('Continue');
  await expect(text('3 Apr – 4 May 2027')).toBeVisible();
});

test('members who have moved to another group keep their shifts in a second import', async ({
  testServer,
  openPhone,
}) => {
  const { officer, importFile, amina, helene } = await sampleGroup(testServer);
  await importFile(sample('clean.csv'));
  const { id: groupId } = await testServer.group('Group C');
  await officer.post('/members/move', { memberIds: [amina.memberId, helene.memberId], groupId });
  const { tap, all } = await openFile(await openPhone(officer), samplePath('clean.csv'));

  await tap('Continue');
  await tap('Confirm 2 suggestions');
  await tap('Continue');
  await expect(all('import-unchanged')).toContainText('3');
});

import { buildSampleRoster } from '../../dev/server/sample-roster';
import { swapShifts } from '../support/builders';
import { csv, importerFor, samplePath } from '../support/imports';
import { login, tour } from './tour';

const toUpload = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function openImport({ openOfficerArea, press }) {
  await openOfficerArea();
  await press('imports.title');
}

tour('import', login('officer'), async (phone) => {
  const { shot, press, pick, radio, tap, words, page, button } = phone;
  const tapLast = () => page.getByRole('button').last().click();
  await openImport(phone);
  await press('members.chooseGroup');
  await radio('Groupe B').click();
  await shot('import');
  await pick(words('common.chooseFile'), samplePath('windows-1252.csv'));
  await page.getByRole('alert').waitFor();
  await shot('import-refused');
  const otherRoster = csv('2027-04-01,8,20,Bloc,Yasmine Belkacem');
  await pick('windows-1252.csv', toUpload('groupe-a.csv', otherRoster));
  await shot('import-other-group');
  const names = ['BENALI A.', 'Dr IDRISSI', 'ALAOUI M.', 'OUAZZANI', 'Hélène Traoré'];
  await pick('groupe-a.csv', toUpload('gardes-avril.xlsx', buildSampleRoster('2027-04', names)));
  await shot('import-file');
  await press('common.continue');
  await shot('import-shifts');
  await tap('Réanimation');
  await radio(words('imports.fullDayPreset')).click();
  await shot('import-hours');
  await tap('30');
  await press('common.continue');
  await shot('import-names');
  for (const index of [1, 0])
    await page
      .getByRole('button', { name: words('imports.confirm'), exact: true })
      .nth(index)
      .click();
  await radio('Mohamed Alaoui').click();
  await press('imports.createMember');
  await press('common.continue');
  await tapLast();
  await button(words('imports.seeShifts')).waitFor();
  await shot('import-done');
});

tour('import with leave', login('officer'), async (phone) => {
  const { shot, press, pick, radio, tap, words } = phone;
  await openImport(phone);
  await press('members.chooseGroup');
  await radio('Groupe B').click();
  const file = csv('2027-04-20,8,20,Bloc,Hélène Traoré', '2027-04-21,8,20,Congé,Hélène Traoré');
  await pick(words('common.chooseFile'), toUpload('avril.csv', file));
  await press('common.continue');
  await shot('import-leave');
  await tap('Congé');
  await shot('import-leave-answer');
});

tour('corrected import', login('officer'), async (phone) => {
  const { shot, press, pick, radio, words, all, testServer } = phone;
  const [group] = await testServer.sql("select id from groups where name = 'Groupe B'");
  const giver = await testServer.member(group, 'Adam Mejri');
  const taker = await testServer.member(group, 'Nadia Saadi');
  const createFile = (...rows) =>
    csv(
      ...[...rows, ...[20, 21, 22, 23].map((day) => `${day},8,20,Bloc,Hélène Traoré`)].map(
        (row) => `2027-04-${row}`,
      ),
    );
  const { importFile, roster } = importerFor(await testServer.officer(), group);
  await importFile(
    createFile(
      '06,8,20,Réa,Adam Mejri',
      '07,20,8,Urgences,Amina Benali',
      '09,8,14,Bloc,Youssef El Idrissi',
      '25,9,17,Néonat,Nadia Saadi',
    ),
  );
  await swapShifts(
    giver,
    (await roster()).find(({ date }) => date === '2027-04-06'),
    taker,
  );

  await openImport(phone);
  await pick(words('common.chooseFile'), samplePath('needs-choices.csv'));
  await press('common.continue');
  await shot('import-values');
  await phone.back();
  const corrected = createFile(
    '06,8,20,Néonat,Adam Mejri',
    '12,20,8,Urgences,Amina Benali',
    '09,8,14,Bloc,Hélène Traoré',
  );
  await pick('needs-choices.csv', toUpload('avril.csv', corrected));
  await press('common.continue');
  await all('import-question').first().getByRole('radio').first().click();
  await radio(words('imports.swapKeep')).click();
  await shot('import-review');
  await all('missing-shift').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shot('import-differences');
  await all('import-row').filter({ hasText: 'Youssef' }).click();
  await shot('import-row');
});

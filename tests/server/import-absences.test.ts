import { expect } from 'vitest';
import { test } from '../support/import-test';
import { getVerdicts } from '../support/imports';

const createList = (extraTitle, ...rows) =>
  [`Date;Début;Fin;Lieu;Nom;${extraTitle}`, ...rows].join('\n');

const createListWithLeave = (month) =>
  createList(
    'Type',
    `14/${month}/2027;8h;20h;Bloc;Amina Benali;Garde`,
    `15/${month}/2027;8h;20h;Bloc;Hélène Traoré;Congé`,
  );

test.for([
  ['Type', '8h;20h;Bloc;Hélène Traoré;Congé'],
  ['Statut', '8h;20h;Bloc;Hélène Traoré;ANNULÉE'],
  ['Observations', '8h;20h;Bloc;Hélène Traoré;congé de maternité'],
  ['Status', '8h;20h;Bloc;Hélène Traoré;Annual leave'],
  ['النوع', '8h;20h;Bloc;Hélène Traoré;إجازة مرضية'],
  ['Type', '8h;20h;Repos;Hélène Traoré;'],
  ['Type', 'Absente;;Bloc;Hélène Traoré;'],
])('a list with the column "%s" asks if "%s" is a shift', async ([title, cells], { team }) => {
  const file = createList(title, '14/03/2027;8h;20h;Bloc;Amina Benali;', `15/03/2027;${cells}`);
  expect(getVerdicts(await team.preview(file))).toEqual(['added', 'doubtful_label']);
});

test.for([
  'Maladies infectieuses;Hélène Traoré;',
  'Salle de récupération;Hélène Traoré;',
  'Bloc;Hélène Traoré;remplace Benali en congé',
])('the row "%s" is a shift', async (cells, { team }) => {
  const file = createList('Observations', `14/03/2027;8h;20h;${cells}`);
  expect(getVerdicts(await team.preview(file))).toEqual(['added']);
});

test('a grid asks if a leave column with hours is a shift', async ({ team }) => {
  const file = 'Date;Bloc 8h-20h;Congé 8h-20h\n14/03/2027;Amina Benali;Hélène Traoré';
  expect(getVerdicts(await team.preview(file))).toEqual(['added', 'doubtful_label']);
});

test('a row that is confirmed as a shift keeps its own hours and location', async ({ team }) => {
  await team.importFile(createListWithLeave('03'), { labels: { conge: { action: 'import' } } });
  expect((await team.roster()).at(-1)).toMatchObject({
    date: '2027-03-15',
    start: '08:00',
    end: '20:00',
    location: 'Bloc',
  });
});

test('the next month skips leave without a question', async ({ team }) => {
  await team.importFile(createListWithLeave('03'), { labels: { conge: { action: 'skip' } } });
  expect(getVerdicts(await team.preview(createListWithLeave('04')))).toEqual(['added', 'skipped']);
});

test('a correction that marks a row as leave reports its shift as missing', async ({ team }) => {
  await team.importFile(createListWithLeave('03').replace('Congé', 'Garde'));
  const choices = { labels: { conge: { action: 'skip' } } };
  const { missing } = await team.preview(createListWithLeave('03'), choices);
  expect(missing).toMatchObject([{ date: '2027-03-15' }]);
});

import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { swapShifts } from '../support/builders';
import { createUpgradedServer } from '../support/release-fixture';
import { outcome, test } from '../support/server-test';

const requestExport = (officer, groupId, month) =>
  officer.get('/shifts/export').query({ groupId, month });

async function getDataLines(officer, groupId, month) {
  const { text } = await requestExport(officer, groupId, month).expect(200);
  return text.split('\r\n').slice(1, -1);
}

test('a row has the hours, the first assignee and the current one', async ({
  groupFixture: { group, officer, amina, aminaShift, bilal, chaima, chaimaShift },
}) => {
  await swapShifts(amina, aminaShift, bilal);
  await swapShifts(bilal, aminaShift, chaima);
  await officer.patch(`/shifts/${chaimaShift.id}`, { end: '15:30' });

  expect(await getDataLines(officer, group.id, '2027-02')).toEqual([
    '2027-02-15;08:00;20:00;Emergency;12;0;0;Amina Benali;;Chaïma Ferhat;',
    '2027-02-18;20:00;08:00;Intensive care;12;1;0;Bilal Toumi;;Bilal Toumi;',
    '2027-02-21;08:00;15:30;Emergency;7,5;0;1;Chaïma Ferhat;;Chaïma Ferhat;',
  ]);
});

test('cancelled shifts, other months and other groups are left out', async ({
  testServer,
  groupFixture: { group, officer, amina, aminaShift },
}) => {
  await officer.delete(`/shifts/${aminaShift.id}`);
  await testServer.shift(amina, '2027-01-31', { start: '20:00', end: '08:00' });
  await testServer.shift(amina, '2027-03-01');
  await testServer.shift(amina, '2027-02-02', { groupId: (await testServer.group('Group B')).id });

  const lines = await getDataLines(officer, group.id, '2027-02');
  expect(lines.map((line) => line.slice(0, 10))).toEqual(['2027-02-18', '2027-02-21']);
});

test('the weekend column follows the association’s setting', async ({
  groupFixture: { group, officer },
}) => {
  await officer.put('/association', { name: { en: 'Residents' }, weekendDays: [4, 5] }).expect(200);

  const lines = await getDataLines(officer, group.id, '2027-02');
  expect(lines.map((line) => line.split(';')[6])).toEqual(['0', '1', '0']);
});

test('the file is named, and starts with a BOM and headers in the officer’s language', async ({
  testServer,
}) => {
  const officer = await testServer.account({ role: 'officer', status: 'active', locale: 'fr' });
  const { text, headers } = await requestExport(officer, (await testServer.group()).id, '2027-02');

  expect(text).toMatch(/^\uFEFFDate;Début;Fin;Lieu;Heures;/);
  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringContaining('cardiology-group-a-2027-02.csv'),
  });
});

test('Arabic names, delimiters and formulas stay text', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const record = await testServer.record(group, 'أمينة بنعلي', { memberNumber: '26-04864' });
  await testServer.shift(record, '2027-04-01', { location: '=SOMME(1;2)' });

  expect(await getDataLines(officer, group.id, '2027-04')).toEqual([
    `2027-04-01;08:00;20:00;"'=SOMME(1;2)";12;0;0;أمينة بنعلي;26-04864;أمينة بنعلي;26-04864`,
  ]);
});

test('an unknown group is refused', async ({ testServer }) => {
  const response = await requestExport(await testServer.officer(), randomUUID(), '2027-02');
  expect(outcome(response)).toBe('404 unknown_group');
});

test('a shift swapped under 1.0 keeps its first assignee', async () => {
  const { users, ids, close } = await createUpgradedServer();
  onTestFinished(close);

  const [dayShift, nightShift] = await getDataLines(users.officer, ids.group, '2027-03');
  expect(dayShift).toMatch(/Amina Benali;.*;Bilal Toumi/);
  expect(nightShift).toMatch(/Bilal Toumi;.*;Amina Benali/);
});

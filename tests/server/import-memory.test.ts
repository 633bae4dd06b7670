import { describe, expect } from 'vitest';
import { test } from '../support/import-test';
import { csv, getVerdicts, importerFor } from '../support/imports';

const NIGHT = { start: '20:00', end: '08:00' };
const createList = (month, ...names) =>
  csv(...names.map((name, index) => `2027-${month}-${10 + index},8,20,Bloc,"${name}"`));
const createGrid = (month, header = 'Réa;Congés') =>
  `Date;${header}\n2027-${month}-05;Amina Benali;Hélène Traoré\n2027-${month}-06;Hélène Traoré;`;
const labels = {
  rea: { action: 'import', hours: NIGHT, location: 'Réanimation' },
  conges: { action: 'skip' },
};
const assignName = (key, memberId) => ({ names: { [key]: { action: 'assign', memberId } } });

describe('a label', () => {
  test('without hours flags its rows', async ({ team }) => {
    expect(getVerdicts(await team.preview(createGrid('03')))).toEqual(
      Array(3).fill('unknown_hours'),
    );
  });

  test('is answered as last time in the next month', async ({ team }) => {
    await team.importFile(createGrid('03'), { labels });
    expect(await team.preview(createGrid('04'))).toMatchObject({
      labels: [{ origin: 'remembered' }, { origin: 'remembered' }],
      rows: [
        { ...NIGHT, location: 'Réanimation', outcome: 'added' },
        { outcome: 'skipped' },
        { outcome: 'added' },
      ],
    });
  });

  test('is asked again in a file with mostly other labels', async ({ team }) => {
    await team.importFile(createGrid('03'), { labels });
    expect(getVerdicts(await team.preview(createGrid('04', 'Réa;Bloc')))[0]).toBe('unknown_hours');
  });

  test('takes its weekend hours on the weekend days of the association', async ({ team }) => {
    await team.officer
      .put('/association', { name: { fr: 'AMR', ar: '', en: '' }, weekendDays: [4, 5] })
      .expect(200);
    const rea = { ...labels.rea, weekendHours: { start: '08:00', end: '08:00' } };
    await team.importFile(createGrid('03'), { labels: { ...labels, rea } });
    expect((await team.roster()).map(({ start }) => start)).toEqual(['08:00', '20:00']);
  });
});

test('confirmed hours apply in the next month', async ({ team }) => {
  await team.importFile(csv('2027-03-01,8:00,5:00,Bloc,Amina Benali'), {
    starts: { '08:00-05:00': '08:30' },
    ends: { '08:00-05:00': '17:00' },
  });
  const { rows } = await team.preview(csv('2027-04-01,8:00,5:00,Bloc,Amina Benali'));
  expect(rows).toMatchObject([{ start: '08:30', end: '17:00', problems: [] }]);
});

describe('a date order', () => {
  const [first, second] = ['03/04', '03/05'].map((date) => `${date}/2027,8,20,Bloc,Amina Benali`);

  test('holds for a file that repeats a row', async ({ team }) => {
    await team.importFile(csv(first), { dateOrder: 'month-first' });
    expect((await team.preview(csv(first, second))).rows).toMatchObject([
      { date: '2027-03-04', outcome: 'unchanged' },
      { date: '2027-03-05', outcome: 'added' },
    ]);
  });

  test('is asked again for a file of other rows', async ({ team }) => {
    await team.importFile(csv(first), { dateOrder: 'month-first' });
    expect(getVerdicts(await team.preview(csv(second)))).toEqual(['date_order']);
  });

  test('can be changed in a second import', async ({ team }) => {
    await team.importFile(csv(first), { dateOrder: 'month-first' });
    const { rows } = await team.preview(csv(first), { dateOrder: 'day-first' });
    expect(rows[0].date).toBe('2027-04-03');
  });
});

test('a layout that the officer chose is picked in the next month', async ({ team }) => {
  const createFile = (month) =>
    `Date;Zoé\n2027-${month}-05;Bloc 8h-20h\n2027-${month}-06;Amina Benali`;
  const { body } = await team.upload(createFile('03'), 'roster.csv', { layout: 'dates-by-names' });
  const choices = {
    labels: { 'amina benali': { action: 'skip' } },
    names: { zoe: { action: 'create', memberStatus: 'resident' } },
  };
  expect((await team.preview(createFile('04'))).source.layout).toBe('dates-by-posts');
  await team.confirm(body, choices).expect(201);
  expect((await team.preview(createFile('04'))).source.layout).toBe('dates-by-names');
});

describe('a spelling', () => {
  test('is matched as last time', async ({ team }) => {
    await team.importFile(
      createList('03', 'BENALI A.'),
      assignName('a benali', team.amina.memberId),
    );
    expect((await team.preview(createList('04', 'A. Benali'))).rows).toMatchObject([
      { memberId: team.amina.memberId, problems: [] },
    ]);
  });

  test('yields to an exact name', async ({ team, testServer }) => {
    await team.importFile(
      createList('03', 'Amina Benalli'),
      assignName('amina benalli', team.amina.memberId),
    );
    const { id } = await testServer.record(team.group, 'Amina Benalli');
    expect((await team.preview(createList('04', 'Amina Benalli'))).rows[0].memberId).toBe(id);
  });

  test('is asked again once it also fits a new member', async ({ team, testServer }) => {
    await team.importFile(
      createList('03', 'BENALI A.'),
      assignName('a benali', team.amina.memberId),
    );
    await testServer.record(team.group, 'Adam Benali');
    expect(getVerdicts(await team.preview(createList('04', 'BENALI A.')))).toEqual([
      'ambiguous_name',
    ]);
  });

  test('is asked again once its member changes group', async ({ team, testServer }) => {
    await team.importFile(
      createList('03', 'BENALI A.'),
      assignName('a benali', team.amina.memberId),
    );
    const { id: groupId } = await testServer.group();
    await team.officer.post('/members/move', { memberIds: [team.amina.memberId], groupId });
    expect(getVerdicts(await team.preview(createList('04', 'BENALI A.')))).toEqual([
      'unknown_name',
    ]);
  });

  test('that fits several members is asked for each new row only', async ({ team }) => {
    await team.importFile(createList('03', 'Alaoui'), assignName('alaoui', team.namesakes[1].id));
    expect(getVerdicts(await team.preview(createList('03', 'Alaoui', 'Alaoui')))).toEqual([
      'unchanged',
      'ambiguous_name',
    ]);
  });

  test('of initials does not match them in another order', async ({ team }) => {
    await team.importFile(createList('03', 'A.B.'), assignName('ab', team.amina.memberId));
    expect(getVerdicts(await team.preview(createList('04', 'AB', 'B.A.')))).toEqual([
      'added',
      'unknown_name',
    ]);
  });
});

describe('new names', () => {
  const file = createList('03', 'M. Tahiri', 'Mohammed Tahiri', 'Mohamed Tahiri', 'Congé');

  test('are compared with each other', async ({ team }) => {
    const { names } = await team.preview(file);
    expect(names.map(({ kind, similarKey }) => similarKey ?? kind)).toEqual([
      'mohammed tahiri',
      'person',
      'mohammed tahiri',
      'placeholder',
    ]);
  });

  test('become one member, under every spelling in the next month', async ({ team }) => {
    const alias = { action: 'alias', nameKey: 'mohammed tahiri' };
    await team.importFile(file, {
      names: {
        'mohammed tahiri': { action: 'create', memberStatus: 'resident' },
        'mohamed tahiri': alias,
        'm tahiri': alias,
        conge: { action: 'skip' },
      },
    });
    await team.importFile(file.replaceAll('-03-', '-04-'));
    const shifts = await team.roster();
    expect(shifts.map(({ assigneeId }) => assigneeId)).toEqual(Array(6).fill(shifts[0].assigneeId));
  });
});

test('several names in a row of a list can be split, once', async ({ team }) => {
  const file = createList('03', 'Amina Benali / Hélène Traoré');
  await team.importFile(file, { rows: { 2: { splitNames: true } } });
  expect(getVerdicts(await team.preview(file))).toEqual(['unchanged', 'unchanged']);
});

describe('a file that is uploaded to another group', () => {
  async function previewElsewhere(testServer, team, file) {
    return importerFor(team.officer, await testServer.group()).preview(file);
  }

  test('suggests the group that has its names', async ({ team, testServer }) => {
    for (const name of ['Sara Kettani', 'Omar Jebali']) await testServer.record(team.group, name);
    const file = createList('03', 'Sara Kettani', 'Dr Omar Jebali', 'Zoé');
    expect((await previewElsewhere(testServer, team, file)).suggestedGroupId).toBe(team.group.id);
  });

  test('suggests the group that remembers its spellings', async ({ team, testServer }) => {
    await team.importFile(createList('03', 'Mina'), assignName('mina', team.amina.memberId));
    const preview = await previewElsewhere(testServer, team, createList('04', 'Mina'));
    expect(preview.suggestedGroupId).toBe(team.group.id);
  });

  test('does not suggest the group of one visitor', async ({ team, testServer }) => {
    await testServer.record(team.group, 'Lina Saadi');
    const file = createList('03', 'Lina Saadi', 'Zoé', 'Yanis');
    expect((await previewElsewhere(testServer, team, file)).suggestedGroupId).toBeUndefined();
  });
});

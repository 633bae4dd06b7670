import { read, utils } from '@e965/xlsx';
import { describe, expect } from 'vitest';
import { importPreview } from '@tanawub/shared/imports';
import { test } from '../support/import-test';
import { createWorkbook, getVerdicts, importerFor, sample } from '../support/imports';

const { members, files } = JSON.parse(sample('layouts/expected.json').toString());
const [AMINA, HELENE] = ['Amina Benali', 'Hélène Traoré'];

/** Builds a CSV file in which @A and @H stand for two members' names. */
const createFile = (...lines) => lines.join('\n').replaceAll('@A', AMINA).replaceAll('@H', HELENE);
const summarizeRows = ({ rows }) =>
  rows.map(({ date, start, end, location, memberName }) =>
    [
      date.replace('2027-', ''),
      start && `${start}-${end}`,
      location,
      memberName.replace(AMINA, '@A').replace(HELENE, '@H'),
    ]
      .filter(Boolean)
      .join(' '),
  );

describe.for(Object.entries(files))('%s', ([name, { shifts, otherRows = 0 }]) => {
  const bytes = sample(`layouts/${name}`);

  async function expectShifts(testServer, file, memberNames) {
    const group = await testServer.group();
    for (const fullName of memberNames) await testServer.record(group, fullName);
    const { rows } = importPreview.parse(
      await importerFor(await testServer.officer(), group).preview(file),
    );
    const found = rows.map(({ date, start, end, memberName, problems }) =>
      problems.some((problem) => problem !== 'unknown_name')
        ? [date, null, null, memberName]
        : [date, start, end, memberName],
    );
    expect(found).toEqual(expect.arrayContaining(shifts));
    expect(found).toHaveLength(shifts.length + otherRows);
  }

  test('gives its expected rows', ({ testServer }) => expectShifts(testServer, bytes, members));

  test('gives them in a group without members', ({ testServer }) =>
    expectShifts(testServer, bytes, []));

  // CSV cannot express a name that is merged over two days.
  if (name.endsWith('.csv') || name === 'dates-by-posts.xlsx') return;
  test('gives them when saved as CSV', ({ testServer }) => {
    const { Sheets, SheetNames } = read(bytes);
    return expectShifts(
      testServer,
      utils.sheet_to_csv(Sheets[SheetNames.at(-1)], { FS: ';' }),
      members,
    );
  });
});

test.for([
  [
    'days from the previous month',
    ['Mars 2027', 'Date;Bloc', '27;@A', '28;@H', '1;@A', '2;@H', '3;@A'],
    ['02-27 Bloc @A', '02-28 Bloc @H', '03-01 Bloc @A', '03-02 Bloc @H', '03-03 Bloc @A'],
  ],
  [
    'a period across the new year',
    ['Du 30 décembre au 2 janvier 2028', 'Date;Bloc', '30/12;@A', '31/12;@H', '01/01;@A'],
    ['12-30 Bloc @A', '12-31 Bloc @H', '2028-01-01 Bloc @A'],
  ],
  [
    'a signing date above the title',
    ['Rabat, le 25 février 2027', 'Gardes de mars 2027', 'Date;Bloc', '1;@A', '2;@H', '3;@A'],
    ['03-01 Bloc @A', '03-02 Bloc @H', '03-03 Bloc @A'],
  ],
  [
    'a title for each month',
    ['Mars 2027;', 'Date;Bloc', '1;@A', '2;@H', '3;@H', 'Avril;à revoir', '1;@A', '2;@H'],
    ['03-01 Bloc @A', '03-02 Bloc @H', '03-03 Bloc @H', '04-01 Bloc @A', '04-02 Bloc @H'],
  ],
  [
    'two halves side by side',
    ['Date;Bloc;;Date;Bloc', '14/03/2027;@A;;16/03/2027;@H', '15/03/2027;@H;;17/03/2027;@A'],
    ['03-14 Bloc @A', '03-15 Bloc @H', '03-16 Bloc @H', '03-17 Bloc @A'],
  ],
  [
    'a second table with other posts',
    [
      'Date;Bloc',
      '14/03/2027;@A',
      '15/03/2027;@H',
      '',
      'Date;Réa',
      '14/03/2027;@H',
      '15/03/2027;@A',
    ],
    ['03-14 Bloc @A', '03-15 Bloc @H', '03-14 Réa @H', '03-15 Réa @A'],
  ],
  [
    'a row for each period of a date',
    ['Date;Horaire;Bloc;Réa', '14/03/2027;8h-20h;@A;@H', ';20h-8h;@H;-'],
    ['03-14 08:00-20:00 Bloc @A', '03-14 08:00-20:00 Réa @H', '03-14 20:00-08:00 Bloc @H'],
  ],
  [
    'roles as posts',
    ['Date;Interne;Résident', '14/03/2027;@A;@H'],
    ['03-14 Interne @A', '03-14 Résident @H'],
  ],
  [
    'hours beside several roles',
    ['Date;Début;Fin;Interne;Résident', '14/03/2027;8h;20h;@A;@H'],
    ['03-14 08:00-20:00 Interne @A', '03-14 08:00-20:00 Résident @H'],
  ],
  [
    'posts named Jour and Nuit',
    ['Jour;Date;Jour;Nuit', 'dim;14/03/2027;@A;@H', 'lun;15/03/2027;@H;'],
    ['03-14 Cardiology @A', '03-14 Cardiology @H', '03-15 Cardiology @H'],
  ],
  [
    'a header with numbers that are not hours',
    ['Date;Lits 10-20;Réa 8-20', '14/03/2027;@A;@H'],
    ['03-14 Lits 10-20 @A', '03-14 08:00-20:00 Réa @H'],
  ],
  [
    'a header with two ranges of hours',
    ['Date;Bloc 8h-14h, 16h-20h', '14/03/2027;@A'],
    ['03-14 Bloc @A'],
  ],
  [
    'commas and line breaks in cells',
    [
      'Date;Bloc',
      '14/03/2027;Benali, Amina',
      '15/03/2027;Benali, Traoré',
      '16/03/2027;"Amina\nBenali"',
      '17/03/2027;Benali, then Traoré from 17:00',
    ],
    [
      '03-14 Bloc Benali, Amina',
      '03-15 Bloc Benali',
      '03-15 Bloc Traoré',
      '03-16 Bloc @A',
      '03-17 Bloc Benali, then Traoré from 17:00',
    ],
  ],
  [
    'numbered names, totals and a legend',
    [
      'Mars 2027',
      ';;;;L;M;M;J',
      'N°;Nom;Prénom;Grade;1;2;3;4;Total',
      '1;Benali;Amina;R2;8h-20h;;N;;2',
      '',
      '2;Traoré;Hélène;R1;;20-8;;;1',
      ';Total;;;1;1;1;0;3',
      '',
      ';Légende;;;N = nuit',
    ],
    [
      '03-01 08:00-20:00 Cardiology Benali Amina',
      '03-03 Cardiology Benali Amina',
      '03-02 20:00-08:00 Cardiology Traoré Hélène',
    ],
  ],
  [
    'codes that resemble dates',
    ['Nom;14/03/2027;15/03/2027;16/03/2027', '@A;J12;S1;M3', '@H;8-12;;'],
    [
      '03-14 Cardiology @A',
      '03-15 Cardiology @A',
      '03-16 Cardiology @A',
      '03-14 08:00-12:00 Cardiology @H',
    ],
  ],
  [
    'names across',
    ['Date;@A;@H', '14/03/2027;Bloc 8h-20h;', '15/03/2027;;Réa'],
    ['03-14 08:00-20:00 Bloc @A', '03-15 Réa @H'],
  ],
  [
    'two columns for each date',
    [';14/03/2027;;15/03/2027;', ';8h-20h;20h-8h;8h-20h;20h-8h', 'Bloc;@A;@H;;@A'],
    ['03-14 08:00-20:00 Bloc @A', '03-14 20:00-08:00 Bloc @H', '03-15 20:00-08:00 Bloc @A'],
  ],
  [
    'a wall calendar',
    [
      'Mai 2027',
      'Lun;Mar;Mer;Jeu;Ven;Sam;Dim',
      ';;;;;1;2',
      ';;;;;@A;',
      '3;4;5;6;7;8;9',
      '@H;;;;;;@A',
      '10;;;;;;',
      '@H;;;;;;',
    ],
    ['05-01 Cardiology @A', '05-03 Cardiology @H', '05-09 Cardiology @A', '05-10 Cardiology @H'],
  ],
  [
    'date-times as start and end',
    ['Name,Start,End', '@A,2027-03-14 20:00,2027-03-15 08:00'],
    ['03-14 20:00-08:00 Cardiology @A'],
  ],
  [
    'a list with a total and a signature',
    [
      'Date;Début;Fin;Lieu;Nom',
      '14/03/2027;8h;20h;Bloc;@A',
      'Total;;;;1',
      '',
      ';;;;Le chef de service',
    ],
    ['03-14 08:00-20:00 Bloc @A'],
  ],
  [
    'a list with unknown titles',
    ['Quand;Entrée;Sortie;Où;Qui', '14/03/2027;8h;20h;Bloc;@A'],
    ['03-14 08:00-20:00 Bloc @A'],
  ],
  [
    'a post named Service',
    ['Date;Urgences;Service', '14/03/2027;@A;@H'],
    ['03-14 Urgences @A', '03-14 Service @H'],
  ],
  [
    '"Nom" under each post',
    [';Bloc;Réa', 'Date;Nom;Nom', '14/03/2027;@A;@H'],
    ['03-14 Bloc @A', '03-14 Réa @H'],
  ],
  [
    'hours in the title of its only post',
    ['Date;Interne (20h-8h)', '14/03/2027;@A'],
    ['03-14 20:00-08:00 Interne @A'],
  ],
  [
    'a date as its title',
    ['Mois;01/03/2027', 'Jour;Date;Bloc', 'lundi;1;@A', 'mardi;2;@H', 'mercredi;3;'],
    ['03-01 Bloc @A', '03-02 Bloc @H'],
  ],
  [
    'a list with two header rows',
    ['Date;Horaires;;Lieu;Nom', ';Début;Fin;;', '14/03/2027;8h;20h;Bloc;@A'],
    ['03-14 08:00-20:00 Bloc @A'],
  ],
  [
    'no header, a duration and a remark',
    ['14/03/2027;08:30;20:30;12;@A;Bloc;vu par le chef'],
    ['03-14 08:30-20:30 Bloc @A'],
  ],
])('a file with %s is read', async ([, lines, expected], { team }) => {
  expect(summarizeRows(await team.preview(createFile(...lines)))).toEqual(expected);
});

test('a weekday that contradicts its date is flagged', async ({ team }) => {
  const file = createFile('Jour;Date;Bloc 8h-20h', 'Dimanche;14/03/2027;@A', 'Mardi;15/03/2027;@H');
  expect(getVerdicts(await team.preview(file))).toEqual(['added', 'wrong_weekday']);
});

test('a file without a month takes the one that the officer gives', async ({ team }) => {
  const file = createFile('Date;Bloc 8h-20h', '1;@A', '2;@H', '3;@A');
  const first = await team.preview(file);
  expect([first.source.needsMonth, first.source.month, getVerdicts(first)[0]]).toEqual([
    true,
    undefined,
    'bad_date',
  ]);
  const { body } = await team.upload(file, 'roster.csv', { month: '2027-06' });
  expect(body.period).toEqual({ first: '2027-06-01', last: '2027-06-03' });
});

describe('a workbook', () => {
  const createSheet = (date) => [
    ['Date', 'Bloc'],
    [date, AMINA],
  ];
  const monthly = createWorkbook({
    Jan: createSheet('2027-01-05'),
    Mar: createSheet('2027-03-05'),
    Jun: createSheet('2027-06-05'),
  });

  test('with a sheet per month opens on the upcoming one', async ({ team }) => {
    expect((await team.preview(monthly)).source).toMatchObject({
      sheet: 'Mar',
      sheets: ['Jan', 'Mar', 'Jun'],
    });
  });

  test.for([
    ['Gardes', '2027-04'],
    ['Gardes de mars', undefined],
  ])('named "Avril" and titled "%s" has the month %s', async ([title, month], { team }) => {
    const days = [1, 2, 3].map((day) => [day, AMINA]);
    const file = createWorkbook({ Avril: [[title], ['Date', 'Bloc'], ...days] });
    expect((await team.preview(file)).source.month).toBe(month);
  });

  test('opens on the sheet that the officer names', async ({ team }) => {
    expect((await team.upload(monthly, 'a.xlsx', { sheet: 'Jun' })).body.rows[0].date).toBe(
      '2027-06-05',
    );
  });

  test.for([
    ['xlsx', 46450, {}],
    ['xls', 46450, {}],
    ['ods', 46450, {}],
    ['xlsx', 44988, { WBProps: { date1904: true } }],
  ])(
    '(%s) gives the stored date of serial %i, whatever its display',
    async ([bookType, v, properties], { team }) => {
      const file = createWorkbook(
        { A: createSheet({ t: 'n', v, z: 'mm/dd/yy' }) },
        { bookType, ...properties },
      );
      expect((await team.preview(file)).rows[0].date).toBe('2027-03-04');
    },
  );
});

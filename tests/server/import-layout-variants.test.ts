import { expect } from 'vitest';
import { test } from '../support/import-test';
import { getVerdicts } from '../support/imports';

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
  [
    'a weekend in one row',
    [
      'Mars 2027',
      'Date;Bloc',
      '3;',
      '4;',
      '5;',
      '6-7;@H',
      '8;@A',
      '9;',
      '10;',
      '11;',
      'Sam 13 et Dim 14;@A',
    ],
    ['03-06 Bloc @H', '03-07 Bloc @H', '03-08 Bloc @A', '03-13 Bloc @A', '03-14 Bloc @A'],
  ],
  [
    'a weekend as its first row',
    ['Mars 2027', 'Date;Bloc', '6/7;@H', '8;@A', '9;', '10;'],
    ['03-06 Bloc @H', '03-07 Bloc @H', '03-08 Bloc @A'],
  ],
  [
    'the month in its first date only',
    ['2027', 'Date;Bloc', '1/3;@H', '2;@A', '3;', '4;'],
    ['03-01 Bloc @H', '03-02 Bloc @A'],
  ],
  [
    'the month in a later date only',
    ['Mars 2027', 'Date;Bloc', '5;@H', '6;', '7;', '8 mars;@A', '9;@H', '10;'],
    ['03-05 Bloc @H', '03-08 Bloc @A', '03-09 Bloc @H'],
  ],
  [
    'a row for each week',
    ['Week;Mon;Tue;Sat', '01/03/2027;@A;;@H', '08/03/2027;;@A;'],
    ['03-01 Cardiology @A', '03-06 Cardiology @H', '03-09 Cardiology @A'],
  ],
  [
    'a row for each weekend, dated by its last day',
    [';Bloc;Bloc', 'Date;Samedi;Dimanche', '07/03/2027;@A;@H', '14/03/2027;@H;'],
    ['03-06 Bloc @A', '03-07 Bloc @H', '03-13 Bloc @H'],
  ],
  [
    'the verb "may" above its title',
    ['Swaps may be refused', 'April 2027', 'Date;Bloc', '1;@A', '2;', '3;'],
    ['04-01 Bloc @A'],
  ],
  [
    'a signing date above its period',
    ['Fait le 25 février 2027', 'Du 1er au 31 mars 2027', 'Date;Bloc', '1;@A', '2;', '3;'],
    ['03-01 Bloc @A'],
  ],
  [
    'a row for each period of a name',
    ['Mars 2027', 'Nom;;1;2;3', '@A;8h-20h;X;;', '@A;20h-8h;;X;'],
    ['03-01 08:00-20:00 Cardiology @A', '03-02 20:00-08:00 Cardiology @A'],
  ],
  [
    'a new name that has only numeric codes',
    ['Mars 2027', 'Nom;1;2;3', '@A;24;CA;CA', 'Zoé;;;24', 'Effectif;1;0;1'],
    ['03-01 Cardiology @A', '03-02 Cardiology @A', '03-03 Cardiology @A', '03-03 Cardiology Zoé'],
  ],
  [
    'its dates in the last column, under two header rows',
    ['الإنعاش;الجراحة;', 'ليل;ليل;التاريخ', '@A;@H;2027/03/14م', ';@A;2027/03/15 م'],
    ['03-14 الإنعاش @A', '03-14 الجراحة @H', '03-15 الجراحة @A'],
  ],
  [
    'day numbers from right to left',
    ['مارس 2027', 'المجموع;4;3;2;1;الاسم', '1;;;;8h-20h;@A', '1;20h-8h;;;;@H'],
    ['03-01 08:00-20:00 Cardiology @A', '03-04 20:00-08:00 Cardiology @H'],
  ],
  [
    'day numbers from right to left, across two months',
    ['Mars 2027', '3;2;1;28;27;', '@A;;;;@H;Bloc'],
    ['03-03 Bloc @A', '02-27 Bloc @H'],
  ],
  [
    'titled times before an untitled date',
    [';Lieu;Fin;Début;', '@A;Bloc;20h;8h;14/03/2027'],
    ['03-14 08:00-20:00 Bloc @A'],
  ],
  [
    'totals that count down',
    ['Mars 2027', 'Nom;1;2;3', '@A;8h-20h;;', 'Total;3;2;1'],
    ['03-01 08:00-20:00 Cardiology @A'],
  ],
  [
    'weekdays with day numbers from right to left, across two months',
    ['Mars 2027', 'Mer 3;Mar 2;Lun 1;Dim 28;Sam 27;', '@A;;;;@H;Bloc'],
    ['03-03 Bloc @A', '02-27 Bloc @H'],
  ],
  [
    'dates as section headings',
    [
      'Lieu;Début;Fin;Nom',
      'Dimanche 14 mars 2027;;;',
      'Bloc;8h;20h;@A',
      'Réa;20h;8h;@H',
      '',
      'Lundi 15 mars 2027;;;',
      'Bloc;8h;20h;@H',
    ],
    ['03-14 08:00-20:00 Bloc @A', '03-14 20:00-08:00 Réa @H', '03-15 08:00-20:00 Bloc @H'],
  ],
  [
    'a header under each date heading',
    [
      'Gardes de mars 2027',
      'Dimanche 14',
      'Poste;Horaires;Nom',
      'Bloc;8h-20h;@A',
      'Lundi 15',
      'Poste;Horaires;Nom',
      'Réa;20h-8h;@H',
    ],
    ['03-14 08:00-20:00 Bloc @A', '03-15 20:00-08:00 Réa @H'],
  ],
  [
    'date headings, no header and a signature',
    ['14/03/2027', 'Bloc;@A', 'Réa;@H', '15/03/2027', 'Bloc;@H', '', 'Le chef de service'],
    ['03-14 Bloc @A', '03-14 Réa @H', '03-15 Bloc @H'],
  ],
  [
    'day numbers between a date as its title and a signing date',
    [
      '01/03/2027',
      'Date;Début;Fin;Lieu;Nom',
      '1;8h;20h;Bloc;@A',
      '2;8h;20h;Bloc;@H',
      '3;8h;20h;Bloc;@A',
      '',
      ';;;25/02/2027;',
    ],
    ['03-01 08:00-20:00 Bloc @A', '03-02 08:00-20:00 Bloc @H', '03-03 08:00-20:00 Bloc @A'],
  ],
  [
    'Arabic hours in brackets',
    ['التاريخ;الإنعاش (8 مساءً - 8 صباحاً)', '14/03/2027;@A'],
    ['03-14 20:00-08:00 الإنعاش @A'],
  ],
  [
    'posts that name only a period',
    ['Date;Garde de nuit;Long day;Hôpital de jour', '14/03/2027;@A;@H;@A'],
    ['03-14 Cardiology @A', '03-14 Cardiology @H', '03-14 Hôpital de jour @A'],
  ],
])('a file with %s is read', async ([, lines, expected], { team }) => {
  expect(summarizeRows(await team.preview(createFile(...lines)))).toEqual(expected);
});

test('a list column without a title is reported as not read', async ({ team }) => {
  const file = createFile('Date;;Début;Fin;Nom', '14/03/2027;Bloc;8h;20h;@A');
  expect((await team.preview(file)).source.ignored).toEqual(['Bloc']);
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

test('a first date that cannot be read is flagged', async ({ team }) => {
  const file = createFile('Mai 2027', 'Date;Bloc 8h-20h', '1 (férié);@A', '2;@H', '3;', '4;');
  expect(getVerdicts(await team.preview(file))).toEqual(['bad_date', 'added']);
});

test('the date of an update does not give the month', async ({ team }) => {
  const file = createFile('Mise à jour le 25/02/2027', 'Date;Bloc', '1;@A', '2;@H', '3;@A');
  expect((await team.preview(file)).source.month).toBeUndefined();
});

test('an end date under an unknown title is checked', async ({ team }) => {
  const file = createFile(
    'Date;Début;Sortie le;Fin;Lieu;Nom',
    '19/03/2027;18h;22/03/2027;8h;Bloc;@A',
  );
  expect(getVerdicts(await team.preview(file))).toEqual(['long_shift']);
});

test.for([
  ['Observations', 'Benali arrive en retard', 'skipped'],
  ['Obs', '@H', 'unknown_hours'],
  ['Obs & Gynae', 'Zoé', 'unknown_hours,unknown_name'],
  ['Astreinte téléphone', '@H', 'unknown_hours'],
])('under "%s", the cell "%s" is %s', async ([title, cell, verdict], { team }) => {
  const file = createFile(`Date;Bloc 8h-20h;Réa 8h-20h;${title}`, `14/03/2027;@A;@H;${cell}`);
  expect(getVerdicts(await team.preview(file))).toEqual(['added', 'added', verdict]);
});

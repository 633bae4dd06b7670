import fc from 'fast-check';
import { expect } from 'vitest';
import { importPreview } from '@tanawub/shared/imports';
import { csv, sample, sampleGroup } from '../support/imports';
import { outcome, test } from '../support/server-test';

const getRowValues = ({ rows }) =>
  rows.map(({ date, start, end, location }) => [date, start, end, location]);
const getProblemsByLine = ({ rows }) =>
  Object.fromEntries(
    rows.filter((row) => row.problems.length > 0).map((row) => [row.line, row.problems.join()]),
  );

test('every sample file gives its expected result', async ({ testServer }) => {
  const { upload } = await sampleGroup(testServer);
  for (const [name, { rows, flagged, refused }] of Object.entries(
    JSON.parse(sample('expected.json').toString()),
  )) {
    const { body } = await upload(sample(name), name).expect(refused ? 422 : 200);
    if (refused) expect(body.message, name).toContain(refused);
    else
      expect(Object.keys(getProblemsByLine(importPreview.parse(body))), name).toEqual(
        Object.keys(flagged ?? {}),
      );
    if (rows) expect(getRowValues(body), name).toEqual(rows);
  }
  expect(await testServer.sql('select * from shifts')).toEqual([]);
});

test('each problem has its name', async ({ testServer }) => {
  const { preview } = await sampleGroup(testServer);
  expect(getProblemsByLine(await preview(sample('needs-choices.csv')))).toEqual({
    3: 'ambiguous_name',
    4: 'unknown_name',
    5: 'doubtful_hours',
    6: 'bad_date',
    7: 'bad_time',
    8: 'unknown_name',
    9: 'repeated_row',
  });
});

test('other files of the same kinds read alike', async ({ testServer }) => {
  const { preview, amina } = await sampleGroup(testServer);
  const files = [
    'Jour;Date (jj/mm);Heure de début;Heure de fin;Service;Lieu;Nom;Prénom\r\nmardi;16/03/2027;8 h;20 h;Cardio;Urgences;BENALI;Amina\r\n',
    'DATE , START , END , LOCATION , MEMBER_NAME\r"2027-03-16" , "08:00" , "20:00" , "Urgences" , "Benali, Amina"\r',
    '"Gardes; mars"\n\n;;;;\nاليوم;البداية;النهاية;المكان;الاسم\nالثلاثاء ١٦ آذار ٢٠٢٧;٨ ص;٨ م;\u200fUrgences;Pr. Amina\u00a0Benali',
    csv(
      '"Tuesday, March 16th, 2027",8am,8pm,Urgences,amina  benali',
      'date,start,end,location,member_name',
      ',,,,',
    ),
    ...[
      'mar. 16 mars 27',
      '2027/3/16',
      '2027-03-16 00:00:00',
      '20270316',
      '46462',
      'Mar 16 2027',
      'mar 16/03/27',
    ].map((date) => csv(`${date},08:00,20:00,Urgences,Amina Benali,,`)),
  ];
  for (const file of files) {
    expect((await preview(file)).rows, file).toMatchObject([
      {
        date: '2027-03-16',
        start: '08:00',
        end: '20:00',
        location: 'Urgences',
        memberId: amina.memberId,
        problems: [],
      },
    ]);
  }
});

test('a file that cannot be trusted is refused, with the cause', async ({ testServer }) => {
  const { upload } = await sampleGroup(testServer);
  const row = '2027-03-01,08:00,20:00,Urgences,Amina Benali';
  const files = [
    ['422 file_empty', ''],
    ['422 file_empty', csv()],
    ['422 file_damaged', Buffer.from('504b030414000600', 'hex')],
    ['422 file_not_utf8', Buffer.from(csv(row), 'utf16le')],
    ['422 file_is_pdf', '%PDF-1.7\n'],
    ['422 file_is_image', Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['422 file_is_calendar', 'BEGIN:VCALENDAR\r\nVERSION:2.0'],
    ['422 file_is_document', '<html><table></table></html>'],
    ['422 file_no_names', 'date,start,end,location\n2027-03-01,08:00,20:00,Urgences'],
    ['422 file_no_dates', 'Urgences,Bloc\nAmina Benali,Hélène Traoré'],
    ['422 file_no_dates', 'start,end,name\n08:00,20:00,Amina Benali'],
    ['422 columns_ambiguous', `date,start,end,location,name,nom\n${row},Hélène Traoré`],
    ['422 hours_order_ambiguous', row.split(',').reverse().join()],
    ['422 row_too_wide', csv('2027-03-01,08:00,20:00,Bloc, salle 2,Amina Benali')],
    ['422 file_bad_quote', csv(row, '2027-03-02,08:00,20:00,"Bloc,Amina Benali', row)],
    [
      '422 file_bad_quote',
      csv('2027-03-02,08:00,20:00,"Bloc,Amina Benali', '2027-03-03,08:00,20:00,Bloc",Amina Benali'),
    ],
    ['413 file_too_long', csv(...Array(10_001).fill(row))],
    ['413 file_too_large', csv('x'.repeat(10 * 2 ** 20))],
  ];
  for (const [expected, file] of files) expect(outcome(await upload(file))).toBe(expected);
});

test('line numbers count titles, blank lines and line breaks within cells', async ({
  testServer,
}) => {
  const { preview } = await sampleGroup(testServer);
  const { rows } = await preview(
    `March\n${csv('2027-03-01,8,20,"Bloc\nsalle 2",Amina Benali', '', '2027-03-02,8,20,Bloc,Amina Benali')}`,
  );
  expect(rows).toMatchObject([
    { line: 3, location: 'Bloc salle 2' },
    { line: 6, date: '2027-03-02' },
  ]);
});

test('one date order holds for a file', async ({ testServer }) => {
  const { preview } = await sampleGroup(testServer);
  const previewDates = async (dateOrder) =>
    (await preview(sample('unsure-date-order.csv'), { dateOrder })).rows.map((row) => row.date);
  expect(await previewDates('day-first')).toEqual(['2027-04-03', '2027-05-04']);
  expect(await previewDates('month-first')).toEqual(['2027-03-04', '2027-04-05']);

  const mixed = csv(
    ...['14/03/2027', '15/03/2027', '03/16/2027', '02/03/2027'].map(
      (date) => `${date},8,20,Urgences,Amina Benali`,
    ),
  );
  expect(getProblemsByLine(await preview(mixed))).toEqual({ 4: 'bad_date', 5: 'date_order' });
});

test('a name that is less than sure is only suggested', async ({ testServer }) => {
  const { preview, amina, youssef } = await sampleGroup(testServer);
  const visitor = await testServer.record(await testServer.group(), 'Vera Visitor');
  const names = [
    'A. Benali',
    'Amina Ben Ali',
    'Yousef Idrissi',
    'Vera Visitor',
    'Zoé Martin',
    'Vacant',
    'Benali et Traoré',
  ];
  const found = await preview(csv(...names.map((name) => `2027-03-01,8,20,Urgences,${name}`)));
  expect(Object.values(getProblemsByLine(found))).toEqual(names.map(() => 'unknown_name'));
  expect(found.names.slice(0, 5).map(({ candidateIds }) => candidateIds)).toEqual([
    [amina.memberId],
    [amina.memberId],
    [youssef.memberId],
    [visitor.id],
    [],
  ]);
  expect(found.names.slice(4).map(({ kind }) => kind)).toEqual([
    'person',
    'placeholder',
    'several',
  ]);
});

const pad = (number) => String(number).padStart(2, '0');
const inWords = (locale, options) => (date) =>
  date.toLocaleDateString(locale, { timeZone: 'UTC', ...options });

const spellings = fc.record({
  month: fc.nat(11),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  above: fc.constantFrom([], ['\ufeffGardes, mars', '']),
  header: fc.constantFrom(
    ['date', 'start', 'end', 'location', 'member_name'],
    ['DATE', 'Début', 'Fin', 'Lieu', 'Nom'],
    ['التاريخ', 'من', 'إلى', 'المكان', 'الطبيب'],
  ),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  date: fc.constantFrom(
    (date) => date.toISOString().slice(0, 10),
    ...['fr', 'en-US', 'de', 'ar-EG'].map((locale) => inWords(locale, {})),
    ...['fr', 'en-US', 'en-GB', 'ar-MA', 'ar-DZ', 'ar-LB'].map((locale) =>
      inWords(locale, { dateStyle: 'full' }),
    ),
    ...['fr', 'en-GB'].map((locale) =>
      inWords(locale, { day: 'numeric', month: 'short', year: '2-digit' }),
    ),
  ),
  time: fc.constantFrom(
    (hour, minute) => `${pad(hour)}:${pad(minute)}:00`,
    (hour, minute) => `${hour}h${minute || ''}`,
    (hour, minute) => `${hour}${pad(minute)}`,
    (hour, minute) => `${hour % 12 || 12}:${pad(minute)} ${hour < 12 ? 'AM' : 'PM'}`,
  ),
  name: fc.constantFrom(
    (name) => name.toUpperCase(),
    (name) => `Dr. ${name.normalize('NFD')}`,
    (name) => name.split(' ').reverse().join('-'),
  ),
});

test('random rosters in random spellings read back the same', async ({ testServer }) => {
  const { preview, amina, youssef, helene } = await sampleGroup(testServer);
  const shift = fc.record({
    hours: fc.constantFrom([8, 20], [20, 8], [0, 12], [14, 23]),
    minute: fc.constantFrom(0, 15, 30),
    location: fc.constantFrom('Urgences', 'Bloc, salle 2', 'Aile "B"; étage 3', 'الإنعاش'),
    person: fc.constantFrom(amina, youssef, helene),
  });

  const readsBack = fc.asyncProperty(
    spellings,
    fc.array(shift, { minLength: 2, maxLength: 12 }),
    async (style, shifts) => {
      // The first two rows fall after the 12th, which settles the order of the others.
      const dated = shifts.map((each, index) => ({
        ...each,
        date: new Date(Date.UTC(2027, style.month, 14 - index)),
      }));
      const rows = dated.map(({ date, hours, minute, location, person }) => [
        style.date(date),
        ...hours.map((hour) => style.time(hour, minute)),
        location,
        style.name(person.fullName),
      ]);
      const quote = (cell) =>
        cell.includes(style.delimiter) || cell.includes('"')
          ? `"${cell.replaceAll('"', '""')}"`
          : cell;
      const lines = [style.header, ...rows].map((cells) =>
        style.order.map((at) => quote(cells[at])).join(style.delimiter),
      );

      expect((await preview([...style.above, ...lines].join(style.newline))).rows).toMatchObject(
        dated.map(({ date, hours, minute, location, person }) => ({
          date: date.toISOString().slice(0, 10),
          start: `${pad(hours[0])}:${pad(minute)}`,
          end: `${pad(hours[1])}:${pad(minute)}`,
          location,
          memberId: person.memberId,
          problems: [],
        })),
      );
    },
  );
  await fc.assert(readsBack, { seed: 3, numRuns: 150 });
});

test('random bytes get a preview or an API error that names the cause', async ({ testServer }) => {
  const { upload } = await sampleGroup(testServer);
  const noise = fc.string({
    unit: fc.constantFrom(...',,;"\n\r\t 019/:h-éم\ufeff', '__proto__', 'constructor'),
    maxLength: 80,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), noise, noise.map(csv)), async (bytes) => {
      expect([200, 422]).toContain((await upload(bytes)).status);
    }),
    { seed: 4, numRuns: 250 },
  );
});

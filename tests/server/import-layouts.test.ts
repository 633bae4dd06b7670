import { read, utils } from '@e965/xlsx';
import { describe, expect } from 'vitest';
import { importPreview } from '@tanawub/shared/imports';
import { test } from '../support/import-test';
import { createWorkbook, importerFor, sample } from '../support/imports';

const { members, files } = JSON.parse(sample('layouts/expected.json').toString());
const AMINA = 'Amina Benali';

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

import { expect } from 'vitest';
import { test } from '../support/import-test';
import { getVerdicts } from '../support/imports';

const createGrid = (cells, month = '03') =>
  ['Date;Bloc 8h-20h', ...cells.map((cell, index) => `2027-${month}-1${index};"${cell}"`)].join(
    '\n',
  );
const listNames = ({ rows }) => rows.map(({ memberName }) => memberName);

test.for([
  ['أحمد بن عيسى وفاطمة الزهراء', ['أحمد بن عيسى', 'فاطمة الزهراء']],
  ['Dr Benali Dr Traoré', ['Dr Benali', 'Dr Traoré']],
  ['Amina Benali    Youssef El Idrissi', ['Amina Benali', 'Youssef El Idrissi']],
  ['AminaHélèneYoussef', ['Amina', 'Hélène', 'Youssef']],
  ['Benali (R2) / Traoré (R1)', ['Benali (R2)', 'Traoré (R1)']],
])('the cell "%s" is split', async ([cell, names], { team }) => {
  expect(listNames(await team.preview(createGrid([cell])))).toEqual(names);
});

test.for(['Amina Traoré', 'AminaBenali', 'أحمد وليد', 'Benali (matin) / Traoré'])(
  'the cell "%s" is not split',
  async (cell, { team }) => {
    expect(listNames(await team.preview(createGrid([cell])))).toEqual([cell]);
  },
);

test('new surnames on two lines are split if the file also has them apart', async ({ team }) => {
  const file = createGrid(['Tazi\nKaci', 'Kaci', 'Tazi', 'Zoé\nMartin']);
  expect(listNames(await team.preview(file))).toEqual([
    'Tazi',
    'Kaci',
    'Kaci',
    'Tazi',
    'Zoé Martin',
  ]);
});

test.for(['Benali (R2)', 'Benali 06 12 34 56 78'])(
  '"%s" suggests its member',
  async (cell, { team }) => {
    expect((await team.preview(createGrid([cell]))).names).toMatchObject([
      { kind: 'person', candidateIds: [team.amina.memberId] },
    ]);
  },
);

test('the member chosen for "idem" is not remembered', async ({ team }) => {
  const names = { idem: { action: 'assign', memberId: team.amina.memberId } };
  await team.importFile(createGrid(['idem']), { names });
  expect(getVerdicts(await team.preview(createGrid(['idem'], '04')))).toEqual(['unknown_name']);
});

import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import { issueCard } from '../support/cards';
import { createWorkbook } from '../support/imports';
import {
  createRegisterCsv,
  importRegister,
  previewRegister,
  readRegisterFile,
} from '../support/register-import';
import { outcome, test as base } from '../support/server-test';

const test = base.extend({
  officer: async ({ testServer }, provide) => provide(await testServer.officer()),
  groups: [
    async ({ testServer }, provide) =>
      provide([await testServer.group('Group A'), await testServer.group('Group B')]),
    { auto: true },
  ],
});

/** Returns the register as the lines of a clean file. */
async function dumpRegister(testServer) {
  const rows = await testServer.sql(`
    select concat(full_name, ',', member_number, ',', member_status, ',', name) as line
    from members join groups on groups.id = group_id`);
  return rows.map((row) => row.line).sort();
}

const SONIA = 'Sonia Karoui,26-2,assistant,Group B';
const TAREK = 'Tarek Ziani,26-1,resident,Group A';

describe('reading', () => {
  test.for([
    ['a clean CSV file', createRegisterCsv(SONIA, TAREK)],
    [
      'a French list with a title, a row counter and split names',
      Buffer.from(
        [
          '\uFEFFListe des adhérents 2026;;;;;;',
          'N°;Nom;Prénom;Matricule;Grade;Service;Groupe',
          '1;Karoui;Dr Sonia;26-2;Médecin assistante;CARDIOLOGY;B',
          ';;;;;;',
          '2; Ziani ;Tarek;26-1;Résident (3e année);Cardiology;groupe a',
        ].join('\r\n'),
      ),
    ],
    [
      'Arabic titles and digits',
      Buffer.from(
        'الاسم,اللقب,رقم العضوية,الصفة,المجموعة\nSonia,Karoui,٢٦-٢,طبيبة مساعدة,Group B\nTarek,Ziani,٢٦-١,مقيم,Group A',
      ),
    ],
    [
      'the full name beside its parts',
      Buffer.from(
        'Nom,Prénom,Nom complet,Matricule,Statut,Groupe\n' +
          `Karoui,Sonia,${SONIA}\nZiani,Tarek,${TAREK}`,
      ),
    ],
    ...['xlsx', 'xls', 'ods'].map((bookType) => [
      `an .${bookType} workbook with a sheet per group`,
      createWorkbook(
        {
          'Cardiology A': [
            ['Full name', 'Number', 'Status'],
            ['Tarek Ziani', '26-1', 'Resident'],
          ],
          'Cardiology B': [
            ['Full name', 'Number', 'Status'],
            ['Sonia Karoui', '26-2', 'Assistant'],
          ],
        },
        { bookType },
      ),
    ]),
    [
      'a repeated header and a repeated row',
      createRegisterCsv(SONIA, TAREK, 'name,number,status,group', SONIA),
    ],
  ])('%s gives the same records, with no question', async ([, file], { testServer, officer }) => {
    await importRegister(officer, file);
    expect(await dumpRegister(testServer)).toEqual([SONIA, TAREK]);
  });

  test.for([
    ['from 1', Buffer.from('N°,Nom\n1,Sonia Karoui\n2,Tarek Ziani')],
    ['above a footer', Buffer.from('N°,Nom\n1,Sonia Karoui\n2,Tarek Ziani\nTotal : 2,')],
    ['from 1 in each group', Buffer.from('N°,Nom,Groupe\n1,Sonia Karoui,B\n1,Tarek Ziani,A')],
    [
      'across sheets',
      createWorkbook({
        B: [
          ['N°', 'Nom'],
          [1, 'Sonia Karoui'],
        ],
        A: [
          ['N°', 'Nom'],
          [2, 'Tarek Ziani'],
        ],
      }),
    ],
  ])('a column that counts the rows %s gives no member numbers', async ([, file], { officer }) => {
    const { body } = await readRegisterFile(officer, file);
    expect(body.fileRows).toMatchObject([{ memberNumber: '' }, { memberNumber: '' }]);
  });

  test('a column headed N° gives member numbers if it does not count', async ({ officer }) => {
    const file = Buffer.from('N°,Nom\n1001,Sonia Karoui\n1002,Tarek Ziani');
    const { body } = await readRegisterFile(officer, file);
    expect(body.fileRows).toMatchObject([{ memberNumber: '1001' }, { memberNumber: '1002' }]);
  });

  test('a heading that is merged across split names adds no member', async ({ officer }) => {
    const file = Buffer.from(
      'N°,Nom,Prénom,Groupe\nGroup A,Group A,Group A,Group A\n1,Ziani,Tarek,Group A',
    );
    const { changes } = await previewRegister(officer, file, ({ kind }) =>
      kind === 'status' ? 'resident' : 'skip',
    );
    expect(changes).toMatchObject([{ after: { fullName: 'Tarek Ziani', memberNumber: null } }]);
  });

  test('a sheet without a name column is reported', async ({ officer }) => {
    const file = createWorkbook({ Dues: [['Amount'], [200]], List: [['Name'], ['Tarek Ziani']] });
    expect((await readRegisterFile(officer, file)).body.ignoredSheets).toEqual(['Dues']);
  });

  test.for([
    ['no header', TAREK, '422 register_no_names'],
    ['no row', 'name,number', '422 register_no_names'],
    ['two name columns', 'name,nom\nTarek,Sonia', '422 columns_ambiguous'],
  ])('a file with %s is refused', async ([, content, expectedOutcome], { officer }) => {
    expect(outcome(await readRegisterFile(officer, Buffer.from(content)))).toBe(expectedOutcome);
  });
});

describe('a second import', () => {
  test.for([
    ['the same row', TAREK, TAREK],
    ['the name in capitals, with empty cells', 'ZIANI Tarek,,,Group A', TAREK],
    [
      'a new status and group',
      'Tarek Ziani,26-1,assistant,Group B',
      'Tarek Ziani,26-1,assistant,Group B',
    ],
    ['a corrected spelling', 'Tarik Ziani,26-1,,', 'Tarik Ziani,26-1,resident,Group A'],
  ])(
    'with %s updates the record unasked',
    async ([, line, expectedLine], { testServer, officer }) => {
      await importRegister(officer, createRegisterCsv(TAREK));
      await importRegister(officer, createRegisterCsv(line));
      expect(await dumpRegister(testServer)).toEqual([expectedLine]);
    },
  );

  test.for([
    ['another name under the number', ['Omar Tazi,26-1,resident,Group A'], 'number_taken'],
    ['the name under another number', ['Tarek Ziani,26-9,resident,Group A'], 'identity'],
    ['the name alone in another group', ['Tarek Ziani,,resident,Group B'], 'identity'],
    ['a near name without a number', ['Tarik Ziani,,resident,Group A'], 'identity'],
    ['an unknown group', ['Omar Tazi,26-3,resident,Surgery'], 'group'],
    ['a service that has two groups', ['Omar Tazi,26-3,resident,Cardiology'], 'group'],
    ['an unknown status', ['Omar Tazi,26-3,R2,Group A', 'Nada Brahimi,26-4,R2,Group A'], 'status'],
    ['a new member without a status', ['Omar Tazi,26-3,,Group A'], 'status'],
    [
      'one number on two rows',
      ['Omar Tazi,26-3,resident,Group A', 'Nada Brahimi,26-3,resident,Group A'],
      'conflict',
    ],
    [
      'one name with and without a number',
      ['Omar Tazi,26-3,resident,Group A', 'Omar Tazi,,resident,Group A'],
      'conflict',
    ],
    ['a known member again without a number', [TAREK, 'Tarek Ziani,,resident,Group A'], 'conflict'],
    ['a number without a name', [',26-3,resident,Group A'], 'invalid'],
  ])('with %s asks one question', async ([, lines, kind], { officer }) => {
    await importRegister(officer, createRegisterCsv(TAREK));
    const { questions } = await previewRegister(officer, createRegisterCsv(...lines));
    expect(questions).toMatchObject([{ kind, isAnswered: false }]);
  });

  test('keeps the records that the file does not list', async ({ testServer, officer }) => {
    await importRegister(officer, createRegisterCsv(TAREK));
    await importRegister(officer, createRegisterCsv(SONIA));
    expect(await dumpRegister(testServer)).toEqual([SONIA, TAREK]);
  });

  test('of any file, with the same answers, changes nothing', async ({ testServer, officer }) => {
    const anyLine = fc.tuple(
      fc.constantFrom('Tarek Ziani', 'ZIANI Tarek', 'Tarik Ziani', 'Sonia Karoui', 'S. Karoui', ''),
      fc.constantFrom('', '', '1', '2', '3'),
      fc.constantFrom('resident', 'assistant', '', 'R2'),
      fc.constantFrom('Group A', 'Group B'),
    );
    const anyFile = fc
      .array(anyLine, { maxLength: 6 })
      .map((lines) => createRegisterCsv('Omar Tazi,9,resident,Group A', ...lines));
    function getAnswer({ kind, candidates, rowIndexes: [rowIndex] }) {
      const identity = rowIndex % 2 === 0 ? randomUUID() : candidates[0]?.id;
      const answers = {
        status: 'resident',
        conflict: String(rowIndex),
        identity,
        number_taken: candidates[0]?.id,
      };
      return answers[kind] ?? 'skip';
    }
    await fc.assert(
      fc.asyncProperty(anyFile, anyFile, async (firstFile, secondFile) => {
        await testServer.sql('delete from members');
        await importRegister(officer, firstFile, getAnswer);
        const { input } = await importRegister(officer, secondFile, getAnswer);
        const expectedRegister = await dumpRegister(testServer);
        await officer.post('/members/import', input).expect(204);
        expect(await dumpRegister(testServer)).toEqual(expectedRegister);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

test('a record that a roster import made takes its number and status', async ({
  testServer,
  officer,
  groups,
}) => {
  await testServer.record(groups[1], 'Sonia Karoui');
  await importRegister(officer, createRegisterCsv(SONIA));
  expect(await dumpRegister(testServer)).toEqual([SONIA]);
});

test('a corrected number reaches the member’s card', async ({ testServer, officer, groups }) => {
  const tarek = await testServer.member(groups[0], 'Tarek Ziani');
  await issueCard(tarek, officer);
  await importRegister(officer, createRegisterCsv(TAREK), () => tarek.memberId);
  expect((await tarek.get('/cards/mine')).body.card.memberNumber).toBe('26-1');
});

test('skipped rows are left out', async ({ testServer, officer }) => {
  await importRegister(
    officer,
    createRegisterCsv(TAREK, 'Omar Tazi,26-3,resident,Surgery'),
    () => 'skip',
  );
  expect(await dumpRegister(testServer)).toEqual([TAREK]);
});

test('an open question blocks the import', async ({ officer }) => {
  const { input } = await previewRegister(
    officer,
    createRegisterCsv(TAREK, 'Omar Tazi,26-3,resident,Surgery'),
  );
  expect(outcome(await officer.post('/members/import', input))).toBe('422 import_unresolved');
});

test('an import does not undo an edit made after its preview', async ({
  testServer,
  officer,
  groups,
}) => {
  const { id } = await testServer.record(groups[0], 'Tarek Ziani', { memberNumber: '26-1' });
  const { input } = await previewRegister(officer, createRegisterCsv(SONIA, TAREK));
  await officer.post('/members/move', { memberIds: [id], groupId: groups[1].id }).expect(204);
  expect(outcome(await officer.post('/members/import', input))).toBe('409 register_outdated');
});

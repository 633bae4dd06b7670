import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { swapShifts } from '../support/builders';
import { csv, getVerdicts, importerFor, sample, sampleGroup } from '../support/imports';
import { outcome, test as base } from '../support/server-test';

const test = base.extend({
  team: async ({ testServer }, provide) => provide(await sampleGroup(testServer)),
});

const AMINA = '2027-03-01,08:00,20:00,Urgences,Amina Benali';
const YOUSSEF = '2027-03-05,08:00,20:00,Urgences,Youssef El Idrissi';
const HELENE = '2027-03-09,08:00,20:00,Urgences,Hélène Traoré';
const relation = 'correct';
const march = csv(AMINA, YOUSSEF, HELENE);

describe('a first import', () => {
  test('is refused until every row is resolved', async ({
    team: { preview, confirm, importFile, roster, namesakes, helene },
  }) => {
    const file = sample('needs-choices.csv');
    const first = await preview(file);
    expect(outcome(await confirm(first))).toBe('422 import_unresolved');

    const [, vacant, pair] = first.names;
    const batch = await importFile(file, {
      names: {
        [vacant.key]: { action: 'skip' },
        [pair.key]: { action: 'assign', memberId: helene.memberId },
      },
      ends: { '08:00-08:00': '08:00' },
      rows: {
        3: { memberId: namesakes[1].id },
        6: { date: '28/02/2027' },
        7: { end: '15h' },
        9: { skip: true },
      },
    });
    expect(batch).toMatchObject({ rowCount: 6, added: 6 });
    expect(await roster()).toMatchObject([
      { date: '2027-02-28' },
      { date: '2027-03-01' },
      { assigneeId: namesakes[1].id },
      { endsAt: '2027-03-05T08:00:00.000Z' },
      { end: '15:00' },
      { assigneeId: helene.memberId },
    ]);
  });

  test('adds unknown names to an empty group, once even if repeated', async ({
    testServer,
    team: { officer },
  }) => {
    const empty = await testServer.group('Group C');
    const { preview, confirm, roster } = importerFor(officer, empty);
    const file = csv('2027-03-01,8,20,Ward,Zoé Martin', '2027-03-02,8,20,Ward,MARTIN Zoe');
    const choices = { names: { 'martin zoe': { action: 'create', memberStatus: 'resident' } } };
    const [previewed, id] = [await preview(file, choices), randomUUID()];
    await Promise.all([1, 2].map(() => confirm(previewed, choices, id).expect(201)));

    expect((await officer.get(`/members?groupId=${empty.id}`)).body.members).toMatchObject([
      { fullName: 'Zoé Martin' },
    ]);
    expect(await roster()).toHaveLength(2);
    expect((await officer.get('/imports')).body.imports).toMatchObject([
      { id, fileName: 'roster.csv' },
    ]);
  });

  test('writes nothing if its last row fails', async ({
    testServer,
    team: { preview, confirm, roster },
  }) => {
    await testServer.sql("alter table shifts add check (location <> 'Ward 1199')");
    const file = csv(
      ...Array.from({ length: 1200 }, (_, index) => AMINA.replace('Urgences', `Ward ${index}`)),
    );
    await confirm(await preview(file)).expect(500);
    expect([
      await roster(),
      await testServer.sql('select * from import_batches'),
      await testServer.takeMail(),
    ]).toEqual([[], [], []]);
    expect(testServer.takeLogs()).toHaveLength(1);
  });

  test('points out double bookings, also with another group, without blocking', async ({
    testServer,
    team: { preview, confirm, youssef },
  }) => {
    await testServer.shift(youssef, '2027-03-04', {
      groupId: (await testServer.group()).id,
      start: '20:00',
      end: '09:00',
    });
    const found = await preview(
      csv(
        AMINA,
        '2027-03-01,14:00,18:00,Bloc,Amina Benali',
        '2027-03-01,20:00,08:00,Bloc,Amina Benali',
        YOUSSEF,
      ),
    );
    expect(found.rows.map((row) => row.doubleBooked)).toEqual([true, true, undefined, true]);
    await confirm(found).expect(201);
  });
});

describe('a second import', () => {
  test('of the same file changes nothing: swaps, edits and cancellations stand', async ({
    testServer,
    team: { importFile, roster, amina, youssef, officer },
  }) => {
    await importFile(march);
    const [first, second, third] = await roster();
    await swapShifts(amina, first, youssef);
    await officer.patch(`/shifts/${second.id}`, { date: '2027-04-20' });
    await officer.delete(`/shifts/${third.id}`);
    const before = await roster();
    await testServer.takeMail();

    expect(await importFile(march)).toMatchObject({ added: 0, changed: 0, cancelled: 0 });
    expect(await roster()).toEqual(before);
    expect(await testServer.takeMail()).toEqual([]);
  });

  test('keeps ids and notes, and tells each member once', async ({
    testServer,
    team: { preview, importFile, roster, amina, youssef },
  }) => {
    await importFile(march);
    const before = await roster();
    await amina.put(`/shifts/${before[0].id}/note`, { text: 'Pager' });
    await testServer.takeMail();

    const corrected = csv(
      AMINA.replace('20:00', '14:00'),
      YOUSSEF.replace('Youssef El Idrissi', 'Amina Benali'),
      HELENE,
      AMINA.replace('03-01', '03-20'),
    );
    expect(getVerdicts(await preview(corrected, { relation }))).toEqual([
      'changed',
      'changed',
      'unchanged',
      'added',
    ]);
    await importFile(corrected, { relation });
    expect(await roster()).toMatchObject([
      { id: before[0].id, end: '14:00' },
      { id: before[1].id, assigneeId: amina.memberId },
      before[2],
      { date: '2027-03-20' },
    ]);
    expect((await amina.get('/notes')).body.notes).toMatchObject([{ shiftId: before[0].id }]);
    expect((await testServer.takeMail()).map(({ to }) => to).sort()).toEqual([
      amina.email,
      youssef.email,
    ]);
  });

  test('that has caught up with a swap changes nothing', async ({
    team: { preview, importFile, roster, amina, youssef },
  }) => {
    await importFile(march);
    await swapShifts(amina, (await roster())[0], youssef);
    expect(getVerdicts(await preview(march.replace('Amina Benali', 'Youssef El Idrissi')))).toEqual(
      ['unchanged', 'unchanged', 'unchanged'],
    );
  });

  test.for([false, true])(
    'asks before it undoes a swap (overwrite: %s)',
    async (overwrite, { team: { preview, importFile, roster, amina, youssef } }) => {
      await importFile(csv(AMINA));
      await swapShifts(amina, (await roster())[0], youssef);
      const corrected = csv(AMINA.replace('Urgences', 'Bloc'));
      expect(getVerdicts(await preview(corrected, { relation }))).toEqual(['undoes_change']);

      await importFile(corrected, { relation, rows: { 2: { overwrite } } });
      expect(await roster()).toMatchObject([
        { location: 'Bloc', assigneeId: (overwrite ? amina : youssef).memberId },
      ]);
      expect(getVerdicts(await preview(corrected))).toEqual(['unchanged']);
    },
  );

  test('waits for Keep or Cancel on missing shifts, and can restore one', async ({
    team: { preview, confirm, importFile, roster },
  }) => {
    await importFile(march);
    const { id } = (await roster())[1];
    const partial = csv(AMINA, HELENE);
    const found = await preview(partial);
    expect(found.missing).toMatchObject([{ id }]);
    expect(outcome(await confirm(found))).toBe('422 import_unresolved');

    await importFile(partial, { missing: { [id]: 'cancel' } });
    expect(await roster()).toHaveLength(2);

    expect(getVerdicts(await preview(march))).toEqual(['unchanged', 'undoes_change', 'unchanged']);
    await importFile(march, { rows: { 3: { overwrite: true } } });
    expect((await roster())[1].id).toBe(id);
  });

  test('flags a row that could correct either of two shifts', async ({
    team: { preview, importFile, roster },
  }) => {
    await importFile(csv(AMINA, YOUSSEF.replace('03-05', '03-01')));
    const [first, second] = await roster();
    const corrected = csv(HELENE.replace('03-09', '03-01'));
    expect(getVerdicts(await preview(corrected, { relation }))).toEqual(['ambiguous_shift']);
    expect(
      await preview(corrected, { relation, rows: { 2: { shiftId: first.id } } }),
    ).toMatchObject({
      rows: [{ outcome: 'changed' }],
      missing: [{ id: second.id }],
    });
    expect(
      (await preview(corrected, { relation, rows: { 2: { shiftId: null } } })).missing,
    ).toHaveLength(2);
  });

  test('does not double a shift that was added by hand', async ({
    testServer,
    team: { importFile, roster, amina },
  }) => {
    const { id } = await testServer.shift(amina, '2027-03-01', { location: 'Urgences' });
    await importFile(csv(AMINA));
    expect(await roster()).toMatchObject([{ id, version: 1 }]);
  });

  test('does not overwrite a swap made after its preview', async ({
    team: { preview, confirm, importFile, roster, amina, youssef },
  }) => {
    await importFile(csv(AMINA));
    const previewed = await preview(csv(AMINA.replace('Urgences', 'Bloc')));
    await swapShifts(amina, (await roster())[0], youssef);
    expect(outcome(await confirm(previewed))).toBe('409 import_outdated');
    expect(await roster()).toMatchObject([{ assigneeId: youssef.memberId, location: 'Urgences' }]);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished } from 'vitest';
import { swapShifts } from '../support/builders';
import { test } from '../support/import-test';
import { csv, getVerdicts, importerFor, sample } from '../support/imports';
import { createUpgradedServer } from '../support/release-fixture';
import { outcome } from '../support/server-test';

const [AMINA, YOUSSEF, HELENE] = ['Amina Benali', 'Youssef El Idrissi', 'Hélène Traoré'];
const dayRow = (date, name, location = 'Urgences') =>
  `2027-${date},08:00,20:00,${location},${name}`;
const nightRow = (date, name, location = 'Urgences') =>
  `2027-${date},20:00,08:00,${location},${name}`;

const UNCHANGED_ROWS = ['03-02', '03-03', '03-20'].map((date) => nightRow(date, HELENE, 'Réa'));
/** Builds a file that mostly equals the others that this builds. `rows` start at line 2. */
const createFile = (...rows) => csv(...rows, ...UNCHANGED_ROWS);
const getOwnVerdicts = (preview) => getVerdicts(preview).slice(0, -UNCHANGED_ROWS.length);

describe('a swap', () => {
  test('stands when the file records it and changes both locations', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-01', AMINA), nightRow('03-01', YOUSSEF)));
    const [day, night] = await team.roster();
    await swapShifts(team.amina, day, team.youssef, night);

    await team.importFile(
      createFile(dayRow('03-01', YOUSSEF, 'Bloc'), nightRow('03-01', AMINA, 'Bloc')),
    );
    expect((await team.roster()).slice(0, 2)).toMatchObject([
      { id: day.id, start: '08:00', location: 'Bloc', assigneeId: team.youssef.memberId },
      { id: night.id, start: '20:00', location: 'Bloc', assigneeId: team.amina.memberId },
    ]);
  });

  test('that is kept is previewed with its new assignee', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-01', AMINA)));
    await swapShifts(team.amina, (await team.roster())[0], team.youssef);
    const { rows } = await team.preview(createFile(dayRow('03-01', AMINA, 'Bloc')), {
      rows: { 2: { overwrite: false } },
    });
    expect(rows[0]).toMatchObject({
      memberId: team.youssef.memberId,
      location: 'Bloc',
      conflict: 'swap',
    });
  });

  test('is not reversed unasked after a file has recorded it', async ({ team }) => {
    const original = createFile(dayRow('03-01', AMINA));
    await team.importFile(original);
    await swapShifts(team.amina, (await team.roster())[0], team.youssef);
    await team.importFile(createFile(dayRow('03-01', YOUSSEF)));
    expect(getOwnVerdicts(await team.preview(original))).toEqual(['undoes_change']);
  });

  test('chained within one post is recognized in both versions of the file', async ({ team }) => {
    const original = createFile(dayRow('03-01', AMINA), dayRow('03-01', YOUSSEF));
    await team.importFile(original);
    const findShift = async ({ memberId }) =>
      (await team.roster()).find(({ assigneeId }) => assigneeId === memberId);
    await swapShifts(team.amina, await findShift(team.amina), team.helene);
    await swapShifts(team.youssef, await findShift(team.youssef), team.amina);

    for (const file of [original, createFile(dayRow('03-01', AMINA), dayRow('03-01', HELENE))])
      expect(getOwnVerdicts(await team.preview(file))).toEqual(['unchanged', 'unchanged']);
  });
});

describe('a row on another day', () => {
  test('may be a shift outside the dates of the new file', async ({ team }) => {
    await team.importFile(createFile(dayRow('04-15', AMINA)));
    const { id } = (await team.roster()).at(-1);
    const corrected = createFile(dayRow('03-15', AMINA));
    expect((await team.preview(corrected)).rows[0]).toMatchObject({
      problems: ['ambiguous_shift'],
      shifts: [{ id }],
    });
    expect(
      (await team.preview(corrected, { rows: { 2: { shiftId: null } } })).missing,
    ).toMatchObject([{ id }]);
  });

  test('moves its shift, after a separate question about its swap', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-07', AMINA)));
    const shift = (await team.roster())[2];
    await swapShifts(team.amina, shift, team.youssef);
    const corrected = createFile(dayRow('03-12', AMINA));
    const moved = { shiftId: shift.id };
    expect(getOwnVerdicts(await team.preview(corrected, { rows: { 2: moved } }))).toEqual([
      'undoes_change',
    ]);

    await team.importFile(corrected, { rows: { 2: { ...moved, overwrite: false } } });
    expect((await team.roster())[2]).toMatchObject({
      id: shift.id,
      date: '2027-03-12',
      assigneeId: team.youssef.memberId,
    });
  });
});

describe('a missing shift', () => {
  test('is found on a dropped last day', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-31', AMINA)));
    expect((await team.preview(createFile())).missing).toMatchObject([
      { date: '2027-03-31', worked: false },
    ]);
  });

  test('is found among those that an earlier correction added', async ({ team }) => {
    await team.importFile(createFile());
    await team.importFile(createFile(dayRow('03-31', AMINA)));
    expect((await team.preview(createFile())).missing).toHaveLength(1);
  });

  test('is not asked about again once it is kept', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-31', AMINA)));
    await team.importFile(createFile(), { missing: { [(await team.roster()).at(-1).id]: 'keep' } });
    expect((await team.preview(createFile())).missing).toEqual([]);
  });

  test.for([
    [
      'an unreadable time',
      '2027-03-01,08:00,25:00,Urgences,Amina Benali',
      { rows: { 2: { skip: true } } },
    ],
    ['an unreadable date', dayRow('03-41', AMINA), { rows: { 2: { skip: true } } }],
    ['another day', dayRow('03-09', AMINA), { rows: { 2: { skip: true } } }],
    ['an unknown name', dayRow('03-01', 'Zoé'), { names: { zoe: { action: 'skip' } } }],
  ])(
    'is not the shift of a row skipped for %s, then or later',
    async ([, row, choices], { team }) => {
      await team.importFile(createFile(dayRow('03-01', AMINA)));
      expect(await team.importFile(createFile(row), choices)).toMatchObject({ cancelled: 0 });
      const again = await team.preview(createFile(row));
      expect([getOwnVerdicts(again), again.missing]).toEqual([['skipped'], []]);
    },
  );

  test('is the shift whose name became "Vacant"', async ({ team }) => {
    await team.importFile(createFile(dayRow('03-01', AMINA)));
    const choices = { names: { vacant: { action: 'skip' } } };
    expect(
      (await team.preview(createFile(dayRow('03-01', 'Vacant')), choices)).missing,
    ).toHaveLength(1);
  });

  test.for([
    ['it was worked', ['02-01']],
    ['there are more than ten', Array.from({ length: 11 }, (_, index) => `03-${10 + index}`)],
  ])('needs its cancellation confirmed if %s', async ([, dates], { team }) => {
    await team.importFile(createFile(...dates.map((date) => dayRow(date, AMINA))));
    const preview = await team.preview(createFile());
    const missing = Object.fromEntries(preview.missing.map(({ id }) => [id, 'cancel']));
    expect(outcome(await team.confirm(preview, { missing }))).toBe('422 cancellations_unconfirmed');
    await team.confirm(preview, { missing, confirmedCancellations: dates.length }).expect(201);
    expect(await team.roster()).toHaveLength(UNCHANGED_ROWS.length);
  });
});

describe('another file for the same period', () => {
  test.for([
    ['gives someone a second shift on one date', nightRow('03-01', AMINA, 'Bloc')],
    ['adds a second person to a post', dayRow('03-01', YOUSSEF)],
  ])('that %s leaves both shifts', async ([, row], { team }) => {
    await team.importFile(createFile(dayRow('03-01', AMINA)));
    expect(getVerdicts(await team.preview(csv(row)))).toEqual(['unknown_relation']);
    expect(await team.importFile(csv(row), { relation: 'add' })).toMatchObject({
      added: 1,
      changed: 0,
      cancelled: 0,
    });
  });

  test('corrects only the import of its own ward', async ({ team }) => {
    await team.importFile(createFile());
    await team.importFile(csv(dayRow('03-02', AMINA), dayRow('03-20', AMINA)), { relation: 'add' });
    const corrected = csv(dayRow('03-02', YOUSSEF), dayRow('03-20', YOUSSEF));
    const preview = await team.preview(corrected, { relation: 'correct' });
    expect([getVerdicts(preview), preview.missing]).toEqual([['changed', 'changed'], []]);
  });

  test('at the same location corrects only the import of its own people', async ({ team }) => {
    await team.importFile(createFile());
    const createDays = (end) =>
      csv(...['02', '20'].map((day) => `2027-03-${day},8,${end},Réa,${AMINA}`));
    await team.importFile(createDays(20), { relation: 'add' });
    const preview = await team.preview(createDays(18), { relation: 'correct' });
    expect([getVerdicts(preview), preview.missing]).toEqual([['changed', 'changed'], []]);
  });
});

describe('a change made by hand', () => {
  test('into the next month is unchanged by the files of both months', async ({ team }) => {
    const february = csv(...['02-26', '02-27', '02-28'].map((date) => dayRow(date, AMINA)));
    await team.importFile(february);
    await team.officer.patch(`/shifts/${(await team.roster())[2].id}`, { date: '2027-03-01' });
    expect(await team.importFile(createFile(dayRow('03-01', AMINA)))).toMatchObject({
      added: 3,
      changed: 0,
    });
    expect(await team.importFile(february)).toMatchObject({ added: 0, changed: 0 });
  });

  test('that cancels a shift stands, is shown, and can be undone', async ({ team }) => {
    const file = createFile(dayRow('03-01', AMINA));
    await team.importFile(file);
    const [{ id }] = await team.roster();
    await team.officer.delete(`/shifts/${id}`);
    expect((await team.preview(file)).rows[0]).toMatchObject({
      outcome: 'unchanged',
      conflict: 'cancellation',
    });
    await team.importFile(file, { rows: { 2: { overwrite: true } } });
    expect((await team.roster())[0].id).toBe(id);
  });
});

describe('a suspect date', () => {
  test.for(['2026-03-10', '2028-03-01', '2037-03-10'])(
    'such as %s is flagged',
    async (date, { team }) => {
      const preview = await team.preview(createFile(`${date},8,20,Urgences,${AMINA}`));
      expect(getVerdicts(preview)).toEqual(['distant_date', 'added', 'added', 'added']);
    },
  );

  test('whose day and month seem transposed is flagged', async ({ team }) => {
    expect(
      getOwnVerdicts(
        await team.preview(
          createFile(`03/05/2027,8,20,Bloc,${AMINA}`, `14/03/2027,8,20,Bloc,${AMINA}`),
        ),
      ),
    ).toEqual(['transposed_date', 'added']);
  });

  test('that alone reads month-first does not set the order', async ({ team }) => {
    const file = csv(
      ...['01/03', '02/03', '03/14'].map((date) => `${date}/2027,8,20,Bloc,${AMINA}`),
    );
    expect(getVerdicts(await team.preview(file))).toEqual(Array(3).fill('date_order'));
    expect(getVerdicts(await team.preview(file, { dateOrder: 'day-first' }))).toEqual([
      'added',
      'added',
      'bad_date',
    ]);
  });
});

describe('an end date', () => {
  const file = sample('layouts/list-end-date.csv');

  test('flags a shift of more than 24 hours', async ({ team }) => {
    expect(getVerdicts(await team.preview(file)).slice(0, 2)).toEqual(['added', 'long_shift']);
  });

  test('splits a shift into consecutive ones', async ({ team }) => {
    await team.importFile(file, { rows: { 3: { splitDays: true }, 4: { skip: true } } });
    expect(
      (await team.roster())
        .slice(1)
        .map(({ startsAt, endsAt }) => `${startsAt.slice(8, 13)} ${endsAt.slice(8, 13)}`),
    ).toEqual(['05T18 06T18', '06T18 07T18', '07T18 08T08']);
  });

  test('that is split can give one of its days to another member', async ({ team }) => {
    const { memberId } = team.helene;
    const rows = { 3: { splitDays: true }, '3.d2': { memberId, end: '07:00' }, 4: { skip: true } };
    await team.importFile(file, { rows });
    expect((await team.roster()).at(-1)).toMatchObject({ assigneeId: memberId, end: '07:00' });
  });

  test('before the start is flagged', async ({ team }) => {
    const preview = await team.preview(file.toString().replace('2027-03-03', '2027-03-02'));
    expect(getVerdicts(preview)[0]).toBe('bad_end_date');
  });
});

test('the shift of a skipped row is not given to another row unasked', async ({ team }) => {
  await team.importFile(createFile(dayRow('03-01', AMINA)));
  const corrected = createFile(dayRow('03-01', 'Amna'), dayRow('03-01', YOUSSEF));
  const preview = await team.preview(corrected, { names: { amna: { action: 'skip' } } });
  expect(getOwnVerdicts(preview)).toEqual(['skipped', 'ambiguous_shift']);
});

test('a repeated request with a changed choice is refused', async ({ team }) => {
  const [preview, id] = [await team.preview(createFile()), randomUUID()];
  await team.confirm(preview, {}, id).expect(201);
  expect(outcome(await team.confirm(preview, { rows: { 3: { skip: true } } }, id))).toBe(
    '409 import_already_applied',
  );
});

test('a retry succeeds without confirming its cancellations again', async ({ team }) => {
  await team.importFile(createFile(dayRow('02-01', AMINA)));
  const [preview, id] = [await team.preview(createFile()), randomUUID()];
  const missing = { [preview.missing[0].id]: 'cancel' };
  await team.confirm(preview, { missing, confirmedCancellations: 1 }, id).expect(201);
  const retry = await team.confirm(await team.preview(createFile()), { missing }, id);
  expect(retry.body).toMatchObject({ id, cancelled: 1 });
});

test('an import made by release 1.0 is corrected, and keeps its swap', async () => {
  const server = await createUpgradedServer();
  onTestFinished(server.close);
  const stored = await server.sql(`
    select s.group_id, s.imported, m.full_name from shifts s
    join members m on m.id = (s.imported ->> 'assigneeId')::uuid
    where s.import_batch_id is not null order by s.assignee_id <> m.id, s.date`);
  const [first, ...others] = stored.map(
    ({ imported: { date, start, end, location }, full_name: name }) => [
      date,
      start,
      end,
      location,
      name,
    ],
  );
  const { preview } = importerFor(server.users.officer, { id: stored[0].group_id });
  const { rows, missing, relation } = await preview(csv(first.with(3, 'New ward'), ...others));

  expect([relation, missing]).toEqual(['correct', []]);
  expect(getVerdicts({ rows })).toEqual(['changed', ...others.map(() => 'unchanged')]);
  expect(rows.at(-1).conflict).toBe('swap');
});

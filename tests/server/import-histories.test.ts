import fc from 'fast-check';
import { expect } from 'vitest';
import { askSwap } from '../support/builders';
import { csv, getVerdicts, importerFor } from '../support/imports';
import { sharedServerTest as test } from '../support/server-test';

const NAMES = ['Amina Benali', 'Bilal Toumi', 'Chaïma Ferhat'];
const fields = {
  date: fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'),
  hours: fc.constantFrom('08:00,20:00', '20:00,08:00', '08:00,14:00'),
  location: fc.constantFrom('Urgences', 'Bloc'),
  name: fc.constantFrom(...NAMES),
};
const fileRow = fc.record(fields);
const rowChange = fc.oneof(
  ...Object.entries(fields).map(([key, value]) => fc.record({ [key]: value })),
);
const step = fc.record({
  action: fc.constantFrom(
    'swap',
    'swap',
    'note',
    'edit',
    'cancel',
    'change',
    'change',
    'drop',
    'add',
    'record',
    'revert',
  ),
  index: fc.nat(50),
  otherIndex: fc.nat(50),
  row: fileRow,
  change: rowChange,
  answers: fc.array(fc.boolean(), { minLength: 7, maxLength: 7 }),
});

const pickItem = (items, index) => items[index % items.length];
const formatValues = ({ date, start, end, location }, memberId) =>
  [date, start, end, location, memberId].join();

async function createHistory(testServer) {
  const group = await testServer.group();
  const members = await Promise.all(
    NAMES.map((name) => testServer.member(group, name, { pushEnabled: false })),
  );
  const officer = await testServer.officer();
  return {
    ...importerFor(officer, group),
    officer,
    members,
    findMember: ({ assigneeId }) => members.find(({ memberId }) => memberId === assigneeId),
    /** By shift id: who gave it away, and whether a file has since named its new assignee. */
    swaps: new Map(),
  };
}

/** Answers every question at random, and returns the last preview with the answers. */
async function answerQuestions(history, file, answers) {
  let answerCount = 0;
  const getAnswer = () => pickItem(answers, answerCount++);
  const choices = { rows: {}, missing: {} };
  let preview = await history.preview(file);
  for (let row; (row = preview.rows.find(({ problems }) => problems.length > 0));) {
    const [problem] = row.problems;
    const choice = (choices.rows[row.key] ??= {});
    expect(['unknown_relation', 'ambiguous_shift', 'undoes_change']).toContain(problem);
    if (problem === 'unknown_relation') choices.relation = getAnswer() ? 'add' : 'correct';
    if (problem === 'ambiguous_shift') choice.shiftId = getAnswer() ? null : row.shifts[0].id;
    if (problem === 'undoes_change') choice.overwrite = getAnswer();
    preview = await history.preview(file, choices);
  }
  for (const { id } of preview.missing) choices.missing[id] = getAnswer() ? 'keep' : 'cancel';
  return { preview, choices };
}

function expectPreviewWritten({ rows }, before, after) {
  const previewed = rows
    .filter((row) => row.conflict !== 'cancellation' || row.outcome === 'changed')
    .map((row) => ({ outcome: row.outcome, values: formatValues(row, row.memberId) }));
  const listValues = (shifts) =>
    shifts.map((shift) => formatValues(shift, shift.assigneeId)).sort();
  const written = after.filter(
    ({ id, version }) => !before.some((old) => old.id === id && old.version === version),
  );

  expect(listValues(after)).toEqual(expect.arrayContaining(previewed.map(({ values }) => values)));
  expect(listValues(written)).toEqual(
    previewed.flatMap(({ outcome, values }) => (outcome === 'unchanged' ? [] : values)).sort(),
  );
}

/** A note belongs to its shift's id, so it stays on its slot if the id keeps its date and its time of day. */
function expectOnlyChosenLosses({ swaps }, { preview, choices }, before, after) {
  for (const old of before) {
    const current = after.find(({ id }) => id === old.id);
    const row = preview.rows.find((each) => each.before?.id === old.id);
    const choice = choices.rows[row?.key] ?? {};
    expect(Boolean(current)).toBe(choices.missing[old.id] !== 'cancel');
    if (choice.overwrite) swaps.delete(old.id);
    if (!current || choice.overwrite) continue;

    if (choice.shiftId !== old.id)
      expect([current.date, current.start]).toEqual([old.date, old.start]);
    const swap = swaps.get(old.id);
    if (swap && current.assigneeId !== old.assigneeId) {
      expect(swap.isRecorded).toBe(true);
      expect(current.assigneeId).not.toBe(swap.giverId);
    }
    const namesAssignee = (each) =>
      each.conflict !== 'swap' &&
      formatValues(each, each.memberId) === formatValues(current, current.assigneeId);
    if (swap && preview.rows.some(namesAssignee)) swap.isRecorded = true;
  }
}

async function importAndCheck(history, rows, answers) {
  const file = csv(
    ...new Set(rows.map(({ date, hours, location, name }) => [date, hours, location, name].join())),
  );
  const before = await history.roster();
  const answered = await answerQuestions(history, file, answers);
  await history.confirm(answered.preview, answered.choices).expect(201);
  const after = await history.roster();
  expectPreviewWritten(answered.preview, before, after);
  expectOnlyChosenLosses(history, answered, before, after);

  const again = await history.preview(file);
  expect([[...new Set(getVerdicts(again))], again.missing]).toEqual([['unchanged'], []]);
}

async function changeRoster(history, { action, index, otherIndex, row }) {
  const shifts = await history.roster();
  if (shifts.length === 0) return;
  const [shift, other] = [pickItem(shifts, index), pickItem(shifts, otherIndex)];
  const [owner, colleague] = [shift, other].map(history.findMember);
  if (action === 'note') await owner.put(`/shifts/${shift.id}/note`, { text: 'Pager' }).expect(200);
  if (action === 'cancel') await history.officer.delete(`/shifts/${shift.id}`);
  if (action === 'edit')
    await history.officer.patch(`/shifts/${shift.id}`, { date: row.date, location: row.location });
  if (action !== 'swap' || owner === colleague) return;

  const swapped = otherIndex % 3 === 0 ? [shift] : [shift, other];
  const { body } = await askSwap(owner, shift, colleague, swapped[1]).expect(201);
  await colleague.post(`/swaps/${body.id}/accept`).expect(200);
  for (const { id, assigneeId } of swapped) {
    // A shift that returns to the person whom the file names no longer differs from the file.
    const isRecorded = history.swaps.has(id);
    history.swaps.set(id, { giverId: assigneeId, isRecorded });
  }
}

async function buildCorrection(history, rows, firstRows, { action, index, row, change }) {
  const changeOne = (base) =>
    base.map((each) => (each === pickItem(base, index) ? { ...each, ...change } : each));
  const toRow = (shift) => ({
    ...shift,
    hours: `${shift.start},${shift.end}`,
    name: history.findMember(shift).fullName,
  });
  if (action === 'change') return changeOne(rows);
  if (action === 'drop') return rows.toSpliced(index % rows.length, 1);
  if (action === 'add') return [...rows, row];
  if (action === 'record') return changeOne((await history.roster()).map(toRow));
  return action === 'revert' ? firstRows : [];
}

test(
  'random histories of imports, swaps and edits lose nothing unasked',
  { timeout: 400_000 },
  async ({ testServer }) => {
    const property = fc.asyncProperty(
      fc.array(fileRow, { minLength: 3, maxLength: 8 }),
      fc.array(step, { minLength: 5, maxLength: 10 }),
      async (firstRows, steps) => {
        const history = await createHistory(testServer);
        let rows = firstRows;
        await importAndCheck(history, rows, [false]);
        for (const each of steps) {
          await changeRoster(history, each);
          const corrected = await buildCorrection(history, rows, firstRows, each);
          if (corrected.length === 0) continue;
          rows = corrected;
          await importAndCheck(history, rows, each.answers);
        }
      },
    );
    await fc.assert(property, { seed: 13, numRuns: 30, endOnFailure: true });
  },
);

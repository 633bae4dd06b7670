import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { swapShifts } from '../support/builders';
import { createUpgradedServer } from '../support/release-fixture';
import { sharedServerTest as test } from '../support/server-test';

const getTakeovers = async (user) => (await user.get('/shifts')).body.takeovers;

test('a swap names the previous assignee of both shifts', async ({ testServer }) => {
  const { amina, aminaShift, bilal, bilalShift } = await testServer.createGroupFixture();
  await swapShifts(amina, aminaShift, bilal, bilalShift);

  const takeovers = await getTakeovers(amina);
  expect(new Map(takeovers.map((row) => [row.shiftId, row.previousAssigneeName]))).toEqual(
    new Map([
      [aminaShift.id, 'Amina Benali'],
      [bilalShift.id, 'Bilal Toumi'],
    ]),
  );
});

test('an edit that keeps the assignee is not a takeover', async ({ testServer }) => {
  const { amina, aminaShift, officer } = await testServer.createGroupFixture();
  await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Theatre' }).expect(200);

  expect(await getTakeovers(amina)).toEqual([]);
});

test('a merge of the assignee’s record is not a takeover', async ({ testServer }) => {
  const { group, amina, aminaShift, bilal, officer } = await testServer.createGroupFixture();
  const duplicate = await testServer.record(group, 'B. Toumi');
  await officer.patch(`/shifts/${aminaShift.id}`, { assigneeId: duplicate.id }).expect(200);
  await officer.post(`/members/${duplicate.id}/merge`, { intoId: bilal.memberId }).expect(200);

  expect(await getTakeovers(amina)).toMatchObject([{ previousAssigneeName: 'Amina Benali' }]);
});

test('a merge in another group renames the previous assignee', async ({ testServer }) => {
  const { group, amina, officer } = await testServer.createGroupFixture();
  const otherGroup = await testServer.group('Group B');
  const duplicate = await testServer.record(otherGroup, 'O. Tazi');
  const omar = await testServer.record(otherGroup, 'Omar Tazi');
  const shift = await testServer.shift(duplicate, '2027-02-25', { groupId: group.id });
  await officer.patch(`/shifts/${shift.id}`, { assigneeId: amina.memberId }).expect(200);
  await getTakeovers(amina);
  await officer.post(`/members/${duplicate.id}/merge`, { intoId: omar.id }).expect(200);

  expect(await getTakeovers(amina)).toMatchObject([{ previousAssigneeName: 'Omar Tazi' }]);
});

test('a swap accepted under 1.0 is a takeover after the upgrade', async () => {
  const { users, ids, close } = await createUpgradedServer();
  onTestFinished(close);

  const takeovers = await getTakeovers(users.amina);
  expect(takeovers).toHaveLength(2);
  expect(takeovers).toContainEqual({
    shiftId: ids.importedNightShift,
    previousAssigneeId: users.bilal.memberId,
    previousAssigneeName: 'Bilal Toumi',
    takenOverAt: expect.stringMatching(/^2027-02-10T09:00/),
  });
});

function readBackfillStatement() {
  const directory = new URL('../../server/drizzle/', import.meta.url);
  const name = readdirSync(directory).find((file) => file.endsWith('_takeovers.sql'));
  return readFileSync(new URL(name, directory), 'utf8').split('--> statement-breakpoint').at(-1);
}

// Amina holds the shift at first.
test.for([
  'swap bilal, swap chaima',
  'swap bilal, swap amina',
  'swap bilal, edit',
  'swap bilal, cancel',
  'swap bilal, assign chaima',
  'swap bilal, swap amina, assign chaima, edit',
  'assign bilal',
  'assign bilal, swap chaima',
  'assign bilal, swap amina',
  'assign chaima, assign bilal, edit',
  'edit, swap bilal, assign chaima, assign amina',
])(
  'the upgrade derives the first and previous assignee after: %s',
  async (steps, { testServer }) => {
    const { aminaShift: shift, officer, ...users } = await testServer.createGroupFixture();
    const path = `/shifts/${shift.id}`;
    let assignee = users.amina;
    for (const [action, name] of steps.split(', ').map((step) => step.split(' '))) {
      if (action === 'swap') await swapShifts(assignee, shift, users[name]);
      if (action === 'assign') await officer.patch(path, { assigneeId: users[name].memberId });
      if (action === 'edit') await officer.patch(path, { location: 'Theatre' });
      if (action === 'cancel') await officer.delete(path);
      assignee = users[name] ?? assignee;
    }
    const query =
      'select first_assignee_id, previous_assignee_id from takeovers where shift_id = $1';
    const recorded = await testServer.sql(query, [shift.id]);

    await testServer.sql('delete from takeovers');
    await testServer.sql(readBackfillStatement());

    expect(recorded).toMatchObject([{ first_assignee_id: users.amina.memberId }]);
    expect(await testServer.sql(query, [shift.id])).toEqual(recorded);
  },
);

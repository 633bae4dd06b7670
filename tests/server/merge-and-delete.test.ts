import { describe, expect } from 'vitest';
import { swapShifts } from '../support/builders';
import { csv, importerFor } from '../support/imports';
import { outcome, test } from '../support/server-test';

const merge = (officer, sourceId, intoId) => officer.post(`/members/${sourceId}/merge`, { intoId });

describe('a merge', () => {
  test('gives the shifts of the duplicate to the member, in a cached roster too', async ({
    testServer,
    groupFixture: { amina, group, officer },
  }) => {
    const duplicate = await testServer.record(group, 'A. Benali');
    const { id } = await testServer.shift(duplicate, '2027-02-25');
    await amina.get('/shifts').expect(200);
    await merge(officer, duplicate.id, amina.memberId).expect(200);

    const { members, shifts } = (await amina.get('/shifts')).body;
    expect(shifts).toContainEqual(expect.objectContaining({ id, assigneeId: amina.memberId }));
    expect(members.map((member) => member.id)).not.toContain(duplicate.id);
  });

  test('shows the kept name in a colleague’s past swaps', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, group, officer },
  }) => {
    await swapShifts(amina, aminaShift, bilal);
    await officer.post(`/users/${amina.id}/unlink`).expect(200);
    await bilal.get('/swaps').expect(200);
    await merge(officer, amina.memberId, (await testServer.record(group, 'Amina Tazi')).id).expect(
      200,
    );
    expect((await bilal.get('/swaps')).text).toContain('Amina Tazi');
  });

  test('gives a record without a number that of the duplicate', async ({
    testServer,
    groupFixture: { amina, group, officer },
  }) => {
    const duplicate = await testServer.record(group, 'A. Benali', { memberNumber: '26-1' });
    expect((await merge(officer, duplicate.id, amina.memberId)).body.memberNumber).toBe('26-1');
  });

  test('keeps the suspension of the duplicate', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const duplicate = await testServer.record(group, 'T. Ziani', { suspended: true });
    const target = await testServer.record(group, 'Tarek Ziani');
    expect((await merge(officer, duplicate.id, target.id)).body.suspended).toBe(true);
  });

  test('of a record that has an account is refused', async ({
    groupFixture: { amina, bilal, officer },
  }) => {
    expect(outcome(await merge(officer, amina.memberId, bilal.memberId))).toBe(
      '409 merge_has_account',
    );
  });

  test('of a record into itself is refused', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const { id } = await testServer.record(group, 'Tarek Ziani');
    expect(outcome(await merge(officer, id, id))).toBe('422 merge_into_self');
  });

  test('is refused if another officer merged the record elsewhere', async ({
    testServer,
    groupFixture: { amina, bilal, group, officer },
  }) => {
    const { id } = await testServer.record(group, 'A. Benali');
    await merge(officer, id, amina.memberId).expect(200);
    expect(outcome(await merge(officer, id, bilal.memberId))).toBe('404 unknown_member');
  });
});

describe('after the merge of a record that a roster file names', () => {
  const createRosterFile = (date) => csv(`${date},08:00,20:00,Ward,Amina Benaly`);

  async function importThenMerge(testServer, { amina, group, officer }) {
    const importer = importerFor(officer, group);
    const { id } = await testServer.record(group, 'Amina Benaly');
    await importer.importFile(createRosterFile('2027-04-01'));
    await merge(officer, id, amina.memberId).expect(200);
    return importer;
  }

  test('the same file changes nothing', async ({ testServer, groupFixture }) => {
    const { preview } = await importThenMerge(testServer, groupFixture);
    expect((await preview(createRosterFile('2027-04-01'))).rows).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  });

  test('the stored file rows name the kept record', async ({ testServer, groupFixture }) => {
    await importThenMerge(testServer, groupFixture);
    const assignees = await testServer.sql(`
      select imported ->> 'assigneeId' as id from shifts where imported is not null
      union select "values" ->> 'assigneeId' from imported_shifts`);
    expect(assignees).toEqual([{ id: groupFixture.amina.memberId }]);
  });

  test('the next month’s file resolves the old name', async ({ testServer, groupFixture }) => {
    const { importFile, roster } = await importThenMerge(testServer, groupFixture);
    await importFile(createRosterFile('2027-05-01'));
    expect((await roster()).at(-1)).toMatchObject({
      date: '2027-05-01',
      assigneeId: groupFixture.amina.memberId,
    });
  });

  test('the old name is asked about once its spelling is removed', async ({
    testServer,
    groupFixture,
  }) => {
    const { amina, officer } = groupFixture;
    const { preview } = await importThenMerge(testServer, groupFixture);
    const [{ spelling }] = (await officer.get(`/members/${amina.memberId}/overview`)).body
      .spellings;
    await officer.delete(`/members/${amina.memberId}/spellings`).query({ spelling }).expect(204);
    expect((await preview(createRosterFile('2027-05-01'))).rows[0].problems).toHaveLength(1);
  });
});

test('a deleted record leaves a cached roster', async ({
  testServer,
  groupFixture: { amina, group, officer },
}) => {
  const { id } = await testServer.record(group, 'Vacant');
  expect((await amina.get('/shifts')).text).toContain(id);
  await officer.delete(`/members/${id}`).expect(204);
  expect((await amina.get('/shifts')).text).not.toContain(id);
});

test('a group named only by the old profile of a linked account can be deleted', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const { id } = await testServer.group('Group B');
  await testServer.member(group, 'Tarek Ziani', { groupId: id, hospital: 'CHU' });
  await officer.delete(`/groups/${id}`).expect(204);
  expect((await officer.get('/groups')).body.groups).toMatchObject([{ id: group.id }]);
});

import { describe, expect } from 'vitest';
import { swapShifts } from '../support/builders';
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

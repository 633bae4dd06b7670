import { describe, expect } from 'vitest';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import { askSwap } from '../support/builders';
import { outcome, test } from '../support/server-test';

const searchNames = async (officer, query) =>
  (await officer.get('/members').query(query)).body.members.map((member) => member.fullName);

const moveMembers = (officer, users, group) =>
  officer.post('/members/move', {
    memberIds: users.map((user) => user.memberId),
    groupId: group.id,
  });

describe('groups', () => {
  test('a duplicate name in one service is refused', async ({
    groupFixture: { group, officer },
  }) => {
    expect(outcome(await officer.post('/groups', { ...group, id: undefined }))).toBe(
      '409 group_exists',
    );
  });

  test('an edit shows in the accounts of its members', async ({
    groupFixture: { group, amina, officer },
  }) => {
    await officer.put(`/groups/${group.id}`, { ...group, service: 'Neurology' }).expect(200);
    expect((await amina.get('/account')).body.service).toBe('Neurology');
  });
});

describe('member search', () => {
  test.for([
    ['ignores case, accents and word order', { q: 'FERHAT chaima' }, ['Chaïma Ferhat']],
    ['finds a member number', { q: '26-0481' }, ['Tarek Ziani']],
    ['does not interpret SQL wildcards', { q: 'x%' }, []],
    ['filters records without an account', { account: 'none' }, ['Tarek Ziani']],
  ])('%s', async ([, query, expectedNames], { testServer, groupFixture: { group, officer } }) => {
    await testServer.record(group, 'Tarek Ziani', { memberNumber: '26-04817' });
    expect(await searchNames(officer, query)).toEqual(expectedNames);
  });

  test('returns every record once across pages', async ({ testServer }) => {
    const [group, officer] = [await testServer.group(), await testServer.officer()];
    const names = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Member ${100 + index}`);
    for (const name of names) await testServer.record(group, name);
    expect([
      ...(await searchNames(officer, {})),
      ...(await searchNames(officer, { offset: PAGE_SIZE })),
    ]).toEqual(names);
  });

  test('finds a record by its new name after an edit', async ({
    groupFixture: { amina, officer },
  }) => {
    const record = (await officer.get(`/members/${amina.memberId}`)).body;
    await officer.put(`/members/${record.id}`, { ...record, fullName: 'Amina Tazi' }).expect(200);
    expect(await searchNames(officer, { q: 'tazi' })).toEqual(['Amina Tazi']);
  });
});

test('a member number is unique', async ({ testServer, groupFixture: { group, officer } }) => {
  const record = await testServer.record(group, 'Tarek Ziani', { memberNumber: '26-1' });
  expect(outcome(await officer.post('/members', { ...record, id: undefined }))).toBe(
    '409 number_taken',
  );
});

describe('moving members', () => {
  test('shows them the new group and their own shifts in the old one', async ({
    testServer,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    const targetGroup = await testServer.group('Group B');
    await moveMembers(officer, [amina], targetGroup).expect(204);
    expect((await amina.get('/shifts')).body).toMatchObject({
      groupId: targetGroup.id,
      shifts: [{ id: aminaShift.id }],
    });
  });

  test('expires their pending swaps', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal).expect(201);
    await moveMembers(officer, [amina, bilal], await testServer.group('Group B')).expect(204);
    expect((await bilal.get('/swaps')).body.swaps).toMatchObject([{ status: 'expired' }]);
  });

  test('to their current group keeps their pending swaps', async ({
    groupFixture: { group, amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal).expect(201);
    await moveMembers(officer, [amina], group).expect(204);
    expect((await bilal.get('/swaps')).body.swaps).toMatchObject([{ status: 'pending' }]);
  });

  test('to an unknown group is refused', async ({ groupFixture: { amina, officer } }) => {
    expect(outcome(await moveMembers(officer, [amina], { id: crypto.randomUUID() }))).toBe(
      '404 unknown_group',
    );
  });
});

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

  test.for(['GROUP a', 'Group-A', 'Gróup  A'])(
    'the name "%s" duplicates "Group A"',
    async (name, { groupFixture: { group, officer } }) => {
      expect(outcome(await officer.post('/groups', { ...group, id: undefined, name }))).toBe(
        '409 group_exists',
      );
    },
  );

  test('concurrent requests create one group', async ({ groupFixture: { officer } }) => {
    const responses = await Promise.all(
      ['n1', 'N1', 'ñ1', 'n1'].map((name) =>
        officer.post('/groups', { hospital: 'CHU', service: 'Surgery', name }),
      ),
    );
    expect(responses.map(outcome).sort()).toEqual(['201', ...Array(3).fill('409 group_exists')]);
  });

  test('the database refuses a name that differs only in case', async ({ testServer }) => {
    const insertion = testServer.sql(
      "insert into groups (hospital, service, name) values ('H', 'S', 'n1'), ('H', 'S', 'N1')",
    );
    await expect(insertion).rejects.toMatchObject({ constraint: 'groups_name_unique' });
  });

  test('an edit of an older version is refused', async ({ groupFixture: { group, officer } }) => {
    await officer.put(`/groups/${group.id}`, { ...group, service: 'Neurology' }).expect(200);
    expect(outcome(await officer.put(`/groups/${group.id}`, { ...group, name: 'B' }))).toBe(
      '409 edit_outdated',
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
    ['finds a name with a service', { q: 'cardio bilal' }, ['Bilal Toumi']],
    ['does not interpret SQL wildcards', { q: 'x%' }, []],
    ['filters records without an account', { account: 'none' }, ['Tarek Ziani']],
  ])('%s', async ([, query, expectedNames], { testServer, groupFixture: { group, officer } }) => {
    await testServer.record(group, 'Tarek Ziani', { memberNumber: '26-04817' });
    expect(await searchNames(officer, query)).toEqual(expectedNames);
  });

  test.for([
    ['Elfassi', 'Omar El Fassi'],
    ['El Fassi', 'Omar Elfassi'],
    ['عبدالرحمن', 'عبد الرحمن العلوي'],
  ])('"%s" finds "%s"', async ([q, fullName], { testServer, groupFixture: { group, officer } }) => {
    await testServer.record(group, fullName);
    expect(await searchNames(officer, { q })).toEqual([fullName]);
  });

  test('does not join the end of one word to the start of the next', async ({
    groupFixture: { officer },
  }) => {
    expect(await searchNames(officer, { q: 'nabe' })).toEqual([]);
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

test('a namesake is found in any group and spelling', async ({
  groupFixture: { chaima, officer },
}) => {
  const { body } = await officer.get('/members/similar').query({ fullName: 'Dr FERHAT Chaima' });
  expect(body.members).toMatchObject([{ id: chaima.memberId }]);
});

test('the overview gives the next shifts and the month’s total', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await testServer.shift(amina, '2027-02-01');
  const marchShift = await testServer.shift(amina, '2027-03-01');
  expect((await officer.get(`/members/${amina.memberId}/overview`)).body).toMatchObject({
    nextShifts: [{ id: aminaShift.id }, { id: marchShift.id }],
    monthTotal: { shiftCount: 2, minutes: 24 * 60 },
  });
});

describe('a form opened before another officer’s move', () => {
  async function loadThenMove(testServer, { amina, officer }) {
    const record = (await officer.get(`/members/${amina.memberId}`)).body;
    const targetGroup = await testServer.group('Group B');
    await moveMembers(officer, [amina], targetGroup).expect(204);
    return { record, targetGroup };
  }

  test('is refused with the current record', async ({ testServer, groupFixture }) => {
    const { record, targetGroup } = await loadThenMove(testServer, groupFixture);
    const { body } = await groupFixture.officer.put(`/members/${record.id}`, record).expect(409);
    expect(body).toMatchObject({
      code: 'edit_outdated',
      details: { current: { groupId: targetGroup.id, version: 2 } },
    });
  });

  test('applies if it has no version', async ({ testServer, groupFixture }) => {
    const { record } = await loadThenMove(testServer, groupFixture);
    const { body } = await groupFixture.officer.put(`/members/${record.id}`, {
      ...record,
      version: undefined,
    });
    expect(body.groupId).toBe(record.groupId);
  });

  test('cannot undo the move as a repeated create', async ({ testServer, groupFixture }) => {
    const { record } = await loadThenMove(testServer, groupFixture);
    expect(outcome(await groupFixture.officer.post('/members', record))).toBe('409 already_sent');
  });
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

  test('keeps a swap between their remaining shifts pending', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal).expect(201);
    await moveMembers(officer, [amina, bilal], await testServer.group('Group B')).expect(204);
    expect((await bilal.get('/swaps')).body.swaps).toMatchObject([{ status: 'pending' }]);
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

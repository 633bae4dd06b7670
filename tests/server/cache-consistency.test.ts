import fc from 'fast-check';
import { expect } from 'vitest';
import { buildApp } from '@tanawub/server/app';
import { askSwap } from '../support/builders';
import { fileKey } from '../support/publishing';
import { test } from '../support/server-test';
import { clientFor } from '../support/test-server';

/** Each write can be refused, which is also a valid step. */
const writes = {
  addShift: ({ officer, user, group }) =>
    officer.post('/shifts', {
      groupId: group.id,
      assigneeId: user.memberId,
      date: '2027-03-01',
      start: '08:00',
      end: '20:00',
      location: 'Emergency',
    }),
  reassignShift: ({ officer, user, shift }) =>
    officer.patch(`/shifts/${shift.id}`, { assigneeId: user.memberId }),
  requestSwap: ({ assignee, shift, user }) => askSwap(assignee, shift, user),
  async acceptSwaps({ user }) {
    const { swaps = [] } = (await user.get('/swaps')).body;
    for (const { id } of swaps) await user.post(`/swaps/${id}/accept`);
  },
  async renameMember({ officer, user }) {
    const { body: record } = await officer.get(`/members/${user.memberId}`);
    await officer.put(`/members/${record.id}`, { ...record, fullName: `${record.fullName}x` });
  },
  moveMember: ({ officer, user, group }) =>
    officer.post('/members/move', { memberIds: [user.memberId], groupId: group.id }),
  async toggleSuspension({ officer, user }) {
    const { status } = (await user.get('/account')).body;
    await officer.post(`/users/${user.id}/${status === 'active' ? 'suspend' : 'restore'}`);
  },
};

const stepArbitrary = fc.record({
  writeName: fc.constantFrom(...Object.keys(writes), 'requestSwap', 'requestSwap'),
  userIndex: fc.nat(5),
  groupIndex: fc.nat(2),
  shiftIndex: fc.nat(5),
});

test('cached rosters and swap lists equal uncached ones after every write', async ({
  testServer,
}) => {
  const officer = await testServer.officer();
  const groups = [
    await testServer.group('A'),
    await testServer.group('B'),
    await testServer.group('C'),
  ];
  const users = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((index) => testServer.member(groups[0], `Member ${index}`)),
  );
  const shifts = await Promise.all(users.map((user) => testServer.shift(user, '2027-03-10')));
  for (const index of [0, 2, 4])
    await askSwap(users[index], shifts[index], users[index + 1]).expect(201);

  for (const step of fc.sample(stepArbitrary, { seed: 8, numRuns: 90, unbiased: true })) {
    const [shift] = await testServer.sql('select * from shifts where id = $1', [
      shifts[step.shiftIndex].id,
    ]);
    const assignee = users.find((user) => user.memberId === shift.assignee_id);
    await writes[step.writeName]({
      officer,
      shift,
      assignee,
      user: users[step.userIndex],
      group: groups[step.groupIndex],
    });

    const uncachedApp = buildApp(testServer.context);
    for (const user of users) {
      for (const path of ['/shifts', `/shifts?groupId=${groups[0].id}`, '/swaps']) {
        const expectedResponse = await clientFor(uncachedApp, user.session.token).get(path);
        expect((await user.get(path)).body, `${path} after ${step.writeName}`).toEqual(
          expectedResponse.body,
        );
      }
    }
  }
});

test('cached document lists follow the writes of another server', async ({ testServer }) => {
  const officer = await testServer.officer();
  const otherServerOfficer = clientFor(buildApp(testServer.context), officer.session.token);
  const groups = [await testServer.group('A'), await testServer.group('B')];
  const users = await Promise.all(groups.map((group) => testServer.member(group, 'Amina Benali')));
  const groupIds = groups.map((group) => group.id);
  const document = { folder: 'Medicines', fileKey: await fileKey(officer) };
  const { id } = (await officer.post('/documents', { ...document, title: 'List', groupIds })).body;
  const editArbitrary = fc.record({
    title: fc.constantFrom('List', 'Protocol'),
    groupIds: fc.subarray(groupIds, { minLength: 1 }),
  });

  for (const edit of fc.sample(editArbitrary, { seed: 8, numRuns: 20 })) {
    await otherServerOfficer.put(`/documents/${id}`, { ...document, ...edit }).expect(200);
    for (const user of users) {
      const expected = edit.groupIds.includes(user.groupId) ? [{ title: edit.title }] : [];
      expect((await user.get('/documents')).body.documents).toMatchObject(expected);
    }
  }
});

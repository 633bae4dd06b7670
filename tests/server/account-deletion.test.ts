import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { askSwap, swapShifts } from '../support/builders';
import { issueCard } from '../support/cards';
import { dumpTables } from '../support/database';
import { publishActivity } from '../support/publishing';
import { outcome, test } from '../support/server-test';

const deleteAccount = (user) => user.delete('/account').expect(204);

test('no table retains the address, the id, a note or a swap message', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, officer },
}) => {
  await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Private note' }).expect(200);
  await askSwap(amina, aminaShift, bilal, undefined, { message: 'Private message' }).expect(201);
  await issueCard(amina, officer);
  await deleteAccount(amina);
  await testServer.takeMail();

  const dump = JSON.stringify(await dumpTables(testServer, ['public', 'graphile_worker']));
  for (const value of [amina.email, amina.id, 'Private note', 'Private message'])
    expect(dump).not.toContain(value);
});

test('the card photo is removed from the media directory', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  await issueCard(amina, officer);
  await deleteAccount(amina);
  expect(await readdir(testServer.environment.MEDIA_DIR)).toEqual([]);
});

test('a deletion that rolls back keeps the card photo', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  const { photoKey } = await issueCard(amina, officer);
  await testServer.sql(
    'create table blocker (user_id uuid references users deferrable initially deferred)',
  );
  await testServer.sql('insert into blocker values ($1)', [amina.id]);
  await amina.delete('/account').expect(500);
  testServer.takeLogs();
  expect(outcome(await amina.get(`/media/${photoKey}`))).toBe('200');
});

test('the QR code of the card scans as revoked', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  const card = await issueCard(amina, officer);
  await deleteAccount(amina);
  const payload = await card.payloadAt(testServer.context.clock());
  expect((await officer.post('/cards/verify', { payload })).body.reason).toBe('revoked');
});

test('the seat of a registration is freed', async ({ groupFixture: { amina, bilal, officer } }) => {
  const { id } = await publishActivity(officer, { capacity: 1 });
  await amina.post(`/activities/${id}/register`).expect(200);
  await deleteAccount(amina);
  expect(outcome(await bilal.post(`/activities/${id}/register`))).toBe('200');
});

test.for([
  ['requester', 'amina', 'bilal'],
  ['recipient', 'bilal', 'amina'],
])(
  'deleting the %s cancels a pending swap and notifies the other party',
  async ([, deletedName, otherName], { testServer, groupFixture }) => {
    const [deletedUser, otherUser] = [groupFixture[deletedName], groupFixture[otherName]];
    await askSwap(groupFixture.amina, groupFixture.aminaShift, groupFixture.bilal).expect(201);
    await testServer.takeMail();
    await deleteAccount(deletedUser);

    expect((await otherUser.get('/swaps')).body.swaps).toMatchObject([{ status: 'cancelled' }]);
    expect(await testServer.takeMail()).toMatchObject([
      {
        to: otherUser.email,
        subject: expect.stringContaining(`The request with ${deletedUser.fullName} was cancelled`),
      },
    ]);
  },
);

test('a swap message leaves the cached list of a colleague who has moved', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, officer },
}) => {
  await askSwap(amina, aminaShift, bilal, undefined, { message: 'Private message' }).expect(201);
  const { id: groupId } = await testServer.group('Group B');
  await officer.post('/members/move', { memberIds: [bilal.memberId], groupId }).expect(204);
  await bilal.get('/swaps').expect(200);
  await deleteAccount(amina);
  expect((await bilal.get('/swaps')).body.swaps).toMatchObject([{ message: '', fromUserId: null }]);
});

test('the member record and its shifts remain', async ({
  groupFixture: { amina, bilal, bilalShift },
}) => {
  await swapShifts(bilal, bilalShift, amina);
  await deleteAccount(amina);
  const { members, shifts } = (await bilal.get('/shifts')).body;
  expect(members).toContainEqual({ id: amina.memberId, fullName: amina.fullName, userId: null });
  expect(shifts.filter((shift) => shift.assigneeId === amina.memberId)).toHaveLength(2);
});

test('a session that was only signed out does not report a deletion', async ({ testServer }) => {
  const account = await testServer.account();
  await account.post('/auth/signout').expect(204);
  expect(outcome(await account.delete('/account'))).toBe('401 signed_out');
});

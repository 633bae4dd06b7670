import { describe, expect, onTestFinished } from 'vitest';
import { realignShifts } from '@tanawub/server/services/roster/realign';
import { findOverlappingBookings, getDuration, getShiftValues } from '@tanawub/shared/shift-rules';
import { HOUR } from '@tanawub/shared/time';
import { swapShifts } from '../support/builders';
import { createUpgradedServer } from '../support/release-fixture';
import { outcome, sharedServerTest } from '../support/server-test';

const test = sharedServerTest.extend({
  groupFixture: async ({ testServer }, provide) => provide(await testServer.createGroupFixture()),
});

const copyShift = (shift) => ({ ...getShiftValues(shift), groupId: shift.groupId });

describe('an exact duplicate', () => {
  test('is refused when added', async ({ groupFixture: { officer, aminaShift } }) => {
    expect(outcome(await officer.post('/shifts', copyShift(aminaShift)))).toBe(
      '409 shift_duplicate',
    );
  });

  test('is refused as the result of an edit', async ({
    groupFixture: { officer, aminaShift, chaimaShift },
  }) => {
    const response = await officer.patch(`/shifts/${chaimaShift.id}`, getShiftValues(aminaShift));
    expect(outcome(response)).toBe('409 shift_duplicate');
  });

  test('is refused for one of two simultaneous requests', async ({
    groupFixture: { officer, aminaShift },
  }) => {
    const input = { ...copyShift(aminaShift), date: '2027-03-01' };
    const responses = await Promise.all([1, 2].map(() => officer.post('/shifts', input)));
    expect(responses.map(outcome).sort()).toEqual(['201', '409 shift_duplicate']);
  });

  test('of a cancelled shift is accepted', async ({ groupFixture: { officer, aminaShift } }) => {
    await officer.delete(`/shifts/${aminaShift.id}`);
    expect(outcome(await officer.post('/shifts', copyShift(aminaShift)))).toBe('201');
  });

  test('stored by 1.0 is a double booking after the upgrade', async () => {
    const { users, ids, close } = await createUpgradedServer();
    onTestFinished(close);
    const { shifts } = (await users.officer.get(`/shifts?groupId=${ids.group}`)).body;
    const doubleBookedIds = [...findOverlappingBookings(shifts)].map((shift) => shift.id);
    expect(doubleBookedIds).toContain(ids.duplicateShift);
  });

  test('stored by 1.0 can be reassigned', async () => {
    const { users, ids, close } = await createUpgradedServer();
    onTestFinished(close);
    const edit = { assigneeId: users.bilal.memberId };
    expect(outcome(await users.officer.patch(`/shifts/${ids.duplicateShift}`, edit))).toBe('200');
  });
});

test('an overlap is accepted', async ({ groupFixture: { officer, aminaShift } }) => {
  const input = { ...copyShift(aminaShift), location: 'Theatre' };
  expect(outcome(await officer.post('/shifts', input))).toBe('201');
});

test('an overlap is refused with allowOverlap false', async ({
  groupFixture: { officer, bilalShift },
}) => {
  const input = {
    ...copyShift(bilalShift),
    date: '2027-02-19',
    start: '07:00',
    end: '12:00',
    allowOverlap: false,
  };
  expect(outcome(await officer.post('/shifts', input))).toBe('409 shift_overlap');
});

test('an edited shift does not overlap itself', async ({
  groupFixture: { officer, aminaShift },
}) => {
  const response = await officer.patch(`/shifts/${aminaShift.id}`, {
    end: '18:00',
    allowOverlap: false,
  });
  expect(outcome(response)).toBe('200');
});

describe('a cancellation with a version', () => {
  test('is refused after a swap', async ({
    groupFixture: { officer, amina, aminaShift, bilal },
  }) => {
    await swapShifts(amina, aminaShift, bilal);
    const response = await officer.delete(`/shifts/${aminaShift.id}?version=1`);

    expect(outcome(response)).toBe('409 shift_outdated');
    expect((await bilal.get('/shifts/mine')).body.shifts[0].id).toBe(aminaShift.id);
  });

  test('succeeds when repeated', async ({ groupFixture: { officer, aminaShift } }) => {
    await officer.delete(`/shifts/${aminaShift.id}?version=1`).expect(204);
    expect(outcome(await officer.delete(`/shifts/${aminaShift.id}?version=1`))).toBe('204');
  });
});

test('a past shift stored with a negative duration is repaired', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const { id } = await testServer.shift(amina, '2026-03-29');
  await testServer.sql("update shifts set ends_at = starts_at - interval '30 min' where id = $1", [
    id,
  ]);
  await realignShifts(testServer.context);

  const { shifts } = (await amina.get('/shifts?month=2026-03')).body;
  expect(shifts.map(getDuration)).toEqual([12 * HOUR]);
});

describe('candidates', () => {
  async function getCandidates(officer, { id, date, start, end }, filter) {
    const query = { shiftId: id, date, start, end, ...filter };
    const { body } = await officer.get('/shifts/candidates').query(query).expect(200);
    return body.candidates.map(({ fullName, shiftCount, conflict }) => [
      fullName,
      shiftCount,
      conflict,
    ]);
  }

  test('of a group are ordered by conflict, then by load', async ({
    testServer,
    groupFixture: { group, officer, aminaShift, bilal, chaima },
  }) => {
    await testServer.record(group, 'Zineb Zahi');
    await testServer.shift(bilal, aminaShift.date, { start: '14:00', end: '18:00' });
    await testServer.shift(chaima, '2027-02-14', { start: '18:00', end: '02:00' });

    expect(await getCandidates(officer, aminaShift, { groupId: group.id })).toEqual([
      ['Zineb Zahi', 0, null],
      ['Amina Benali', 1, null],
      ['Chaïma Ferhat', 2, { kind: 'rest', rest: 6 * HOUR }],
      ['Bilal Toumi', 2, { kind: 'overlap' }],
    ]);
  });

  test('of a group include visitors with a shift in it that month', async ({
    testServer,
    groupFixture: { group, officer, aminaShift },
  }) => {
    const visitor = await testServer.record(await testServer.group('Group B'), 'Vera Visitor');
    await testServer.shift(visitor, '2027-02-01', { groupId: group.id });

    const candidates = await getCandidates(officer, aminaShift, { groupId: group.id });
    expect(candidates).toContainEqual(['Vera Visitor', 1, null]);
  });

  test('of the whole register count shifts in other groups', async ({
    testServer,
    groupFixture: { officer, aminaShift },
  }) => {
    const omar = await testServer.record(await testServer.group('Group B'), 'Omar Tazi');
    await testServer.shift(omar, aminaShift.date);

    expect(await getCandidates(officer, aminaShift, { q: 'tazi' })).toEqual([
      ['Omar Tazi', 1, { kind: 'overlap' }],
    ]);
  });

  test('conflict with the last night of the previous month', async ({
    testServer,
    groupFixture: { officer, amina },
  }) => {
    await testServer.shift(amina, '2027-02-28', { start: '20:00', end: '08:00' });
    const planned = { date: '2027-03-01', start: '08:00', end: '20:00' };

    expect(await getCandidates(officer, planned, { memberId: amina.memberId })).toEqual([
      ['Amina Benali', 0, { kind: 'rest', rest: 0 }],
    ]);
  });
});

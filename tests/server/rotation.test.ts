import { describe, expect } from 'vitest';
import { expireOverdueSwaps } from '@tanawub/server/services/swaps/expiry';
import { askSwap, swapShifts } from '../support/builders';
import { outcome, test as base } from '../support/server-test';

/** Amina is registered in the fixture's group, and holds a March shift in Nadia's. */
const test = base.extend({
  async rotation({ testServer, groupFixture: { amina } }, provide) {
    const group = await testServer.group('Group B');
    const nadia = await testServer.member(group, 'Nadia Kaci');
    await provide({
      group,
      nadia,
      rosterPath: `/shifts?groupId=${group.id}`,
      visitorShift: await testServer.shift(amina, '2027-03-05', { groupId: group.id }),
      nadiaShift: await testServer.shift(nadia, '2027-03-31'),
    });
  },
});

const moveMember = (officer, member, group) =>
  officer.post('/members/move', { memberIds: [member.memberId], groupId: group.id });
const listSwaps = async (viewer) => (await viewer.get('/swaps')).body.swaps;

describe('reading', () => {
  test('a visitor reads the roster', async ({ groupFixture: { amina }, rotation }) => {
    const { body } = await amina.get(rotation.rosterPath).expect(200);
    expect(body.shifts).toMatchObject([
      { id: rotation.visitorShift.id },
      { id: rotation.nadiaShift.id },
    ]);
  });

  test('a member with no shift there is refused', async ({ groupFixture: { bilal }, rotation }) => {
    expect(outcome(await bilal.get(rotation.rosterPath))).toBe('403 officers_only');
  });

  test('access ends with the last shift, also for a cached roster', async ({
    testServer,
    groupFixture: { amina },
    rotation,
  }) => {
    const { etag } = (await amina.get(rotation.rosterPath)).headers;
    testServer.setTime(rotation.visitorShift.endsAt);
    await amina.get(rotation.rosterPath).set('If-None-Match', etag).expect(403);
  });

  test('a cancelled shift gives no access', async ({
    groupFixture: { amina, officer },
    rotation,
  }) => {
    await officer.delete(`/shifts/${rotation.visitorShift.id}`);
    await amina.get(rotation.rosterPath).expect(403);
  });

  test('the group sees a visitor as a colleague', async ({ groupFixture: { amina }, rotation }) => {
    const { body } = await rotation.nadia.get('/shifts');
    expect(body.members).toContainEqual({
      id: amina.memberId,
      fullName: amina.fullName,
      userId: amina.id,
      isVisitor: true,
    });
  });

  test('the group sees a visitor’s new duty elsewhere', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia },
  }) => {
    await nadia.get('/shifts');
    const { assigneeId, startsAt, endsAt } = await testServer.shift(amina, '2027-03-01');
    expect((await nadia.get('/shifts')).body.busy).toContainEqual({ assigneeId, startsAt, endsAt });
  });

  test('a visitor annotates a colleague’s shift', async ({ groupFixture: { amina }, rotation }) => {
    await amina.put(`/shifts/${rotation.nadiaShift.id}/note`, { text: 'Ask Nadia' }).expect(200);
  });

  test('a visitor follows the roster’s changes', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia },
  }) => {
    const { cursor } = (await amina.get('/changes')).body;
    await testServer.shift(nadia, '2027-03-20');
    expect((await amina.get(`/changes?cursor=${cursor}`)).body.topics).toContain('roster');
  });
});

describe('swapping', () => {
  test('next month’s shift is swapped before the move', async ({
    groupFixture: { amina, aminaShift },
    rotation: { nadia, visitorShift, nadiaShift },
  }) => {
    await swapShifts(amina, visitorShift, nadia, nadiaShift);
    expect((await amina.get('/shifts/mine')).body.shifts).toMatchObject([
      { id: aminaShift.id },
      { id: nadiaShift.id },
    ]);
  });

  test('this month’s shift is swapped after the move', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
    rotation,
  }) => {
    await moveMember(officer, amina, rotation.group);
    await swapShifts(amina, aminaShift, bilal, bilalShift);
    expect((await bilal.get('/shifts/mine')).body.shifts).toMatchObject([{ id: aminaShift.id }]);
  });

  test('a request reaches a visitor’s cached list', async ({
    groupFixture: { amina },
    rotation: { nadia, nadiaShift },
  }) => {
    await listSwaps(amina);
    await askSwap(nadia, nadiaShift, amina).expect(201);
    expect(await listSwaps(amina)).toMatchObject([{ status: 'pending' }]);
  });

  test('a visitor is not asked for a shift after their last month', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia },
  }) => {
    const aprilShift = await testServer.shift(nadia, '2027-04-01');
    expect(outcome(await askSwap(nadia, aprilShift, amina))).toBe('409 after_their_rotation');
  });

  test('a visitor takes no return shift after their last month', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia, visitorShift },
  }) => {
    const aprilShift = await testServer.shift(nadia, '2027-04-01');
    expect(outcome(await askSwap(amina, visitorShift, nadia, aprilShift))).toBe(
      '409 after_your_rotation',
    );
  });

  test('shifts of two groups are not exchanged', async ({
    groupFixture: { amina, aminaShift },
    rotation: { nadia, nadiaShift },
  }) => {
    expect(outcome(await askSwap(nadia, nadiaShift, amina, aminaShift))).toBe('409 other_group');
  });
});

describe('expiry', () => {
  const EXPIRED = [{ status: 'expired', expiryReason: 'member_left' }];

  test('a move keeps a request that is still possible', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
    rotation,
  }) => {
    await askSwap(amina, aminaShift, bilal, bilalShift);
    await moveMember(officer, amina, rotation.group);
    expect(await listSwaps(bilal)).toMatchObject([{ status: 'pending' }]);
  });

  test('a move expires a request for a shift after the last month', async ({
    testServer,
    groupFixture: { amina, bilal, officer },
    rotation,
  }) => {
    await askSwap(bilal, await testServer.shift(bilal, '2027-03-10'), amina).expect(201);
    await moveMember(officer, amina, rotation.group);
    expect(await listSwaps(bilal)).toMatchObject(EXPIRED);
  });

  test('reassigning a visitor’s last shift expires the requests to them', async ({
    groupFixture: { amina, officer },
    rotation: { nadia, nadiaShift, visitorShift },
  }) => {
    await askSwap(nadia, nadiaShift, amina);
    await officer.patch(`/shifts/${visitorShift.id}`, { assigneeId: nadia.memberId });
    expect(await listSwaps(amina)).toMatchObject(EXPIRED);
  });

  test('the end of a visitor’s last shift expires the requests to them', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia, nadiaShift, visitorShift },
  }) => {
    await askSwap(nadia, nadiaShift, amina);
    testServer.setTime(visitorShift.endsAt);
    await expireOverdueSwaps(testServer.context);
    expect(await listSwaps(nadia)).toMatchObject(EXPIRED);
  });

  test('accepting checks the roster again', async ({
    testServer,
    groupFixture: { amina },
    rotation: { nadia, nadiaShift, visitorShift },
  }) => {
    const { id } = (await askSwap(nadia, nadiaShift, amina)).body;
    testServer.setTime(visitorShift.endsAt);
    expect(outcome(await amina.post(`/swaps/${id}/accept`))).toBe('409 swap_expired');
  });
});

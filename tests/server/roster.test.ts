import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createZone } from '@tanawub/server/config/zone';
import { realignShifts } from '@tanawub/server/services/roster/realign';
import { roster } from '@tanawub/shared/roster';
import { askSwap, swapShifts } from '../support/builders';
import { outcome, test } from '../support/server-test';

const ids = (shifts) => shifts.map(({ id }) => id);

describe('reading', () => {
  test('own shifts follow their assignee across groups; colleagues see only that they are busy', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, bilalShift, chaimaShift },
  }) => {
    const elsewhere = await testServer.group('Group B');
    await amina.get('/shifts');
    const away = await testServer.shift(amina, '2027-02-12', { groupId: elsewhere.id });
    await testServer.shift(await testServer.record(elsewhere, 'Sami Stranger'), '2027-02-12');

    expect(ids(roster.parse((await amina.get('/shifts')).body).shifts)).toEqual(
      ids([aminaShift, bilalShift, chaimaShift, away]),
    );
    const { body } = await bilal.get('/shifts');
    expect(ids(body.shifts)).toEqual(ids([aminaShift, bilalShift, chaimaShift]));
    expect(body.busy).toEqual([
      { assigneeId: amina.memberId, startsAt: away.startsAt, endsAt: away.endsAt },
    ]);
    expect(outcome(await bilal.get(`/shifts?groupId=${elsewhere.id}`))).toBe('403 officers_only');
  });

  test('a member whose only shifts are elsewhere gets them', async ({ testServer }) => {
    const visitor = await testServer.member(await testServer.group(), 'Vera Visitor');
    const away = await testServer.shift(visitor, '2027-02-12', {
      groupId: (await testServer.group('Group B')).id,
    });
    expect(ids((await visitor.get('/shifts')).body.shifts)).toEqual([away.id]);
  });

  test('it starts with last month; earlier months are asked for', async ({
    testServer,
    groupFixture: { amina },
  }) => {
    const [december, january] = [
      await testServer.shift(amina, '2026-12-31'),
      await testServer.shift(amina, '2027-01-01'),
    ];
    expect((await amina.get('/shifts')).body.shifts[0].id).toBe(january.id);
    expect(ids((await amina.get('/shifts?month=2026-12')).body.shifts)).toEqual([december.id]);
  });

  test.for(['/shifts', '/swaps'])(
    '%s answers 304 until it changes',
    async (path, { groupFixture: { amina, aminaShift, bilal } }) => {
      const { etag } = (await amina.get(path)).headers;
      expect((await amina.get(path).set('If-None-Match', etag).expect(304)).text).toBe('');
      await swapShifts(amina, aminaShift, bilal);
      await amina.get(path).set('If-None-Match', etag).expect(200);
    },
  );
});

describe('officers', () => {
  test('add a shift once, however often the request is repeated', async ({
    groupFixture: { group, amina, officer },
  }) => {
    const shift = {
      id: randomUUID(),
      groupId: group.id,
      assigneeId: amina.memberId,
      date: '2027-03-02',
      start: '20:00',
      end: '08:00',
      location: 'Ward',
    };
    await Promise.all([1, 2].map(() => officer.post('/shifts', shift).expect(201)));
    expect((await amina.get('/shifts?month=2027-03')).body.shifts).toMatchObject([
      {
        ...shift,
        version: 1,
        startsAt: '2027-03-02T20:00:00.000Z',
        endsAt: '2027-03-03T08:00:00.000Z',
      },
    ]);
    expect(
      outcome(await officer.post('/shifts', { ...shift, id: undefined, assigneeId: randomUUID() })),
    ).toBe('404 unknown_member');
  });

  test('cannot undo a swap with a form opened before it', async ({
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await swapShifts(amina, aminaShift, bilal);
    const edit = { assigneeId: amina.memberId, location: 'Theatre' };
    expect(outcome(await officer.patch(`/shifts/${aminaShift.id}`, { ...edit, version: 1 }))).toBe(
      '409 shift_outdated',
    );
    for (let attempt = 0; attempt < 2; attempt++)
      expect(
        (await officer.patch(`/shifts/${aminaShift.id}`, { ...edit, version: 2 })).body.version,
      ).toBe(3);
  });
});

test('own shifts list what was released, until it comes back', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
}) => {
  const mine = async () => {
    const { body } = await amina.get('/shifts/mine');
    return [ids(body.shifts), body.releasedIds];
  };
  await swapShifts(amina, aminaShift, bilal, bilalShift);
  expect(await mine()).toEqual([[bilalShift.id], [aminaShift.id]]);
  await swapShifts(bilal, aminaShift, amina);
  await officer.delete(`/shifts/${bilalShift.id}`);
  expect(await mine()).toEqual([[aminaShift.id], [bilalShift.id]]);
});

test('a new zone moves future instants, and leaves past shifts and pending requests', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  const past = await testServer.shift(amina, '2027-02-01');
  const { id } = (await askSwap(amina, aminaShift, bilal)).body;
  await realignShifts({ ...testServer.context, zone: createZone('Africa/Algiers') });
  expect((await amina.get('/shifts')).body.shifts.slice(0, 2)).toMatchObject([
    { startsAt: past.startsAt },
    { start: '08:00', startsAt: '2027-02-15T07:00:00.000Z' },
  ]);
  await bilal.post(`/swaps/${id}/accept`).expect(200);
});

describe('notes', () => {
  test('are private, and stay with their author after a swap', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await amina.put(`/shifts/${aminaShift.id}/note`, { text: "Bring the pager'; --" }).expect(200);
    await swapShifts(amina, aminaShift, bilal);
    expect((await amina.get('/notes')).body.notes).toMatchObject([
      { text: "Bring the pager'; --" },
    ]);
    expect((await bilal.get('/notes')).body.notes).toEqual([]);
    expect((await bilal.get('/shifts')).text).not.toContain('pager');
  });

  test('tell a retry from a conflict', async ({ groupFixture: { amina, aminaShift } }) => {
    const save = (text, baseVersion) =>
      amina.put(`/shifts/${aminaShift.id}/note`, { text, baseVersion });
    expect((await save('one', 0)).body.version).toBe(1);
    expect((await save('one', 0)).body.version).toBe(1);
    expect((await save('two', 1)).body.version).toBe(2);
    expect((await save('three', 1).expect(409)).body.details.note).toMatchObject({
      text: 'two',
      version: 2,
    });
    expect(outcome(await save('x'.repeat(2001), 2))).toBe('400 invalid_input');
  });
});

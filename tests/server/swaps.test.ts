import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expireOverdueSwaps } from '@tanawub/server/services/swaps/expiry';
import { askSwap, swapShifts } from '../support/builders';
import { outcome, test } from '../support/server-test';

const assignees = async (reader, ...shifts) => {
  const { body } = await reader.get('/shifts');
  return shifts.map(({ id }) => body.shifts.find((shift) => shift.id === id).assigneeId);
};
const statuses = async (reader) =>
  (await reader.get('/swaps')).body.swaps.map((swap) => swap.status);

describe('answering', () => {
  test('accepting exchanges the assignees, and again never swaps back', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    const { id } = await swapShifts(amina, aminaShift, bilal, bilalShift);
    const again = await bilal.post(`/swaps/${id}/accept`).expect(200);
    expect(again.body.status).toBe('accepted');
    expect(await assignees(amina, aminaShift, bilalShift)).toEqual([
      bilal.memberId,
      amina.memberId,
    ]);
  });

  test('a hand-over moves one shift', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    await swapShifts(amina, aminaShift, bilal);
    expect(await assignees(amina, aminaShift, bilalShift)).toEqual([
      bilal.memberId,
      bilal.memberId,
    ]);
  });

  test('each step is for one party, and a third sees nothing', async ({
    groupFixture: { amina, aminaShift, bilal, chaima },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal)).body;
    expect(outcome(await amina.post(`/swaps/${id}/accept`))).toBe('403 not_your_answer');
    expect(outcome(await bilal.post(`/swaps/${id}/cancel`))).toBe('403 not_your_answer');
    expect(outcome(await chaima.post(`/swaps/${id}/accept`))).toBe('404 not_found');
    expect(await statuses(chaima)).toEqual([]);
  });

  test('declining or cancelling frees the shift', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const first = await askSwap(amina, aminaShift, bilal).expect(201);
    await bilal.post(`/swaps/${first.body.id}/decline`).expect(200);
    const second = await askSwap(amina, aminaShift, bilal).expect(201);
    await amina.post(`/swaps/${second.body.id}/cancel`).expect(200);
    expect(outcome(await bilal.post(`/swaps/${second.body.id}/accept`))).toBe('409 swap_closed');
    await askSwap(amina, aminaShift, bilal).expect(201);
    expect(await statuses(bilal)).toEqual(['pending', 'cancelled', 'declined']);
  });
});

describe('requesting', () => {
  test('is refused outside the rules', async ({
    testServer,
    groupFixture: { group, amina, aminaShift, bilal, bilalShift, chaimaShift },
  }) => {
    const elsewhere = await testServer.group('Group B');
    const stranger = await testServer.member(elsewhere, 'Sami Stranger');
    const suspended = await testServer.member(group, 'Sonia Suspended', { status: 'suspended' });
    const attempts = {
      '403 not_your_shift': [bilalShift, bilal],
      '409 not_their_shift': [aminaShift, bilal, chaimaShift],
      '409 shift_started': [await testServer.shift(amina, '2027-02-10'), bilal],
      '409 other_group': [
        await testServer.shift(amina, '2027-03-01', { groupId: elsewhere.id }),
        bilal,
      ],
      '409 shift_outdated': [aminaShift, bilal, undefined, { fromShiftVersion: 7 }],
    };
    for (const [expected, request] of Object.entries(attempts))
      expect(outcome(await askSwap(amina, ...request))).toBe(expected);
    for (const colleague of [stranger, suspended, amina]) {
      expect(outcome(await askSwap(amina, aminaShift, colleague))).toBe(
        '409 colleague_unavailable',
      );
    }
    expect(await statuses(amina)).toEqual([]);
  });

  test('twice with one id makes one request and one notice', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const id = randomUUID();
    const answers = await Promise.all(
      [1, 2, 3].map(() => askSwap(amina, aminaShift, bilal, undefined, { id })),
    );
    expect(answers.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(await testServer.takeMail()).toHaveLength(1);
  });
});

describe('asking someone else', () => {
  test('cancels the unanswered request', async ({
    groupFixture: { amina, aminaShift, bilal, chaima },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal)).body;
    await askSwap(amina, aminaShift, chaima, undefined, { replacesId: id }).expect(201);
    expect(await statuses(amina)).toEqual(['pending', 'cancelled']);
  });

  test('keeps the unanswered request if the new one is refused', async ({
    testServer,
    groupFixture: { group, amina, aminaShift, bilal, chaima, chaimaShift },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal)).body;
    await askSwap(chaima, chaimaShift, await testServer.member(group, 'Driss Alami'));
    await askSwap(amina, aminaShift, chaima, chaimaShift, { replacesId: id }).expect(409);
    expect(await statuses(bilal)).toEqual(['pending']);
  });

  test('does not cancel a colleague’s request', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, chaima },
  }) => {
    const { id } = (await askSwap(bilal, bilalShift, amina, aminaShift)).body;
    const response = await askSwap(amina, aminaShift, chaima, undefined, { replacesId: id });
    expect(outcome(response)).toBe('409 shift_held');
  });
});

describe('held shifts', () => {
  test('are listed in the roster', async ({
    groupFixture: { amina, bilal, bilalShift, chaima },
  }) => {
    await askSwap(bilal, bilalShift, chaima);
    expect((await amina.get('/shifts')).body.heldShiftIds).toEqual([bilalShift.id]);
  });

  test('are released by an edit that outdates the request', async ({
    groupFixture: { amina, bilal, bilalShift, chaima, chaimaShift, officer },
  }) => {
    await askSwap(bilal, bilalShift, chaima, chaimaShift);
    await officer.patch(`/shifts/${bilalShift.id}`, { start: '21:00' });
    expect((await amina.get('/shifts')).body.heldShiftIds).toEqual([]);
  });

  test('are refused with the name of their assignee', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, chaima },
  }) => {
    await askSwap(bilal, bilalShift, chaima);
    const { body } = await askSwap(amina, aminaShift, bilal, bilalShift).expect(409);
    expect(body.message).toBe('Bilal Toumi’s shift is already in a pending request');
  });
});

test('only namesakes have their status and number in the roster', async ({
  testServer,
  groupFixture: { group, amina, bilal },
}) => {
  const record = await testServer.record(group, 'Toumi Bilal', { memberStatus: 'assistant' });
  const { members } = (await amina.get('/shifts')).body;
  expect(members.filter((member) => 'memberNumber' in member)).toMatchObject([
    { id: bilal.memberId, memberStatus: 'resident' },
    { id: record.id, memberStatus: 'assistant' },
  ]);
});

describe('races', () => {
  test('20 accepts, a cancel and a decline give one outcome', async ({
    testServer,
    groupFixture: { amina, bilal },
  }) => {
    for (let round = 0; round < 6; round++) {
      const pair = [
        await testServer.shift(amina, `2027-03-0${round + 1}`),
        await testServer.shift(bilal, `2027-04-0${round + 1}`),
      ];
      const { id } = (await askSwap(amina, pair[0], bilal, pair[1])).body;
      await testServer.takeMail();
      const steps = Array(20)
        .fill('accept')
        .toSpliced(round, 0, ...(round % 2 ? ['cancel', 'decline'] : ['decline', 'cancel']));
      const answers = await Promise.all(
        steps.map((step) => (step === 'cancel' ? amina : bilal).post(`/swaps/${id}/${step}`)),
      );

      const [status] = await statuses(amina);
      expect(answers.map(outcome)).toEqual(
        steps.map((step) => (status.startsWith(step) ? '200' : '409 swap_closed')),
      );
      const owners = [amina.memberId, bilal.memberId];
      expect(await assignees(amina, ...pair)).toEqual(
        status === 'accepted' ? owners.reverse() : owners,
      );
      expect(await testServer.takeMail()).toHaveLength(1);
    }
  });

  test('racing requests hold a shift once, as either side', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, chaima, chaimaShift },
  }) => {
    const requests = [
      [amina, aminaShift, bilal, bilalShift],
      [bilal, bilalShift, chaima, chaimaShift],
      [chaima, chaimaShift, amina, aminaShift],
    ];
    const answers = await Promise.all(
      [...requests, ...requests, ...requests].map((request) => askSwap(...request)),
    );
    expect(answers.map(outcome).sort()).toEqual(['201', ...Array(8).fill('409 shift_held')]);
  });
});

describe('expiry', () => {
  test('an edit leaves a request pending; accepting commits its expiry', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal, bilalShift)).body;
    await officer.patch(`/shifts/${bilalShift.id}`, { location: 'Theatre' }).expect(200);
    expect(await statuses(bilal)).toEqual(['pending']);

    for (let attempt = 0; attempt < 2; attempt++) {
      const { body } = await bilal.post(`/swaps/${id}/accept`).expect(409);
      expect(body).toEqual({ code: 'shift_changed', message: 'Shift changed, request expired' });
    }
    expect(await statuses(amina)).toEqual(['expired']);
    expect(await assignees(amina, aminaShift, bilalShift)).toEqual([
      amina.memberId,
      bilal.memberId,
    ]);
  });

  test('declining an outdated request expires it', async ({
    groupFixture: { amina, aminaShift, bilal, chaima, officer },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal)).body;
    await officer.patch(`/shifts/${aminaShift.id}`, { assigneeId: chaima.memberId });
    expect(outcome(await bilal.post(`/swaps/${id}/decline`))).toBe('409 shift_changed');
    expect((await amina.get('/notifications?type=swap')).body.notifications).toMatchObject([
      { step: 'expired', expiryReason: 'shift_changed' },
    ]);
  });

  test('a new request expires an outdated one', async ({
    groupFixture: { amina, aminaShift, bilal, bilalShift, chaima, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal, bilalShift);
    await officer.patch(`/shifts/${bilalShift.id}`, { start: '21:00' });
    await askSwap(amina, aminaShift, chaima).expect(201);
    expect(await statuses(amina)).toEqual(['pending', 'expired']);
  });

  test('a cancelled shift expires its request at once', async ({
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    await askSwap(amina, aminaShift, bilal);
    await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
    expect(await statuses(bilal)).toEqual(['expired']);
  });

  test('the worker expires a request at the earlier of its two starts', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    await askSwap(bilal, bilalShift, amina, aminaShift);
    testServer.setTime(Date.parse(aminaShift.startsAt) - 60_000);
    await expireOverdueSwaps(testServer.context);
    expect(await statuses(amina)).toEqual(['pending']);

    testServer.setTime(aminaShift.startsAt);
    await testServer.sql("select graphile_worker.add_job('expire_swaps')");
    await expect.poll(() => statuses(amina)).toEqual(['expired']);
    expect(
      await testServer.sql('select identifier from graphile_worker._private_known_crontabs'),
    ).toContainEqual({ identifier: 'expire_swaps' });
  });

  test('accepting after the start is refused, worker or not', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, bilal)).body;
    testServer.setTime(aminaShift.startsAt);
    expect(outcome(await bilal.post(`/swaps/${id}/accept`))).toBe('409 swap_expired');
  });
});

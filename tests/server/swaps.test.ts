import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expireStartedSwaps } from '@tanawub/server/services/swaps/expiry';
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
    ward: { amina, aminas, bilal, bilals },
  }) => {
    const { id } = await swapShifts(amina, aminas, bilal, bilals);
    const again = await bilal.post(`/swaps/${id}/accept`).expect(200);
    expect(again.body.status).toBe('accepted');
    expect(await assignees(amina, aminas, bilals)).toEqual([bilal.memberId, amina.memberId]);
  });

  test('a hand-over moves one shift', async ({ ward: { amina, aminas, bilal, bilals } }) => {
    await swapShifts(amina, aminas, bilal);
    expect(await assignees(amina, aminas, bilals)).toEqual([bilal.memberId, bilal.memberId]);
  });

  test('each step is for one party, and a third sees nothing', async ({
    ward: { amina, aminas, bilal, chaima },
  }) => {
    const { id } = (await askSwap(amina, aminas, bilal)).body;
    expect(outcome(await amina.post(`/swaps/${id}/accept`))).toBe('403 not_your_answer');
    expect(outcome(await bilal.post(`/swaps/${id}/cancel`))).toBe('403 not_your_answer');
    expect(outcome(await chaima.post(`/swaps/${id}/accept`))).toBe('404 not_found');
    expect(await statuses(chaima)).toEqual([]);
  });

  test('declining or cancelling frees the shift', async ({ ward: { amina, aminas, bilal } }) => {
    const first = await askSwap(amina, aminas, bilal).expect(201);
    await bilal.post(`/swaps/${first.body.id}/decline`).expect(200);
    const second = await askSwap(amina, aminas, bilal).expect(201);
    await amina.post(`/swaps/${second.body.id}/cancel`).expect(200);
    expect(outcome(await bilal.post(`/swaps/${second.body.id}/accept`))).toBe('409 swap_closed');
    await askSwap(amina, aminas, bilal).expect(201);
    expect(await statuses(bilal)).toEqual(['pending', 'cancelled', 'declined']);
  });
});

describe('requesting', () => {
  test('is refused outside the rules', async ({
    world,
    ward: { group, amina, aminas, bilal, bilals, chaimas },
  }) => {
    const elsewhere = await world.group('Group B');
    const stranger = await world.member(elsewhere, 'Sami Stranger');
    const suspended = await world.member(group, 'Sonia Suspended', { status: 'suspended' });
    const attempts = {
      '403 not_your_shift': [bilals, bilal],
      '409 not_their_shift': [aminas, bilal, chaimas],
      '409 shift_started': [await world.shift(amina, '2027-02-10'), bilal],
      '409 other_group': [await world.shift(amina, '2027-03-01', { groupId: elsewhere.id }), bilal],
      '409 shift_outdated': [aminas, bilal, undefined, { fromShiftVersion: 7 }],
    };
    for (const [expected, request] of Object.entries(attempts))
      expect(outcome(await askSwap(amina, ...request))).toBe(expected);
    for (const colleague of [stranger, suspended, amina]) {
      expect(outcome(await askSwap(amina, aminas, colleague))).toBe('409 colleague_unavailable');
    }
    expect(await statuses(amina)).toEqual([]);
  });

  test('twice with one id makes one request and one notice', async ({
    world,
    ward: { amina, aminas, bilal },
  }) => {
    const id = randomUUID();
    const answers = await Promise.all(
      [1, 2, 3].map(() => askSwap(amina, aminas, bilal, undefined, { id })),
    );
    expect(answers.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect(await world.takeMail()).toHaveLength(1);
  });
});

describe('races', () => {
  test('20 accepts, a cancel and a decline give one outcome', async ({
    world,
    ward: { amina, bilal },
  }) => {
    for (let round = 0; round < 6; round++) {
      const pair = [
        await world.shift(amina, `2027-03-0${round + 1}`),
        await world.shift(bilal, `2027-04-0${round + 1}`),
      ];
      const { id } = (await askSwap(amina, pair[0], bilal, pair[1])).body;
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
      expect(await world.takeMail()).toHaveLength(2);
    }
  });

  test('racing requests hold a shift once, as either side', async ({
    ward: { amina, aminas, bilal, bilals, chaima, chaimas },
  }) => {
    const requests = [
      [amina, aminas, bilal, bilals],
      [bilal, bilals, chaima, chaimas],
      [chaima, chaimas, amina, aminas],
    ];
    const answers = await Promise.all(
      [...requests, ...requests, ...requests].map((request) => askSwap(...request)),
    );
    expect(answers.map(outcome).sort()).toEqual(['201', ...Array(8).fill('409 shift_held')]);
  });
});

describe('expiry', () => {
  test('an edit leaves a request pending; accepting commits its expiry', async ({
    ward: { amina, aminas, bilal, bilals, officer },
  }) => {
    const { id } = (await askSwap(amina, aminas, bilal, bilals)).body;
    await officer.patch(`/shifts/${bilals.id}`, { location: 'Theatre' }).expect(200);
    expect(await statuses(bilal)).toEqual(['pending']);

    for (let attempt = 0; attempt < 2; attempt++) {
      const { body } = await bilal.post(`/swaps/${id}/accept`).expect(409);
      expect(body).toEqual({ code: 'shift_changed', message: 'Shift changed, request expired' });
    }
    expect(await statuses(amina)).toEqual(['expired']);
    expect(await assignees(amina, aminas, bilals)).toEqual([amina.memberId, bilal.memberId]);
  });

  test('a new request expires an outdated one', async ({
    ward: { amina, aminas, bilal, bilals, chaima, officer },
  }) => {
    await askSwap(amina, aminas, bilal, bilals);
    await officer.patch(`/shifts/${bilals.id}`, { start: '21:00' });
    await askSwap(amina, aminas, chaima).expect(201);
    expect(await statuses(amina)).toEqual(['pending', 'expired']);
  });

  test('a cancelled shift expires its request at once', async ({
    ward: { amina, aminas, bilal, officer },
  }) => {
    await askSwap(amina, aminas, bilal);
    await officer.delete(`/shifts/${aminas.id}`).expect(204);
    expect(await statuses(bilal)).toEqual(['expired']);
  });

  test('the worker expires a request at the earlier of its two starts', async ({
    world,
    ward: { amina, aminas, bilal, bilals },
  }) => {
    await askSwap(bilal, bilals, amina, aminas);
    world.setTime(Date.parse(aminas.startsAt) - 60_000);
    await expireStartedSwaps(world.context);
    expect(await statuses(amina)).toEqual(['pending']);

    world.setTime(aminas.startsAt);
    await world.sql("select graphile_worker.add_job('expire_swaps')");
    await expect.poll(() => statuses(amina)).toEqual(['expired']);
    expect(
      await world.sql('select identifier from graphile_worker._private_known_crontabs'),
    ).toContainEqual({ identifier: 'expire_swaps' });
  });

  test('accepting after the start is refused, worker or not', async ({
    world,
    ward: { amina, aminas, bilal },
  }) => {
    const { id } = (await askSwap(amina, aminas, bilal)).body;
    world.setTime(aminas.startsAt);
    expect(outcome(await bilal.post(`/swaps/${id}/accept`))).toBe('409 swap_expired');
  });
});

import { describe, expect } from 'vitest';
import { askSwap } from '../support/builders';
import { offerShift } from '../support/offers';
import { outcome, test } from '../support/server-test';

const listOffers = async (viewer) => (await viewer.get('/offers')).body.offers;
const listSwaps = async (viewer) => (await viewer.get('/swaps')).body.swaps;
const takeOffer = (taker, offer) => taker.post(`/offers/${offer.id}/take`);

describe('offering', () => {
  test('lists the offer for the group', async ({ groupFixture: { amina, aminaShift, bilal } }) => {
    await offerShift(amina, aminaShift, { message: 'Exam day' });
    expect(await listOffers(bilal)).toMatchObject([
      { fromName: 'Amina Benali', message: 'Exam day', shift: { startsAt: aminaShift.startsAt } },
    ]);
  });

  test('lists it for a visitor, and for nobody else outside the group', async ({
    testServer,
    groupFixture: { group, amina, aminaShift },
  }) => {
    const nadia = await testServer.member(await testServer.group('Group B'), 'Nadia Kaci');
    await offerShift(amina, aminaShift);
    expect(await listOffers(nadia)).toHaveLength(0);
    await testServer.shift(nadia, '2027-02-25', { groupId: group.id });
    expect(await listOffers(nadia)).toHaveLength(1);
  });

  test('is reported to the group’s open apps', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const { cursor } = (await bilal.get('/changes')).body;
    await offerShift(amina, aminaShift);
    expect((await bilal.get(`/changes?cursor=${cursor}`)).body.topics).toContain('offers');
  });

  test('holds nothing', async ({ groupFixture: { amina, aminaShift, bilal, bilalShift } }) => {
    await offerShift(amina, aminaShift);
    await askSwap(bilal, bilalShift, amina, aminaShift).expect(201);
    expect(await listOffers(amina)).toHaveLength(1);
  });

  test('is refused outside the rules', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilalShift },
  }) => {
    await offerShift(amina, aminaShift);
    const bodiesByOutcome = {
      '403 not_your_shift': { shiftId: bilalShift.id },
      '409 shift_started': { shiftId: (await testServer.shift(amina, '2027-02-10')).id },
      '409 shift_outdated': { shiftId: aminaShift.id, shiftVersion: 7 },
      '409 already_offered': { shiftId: aminaShift.id },
    };
    for (const [expected, body] of Object.entries(bodiesByOutcome))
      expect(outcome(await amina.post('/offers', body))).toBe(expected);
  });
});

describe('taking', () => {
  test('reassigns the shift', async ({ groupFixture: { amina, aminaShift, bilal } }) => {
    await takeOffer(bilal, await offerShift(amina, aminaShift)).expect(200);
    expect((await amina.get('/shifts')).body.shifts[0]).toMatchObject({
      id: aminaShift.id,
      assigneeId: bilal.memberId,
    });
  });

  test('adds an accepted hand-over to both people’s swaps', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const { swap } = (await takeOffer(bilal, await offerShift(amina, aminaShift))).body;
    expect(swap).toMatchObject({
      status: 'accepted',
      fromUserId: amina.id,
      toUserId: bilal.id,
      toShift: null,
    });
    expect([await listSwaps(amina), await listSwaps(bilal)]).toEqual([[swap], [swap]]);
  });

  test('expires the pending request on the shift', async ({
    groupFixture: { amina, aminaShift, bilal, chaima },
  }) => {
    await askSwap(amina, aminaShift, chaima);
    await takeOffer(bilal, await offerShift(amina, aminaShift));
    expect(await listSwaps(chaima)).toMatchObject([
      { status: 'expired', expiryReason: 'shift_changed' },
    ]);
  });

  test('has one winner among simultaneous takers', async ({
    testServer,
    groupFixture: { group, amina, aminaShift },
  }) => {
    const takers = await Promise.all(
      Array.from({ length: 8 }, (_, index) => testServer.member(group, `Taker ${index}`)),
    );
    const offer = await offerShift(amina, aminaShift);
    const responses = await Promise.all(takers.map((taker) => takeOffer(taker, offer)));
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toEqual(
      Array(7).fill({ code: 'offer_taken', message: 'Already taken' }),
    );
  });

  test('has one winner against the acceptance of a request', async ({
    groupFixture: { amina, aminaShift, bilal, chaima },
  }) => {
    const { id } = (await askSwap(amina, aminaShift, chaima)).body;
    const offer = await offerShift(amina, aminaShift);
    const responses = await Promise.all([
      takeOffer(bilal, offer),
      chaima.post(`/swaps/${id}/accept`),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('is refused to the owner', async ({ groupFixture: { amina, aminaShift } }) => {
    expect(outcome(await takeOffer(amina, await offerShift(amina, aminaShift)))).toBe(
      '409 own_offer',
    );
  });

  test('is refused after a withdrawal', async ({ groupFixture: { amina, aminaShift, bilal } }) => {
    const offer = await offerShift(amina, aminaShift);
    await amina.post(`/offers/${offer.id}/withdraw`).expect(200);
    expect(outcome(await takeOffer(bilal, offer))).toBe('409 offer_closed');
  });

  test('is refused after the start, with no worker', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const offer = await offerShift(amina, aminaShift);
    await testServer.stopWorker();
    testServer.setTime(aminaShift.startsAt);
    expect(outcome(await takeOffer(bilal, offer))).toBe('409 offer_closed');
  });

  test('is refused to a visitor after their last month', async ({
    testServer,
    groupFixture: { group, amina },
  }) => {
    const nadia = await testServer.member(await testServer.group('Group B'), 'Nadia Kaci');
    await testServer.shift(nadia, '2027-02-25', { groupId: group.id });
    const offer = await offerShift(amina, await testServer.shift(amina, '2027-03-01'));
    expect(outcome(await takeOffer(nadia, offer))).toBe('409 after_your_rotation');
  });

  test('makes a later withdrawal fail', async ({ groupFixture: { amina, aminaShift, bilal } }) => {
    const offer = await offerShift(amina, aminaShift);
    await takeOffer(bilal, offer);
    expect(outcome(await amina.post(`/offers/${offer.id}/withdraw`))).toBe('409 offer_taken');
  });
});

describe('the register', () => {
  test.for(['suspend', 'unlink'])(
    '%s ends the owner’s offers',
    async (action, { groupFixture: { amina, aminaShift, bilal, officer } }) => {
      const offer = await offerShift(amina, aminaShift);
      await officer.post(`/users/${amina.id}/${action}`).expect(200);
      expect(outcome(await takeOffer(bilal, offer))).toBe('409 offer_closed');
    },
  );

  test('account deletion erases the offer and its message', async ({
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await offerShift(amina, aminaShift, { message: 'Exam day' });
    await amina.delete('/account').expect(204);
    expect(await listOffers(bilal)).toEqual([]);
    expect((await bilal.get('/notifications')).text).not.toContain('Exam day');
  });

  test('a move leaves the offer open', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal, officer },
  }) => {
    const offer = await offerShift(amina, aminaShift);
    const { id: groupId } = await testServer.group('Group B');
    await officer.post('/members/move', { memberIds: [amina.memberId], groupId });
    await takeOffer(bilal, offer).expect(200);
  });
});

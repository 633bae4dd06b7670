import { describe, expect } from 'vitest';
import { expireStartedOffers } from '@tanawub/server/services/offers/expiry';
import { remindOfferOwners } from '@tanawub/server/services/offers/reminders';
import { HOUR } from '@tanawub/shared/time';
import { swapShifts } from '../support/builders';
import { offerShift } from '../support/offers';
import { test } from '../support/server-test';

const listInbox = async (viewer, type) =>
  (await viewer.get(`/notifications?type=${type}`)).body.notifications;
const takeRecipients = async (testServer) =>
  new Set((await testServer.takeMail()).map((mail) => mail.to));

describe('colleagues', () => {
  test('are mailed the shift and the message', async ({
    testServer,
    groupFixture: { amina, aminaShift },
  }) => {
    await offerShift(amina, aminaShift, { message: 'Exam day' });
    const [mail] = await testServer.takeMail();
    expect(mail.subject).toBe('Amina Benali offers a shift · Mon 15 Feb');
    expect(mail.text).toMatch(/08:00–20:00.*Emergency.*Exam day/s);
  });

  test('are left out by an overlap or a short rest in any group', async ({
    testServer,
    groupFixture: { group, amina, aminaShift, bilal, chaima },
  }) => {
    const driss = await testServer.member(group, 'Driss Alami');
    await testServer.shift(bilal, '2027-02-14', { start: '14:00', end: '23:00' });
    await testServer.shift(chaima, '2027-02-15', { groupId: (await testServer.group('B')).id });
    await offerShift(amina, aminaShift);
    expect(await takeRecipients(testServer)).toEqual(new Set([driss.email]));
  });

  test.for([{ offersMuted: true }, { pushEnabled: false }])(
    'get the inbox entry and no mail with %o',
    async (preferences, { testServer, groupFixture: { amina, aminaShift, bilal, chaima } }) => {
      await bilal.patch('/account', preferences).expect(200);
      await offerShift(amina, aminaShift);
      expect(await takeRecipients(testServer)).toEqual(new Set([chaima.email]));
      expect(await listInbox(bilal, 'offer')).toHaveLength(1);
    },
  );

  test('have nothing unread once someone has taken the offer', async ({
    groupFixture: { amina, aminaShift, bilal, chaima },
  }) => {
    const { id } = await offerShift(amina, aminaShift);
    await bilal.post(`/offers/${id}/take`).expect(200);
    expect(await listInbox(chaima, 'offer')).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('have nothing unread once the offer has expired', async ({
    groupFixture: { amina, aminaShift, chaima, officer },
  }) => {
    await offerShift(amina, aminaShift);
    await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
    expect(await listInbox(chaima, 'offer')).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('still have the offer unread when it is withdrawn and made again', async ({
    groupFixture: { amina, aminaShift, chaima },
  }) => {
    const { id } = await offerShift(amina, aminaShift);
    await amina.post(`/offers/${id}/withdraw`).expect(200);
    await offerShift(amina, aminaShift);
    expect(await listInbox(chaima, 'offer')).toMatchObject([{ readAt: null }]);
  });

  test('are not mailed again when the shift is offered again', async ({
    testServer,
    groupFixture: { group, amina, aminaShift },
  }) => {
    const { id } = await offerShift(amina, aminaShift);
    await testServer.takeMail();
    await amina.post(`/offers/${id}/withdraw`);
    const newcomer = await testServer.member(group, 'Driss Alami');
    await offerShift(amina, aminaShift);
    expect(await takeRecipients(testServer)).toEqual(new Set([newcomer.email]));
  });
});

describe('the owner', () => {
  const causesByReason = {
    shift_changed: ({ officer, aminaShift }) =>
      officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' }),
    shift_cancelled: ({ officer, aminaShift }) => officer.delete(`/shifts/${aminaShift.id}`),
    shift_reassigned: ({ amina, aminaShift, bilal }) => swapShifts(amina, aminaShift, bilal),
    shift_started({ aminaShift }, testServer) {
      testServer.setTime(aminaShift.startsAt);
      return expireStartedOffers(testServer.context);
    },
  };

  test.for(Object.keys(causesByReason))(
    'is told that the offer ended: %s',
    async (expiryReason, { testServer, groupFixture }) => {
      const { amina, aminaShift } = groupFixture;
      await offerShift(amina, aminaShift);
      await causesByReason[expiryReason](groupFixture, testServer);
      expect((await amina.get('/offers')).body.offers).toEqual([]);
      expect(await listInbox(amina, 'own_offer')).toMatchObject([
        { event: 'expired', expiryReason },
      ]);
    },
  );

  test('is mailed who took the shift, also with offers muted', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await amina.patch('/account', { offersMuted: true });
    const { id } = await offerShift(amina, aminaShift);
    await testServer.takeMail();
    await bilal.post(`/offers/${id}/take`);
    expect(await testServer.takeMail()).toMatchObject([
      { to: amina.email, subject: 'Bilal Toumi took your shift · Mon 15 Feb' },
    ]);
  });

  test.for([
    { offeredHoursAhead: 100, warnedHoursAhead: 24 },
    { offeredHoursAhead: 10, warnedHoursAhead: 5 },
  ])(
    'is warned once, $warnedHoursAhead h ahead, of an offer made $offeredHoursAhead h ahead',
    async (
      { offeredHoursAhead, warnedHoursAhead },
      { testServer, groupFixture: { amina, aminaShift } },
    ) => {
      const setHoursAhead = (hours) =>
        testServer.setTime(Date.parse(aminaShift.startsAt) - hours * HOUR);
      setHoursAhead(offeredHoursAhead);
      await offerShift(amina, aminaShift);

      const warningCounts = [];
      for (const offset of [0.1, -0.1, -1]) {
        setHoursAhead(warnedHoursAhead + offset);
        await remindOfferOwners(testServer.context);
        warningCounts.push((await listInbox(amina, 'own_offer')).length);
      }
      expect(warningCounts).toEqual([0, 1, 1]);
    },
  );
});

import { describe, expect } from 'vitest';
import { askForCard, issueCard, issueExpiredCard, requestRenewal } from '../support/cards';
import { outcome, test } from '../support/server-test';

const getOwnCard = async (user) => (await user.get('/cards/mine')).body.card;
const listRenewalIds = async (officer) => (await officer.get('/cards/renewals')).body.cardIds;
const approveRenewals = async (officer, cardIds) =>
  (await officer.post('/cards/renewals/approve', { cardIds }).expect(200)).body.cardIds;

describe('a renewal', () => {
  test('keeps the photo and the number', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id, photoKey, memberNumber } = await issueCard(amina, officer);
    testServer.setTime('2027-09-02T08:00:00Z');
    await amina.post(`/cards/${id}/renew`).expect(201);
    expect(await getOwnCard(amina)).toMatchObject({ status: 'requested', photoKey, memberNumber });
  });

  test('is refused while the card is valid', async ({ groupFixture: { amina, officer } }) => {
    const { id } = await issueCard(amina, officer);
    expect(outcome(await amina.post(`/cards/${id}/renew`))).toBe('409 card_not_renewable');
  });

  test('cannot be sent again after its rejection', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id, renewedCardId } = await requestRenewal(testServer, amina, officer);
    await officer.post(`/cards/${id}/reject`, { reason: 'Old photo' }).expect(200);
    expect(outcome(await amina.post(`/cards/${renewedCardId}/renew`))).toBe(
      '409 card_not_renewable',
    );
  });

  test('is refused for a card issued under another record', async ({
    testServer,
    groupFixture: { amina, group, officer },
  }) => {
    const { renewedCardId } = await requestRenewal(testServer, amina, officer);
    const { id: memberId } = await testServer.record(group, 'Sonia Karoui');
    await officer.post(`/users/${amina.id}/unlink`).expect(200);
    await officer.post(`/users/${amina.id}/link`, { memberId }).expect(200);
    expect(outcome(await amina.post(`/cards/${renewedCardId}/renew`))).toBe(
      '409 card_not_renewable',
    );
  });
});

describe('approving renewals together', () => {
  test('issues each card for the new year, with its own secret', async ({
    testServer,
    groupFixture: { amina, bilal, officer },
  }) => {
    for (const user of [amina, bilal]) await requestRenewal(testServer, user, officer);
    await approveRenewals(officer, await listRenewalIds(officer));
    expect(
      await testServer.sql(
        "select distinct secret from cards where status = 'active' and valid_until = '2027-08-31'",
      ),
    ).toHaveLength(2);
  });

  test('notifies each member', async ({ testServer, groupFixture: { amina, officer } }) => {
    const { id } = await requestRenewal(testServer, amina, officer);
    await testServer.takeMail();
    await approveRenewals(officer, [id]);
    expect(await testServer.takeMail()).toMatchObject([
      { to: amina.email, subject: 'Your member card is ready' },
    ]);
  });

  test('skips a request with a new photo', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { memberNumber } = await issueExpiredCard(testServer, amina, officer);
    const { body } = await askForCard(amina, { memberNumber });
    expect(await approveRenewals(officer, [body.id])).toEqual([]);
  });

  test('skips a member who has been suspended since', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id } = await requestRenewal(testServer, amina, officer);
    await officer.post(`/users/${amina.id}/suspend`).expect(200);
    expect(await approveRenewals(officer, [id])).toEqual([]);
  });

  test('skips a member whose number has changed since', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id } = await requestRenewal(testServer, amina, officer);
    await officer
      .put(`/members/${amina.memberId}`, { ...amina.session.user, memberNumber: '27-1' })
      .expect(200);
    expect(await approveRenewals(officer, [id])).toEqual([]);
  });
});

describe('withdrawing', () => {
  test('removes the request from the officers’ queue', async ({
    groupFixture: { amina, officer },
  }) => {
    await amina.delete(`/cards/${(await askForCard(amina)).body.id}`).expect(204);
    expect((await officer.get('/cards')).body.cards).toEqual([]);
  });

  test('a renewal makes the expired card renewable again', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id, renewedCardId } = await requestRenewal(testServer, amina, officer);
    await amina.delete(`/cards/${id}`).expect(204);
    expect(outcome(await amina.post(`/cards/${renewedCardId}/renew`))).toBe('201');
  });

  test('is refused once the card is approved', async ({ groupFixture: { amina, officer } }) => {
    const { id } = await issueCard(amina, officer);
    expect(outcome(await amina.delete(`/cards/${id}`))).toBe('409 card_decided');
  });
});

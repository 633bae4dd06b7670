import { describe, expect } from 'vitest';
import { askSwap } from '../support/builders';
import { askForCard, issueCard } from '../support/cards';
import { publishActivity } from '../support/publishing';
import { outcome, test } from '../support/server-test';

const applyAction = (officer, user, action) => officer.post(`/users/${user.id}/${action}`);

describe('suspension', () => {
  test('takes effect on the next request', async ({ groupFixture: { amina, officer } }) => {
    const { headers } = await amina.get('/shifts').expect(200);
    await applyAction(officer, amina, 'suspend').expect(200);
    expect(outcome(await amina.get('/shifts').set('If-None-Match', headers.etag))).toBe(
      '403 members_only',
    );
  });

  test('is undone by restoring, with the same session', async ({
    groupFixture: { amina, officer },
  }) => {
    await applyAction(officer, amina, 'suspend').expect(200);
    await applyAction(officer, amina, 'restore').expect(200);
    expect(outcome(await amina.get('/shifts'))).toBe('200');
  });

  test('removes the rights of an officer', async ({ testServer, groupFixture: { officer } }) => {
    await applyAction(await testServer.officer(), officer, 'suspend').expect(200);
    expect(outcome(await applyAction(officer, officer, 'restore'))).toBe('403 officers_only');
  });
});

describe('unlinking', () => {
  test('returns the account to pending', async ({ groupFixture: { amina, officer } }) => {
    const { body } = await applyAction(officer, amina, 'unlink');
    expect(body).toMatchObject({ status: 'pending', role: 'guest', memberId: null });
  });

  test('returns a suspended account to pending', async ({ groupFixture: { amina, officer } }) => {
    await applyAction(officer, amina, 'suspend').expect(200);
    const { body } = await applyAction(officer, amina, 'unlink');
    expect(body).toMatchObject({ status: 'pending', role: 'guest' });
  });

  test('does not restore the rights of a suspended officer', async ({
    groupFixture: { amina, officer },
  }) => {
    for (const action of ['promote', 'suspend', 'unlink'])
      await applyAction(officer, amina, action).expect(200);
    expect(outcome(await amina.get('/members'))).toBe('403 officers_only');
  });

  test('removes a card request, which does not read as revoked later', async ({
    groupFixture: { amina, officer },
  }) => {
    await askForCard(amina);
    await applyAction(officer, amina, 'unlink').expect(200);
    await officer.post(`/users/${amina.id}/link`, { memberId: amina.memberId }).expect(200);
    expect((await amina.get('/cards/mine')).body.card).toBeNull();
  });

  test('revokes the card', async ({ testServer, groupFixture: { amina, officer } }) => {
    await issueCard(amina, officer);
    await applyAction(officer, amina, 'unlink').expect(200);
    expect(await testServer.sql('select status from cards')).toEqual([{ status: 'revoked' }]);
  });

  test('frees the seats of the account', async ({ groupFixture: { amina, officer } }) => {
    const { id } = await publishActivity(officer);
    await amina.post(`/activities/${id}/register`).expect(200);
    await applyAction(officer, amina, 'unlink').expect(200);
    expect((await officer.get(`/activities/${id}`)).body.registeredCount).toBe(0);
  });

  test('keeps the officer role', async ({ groupFixture: { amina, officer } }) => {
    await applyAction(officer, amina, 'promote').expect(200);
    const { body } = await applyAction(officer, amina, 'unlink');
    expect(body).toMatchObject({ status: 'active', role: 'officer', memberId: null });
  });
});

test.for(['suspend', 'unlink'])(
  '%s expires pending swaps',
  async (action, { groupFixture: { amina, aminaShift, bilal, officer } }) => {
    await askSwap(amina, aminaShift, bilal).expect(201);
    await applyAction(officer, amina, action).expect(200);
    expect((await bilal.get('/swaps')).body.swaps).toMatchObject([
      { status: 'expired', expiryReason: 'member_left' },
    ]);
  },
);

describe('the officer role', () => {
  test('is granted and removed on the next request', async ({
    groupFixture: { amina, officer },
  }) => {
    await applyAction(officer, amina, 'promote').expect(200);
    expect(outcome(await amina.get('/members'))).toBe('200');
    await applyAction(officer, amina, 'demote').expect(200);
    expect(outcome(await amina.get('/members'))).toBe('403 officers_only');
  });

  test('leaves an account without a record pending when it is removed', async ({
    testServer,
    groupFixture: { officer },
  }) => {
    const { body } = await applyAction(officer, await testServer.officer(), 'demote');
    expect(body).toMatchObject({ status: 'pending', role: 'guest' });
  });

  test.for(['demote', 'suspend'])(
    'prevents %s of the last officer',
    async (action, { groupFixture: { officer } }) => {
      expect(outcome(await applyAction(officer, officer, action))).toBe('409 last_officer');
    },
  );

  test('prevents the last officer from deleting their account', async ({
    groupFixture: { officer },
  }) => {
    expect(outcome(await officer.delete('/account'))).toBe('409 last_officer');
  });

  test('remains with one account when all officers resign concurrently', async ({ testServer }) => {
    const officers = await Promise.all(Array.from({ length: 6 }, testServer.officer));
    await Promise.all(officers.map((officer) => applyAction(officer, officer, 'demote')));
    expect(await testServer.sql("select id from users where role = 'officer'")).toHaveLength(1);
  });
});

import { describe, expect } from 'vitest';
import { askForCard, issueCard } from '../support/cards';
import { outcome, test } from '../support/server-test';

const getRecord = async (officer, user) => (await officer.get(`/members/${user.memberId}`)).body;

async function setNumber(officer, user, memberNumber) {
  await officer
    .put(`/members/${user.memberId}`, { ...(await getRecord(officer, user)), memberNumber })
    .expect(200);
}

const searchCards = async (officer, query) => (await officer.get('/cards').query(query)).body.cards;

describe('approval', () => {
  test('gives a record without a number that of the request', async ({
    groupFixture: { amina, officer },
  }) => {
    await issueCard(amina, officer, '26-1');
    expect((await getRecord(officer, amina)).memberNumber).toBe('26-1');
  });

  test('issues the card with the register’s number', async ({
    groupFixture: { amina, officer },
  }) => {
    await setNumber(officer, amina, '26-1');
    expect((await issueCard(amina, officer, 'mistyped')).memberNumber).toBe('26-1');
  });

  test('refuses another member’s number', async ({ groupFixture: { amina, bilal, officer } }) => {
    await setNumber(officer, amina, '26-1');
    const { body } = await askForCard(bilal, { memberNumber: '26-1' });
    expect(outcome(await officer.post(`/cards/${body.id}/approve`))).toBe('409 number_taken');
  });
});

test('a request names the member who has its number', async ({
  groupFixture: { amina, bilal, officer },
}) => {
  await setNumber(officer, amina, '26-1');
  await askForCard(bilal, { memberNumber: '26-1' });
  expect(await searchCards(officer, {})).toMatchObject([{ numberOwnerName: 'Amina Benali' }]);
});

test.for([
  ['26-2', '26-2'],
  [null, ''],
])(
  'a card follows a change of the register’s number to %s',
  async ([newNumber, expectedNumber], { groupFixture: { amina, bilal, officer } }) => {
    await issueCard(amina, officer, '26-1');
    await setNumber(officer, amina, newNumber);
    await issueCard(bilal, officer, '26-1');
    expect((await amina.get('/cards/mine')).body.card.memberNumber).toBe(expectedNumber);
  },
);

test.for([
  ['the number given', '26-04817', 1],
  ['the service', 'cardio amina', 1],
  ['nothing for another number', '26-9', 0],
])(
  'a search of requests finds %s',
  async ([, q, expectedCount], { groupFixture: { amina, officer } }) => {
    await askForCard(amina);
    expect(await searchCards(officer, { q })).toHaveLength(expectedCount);
  },
);

test('a search of issued cards finds a corrected number', async ({
  groupFixture: { amina, officer },
}) => {
  await issueCard(amina, officer, '26-1');
  await setNumber(officer, amina, '25-777');
  expect(await searchCards(officer, { status: 'active', q: '25-777' })).toHaveLength(1);
});

test('a second officer’s reason for a rejection is refused', async ({
  groupFixture: { amina, officer },
}) => {
  const { id } = (await askForCard(amina)).body;
  await officer.post(`/cards/${id}/reject`, { reason: 'Blurred photo' }).expect(200);
  expect(outcome(await officer.post(`/cards/${id}/reject`, { reason: 'Dues unpaid' }))).toBe(
    '409 card_decided',
  );
});

// Release 1.0 stored the groups "n1" and "N1", and two active cards with the number 26-04817.
import { test as base, describe, expect } from 'vitest';
import { askForCard } from '../support/cards';
import { createUpgradedServer } from '../support/release-fixture';
import { outcome } from '../support/server-test';

const test = base.extend({
  extraSql: '',
  async testServer({ extraSql }, provide) {
    const testServer = await createUpgradedServer({ extraSql });
    await provide(testServer);
    await testServer.close();
  },
  users: ({ testServer }, provide) => provide(testServer.users),
});

async function listDuplicateHolders(officer) {
  const { cards } = (await officer.get('/cards?status=duplicate')).body;
  return cards.map((card) => card.holder.fullName).sort();
}

const listGroups = async (officer) => (await officer.get('/groups')).body.groups;

test('both cards with one number are listed for officers', async ({ users: { officer } }) => {
  expect(await listDuplicateHolders(officer)).toEqual(['Amina Benali', 'Bilal Toumi']);
});

test('a duplicate card is resolved by giving its record a number', async ({
  users: { bilal, officer },
}) => {
  const { memberId } = (await bilal.get('/account')).body;
  const record = (await officer.get(`/members/${memberId}`)).body;
  await officer.put(`/members/${memberId}`, { ...record, memberNumber: '26-2' }).expect(200);
  expect(await listDuplicateHolders(officer)).toEqual(['Amina Benali']);
});

test('a third card with the duplicate number is refused', async ({
  testServer,
  users: { officer },
}) => {
  const newcomer = await testServer.member(await testServer.group('New'), 'Tarek Ziani', {
    email: 'tarek@example.org',
  });
  const { body } = await askForCard(newcomer);
  expect(outcome(await officer.post(`/cards/${body.id}/approve`))).toBe('409 number_taken');
});

test.for(['n1', 'N1'])(
  'the duplicate group "%s" can be renamed',
  async (name, { users: { officer } }) => {
    const group = (await listGroups(officer)).find((candidate) => candidate.name === name);
    expect(outcome(await officer.put(`/groups/${group.id}`, { ...group, name: 'N2' }))).toBe('200');
  },
);

const setAminaNumber = (number) =>
  `update public.members set member_number = '${number}' where full_name = 'Amina Benali'`;

describe('when the register has another number for one holder', () => {
  test.override({ extraSql: setAminaNumber('25-1') });

  test('that card takes the register’s number', async ({ users: { amina } }) => {
    expect((await amina.get('/cards/mine')).body.card.memberNumber).toBe('25-1');
  });

  test('the other record takes its card’s number, and is found by it', async ({
    users: { officer },
  }) => {
    expect((await officer.get('/members?q=26-04817')).body.members).toMatchObject([
      { fullName: 'Bilal Toumi', memberNumber: '26-04817' },
    ]);
  });
});

describe('when the register gives the number to one holder', () => {
  test.override({ extraSql: setAminaNumber('26-04817') });

  test('only the other card is listed', async ({ users: { officer } }) => {
    expect(await listDuplicateHolders(officer)).toEqual(['Bilal Toumi']);
  });
});

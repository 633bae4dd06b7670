import { describe, expect } from 'vitest';
import { askForCard } from '../support/cards';
import { outcome, test } from '../support/server-test';

const listApplicants = async (officer, status = 'pending') =>
  (await officer.get(`/users/applicants?status=${status}`)).body.users;

describe('exactMatch', () => {
  test('is the record with the same name in any spelling', async ({
    world,
    ward: { group, officer },
  }) => {
    const record = await world.record(group, 'Inès Rahmani');
    await world.createApplicant('RAHMANI Ines', group);
    expect(await listApplicants(officer)).toMatchObject([{ exactMatch: { id: record.id } }]);
  });

  test('is null when the applicant names another group', async ({
    world,
    ward: { group, officer },
  }) => {
    await world.record(group, 'Inès Rahmani');
    await world.createApplicant('Inès Rahmani', await world.group('Group B'));
    expect(await listApplicants(officer)).toMatchObject([{ exactMatch: null }]);
  });

  test.for([
    ['the name is only similar', ['Inès Rahmani'], ['Ines Rahmouni']],
    ['two records have the name', ['Inès Rahmani', 'Ines Rahmani'], ['Ines Rahmani']],
    ['two applicants have the name', ['Inès Rahmani'], ['Ines Rahmani', 'Rahmani Ines']],
    ['the record already has an account', [], ['Amina Benali']],
  ])(
    'is null when %s',
    async ([, recordNames, applicantNames], { world, ward: { group, officer } }) => {
      for (const name of recordNames) await world.record(group, name);
      for (const name of applicantNames) await world.createApplicant(name, group);
      const [applicant] = await listApplicants(officer);
      expect(applicant.exactMatch).toBeNull();
    },
  );
});

test('an unlinked record with a similar name is suggested', async ({
  world,
  ward: { group, officer },
}) => {
  const record = await world.record(group, 'Nadia Mernissi');
  await world.member(group, 'Nadia Mernissi');
  const { id } = await world.createApplicant('MERNISI Nadia');
  expect((await officer.get(`/users/${id}/suggestions`)).body.members).toMatchObject([
    { id: record.id },
  ]);
});

describe('linking several accounts', () => {
  const createLink = async (world, group, name) => ({
    userId: (await world.createApplicant(name)).id,
    memberId: (await world.record(group, name)).id,
  });

  test('sends each account one e-mail', async ({ world, ward: { group, officer } }) => {
    const links = [
      await createLink(world, group, 'Tarek Ziani'),
      await createLink(world, group, 'Sonia Karoui'),
    ];
    await officer.post('/users/link', { links }).expect(204);
    const subjects = (await world.takeMail()).map((mail) => mail.subject);
    expect(subjects).toEqual(['Your account is verified', 'Your account is verified']);
  });

  test('links none if one record is taken', async ({ world, ward: { group, amina, officer } }) => {
    const validLink = await createLink(world, group, 'Tarek Ziani');
    const invalidLink = {
      ...(await createLink(world, group, 'Sonia Karoui')),
      memberId: amina.memberId,
    };
    expect(outcome(await officer.post('/users/link', { links: [validLink, invalidLink] }))).toBe(
      '409 member_already_linked',
    );
    expect(await listApplicants(officer)).toHaveLength(2);
  });
});

describe('refusing', () => {
  test('moves the applicant to the refused list', async ({ world, ward: { officer } }) => {
    const { id } = await world.createApplicant('Tarek Ziani');
    await officer.post(`/users/${id}/refuse`).expect(200);
    expect(await listApplicants(officer)).toEqual([]);
    expect(await listApplicants(officer, 'suspended')).toMatchObject([{ id }]);
  });

  test('fails for an account that another officer has linked', async ({
    ward: { amina, officer },
  }) => {
    expect(outcome(await officer.post(`/users/${amina.id}/refuse`))).toBe(
      '409 account_already_linked',
    );
  });
});

test('the review counts include complete applications and card requests', async ({
  world,
  ward: { amina, officer },
}) => {
  await world.createApplicant('Tarek Ziani');
  await world.account({ fullName: 'Profile Not Submitted' });
  await askForCard(amina);
  expect((await officer.get('/review-counts')).body).toEqual({
    applicantCount: 1,
    cardRequestCount: 1,
  });
});

import { describe, expect } from 'vitest';
import { askForCard } from '../support/cards';
import { outcome, test } from '../support/server-test';

const listApplicants = async (officer, status = 'pending') =>
  (await officer.get(`/users/applicants?status=${status}`)).body.users;

describe('exactMatch', () => {
  test('is the record with the same name in any spelling', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const record = await testServer.record(group, 'Inès Rahmani');
    await testServer.createApplicant('RAHMANI Ines', group);
    expect(await listApplicants(officer)).toMatchObject([{ exactMatch: { id: record.id } }]);
  });

  test('is null when the applicant names another group', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    await testServer.record(group, 'Inès Rahmani');
    await testServer.createApplicant('Inès Rahmani', await testServer.group('Group B'));
    expect(await listApplicants(officer)).toMatchObject([{ exactMatch: null }]);
  });

  test.for([
    ['the name is only similar', ['Inès Rahmani'], ['Ines Rahmouni']],
    ['two records have the name', ['Inès Rahmani', 'Ines Rahmani'], ['Ines Rahmani']],
    ['two applicants have the name', ['Inès Rahmani'], ['Ines Rahmani', 'Rahmani Ines']],
    ['the record already has an account', [], ['Amina Benali']],
  ])(
    'is null when %s',
    async ([, recordNames, applicantNames], { testServer, groupFixture: { group, officer } }) => {
      for (const name of recordNames) await testServer.record(group, name);
      for (const name of applicantNames) await testServer.createApplicant(name, group);
      const [applicant] = await listApplicants(officer);
      expect(applicant.exactMatch).toBeNull();
    },
  );
});

test('an unlinked record with a similar name is suggested', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const record = await testServer.record(group, 'Nadia Mernissi');
  await testServer.member(group, 'Nadia Mernissi');
  const { id } = await testServer.createApplicant('MERNISI Nadia');
  expect((await officer.get(`/users/${id}/suggestions`)).body.members).toMatchObject([
    { id: record.id },
  ]);
});

test('linking one account stores the status that the officer chose', async ({
  testServer,
  groupFixture: { group, officer },
}) => {
  const { id: memberId } = await testServer.record(group, 'Tarek Ziani');
  const { id } = await testServer.createApplicant('Tarek Ziani');
  const { body } = await officer.post(`/users/${id}/link`, { memberId, memberStatus: 'assistant' });
  expect(body.memberStatus).toBe('assistant');
});

describe('linking several accounts', () => {
  const createLink = async (testServer, group, name) => ({
    userId: (await testServer.createApplicant(name)).id,
    memberId: (await testServer.record(group, name)).id,
  });

  test('sends each account one e-mail', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const links = [
      await createLink(testServer, group, 'Tarek Ziani'),
      await createLink(testServer, group, 'Sonia Karoui'),
    ];
    await officer.post('/users/link', { links }).expect(204);
    const subjects = (await testServer.takeMail()).map((mail) => mail.subject);
    expect(subjects).toEqual(['Your account is verified', 'Your account is verified']);
  });

  test.for([
    ['assistant', 'assistant'],
    [undefined, 'resident'],
  ])(
    'with memberStatus %s makes the member %s',
    async ([memberStatus, expectedStatus], { testServer, groupFixture: { group, officer } }) => {
      const link = await createLink(testServer, group, 'Tarek Ziani');
      await officer.post('/users/link', { links: [{ ...link, memberStatus }] }).expect(204);
      expect((await officer.get(`/members/${link.memberId}`)).body.memberStatus).toBe(
        expectedStatus,
      );
    },
  );

  test('does not undo another officer’s refusal', async ({
    testServer,
    groupFixture: { group, officer },
  }) => {
    const link = await createLink(testServer, group, 'Tarek Ziani');
    await officer.post(`/users/${link.userId}/refuse`).expect(200);
    expect(outcome(await officer.post('/users/link', { links: [link] }))).toBe(
      '409 link_needs_review',
    );
  });

  test('links none if one record is taken', async ({
    testServer,
    groupFixture: { group, amina, officer },
  }) => {
    const validLink = await createLink(testServer, group, 'Tarek Ziani');
    const invalidLink = {
      ...(await createLink(testServer, group, 'Sonia Karoui')),
      memberId: amina.memberId,
    };
    expect(outcome(await officer.post('/users/link', { links: [validLink, invalidLink] }))).toBe(
      '409 member_already_linked',
    );
    expect(await listApplicants(officer)).toHaveLength(2);
  });
});

describe('a suspended member who deletes the account and signs up again', () => {
  async function signUpAgain(testServer, { amina, group, officer }) {
    await officer.post(`/users/${amina.id}/suspend`).expect(200);
    await amina.delete('/account').expect(204);
    const { id: userId } = await testServer.createApplicant(amina.fullName, group);
    return { userId, memberId: amina.memberId };
  }

  test('has no exact match, and is flagged', async ({ testServer, groupFixture }) => {
    await signUpAgain(testServer, groupFixture);
    expect(await listApplicants(groupFixture.officer)).toMatchObject([
      { exactMatch: null, hasSuspendedMatch: true },
    ]);
  });

  test('is still listed among the suspended members', async ({ testServer, groupFixture }) => {
    const { memberId } = await signUpAgain(testServer, groupFixture);
    const { body } = await groupFixture.officer.get('/members?account=suspended');
    expect(body.members).toMatchObject([{ id: memberId, suspended: true, account: null }]);
  });

  test('cannot be linked in bulk', async ({ testServer, groupFixture }) => {
    const links = [await signUpAgain(testServer, groupFixture)];
    expect(outcome(await groupFixture.officer.post('/users/link', { links }))).toBe(
      '409 link_needs_review',
    );
  });

  test('is no longer suspended once linked individually', async ({ testServer, groupFixture }) => {
    const { officer } = groupFixture;
    const { userId, memberId } = await signUpAgain(testServer, groupFixture);
    await officer.post(`/users/${userId}/link`, { memberId }).expect(200);
    expect((await officer.get(`/members/${memberId}`)).body).toMatchObject({
      suspended: false,
      account: { status: 'active' },
    });
  });
});

describe('refusing', () => {
  test('moves the applicant to the refused list', async ({
    testServer,
    groupFixture: { officer },
  }) => {
    const { id } = await testServer.createApplicant('Tarek Ziani');
    await officer.post(`/users/${id}/refuse`).expect(200);
    expect(await listApplicants(officer)).toEqual([]);
    expect(await listApplicants(officer, 'suspended')).toMatchObject([{ id }]);
  });

  test('fails for an account that another officer has linked', async ({
    groupFixture: { amina, officer },
  }) => {
    expect(outcome(await officer.post(`/users/${amina.id}/refuse`))).toBe(
      '409 account_already_linked',
    );
  });
});

test('the review counts include complete applications and card requests', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  await testServer.createApplicant('Tarek Ziani');
  await testServer.account({ fullName: 'Profile Not Submitted' });
  await askForCard(amina);
  expect((await officer.get('/review-counts')).body).toEqual({
    applicantCount: 1,
    cardRequestCount: 1,
    oldestCardRequestAt: expect.stringMatching(/^2027-02-10T.*Z$/),
    duplicateNumberCount: 0,
  });
});

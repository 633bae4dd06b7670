import { expect } from 'vitest';
import { codeIn, PASSWORD } from '../support/builders';
import { outcome, test } from '../support/server-test';

const email = 'nadia@example.org';

async function signUp(testServer, fields = {}) {
  const { body } = await testServer.guest
    .post('/auth/signup', { email, password: PASSWORD, ...fields })
    .expect(201);
  const [mail] = await testServer.takeMail();
  return {
    ...body.user,
    token: body.token,
    code: mail && codeIn(mail),
    ...testServer.as(body.token),
  };
}

const confirm = (account, code = account.code) => account.post('/auth/confirm', { code });

test('from sign-up to the roster', async ({ testServer, groupFixture: { group, officer } }) => {
  const record = await testServer.record(group, 'Nadia Mernissi');
  const nadia = await signUp(testServer, { email: ' Nadia@Example.org ' });
  const link = () => officer.post(`/users/${nadia.id}/link`, { memberId: record.id });
  const profile = {
    fullName: 'MERNISI Nadia',
    memberStatus: 'assistant',
    hospital: 'CHU',
    service: 'Cardio',
    groupId: null,
  };
  expect(nadia).toMatchObject({
    email,
    status: 'pending',
    emailConfirmed: false,
    pushEnabled: true,
  });
  expect(outcome(await link())).toBe('409 email_unconfirmed');

  await confirm(nadia).expect(200);
  await nadia.put('/account/profile', profile).expect(200);
  expect(outcome(await nadia.get('/shifts'))).toBe('403 members_only');
  expect((await officer.get('/users/applicants')).body.users).toMatchObject([{ id: nadia.id }]);

  for (let attempt = 0; attempt < 2; attempt++) await link().expect(200);
  expect((await nadia.get('/account')).body).toMatchObject({
    status: 'active',
    role: 'member',
    fullName: 'Nadia Mernissi',
    memberStatus: 'resident',
    groupId: group.id,
  });
  await nadia.get('/shifts').expect(200);
  expect(outcome(await nadia.put('/account/profile', profile))).toBe('403 profile_locked');
});

test('a record takes one account', async ({ testServer, groupFixture: { amina, officer } }) => {
  const { id } = await testServer.account();
  expect(outcome(await officer.post(`/users/${id}/link`, { memberId: amina.memberId }))).toBe(
    '409 member_already_linked',
  );
});

test('nobody grants themselves anything', async ({ testServer }) => {
  const nadia = await signUp(testServer, { role: 'officer', status: 'active' });
  const { body } = await nadia.patch('/account', {
    locale: 'ar',
    role: 'officer',
    emailConfirmed: true,
  });
  expect(body).toMatchObject({
    locale: 'ar',
    role: 'guest',
    status: 'pending',
    emailConfirmed: false,
  });
});

test('passwords and tokens are stored hashed, and signing out ends one session', async ({
  testServer,
}) => {
  const first = await signUp(testServer);
  const repeated = await signUp(testServer);
  expect(repeated.id).toBe(first.id);
  const stored = JSON.stringify(
    await testServer.sql('select * from users join sessions on user_id = id'),
  );
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, first.token]) expect(stored).not.toContain(secret);

  await first.post('/auth/signout').expect(204);
  expect(outcome(await first.get('/account'))).toBe('401 signed_out');
  await repeated.get('/account').expect(200);
});

test('a code allows five tries and fifteen minutes', async ({ testServer }) => {
  const nadia = await signUp(testServer);
  const resend = async () => {
    await nadia.post('/auth/resend').expect(204);
    return codeIn((await testServer.takeMail())[0]);
  };
  await Promise.all([1, 2, 3, 4, 5].map(() => confirm(nadia, 'abcdef').expect(400)));
  expect(outcome(await confirm(nadia))).toBe('400 wrong_code');

  const late = await resend();
  testServer.advance(15 * 60_000);
  expect(outcome(await confirm(nadia, late))).toBe('400 wrong_code');

  const inArabicDigits = (await resend()).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect((await confirm(nadia, inArabicDigits)).body.emailConfirmed).toBe(true);
});

test('a code proves only the address that it went to', async ({ testServer }) => {
  const nadia = await signUp(testServer);
  await testServer.sql("update users set email = 'someone.else@example.org'");
  expect(outcome(await confirm(nadia))).toBe('400 wrong_code');

  await nadia.put('/account/email', { email: 'right@example.org' }).expect(200);
  const [mail] = await testServer.takeMail();
  expect((await confirm(nadia, codeIn(mail))).body).toMatchObject({
    email: mail.to,
    emailConfirmed: true,
  });
  expect(outcome(await nadia.put('/account/email', { email }))).toBe('409 email_already_confirmed');
});

test('an unconfirmed address yields to whoever proves it', async ({ testServer }) => {
  const earlier = { email, password: 'typed by mistake' };
  const mistaken = await signUp(testServer, earlier);
  await confirm(await signUp(testServer)).expect(200);
  expect(outcome(await mistaken.get('/account'))).toBe('401 signed_out');
  expect(outcome(await testServer.guest.post('/auth/signin', earlier))).toBe(
    '401 wrong_credentials',
  );
});

test('wrong passwords are limited per address, alike for one without an account', async ({
  testServer,
  groupFixture: { amina, bilal },
}) => {
  for (const address of [amina.email, 'nobody@example.org']) {
    const answers = [];
    for (let attempt = 0; attempt < 11; attempt++)
      answers.push(
        outcome(await testServer.guest.post('/auth/signin', { email: address, password: 'wrong' })),
      );
    expect(answers).toEqual([...Array(10).fill('401 wrong_credentials'), '429 too_many_requests']);
  }
  await testServer.guest
    .post('/auth/signin', { email: bilal.email, password: PASSWORD })
    .expect(200);
});

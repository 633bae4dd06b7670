import { expect } from 'vitest';
import { askSwap } from '../support/builders';
import { test } from '../support/server-test';

const headlines = async (testServer) =>
  (await testServer.takeMail()).map(({ to, subject }) => `${to}: ${subject}`).sort();

test('each step reaches the other party, expiry reaches both, and nobody else hears', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
}) => {
  const ask = async (theirs?) =>
    (await askSwap(amina, aminaShift, bilal, theirs).expect(201)).body.id;
  const asked = `${bilal.email}: Amina Benali asks you for a swap`;

  await bilal.post(`/swaps/${await ask(bilalShift)}/decline`);
  expect(await headlines(testServer)).toEqual([
    `${amina.email}: Bilal Toumi declined your request`,
    asked,
  ]);

  await amina.post(`/swaps/${await ask(bilalShift)}/cancel`);
  expect(await headlines(testServer)).toEqual([
    asked,
    `${bilal.email}: Amina Benali cancelled their request`,
  ]);

  await ask(bilalShift);
  await officer.delete(`/shifts/${bilalShift.id}`);
  expect(await headlines(testServer)).toEqual([
    `${amina.email}: Your request with Bilal Toumi has expired`,
    asked,
    `${bilal.email}: Your request with Amina Benali has expired`,
    `${bilal.email}: Your shifts have changed`,
  ]);

  await bilal.post(`/swaps/${await ask()}/accept`);
  expect(await headlines(testServer)).toEqual([
    `${amina.email}: Bilal Toumi accepted your request`,
    `${bilal.email}: Amina Benali asks you to take a shift`,
  ]);
});

test.for([
  [
    'fr',
    'Amina Benali vous propose un échange',
    'Vous prenez : lundi 15 février 2027 · 08:00–20:00 · Emergency',
  ],
  ['ar', 'طلب تبادل من Amina Benali', '15 فبراير 2027'],
])(
  'mail is in the reader’s language: %s',
  async (
    [locale, subject, line],
    { testServer, groupFixture: { amina, aminaShift, bilal, bilalShift } },
  ) => {
    await bilal.patch('/account', { locale }).expect(200);
    await askSwap(amina, aminaShift, bilal, bilalShift);
    expect(await testServer.takeMail()).toEqual([
      { to: bilal.email, subject, text: expect.stringContaining(line) },
    ]);
  },
);

test('a message stays text', async ({ testServer, groupFixture: { amina, aminaShift, bilal } }) => {
  const message = '<b>Hi</b>\nBcc: else@example.org\n.\n{{name}}';
  await askSwap(amina, aminaShift, bilal, undefined, { message });
  expect(await testServer.takeMail()).toMatchObject([
    { to: bilal.email, text: expect.stringContaining(message) },
  ]);
});

test('the Notifications switch silences mail', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
}) => {
  await bilal.patch('/account', { pushEnabled: false });
  await askSwap(amina, aminaShift, bilal).expect(201);
  await officer.delete(`/shifts/${bilalShift.id}`).expect(204);
  expect(await testServer.takeMail()).toEqual([]);
});

test('with SMTP down the swap succeeds, and the mail follows by itself', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  testServer.mailbox.setDown(true);
  await askSwap(amina, aminaShift, bilal).expect(201);
  expect(await testServer.takeMail()).toEqual([]);

  testServer.mailbox.setDown(false);
  await expect
    .poll(() => testServer.mailbox.mails, { timeout: 30_000 })
    .toMatchObject([{ to: bilal.email }]);
  expect(testServer.takeLogs().join()).toContain('Out of service');
});

test('a reassignment tells both people once, and a past shift tells nobody', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, officer },
}) => {
  const past = await testServer.shift(amina, '2027-02-01');
  for (const { id } of [aminaShift, aminaShift, past])
    await officer.patch(`/shifts/${id}`, { assigneeId: bilal.memberId }).expect(200);
  const mails = (await testServer.takeMail()).sort((a, b) => a.to.localeCompare(b.to));
  expect(mails).toMatchObject([
    { to: amina.email, text: expect.stringMatching(/^No longer yours: Monday,? 15 February/) },
    { to: bilal.email, text: expect.stringMatching(/^New: Monday,? 15 February/) },
  ]);
});

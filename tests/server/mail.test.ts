import { expect } from 'vitest';
import { askSwap } from '../support/builders';
import { test } from '../support/server-test';

const takeSubjects = async (testServer) =>
  (await testServer.takeMail()).map(({ to, subject }) => `${to}: ${subject}`).sort();

test('the subject of a swap step carries the date of the shift', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal, bilalShift },
}) => {
  const { body } = await askSwap(amina, aminaShift, bilal, bilalShift).expect(201);
  expect(await takeSubjects(testServer)).toEqual([
    `${bilal.email}: Amina Benali asks you for a swap · Mon 15 Feb`,
  ]);

  await bilal.post(`/swaps/${body.id}/accept`).expect(200);
  expect(await takeSubjects(testServer)).toEqual([
    `${amina.email}: Bilal Toumi accepted your request · Mon 15 Feb`,
  ]);
});

test.for([
  [
    'fr',
    'Amina Benali vous propose un échange · lun. 15 févr.',
    'Vous prenez\u00A0: lundi 15 février 2027 · 08:00–20:00 · Emergency',
  ],
  ['ar', 'طلب تبادل من Amina Benali · الاثنين، 15 فبراير', 'تأخذ: الاثنين، 15 فبراير 2027'],
])(
  'mail is in the recipient’s language: %s',
  async (
    [locale, subject, line],
    { testServer, groupFixture: { amina, aminaShift, bilal, bilalShift } },
  ) => {
    await bilal.patch('/account', { locale }).expect(200);
    await askSwap(amina, aminaShift, bilal, bilalShift);
    expect(await testServer.takeMail()).toMatchObject([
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

import { describe, expect } from 'vitest';
import { askSwap } from '../support/builders';
import { issueCard } from '../support/cards';
import { publishActivity } from '../support/publishing';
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

test('the Notifications switch does not silence account, card or activity mail', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  await amina.patch('/account', { pushEnabled: false }).expect(200);
  await issueCard(amina, officer);
  const activity = await publishActivity(officer, { title: { en: 'ECG' }, date: '2027-03-01' });
  await amina.post(`/activities/${activity.id}/register`).expect(200);
  await officer.delete(`/activities/${activity.id}`).expect(204);
  await officer.post(`/users/${amina.id}/suspend`).expect(200);
  expect(await takeSubjects(testServer)).toEqual([
    `${amina.email}: ECG is cancelled · Mon 1 Mar`,
    `${amina.email}: Your account is suspended`,
    `${amina.email}: Your member card is ready`,
  ]);
});

describe('the HTML part', () => {
  test('escapes names, locations and messages', async ({
    testServer,
    groupFixture: { group, bilal },
  }) => {
    const markup = '<img src="x.png">';
    const sender = await testServer.member(group, markup);
    const shift = await testServer.shift(sender, '2027-02-20', { location: markup });
    await askSwap(sender, shift, bilal, undefined, { message: markup }).expect(201);
    const [{ html }] = await testServer.takeMail();
    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=&quot;x.png&quot;&gt;');
  });

  test('is right to left in Arabic', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await bilal.patch('/account', { locale: 'ar' }).expect(200);
    await askSwap(amina, aminaShift, bilal).expect(201);
    expect((await testServer.takeMail())[0].html).toContain('<div lang="ar" dir="rtl"');
  });

  test('has no URL without PUBLIC_URL', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await askSwap(amina, aminaShift, bilal).expect(201);
    expect((await testServer.takeMail())[0].html).not.toMatch(/href|src|url\(/);
  });
});

test.extend({ settings: { PUBLIC_URL: 'https://tanawub.test/' } })(
  'with PUBLIC_URL, the link leads to a page that opens the request',
  async ({ testServer, groupFixture: { amina, aminaShift, bilal } }) => {
    const { body: swap } = await askSwap(amina, aminaShift, bilal).expect(201);
    const pagePath = `/open?lang=en&path=/swaps/${swap.id}`;
    const [{ text, html }] = await testServer.takeMail();
    expect(text).toContain(`https://tanawub.test${pagePath}`);
    expect(html).toContain(`href="https://tanawub.test${pagePath.replace('&', '&amp;')}"`);

    const page = await testServer.guest.get(pagePath).expect(200);
    expect(page.text).toContain(`href="tanawub://swaps/${swap.id}"`);
  },
);

test.for(['"><script>', '//example.org', '/swaps\r\nX: 1', ''])(
  'the page opens the app itself for the invalid path %j',
  async (path, { testServer }) => {
    const page = await testServer.guest.get('/open').query({ path }).expect(200);
    expect(page.text).toContain('href="tanawub://"');
  },
);

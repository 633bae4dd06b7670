import { expect } from 'vitest';
import { askSwap } from '../support/builders';
import { test } from '../support/server-test';

const headlines = async (world) =>
  (await world.takeMail()).map(({ to, subject }) => `${to}: ${subject}`).sort();

test('each step reaches the other party, expiry reaches both, and nobody else hears', async ({
  world,
  ward: { amina, aminas, bilal, bilals, officer },
}) => {
  const ask = async (theirs?) => (await askSwap(amina, aminas, bilal, theirs).expect(201)).body.id;
  const asked = `${bilal.email}: Amina Benali asks you for a swap`;

  await bilal.post(`/swaps/${await ask(bilals)}/decline`);
  expect(await headlines(world)).toEqual([
    `${amina.email}: Bilal Toumi declined your request`,
    asked,
  ]);

  await amina.post(`/swaps/${await ask(bilals)}/cancel`);
  expect(await headlines(world)).toEqual([
    asked,
    `${bilal.email}: Amina Benali cancelled their request`,
  ]);

  await ask(bilals);
  await officer.delete(`/shifts/${bilals.id}`);
  expect(await headlines(world)).toEqual([
    `${amina.email}: Your request with Bilal Toumi has expired`,
    asked,
    `${bilal.email}: Your request with Amina Benali has expired`,
    `${bilal.email}: Your shifts have changed`,
  ]);

  await bilal.post(`/swaps/${await ask()}/accept`);
  expect(await headlines(world)).toEqual([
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
  async ([locale, subject, line], { world, ward: { amina, aminas, bilal, bilals } }) => {
    await bilal.patch('/account', { locale }).expect(200);
    await askSwap(amina, aminas, bilal, bilals);
    expect(await world.takeMail()).toEqual([
      { to: bilal.email, subject, text: expect.stringContaining(line) },
    ]);
  },
);

test('a message stays text', async ({ world, ward: { amina, aminas, bilal } }) => {
  const message = '<b>Hi</b>\nBcc: else@example.org\n.\n{{name}}';
  await askSwap(amina, aminas, bilal, undefined, { message });
  expect(await world.takeMail()).toMatchObject([
    { to: bilal.email, text: expect.stringContaining(message) },
  ]);
});

test('the Notifications switch silences mail', async ({
  world,
  ward: { amina, aminas, bilal, bilals, officer },
}) => {
  await bilal.patch('/account', { pushEnabled: false });
  await askSwap(amina, aminas, bilal).expect(201);
  await officer.delete(`/shifts/${bilals.id}`).expect(204);
  expect(await world.takeMail()).toEqual([]);
});

test('with SMTP down the swap succeeds, and the mail follows by itself', async ({
  world,
  ward: { amina, aminas, bilal },
}) => {
  world.mailbox.setDown(true);
  await askSwap(amina, aminas, bilal).expect(201);
  expect(await world.takeMail()).toEqual([]);

  world.mailbox.setDown(false);
  await expect
    .poll(() => world.mailbox.mails, { timeout: 30_000 })
    .toMatchObject([{ to: bilal.email }]);
  expect(world.takeLogs().join()).toContain('Out of service');
});

test('a reassignment tells both people once, and a past shift tells nobody', async ({
  world,
  ward: { amina, aminas, bilal, officer },
}) => {
  const past = await world.shift(amina, '2027-02-01');
  for (const { id } of [aminas, aminas, past])
    await officer.patch(`/shifts/${id}`, { assigneeId: bilal.memberId }).expect(200);
  const mails = (await world.takeMail()).sort((a, b) => a.to.localeCompare(b.to));
  expect(mails).toMatchObject([
    { to: amina.email, text: expect.stringMatching(/^No longer yours: Monday,? 15 February/) },
    { to: bilal.email, text: expect.stringMatching(/^New: Monday,? 15 February/) },
  ]);
});

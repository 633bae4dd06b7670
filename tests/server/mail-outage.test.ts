import { describe, expect } from 'vitest';
import { startWorker } from '@tanawub/server/jobs/worker';
import { sendCodeEmail } from '@tanawub/server/services/accounts/codes';
import { askSwap, codeIn } from '../support/builders';
import { drainJobQueue } from '../support/database';
import { outcome, test } from '../support/server-test';

/** Runs `operation` while SMTP refuses all mail, and leaves the failed jobs waiting for a retry. */
async function runDuringOutage(testServer, operation) {
  testServer.mailbox.setDown(true);
  await operation();
  await testServer.takeMail();
  await testServer.sql(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where attempts > 0), now() + '1 hour')",
  );
  testServer.mailbox.setDown(false);
  testServer.takeLogs();
}

async function takeRetriedMail(testServer) {
  await drainJobQueue(testServer);
  return testServer.takeMail();
}

describe('after an outage', () => {
  test('a cancelled request is not sent', async ({
    testServer,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    await runDuringOutage(testServer, async () => {
      const { body } = await askSwap(amina, aminaShift, bilal).expect(201);
      await amina.post(`/swaps/${body.id}/cancel`).expect(200);
    });
    expect(await takeRetriedMail(testServer)).toMatchObject([
      { subject: 'Amina Benali cancelled their request · Mon 15 Feb' },
    ]);
  });

  test('a restored account is not told that it is suspended', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    await runDuringOutage(testServer, async () => {
      await officer.post(`/users/${amina.id}/suspend`).expect(200);
      await officer.post(`/users/${amina.id}/restore`).expect(200);
    });
    expect(await takeRetriedMail(testServer)).toMatchObject([
      { subject: 'Your account is restored' },
    ]);
  });

  test('a delayed roster change states the current values', async ({
    testServer,
    groupFixture: { aminaShift, officer },
  }) => {
    const moveShift = (date) => officer.patch(`/shifts/${aminaShift.id}`, { date }).expect(200);
    await runDuringOutage(testServer, () => moveShift('2027-02-16'));
    await moveShift('2027-02-17');
    await testServer.takeMail();
    expect(await takeRetriedMail(testServer)).toMatchObject([
      { text: expect.stringMatching(/^Changed: .*17 February.*\nBefore: .*15 February/) },
    ]);
  });
});

describe('codes', () => {
  const requestCode = (testServer, { email }) => testServer.guest.post('/auth/forgot', { email });
  const resetPassword = (testServer, { email }, mail) =>
    testServer.guest.post('/auth/reset', { email, code: codeIn(mail), password: 'a new password' });

  test('a new request replaces the failed job', async ({ testServer, groupFixture: { amina } }) => {
    await runDuringOutage(testServer, () => requestCode(testServer, amina));
    await requestCode(testServer, amina);
    const [mail] = await testServer.takeMail();
    expect(await takeRetriedMail(testServer)).toEqual([]);
    expect(outcome(await resetPassword(testServer, amina, mail))).toBe('200');
  });

  test('a failed send leaves the delivered code valid', async ({
    testServer,
    groupFixture: { amina },
  }) => {
    await requestCode(testServer, amina);
    const [mail] = await testServer.takeMail();
    await runDuringOutage(testServer, () => requestCode(testServer, amina));
    expect(outcome(await resetPassword(testServer, amina, mail))).toBe('200');
  });

  test('a first code is valid although its send reported a failure', async ({
    testServer,
    groupFixture: { amina },
  }) => {
    const { context } = testServer;
    const send = (...args) =>
      context.mailer.send(...args).then(() => Promise.reject(new Error('Timeout')));
    const job = { userId: amina.id, purpose: 'reset' };
    await expect(sendCodeEmail({ ...context, mailer: { send } }, job)).rejects.toThrow('Timeout');
    const [mail] = await testServer.takeMail();
    expect(outcome(await resetPassword(testServer, amina, mail))).toBe('200');
  });

  test('a code is sent before the mail that was queued earlier', async ({
    testServer,
    groupFixture: { amina, group, officer },
  }) => {
    await testServer.stopWorker();
    for (let day = 10; day < 30; day++) {
      const values = { date: `2027-03-${day}`, start: '08:00', end: '20:00', location: 'Ward' };
      await officer
        .post('/shifts', { ...values, groupId: group.id, assigneeId: amina.memberId })
        .expect(201);
    }
    await requestCode(testServer, amina);

    const stopWorker = startWorker(testServer.context);
    const subjects = (await testServer.takeMail()).map((mail) => mail.subject);
    await stopWorker();
    expect(subjects).toHaveLength(21);
    // Three jobs run at a time, so the code starts first but need not arrive first.
    expect(subjects.slice(0, 10)).toContain('Your Tanawub code');
  });
});

test('a permanently rejected recipient is logged without the address, and not retried', async ({
  testServer,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  testServer.mailbox.unknownAddresses.add(bilal.email);
  await askSwap(amina, aminaShift, bilal).expect(201);
  expect(await takeRetriedMail(testServer)).toEqual([]);
  expect(testServer.takeLogs()).toEqual([expect.stringContaining('No such user: <address>')]);
});

import { expect, onTestFinished, test } from 'vitest';
import {
  createSmtpMailer,
  getTransportOptions,
  RecipientRejectedError,
} from '@tanawub/server/mail/mailer';
import { openMailbox } from '../../dev/server/mailbox';

/** Starts a loopback SMTP server that records each login, and a mailer that logs in to it. */
async function createSmtpFixture(urlQuery, serverOptions = {}) {
  const logins = [];
  const mailbox = await openMailbox(undefined, {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth({ username, password }, session, done) {
      logins.push({ password, isEncrypted: session.secure });
      done(null, { user: username });
    },
    ...serverOptions,
  });
  const smtpUrl = mailbox.url.replace('//', '//tanawub:secret@') + urlQuery;
  const mailer = createSmtpMailer(smtpUrl, 'no-reply@tanawub.test');
  onTestFinished(async () => {
    mailer.close();
    await mailbox.close();
  });
  const sendMail = () =>
    mailer.send({ email: 'amina@example.org', locale: 'en' }, { subject: 'Test', paragraphs: [] });
  return { logins, mails: mailbox.mails, sendMail };
}

// These compare options only, and open no connection.
test.for([
  ['smtp://mail.example.org', true],
  ['smtp://localhost:secret@mail.example.org:587', true],
  ['smtp://localhost.example.org', true],
  ['smtp://127.0.0.1.example.org', true],
  ['smtp://192.0.2.1:25', true],
  ['smtp://localhost:25', false],
  ['smtp://user:secret@127.0.0.1', false],
  ['smtp://[::1]:25', false],
])('requireTLS for %s is %s', ([url, expected]) => {
  expect(getTransportOptions(url).requireTLS).toBe(expected);
});

test('with TLS required, a server without STARTTLS gets neither login nor mail', async () => {
  const { logins, mails, sendMail } = await createSmtpFixture('?requireTLS=true');
  await expect(sendMail()).rejects.toThrow('STARTTLS');
  expect({ logins, mails }).toEqual({ logins: [], mails: [] });
});

test('the login follows STARTTLS', async () => {
  const { logins, mails, sendMail } = await createSmtpFixture(
    '?requireTLS=true&tls.rejectUnauthorized=false',
    { disabledCommands: [] },
  );
  await sendMail();
  expect(logins).toEqual([{ password: 'secret', isEncrypted: true }]);
  expect(mails).toHaveLength(1);
});

test('a server with an untrusted certificate gets no login', async () => {
  const { logins, sendMail } = await createSmtpFixture('', { disabledCommands: [] });
  await expect(sendMail()).rejects.toThrow('certificate');
  expect(logins).toEqual([]);
});

test('consecutive messages share one connection', async () => {
  const { logins, mails, sendMail } = await createSmtpFixture('');
  for (let index = 0; index < 5; index++) await sendMail();
  expect([logins.length, mails.length]).toEqual([1, 5]);
});

test.for([
  [550, '5.1.1 No such user', true],
  [452, '4.2.2 Mailbox full', false],
  [554, '5.7.1 Relay access denied', false],
  [530, 'Authentication required', false],
])('the reply %i %s is a permanent rejection: %s', async ([responseCode, reply, expected]) => {
  const { sendMail } = await createSmtpFixture('', {
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(reply), { responseCode })),
  });
  await expect(sendMail()).rejects.toSatisfy(
    (error) => error instanceof RecipientRejectedError === expected,
  );
});

import cors from 'cors';
import express, { type Express } from 'express';
import type { FakeAppleServer } from './apple';
import type { Mailbox } from './mailbox';
import { sendSampleRoster } from './sample-roster';

/** The settings of a server that runs on this machine alone. */
export const localEnvironment = (databaseUrl: string, mailbox: Mailbox) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Tanawub <no-reply@tanawub.test>',
  TIME_ZONE: 'Africa/Casablanca',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
});

/** Wraps `api` with CORS, the routes of the fakes and, if given, the files of `staticDirectory`. */
export function wrapApiForBrowser(
  api: Express,
  { mailbox, apple }: { mailbox: Mailbox; apple: FakeAppleServer },
  staticDirectory?: string,
): Express {
  const app = express();
  app.use(
    cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*', maxAge: 600 }),
  );
  app.get('/dev/mailbox', (_req, res) => void res.json(mailbox.mails));
  app.get('/dev/sample-rosters/:name', sendSampleRoster);
  app.post('/dev/apple-credential', async (req, res) => {
    res.json(await apple.issueCredential({ nonce: req.query.nonce }));
  });
  if (staticDirectory) app.use(express.static(staticDirectory));
  return app.use(api);
}

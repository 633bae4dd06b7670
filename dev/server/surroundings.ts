import cors from 'cors';
import express, { type Express } from 'express';
import type { Mailbox } from './mailbox';

/** The settings of a server that runs on this machine alone. */
export const localEnvironment = (databaseUrl: string, mailbox: Mailbox) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Tanawub <no-reply@tanawub.test>',
  TIME_ZONE: 'Africa/Casablanca',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
});

/** Opens the API to the app's browser build, and shows the mailbox to its panel. */
export const browserFront = (mailbox: Mailbox, exportedApp?: string) => (api: Express) => {
  const front = express();
  front.use(
    cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, exposedHeaders: '*', maxAge: 600 }),
  );
  front.get('/dev/mailbox', (_req, res) => void res.json(mailbox.mails));
  if (exportedApp) front.use(express.static(exportedApp));
  return front.use(api);
};

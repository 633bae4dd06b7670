import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { buildApp } from './app';
import { createAppleClient, readAppleCredentials } from './config/apple';
import { createLog } from './config/log';
import { openMediaStore } from './config/media-store';
import type { Settings } from './config/settings';
import { createZone } from './config/zone';
import type { Context } from './context';
import { connect } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './jobs/worker';
import { createSmtpMailer } from './mail/mailer';
import { realignShifts } from './services/roster/realign';

/** Builds the context from `settings` and `overrides`, and migrates the database. */
export async function openContext(settings: Settings, overrides: Partial<Context> = {}) {
  const log = overrides.log ?? createLog(settings.LOG_LEVEL);
  const appleCredentials = readAppleCredentials(settings);
  const context: Context = {
    log,
    db: connect(settings.DATABASE_URL, log),
    clock: () => new Date(),
    zone: createZone(settings.TIME_ZONE),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: await openMediaStore(settings.MEDIA_DIR),
    apple: appleCredentials && createAppleClient(appleCredentials),
    ...overrides,
  };
  await migrateDatabase(context.db);
  await realignShifts(context);
  return context;
}

/** Runs the API and the worker. `front` may put another handler before the API. */
export async function launch(
  context: Context,
  settings: Settings,
  front: (api: Express) => RequestListener = (api) => api,
) {
  const http = createServer(front(buildApp(context, settings.TRUST_PROXY)));
  await once(http.listen(settings.PORT, settings.HOST), 'listening');
  const worker = await startWorker(context);

  return {
    port: (http.address() as AddressInfo).port,
    /** Lets running requests and jobs finish first. */
    async stop() {
      await Promise.all([once(http.close(), 'close'), worker.stop()]);
      await context.db.$client.end();
    },
  };
}

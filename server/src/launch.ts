import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { DOCUMENT_MAX_BYTES, getUploadTimeout } from '@tanawub/shared/media';
import { SECOND } from '@tanawub/shared/time';
import { buildApp } from './app';
import { createAppleClient, readAppleCredentials } from './config/apple';
import { createLog } from './config/log';
import { createMediaStore } from './config/media-store';
import type { Settings } from './config/settings';
import { createZone } from './config/zone';
import type { Context } from './context';
import { createChangeListener } from './db/change-listener';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createWaitQueue } from './db/wait-queue';
import { startWorker } from './jobs/worker';
import { createSmtpMailer } from './mail/mailer';
import { prepareMediaDirectory } from './services/media/store';
import { realignShifts } from './services/roster/realign';

const IDLE_CHECK_INTERVAL = 50;
const SHUTDOWN_GRACE_PERIOD = 20 * SECOND;

/** Builds the context from `settings` and `overrides`, and migrates the database. */
export async function openContext(settings: Settings, overrides: Partial<Context> = {}) {
  const log = overrides.log ?? createLog(settings.LOG_LEVEL);
  const appleCredentials = readAppleCredentials(settings);
  const databaseOptions = {
    connectionString: settings.DATABASE_URL,
    lockTimeout: settings.LOCK_TIMEOUT_MS,
  };
  const db = connectDatabase(databaseOptions, log);
  const context: Context = {
    log,
    db,
    databaseOptions,
    writeQueue: createWaitQueue(1, settings.LOCK_TIMEOUT_MS),
    changeListener: createChangeListener(db, log),
    clock: () => new Date(),
    zone: createZone(settings.TIME_ZONE),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, settings.PUBLIC_URL),
    media: createMediaStore(settings.MEDIA_DIR),
    apple: appleCredentials && createAppleClient(appleCredentials),
    ...overrides,
  };
  await migrateDatabase(context.db);
  await prepareMediaDirectory(context);
  await realignShifts(context);
  return context;
}

/** Stops accepting connections, and gives running requests `SHUTDOWN_GRACE_PERIOD` to finish. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() leaves a keep-alive connection open if it is busy at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL);
  const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_PERIOD);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

/** Starts the HTTP server and the worker. `wrapApi` can add handlers in front of the API. */
export async function launchServer(
  context: Context,
  settings: Settings,
  wrapApi: (api: Express) => RequestListener = (api) => api,
) {
  const httpServer = createServer(
    { requestTimeout: getUploadTimeout(DOCUMENT_MAX_BYTES) },
    wrapApi(buildApp(context, settings)),
  );
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const stopWorker = startWorker(context);
  const stopChangeListener = context.changeListener.start();

  return {
    port: (httpServer.address() as AddressInfo).port,
    stopWorker,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), stopChangeListener(), stopWorker()]);
      context.mailer.close();
      await context.db.$client.end();
    },
  };
}

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import supertest from 'supertest';
import { createLog } from '@tanawub/server/config/log';
import { readSettings } from '@tanawub/server/config/settings';
import { launchServer, openContext } from '@tanawub/server/launch';
import { startFakeAppleServer } from '../../dev/server/apple';
import { localEnvironment, wrapApiForBrowser } from '../../dev/server/environment';
import { openMailbox } from '../../dev/server/mailbox';
import {
  createDatabaseIfMissing,
  dropDatabase,
  findPostgres,
  withDatabase,
} from '../../dev/server/postgres';
import { createBuilders } from './builders';

/** A Wednesday. Every test server's clock starts here, and runs. */
const START = '2027-02-10T09:00:00Z';

export function clientFor(url, token?) {
  const send = (method) => (path, body?) => {
    const request = supertest(url)[method](path);
    return (token ? request.set('Authorization', `Bearer ${token}`) : request).send(body);
  };
  return {
    get: send('get'),
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
  };
}

/**
 * The real server, worker and SMTP on a fresh database, with a clock that the test moves.
 * `restoreData` receives the settings and runs before the migrations.
 */
export async function createTestServer({
  settings = {},
  webBuild = undefined,
  restoreData = undefined,
} = {}) {
  const databaseUrl = withDatabase(
    await findPostgres(),
    `tanawub_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const mailbox = await openMailbox();
  const apple = await startFakeAppleServer();
  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'tanawub-media-'));
  const environment = {
    ...localEnvironment(databaseUrl, mailbox),
    MEDIA_DIR,
    PORT: '0',
    ...settings,
  };
  await restoreData?.(environment);
  const logs = [];
  let offset = Date.parse(START) - Date.now();

  const context = await openContext(readSettings(environment), {
    apple: apple.client,
    clock: () => new Date(Date.now() + offset),
    log: createLog('warn', { write: (line) => logs.push(line) }),
  });
  const server = await launchServer(
    context,
    readSettings(environment),
    webBuild && ((api) => wrapApiForBrowser(api, { mailbox, apple }, webBuild)),
  );
  const url = `http://127.0.0.1:${server.port}`;
  const sql = async (text, values?) => (await context.db.$client.query(text, values)).rows;

  return {
    url,
    context,
    environment,
    mailbox,
    apple,
    sql,
    stopWorker: server.stopWorker,
    guest: clientFor(url),
    as: (token) => clientFor(url, token),
    ...createBuilders(context, (token) => clientFor(url, token)),
    setTime: (instant) => (offset = new Date(instant).getTime() - Date.now()),
    advance: (milliseconds) => (offset += milliseconds),

    /** Waits for the queue, then returns the mail that has arrived since the last call. */
    async takeMail() {
      const due =
        "select 1 from graphile_worker.jobs where task_identifier like 'mail%' and run_at <= now()";
      while ((await sql(due)).length > 0) await pause(20);
      return mailbox.mails.splice(0);
    },

    /** A warning or an error that no test has taken fails the test. */
    takeLogs: () => logs.splice(0),

    async close() {
      const unexpected = logs.join('');
      await server.stop();
      await mailbox.close();
      await apple.close();
      await dropDatabase(databaseUrl);
      await rm(MEDIA_DIR, { recursive: true });
      if (unexpected) throw new Error(`Unexpected server log:\n${unexpected}`);
    },
  };
}

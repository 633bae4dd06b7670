import { homedir } from 'node:os';
import path from 'node:path';
import { readSettings } from '@tanawub/server/config/settings';
import { launchServer, openContext } from '@tanawub/server/launch';
import logins from '../logins.json' with { type: 'json' };
import { seedOnce } from '../seed';
import { startFakeAppleServer } from './apple';
import { localEnvironment, wrapApiForBrowser } from './environment';
import { openMailbox } from './mailbox';
import { createDatabaseIfMissing, findPostgres } from './postgres';

try {
  const databaseUrl = await findPostgres();
  await createDatabaseIfMissing(databaseUrl);
  const mailbox = await openMailbox(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}`),
  );
  const local = localEnvironment(databaseUrl, mailbox);
  const settings = readSettings({
    ...local,
    // Outside the checkout, because the database that references these files outlives it.
    MEDIA_DIR: path.join(homedir(), '.tanawub-dev', 'media'),
    ...process.env,
    SMTP_URL: local.SMTP_URL,
  });
  const apple = await startFakeAppleServer();
  const context = await openContext(settings, { apple: apple.client });
  await seedOnce(context);
  const { port } = await launchServer(context, settings, (api) =>
    wrapApiForBrowser(api, { mailbox, apple }),
  );

  console.log(`\nAPI  http://localhost:${port}`);
  if (process.argv.includes('--with-app')) console.log('App  http://localhost:8081');
  console.table(logins);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

// Runs the shell commands of docs/operations.md as they are written there.
import { exec } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, withDatabase } from '../../dev/server/postgres';
import { issueCard } from '../support/cards';
import { spawnServer } from '../support/release-server';
import { test } from '../support/server-test';
import { clientFor } from '../support/test-server';

const [, backupSection] = readFileSync('docs/operations.md', 'utf8').split(
  '## Back up and restore',
);
const [backupScript, restoreScript] = Array.from(
  backupSection.matchAll(/```sh\n(.*?)```/gs),
  ([, script]) => script,
);

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tanawub-backup-'));
  return () => rmSync(directory, { recursive: true });
});

const runScript = (script, environment) =>
  promisify(exec)(script, { cwd: directory, env: { ...process.env, ...environment } });

/** Restores into a new database and media directory, and starts a server on them. */
async function startRestoredServer({ environment }) {
  const { DATABASE_URL } = environment;
  const restoredEnvironment = {
    ...environment,
    DATABASE_URL: withDatabase(DATABASE_URL, `${new URL(DATABASE_URL).pathname}_restored`),
    MEDIA_DIR: path.join(directory, 'restored media'),
  };
  await createDatabaseIfMissing(restoredEnvironment.DATABASE_URL);
  onTestFinished(() => dropDatabase(restoredEnvironment.DATABASE_URL));
  await runScript(restoreScript, restoredEnvironment);
  const server = await spawnServer(restoredEnvironment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function expectSameResponses(user, server, apiPaths) {
  for (const apiPath of apiPaths) {
    const response = await clientFor(server.url, user.session.token).get(apiPath).expect(200);
    expect(response.body).toEqual((await user.get(apiPath)).body);
  }
}

test('a second backup restores the data and the media from before and after the first', async ({
  testServer,
  groupFixture: { amina, bilal, officer },
}) => {
  const firstCard = await issueCard(amina, officer);
  await runScript(backupScript, testServer.environment);
  const secondCard = await issueCard(bilal, officer);
  await runScript(backupScript, testServer.environment);

  const server = await startRestoredServer(testServer);

  await expectSameResponses(amina, server, [
    '/shifts?month=2027-02',
    `/media/${firstCard.photoKey}`,
  ]);
  await expectSameResponses(bilal, server, ['/account', `/media/${secondCard.photoKey}`]);
});

test('a failed backup leaves the previous one restorable', async ({
  testServer,
  groupFixture: { amina },
}) => {
  const { environment } = testServer;
  await runScript(backupScript, environment);
  const DATABASE_URL = withDatabase(environment.DATABASE_URL, 'tanawub_missing');
  await expect(runScript(backupScript, { ...environment, DATABASE_URL })).rejects.toThrow(
    'tanawub_missing',
  );

  const server = await startRestoredServer(testServer);

  await expectSameResponses(amina, server, ['/account']);
});

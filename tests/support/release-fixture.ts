// Data written by release 1.0 (commit 02082bb) through its API and screens. Never regenerate it.
import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { createTestServer } from './test-server';

const getFixturePath = (name) =>
  fileURLToPath(new URL(`../fixtures/release-1.0/${name}`, import.meta.url));

export const readReleaseFile = (name) => readFileSync(getFixturePath(name));

export const releaseRecords = JSON.parse(readReleaseFile('records.json').toString());

/** Amina's keychain, files and calendar. `systemTime` is her phone's clock when they were saved. */
export const releasePhone = JSON.parse(readReleaseFile('phone.json').toString());

async function restoreReleaseData({ DATABASE_URL, MEDIA_DIR }, extraSql) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(readReleaseFile('server.sql').toString());
  await client.query(extraSql);
  await client.end();
  cpSync(getFixturePath('media'), MEDIA_DIR, { recursive: true });
}

/**
 * Starts the current server on 1.0's data, which `extraSql` can change before the migrations run.
 * `users` call the API with the tokens that 1.0 issued.
 */
export async function createUpgradedServer({ extraSql = '', ...options } = {}) {
  const testServer = await createTestServer({
    ...options,
    restoreData: (environment) => restoreReleaseData(environment, extraSql),
  });
  const users = {};
  for (const [name, user] of Object.entries(releaseRecords.users))
    users[name] = { ...user, ...testServer.as(user.token) };
  return { ...testServer, users, ids: releaseRecords.ids };
}

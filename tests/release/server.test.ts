// Installs the built server with its production dependencies only, as docs/operations.md describes.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { swapShifts } from '../support/builders';
import { csv, importerFor } from '../support/imports';
import { spawnServer } from '../support/release-server';
import { test } from '../support/server-test';
import { clientFor } from '../support/test-server';

const INSTALL_TIMEOUT = 300_000;
const RELEASE_FILES = [
  'package.json',
  'package-lock.json',
  '.npmrc',
  'server/dist',
  'server/drizzle',
  ...['server', 'shared', 'mobile', 'dev'].map((workspace) => `${workspace}/package.json`),
];

const installDirectory = mkdtempSync(path.join(tmpdir(), 'tanawub-release-'));

const startInstalledServer = (environment) =>
  spawnServer(environment, [path.join(installDirectory, 'server/dist/index.js')]);

const connectUser = (server, user) => ({ ...user, ...clientFor(server.url, user.session.token) });

beforeAll(() => {
  for (const file of RELEASE_FILES)
    cpSync(file, path.join(installDirectory, file), { recursive: true });
  execFileSync(
    'npm',
    [
      'ci',
      '--omit=dev',
      '--workspace=server',
      '--legacy-peer-deps',
      '--no-audit',
      '--prefer-offline',
    ],
    { cwd: installDirectory, stdio: 'pipe' },
  );
}, INSTALL_TIMEOUT);

afterAll(() => rmSync(installDirectory, { recursive: true }));

test('a missing setting is named', async ({ testServer }) => {
  await expect(startInstalledServer({ ...testServer.environment, TIME_ZONE: '' })).rejects.toThrow(
    'TIME_ZONE',
  );
});

test('an imported shift is swapped and the requester is notified', async ({
  testServer,
  groupFixture,
}) => {
  await testServer.stopWorker();
  const server = await startInstalledServer(testServer.environment);
  onTestFinished(() => server.stop('SIGKILL'));
  const [officer, amina, bilal] = [
    groupFixture.officer,
    groupFixture.amina,
    groupFixture.bilal,
  ].map((user) => connectUser(server, user));

  await importerFor(officer, groupFixture.group).importFile(
    csv('2045-03-14,08:00,20:00,Ward 2,Amina Benali'),
  );
  const importedShift = (await amina.get('/shifts/mine')).body.shifts.at(-1);
  await swapShifts(amina, importedShift, bilal);
  expect(await testServer.takeMail()).toContainEqual(
    expect.objectContaining({
      to: amina.email,
      subject: expect.stringContaining('Bilal Toumi accepted'),
    }),
  );
});

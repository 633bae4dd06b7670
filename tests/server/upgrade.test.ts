import { test as base, expect } from 'vitest';
import { windowAt } from '@tanawub/shared/card-code';
import { signCode } from '@/lib/cards/code';
import { PASSWORD } from '../support/builders';
import { sha256 } from '../support/cards';
import {
  createUpgradedServer,
  readReleaseFile,
  releasePhone,
  releaseRecords,
} from '../support/release-fixture';

const { ids } = releaseRecords;

const test = base.extend({
  testServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const testServer = await createUpgradedServer();
      await provide(testServer);
      await testServer.close();
    },
    { scope: 'file' },
  ],
  users: ({ testServer }, provide) => provide(testServer.users),
});

test('mail of each kind that 1.0 queued is sent', async ({ testServer, users }) => {
  const { amina, bilal, chaima, driss } = users;
  await expect
    .poll(() => testServer.mailbox.mails.map((mail) => mail.to).sort())
    .toEqual(['unconfirmed@example.org', amina.email, bilal.email, chaima.email, driss.email]);
});

test('a password stored by 1.0 signs in', async ({ testServer, users: { amina } }) => {
  const { body } = await testServer.guest.post('/auth/signin', {
    email: amina.email,
    password: PASSWORD,
  });
  expect(body.user).toMatchObject({ id: amina.id, fullName: 'Amina Benali', status: 'active' });
});

test('every shift is kept, exact duplicates included', async ({ users: { amina } }) => {
  const { shifts } = (await amina.get('/shifts')).body;
  expect(shifts).toHaveLength(9);
  expect(shifts.map(({ id }) => id)).toEqual(
    expect.arrayContaining([ids.chaimaShift, ids.duplicateShift]),
  );
});

test('a note stays on its shift', async ({ users: { amina } }) => {
  const { notes } = (await amina.get('/notes')).body;
  expect(notes).toMatchObject([{ shiftId: ids.importedNightShift, text: 'Saved note' }]);
});

test('a pending request can be accepted', async ({ users: { amina } }) => {
  const { body } = await amina.post(`/swaps/${ids.pendingSwap}/accept`);
  expect(body).toMatchObject({ status: 'accepted', message: 'Family event' });
});

test('groups whose names differ only in case are both kept', async ({ users: { officer } }) => {
  const { groups } = (await officer.get('/groups')).body;
  expect(groups.map(({ name }) => name).sort()).toEqual(['Group A', 'N1', 'n1']);
});

test('a code signed with the secret on a 1.0 phone is valid', async ({
  testServer,
  users: { officer },
}) => {
  const [, secret] = releasePhone.secrets['card-secret'].split(' ');
  const window = windowAt(testServer.context.clock().getTime());
  const payload = await signCode(sha256, secret, { cardId: ids.aminaCard, window });
  expect((await officer.post('/cards/verify', { payload })).body.valid).toBe(true);
});

test('two cards that share a number stay active', async ({ users: { amina, bilal } }) => {
  for (const holder of [amina, bilal]) {
    const { card } = (await holder.get('/cards/mine')).body;
    expect(card).toMatchObject({ status: 'active', memberNumber: '26-04817' });
  }
});

test('a news item keeps its image', async ({ testServer: { guest } }) => {
  const [imageKey] = (await guest.get(`/news/${ids.news}`)).body.imageKeys;
  const { body } = await guest.get(`/media/${imageKey}?size=full`);
  expect(body.equals(readReleaseFile(`media/${imageKey}.full`))).toBe(true);
});

test('a document keeps its file', async ({ users: { amina } }) => {
  const { fileKey } = (await amina.get(`/documents/${ids.document}`)).body;
  const { body } = await amina.get(`/media/${fileKey}`).responseType('blob');
  expect(body.equals(readReleaseFile(`media/${fileKey}.full`))).toBe(true);
});

test('a registration keeps its seat', async ({ users: { amina } }) => {
  const { body } = await amina.get(`/activities/${ids.activity}`);
  expect(body).toMatchObject({ registered: true, registeredCount: 1 });
});

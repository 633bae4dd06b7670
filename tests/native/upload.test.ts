import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { expect, jest, test } from '@jest/globals';
import { DOCUMENT_MAX_BYTES } from '@tanawub/shared/media';
import { SECOND } from '@tanawub/shared/time';
import { previewFile } from '@/lib/api/imports';
import { uploadMedia } from '@/lib/api/media';
import { getLogin, setUpSeededApp } from './app';
import { nativeNetworking } from './networking';

const PDF_PATH = 'tests/fixtures/pdf/owner-password.pdf';

const { startRuntime } = setUpSeededApp();

/** Returns `path` as a phone's picker does. */
const pickFile = (path, name) => ({
  uri: pathToFileURL(path).href,
  name,
  size: statSync(path).size,
});

const uploadDocument = (api, file) =>
  uploadMedia(api, file, { id: randomUUID(), purpose: 'document' }, () => {});

test('a picked document is stored byte for byte', async () => {
  const { api } = await startRuntime(getLogin('officer'));
  const { key } = await uploadDocument(api, pickFile(PDF_PATH, 'Médicaments.pdf'));
  expect(readFileSync(PDF_PATH).equals(await api.getBytes(`/media/${key}`))).toBe(true);
});

test('a picked roster keeps its Arabic file name', async () => {
  const { api, session } = await startRuntime(getLogin('officer'));
  const file = pickFile('tests/support/rosters/arabic.csv', 'مناوبات مارس.csv');
  const preview = await previewFile(api, file, session.getState().user.groupId, {});
  expect(JSON.stringify(preview)).toContain('"fileName":"مناوبات مارس.csv"');
});

test('the largest document has time to upload at 64 kbit/s', async () => {
  const { api } = await startRuntime(getLogin('officer'));
  const sendRequest = jest.spyOn(nativeNetworking, 'sendRequest');
  await uploadDocument(api, { ...pickFile(PDF_PATH, 'list.pdf'), size: DOCUMENT_MAX_BYTES });
  const [, , , , , , , timeout] = sendRequest.mock.lastCall;
  expect(timeout).toBeGreaterThan(((DOCUMENT_MAX_BYTES * 8) / 64_000) * SECOND);
});

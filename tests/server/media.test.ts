import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { prepareMediaDirectory } from '@tanawub/server/services/media/store';
import { storedMedia } from '@tanawub/shared/media';
import { medicinesList } from '../../dev/seed/documents';
import { cover } from '../../dev/seed/drawings';
import { upload } from '../support/cards';
import { createPlainImage, fileKey, imageKey } from '../support/publishing';
import { spawnServer } from '../support/release-server';
import { outcome, sharedServerTest, test } from '../support/server-test';

const pdf = await medicinesList();
const cameraJpeg = await createPlainImage(6000, 1500).jpeg().toBuffer();
const readPdfFixture = (name) => readFileSync(new URL(`../fixtures/pdf/${name}`, import.meta.url));
const appendText = (bytes, text) => Buffer.concat([bytes, Buffer.from(text)]);
const createSystemError = (code) => Object.assign(new Error(code), { code });

sharedServerTest.for([
  ['cut in half', '422 pdf_truncated', pdf.subarray(0, pdf.length / 2)],
  ['cut inside a later revision', '422 pdf_truncated', appendText(pdf, '\n99 0 obj\n<< /Type')],
  ['with its middle zeroed', '422 pdf_damaged', Buffer.from(pdf).fill(0, 20, pdf.length - 30)],
  ['that needs a password', '422 pdf_password', readPdfFixture('user-password.pdf')],
  ['that only restricts editing', '201', readPdfFixture('owner-password.pdf')],
  ['with trailing padding', '201', appendText(pdf, '\0'.repeat(4096))],
])('a PDF %s gives %s', async ([_case, expected, file], { testServer }) => {
  expect(outcome(await upload(await testServer.officer(), file, 'document'))).toBe(expected);
});

describe('an image', () => {
  sharedServerTest.for([
    { purpose: 'image', side: 7800, progressive: false, limit: 60 },
    { purpose: 'document', side: 4100, progressive: true, limit: 16 },
  ])(
    'over $limit megapixels is refused with that limit',
    async ({ purpose, side, progressive, limit }, { testServer }) => {
      const jpeg = await createPlainImage(side, side).jpeg({ progressive }).toBuffer();
      const { body } = await upload(await testServer.officer(), jpeg, purpose).expect(413);
      expect(body.message).toBe(`The image is over ${limit} megapixels`);
    },
  );

  sharedServerTest(
    'from a camera is shrunk to 4000 pixels as a document',
    async ({ testServer }) => {
      const officer = await testServer.officer();
      const { body } = await officer.get(`/media/${await fileKey(officer, cameraJpeg)}`);
      expect(await sharp(body).metadata()).toMatchObject({ width: 4000, height: 1000 });
    },
  );

  sharedServerTest('from a camera is refused if it is truncated', async ({ testServer }) => {
    const truncated = cameraJpeg.subarray(0, cameraJpeg.length / 2);
    const response = await upload(await testServer.officer(), truncated, 'document');
    expect(outcome(response)).toBe('415 not_jpeg');
  });

  sharedServerTest('sent as a transparent PNG is stored on white', async ({ testServer }) => {
    const officer = await testServer.officer();
    const png = await createPlainImage(40, 40, '#00000000').png().toBuffer();
    const { body } = await upload(officer, png, 'image').field('format', 'png').expect(201);
    const { channels } = await sharp((await officer.get(`/media/${body.key}`)).body).stats();
    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });
});

test('a disk that fills during an upload is left with no file', async ({ testServer }) => {
  const { media } = testServer.context;
  const { write } = media;
  vi.spyOn(media, 'write')
    .mockImplementationOnce(write)
    .mockImplementationOnce(async (name, bytes) => {
      await write(name, bytes.subarray(0, 100));
      throw createSystemError('ENOSPC');
    });

  await upload(await testServer.officer(), await cover(0), 'image').expect(500);
  expect(readdirSync(media.directory)).toEqual([]);
  expect(testServer.takeLogs()).toEqual([expect.stringContaining('ENOSPC')]);
});

test('a zod failure on the server’s own data is a logged 500', async ({ testServer }) => {
  vi.spyOn(testServer.context.media, 'write').mockImplementation(async () => storedMedia.parse({}));
  await upload(await testServer.officer(), await cover(0), 'image').expect(500);
  expect(testServer.takeLogs()).toEqual([expect.stringContaining('ZodError')]);
});

describe('GET /media/:key', () => {
  sharedServerTest('logs a lost file and gives 404', async ({ testServer }) => {
    const officer = await testServer.officer();
    const key = await imageKey(officer);
    rmSync(path.join(testServer.environment.MEDIA_DIR, `${key}.full`));
    expect(outcome(await officer.get(`/media/${key}`))).toBe('404 not_found');
    expect(testServer.takeLogs()).toEqual([expect.stringContaining(`${key}.full`)]);
  });

  sharedServerTest('serves a range', async ({ testServer }) => {
    const officer = await testServer.officer();
    const request = officer.get(`/media/${await fileKey(officer, pdf)}`);
    const { body } = await request.set('Range', 'bytes=0-3').expect(206);
    expect(body.toString()).toBe('%PDF');
  });

  sharedServerTest('gives 416 and the size for a range past the end', async ({ testServer }) => {
    const officer = await testServer.officer();
    const request = officer.get(`/media/${await fileKey(officer, pdf)}`);
    const response = await request.set('Range', `bytes=${pdf.length}-`);
    expect(outcome(response)).toBe('416 range_not_satisfiable');
    expect(response.headers['content-range']).toBe(`bytes */${pdf.length}`);
  });
});

describe('MEDIA_DIR', () => {
  test('makes /health give 503 while it is gone', async ({ testServer }) => {
    const { MEDIA_DIR } = testServer.environment;
    rmSync(MEDIA_DIR, { recursive: true });
    await testServer.guest.get('/health').expect(503, { status: 'no_media' });
    mkdirSync(MEDIA_DIR);
    await testServer.guest.get('/health').expect(200);
  });

  test('is created at the first start', async ({ testServer }) => {
    rmSync(testServer.environment.MEDIA_DIR, { recursive: true });
    await prepareMediaDirectory(testServer.context);
    expect(readdirSync(testServer.environment.MEDIA_DIR)).toEqual([]);
  });

  test('stops the start if it is gone after an upload', async ({ testServer }) => {
    const { MEDIA_DIR } = testServer.environment;
    await imageKey(await testServer.officer());
    const environment = { ...testServer.environment, MEDIA_DIR: path.join(MEDIA_DIR, 'unmounted') };
    await expect(spawnServer(environment)).rejects.toThrow(/cannot start.*MEDIA_DIR.*ENOENT/);
  });

  test('stops the start if it is read-only', async ({ testServer }) => {
    vi.spyOn(testServer.context.media, 'checkAccess').mockRejectedValue(createSystemError('EROFS'));
    await expect(prepareMediaDirectory(testServer.context)).rejects.toThrow(/MEDIA_DIR.*EROFS/);
  });
});

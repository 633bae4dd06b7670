import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { windowAt } from '@tanawub/shared/card-code';
import { signCode } from '@/lib/cards/code';
import { portrait } from '../../dev/seed/drawings';

export const sha256 = (data) => crypto.subtle.digest('SHA-256', data);

export const upload = (user, bytes, purpose = 'card') =>
  user.post('/media').field('purpose', purpose).attach('file', bytes, 'file');

export async function askForCard(user, more = {}) {
  const { body } = await upload(user, await portrait(0)).expect(201);
  return user.post('/cards', { memberNumber: '26-04817', photoKey: body.key, ...more });
}

/** An approved card, with the payload that its owner's app shows at any time. */
export async function issueCard(user, officer, memberNumber = user.id.slice(0, 8)) {
  const { id } = (await askForCard(user, { memberNumber })).body;
  const card = (await officer.post(`/cards/${id}/approve`).expect(200)).body;
  const { secret } = (await user.get(`/cards/${id}/secret`).expect(200)).body;
  return {
    ...card,
    secret,
    payloadAt: (time) => signCode(sha256, secret, { cardId: id, window: windowAt(Number(time)) }),
  };
}

/** A card that expired at the end of the previous academic year. */
export async function issueExpiredCard(testServer, user, officer) {
  const card = await issueCard(user, officer);
  await testServer.sql("update cards set valid_until = '2026-08-31' where id = $1", [card.id]);
  return card;
}

export async function requestRenewal(testServer, user, officer) {
  const { id } = await issueExpiredCard(testServer, user, officer);
  return (await user.post(`/cards/${id}/renew`).expect(201)).body;
}

export async function readQrCode(screenshot) {
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Chromium's flags for a camera that films a screenshot. */
export async function cameraFilming(screenshot) {
  const side = 960;
  const luma = await sharp(screenshot)
    .resize(side, side, { fit: 'contain' })
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer();
  const file = path.join(mkdtempSync(path.join(tmpdir(), 'tanawub-')), 'card.y4m');
  writeFileSync(
    file,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${side} H${side} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
      luma,
      Buffer.alloc(luma.length / 2, 128),
    ]),
  );
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { offsetAfter } from '@/lib/stores/connection';
import { portrait } from '../../dev/seed/drawings';
import { askForCard, issueCard, upload } from '../support/cards';
import { outcome, test as base } from '../support/server-test';

const test = base.extend({
  settings: { TIME_ZONE: 'Africa/Algiers' },
  card: async ({ groupFixture }, provide) =>
    provide(await issueCard(groupFixture.amina, groupFixture.officer)),
  scan: ({ groupFixture }, provide) =>
    provide(async (payload) => {
      const { body } = await groupFixture.officer
        .post('/cards/verify', { payload: await payload })
        .expect(200);
      return body.valid ? body.card.holder.fullName : body.reason;
    }),
});

const NOON = Date.parse('2027-02-11T12:00:00Z');

describe('scanning', () => {
  test('takes this window’s code and the last one’s, not the next or an older one', async ({
    testServer,
    card,
    scan,
  }) => {
    testServer.setTime(NOON);
    const verdicts = await Promise.all(
      [-2, -1, 0, 1].map((windows) => scan(card.payloadAt(NOON + windows * 30_000))),
    );
    expect(verdicts).toEqual(['stale_code', 'Amina Benali', 'Amina Benali', 'stale_code']);
  });

  test.for([10, 300, -300])(
    'is valid at every second for a phone whose clock is off by %i s',
    async (skew, { testServer, card, scan }) => {
      const phoneTime = (time) => time + skew * 1000;
      const offset = offsetAfter(null, {
        serverTime: NOON,
        sentAt: phoneTime(NOON - 1500),
        receivedAt: phoneTime(NOON + 300),
      });
      for (let time = NOON; time <= NOON + 30_000; time += 1000) {
        testServer.setTime(time);
        expect(await scan(card.payloadAt(phoneTime(time) + offset))).toBe('Amina Benali');
      }
    },
  );

  test('is valid until midnight on 31 August in the association’s zone', async ({
    testServer,
    card,
    scan,
    groupFixture: { amina, officer },
  }) => {
    testServer.setTime('2027-08-31T23:59:00+01:00');
    expect(await scan(card.payloadAt(testServer.context.clock()))).toBe('Amina Benali');
    testServer.setTime('2027-09-01T00:01:00+01:00');
    expect(await scan(card.payloadAt(testServer.context.clock()))).toBe('expired');
    expect((await amina.get('/cards/mine')).body.card.status).toBe('expired');
    expect((await issueCard(amina, officer)).validUntil).toBe('2028-08-31');
  });

  test('calls a foreign code or a wrong signature unknown, and a revoked card revoked before stale', async ({
    card,
    scan,
    groupFixture: { officer },
  }) => {
    const old = await card.payloadAt(0);
    await officer.post(`/cards/${card.id}/revoke`).expect(200);
    const others = [
      'https://example.org',
      '',
      '\0',
      old.replace(/.{16}$/, '0'.repeat(16)),
      old.replace(card.id, randomUUID()),
      old.replace('.0.', '.00.'),
    ];
    expect(await Promise.all(others.map(scan))).toEqual(others.map(() => 'unknown_card'));
    expect(await scan(old)).toBe('revoked');
  });
});

describe('requests', () => {
  test('that race leave one open', async ({ groupFixture: { amina, officer } }) => {
    const answers = await Promise.all([1, 2, 3, 4].map(() => askForCard(amina)));
    expect(answers.map(outcome).sort()).toEqual(['201', ...Array(3).fill('409 card_open')]);
    expect((await officer.get('/cards?q=BENALI')).body.cards).toMatchObject([
      { memberNumber: '26-04817', holder: { memberNumber: null } },
    ]);
  });

  test('are rejected with a reason, which is mailed, and can be made again', async ({
    testServer,
    groupFixture: { amina, officer },
  }) => {
    const { id } = (await askForCard(amina)).body;
    await officer.post(`/cards/${id}/reject`, {}).expect(400);
    await officer.post(`/cards/${id}/reject`, { reason: 'Blurred photo' }).expect(200);
    expect(outcome(await officer.post(`/cards/${id}/approve`))).toBe('409 card_decided');
    expect(await testServer.takeMail()).toMatchObject([
      { to: amina.email, text: expect.stringContaining('Reason: Blurred photo') },
    ]);
    expect(outcome(await askForCard(amina))).toBe('201');
  });
});

test('the secret outlives a repeated approval, and reaches its owner alone', async ({
  testServer,
  card,
  groupFixture: { amina, bilal, officer },
}) => {
  const answers = [
    await officer.post(`/cards/${card.id}/approve`).expect(200),
    await officer.get('/cards?status=active').expect(200),
    await officer.post('/cards/verify', {
      payload: await card.payloadAt(testServer.context.clock()),
    }),
    await officer.get(`/cards/${card.id}/secret`).expect(403),
    await bilal.get(`/cards/${card.id}/secret`).expect(404),
  ];
  const mails = await testServer.takeMail();
  expect(mails).toMatchObject([{ subject: 'Your member card is ready' }]);
  expect([...answers, ...mails].map(({ text }) => text).join()).not.toContain(card.secret);
  expect((await amina.get(`/cards/${card.id}/secret`)).body.secret).toBe(card.secret);
});

test('a failed approval logs no secret', async ({
  testServer,
  groupFixture: { amina, officer },
}) => {
  await testServer.sql('alter table cards add check (secret is null)');
  await officer.post(`/cards/${(await askForCard(amina)).body.id}/approve`).expect(500);
  expect(testServer.takeLogs()).toEqual([expect.not.stringMatching(/[\da-f]{40}/)]);
});

describe('photos', () => {
  test('come back upright and without their position, to their owner and officers only', async ({
    testServer,
    groupFixture: { amina, bilal, officer },
  }) => {
    const taken = await sharp(await portrait(0))
      .rotate(90)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 35/1 0/1' } })
      .withMetadata({ orientation: 8 })
      .toBuffer();
    expect(await sharp(taken).metadata()).toMatchObject({
      width: 800,
      orientation: 8,
      exif: expect.anything(),
    });
    const { key } = (await upload(amina, taken)).body;

    for (const reader of [amina, officer]) {
      const { width, height, exif } = await sharp(
        (await reader.get(`/media/${key}`).expect('Cache-Control', 'no-store')).body,
      ).metadata();
      expect([width, height, exif]).toEqual([512, 640, undefined]);
    }
    await bilal.get(`/media/${key}`).expect(404);
    await testServer.guest.get(`/media/${key}`).expect(401);
    expect(outcome(await bilal.post('/cards', { memberNumber: '1', photoKey: key }))).toBe(
      '422 unknown_media',
    );
    expect(outcome(await upload(bilal, taken).field('id', key))).toBe('409 id_taken');
  });

  test('must be whole JPEGs of 5 MB at most', async ({ groupFixture: { amina } }) => {
    const jpeg = await portrait(0);
    expect(outcome(await upload(amina, await sharp(jpeg).png().toBuffer()))).toBe('415 not_jpeg');
    expect(outcome(await upload(amina, jpeg.subarray(0, 2000)))).toBe('415 not_jpeg');
    expect(outcome(await upload(amina, Buffer.concat([jpeg, Buffer.alloc(5 * 2 ** 20)])))).toBe(
      '413 image_too_large',
    );
    expect(outcome(await upload(amina, jpeg, 'image'))).toBe('403 officers_only');
  });
});

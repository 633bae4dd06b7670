import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hmac } from '@/lib/cards/code';
import { offsetAfter } from '@/lib/stores/connection';
import { sha256 } from '../support/cards';

test('HMAC gives RFC 4231’s first two results', async () => {
  expect(await hmac(sha256, Buffer.alloc(20, 0x0b), Buffer.from('Hi There'))).toBe(
    'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
  );
  expect(await hmac(sha256, Buffer.from('Jefe'), Buffer.from('what do ya want for nothing?'))).toBe(
    '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
  );
});

test('HMAC agrees with the server’s for keys of any length', async () => {
  const bytes = fc.uint8Array({ maxLength: 150, size: 'max' });
  const agrees = fc.asyncProperty(bytes, bytes, async (key, message) => {
    expect(await hmac(sha256, key, message)).toBe(
      createHmac('sha256', key).update(message).digest('hex'),
    );
  });
  await fc.assert(agrees, { seed: 5 });
});

test('the corrected clock never runs ahead, and lags by no more than an answer took', () => {
  const delay = fc.nat(15_000);
  const holds = fc.property(
    fc.integer({ min: -1e7, max: 1e7 }),
    fc.array(fc.tuple(delay, delay)),
    (skew, exchanges) => {
      let offset = null;
      for (const [there, back] of exchanges) {
        offset = offsetAfter(offset, {
          serverTime: 0,
          sentAt: skew - there,
          receivedAt: skew + back,
        });
        expect(skew + offset).toBeLessThanOrEqual(0);
        expect(skew + offset).toBeGreaterThanOrEqual(-back);
      }
    },
  );
  fc.assert(holds, { seed: 6 });
});

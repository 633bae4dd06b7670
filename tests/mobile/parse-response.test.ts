import { expect, test } from 'vitest';
import * as z from 'zod';
import { getReceivedLength, parseResponse } from '@/lib/api/parse-response';

const status = z.enum(['pending', 'active']);
const itemList = z.object({ items: z.array(z.object({ id: z.int(), status })) });

test('an unknown value in an optional field becomes undefined', () => {
  expect(parseResponse(z.object({ status: status.optional() }), { status: 'new' })).toEqual({});
});

test('an unknown value in a nullable field becomes null, and its item is kept', () => {
  const schema = z.array(z.object({ status: status.nullable() }));
  expect(parseResponse(schema, [{ status: 'new' }])).toEqual([{ status: null }]);
});

test('an unknown value in a required field omits its item', () => {
  const items = ['new', 'active', 'new'].map((value, id) => ({ id, status: value }));
  expect(parseResponse(itemList, { items }).items).toEqual([{ id: 1, status: 'active' }]);
});

test('only the innermost item is omitted', () => {
  const schema = z.array(z.object({ statuses: z.array(status) }));
  expect(parseResponse(schema, [{ statuses: ['new', 'active'] }])).toEqual([
    { statuses: ['active'] },
  ]);
});

test('an item is omitted together with an unknown value nested in it', () => {
  const schema = z.array(z.object({ status, statuses: z.array(status) }));
  expect(parseResponse(schema, [{ status: 'new', statuses: ['new'] }])).toEqual([]);
});

test('an unknown discriminator omits its item', () => {
  const content = z.discriminatedUnion('type', [
    z.object({ type: z.literal('swap') }),
    z.object({ type: z.literal('card') }),
  ]);
  const body = ['new', 'card'].map((type, id) => ({ id, type }));
  expect(parseResponse(z.array(content.and(z.object({ id: z.int() }))), body)).toEqual([
    { id: 1, type: 'card' },
  ]);
});

test('an unknown value outside a list becomes the first value of its enum', () => {
  expect(parseResponse(z.object({ status }), { status: 'new' })).toEqual({ status: 'pending' });
});

test('the received length counts omitted items', () => {
  const { items } = parseResponse(itemList, { items: [{ id: 1, status: 'new' }] });
  expect(getReceivedLength(items)).toBe(1);
});

test('a value of the wrong type rejects the response', () => {
  expect(() => parseResponse(itemList, { items: [{ id: 'one', status: 'active' }] })).toThrow(
    z.ZodError,
  );
});

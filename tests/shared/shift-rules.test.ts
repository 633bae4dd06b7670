import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlaps, getScheduleConflict } from '@tanawub/shared/shift-rules';
import { HOUR } from '@tanawub/shared/time';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';

const span = (from, to) => ({
  startsAt: new Date(from * HOUR).toISOString(),
  endsAt: new Date(to * HOUR).toISOString(),
});

test.for([
  [[span(19, 30)], { kind: 'overlap' }],
  [[span(20, 32)], { kind: 'rest', rest: 0 }],
  [[span(30, 40), span(-10, 3)], { kind: 'rest', rest: 5 * HOUR }],
  [[span(31, 40)], undefined],
  [[], undefined],
])('the strain of 08:00–20:00 beside %j', ([others, expected]) => {
  expect(getScheduleConflict(span(8, 20), others)).toEqual(expected);
});

test('two shifts overlap exactly when they share an hour', () => {
  const hours = fc
    .tuple(fc.nat(48), fc.integer({ min: 1, max: 24 }))
    .map(([start, length]) => Array.from({ length }, (_, at) => start + at));
  const spanOf = (worked) => span(worked[0], worked.at(-1) + 1);
  fc.assert(
    fc.property(hours, hours, (a, b) => {
      expect(overlaps(spanOf(a), spanOf(b))).toBe(a.some((hour) => b.includes(hour)));
    }),
    { seed: 2 },
  );
});

test.for(
  Object.entries({
    '08:00': [
      '8',
      '08',
      '8h',
      '8 H 00',
      '800',
      '0800',
      '8.00',
      '8:00:00',
      '8 AM',
      '8:00 a.m.',
      '٠٨:٠٠',
      '8 ص',
    ],
    '20:30': ['20h30', '2030', '20.30', '8:30 PM', '8:30\u202FPM', '8:30 م'],
    '12:00': ['12', '12 PM', 'midi'],
    '00:00': ['0', '24h', '24:00', '12:00 AM', 'minuit'],
  }),
)('%s is read from %j', ([time, spellings]) => {
  expect(spellings.map(readEndTime)).toEqual(spellings.map(() => time));
});

test.for(['', '25:00', '8:60', '8.5', '0.25', '13 AM', '24:00', '8h-20h', 'night'])(
  '"%s" is no start time',
  (typed) => {
    expect(readStartTime(typed)).toBeUndefined();
  },
);

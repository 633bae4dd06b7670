import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMonthTotals } from '@tanawub/shared/month-totals';
import {
  findOverlappingBookings,
  getScheduleConflict,
  isNightShift,
  isWeekendShift,
  overlaps,
} from '@tanawub/shared/shift-rules';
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
])('the schedule conflict of 08:00–20:00 beside %j', ([others, expected]) => {
  expect(getScheduleConflict(span(8, 20), others)).toEqual(expected);
});

test('two shifts overlap exactly when they share an hour', () => {
  const hours = fc
    .tuple(fc.nat(48), fc.integer({ min: 1, max: 24 }))
    .map(([start, length]) => Array.from({ length }, (_, at) => start + at));
  const getSpan = (worked) => span(worked[0], worked.at(-1) + 1);
  fc.assert(
    fc.property(hours, hours, (a, b) => {
      expect(overlaps(getSpan(a), getSpan(b))).toBe(a.some((hour) => b.includes(hour)));
    }),
    { seed: 2 },
  );
});

test('findOverlappingBookings agrees with a comparison of all pairs', () => {
  const booking = fc
    .tuple(fc.constantFrom('a', 'b'), fc.nat(96), fc.integer({ min: 1, max: 24 }))
    .map(([assigneeId, start, length]) => ({ assigneeId, ...span(start, start + length) }));
  fc.assert(
    fc.property(fc.array(booking, { maxLength: 12 }), (bookings) => {
      const expected = bookings.filter((a) =>
        bookings.some((b) => a !== b && a.assigneeId === b.assigneeId && overlaps(a, b)),
      );
      expect(findOverlappingBookings(bookings)).toEqual(new Set(expected));
    }),
    { seed: 3 },
  );
});

test.for([
  ['20:00', '08:00', true],
  ['00:00', '08:00', true],
  ['08:00', '08:00', true],
  ['02:00', '10:00', true],
  ['01:00', '00:00', true],
  ['12:00', '00:00', false],
  ['18:00', '02:00', false],
  ['00:00', '02:00', false],
  ['08:00', '20:00', false],
])('isNightShift of %s–%s is %s', ([start, end, expected]) => {
  expect(isNightShift({ start, end })).toBe(expected);
});

test.for([
  ['2027-01-08', [6, 0], false],
  ['2027-01-09', [6, 0], true],
  ['2027-01-10', [6, 0], true],
  ['2027-01-08', [5, 6], true],
  ['2027-01-10', [5, 6], false],
])('isWeekendShift of %s with weekendDays %j is %s', ([date, weekendDays, expected]) => {
  expect(isWeekendShift({ date }, weekendDays)).toBe(expected);
});

test('a shift counts whole in the month of its date', () => {
  const createNight = (date) => ({ date, start: '20:00', end: '08:00', ...span(20, 32) });
  const shifts = ['2026-12-31', '2027-01-04', '2027-01-31', '2027-02-01'].map(createNight);

  expect(getMonthTotals(shifts, '2027-01', [6, 0])).toEqual({
    shiftCount: 2,
    duration: 24 * HOUR,
    nightCount: 2,
    weekendCount: 1,
  });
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

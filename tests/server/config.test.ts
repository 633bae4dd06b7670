import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { readSettings } from '@tanawub/server/config/settings';
import { createZone } from '@tanawub/server/config/zone';

test('every missing or wrong setting is named', () => {
  expect(() => readSettings({ TIME_ZONE: 'Mars/Olympus' })).toThrow(
    /DATABASE_URL is missing; TIME_ZONE must be an IANA zone.*SMTP_URL is missing/,
  );
});

test('Morocco’s rules are current, whatever Node’s are', () => {
  expect(createZone('Africa/Casablanca').getInstant('2027-01-15', '08:00').toISOString()).toBe(
    '2027-01-15T08:00:00.000Z',
  );
});

test('instants agree with moment’s own parser, across clock changes too', () => {
  const zone = createZone('Europe/Paris');
  const days = fc.constantFrom('2027-03-27', '2027-03-28', '2027-07-01', '2027-10-31');
  fc.assert(
    fc.property(days, fc.nat(47), (day, halfHours) => {
      const time = new Date(halfHours * 1_800_000).toISOString().slice(11, 16);
      expect(zone.getInstant(day, time)).toEqual(
        moment.tz(`${day} ${time}`, 'Europe/Paris').toDate(),
      );
      expect(zone.getDay(zone.getInstant(day, time))).toBe(day);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a shift inside the skipped hour keeps its length', () => {
  const shift = { date: '2027-03-28', start: '02:30', end: '03:00' };
  expect(createZone('Europe/Paris').getSpan(shift)).toEqual({
    startsAt: '2027-03-28T01:30:00.000Z',
    endsAt: '2027-03-28T02:00:00.000Z',
  });
});

test.for([
  ['Europe/Paris', '2027-03-27'],
  ['Europe/Paris', '2027-03-28'],
  ['Europe/Paris', '2027-10-31'],
  ['Africa/Cairo', '2027-04-29'],
  ['Africa/Cairo', '2027-04-30'],
])('every shift in %s on %s has a positive duration', ([name, date]) => {
  const zone = createZone(name);
  const times = Array.from({ length: 96 }, (_, index) =>
    new Date(index * 900_000).toISOString().slice(11, 16),
  );
  const spans = times.flatMap((start) => times.map((end) => zone.getSpan({ date, start, end })));
  expect(spans.filter((span) => span.endsAt <= span.startsAt)).toEqual([]);
});

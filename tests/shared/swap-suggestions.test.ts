import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { endsNextDay, getScheduleConflict } from '@tanawub/shared/shift-rules';
import { suggestExchanges } from '@tanawub/shared/swap-suggestions';
import { plusDays } from '@tanawub/shared/time';

const NOW = Date.parse('2027-02-10T09:00:00Z');
const NIGHT = '20:00-08:00';
const DAY = '08:00-20:00';

function createShift(assigneeId, date, hours = NIGHT) {
  const [start, end] = hours.split('-');
  const endDate = plusDays(date, Number(endsNextDay({ start, end })));
  const span = { startsAt: `${date}T${start}:00.000Z`, endsAt: `${endDate}T${end}:00.000Z` };
  return {
    id: `${assigneeId} ${date} ${hours}`,
    groupId: 'group',
    assigneeId,
    date,
    start,
    end,
    ...span,
  };
}

const createMember = (id, fields = {}) => ({ id, fullName: id, userId: id, ...fields });

/** A Saturday night. */
const given = createShift('amina', '2027-02-20');

function suggestShifts(shifts, { declined = [], limit = 100, ...rosterFields } = {}) {
  const roster = {
    groupId: 'group',
    members: ['amina', 'bilal', 'chaima'].map((id) => createMember(id)),
    busy: [],
    shifts: [given, ...shifts],
    ...rosterFields,
  };
  const options = { now: NOW, weekendDays: [6, 0], excludedMemberIds: new Set(declined), limit };
  return suggestExchanges(roster, given, options).map(({ shift }) => shift);
}

test('the order is night, weekend, length, then the nearest date', () => {
  const expected = [
    createShift('bilal', '2027-03-06'),
    createShift('bilal', '2027-03-13'),
    createShift('bilal', '2027-02-27', '22:00-06:00'),
    createShift('bilal', '2027-02-23'),
    createShift('bilal', '2027-02-14', DAY),
    createShift('bilal', '2027-02-18', DAY),
  ];
  expect(suggestShifts(expected.toReversed())).toEqual(expected);
});

test('the limit keeps the best ones', () => {
  const night = createShift('bilal', '2027-03-06');
  expect(suggestShifts([createShift('bilal', '2027-02-18', DAY), night], { limit: 1 })).toEqual([
    night,
  ]);
});

describe('leaves out', () => {
  const shift = createShift('bilal', '2027-03-06');

  test('a shift in a pending request', () => {
    expect(suggestShifts([shift], { heldShiftIds: [shift.id] })).toEqual([]);
  });

  test('a colleague who declined', () => {
    expect(suggestShifts([shift], { declined: ['bilal'] })).toEqual([]);
  });

  test('a colleague without an account', () => {
    const members = [createMember('amina'), createMember('bilal', { userId: null })];
    expect(suggestShifts([shift], { members })).toEqual([]);
  });

  test('a colleague who is on duty in another group', () => {
    expect(suggestShifts([shift], { busy: [createShift('bilal', '2027-02-21', DAY)] })).toEqual([]);
  });

  test('a shift that has started', () => {
    expect(suggestShifts([createShift('bilal', '2027-02-10', DAY)])).toEqual([]);
  });

  test('a shift on the same date, which would not free the requester', () => {
    expect(suggestShifts([createShift('bilal', given.date)])).toEqual([]);
  });

  test('a shift after the last month of a visiting requester', () => {
    const members = [createMember('amina', { isVisitor: true }), createMember('bilal')];
    expect(suggestShifts([shift], { members })).toEqual([]);
  });
});

test('the suggestions are exactly the exchanges that leave both people rested', () => {
  const shiftArbitrary = fc
    .tuple(
      fc.constantFrom('amina', 'bilal', 'chaima'),
      fc.constantFrom(-4, -3, -2, -1, 1, 2, 3, 4),
      fc.constantFrom(NIGHT, DAY, '08:00-08:00', '14:00-00:00', '09:00-13:00'),
    )
    .map(([assigneeId, offset, hours]) =>
      createShift(assigneeId, plusDays(given.date, offset), hours),
    );

  fc.assert(
    fc.property(fc.uniqueArray(shiftArbitrary, { selector: ({ id }) => id }), (shifts) => {
      const listKept = (memberId, exchanged) =>
        shifts.filter((shift) => shift.assigneeId === memberId && shift !== exchanged);
      const expected = shifts.filter(
        (shift) =>
          shift.assigneeId !== 'amina' &&
          !getScheduleConflict(shift, listKept('amina', given)) &&
          !getScheduleConflict(given, listKept(shift.assigneeId, shift)),
      );
      expect(new Set(suggestShifts(shifts))).toEqual(new Set(expected));
    }),
    { seed: 8, numRuns: 300 },
  );
});

import { expect, test } from 'vitest';
import { findHandovers } from '@tanawub/shared/handover';
import { HOUR } from '@tanawub/shared/time';

const createShift = (startHour, endHour, values = {}) => ({
  groupId: 'group',
  assigneeId: 'colleague',
  location: 'Réanimation',
  startsAt: new Date(startHour * HOUR).toISOString(),
  endsAt: new Date(endHour * HOUR).toISOString(),
  ...values,
});

const nightShift = createShift(20, 32, { assigneeId: 'viewer' });

test('adjoining shifts are split into previous and next', () => {
  const [previous, next] = [createShift(8, 20), createShift(32, 44)];
  expect(findHandovers(nightShift, [previous, nightShift, next])).toEqual({
    previousShifts: [previous],
    nextShifts: [next],
  });
});

test.for([
  ['another spelling of the location', createShift(8, 20, { location: 'reanimation' })],
  ['an overlap of 30 minutes', createShift(8, 20.5)],
])('a shift with %s is a handover', ([, other]) => {
  expect(findHandovers(nightShift, [other]).previousShifts).toEqual([other]);
});

test.for([
  ['another location', createShift(8, 20, { location: 'Urgences' })],
  ['another group', createShift(8, 20, { groupId: 'other' })],
  ['the same assignee', createShift(8, 20, { assigneeId: 'viewer' })],
  ['a gap', createShift(8, 19)],
  ['an overlap of four hours', createShift(12, 24)],
])('a shift with %s is not a handover', ([, other]) => {
  expect(findHandovers(nightShift, [other]).previousShifts).toEqual([]);
});

import { expect, test } from 'vitest';
import { mergeShiftChanges } from '@/lib/shift-changes';

const createSnapshot = (day) =>
  day && { date: `2027-02-${day}`, start: '08:00', end: '20:00', location: 'Emergency' };

/** Returns one notification per transition between the `days` of a shift, newest first. */
function createHistory(days) {
  const snapshots = days.map(createSnapshot);
  return snapshots
    .slice(1)
    .map((after, index) => ({
      type: 'roster',
      changes: [{ shiftId: 'a', before: snapshots[index], after }],
    }))
    .reverse();
}

test.for([
  [15, 16, 17],
  [null, 15, 16],
  [15, 16, null],
])('the days %s, %s, %s merge into one change', (days) => {
  expect(mergeShiftChanges(createHistory(days))).toEqual([
    { shiftId: 'a', before: createSnapshot(days[0]), after: createSnapshot(days[2]) },
  ]);
});

test.for([
  [15, 16, 15],
  [null, 15, null],
])('the days %s, %s, %s merge into no change', (days) => {
  expect(mergeShiftChanges(createHistory(days))).toEqual([]);
});

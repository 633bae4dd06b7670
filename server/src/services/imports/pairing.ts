import { byId, groupBy } from '@tanawub/shared/collections';
import type { ShiftValues } from '@tanawub/shared/roster';
import type { ShiftRow } from '../../db/schema/roster';

interface Claim {
  values: ShiftValues;
  /** The officer's answer to a tie: a shift's id, or null for a new shift. */
  chosenId?: string | null;
}

type Field = keyof ShiftValues;

interface Pass {
  fields: Field[];
  /** The side of a shift that rows are compared with; a shift without it sits the pass out. */
  side: (shift: ShiftRow) => ShiftValues | null;
  /** What becomes of several rows or shifts that agree on the fields. */
  several: 'pair' | 'wait' | 'tie';
}

const ALL: Field[] = ['date', 'assigneeId', 'start', 'end', 'location'];
const lastKnown = (shift: ShiftRow) => shift.imported ?? (shift.cancelled ? null : shift);

const PASSES: Pass[] = [
  { fields: ALL, side: (shift) => shift.imported, several: 'pair' },
  // The file has caught up with a swap or an edit, or lists a shift that was added by hand.
  { fields: ALL, side: (shift) => shift, several: 'pair' },
  { fields: ['date', 'assigneeId', 'start', 'end'], side: lastKnown, several: 'wait' },
  { fields: ['date', 'assigneeId'], side: lastKnown, several: 'tie' },
  { fields: ['date', 'start', 'end', 'location'], side: lastKnown, several: 'tie' },
  // The file names the person who took the shift in a swap, and changes it as well.
  {
    fields: ['date', 'assigneeId'],
    side: (shift) => (shift.cancelled ? null : shift),
    several: 'tie',
  },
];

/** Pairs a file's rows with existing shifts one to one, from the surest likeness to the least. */
export function pairRows<Row extends Claim>(rows: Row[], existing: ShiftRow[]) {
  const free = byId(existing);
  const waiting = new Set(rows.filter((row) => row.chosenId !== null));
  const pairs = new Map<Row, ShiftRow>();
  const ties = new Map<Row, ShiftRow[]>();

  const pair = (row: Row, shift: ShiftRow | undefined) => {
    if (!shift) return;
    pairs.set(row, shift);
    waiting.delete(row);
    free.delete(shift.id);
  };

  for (const row of rows) if (row.chosenId) pair(row, free.get(row.chosenId));

  for (const { fields, side, several } of PASSES) {
    const keyOf = (values: ShiftValues | null) =>
      values && fields.map((field) => values[field]).join('|');
    const shiftsByKey = groupBy(free.values(), (shift) => keyOf(side(shift)));

    for (const [key, alike] of groupBy(waiting, (row) => keyOf(row.values))) {
      const shifts = shiftsByKey.get(key);
      if (!shifts) continue;
      if (several === 'pair' || alike.length + shifts.length === 2) {
        alike.forEach((row, index) => pair(row, shifts[index]));
      } else if (several === 'tie') {
        for (const shift of shifts) free.delete(shift.id);
        for (const row of alike) {
          ties.set(row, shifts);
          waiting.delete(row);
        }
      }
    }
  }

  return { pairs, ties, unpaired: [...free.values()] };
}

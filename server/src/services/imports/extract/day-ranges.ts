import { parseDateParts } from '../dates';
import { memoize } from '../memoize';
import { measureFraction } from './cells';
import type { DateCell } from './types';

const RANGE_SEPARATOR = /[-–/&+]| (?:et|and|au|to|و) /i;
const MAX_RANGE_DAYS = 3;

function readDayNumber(text: string): number | undefined {
  const parts = parseDateParts(text, true);
  return parts?.numbers.length === 1 && !parts.month ? Number(parts.numbers[0]) : undefined;
}

/** Among day numbers, returns a cell for each day of "6-7" or "Sam 6 et Dim 7". */
export function expandDayRanges(cells: DateCell[]): Map<DateCell, DateCell[]> {
  const getDayNumber = memoize(readDayNumber);
  const ranges = new Map<DateCell, DateCell[]>();
  const hasDayNumbers = measureFraction(cells, ({ text }) => getDayNumber(text)) >= 0.5;
  if (!hasDayNumbers) return ranges;

  let nextDay = 0;
  for (const cell of cells.toReversed()) {
    const days = cell.text.split(RANGE_SEPARATOR).map(getDayNumber);
    const [first = 0, last = 0] = [days.at(0), days.at(-1)];
    // "1/3" before "2" is the first of March.
    const coversNextDay = nextDay > first && nextDay <= last;
    const isRange = first > 0 && last > first && last - first < MAX_RANGE_DAYS && !coversNextDay;
    nextDay = getDayNumber(cell.text) ?? nextDay;
    if (!isRange) continue;
    ranges.set(
      cell,
      Array.from({ length: last - first + 1 }, (_, index) => ({
        text: String(first + index),
        weekday: '',
        titles: index === 0 ? cell.titles : [],
      })),
    );
  }
  return ranges;
}

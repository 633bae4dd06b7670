import type { ImportDraft, PreviewRow, RowProblem } from '@tanawub/shared/imports';
import { shiftValues, type ShiftValues } from '@tanawub/shared/roster';
import { endsNextDay, valuesKey, type Hours } from '@tanawub/shared/shift-rules';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';
import { orderOf, readDate } from './dates';
import type { People } from './people';

export interface ReadRow {
  row: PreviewRow;
  /** The day that the row covers, even if nobody takes its shift. */
  day?: string;
  /** Present once the row is understood and wanted. */
  values?: ShiftValues;
}

/** 20:00–08:00 is surely a night. 8:00–5:00 may mean 17:00, and 08:00–08:00 may be a slip. */
const areDoubtful = (hours: Hours) =>
  endsNextDay(hours) && hours.end !== '00:00' && !(hours.start >= '12:00' && hours.end < '12:00');

function readHours(typed: Hours, ends: Record<string, string> = {}) {
  const start = readStartTime(typed.start);
  const end = readEndTime(typed.end);
  if (!start || !end || !areDoubtful({ start, end })) return { start, end };
  const hoursKey = `${start}-${end}`;
  return { start, end: ends[hoursKey] ?? end, hoursKey, doubtful: !ends[hoursKey] };
}

function createDateReader(cells: string[], chosenOrder: ImportDraft['choices']['dateOrder']) {
  const dates = new Map([...new Set(cells)].map((cell) => [cell, readDate(cell)]));
  const { order, settled } = orderOf(dates.values());

  return (cell: string): { day?: string; readings?: [string, string] } => {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = dates.get(cell) ?? {};
    const inDoubt = !settled && dayFirst && monthFirst && dayFirst !== monthFirst;
    const readings: [string, string] | undefined = inDoubt ? [dayFirst, monthFirst] : undefined;
    if (readings && !chosenOrder) return { readings };
    return { readings, day: dates.get(cell)?.[settled ? order : (chosenOrder ?? order)] };
  };
}

/** Reads each row's values, with the officer's corrections, and flags what cannot be trusted. */
export function readRows({ fileRows, choices }: ImportDraft, people: People): ReadRow[] {
  const corrected = fileRows.map((typed) => ({ ...typed, ...choices.rows?.[typed.line] }));
  const readDay = createDateReader(
    corrected.map((typed) => typed.date),
    choices.dateOrder,
  );
  const firstLines = new Map<string, number>();

  return corrected.map((typed) => {
    const { day, readings } = readDay(typed.date);
    const { start, end, hoursKey, doubtful } = readHours(typed, choices.ends);
    const location = shiftValues.shape.location.safeParse(typed.location).data;
    const { key, assigneeId, skipped } = people.identify(typed.memberName, typed.memberId);
    const row: PreviewRow = {
      line: typed.line,
      date: day ?? typed.date,
      start: start ?? typed.start,
      end: end ?? typed.end,
      location: location ?? typed.location,
      memberName: typed.memberName,
      problems: [],
      nameKey: key,
      hoursKey,
      readings,
      memberId: assigneeId && people.known.has(assigneeId) ? assigneeId : undefined,
    };
    if (typed.skip || skipped) {
      return { row: { ...row, outcome: 'skipped' }, day: typed.skip ? undefined : day };
    }

    const flag = (problem: RowProblem) => row.problems.push(problem);
    if (!day) flag(readings ? 'date_order' : 'bad_date');
    if (!start || !end) flag('bad_time');
    if (!location) flag('bad_location');
    if (doubtful) flag('doubtful_hours');
    if (!assigneeId)
      flag(people.open.get(key)?.kind === 'namesakes' ? 'ambiguous_name' : 'unknown_name');
    if (!day || !start || !end || !location || doubtful || !assigneeId) return { row, day };

    const values = { assigneeId, date: day, start, end, location };
    row.repeatsLine = firstLines.get(valuesKey(values));
    if (row.repeatsLine) {
      flag('repeated_row');
      return { row, day };
    }
    firstLines.set(valuesKey(values), row.line);
    return { row, day, values };
  });
}

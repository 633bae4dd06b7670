import { ApiError } from '@tanawub/shared/api-errors';
import { IMPORT_MAX_ROWS, type PreviewRow, type RowChoice } from '@tanawub/shared/imports';
import { shiftValues, type ShiftValues } from '@tanawub/shared/roster';
import { valuesKey } from '@tanawub/shared/shift-rules';
import type { ChoiceReader, InputRow } from './input-rows';
import { memoize } from './memoize';
import type { People } from './people';
import type { createDateReader } from './row-dates';
import { splitIntoDays, type createHoursReader } from './row-hours';

export interface ReadRow {
  row: PreviewRow;
  choice: RowChoice;
  /** The values that could be read and are not flagged. */
  values: Partial<ShiftValues>;
  /** The row says that no member has a shift: it is leave, a comment or a vacancy. */
  isExcluded: boolean;
}

export type CompleteRow = ReadRow & { values: ShiftValues };

interface Readers {
  dates: ReturnType<typeof createDateReader>;
  readHours: ReturnType<typeof createHoursReader>;
  getChoice: ChoiceReader;
  people: People;
}

export const isComplete = (readRow: ReadRow): readRow is CompleteRow => {
  const { assigneeId, date, start, end, location } = readRow.values;
  return Boolean(assigneeId && date && start && end && location);
};

export const isSkipped = ({ row }: ReadRow) => row.outcome === 'skipped';

const skipRow = (row: PreviewRow): PreviewRow => ({ ...row, problems: [], outcome: 'skipped' });

/** Checks a row against its end date, and splits it into days if the officer chose to. */
function applyEndDate(
  readRow: ReadRow,
  areDaily: boolean | undefined,
  readers: Readers,
): ReadRow[] {
  const { row, choice, values } = readRow;
  const { date, start, end } = values;
  if (!row.endDate || !date || !start || !end) return [readRow];

  const { date: endDate, readings } = readers.dates.readText(row.endDate);
  const days = endDate ? splitIntoDays(date, endDate, { start, end }, areDaily) : [];
  row.endDate = endDate ?? row.endDate;
  row.readings ??= readings;
  if (days.length === 0 || (days.length > 1 && !choice.splitDays)) {
    const unreadProblem = !endDate && readings ? 'date_order' : 'bad_end_date';
    row.problems.push(days.length > 1 ? 'long_shift' : unreadProblem);
    return [{ ...readRow, values: { ...values, end: undefined } }];
  }
  return days.map((day, index) => {
    const key = index === 0 ? row.key : `${row.key}.d${index}`;
    return {
      ...readRow,
      row: { ...row, ...day, key, endDate: undefined, problems: [...row.problems] },
      choice: index === 0 ? choice : readers.getChoice(key, row.nameKey),
      values: { ...values, ...day },
    };
  });
}

function flagRepeatedRows(readRows: ReadRow[]): void {
  const firstLines = new Map<string, number>();
  for (const readRow of readRows.filter(isComplete)) {
    if (isSkipped(readRow)) continue;
    const { row, values } = readRow;
    row.repeatsLine = firstLines.get(valuesKey(values));
    if (row.repeatsLine) row.problems.push('repeated_row');
    else firstLines.set(valuesKey(values), row.line);
  }
}

/** Reads each row's values, with the officer's corrections, and flags what cannot be trusted. */
export function readInputRows(inputRows: InputRow[], readers: Readers): ReadRow[] {
  const { dates, readHours, people } = readers;
  const readLocation = memoize((text) => shiftValues.shape.location.safeParse(text).data);
  const readRows: ReadRow[] = [];

  for (const inputRow of inputRows) {
    const { key, fileRow, nameKey, label } = inputRow;
    const cells = { ...fileRow, ...inputRow.choice };
    // The date order is remembered row by row, since the next file may use the other one.
    const choice = { ...inputRow.choice, ...dates.getOrderedDates(inputRow) };
    const { date, readings, problem: dateProblem } = dates.readRow(inputRow);
    const { start, end, hoursKey, areDaily, problem: hoursProblem } = readHours(inputRow, date);
    const labelLocation = label?.choice.action === 'import' ? label.choice.location : undefined;
    const location = readLocation(cells.location || (labelLocation ?? ''));
    const person = people.identify(nameKey, choice.memberId);
    const { assigneeId } = person;

    const row: PreviewRow = {
      key,
      line: fileRow.line,
      cell: fileRow.cell,
      date: date ?? cells.date,
      start: start ?? cells.start,
      end: end ?? cells.end,
      endDate: cells.endDate,
      location: location ?? cells.location,
      memberName: fileRow.memberName,
      problems: [dateProblem ?? [], hoursProblem ?? []].flat(),
      nameKey,
      labelKey: label?.key,
      hoursKey,
      readings,
      memberId: assigneeId && people.known.has(assigneeId) ? assigneeId : undefined,
    };
    if (!location) row.problems.push('bad_location');
    const areNamesakes = people.open.get(nameKey)?.kind === 'namesakes';
    if (!assigneeId) row.problems.push(areNamesakes ? 'ambiguous_name' : 'unknown_name');

    const values = {
      assigneeId,
      location,
      ...(!dateProblem && { date }),
      ...(!hoursProblem && { start, end }),
    };
    const isExcluded = inputRow.isExcluded || (person.isVacant && !choice.skip);
    for (const part of applyEndDate({ row, choice, values, isExcluded }, areDaily, readers)) {
      const isPartSkipped = isExcluded || person.isSkipped || part.choice.skip;
      readRows.push(isPartSkipped ? { ...part, row: skipRow(part.row) } : part);
    }
    if (readRows.length > IMPORT_MAX_ROWS) throw new ApiError('file_too_long');
  }

  flagRepeatedRows(readRows);
  return readRows;
}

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
  readLocation: (text: string) => string | undefined;
  getChoice: ChoiceReader;
  people: People;
}

export const isComplete = (readRow: ReadRow): readRow is CompleteRow => {
  const { assigneeId, date, start, end, location } = readRow.values;
  return Boolean(assigneeId && date && start && end && location);
};

export const isSkipped = ({ row }: ReadRow) => row.outcome === 'skipped';

const skipRow = (row: PreviewRow): PreviewRow => ({ ...row, problems: [], outcome: 'skipped' });

/** Returns the shifts that a row with an end date covers, or flags the row and returns none. */
function checkEndDate(readRow: ReadRow, areDaily: boolean | undefined, { dates }: Readers) {
  const { row, choice, values } = readRow;
  const { date, start, end } = values;
  if (!row.endDate || !date || !start || !end) return [];

  const { date: endDate, readings } = dates.readText(row.endDate);
  const days = endDate ? splitIntoDays(date, endDate, { start, end }, areDaily) : [];
  row.endDate = endDate ?? row.endDate;
  row.readings ??= readings;
  if (days.length === 1 || (days.length > 1 && choice.splitDays)) return days;

  const unreadProblem = !endDate && readings ? 'date_order' : 'bad_end_date';
  row.problems.push(days.length > 1 ? 'long_shift' : unreadProblem);
  values.end = undefined;
  return [];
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

/** Reads a row's values, with the officer's corrections, and flags what cannot be trusted. */
function readInputRow(inputRow: InputRow, readers: Readers): ReadRow[] {
  const { dates, readHours, readLocation, getChoice, people } = readers;
  const { key, fileRow, nameKey, label, choice } = inputRow;
  const cells = { ...fileRow, ...choice };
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
  const readRow = { row, choice, values, isExcluded };
  const [firstDay, ...laterDays] = checkEndDate(readRow, areDaily, readers);
  if (firstDay) {
    Object.assign(row, firstDay, { endDate: undefined });
    Object.assign(values, firstDay);
  }

  // Each later day is a row of its own, with the person and the location of the first.
  const laterRows = laterDays.flatMap((day, index) => {
    const dayKey = `${key}.d${index + 1}`;
    const dayChoice = getChoice(dayKey, nameKey);
    const inherited = { ...day, location: row.location, memberId: choice.memberId };
    const merged = { ...inherited, ...dayChoice, endDate: undefined };
    const dayRow = { ...inputRow, key: dayKey, choice: merged };
    return readInputRow(dayRow, readers).map((each) => ({ ...each, choice: dayChoice }));
  });
  const isRowSkipped = isExcluded || person.isSkipped || choice.skip;
  return [isRowSkipped ? { ...readRow, row: skipRow(row) } : readRow, ...laterRows];
}

export function readInputRows(inputRows: InputRow[], readers: Omit<Readers, 'readLocation'>) {
  const readLocation = memoize((text) => shiftValues.shape.location.safeParse(text).data);
  const readRows: ReadRow[] = [];
  for (const inputRow of inputRows) {
    readRows.push(...readInputRow(inputRow, { ...readers, readLocation }));
    if (readRows.length > IMPORT_MAX_ROWS) throw new ApiError('file_too_long');
  }
  flagRepeatedRows(readRows);
  return readRows;
}

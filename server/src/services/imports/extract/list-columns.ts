import { ApiError } from '@tanawub/shared/api-errors';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';
import type { SheetRow } from '../decode/sheet';
import { isCommentTitle, parseLabel } from '../label-text';
import {
  areWeekdays,
  collectColumns,
  getCell,
  getDistinct,
  isDate,
  isMonthName,
  isMostly,
  isPeriod,
  measureFraction,
} from './cells';
import { findTitledColumns, getTitleField, ROLE_TITLE_RANK, type Field } from './headers';
import type { RegisterIndex } from './register-index';

export type ListColumns = Partial<Record<Field | 'weekday' | 'month', number>>;

const hasLetters = (cell: string) => /\p{L}/u.test(cell);

/** "8.30" is a date and a time. */
const isOnlyDate = (cell: string) => isDate(cell) && !readEndTime(cell);

/** Refuses a list with two equal titles. Two date columns are two tables side by side. */
function checkAmbiguity(titled: ReturnType<typeof findTitledColumns>): void {
  const ties = [...titled.values()].filter(([first, second]) => first.rank === second?.rank);
  const [first, second] = ties[0] ?? [];
  const areRoles = first?.field === 'memberName' && first.rank === ROLE_TITLE_RANK;
  if (ties.length === 1 && !areRoles && titled.has('start') && titled.has('end'))
    throw new ApiError('columns_ambiguous', { first: first?.title, second: second?.title });
}

/** Bare numbers can also count rows or hours, so they are times only if two columns have them. */
function findTimeColumns(columns: number[], getCells: (column: number) => string[]): number[] {
  const timeColumns = columns.filter((column) => isMostly(getCells(column), readEndTime));
  const explicit = timeColumns.filter((column) =>
    getCells(column).some((cell) => !/^\d\d?$/.test(cell)),
  );
  return explicit.length < 2 && timeColumns.length === 2 ? timeColumns : explicit;
}

/** Assigns a list's columns to fields by their titles, then by their content. */
export function findListColumns(
  header: SheetRow | undefined,
  body: SheetRow[],
  { hasKnownName }: RegisterIndex,
) {
  const titled = findTitledColumns(header?.cells ?? []);
  checkAmbiguity(titled);
  const cellsByColumn = collectColumns(body);
  const getCells = (column?: number) => cellsByColumn.get(column ?? -1) ?? [];
  const unassigned = new Set(cellsByColumn.keys());

  function takeColumn(column: number | undefined) {
    unassigned.delete(column ?? -1);
    return column;
  }
  const takeByTitle = (field: Field) => takeColumn(titled.get(field)?.[0].column);
  const takeByContent = (matches: (cells: string[]) => boolean) =>
    takeColumn([...unassigned].find((column) => matches(getCells(column))));
  const takeMostly = (matches: (cell: string) => unknown) =>
    takeByContent((cells) => isMostly(cells, matches));

  const weekday = takeByContent(areWeekdays);
  const columns: ListColumns = {
    weekday,
    date: takeColumn(titled.get('date')?.find(({ column }) => column !== weekday)?.column),
  };
  const fields = ['endDate', 'start', 'end', 'hours', 'location', 'memberName'] as const;
  for (const field of fields) columns[field] = takeByTitle(field);
  columns[titled.has('memberName') ? 'firstName' : 'memberName'] = takeByTitle('firstName');
  // "Garde" heads the names in a list that has no other column for them.
  if (columns.memberName !== undefined) columns.label = takeByTitle('label');
  for (const column of unassigned) if (isCommentTitle(getCell(header, column))) takeColumn(column);

  if (!isMostly(getCells(columns.start), isDate))
    columns.date ??= takeMostly(isOnlyDate) ?? takeMostly(isDate);
  // Away from the hours, a date under an unknown title can be that of the row's last edit.
  const isEndDate = (column: number) =>
    (!header || (column > (columns.date ?? Infinity) && column <= (columns.end ?? -1) + 1)) &&
    isMostly(getCells(column), isOnlyDate) &&
    body.some((row) => getCell(row, column) !== getCell(row, columns.date));
  columns.endDate ??= takeColumn([...unassigned].find(isEndDate));
  columns.month = takeMostly(isMonthName);
  // "Horaires" can be merged over a start column and an end column.
  if (columns.start === undefined && isMostly(getCells(columns.hours), readStartTime))
    [columns.start, columns.hours] = [columns.hours, undefined];
  if (columns.start === undefined) {
    // Several columns of hours belong to a grid with names across.
    const [hours, ...otherHours] = [...unassigned].filter((column) =>
      isMostly(getCells(column), (cell) => parseLabel(cell).hours),
    );
    if (otherHours.length === 0) columns.hours ??= takeColumn(hours);
    const [start, end] = findTimeColumns([...unassigned], getCells);
    if ((columns.end ?? end) !== undefined) {
      columns.start = takeColumn(start);
      columns.end ??= takeColumn(end);
    }
  } else columns.end ??= takeMostly(readEndTime);
  columns.label ??= takeMostly(isPeriod);

  const isCandidate = (column: number) =>
    isMostly(getCells(column), hasLetters) && getTitleField(getCell(header, column)) !== 'location';
  const scoreAsNames = (column: number) =>
    4 * measureFraction(getCells(column), hasKnownName) +
    measureFraction(getCells(column), (cell) => cell.includes(' ')) +
    getDistinct(getCells(column)).length / body.length;
  const textColumns = [...unassigned]
    .filter(isCandidate)
    .sort((a, b) => scoreAsNames(b) - scoreAsNames(a));
  columns.memberName ??= textColumns.shift();

  const names = new Set(getCells(columns.memberName));
  const hasNames = (column?: number) =>
    getTitleField(getCell(header, column)) === 'memberName' ||
    measureFraction(getCells(column), (cell) => hasKnownName(cell) || names.has(cell)) > 0.3;
  const unreadColumns = textColumns.toSorted((a, b) => a - b);
  if (!header && !unreadColumns.some(hasNames)) columns.location = unreadColumns.shift();

  const hasNameTitle = (titled.get('memberName')?.[0].rank ?? Infinity) < ROLE_TITLE_RANK;
  const hasHours = (columns.start ?? columns.hours) !== undefined;
  const hasSecondTable = titled.get('date')?.[1]?.rank === 0;
  const hasOtherPosts = hasNameTitle
    ? !hasHours && unreadColumns.some(hasNames)
    : [...unreadColumns, columns.location, columns.label].some(hasNames) ||
      (!hasHours && unreadColumns.length > 0);
  const hasHoursInTitle = Boolean(parseLabel(getCell(header, columns.memberName)).hours);
  const hasUntitledTimes = columns.end !== undefined && !titled.has('start') && !titled.has('end');
  return {
    columns,
    hasHours,
    hasNameTitle,
    /** The title of each column that is not read, or its first cell if it has no title. */
    unreadTitles: unreadColumns.map(
      (column) => getCell(header, column) || (getCells(column)[0] ?? ''),
    ),
    /** A date after the times can mean that the columns run from right to left. */
    hasAmbiguousTimeOrder: hasUntitledTimes && (columns.date ?? -1) > (columns.end ?? -1),
    /** Reading the sheet as a list could lose shifts or hours. */
    resemblesGrid: hasSecondTable || hasOtherPosts || hasHoursInTitle,
  };
}

import { ApiError } from '@tanawub/shared/api-errors';
import { readEndTime } from '@tanawub/shared/typed-time';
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
  if (!header) columns.endDate = takeMostly(isOnlyDate);
  columns.month = takeMostly(isMonthName);
  if (columns.start === undefined) {
    // Several columns of hours belong to a grid with names across.
    const [hours, ...otherHours] = [...unassigned].filter((column) =>
      isMostly(getCells(column), (cell) => parseLabel(cell).hours),
    );
    if (otherHours.length === 0) columns.hours ??= takeColumn(hours);
    const timeColumns = [...unassigned].filter((column) => isMostly(getCells(column), readEndTime));
    const [start, end] = [...timeColumns, columns.end].flatMap((column) => column ?? []).slice(-2);
    if (end !== undefined) [columns.start, columns.end] = [takeColumn(start), takeColumn(end)];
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
  const hasOtherNames = textColumns.some(
    (column) =>
      getTitleField(getCell(header, column)) === 'memberName' ||
      measureFraction(getCells(column), (cell) => hasKnownName(cell) || names.has(cell)) > 0.3,
  );
  if (!header && !hasOtherNames) columns.location = textColumns.shift();

  const hasNameTitle = (titled.get('memberName')?.[0].rank ?? Infinity) < ROLE_TITLE_RANK;
  const hasHours = (columns.start ?? columns.hours) !== undefined;
  const hasSecondTable = titled.get('date')?.[1]?.rank === 0;
  return {
    columns,
    hasHours,
    hasNameTitle,
    unreadColumns: textColumns,
    /** Other columns may hold names too, so reading the sheet as a list could lose shifts. */
    resemblesGrid:
      hasSecondTable || (!hasNameTitle && (hasOtherNames || (!hasHours && textColumns.length > 0))),
  };
}

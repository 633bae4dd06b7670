import type { SheetRow } from '../decode/sheet';
import { isCommentTitle } from '../label-text';
import { memoize } from '../memoize';
import {
  areWeekdays,
  collectColumns,
  getCell,
  getColumnName,
  getDistinct,
  isDate,
  isDayNumber,
  isDaySequence,
  isMostly,
  isNumeric,
  isPeriod,
  joinDistinct,
} from './cells';
import { completeDates } from './date-axis';
import { getTitleField } from './headers';
import { findTitleMonth } from './title-months';
import type { DateCell, ExtractionContext, Grid, GridCell } from './types';

const LEGEND = /[=:]\s|^l[eé]gende?\b|^key$/i;

const isDayOrDate = (cell: string) => isDayNumber(cell) || isDate(cell);

const keepDigits = (cell: string) => cell.replace(/\P{N}/gu, '');

/** Finds the rows of dates, and the range of columns that they cover. */
function findDateRows(rows: SheetRow[]) {
  const isDated = memoize(isDayOrDate);
  const getDatedRange = ({ cells }: SheetRow) =>
    [cells.findIndex(isDated), cells.findLastIndex(isDated) + 1] as const;
  const getDatedCells = (row: SheetRow) => row.cells.slice(...getDatedRange(row)).filter(Boolean);
  const datedRows = rows.filter((row) => {
    const cells = getDatedCells(row);
    // Codes such as "J1" and "S2" read as a weekday with a number, but they recur.
    const changeCount = cells.filter((cell, index) => cell !== cells[index - 1]).length;
    const areDistinct = changeCount > 1 && getDistinct(cells).length > 0.8 * changeCount;
    const hasDates = isMostly(cells, (cell) => isDated(cell) && !isDayNumber(cell));
    return isDaySequence(cells) || (areDistinct && hasDates);
  });
  const hasDescendingDays = (row: SheetRow) =>
    isDaySequence(getDatedCells(row).map(keepDigits).toReversed());
  // Below a row of dates, bare numbers in descending order are totals.
  const fullRows = datedRows.length > 0 ? datedRows : rows.filter(hasDescendingDays);
  const countDates = ({ cells }: SheetRow) => getDistinct(cells).filter(isDated).length;
  const longestCount = fullRows.reduce((most, row) => Math.max(most, countDates(row)), 0);
  const longRows = new Set(fullRows.filter((row) => countDates(row) > longestCount / 2));
  const ranges = [...longRows].map(getDatedRange);
  const firstColumn = Math.min(...ranges.map(([first]) => first));
  const lastEnd = Math.max(...ranges.map(([, end]) => end));
  // A date that spans two columns is in the first one only, once it is saved as CSV.
  const hasGaps = [...longRows].every(({ cells }) => !cells[firstColumn + 1]);
  const endColumn = hasGaps
    ? lastEnd + Math.round((lastEnd - 1 - firstColumn) / (longestCount - 1)) - 1
    : lastEnd;
  const hasDates = [...longRows].some(({ cells }) => cells.some(isDate));
  const cornerTexts = new Set([...longRows].map(({ cells }) => cells[firstColumn - 1] ?? ''));

  // The first and the last week of a month can be a single day.
  const isShortWeek = ({ cells }: SheetRow) => {
    const filled = cells.slice(firstColumn, endColumn).filter(Boolean);
    const corner = cells[firstColumn - 1] ?? '';
    return (
      filled.length > 0 &&
      filled.length < longestCount &&
      filled.every((cell) => isDated(cell) && isDayNumber(cell) !== hasDates) &&
      (cornerTexts.has(corner) || filled.every((cell) => cell.length > 4))
    );
  };
  const dateRows = new Set(rows.filter((row) => longRows.has(row) || isShortWeek(row)));
  const isRightToLeft = [...longRows].every(hasDescendingDays);
  return { dateRows, firstColumn, endColumn, longestCount, isRightToLeft };
}

/** Reads a grid that has one date per column, in one block or in several. */
export function scanDatesAcross(rows: SheetRow[], context: ExtractionContext): Grid {
  const { dateRows, firstColumn, endColumn, longestCount, isRightToLeft } = findDateRows(rows);
  const allColumns = [...collectColumns(dateRows.size > 0 ? rows : []).keys()];
  const dateColumns = allColumns.filter((column) => column >= firstColumn && column < endColumn);
  const leftColumns = allColumns.filter((column) => column < firstColumn);
  const rightColumns = allColumns.filter((column) => column >= endColumn);
  const [leadingColumns, chronologicalColumns, trailingColumns] = isRightToLeft
    ? [rightColumns.toReversed(), dateColumns.toReversed(), leftColumns]
    : [leftColumns, dateColumns, rightColumns];
  const [headingColumns, unreadColumns] =
    leadingColumns.length > 0 ? [leadingColumns, trailingColumns] : [trailingColumns, []];
  const getCells = (row: SheetRow | undefined, columns: number[]) =>
    columns.map((column) => getCell(row, column));
  const isWeekdayRow = (row?: SheetRow) => areWeekdays(getCells(row, dateColumns).filter(Boolean));

  const cells: (Omit<GridCell, 'date'> & { dateCell: DateCell })[] = [];
  const allDateCells: DateCell[] = [];
  const ignored: string[] = [];
  const bodyTexts = new Set<string>();
  let headingTitles: string[] = [];
  let titles: string[] = [];
  let dateCells: Map<number, DateCell> | undefined;
  let periodRow: SheetRow | undefined;
  let previous: { line: number; postCells: string[] } | undefined;

  /** True for a title, a legend or a signature: it shares no text with the body above it. */
  function isOutsideBody(row: SheetRow, headings: string[], values: string[]): boolean {
    const texts = getDistinct([...headings, ...values]);
    const heading = joinDistinct(headings);
    if (values.length === 0 || (heading && texts.length === 1)) return true;
    const isDetached = previous && previous.line !== row.line - 1;
    if (isDetached && !heading && headingColumns.length > 0 && texts.length === 1) return true;
    const explainsCode = isDetached && texts.length <= 3 && bodyTexts.has(heading);
    if (explainsCode) return true;
    if (texts.some((text) => bodyTexts.has(text) || context.register.hasKnownName(text)))
      return false;
    if (!heading && findTitleMonth(texts)) return true;
    return Boolean(isDetached && (!heading || texts.some((text) => LEGEND.test(text))));
  }

  for (const [index, row] of rows.entries()) {
    const headings = getCells(row, headingColumns);
    const values = getCells(row, dateColumns).filter(Boolean);
    const neighbours = [rows[index - 1], rows[index + 1]];
    const isWeekdays =
      neighbours.some((other) => other && dateRows.has(other)) && isWeekdayRow(row);
    const isSubheader =
      dateCells &&
      !previous &&
      headings.every((heading) => !heading || getTitleField(heading)) &&
      values.length > getDistinct([...dateCells.values()].map(({ text }) => text)).length &&
      values.every((value) => value.length <= 2 || isPeriod(value));
    const isHeader = dateRows.has(row) || isWeekdays || isSubheader || values.length === 0;
    if (isHeader && headings.some(getTitleField)) headingTitles = headings;

    if (dateRows.has(row)) {
      const weekdayRow = neighbours.find(isWeekdayRow);
      // A row of dates directly under another one replaces it, and takes over its titles.
      if (dateCells && !previous)
        titles.unshift(...[...dateCells.values()].flatMap((cell) => cell.titles));
      titles.push(...getDistinct(headings));
      dateCells = new Map();
      for (const column of chronologicalColumns.filter((each) => getCell(row, each))) {
        const weekday = getCell(weekdayRow, column);
        dateCells.set(column, { text: getCell(row, column), weekday, titles });
        titles = [];
      }
      [periodRow, previous] = [undefined, undefined];
    } else if (isWeekdays) continue;
    else if (dateCells && isSubheader) {
      periodRow = row;
      for (const column of dateColumns) {
        const dateCell = dateCells.get(column) ?? dateCells.get(column - 1);
        if (dateCell) dateCells.set(column, dateCell);
      }
    } else if (!dateCells || isOutsideBody(row, headings, values)) {
      titles.push(...getDistinct(row.cells));
      if (dateCells && values.length > 0) ignored.push(...getDistinct(row.cells));
    } else {
      if (!previous) allDateCells.push(...new Set(dateCells.values()));
      // A blank heading continues the one above, as a merged cell does when it is saved as CSV.
      const postCells = headings.map((heading, position) =>
        headings.slice(0, position + 1).some(Boolean)
          ? heading
          : (previous?.postCells[position] ?? ''),
      );
      previous = { line: row.line, postCells };
      titles = [];
      for (const text of values) bodyTexts.add(text);
      ignored.push(...getCells(row, unreadColumns).filter((text) => !isNumeric(text)));
      for (const column of dateColumns.filter((each) => getCell(row, each))) {
        const dateCell = dateCells.get(column) ?? { text: '', weekday: '', titles: [] };
        if (isCommentTitle(dateCell.text)) continue;
        cells.push({
          reference: getColumnName(column) + row.line,
          text: getCell(row, column),
          dateCell,
          headings,
          post: joinDistinct(postCells),
          period: getCell(periodRow, column),
        });
      }
    }
  }

  const { getDates, month } = completeDates(allDateCells, context);
  return {
    cells: cells.flatMap(({ dateCell, ...cell }) =>
      getDates(dateCell).map((date) => ({ ...cell, date })),
    ),
    headingTitles,
    month,
    ignored,
    // Two dates in a row can be the start and the end of a period.
    confidence: longestCount > 2 ? 0.9 : 0.3,
  };
}

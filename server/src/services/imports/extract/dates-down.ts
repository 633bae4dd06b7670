import { parseDateParts } from '../dates';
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
  isMonthName,
  isMostly,
  isNumeric,
  isPeriod,
} from './cells';
import { findHeaderRows, getPost, readHeadings } from './column-headings';
import { completeDates } from './date-axis';
import { getTitleField, getTitleMeaning } from './headers';
import type { DateCell, ExtractionContext, Grid, GridCell } from './types';
import { applyWeekdayColumns } from './weekday-columns';

const PERIOD_FIELDS = ['start', 'end', 'hours', 'location'];

type UndatedCell = Omit<GridCell, 'date'> & { dateCell: DateCell };

/** Body rows with the rows above them. A sheet can repeat its header, with other posts. */
interface Block {
  rowsAbove: SheetRow[];
  body: { row: SheetRow; titles: string[] }[];
}

/** Finds the columns of dates, or else of day numbers. Tables side by side have one each. */
function findDateColumns(cellsByColumn: Map<number, string[]>) {
  const findColumns = (isDated: (cell: string) => boolean, fits: (cells: string[]) => boolean) => {
    const candidates = [...cellsByColumn].flatMap(([column, cells]) => {
      const range = cells.slice(cells.findIndex(isDated), cells.findLastIndex(isDated) + 1);
      return fits(range) ? { column, count: getDistinct(range).filter(isDated).length } : [];
    });
    const count = candidates.reduce((most, candidate) => Math.max(most, candidate.count), 0);
    const columns = candidates.filter((each) => each.count > count / 3).map((each) => each.column);
    return { isDated, count, columns };
  };
  const isDateCell = memoize(isDate);
  const dates = findColumns(isDateCell, (cells) => isMostly(cells, isDateCell));
  const isDayCell = (cell: string) => isDayNumber(cell) || isDateCell(cell);
  const days = findColumns(
    isDayCell,
    (cells) => isMostly(cells, isDayCell) && isDaySequence(cells.filter(isDayNumber)),
  );
  const hasDates = dates.count > 1 || days.count === 0;
  // A long sheet can change from day numbers to dates.
  const isMixed = dates.count > 1 && dates.columns.every((column) => days.columns.includes(column));
  return { ...(hasDates ? dates : days), ...(isMixed && { isDated: isDayCell }), hasDates };
}

/** Separates the body from titles, headers and footers. */
function splitBlocks(
  rows: SheetRow[],
  dateColumn: number,
  isDated: (cell: string) => boolean,
  { register }: ExtractionContext,
) {
  const isDatedRow = (row: SheetRow) => isDated(getCell(row, dateColumn));
  const hasContent = (row: SheetRow) => getDistinct(row.cells).length > 1;
  // A month with one note beside it is a title, not a header.
  const startsBlock = (row: SheetRow) =>
    getDistinct(row.cells).length > (isMonthName(getCell(row, dateColumn)) ? 2 : 1);
  const datedRows = rows.filter(isDatedRow);
  // A date above the first header is part of the title.
  const header = rows.find((row) => getTitleField(getCell(row, dateColumn)) === 'date');
  const headerLine = header && header.line < (datedRows[2]?.line ?? 0) ? header.line : 0;
  // Under that header, a first date such as "1 (férié)" is not one more header row.
  const startsBody = (row: SheetRow) =>
    isDatedRow(row) || (headerLine > 0 && /\p{N}/u.test(getCell(row, dateColumn)));
  const firstLine =
    rows.find((row) => row.line > headerLine && startsBody(row) && hasContent(row))?.line ??
    Infinity;
  const lastLine = datedRows.at(-1)?.line ?? 0;
  const bodyTexts = new Set(datedRows.flatMap(({ cells }) => cells));

  const blocks: Block[] = [];
  const ignored: string[] = [];
  let pending: SheetRow[] = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    const texts = getDistinct(row.cells);
    const dateText = getCell(row, dateColumn);
    const isAdjacent = block?.body.at(-1)?.row.line === row.line - 1;
    const isHeader =
      getTitleField(dateText) === 'date' ||
      block?.rowsAbove.some(({ cells }) => cells.join('') === row.cells.join(''));
    const hasBodyText = texts.some((text) => bodyTexts.has(text) || register.hasKnownName(text));
    const isInside = row.line < lastLine && (dateText ? hasContent(row) : isAdjacent);
    const isUndatedBody =
      !isHeader &&
      !isMonthName(dateText) &&
      !isCommentTitle(dateText) &&
      (isInside ||
        (hasBodyText && (dateText ? hasContent(row) : isAdjacent || row.line < lastLine)));
    if (row.line < firstLine || !(isDatedRow(row) || isUndatedBody)) {
      pending.push(row);
      continue;
    }
    const titles = pending.flatMap(({ cells }) => getDistinct(cells));
    if (!block || pending.some(startsBlock)) blocks.push({ rowsAbove: pending, body: [] });
    else ignored.push(...titles);
    blocks.at(-1)?.body.push({ row, titles });
    pending = [];
  }
  return { blocks, ignored: [...ignored, ...pending.flatMap(({ cells }) => getDistinct(cells))] };
}

/** True if one number of `next` is one more than in `previous`, and the others are equal. */
function isNextDay(previous: string, next: string): boolean {
  const sumNumbers = (text: string) =>
    parseDateParts(text)?.numbers.reduce((sum, number) => sum + Number(number), 0) ?? NaN;
  return sumNumbers(next) === sumNumbers(previous) + 1;
}

function readBlock(
  { rowsAbove, body }: Block,
  dateColumn: number,
  { register }: ExtractionContext,
) {
  const headerRows = findHeaderRows(rowsAbove, dateColumn);
  const cellsByColumn = collectColumns(body.map(({ row }) => row));
  cellsByColumn.delete(dateColumn);
  function takeColumns(matches: (cells: string[], column: number) => boolean): number[] {
    const found = [...cellsByColumn].filter(([column, cells]) => matches(cells, column));
    for (const [column] of found) cellsByColumn.delete(column);
    return found.map(([column]) => column);
  }

  const [weekdayColumn] = takeColumns(areWeekdays);
  const [endDateColumn] = takeColumns(
    (cells, column) => column === dateColumn + 1 && isMostly(cells, isDate),
  );
  const [monthColumn] = takeColumns(
    (cells, column) => column < dateColumn && isMostly(cells, isMonthName),
  );
  // These number the rows or the weeks.
  takeColumns((cells, column) => column < dateColumn && cells.every(isNumeric));
  // Unlike "Lieu", "Service" heads a post, unless each date has a row per location.
  const dateCount = getDistinct(body.map(({ row }) => getCell(row, dateColumn))).length;
  const hasSubrows = dateCount * 1.5 <= body.length;
  const periodColumns = takeColumns((cells, column) => {
    const title = getCell(headerRows.at(-1), column);
    const field = getTitleField(title) ?? '';
    if (isMostly(cells, register.hasKnownName)) return false;
    if (field === 'location') return hasSubrows || getTitleMeaning(title)?.rank === 0;
    return (
      PERIOD_FIELDS.includes(field) || ((!title || field === 'label') && isMostly(cells, isPeriod))
    );
  });
  const axisColumns = [dateColumn, weekdayColumn, endDateColumn, monthColumn, ...periodColumns];
  const headingsByColumn = readHeadings(
    headerRows,
    [...collectColumns(headerRows).keys()].filter((column) => !axisColumns.includes(column)),
  );

  const postColumns = [...cellsByColumn.keys()].map((column) => {
    const headings = headingsByColumn.get(column) ?? [];
    return { column, headings, post: getPost(headings) || getColumnName(column) };
  });

  const dateCells: DateCell[] = [];
  const cells: UndatedCell[] = [];
  for (const [index, { row, titles }] of body.entries()) {
    const [text, weekday] = [getCell(row, dateColumn), getCell(row, weekdayColumn)];
    const previousText = dateCells.at(-1)?.text ?? '';
    const nextText = getCell(body[index + 1]?.row, dateColumn);
    // A blank date continues the previous one, as a merged cell does when it is saved as CSV.
    const dateCell = {
      text: text || (hasSubrows || isNextDay(previousText, nextText) ? previousText : ''),
      weekday,
      titles: getDistinct([...titles, getCell(row, monthColumn)]),
    };
    dateCells.push(dateCell);
    const periodTexts = getDistinct(periodColumns.map((column) => getCell(row, column)));
    const endDate = getCell(row, endDateColumn);
    for (const { column, headings, post } of postColumns) {
      if (!getCell(row, column)) continue;

      cells.push({
        reference: getColumnName(column) + row.line,
        text: getCell(row, column),
        dateCell,
        endDate: endDate && endDate !== text ? endDate : undefined,
        headings,
        post,
        period: periodTexts.join(' - '),
      });
    }
  }
  const columnHeadings = [...headingsByColumn.values()].flat();
  return { cells, dateCells, columnHeadings, hasWeekdays: weekdayColumn !== undefined };
}

/** Reads a grid that has one date per row. */
export function scanDatesDown(rows: SheetRow[], context: ExtractionContext): Grid {
  const cellsByColumn = collectColumns(rows);
  const { columns, isDated, hasDates } = findDateColumns(cellsByColumn);
  const dateColumns = columns.filter((column) => !columns.includes(column - 1));
  const firstColumns = dateColumns.map((column, index) => {
    if (index === 0) return 0;
    const previousCells = rows.filter((row) => isDated(getCell(row, column)));
    const isWeekday = areWeekdays(previousCells.map((row) => getCell(row, column - 1)));
    return isWeekday ? column - 1 : column;
  });

  const tables = dateColumns.map((dateColumn, index) => {
    const tableRows = rows
      .map(({ line, cells }) => ({
        line,
        cells: cells.slice(0, firstColumns[index + 1]).fill('', 0, firstColumns[index]),
      }))
      .filter(({ cells }) => cells.some(Boolean));
    const { blocks, ignored } = splitBlocks(tableRows, dateColumn, isDated, context);
    return { ignored, blocks: blocks.map((block) => readBlock(block, dateColumn, context)) };
  });

  const blocks = tables.flatMap((table) => table.blocks);
  const { getDates, month } = completeDates(
    blocks.flatMap(({ dateCells }) => dateCells),
    context,
  );
  const datedCells = blocks
    .flatMap(({ cells }) => cells)
    .flatMap(({ dateCell, ...cell }) => getDates(dateCell).map((date) => ({ ...cell, date })));
  return {
    cells: applyWeekdayColumns(
      datedCells,
      blocks.flatMap(({ columnHeadings }) => columnHeadings),
    ),
    headingTitles: [],
    month,
    ignored: tables.flatMap(({ ignored }) => ignored),
    // Bare numbers can also number the rows of another layout.
    confidence: hasDates || blocks.some(({ hasWeekdays }) => hasWeekdays) ? 0.8 : 0.4,
  };
}

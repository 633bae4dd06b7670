import { ApiError } from '@tanawub/shared/api-errors';
import type { FileRow } from '@tanawub/shared/imports';
import { splitDateTime } from '../dates';
import { toSingleLine, type SheetRow } from '../decode/sheet';
import { isAbsenceMark, parseLabel } from '../label-text';
import { memoize } from '../memoize';
import { getCell, getDistinct, isDate, isDayNumber, isDaySequence, joinDistinct } from './cells';
import { completeDates } from './date-axis';
import { flattenDateHeadings } from './date-headings';
import { findTitledColumns, getTitleField } from './headers';
import { findListColumns, type ListColumns } from './list-columns';
import { createNameSplitter } from './name-cells';
import type { DateCell, Extraction, ExtractionContext } from './types';

const MAX_ROWS_ABOVE_HEADER = 30;

/** The header is the row near the top that names the most fields, and at least two. */
function splitAtHeader(rows: SheetRow[]) {
  const topRows = rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1);
  const fieldCounts = topRows.map(({ cells }) => findTitledColumns(cells).size);
  const headerIndex = fieldCounts.indexOf(Math.max(2, ...fieldCounts));
  const isDataRow = ({ cells }: SheetRow) => getDistinct(cells).length > 1 && cells.some(isDate);
  const bodyIndex = headerIndex >= 0 ? headerIndex + 1 : Math.max(0, topRows.findIndex(isDataRow));
  const header = rows[headerIndex];
  const headerText = header?.cells.join('');
  const isHeaderRow = ({ cells }: SheetRow) =>
    cells.join('') === headerText || cells.every((cell) => !cell || getTitleField(cell));
  return {
    header,
    rowsAbove: rows.slice(0, bodyIndex),
    // A printed roster repeats its header on each page.
    body: rows.slice(bodyIndex).filter((row) => !isHeaderRow(row)),
  };
}

/** Returns the function that reads when a row's shift is. Any of its columns can hold a date-time. */
function createTimingReader(columns: ListColumns) {
  const splitCell = memoize((cell) =>
    /\d\D+\d+\D+\d/.test(cell) && isDate(cell) ? splitDateTime(cell) : { date: '', time: cell },
  );
  const readHours = memoize((cell) => parseLabel(cell).hours);

  return (row: SheetRow) => {
    const readCell = (field: keyof ListColumns) => toSingleLine(getCell(row, columns[field]));
    const [start, end] = [splitCell(readCell('start')), splitCell(readCell('end'))];
    const date = readCell('date') || start.date;
    const endDate = readCell('endDate') || end.date || undefined;
    const hours = readHours(readCell('hours'));
    if (hours && !start.time) return { date, endDate, ...hours };
    if (!endDate) return { date, start: start.time, end: end.time };

    const startTime = start.time || splitDateTime(date).time;
    const endTime = end.time || splitDateTime(endDate).time;
    // The decoder writes a date-time at midnight as a date.
    return {
      date,
      endDate,
      start: startTime || (start.date && endTime && '00:00'),
      end: endTime || (end.date && startTime && '00:00'),
    };
  };
}

/** Reads one shift per row. */
export function extractList(rows: SheetRow[], context: ExtractionContext): Extraction | undefined {
  const { register } = context;
  const { header, rowsAbove, body } = splitAtHeader(flattenDateHeadings(rows));
  const found = findListColumns(header, body, register);
  const { columns } = found;
  if (columns.memberName === undefined) return undefined;

  const readTiming = createTimingReader(columns);
  const isDated = memoize((cell) => isDate(cell) || isDayNumber(cell));
  const timedRows = body.map((row) => ({ row, timing: readTiming(row) }));
  const lastDatedLine = timedRows.findLast(({ timing }) => isDated(timing.date))?.row.line;
  if (!lastDatedLine && !(header && found.hasHours && columns.date !== undefined)) return undefined;
  // Many blank dates are merged cells that were saved as CSV. A single one is an omission.
  const blankCount = timedRows.filter(({ timing }) => !timing.date).length;
  const inheritsDates = blankCount >= Math.max(2, body.length / 4);

  const ignored = [...found.unreadTitles];
  const items: ((typeof timedRows)[number] & { name: string; dateCell: DateCell })[] = [];
  let titles = rowsAbove.flatMap(({ cells }) => getDistinct(cells));
  let previousDate = '';
  for (const { row, timing } of timedRows) {
    const name = joinNameCells(row, columns);
    const texts = getDistinct(row.cells);
    const isFooter = row.line > (lastDatedLine ?? Infinity) && !/\d/.test(timing.start);
    const isTitle = texts.length === 1 && (!name || name === timing.date);
    if ((isFooter && !register.hasKnownName(name)) || (isTitle && !isDated(timing.date))) {
      titles.push(...texts);
      ignored.push(...texts);
      continue;
    }
    const text = timing.date || (inheritsDates ? previousDate : '');
    previousDate = text;
    if (isTitle || (!name && columns.start === undefined)) continue;
    titles.push(...getDistinct([getCell(row, columns.month)]));
    const dateCell = { text, weekday: getCell(row, columns.weekday), titles };
    items.push({ row, timing, name, dateCell });
    titles = [];
  }

  const hasNamesAcross =
    !header && getDistinct(rowsAbove.at(-1)?.cells ?? []).filter(register.hasKnownName).length > 1;
  const topCells = getDistinct((header ?? body[0])?.cells ?? []);
  const hasDatesAcross = topCells.filter(isDate).length > 2 || isDaySequence(topCells);
  const resemblesGrid = found.resemblesGrid || hasNamesAcross || hasDatesAcross;
  const isCertain = !resemblesGrid && (found.hasHours || found.hasNameTitle);
  if (isCertain && found.hasAmbiguousTimeOrder) throw new ApiError('hours_order_ambiguous');
  if (isCertain && header && context.isCsv) {
    const wideRow = items.find(({ row }) => row.cells.slice(header.cells.length).some(Boolean));
    if (wideRow) throw new ApiError('row_too_wide', { line: wideRow.row.line });
  }

  const { getDates, month } = completeDates(
    items.map(({ dateCell }) => dateCell),
    context,
  );
  // A row with its own start and end is one shift, so several names in it are a question.
  const getNames =
    columns.start === undefined
      ? createNameSplitter(
          items.map(({ name }) => name),
          register,
        )
      : (cell: string) => [cell];
  const readLabel = createLabelReader(columns);
  const entries = items.flatMap(({ row, timing, name, dateCell }) =>
    getDates(dateCell).flatMap((date) =>
      getNames(name).map((memberName): FileRow => ({
        ...timing,
        line: row.line,
        date,
        location: toSingleLine(getCell(row, columns.location)),
        memberName: toSingleLine(memberName),
        label: readLabel(row, Boolean(timing.start || timing.end)),
      })),
    ),
  );

  const hasUnknownHeader = getDistinct(rowsAbove.at(-1)?.cells ?? []).length > 1;
  const isLikely = isCertain || (!resemblesGrid && (header || !hasUnknownHeader));
  const isDefinite =
    isCertain && found.hasHours && found.hasNameTitle && found.unreadTitles.length === 0;
  return { layout: 'list', entries, month, ignored, isDefinite, confidence: isLikely ? 1 : 0.1 };
}

const joinNameCells = (row: SheetRow, { firstName, memberName }: ListColumns) =>
  getDistinct([getCell(row, firstName), getCell(row, memberName)]).join(' ');

/** Returns undefined if the list gives both the row's hours and its location. */
function getPost(row: SheetRow, columns: ListColumns, hasHours: boolean): string | undefined {
  const label = getCell(row, columns.label);
  if (hasHours) return columns.location === undefined ? toSingleLine(label) : undefined;
  const period = joinDistinct([label, getCell(row, columns.hours)]);
  const hasHoursColumns = columns.start !== undefined && columns.date !== undefined;
  return period || (hasHoursColumns ? undefined : toSingleLine(getCell(row, columns.location)));
}

/** A row's label is its post, with the cell that marks it as leave or as cancelled, if any. */
function createLabelReader(columns: ListColumns) {
  const isMark = memoize(isAbsenceMark);
  return (row: SheetRow, hasHours: boolean): string | undefined => {
    const post = getPost(row, columns, hasHours);
    const mark = row.cells.find((cell, column) => column !== columns.memberName && isMark(cell));
    return mark && !post?.includes(mark) ? joinDistinct([post ?? '', mark]) : post;
  };
}

import { read, SSF, type CellObject, type Range, type WorkBook } from '@e965/xlsx';
import { ApiError, isApiError } from '@tanawub/shared/api-errors';
import { DAY, MINUTE } from '@tanawub/shared/time';
import { countOdsCells } from './ods';
import { normalizeCell, type Sheet, type SheetRow } from './sheet';
import { inflateEntries } from './zip';

const EPOCH_1900 = Date.parse('1899-12-30');
const EPOCH_1904 = Date.parse('1904-01-01');
/** A smaller serial number is a time of day, or a day number with a date format. */
const MIN_DATE_SERIAL = 367;
const MAX_DATE_SERIAL = 2_900_000;
/** Such a format is part of the value: the time 0800, the member number 26-00123. */
const ZERO_PADDED_FORMAT = /^00[0\\"/ -]*$/;
const MAX_CELL_COUNT = 3_000_000;

/** Returns the function that adds to a count of cells, and throws once it exceeds the limit. */
function createCellCounter() {
  let total = 0;
  return (count: number) => {
    total += count;
    if (total > MAX_CELL_COUNT) throw new ApiError('file_too_many_cells');
  };
}

function parseWorkbook(bytes: Buffer): WorkBook {
  try {
    const isZip = bytes.toString('latin1', 0, 2) === 'PK';
    const countCells = createCellCounter();
    if (isZip) for (const entry of inflateEntries(bytes)) countCells(countOdsCells(entry));
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (isApiError(error)) throw error;
    const isEncrypted =
      /password|encrypt/i.test(String(error)) || bytes.includes('encrypted-package');
    throw new ApiError(isEncrypted ? 'file_protected' : 'file_damaged');
  }
}

function formatSerial(serial: number, numberFormat: string, epoch: number): string {
  const instant = new Date(epoch + Math.round((serial * DAY) / MINUTE) * MINUTE).toISOString();
  const [date, time] = [instant.slice(0, 10), instant.slice(11, 16)];
  if (serial >= MIN_DATE_SERIAL) return time === '00:00' ? date : `${date} ${time}`;
  if (Number.isInteger(serial) && !/h/i.test(numberFormat)) return String(serial);
  return serial === 1 ? '24:00' : time;
}

function formatCell(cell: CellObject | undefined, epoch: number): string {
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.v === undefined) return '';
  const { v: value, z: numberFormat } = cell;
  if (typeof value === 'number' && typeof numberFormat === 'string') {
    if (ZERO_PADDED_FORMAT.test(numberFormat)) return SSF.format(numberFormat, value);
    if (value >= 0 && value < MAX_DATE_SERIAL && SSF.is_date(numberFormat))
      return formatSerial(value, numberFormat, epoch);
  }
  return normalizeCell(String(value));
}

/** Copies each merged value to the cells of its range, within the rows and columns in use. */
function fillMergedRanges(rows: SheetRow[], ranges: Range[], countCells: (count: number) => void) {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const indexByLine = new Map(rows.map(({ line }, index) => [line, index]));
  for (const { s: first, e: last } of ranges) {
    let index = indexByLine.get(first.r + 1) ?? rows.length;
    const value = rows[index]?.cells[first.c];
    if (!value) continue;
    const endColumn = Math.min(last.c + 1, width);
    for (let row = rows[index]; row && row.line <= last.r + 1; row = rows[++index]) {
      countCells(endColumn - Math.min(first.c, row.cells.length));
      while (row.cells.length < endColumn) row.cells.push('');
      row.cells.fill(value, first.c, endColumn);
    }
  }
}

export function decodeWorkbook(bytes: Buffer): Sheet[] {
  const { SheetNames, Sheets, Workbook } = parseWorkbook(bytes);
  const epoch = Workbook?.WBProps?.date1904 ? EPOCH_1904 : EPOCH_1900;
  const countCells = createCellCounter();

  return SheetNames.map((name, sheetIndex) => {
    const data: (CellObject[] | undefined)[] = Sheets[name]?.['!data'] ?? [];
    const rows: SheetRow[] = [];
    // `data` is sparse, and forEach skips its holes.
    data.forEach((row = [], rowIndex) => {
      countCells(row.length);
      const cells = Array.from(row, (cell) => formatCell(cell, epoch));
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (cells.length > 0) rows.push({ line: rowIndex + 1, cells });
    });
    fillMergedRanges(rows, Sheets[name]?.['!merges'] ?? [], countCells);
    return { name, hidden: Boolean(Workbook?.Sheets?.[sheetIndex]?.Hidden), rows };
  });
}

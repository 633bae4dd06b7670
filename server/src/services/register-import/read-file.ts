import { ApiError } from '@tanawub/shared/api-errors';
import {
  REGISTER_MAX_ROWS,
  type RegisterFile,
  type RegisterRow,
} from '@tanawub/shared/register-import';
import { latinDigits } from '@tanawub/shared/spelling';
import { toSingleLine, type Sheet, type SheetRow } from '../imports/decode/sheet';
import { readSpreadsheet } from '../imports/worker-pool';
import { isHeading } from './entries';
import { COUNTER_TITLE_RANK, findTitledColumns, FULL_NAME_TITLE_RANK, type Field } from './headers';

/** A title and notes can stand above the header. */
const MAX_HEADER_INDEX = 20;

interface Table {
  rows: RegisterRow[];
  /** The number column has a title such as "N°", so it may only count the rows. */
  hasCounterTitle: boolean;
}

/** Returns the index of the row that names a name column and the most other fields, or -1. */
function findHeaderIndex({ rows }: Sheet): number {
  const fieldCounts = rows.slice(0, MAX_HEADER_INDEX).map(({ cells }) => {
    const columns = findTitledColumns(cells);
    return columns.has('name') ? columns.size : 0;
  });
  return fieldCounts.indexOf(Math.max(1, ...fieldCounts));
}

/** Returns the column of each field, with the rank of its title. */
function selectColumns(header: SheetRow, bodyRows: SheetRow[]) {
  const columns = new Map<string, { column: number; rank: number }>();
  for (const [field, [best, next]] of findTitledColumns(header.cells)) {
    // A merged header cell repeats its title over columns that are merged too.
    const isAmbiguous =
      next?.rank === best.rank &&
      bodyRows.some(({ cells }) => cells[best.column] !== cells[next.column]);
    if (isAmbiguous)
      throw new ApiError('columns_ambiguous', { first: best.title, second: next.title });
    columns.set(field, best);
  }
  if (columns.get('name')?.rank === FULL_NAME_TITLE_RANK) {
    columns.delete('firstName');
    columns.delete('lastName');
  }
  return columns;
}

/** `sheetLabel` stands for the group in a sheet that has no column for it. */
function extractTable(sheet: Sheet, sheetLabel: string): Table {
  const [header, ...followingRows] = sheet.rows.slice(findHeaderIndex(sheet));
  if (!header) return { rows: [], hasCounterTitle: false };
  const bodyRows = followingRows.filter(({ cells }) => cells.join() !== header.cells.join());
  const columns = selectColumns(header, bodyRows);
  const hasGroupColumn = columns.has('group') || columns.has('service');

  const rows = bodyRows.map(({ line, cells }) => {
    const getCell = (field: Field) =>
      toSingleLine(cells[columns.get(field)?.column ?? -1] ?? '').replace(/^[-–—]+$/, '');
    return {
      sheet: sheetLabel,
      line,
      fullName: [getCell('firstName'), getCell('name'), getCell('lastName')].join(' ').trim(),
      memberNumber: getCell('number'),
      status: getCell('status'),
      hospital: getCell('hospital'),
      service: getCell('service'),
      group: hasGroupColumn ? getCell('group') : sheetLabel,
    };
  });
  return { rows, hasCounterTitle: columns.get('number')?.rank === COUNTER_TITLE_RANK };
}

/** A count starts at 1. It can start again, or continue on the next sheet. */
function hasRowCounter(rows: RegisterRow[]): boolean {
  const numbers = rows
    .filter((row) => row.fullName && row.memberNumber && !isHeading(row))
    .map((row) => Number(latinDigits(row.memberNumber)));
  return numbers.every((number, index) => number === 1 || number - 1 === numbers[index - 1]);
}

/** Returns the rows of `tables`, without the numbers that only count them. */
function joinTables(tables: Table[]): RegisterRow[] {
  const isCounted = hasRowCounter(
    tables.flatMap((table) => (table.hasCounterTitle ? table.rows : [])),
  );
  return tables
    .flatMap(({ rows, hasCounterTitle }) =>
      isCounted && hasCounterTitle ? rows.map((row) => ({ ...row, memberNumber: '' })) : rows,
    )
    .filter((row) => row.fullName || row.memberNumber);
}

/** Reads the members listed in every visible sheet that has a name column. */
export async function readRegisterFile(bytes: Uint8Array): Promise<RegisterFile> {
  const { sheets } = await readSpreadsheet(bytes);
  const listSheets = sheets.filter((sheet) => !sheet.hidden && findHeaderIndex(sheet) >= 0);
  const fileRows = joinTables(
    listSheets.map((sheet) => extractTable(sheet, listSheets.length > 1 ? sheet.name : '')),
  );
  if (fileRows.length === 0) throw new ApiError('register_no_names');
  if (fileRows.length > REGISTER_MAX_ROWS) throw new ApiError('register_too_long');
  const ignoredSheets = sheets.filter((sheet) => !listSheets.includes(sheet));
  return { fileRows, ignoredSheets: ignoredSheets.map((sheet) => sheet.name) };
}

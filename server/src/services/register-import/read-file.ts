import { ApiError } from '@tanawub/shared/api-errors';
import {
  REGISTER_MAX_ROWS,
  type RegisterFile,
  type RegisterRow,
} from '@tanawub/shared/register-import';
import { latinDigits } from '@tanawub/shared/spelling';
import { toSingleLine, type Sheet, type SheetRow } from '../imports/decode/sheet';
import { readSpreadsheet } from '../imports/worker-pool';
import { COUNTER_TITLE_RANK, findTitledColumns, type Field } from './headers';

/** A title and notes can stand above the header. */
const MAX_HEADER_INDEX = 20;

/** Returns the index of the row that names a name column and the most other fields, or -1. */
function findHeaderIndex({ rows }: Sheet): number {
  const fieldCounts = rows.slice(0, MAX_HEADER_INDEX).map(({ cells }) => {
    const columns = findTitledColumns(cells);
    return columns.has('name') ? columns.size : 0;
  });
  return fieldCounts.indexOf(Math.max(1, ...fieldCounts));
}

const countsRows = (rows: SheetRow[], column: number) =>
  rows
    .flatMap(({ cells }) => cells[column] || [])
    .every((cell, index) => Number(latinDigits(cell)) === index + 1);

function selectColumns(header: SheetRow, bodyRows: SheetRow[]): Map<string, number> {
  const columnsByField = new Map<string, number>();
  for (const [field, [best, next]] of findTitledColumns(header.cells)) {
    // A merged header cell repeats its title over columns that are merged too.
    const isAmbiguous =
      next?.rank === best.rank &&
      bodyRows.some(({ cells }) => cells[best.column] !== cells[next.column]);
    if (isAmbiguous)
      throw new ApiError('columns_ambiguous', { first: best.title, second: next.title });
    const isRowCounter =
      field === 'number' && best.rank === COUNTER_TITLE_RANK && countsRows(bodyRows, best.column);
    if (!isRowCounter) columnsByField.set(field, best.column);
  }
  return columnsByField;
}

/** `sheetLabel` stands for the group in a sheet that has no column for it. */
function extractRows(sheet: Sheet, sheetLabel: string): RegisterRow[] {
  const [header, ...followingRows] = sheet.rows.slice(findHeaderIndex(sheet));
  if (!header) return [];
  const bodyRows = followingRows.filter(({ cells }) => cells.join() !== header.cells.join());
  const columns = selectColumns(header, bodyRows);
  const hasGroupColumn = columns.has('group') || columns.has('service');

  const rows = bodyRows.map(({ line, cells }) => {
    const getCell = (field: Field) =>
      toSingleLine(cells[columns.get(field) ?? -1] ?? '').replace(/^[-–—]+$/, '');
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
  return rows.filter((row) => row.fullName || row.memberNumber);
}

/** Reads the members listed in every visible sheet that has a name column. */
export async function readRegisterFile(bytes: Uint8Array): Promise<RegisterFile> {
  const { sheets } = await readSpreadsheet(bytes);
  const listSheets = sheets.filter((sheet) => !sheet.hidden && findHeaderIndex(sheet) >= 0);
  const fileRows = listSheets.flatMap((sheet) =>
    extractRows(sheet, listSheets.length > 1 ? sheet.name : ''),
  );
  if (fileRows.length === 0) throw new ApiError('register_no_names');
  if (fileRows.length > REGISTER_MAX_ROWS) throw new ApiError('register_too_long');
  const ignoredSheets = sheets.filter((sheet) => !listSheets.includes(sheet));
  return { fileRows, ignoredSheets: ignoredSheets.map((sheet) => sheet.name) };
}

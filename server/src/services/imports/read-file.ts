import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '@tanawub/shared/api-errors';
import { IMPORT_MAX_ROWS, type FileRow } from '@tanawub/shared/imports';
import { cellPickerFor, headerScore } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;
/** Longer than any valid value, so a cell that was cut here is always flagged. */
const LONGEST_CELL = 200;
/** The first bytes of .xlsx and .ods files, and of .xls files. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

interface CsvRow {
  line: number;
  cells: string[];
}

function decode(bytes: Buffer): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4)))
    throw new ApiError('file_is_workbook');
  if (bytes.includes(0)) throw new ApiError('file_not_utf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('file_not_utf8');
  }
}

/** Removes what the eye cannot see: direction marks, odd spaces, accents stored apart. */
const tidy = (cell: string) =>
  cell
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LONGEST_CELL);

/** The rows that are not blank, up to `limit` or to the line of a quote that is left open. */
function split(text: string, delimiter: string, limit: number) {
  const rows: CsvRow[] = [];
  let lastLine = 0;
  let openQuoteLine: number | undefined;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      to: limit,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record(cells: string[], { lines }) {
        const line = lines - (cells.join('').split('\n').length - 1);
        const swallowsRows = (cell: string) =>
          cell.includes('\n') && cell.split(delimiter).length > 4;
        if (cells.some(swallowsRows)) openQuoteLine ??= line;
        rows.push({ line, cells: cells.map(tidy) });
        lastLine = lines;
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    openQuoteLine ??= lastLine + 1;
  }
  return { rows, openQuoteLine };
}

/** The delimiter is the one under which some row near the top reads best as a header. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    split(text, delimiter, ROWS_ABOVE_HEADER + 1).rows.map(({ cells }, index) => ({
      delimiter,
      cells,
      index,
      score: headerScore(cells),
    })),
  );
  const [header] = candidates.sort((a, b) => b.score - a.score);
  if (!header) throw new ApiError('file_empty');
  return header;
}

/** Splits a roster file into rows of five cells. It reads no value and drops no row. */
export function readRosterFile(bytes: Buffer): FileRow[] {
  const text = decode(bytes).replace(/\r{1,2}\n|\r/g, '\n');
  const header = findHeader(text);
  const pickCells = cellPickerFor(header.cells);

  const { rows, openQuoteLine } = split(text, header.delimiter, header.index + IMPORT_MAX_ROWS + 2);
  if (openQuoteLine) throw new ApiError('file_bad_quote', { line: openQuoteLine });
  const body = rows.slice(header.index + 1);
  if (body.length > IMPORT_MAX_ROWS) throw new ApiError('file_too_long');

  const tooWide = body.find(({ cells }) => cells.slice(header.cells.length).some(Boolean));
  if (tooWide) throw new ApiError('row_too_wide', { line: tooWide.line });

  // A printed roster repeats its header on each page.
  const headerText = header.cells.join('');
  const shiftRows = body.filter(({ cells }) => ![headerText, ''].includes(cells.join('')));
  if (shiftRows.length === 0) throw new ApiError('file_empty');
  return shiftRows.map(({ line, cells }) => ({ line, ...pickCells(cells) }));
}

import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '@tanawub/shared/api-errors';
import { IMPORT_MAX_ROWS } from '@tanawub/shared/imports';
import { normalizeCell, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 60;
/** Leaves room for titles and repeated headers. */
const MAX_ROW_COUNT = 2 * IMPORT_MAX_ROWS;

function decodeText(bytes: Buffer): string {
  if (bytes.includes(0)) throw new ApiError('file_not_utf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError('file_not_utf8');
  }
}

/** Parses up to `limit` rows that are not blank. Stops at a quote that is not closed. */
function parseRows(text: string, delimiter: string, limit: number) {
  const rows: SheetRow[] = [];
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
      on_record(record: string[], { lines }) {
        const line = lines - (record.join('').split('\n').length - 1);
        // Two stray quotes in one column enclose a whole row's delimiters.
        const enclosesRow = (cell: string) =>
          cell.includes('\n') && cell.split(delimiter).length >= Math.max(record.length, 4);
        if (record.some(enclosesRow)) openQuoteLine ??= line;
        const cells = record.map(normalizeCell);
        if (cells.some(Boolean)) rows.push({ line, cells });
        lastLine = lines;
        return record;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    openQuoteLine ??= lastLine + 1;
  }
  return { rows, openQuoteLine };
}

/** Returns the delimiter that splits the longest run of rows, then the one that gives most cells. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    let [run, longestRun, cellCount] = [0, 0, 0];
    for (const { cells } of parseRows(text, delimiter, SAMPLE_ROW_COUNT).rows) {
      run = cells.length > 1 ? run + 1 : 0;
      longestRun = Math.max(longestRun, run);
      cellCount += cells.length;
    }
    return { delimiter, longestRun, cellCount };
  });
  candidates.sort((a, b) => b.longestRun - a.longestRun || b.cellCount - a.cellCount);
  return candidates[0]?.delimiter ?? ',';
}

export function decodeCsv(bytes: Buffer): Sheet {
  const text = decodeText(bytes)
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(/^sep=.\n/, '\n')
    // csv-parse builds an Error for each row of another width, even a blank one that it then skips.
    .replace(/^[,;\t| "]+$/gm, (line) => (line.replaceAll('""', '').includes('"') ? line : ''));
  const { rows, openQuoteLine } = parseRows(text, detectDelimiter(text), MAX_ROW_COUNT + 1);
  if (openQuoteLine) throw new ApiError('file_bad_quote', { line: openQuoteLine });
  if (rows.length > MAX_ROW_COUNT) throw new ApiError('file_too_long');
  return { name: '', hidden: false, rows };
}

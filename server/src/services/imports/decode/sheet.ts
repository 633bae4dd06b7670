/** Longer than any valid value, so a cell that was truncated here is always flagged. */
const MAX_CELL_LENGTH = 400;

export interface SheetRow {
  /** The row's number in the file, from 1. */
  line: number;
  /** Indexed by column. Typed values are `2027-03-14`, `20:00` or `2027-03-14 20:00`. */
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  hidden: boolean;
  /** The rows that are not blank. */
  rows: SheetRow[];
}

export interface Spreadsheet {
  format: 'csv' | 'workbook';
  /** The sheets that are not blank. */
  sheets: Sheet[];
}

/** Removes direction marks and redundant whitespace, and composes accents. Keeps line breaks. */
export function normalizeCell(text: string): string {
  return text
    .trim()
    .slice(0, 10 * MAX_CELL_LENGTH)
    .normalize()
    .replace(/[\p{Cf}\0]/gu, '')
    .replace(/\s+/g, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .slice(0, MAX_CELL_LENGTH)
    .trim();
}

export const toSingleLine = (cell: string) => cell.replaceAll('\n', ' ');

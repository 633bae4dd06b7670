import type { SheetRow } from '../decode/sheet';
import { containsDates, getDistinct, isDate, isMostly } from './cells';
import { findTitledColumns } from './headers';

const hasSeveralTexts = ({ cells }: SheetRow) => getDistinct(cells).length > 1;

/**
 * If each date of a list is alone in a row above its shifts, returns the list with its dates in a
 * new first column. Returns any other `rows` unchanged.
 */
export function flattenDateHeadings(rows: SheetRow[]): SheetRow[] {
  const headings = new Set(rows.filter((row) => !hasSeveralTexts(row) && row.cells.some(isDate)));
  if (headings.size < 2) return rows;
  const body = rows
    .slice(rows.findIndex((row) => headings.has(row)))
    .filter((row) => !headings.has(row));
  if (containsDates(body)) return rows;

  const hasSeveralColumns = isMostly(body, hasSeveralTexts);
  const isShiftRow = (row: SheetRow) =>
    hasSeveralTexts(row) ? findTitledColumns(row.cells).size < 2 : !hasSeveralColumns;
  const flattened: SheetRow[] = [];
  let date = '';
  for (const row of rows) {
    if (headings.has(row)) date = row.cells.find(Boolean) ?? '';
    else flattened.push({ ...row, cells: [isShiftRow(row) ? date : '', ...row.cells] });
  }
  return flattened;
}

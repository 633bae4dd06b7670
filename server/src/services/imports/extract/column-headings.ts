import type { SheetRow } from '../decode/sheet';
import { getCell, getDistinct, joinDistinct } from './cells';
import { getTitleField, getTitleMeaning, ROLE_TITLE_RANK } from './headers';
import { findTitleMonth } from './title-months';

const MAX_HEADER_ROWS = 3;
const MAX_GROUP_HEADER_WORDS = 3;

/** Returns the header rows among `rowsAbove`, top first, without the titles above them. */
export function findHeaderRows(rowsAbove: SheetRow[], dateColumn: number): SheetRow[] {
  const headerRows: SheetRow[] = [];
  for (const row of rowsAbove.toReversed()) {
    const texts = getDistinct(row.cells);
    const [below] = headerRows;
    // An Arabic table on a left-to-right sheet has its posts before its dates.
    const hasPostsFirst = below?.cells
      .slice(dateColumn + 1)
      .every((cell) => getTitleField(cell) === 'date');
    const leadingTexts = getDistinct(
      hasPostsFirst ? row.cells.slice(dateColumn) : row.cells.slice(0, dateColumn + 1),
    );
    if (!below) {
      if (texts.length > 1 || leadingTexts.length === 0) headerRows.push(row);
      continue;
    }
    const hasDateTitle = leadingTexts.some((text) => getTitleField(text));
    const isTitle =
      leadingTexts.length > 0 ||
      findTitleMonth(texts) ||
      (texts.length === 1 && joinDistinct(texts).split(' ').length > MAX_GROUP_HEADER_WORDS);
    if (row.line !== below.line - 1 || (isTitle && !hasDateTitle)) break;
    if (headerRows.unshift(row) === MAX_HEADER_ROWS) break;
  }
  return headerRows;
}

/** Returns each column's header cells. Saving as CSV leaves a merged header in its first cell only. */
export function readHeadings(headerRows: SheetRow[], columns: number[]): Map<number, string[]> {
  const headings = new Map<number, string[]>();
  const hasSubheading = (column: number, depth: number) =>
    headerRows.slice(depth + 1).some((row) => getCell(row, column));
  const hasMergedCells = headerRows.map(({ cells }) =>
    cells.some((cell, column) => cell && cell === cells[column + 1]),
  );
  for (const column of columns) {
    const cells = headerRows.map((row, depth) => {
      const continuesGroup =
        !hasMergedCells[depth] && hasSubheading(column, depth) && hasSubheading(column - 1, depth);
      return getCell(row, column) || (continuesGroup && headings.get(column - 1)?.[depth]) || '';
    });
    headings.set(column, cells);
  }
  return headings;
}

/** Leaves out a subheading such as "Nom", which says nothing about the post. */
export function getPost(headings: string[]): string {
  const meaning = getTitleMeaning(headings.at(-1) ?? '');
  const endsWithNameTitle = meaning?.field === 'memberName' && meaning.rank < ROLE_TITLE_RANK;
  return (endsWithNameTitle && joinDistinct(headings.slice(0, -1))) || joinDistinct(headings);
}

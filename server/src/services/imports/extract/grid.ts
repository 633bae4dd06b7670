import { groupBy } from '@tanawub/shared/collections';
import type { FileRow, Layout } from '@tanawub/shared/imports';
import { toSingleLine } from '../decode/sheet';
import { isCommentTitle } from '../label-text';
import { memoize } from '../memoize';
import { isPlaceholder, splitNames } from '../name-text';
import { getDistinct, isMostly, isNumeric, isPeriod, joinDistinct, measureFraction } from './cells';
import { getTitleField } from './headers';
import type { RegisterIndex } from './register-index';
import type { Extraction, Grid, GridCell } from './types';

const isNameTitle = (title = '') =>
  ['memberName', 'firstName'].includes(getTitleField(title) ?? '');

/** Removes the rows and columns that hold only numbers, unless the grid's codes are numbers. */
function removeTotals(grid: Grid, { hasKnownName }: RegisterIndex): Grid {
  const hasNumericCodes = measureFraction(grid.cells, ({ text }) => isNumeric(text)) > 0.8;
  const totals = [...groupBy(grid.cells, ({ post }) => post)]
    .filter(([, cells]) => cells.every(({ text }) => isNumeric(text)))
    .map(([post]) => post)
    .filter((post) => (hasNumericCodes ? isCommentTitle(post) : !hasKnownName(post)));
  return {
    ...grid,
    cells: grid.cells.filter(({ post }) => !totals.includes(post)),
    ignored: [...totals, ...grid.ignored],
  };
}

/** Returns the function that takes a name from headings that also hold a grade or a number. */
function createNameReader({ cells, headingTitles }: Grid, { hasKnownName }: RegisterIndex) {
  const allHeadings = [...new Set(cells.map(({ headings }) => headings))];
  const depth = allHeadings.reduce((most, { length }) => Math.max(most, length), 0);
  const positions = Array.from({ length: depth }, (_, index) => ({
    index,
    texts: getDistinct(allHeadings.map((headings) => headings[index] ?? '')),
  })).filter(({ texts }) => !isMostly(texts, isNumeric));

  const namePositions =
    [
      positions.filter(({ index }) => isNameTitle(headingTitles[index])),
      positions.filter(({ texts }) => isMostly(texts, hasKnownName)),
      positions.toSorted((a, b) => b.texts.length - a.texts.length).slice(0, 1),
    ].find(({ length }) => length > 0) ?? [];
  return ({ headings }: GridCell) =>
    joinDistinct(namePositions.map(({ index }) => headings[index] ?? ''));
}

/** True if the cells are codes and the headings are names, rather than names under posts. */
function hasCodeCells({ cells, headingTitles }: Grid, { hasKnownName }: RegisterIndex): boolean {
  const texts = cells.map(({ text }) => text);
  const posts = getDistinct(cells.map(({ post }) => post));
  // Several people share a code on one day, whereas a person seldom has several posts.
  const repeatedFraction =
    1 - new Set(cells.map(({ date, text }) => `${date}|${text}`)).size / cells.length;
  const codeScore =
    3 * measureFraction(posts, hasKnownName) +
    measureFraction(texts, (text) => text.length < 2 || isPeriod(text) || isPlaceholder(text)) +
    repeatedFraction +
    (headingTitles.some((title) => isNameTitle(title)) ? 1 : 0);
  const nameScore = 3 * measureFraction(texts, hasKnownName) + 2 * measureFraction(posts, isPeriod);
  return codeScore > nameScore + 0.5;
}

function createEntry(cell: GridCell, memberName: string, label: string): FileRow {
  return {
    line: 1,
    cell: cell.reference,
    date: cell.date,
    endDate: cell.endDate,
    start: '',
    end: '',
    location: '',
    memberName: toSingleLine(memberName),
    label: joinDistinct([label, cell.period]),
  };
}

/** Numbers the entries. A cell merged within one post and one date counts once. */
function numberEntries(entries: FileRow[]): FileRow[] {
  const isRepeated = (entry: FileRow, previous?: FileRow) =>
    (['date', 'memberName', 'label'] as const).every((key) => entry[key] === previous?.[key]);
  return entries
    .filter((entry, index) => !isRepeated(entry, entries[index - 1]))
    .map((entry, index) => ({ ...entry, line: index + 1 }));
}

/** Reads a grid in both ways: with names in its cells, and with codes in its cells. */
export function extractGrid(
  scanned: Grid,
  layouts: { nameCells: Layout; codeCells: Layout },
  register: RegisterIndex,
): Extraction[] {
  const grid = removeTotals(scanned, register);
  const { cells, month, ignored } = grid;
  const readName = createNameReader(grid, register);
  const getNames = memoize((text) => splitNames(text, register.areDifferentPeople));
  const isComment = memoize(isCommentTitle);
  const isCodeGrid = hasCodeCells(grid, register);

  const createExtraction = (layout: Layout, isLikely: boolean, entries: FileRow[]) => ({
    layout,
    entries: numberEntries(entries),
    month,
    ignored,
    confidence: grid.confidence * (isLikely ? 1 : 0.05),
  });
  const readNameCell = (cell: GridCell) =>
    (isComment(cell.post) ? [cell.text] : getNames(cell.text)).map((name) =>
      createEntry(cell, name, cell.post),
    );
  const readCodeCell = (cell: GridCell) =>
    isComment(cell.post) ? readNameCell(cell) : createEntry(cell, readName(cell), cell.text);

  return [
    createExtraction(layouts.nameCells, !isCodeGrid, cells.flatMap(readNameCell)),
    createExtraction(layouts.codeCells, isCodeGrid, cells.flatMap(readCodeCell)),
  ];
}

import { groupBy } from '@tanawub/shared/collections';
import type { FileRow, Layout } from '@tanawub/shared/imports';
import { toSingleLine } from '../decode/sheet';
import { hasOnlyCommentWords, isCommentTitle } from '../label-text';
import { memoize } from '../memoize';
import { isPlaceholder } from '../name-text';
import { getDistinct, isMostly, isNumeric, isPeriod, joinDistinct, measureFraction } from './cells';
import { getTitleField } from './headers';
import { createNameSplitter } from './name-cells';
import type { RegisterIndex } from './register-index';
import type { Extraction, Grid, GridCell } from './types';

const isNameTitle = (title = '') =>
  ['memberName', 'firstName'].includes(getTitleField(title) ?? '');

/** Removes the rows and columns that hold only numbers, unless those numbers are codes. */
function removeTotals(grid: Grid, { hasKnownName }: RegisterIndex): Grid {
  const hasNumericCodes = measureFraction(grid.cells, ({ text }) => isNumeric(text)) > 0.8;
  const cellsByPost = [...groupBy(grid.cells, ({ post }) => post)];
  const numericPosts = cellsByPost.filter(
    ([post, cells]) => !hasKnownName(post) && cells.every(({ text }) => isNumeric(text)),
  );
  const codes = new Set(
    cellsByPost
      .filter((entry) => !numericPosts.includes(entry))
      .flatMap(([, cells]) => cells.map(({ text }) => text)),
  );
  const areCodes = (cells: GridCell[]) =>
    hasNumericCodes || cells.every(({ text }) => codes.has(text));
  const totals = numericPosts
    .filter(([post, cells]) => isCommentTitle(post) || !areCodes(cells))
    .map(([post]) => post);
  return {
    ...grid,
    cells: grid.cells.filter(({ post }) => !totals.includes(post)),
    ignored: [...totals, ...grid.ignored],
  };
}

/** Finds the rows and columns of comments. "Observation" above members' names is a ward. */
function findCommentPosts({ cells }: Grid, { fitsOneMember }: RegisterIndex): Set<string> {
  return new Set(
    [...groupBy(cells, ({ post }) => post)]
      .filter(([post]) => hasOnlyCommentWords(post))
      .filter(([, postCells]) => !isMostly(postCells, ({ text }) => fitsOneMember(text)))
      .map(([post]) => post),
  );
}

/** Returns the function that reads a name and its period from headings, which can also hold a grade. */
function createHeadingReader({ cells, headingTitles }: Grid, { hasKnownName }: RegisterIndex) {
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
  const periodPositions = positions.filter(
    (position) => !namePositions.includes(position) && isMostly(position.texts, isPeriod),
  );
  return ({ headings }: GridCell) => ({
    name: joinDistinct(namePositions.map(({ index }) => headings[index] ?? '')),
    period: joinDistinct(periodPositions.map(({ index }) => headings[index] ?? '')),
  });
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
  const readHeadings = createHeadingReader(grid, register);
  const getNames = createNameSplitter(
    cells.map(({ text }) => text),
    register,
  );
  const commentPosts = findCommentPosts(grid, register);
  const hasCommentTitle = memoize(isCommentTitle);
  const isCodeGrid = hasCodeCells(grid, register);

  const createExtraction = (layout: Layout, isLikely: boolean, entries: FileRow[]) => ({
    layout,
    entries: numberEntries(entries),
    month,
    ignored,
    confidence: grid.confidence * (isLikely ? 1 : 0.05),
  });
  const readComment = (cell: GridCell): FileRow => ({
    ...createEntry(cell, cell.text, cell.post),
    isComment: true,
  });
  const readNameCell = (cell: GridCell) =>
    commentPosts.has(cell.post)
      ? readComment(cell)
      : getNames(cell.text).map((name) => createEntry(cell, name, cell.post));
  function readCodeCell(cell: GridCell): FileRow {
    if (hasCommentTitle(cell.post)) return readComment(cell);
    const { name, period } = readHeadings(cell);
    return createEntry(cell, name, joinDistinct([cell.text, period]));
  }

  return [
    createExtraction(layouts.nameCells, !isCodeGrid, cells.flatMap(readNameCell)),
    createExtraction(layouts.codeCells, isCodeGrid, cells.map(readCodeCell)),
  ];
}

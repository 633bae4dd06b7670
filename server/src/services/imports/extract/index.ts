import { ApiError, isApiError } from '@tanawub/shared/api-errors';
import {
  IMPORT_MAX_CELL_LENGTH,
  IMPORT_MAX_ROWS,
  layouts,
  type FileRow,
  type ImportSource,
  type ReadOptions,
} from '@tanawub/shared/imports';
import type { Sheet, SheetRow, Spreadsheet } from '../decode/sheet';
import { findTemplate, getTemplateSignature, type TemplateSignature } from '../templates';
import { containsDates, getDistinct } from './cells';
import { scanDatesAcross } from './dates-across';
import { scanDatesDown } from './dates-down';
import { extractGrid } from './grid';
import { findTitledColumns } from './headers';
import { extractList } from './list';
import { createRegisterIndex } from './register-index';
import { pickBestSheet } from './sheet-ranking';
import type { Extraction, ExtractionContext } from './types';

export interface ExtractionOptions extends ReadOptions {
  memberNames: string[];
  templates: TemplateSignature[];
  today: string;
}

export interface RosterFile {
  fileRows: FileRow[];
  source: ImportSource;
}

const EMPTY_MARK = /^[-‐‑–—−_./\s]+$/;

function clearEmptyMarks(rows: SheetRow[]): SheetRow[] {
  return rows
    .map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.replace(EMPTY_MARK, '')) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Reads `sheet` in every layout that gives an entry, best fit first. */
function extractSheet(sheet: Sheet, context: ExtractionContext): Extraction[] {
  const rows = clearEmptyMarks(sheet.rows);
  const list = extractList(rows, context);
  if (list?.isDefinite && list.entries.length > 0) return [list];

  const downLayouts = { nameCells: 'dates-by-posts', codeCells: 'dates-by-names' } as const;
  const acrossLayouts = { nameCells: 'posts-by-dates', codeCells: 'names-by-days' } as const;
  const extractions = [
    list ?? [],
    extractGrid(scanDatesDown(rows, context), downLayouts, context.register),
    extractGrid(scanDatesAcross(rows, context), acrossLayouts, context.register),
  ].flat();

  // A layout that finds few of the sheet's dates has read a title or a note as the table.
  const dateCounts = extractions.map(
    ({ entries }) =>
      getDistinct(entries.map(({ date }) => date)).filter((date) => /\p{N}/u.test(date)).length,
  );
  const getCoverage = (index: number) =>
    Math.min(1, (2 * (dateCounts[index] ?? 0) + 1) / (Math.max(...dateCounts) + 1));
  return extractions
    .map((each, index) => ({ ...each, confidence: each.confidence * getCoverage(index) }))
    .filter(({ entries }) => entries.length > 0)
    .sort((a, b) => b.confidence - a.confidence);
}

/** Names what a sheet without entries lacks. */
function explainNoEntries(sheets: Sheet[]): ApiError {
  const rows = sheets.flatMap((sheet) => sheet.rows);
  if (findTitledColumns(rows.at(-1)?.cells ?? []).size > 1) return new ApiError('file_empty');
  return new ApiError(containsDates(rows) ? 'file_no_names' : 'file_no_dates');
}

/** Gives each entry its own `line`, which identifies it in the officer's choices. */
function toFileRows({ layout, entries }: Extraction): FileRow[] {
  let lastLine = entries.at(-1)?.line ?? 0;
  return entries.map((entry, index) => ({
    ...entry,
    ...(entry.line === entries[index - 1]?.line && { line: ++lastLine, cell: String(entry.line) }),
    date: entry.date.slice(0, IMPORT_MAX_CELL_LENGTH),
    memberName: entry.memberName.slice(0, IMPORT_MAX_CELL_LENGTH),
    label: entry.label?.slice(0, IMPORT_MAX_CELL_LENGTH),
    layout: layout === 'list' ? undefined : layout,
  }));
}

/** Picks the sheet and the layout that fit best, unless `options` names them. */
export function extractRoster(spreadsheet: Spreadsheet, options: ExtractionOptions): RosterFile {
  const { format, sheets } = spreadsheet;
  const register = createRegisterIndex(options.memberNames);
  const visibleSheets = sheets.some(({ hidden }) => !hidden)
    ? sheets.filter(({ hidden }) => !hidden)
    : sheets;
  const chosenSheets = sheets.filter(({ name }) => name === options.sheet);
  const candidates = chosenSheets.length > 0 ? chosenSheets : visibleSheets;
  const errors: ApiError[] = [];

  const isRemembered = ({ layout, entries }: Extraction) => {
    const { labelKeys } = getTemplateSignature(entries);
    return labelKeys.some(Boolean) && findTemplate(options.templates, { layout, labelKeys });
  };
  const results = candidates.flatMap((sheet) => {
    const context = { ...options, register, sheetName: sheet.name, isCsv: format === 'csv' };
    try {
      const extractions = extractSheet(sheet, context);
      const best =
        extractions.find(({ layout }) => layout === options.layout) ??
        extractions.find(isRemembered) ??
        extractions[0];
      if (!best) return [];
      return { sheet, extractions, best };
    } catch (error) {
      if (!isApiError(error)) throw error;
      errors.push(error);
      return [];
    }
  });

  const result = pickBestSheet(results, register, options.today);
  if (!result) throw errors[0] ?? explainNoEntries(candidates);

  const { sheet, extractions, best } = result;
  if (best.entries.length > IMPORT_MAX_ROWS) throw new ApiError('file_too_long');
  return {
    fileRows: toFileRows(best),
    source: {
      format,
      sheets: visibleSheets.map(({ name }) => name),
      sheet: sheet.name,
      layouts: layouts.filter((layout) => extractions.some((each) => each.layout === layout)),
      layout: best.layout,
      needsMonth: Boolean(best.month),
      month: best.month?.value,
      ignored: getDistinct(best.ignored).slice(0, 50),
    },
  };
}

import { utils } from '@e965/xlsx';
import { groupBy } from '@tanawub/shared/collections';
import { latinDigits } from '@tanawub/shared/spelling';
import { parseDateParts, readDate } from '../dates';
import { toSingleLine, type SheetRow } from '../decode/sheet';
import { hasPeriodWord, parseLabel } from '../label-text';

const MAX_SAMPLE_SIZE = 150;

export const getCell = (row: SheetRow | undefined, column: number | undefined) =>
  row?.cells[column ?? -1] ?? '';

export const getColumnName = (column: number) => utils.encode_col(column);

export const getDistinct = (texts: string[]) => [...new Set(texts.filter(Boolean))];

export const joinDistinct = (texts: string[]) => toSingleLine(getDistinct(texts).join(' '));

/** Returns the fraction of `items` that match, from an even sample if they are many. */
export function measureFraction<Item>(items: Item[], matches: (item: Item) => unknown): number {
  const step = Math.ceil(items.length / MAX_SAMPLE_SIZE);
  const sample = items.filter((_, index) => index % step === 0);
  const matching = [...groupBy(sample, (item) => item)].flatMap(([item, copies]) =>
    matches(item) ? copies : [],
  );
  return matching.length / (sample.length || 1);
}

export const isMostly = <Item>(items: Item[], matches: (item: Item) => unknown) =>
  measureFraction(items, matches) > 0.6;

/** Returns the filled cells of each column that has any, in column order. */
export function collectColumns(rows: SheetRow[]): Map<number, string[]> {
  const columns: string[][] = [];
  for (const { cells } of rows)
    for (const [column, cell] of cells.entries()) if (cell) (columns[column] ??= []).push(cell);
  return new Map(columns.flatMap((cells, column) => [[column, cells] as const]));
}

export const isNumeric = (cell: string) => /^[\d\s.,+%]+$/.test(latinDigits(cell));

export const isPeriod = (cell: string) => hasPeriodWord(cell) || Boolean(parseLabel(cell).hours);

/** True for a date with or without its year, and for a weekday with a day number. */
export function isDate(cell: string): boolean {
  const parts = /\p{N}/u.test(cell) && parseDateParts(cell);
  if (!parts) return false;
  const readings = readDate(cell);
  if (readings['day-first'] ?? readings['month-first']) return true;
  const numbers = parts.numbers.map(Number);
  if (numbers.some((number) => number < 1 || number > 31)) return false;
  if (numbers.length === 1) return /\p{L}{2}/u.test(cell);
  // "1.5" is a decimal number, and "9-5" is a range of hours.
  return numbers.length === 2 && Math.min(...numbers) <= 12 && /\/|\.\d[\d.]/.test(cell);
}

/** A weekday's initial can precede it. "J1" is also a code, so only a sequence makes these dates. */
const readDayNumber = (cell: string) =>
  Number(/^(?:\p{L}\.?\s?)?(0?[1-9]|[12]\d|3[01])$/u.exec(latinDigits(cell))?.[1] ?? 0);

export const isDayNumber = (cell: string) => readDayNumber(cell) > 0;

/** True for bare numbers that count days, unlike a row of totals. */
export function isDaySequence(cells: string[]): boolean {
  const days = cells.filter(isDayNumber).map(readDayNumber);
  const steps = days.slice(1).flatMap((day, index) => day - (days[index] ?? 0) || []);
  return (
    steps.length >= 2 &&
    new Set(days).size > Math.max(2, Math.min(steps.length / 2, 14)) &&
    isMostly(cells, isDayNumber) &&
    isMostly(steps, (step) => step === 1 || step < -25)
  );
}

/** True if `rows` contain a date, or a row or a column of day numbers. */
export function containsDates(rows: SheetRow[]): boolean {
  return [...rows.map(({ cells }) => cells), ...collectColumns(rows).values()].some(
    (cells) => cells.some(isDate) || isDaySequence(cells),
  );
}

/** True for weekday names. "Sam" and codes such as J and M look alike, but vary less. */
export function areWeekdays(cells: string[]): boolean {
  const isWeekday = (cell: string) => {
    const parts = /\p{L}/u.test(cell) && parseDateParts(cell, true);
    return parts && parts.numbers.length === 0 && !parts.month;
  };
  const distinct = getDistinct(cells);
  const minLength = distinct.length >= 4 ? 1 : distinct.length >= 2 ? 3 : 5;
  return measureFraction(cells, (cell) => cell.length >= minLength && isWeekday(cell)) > 0.8;
}

export function isMonthName(cell: string): boolean {
  const parts = parseDateParts(cell);
  return Boolean(parts?.month && parts.numbers.every((number) => number.length === 4));
}

import { groupBy } from '@tanawub/shared/collections';
import { getMonth, plusMonths } from '@tanawub/shared/time';
import { getWeekday, parseDateParts } from '../dates';
import { toSingleLine } from '../decode/sheet';
import { memoize } from '../memoize';
import { isMostly } from './cells';
import { expandDayRanges } from './day-ranges';
import { findTitleMonth, findTitleYear, type TitleMonth } from './title-months';
import type { AssumedMonth, DateCell, ExtractionContext } from './types';

/** A date without a year. */
interface PartialDate {
  cell: DateCell;
  day: number;
  month?: number;
  weekday?: number;
  /** The number of months since the first date of its section. */
  offset: number;
}

/** The dates under one title. */
interface Section {
  title?: TitleMonth;
  dates: PartialDate[];
}

/** Months from today, nearest first. Only a weekday can confirm one beyond the first six. */
const MONTH_DISTANCES = [0, 1, -1, 2, 3, -2, 4, -3, 5, -4, 6, -5, 7, -6, 8, 9, 10, 11, 12];
const NEAR_MONTH_COUNT = 6;

const formatDate = (firstMonth: string, { offset, day }: PartialDate) =>
  `${plusMonths(firstMonth, offset)}-${String(day).padStart(2, '0')}`;

function parsePartialDates(cells: DateCell[]): Map<DateCell, PartialDate> {
  const texts = [...new Set(cells.map(({ text }) => text))];
  const hasWeekdays = texts.some((text) => parseDateParts(text)?.weekday !== undefined);
  const parseParts = memoize((text) => parseDateParts(text, hasWeekdays));

  // In "01/03, 02/03" the month is the number that stays within 12 and varies least.
  const pairs = texts.map((text) => parseParts(text)?.numbers).filter((n) => n?.length === 2);
  const countValues = (index: number) => {
    const values = pairs.map((numbers) => Number(numbers?.[index]));
    return values.some((value) => value > 12) ? Infinity : new Set(values).size;
  };
  const isMonthFirst = countValues(0) < countValues(1);

  const partialDates = new Map<DateCell, PartialDate>();
  for (const cell of cells) {
    const parts = parseParts(cell.text);
    if (!parts || parts.numbers.length > (parts.month ? 1 : 2)) continue;
    const numbers = parts.numbers.map(Number);
    const [day, month = parts.month] = isMonthFirst ? numbers.toReversed() : numbers;
    if (!day || day > 31 || (month ?? 1) > 12) continue;
    const weekday = parts.weekday ?? parseDateParts(cell.weekday, true)?.weekday;
    partialDates.set(cell, { cell, day, month, weekday, offset: 0 });
  }
  return partialDates;
}

/** Day numbers that restart begin the next month, unless a second table repeats the days. */
function assignOffsets({ title, dates }: Section): void {
  const runs: PartialDate[][] = [];
  for (const [index, date] of dates.entries()) {
    const previous = dates[index - 1];
    const continuesRun =
      previous &&
      (date.month && previous.month ? date.month === previous.month : date.day > previous.day - 15);
    if (continuesRun) runs.at(-1)?.push(date);
    else runs.push([date]);
  }

  let offset = 0;
  for (const [index, run] of runs.entries()) {
    const previousRun = runs[index - 1] ?? [];
    const [month, previousMonth] = [run[0]?.month, previousRun[0]?.month];
    const reachesMidMonth = (days: PartialDate[]) => days.some(({ day }) => day > 7 && day < 22);
    const repeatsDays =
      Boolean(run[0]?.cell.titles.length) &&
      [run, previousRun].every(reachesMidMonth) &&
      (run.at(-1)?.day ?? 0) >= (previousRun[0]?.day ?? 0);
    if (month && previousMonth) offset += ((month - previousMonth + 18) % 12) - 6;
    else if (index > 0 && (title?.startsRange || !repeatsDays)) offset += 1;
    for (const date of run) date.offset = offset;
  }
}

/** Returns the offset of the month that the title names: a grid can start with a few earlier days. */
function getTitleOffset({ title, dates }: Section): number {
  const namedDate = dates.find(({ month }) => month && month === title?.month);
  if (namedDate) return namedDate.offset;
  if (title?.startsRange || title?.day || dates[0]?.month) return 0;
  const runs = [...groupBy(dates, ({ offset }) => offset)];
  return runs.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? 0;
}

/** Returns the year and month at `titleOffset`. A missing year is the one nearest to `origin`. */
function resolveMonth({ title, dates }: Section, titleOffset: number, origin: string) {
  const month = dates.find(({ offset }) => offset === titleOffset)?.month ?? title?.month;
  if (!month) return undefined;
  const suffix = `-${String(month).padStart(2, '0')}`;
  if (title?.year) return title.year + suffix;

  const candidates = MONTH_DISTANCES.map((distance) => plusMonths(origin, distance));
  const withWeekday = dates.filter(({ weekday }) => weekday !== undefined);
  const fitsWeekdays = (candidate: string) =>
    isMostly(
      withWeekday,
      (date) => getWeekday(formatDate(plusMonths(candidate, -titleOffset), date)) === date.weekday,
    );
  return candidates.find(
    (candidate, index) =>
      candidate.endsWith(suffix) &&
      (withWeekday.length > 0 ? fitsWeekdays(candidate) : index < NEAR_MONTH_COUNT),
  );
}

/** A title's whole date gives the month of a day number only if it is that day, and not a signing date. */
function findMonthOfDate(titles: string[], date?: PartialDate) {
  const isAboutDate = (title: string) => {
    const day = findTitleMonth([title])?.day;
    return !day || !date || date.month || day === date.day;
  };
  return findTitleMonth(titles.filter(isAboutDate));
}

/** Finds the month of the first dates. A title that contradicts the sheet's name gives none. */
function findFirstTitle(titles: string[], sheetName: string, firstDate?: PartialDate) {
  const [fromTitles, fromName] = [titles, [sheetName]].map((texts) =>
    findMonthOfDate(texts, firstDate),
  );
  const preferred = fromTitles?.day ? (fromName ?? fromTitles) : (fromTitles ?? fromName);
  const isContradicted = fromName && !preferred?.startsRange && preferred?.month !== fromName.month;
  const title = isContradicted ? undefined : preferred;
  const month = title?.month ?? firstDate?.month;
  if (!month) return undefined;
  const year = title?.year ?? findTitleYear([...titles, sheetName]);
  return { startsRange: false, ...title, month, year };
}

/**
 * Completes the dates of `axisCells` that lack a month or a year, from the titles, the sheet's name or
 * the officer's choice. Each date keeps its weekday, which the planner checks.
 */
export function completeDates(axisCells: DateCell[], context: ExtractionContext) {
  const ranges = expandDayRanges(axisCells);
  const listDays = (cell: DateCell) => ranges.get(cell) ?? [cell];
  const cells = axisCells.flatMap(listDays);
  const partialDates = parsePartialDates(cells);
  const sections: Section[] = [];
  for (const cell of cells) {
    const date = partialDates.get(cell);
    const section = sections.at(-1);
    const title = section
      ? findMonthOfDate(cell.titles, date)
      : findFirstTitle(cell.titles, context.sheetName, date);
    if (!section || (title && title.month !== section.title?.month))
      sections.push({ title, dates: [] });
    if (date) sections.at(-1)?.dates.push(date);
  }

  const completed = new Map<DateCell, string>();
  let month: AssumedMonth;
  let origin = getMonth(context.today);
  for (const section of sections.filter(({ dates }) => dates.length > 0)) {
    assignOffsets(section);
    const titleOffset = getTitleOffset(section);
    const value = (month ? undefined : context.month) ?? resolveMonth(section, titleOffset, origin);
    month ??= { value };
    if (!value) break;
    origin = value;
    for (const date of section.dates) {
      const weekday = date.month ? '' : date.cell.text.replace(/\p{N}+(er|st|nd|rd|th)?/gu, '');
      completed.set(
        date.cell,
        `${weekday.trim()} ${formatDate(plusMonths(value, -titleOffset), date)}`,
      );
    }
  }

  function getDate(cell: DateCell): string {
    const text = completed.get(cell) ?? cell.text;
    const withWeekday = `${cell.weekday} ${text.trim()}`;
    return toSingleLine(cell.weekday && parseDateParts(withWeekday) ? withWeekday : text).trim();
  }

  return { getDates: (cell: DateCell) => listDays(cell).map(getDate), month };
}

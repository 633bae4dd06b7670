import { groupBy } from '@tanawub/shared/collections';
import { transposeDate, type DateOrder, type RowProblem } from '@tanawub/shared/imports';
import { DAY, getMonth } from '@tanawub/shared/time';
import { detectDateOrder, getWeekday, readDate } from './dates';
import type { InputRow } from './input-rows';
import { memoize } from './memoize';

const MAX_GAP_IN_CLUSTER_DAYS = 120;
/** A year less a month: the least by which a mistyped year sets a row apart in a monthly file. */
const YEAR_GAP_DAYS = 335;
const MIN_FULL_MONTH_DATES = 14;

export const countDays = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Finds the dates that seem to have a mistyped year. Of two equal groups, the one near `today` is right. */
function findDistantDates(dates: string[], today: string): Set<string> {
  const clusters: [string, ...string[]][] = [];
  for (const date of dates.toSorted()) {
    const cluster = clusters.at(-1);
    if (cluster && countDays(cluster.at(-1) ?? date, date) <= MAX_GAP_IN_CLUSTER_DAYS)
      cluster.push(date);
    else clusters.push([date]);
  }
  const measureDistance = ([first]: [string, ...string[]]) => Math.abs(countDays(today, first));
  const [main = [], ...others] = clusters.sort(
    (a, b) => b.length - a.length || measureDistance(a) - measureDistance(b),
  );
  const [first = '', last = ''] = [main.at(0), main.at(-1)];
  const isInsideInAnotherYear = (date: string) =>
    [first, last].some((bound) => {
      const moved = bound.slice(0, 4) + date.slice(4);
      return moved >= first && moved <= last;
    });
  const isYearAway = (date: string) =>
    Math.max(countDays(last, date), countDays(date, first)) >= YEAR_GAP_DAYS;
  return new Set(others.flat().filter((date) => isYearAway(date) || isInsideInAnotherYear(date)));
}

/** Finds the dates that are alone in their month, and would be in the file's month if transposed. */
function findTransposedDates(dates: string[]): Set<string> {
  const distinct = new Set(dates);
  const months = [...groupBy(distinct, getMonth)];
  const mainMonth = months.find(([, { length }]) => length > Math.max(2, distinct.size / 2))?.[0];
  const loneDates = months.flatMap(([, group]) => (group.length === 1 ? group : []));
  return new Set(loneDates.filter((date) => getMonth(transposeDate(date)) === mainMonth));
}

/** Returns the functions that read a file's dates, all in one order. */
export function createDateReader(
  rows: InputRow[],
  chosenOrder: DateOrder | undefined,
  today: string,
) {
  const getText = ({ fileRow, choice }: InputRow) => choice.date ?? fileRow.date;
  const getReadings = memoize(readDate);
  const texts = new Set(
    rows.flatMap((row) => [getText(row), row.choice.endDate ?? row.fileRow.endDate ?? '']),
  );
  const detected = detectDateOrder([...texts].map(getReadings));
  const order = detected.isCertain ? detected.order : (chosenOrder ?? detected.order);

  const readText = memoize((text): { date?: string; readings?: [string, string] } => {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = getReadings(text);
    const isAmbiguous = !detected.isCertain && dayFirst && monthFirst && dayFirst !== monthFirst;
    const readings: [string, string] | undefined = isAmbiguous ? [dayFirst, monthFirst] : undefined;
    return { readings, date: readings && !chosenOrder ? undefined : getReadings(text)[order] };
  });
  const isOrderOpen = !chosenOrder && [...texts].some((text) => readText(text).readings);
  const dates = rows.flatMap((row) => readText(getText(row)).date ?? []);
  const distantDates = findDistantDates(dates, today);
  const transposedDates = findTransposedDates(dates);

  function findProblem(row: InputRow): RowProblem | undefined {
    const { date, readings } = readText(getText(row));
    const { weekday, 'day-first': dayFirst, 'month-first': monthFirst } = getReadings(getText(row));
    if (!date) return readings ? 'date_order' : 'bad_date';
    if (isOrderOpen && !dayFirst) return 'date_order';
    if (row.choice.date !== undefined) return undefined;
    if (weekday !== undefined && weekday !== getWeekday(date)) return 'wrong_weekday';
    // A spreadsheet can transpose a typed date too, but only a full month makes that likely.
    const mayBeTransposed = dayFirst !== monthFirst || texts.size > MIN_FULL_MONTH_DATES;
    if (mayBeTransposed && transposedDates.has(date)) return 'transposed_date';
    return distantDates.has(date) ? 'distant_date' : undefined;
  }

  return {
    readText,
    readRow: (row: InputRow) => ({ ...readText(getText(row)), problem: findProblem(row) }),
  };
}

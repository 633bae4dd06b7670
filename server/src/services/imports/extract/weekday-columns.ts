import { dateOrders } from '@tanawub/shared/imports';
import { plusDays } from '@tanawub/shared/time';
import { getWeekday, parseDateParts, readDate } from '../dates';
import { memoize } from '../memoize';
import { getDistinct, joinDistinct } from './cells';
import type { GridCell } from './types';

const DAYS_PER_WEEK = 7;

const splitWords = (heading: string) => heading.split(/\s/);

function readWeekday(word: string): number | undefined {
  const parts = word.length > 2 ? parseDateParts(word, true) : undefined;
  return parts?.numbers.length === 0 && !parts.month ? parts.weekday : undefined;
}

/** Returns the ISO date of each text, in the order in which they all fall on one weekday. */
function readWeeklyDates(texts: string[]): Map<string, string> | undefined {
  return dateOrders
    .map((order) =>
      texts.flatMap((text) => {
        const date = readDate(text)[order];
        return date ? [[text, date] as const] : [];
      }),
    )
    .filter(({ length }) => length > Math.max(1, texts.length / 2))
    .map((entries) => new Map(entries))
    .find((dates) => new Set([...dates.values()].map(getWeekday)).size === 1);
}

/** In a grid with a row per week and a column per weekday, dates each cell by its column. */
export function applyWeekdayColumns(cells: GridCell[], columnHeadings: string[]): GridCell[] {
  const getWordWeekday = memoize(readWeekday);
  const isWeekday = (word: string) => getWordWeekday(word) !== undefined;
  const listWeekdays = (headings: string[]) =>
    headings.flatMap(splitWords).flatMap((word) => getWordWeekday(word) ?? []);
  const weekdays = listWeekdays(columnHeadings);
  const weeklyDates =
    new Set(weekdays).size > 1 && readWeeklyDates(getDistinct(cells.map(({ date }) => date)));
  if (!weeklyDates) return cells;

  return cells.map((cell) => {
    const rowDate = weeklyDates.get(cell.date);
    const [weekday] = listWeekdays(cell.headings);
    if (!rowDate || weekday === undefined) return cell;

    const dayCount = (weekday - getWeekday(rowDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    // A row can be dated by the last day of its week.
    const isEarlier = dayCount > 0 && getWeekday(rowDate) === weekdays.at(-1);
    const headings = cell.headings.map((heading) =>
      splitWords(heading)
        .filter((word) => !isWeekday(word))
        .join(' '),
    );
    return {
      ...cell,
      date: plusDays(rowDate, isEarlier ? dayCount - DAYS_PER_WEEK : dayCount),
      endDate: undefined,
      headings,
      post: joinDistinct(headings),
    };
  });
}

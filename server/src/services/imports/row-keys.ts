import { groupBy } from '@tanawub/shared/collections';
import type { FileRow } from '@tanawub/shared/imports';
import { getMonth } from '@tanawub/shared/time';
import { digest } from '../digest';
import { readDate } from './dates';

/** Returns the month that has most of the file's dates. */
export function getMainMonth(fileRows: FileRow[]): string {
  const months = [...new Set(fileRows.map((row) => row.date))]
    .map(readDate)
    .flatMap((readings) => readings['day-first'] ?? readings['month-first'] ?? [])
    .map(getMonth);
  const groups = [...groupBy(months.sort(), (month) => month).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? 'undated';
}

/**
 * Returns, by line, a key that is equal for an unchanged row in another version of the file. It
 * starts with `month`, so that an answer for a row without a date does not reach the next month.
 */
export function getContentKeys(fileRows: FileRow[], month: string): Map<number, string> {
  const getContent = ({ date, endDate, start, end, location, label, memberName }: FileRow) =>
    JSON.stringify([date, endDate, start, end, location, label, memberName]);
  return new Map(
    [...groupBy(fileRows, getContent)].flatMap(([content, rows]) =>
      rows.map(({ line }, index) => [line, `${month}:${digest(content + index)}`] as const),
    ),
  );
}

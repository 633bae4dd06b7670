import { groupBy } from '@tanawub/shared/collections';
import { plainWords } from '@tanawub/shared/spelling';

/** Drops hints such as "(jj/mm/aaaa)", and the spaces and underscores between words. */
const getTitleKey = (title: string) => plainWords(title.replace(/[([].*/s, '')).join('');

/** `titlesByField` has one comma-separated list of titles per rank, the best rank first. */
export function createTitleReader(titlesByField: Record<string, string[]>) {
  const meanings = new Map(
    Object.entries(titlesByField).flatMap(([field, ranks]) =>
      ranks.flatMap((titles, rank) =>
        titles.split(',').map((title) => [getTitleKey(title), { field, rank }] as const),
      ),
    ),
  );
  const getTitleMeaning = (title: string) => meanings.get(getTitleKey(title));

  /** Returns the columns that `header` gives to each field, best title first. */
  function findTitledColumns(header: string[]) {
    const columns = header.flatMap((title, column) => {
      const meaning = getTitleMeaning(title);
      return meaning ? { ...meaning, title, column } : [];
    });
    return groupBy(
      columns.sort((a, b) => a.rank - b.rank),
      ({ field }) => field,
    );
  }

  return { getTitleMeaning, findTitledColumns };
}

import { groupBy } from '@tanawub/shared/collections';
import { valuesKey } from '@tanawub/shared/shift-rules';
import type { ShiftHistory } from './history';
import type { CompleteRow } from './read-rows';

export type Pairs = Map<CompleteRow, ShiftHistory>;

/**
 * Pairs each row with a shift whose imported or current values it equals. After a swap, a row can
 * equal two shifts, so this is a maximum matching: a row yields its shift if it has another.
 */
export function pairEqualRows(rows: CompleteRow[], histories: ShiftHistory[]): Pairs {
  const importedVersions = histories.flatMap((history) =>
    [history.shift.imported ?? [], history.listings.map(({ values }) => values)]
      .flat()
      .map((values) => ({ history, values })),
  );
  const currentVersions = histories.map((history) => ({ history, values: history.shift }));
  const versionsByKey = groupBy(
    [...importedVersions, ...currentVersions].sort(
      (a, b) => Number(a.history.shift.cancelled) - Number(b.history.shift.cancelled),
    ),
    ({ values }) => valuesKey(values),
  );
  const owners = new Map<ShiftHistory, CompleteRow>();

  function assignShift(row: CompleteRow, visited: Set<ShiftHistory>): boolean {
    const options = versionsByKey.get(valuesKey(row.values))?.map(({ history }) => history) ?? [];
    const canBeFreed = (history: ShiftHistory) => {
      const owner = owners.get(history);
      return owner && !visited.has(history) && assignShift(owner, visited.add(history));
    };
    const history = options.find((each) => !owners.has(each)) ?? options.find(canBeFreed);
    if (history) owners.set(history, row);
    return Boolean(history);
  }

  for (const row of rows) assignShift(row, new Set());
  return new Map([...owners].map(([history, row]) => [row, history]));
}

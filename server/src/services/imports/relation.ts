import { groupBy } from '@tanawub/shared/collections';
import type { Period, Relation } from '@tanawub/shared/imports';
import type { Pairs } from './equal-pairing';
import type { ShiftHistory } from './history';
import type { CompleteRow } from './read-rows';

interface Series {
  id: string;
  histories: ShiftHistory[];
}

export interface Scope {
  /** Absent while the officer must choose. */
  relation?: Relation;
  /** The imports that the file corrects. */
  seriesIds: string[];
  /** The period's shifts that equal no row. */
  others: ShiftHistory[];
  /** Whether the file also corrects those of `others` that were added by hand. */
  correctsUnlisted: boolean;
}

function listSeries(histories: ShiftHistory[]): Series[] {
  const entries = histories.flatMap((history) =>
    history.listings.map(({ seriesId }) => ({ seriesId, history })),
  );
  return [...groupBy(entries, ({ seriesId }) => seriesId)].map(([id, listed]) => ({
    id,
    histories: listed.map(({ history }) => history),
  }));
}

/** Finds the import whose shifts equal at least half of the rows, and any that the file absorbs. */
function findEqualSeries(allSeries: Series[], paired: Set<ShiftHistory>, rowCount: number) {
  const countPaired = ({ histories }: Series) =>
    histories.filter((each) => paired.has(each)).length;
  const [main, ...others] = allSeries.toSorted(
    (a, b) => countPaired(b) - countPaired(a) || a.histories.length - b.histories.length,
  );
  if (!main || countPaired(main) < Math.max(1, rowCount / 2)) return [];

  const inMain = new Set(main.histories);
  const isAbsorbed = ({ histories }: Series) => {
    const count = histories.filter((each) => paired.has(each) && !inMain.has(each)).length;
    return count > histories.length / 2 || count >= rowCount / 2;
  };
  return [main, ...others.filter(isAbsorbed)];
}

/** Finds the imports that the officer means: not the next month's, and not another ward's. */
function findIntendedSeries(allSeries: Series[], rows: CompleteRow[], inPeriod: Set<ShiftHistory>) {
  const locations = new Set(rows.map(({ values }) => values.location));
  const assigneeIds = new Set(rows.map(({ values }) => values.assigneeId));
  const hasAssigneeInFile = ({ shift }: ShiftHistory) =>
    assigneeIds.has((shift.imported ?? shift).assigneeId);
  const countInPeriod = ({ histories }: Series) =>
    histories.filter((each) => inPeriod.has(each)).length;
  const preferences = [
    (series: Series) => 2 * countInPeriod(series) >= Math.min(series.histories.length, rows.length),
    ({ histories }: Series) => histories.some(({ shift }) => locations.has(shift.location)),
    ({ histories }: Series) => 2 * histories.filter(hasAssigneeInFile).length >= histories.length,
  ];
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    allSeries.filter((series) => countInPeriod(series) > 0),
  );
}

/** Decides whether the file corrects earlier imports or adds to the roster. */
export function findScope(
  rows: CompleteRow[],
  equalPairs: Pairs,
  histories: ShiftHistory[],
  period: Period | undefined,
  chosen: Relation | undefined,
): Scope {
  const paired = new Set(equalPairs.values());
  const inPeriod = histories.filter(
    ({ shift }) =>
      period && !shift.cancelled && shift.date >= period.first && shift.date <= period.last,
  );
  const others = inPeriod.filter((history) => !paired.has(history));
  const createScope = (relation?: Relation, series: Series[] = [], correctsUnlisted = false) => ({
    relation,
    seriesIds: series.map(({ id }) => id),
    others,
    correctsUnlisted,
  });
  if (chosen === 'add') return createScope('add');

  const allSeries = listSeries(histories);
  const equalSeries = findEqualSeries(allSeries, paired, rows.length);
  if (equalSeries.length > 0) return createScope('correct', equalSeries);
  if (chosen)
    return createScope(chosen, findIntendedSeries(allSeries, rows, new Set(inPeriod)), true);
  const hasNewRows = rows.some((row) => !equalPairs.has(row));
  return createScope(hasNewRows && others.length > 0 ? undefined : 'add');
}

import { groupBy } from '@tanawub/shared/collections';
import type { ShiftValues } from '@tanawub/shared/roster';
import { endsNextDay } from '@tanawub/shared/shift-rules';
import type { Pairs } from './equal-pairing';
import { findListing, type ShiftHistory } from './history';
import { isComplete, isSkipped, type CompleteRow, type ReadRow } from './read-rows';
import { countDays } from './row-dates';

const MAX_CANDIDATES = 8;
/** Bounds the work for a file in which thousands of rows share a key. */
const MAX_MATCHES_PER_KEY = 100;

type Values = Partial<ShiftValues>;

/** A row and a shift are alike if they agree on `fields`, and their hours overlap if required. */
interface Likeness {
  fields: (keyof ShiftValues)[];
  needsOverlap?: boolean;
}

/** These pair a row with a shift unasked, in this order, if they do so one to one. */
const STRONG_LIKENESSES: Likeness[] = [
  { fields: ['date', 'start', 'end', 'location'] },
  { fields: ['date', 'start', 'end', 'assigneeId'] },
  { fields: ['date', 'location', 'assigneeId'], needsOverlap: true },
];

const ALL_LIKENESSES: Likeness[] = [
  ...STRONG_LIKENESSES,
  { fields: ['assigneeId', 'start', 'end', 'location'] },
  { fields: ['date', 'assigneeId'] },
  { fields: ['date', 'location'], needsOverlap: true },
  { fields: ['date', 'start', 'end'] },
  { fields: ['assigneeId', 'location'] },
  { fields: ['assigneeId', 'start', 'end'] },
];

/** For two shifts that start on the same date. */
function haveOverlappingHours(a: Values, b: Values): boolean {
  const startsBeforeEnd = ({ start: time = '' }: Values, { start = '', end = '' }: Values) =>
    endsNextDay({ start, end }) || time < end;
  return startsBeforeEnd(a, b) && startsBeforeEnd(b, a);
}

/** Returns the shift's current and imported slots, each with every person whom a file may name. */
function listVersions(history: ShiftHistory, seriesIds: string[]): ShiftValues[] {
  const { shift, formerAssigneeIds } = history;
  const imported = findListing(history, seriesIds)?.values ?? shift.imported ?? shift;
  const assigneeIds = new Set([shift.assigneeId, imported.assigneeId, ...formerAssigneeIds]);
  return [...assigneeIds].flatMap((assigneeId) =>
    assigneeId ? [shift, imported].map((slot) => ({ ...slot, assigneeId })) : [],
  );
}

/** Returns the function that finds the shifts that are like a row in one way. */
function createLookup(histories: Iterable<ShiftHistory>, seriesIds: string[], likeness: Likeness) {
  const getKey = (values: Values) => likeness.fields.map((field) => values[field]).join('|');
  const index = groupBy(
    [...histories].flatMap((history) =>
      listVersions(history, seriesIds).map((version) => ({ history, version })),
    ),
    ({ version }) => getKey(version),
  );
  return (values: Values): ShiftHistory[] => {
    const matches = (index.get(getKey(values)) ?? [])
      .slice(0, MAX_MATCHES_PER_KEY)
      .filter(({ version }) => !likeness.needsOverlap || haveOverlappingHours(values, version));
    return [...new Set(matches.map(({ history }) => history))];
  };
}

const isActive = ({ shift }: ShiftHistory) => !shift.cancelled;

/**
 * Pairs changed rows with the shifts of the corrected import, by slot before person. A skipped row
 * is not paired, but keeps another row from taking its shift unasked.
 */
export function pairChangedRows(rows: ReadRow[], free: ShiftHistory[], seriesIds: string[]) {
  const pairs: Pairs = new Map();
  const pending = new Set(rows);
  const unpaired = new Set(free);

  for (const likeness of STRONG_LIKENESSES) {
    const findAlike = createLookup(unpaired, seriesIds, likeness);
    const links = [...pending].flatMap((row) => {
      const alike = findAlike(row.values);
      const options = alike.some(isActive) ? alike.filter(isActive) : alike;
      return options.map((history) => ({ row, history, isOnlyOption: options.length === 1 }));
    });
    for (const [history, [link, duplicate]] of groupBy(links, (each) => each.history)) {
      if (duplicate || !link.isOnlyOption) continue;
      if (isComplete(link.row) && !isSkipped(link.row)) pairs.set(link.row, history);
      pending.delete(link.row);
      unpaired.delete(history);
    }
  }
  return pairs;
}

/**
 * Returns the function that lists the shifts that a row may correct, most alike first. A shift of
 * `unlisted`, which was added by hand, needs a strong likeness.
 */
export function createCandidateSearch(
  free: ShiftHistory[],
  unlisted: ShiftHistory[],
  seriesIds: string[],
) {
  const lookups = ALL_LIKENESSES.map((likeness) => {
    const isStrong = STRONG_LIKENESSES.includes(likeness);
    const histories = isStrong ? [...free, ...unlisted] : free.filter(isActive);
    return createLookup(histories, seriesIds, likeness);
  });
  return ({ values }: CompleteRow): ShiftHistory[] => {
    const measureDistance = ({ shift }: ShiftHistory) =>
      Math.abs(countDays(shift.date, values.date));
    const candidates = new Set<ShiftHistory>();
    for (const findAlike of lookups) {
      if (candidates.size >= MAX_CANDIDATES) break;
      const alike = findAlike(values).map((each) => ({ each, distance: measureDistance(each) }));
      for (const { each } of alike.sort((a, b) => a.distance - b.distance)) candidates.add(each);
    }
    return [...candidates].slice(0, MAX_CANDIDATES);
  };
}

/** Finds, for each skipped row, the shifts that are most like its readable values. */
export function findShiftsOfSkippedRows(
  rows: ReadRow[],
  free: ShiftHistory[],
  seriesIds: string[],
) {
  if (rows.length === 0) return [];
  const lookups = ALL_LIKENESSES.map((likeness) => createLookup(free, seriesIds, likeness));
  return rows.flatMap((row) => {
    const histories = lookups
      .map((findAlike) => findAlike(row.values))
      .find(({ length }) => length);
    return histories ? { row, histories } : [];
  });
}

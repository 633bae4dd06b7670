import { readDate } from '../dates';
import { countDays } from '../row-dates';
import { getDistinct, isDate, isDayNumber, measureFraction } from './cells';
import type { RegisterIndex } from './register-index';
import type { Extraction } from './types';

/** A roster is usually imported about this long before it is worked. */
const USUAL_LEAD_DAYS = 21;
/** Sheets further than this from today are equally far. */
const MAX_DISTANCE_DAYS = 365;
const FULL_DATE_COUNT = 28;

function scoreAsRoster({ entries, confidence }: Extraction, { hasKnownName }: RegisterIndex) {
  const dates = getDistinct(entries.map(({ date }) => date));
  const dateCount = dates.filter((date) => isDate(date) || isDayNumber(date)).length;
  const knownFraction = measureFraction(entries, ({ memberName }) => hasKnownName(memberName));
  return Math.min(dateCount, FULL_DATE_COUNT) * (0.1 + knownFraction) * confidence;
}

function measureDistance({ entries }: Extraction, today: string): number {
  return getDistinct(entries.map(({ date }) => date))
    .flatMap((text) => readDate(text)['day-first'] ?? [])
    .map((date) => Math.abs(countDays(today, date) - USUAL_LEAD_DAYS))
    .reduce((nearest, distance) => Math.min(nearest, distance), MAX_DISTANCE_DAYS);
}

/** Among the sheets most like a roster, such as one per month, picks the upcoming or the largest. */
export function pickBestSheet<Result extends { best: Extraction }>(
  results: Result[],
  register: RegisterIndex,
  today: string,
): Result | undefined {
  const scores = results.map(({ best }) => scoreAsRoster(best, register));
  const minScore = 0.6 * Math.max(...scores);
  return results
    .filter((_, index) => (scores[index] ?? 0) >= minScore)
    .map((result) => ({ ...result, distance: measureDistance(result.best, today) }))
    .sort((a, b) => a.distance - b.distance || b.best.entries.length - a.best.entries.length)[0];
}

import { distance } from 'fastest-levenshtein';
import { groupBy } from '@tanawub/shared/collections';
import { plainWords } from '@tanawub/shared/spelling';

const TITLES = new Set(
  plainWords(
    'dr dre docteur docteure doctor pr prof professeur professor mme mlle mr mrs ms ' +
      'د دكتور دكتورة الدكتور الدكتورة أ الأستاذ الأستاذة البروفيسور',
  ),
);
const PARTICLES = new Set(
  plainWords('ben bin ait ould abd abou abu des van von the عبد ابو ولد ايت'),
);

/** Rewrites that make the usual transcriptions of one name equal: Kaci and Kassi, Youssef and Yusef. */
const TRANSCRIPTION_RULES: [RegExp, string][] = [
  [/^(med|mohd|mhd|muhamm?ad)$/, 'mohamed'],
  [/^ال/, ''],
  [/[cs]h/g, 'x'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/ou|[ow]/g, 'u'],
  [/y|ee/g, 'i'],
  [/ph/g, 'f'],
  [/dj/g, 'j'],
  [/(\p{L})\1+/gu, '$1'],
];

const MAX_SUGGESTIONS = 3;
const MAX_COMPARED_WORDS = 8;
const MAX_JOINED_WORDS = 3;

const getNameWords = (name: string) => plainWords(name).filter((word) => !TITLES.has(word));

const isSignificant = (word: string) => word.length > 2 && !PARTICLES.has(word);

/** Returns the words of `name` without titles, initials and particles. */
export const getSignificantWords = (name: string) => getNameWords(name).filter(isSignificant);

/** Equal for two spellings that surely name the same person, in any word order. */
export const nameKey = (name: string) => getNameWords(name).sort().join(' ');

/** Returns the first and last four letters of each word. Similar names share at least one. */
export function getNameAffixes(name: string): string[] {
  return getNameWords(name)
    .slice(0, MAX_COMPARED_WORDS)
    .filter((word) => word.length > 2)
    .flatMap((word) => [word.slice(0, 4), word.slice(-4)]);
}

/** Returns the letters of a name that may be initials only, such as "AB" or "Y.E.I.". */
export function readInitials(name: string): string | undefined {
  const words = plainWords(name);
  const areInitials = /^\p{Lu}{2,4}$/u.test(name) || words.every((word) => word.length === 1);
  return areInitials && words.join('').length > 1 ? words.join('') : undefined;
}

const normalizeTranscription = (word: string) =>
  TRANSCRIPTION_RULES.reduce((text, [pattern, letters]) => text.replace(pattern, letters), word);

/** Splits a name into segments: its words, and adjacent words joined, as in "Benslimane". */
function parseName(name: string) {
  const words = getNameWords(name).slice(0, MAX_COMPARED_WORDS);
  const segments = [];
  for (let count = 1; count <= MAX_JOINED_WORDS; count += 1) {
    for (let first = 0; first + count <= words.length; first += 1) {
      const parts = words.slice(first, first + count);
      if (count > 1 && parts.some((part) => part.length === 1)) continue;
      const text = parts.join('');
      const indexes = parts.map((_, offset) => first + offset);
      segments.push({ text, normalized: normalizeTranscription(text), indexes });
    }
  }
  return { words, segments };
}

type ParsedName = ReturnType<typeof parseName>;
type Segment = ParsedName['segments'][number];

/** Returns the initials with and without particles, first name first and last. */
function listInitials({ words }: ParsedName): string[] {
  const firstAndLast = words.filter((_, index) => index === 0 || index === words.length - 1);
  return [words, words.filter(isSignificant), words.slice(0, 2), firstAndLast].flatMap((parts) => {
    const letters = parts.map((word) => word.charAt(0)).join('');
    return [letters, letters.slice(1) + letters.charAt(0)];
  });
}

const isNearSpelling = ({ normalized: a }: Segment, { normalized: b }: Segment) =>
  a.length > 2 && distance(a, b) <= Math.floor(Math.max(a.length, b.length) / 4);

const hasSingleWord = (...segments: Segment[]) =>
  segments.some(({ indexes }) => indexes.length === 1);

/** How an input segment can match a recorded one, from the most certain way to the least. */
const SEGMENT_MATCHERS = {
  equal: (input: Segment, recorded: Segment) => input.text === recorded.text,
  transcribed: (input: Segment, recorded: Segment) => input.normalized === recorded.normalized,
  near: (input: Segment, recorded: Segment) =>
    hasSingleWord(input, recorded) && isNearSpelling(input, recorded),
  abbreviated: (input: Segment, recorded: Segment) =>
    input.text.length <= 3 && recorded.text.startsWith(input.text),
  shortened: (input: Segment, recorded: Segment) =>
    recorded.text.startsWith(input.text) || recorded.text.endsWith(`l${input.text}`),
};
const MATCH_WEIGHTS = { equal: 1, transcribed: 0.9, near: 0.7, abbreviated: 0.5, shortened: 0.6 };
type MatchKind = keyof typeof SEGMENT_MATCHERS;

/**
 * `fits` means that `input` is a correct, if partial, way to write `recorded`. `score` is from 0 to
 * 1, and is 0 for names that are not similar.
 */
function compareNames(input: ParsedName, recorded: ParsedName): { fits: boolean; score: number } {
  const [inputIndexes, recordedIndexes] = [new Set<number>(), new Set<number>()];
  const isUnmatched = ({ indexes }: Segment, matched: Set<number>) =>
    indexes.every((index) => !matched.has(index));
  const matches: { kind: MatchKind; text: string }[] = [];
  let weight = 0;

  for (const kind of Object.keys(SEGMENT_MATCHERS) as MatchKind[]) {
    for (const segment of input.segments) {
      const other =
        isUnmatched(segment, inputIndexes) &&
        recorded.segments.find(
          (each) => isUnmatched(each, recordedIndexes) && SEGMENT_MATCHERS[kind](segment, each),
        );
      if (!other) continue;
      for (const index of segment.indexes) inputIndexes.add(index);
      for (const index of other.indexes) recordedIndexes.add(index);
      weight += MATCH_WEIGHTS[kind] * (segment.indexes.length + other.indexes.length);
      matches.push({ kind, text: segment.text });
    }
  }

  const significantCount = matches.filter(
    ({ kind, text }) => kind !== 'abbreviated' && isSignificant(text),
  ).length;
  const isComplete = inputIndexes.size === input.words.length;
  const isWholeName = matches.length > 0 && recordedIndexes.size === recorded.words.length;
  if (isComplete ? significantCount === 0 && !isWholeName : significantCount < 2)
    return { fits: false, score: 0 };
  return {
    fits: isComplete && matches.every(({ kind }) => kind === 'equal' || kind === 'abbreviated'),
    score: weight / (input.words.length + recorded.words.length),
  };
}

const getIndexKeys = ({ segments }: ParsedName) =>
  segments.flatMap(({ normalized }) => [`${normalized.slice(0, 3)}-`, `-${normalized.slice(-3)}`]);

/**
 * Returns a function that finds the entries of `people` that a name `fits`, and those that are only
 * `similar` to it, best first.
 */
export function createNameMatcher<Person extends { fullName: string }>(people: Person[]) {
  const index = groupBy(
    people.flatMap((person) => {
      const entry = { person, name: parseName(person.fullName) };
      const keys = new Set([...getIndexKeys(entry.name), ...listInitials(entry.name)]);
      return [...keys].map((key) => ({ key, entry }));
    }),
    ({ key }) => key,
  );
  const findEntries = (key: string) => index.get(key)?.map(({ entry }) => entry) ?? [];

  return (name: string): { fits: Person[]; similar: Person[] } => {
    const input = parseName(name);
    const results = [...new Set(getIndexKeys(input).flatMap(findEntries))]
      .map((entry) => ({ person: entry.person, ...compareNames(input, entry.name) }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    const byWords = results.filter(({ fits }) => fits);
    const fitting = byWords.length > 0 ? byWords : findEntries(readInitials(name) ?? '-');
    const fits = fitting.map(({ person }) => person);
    const similar = results.map(({ person }) => person).filter((person) => !fits.includes(person));
    return { fits, similar: similar.slice(0, MAX_SUGGESTIONS) };
  };
}

/** Returns a function that finds the entries of `people` most similar to a name, best first. */
export function createNameSearch<Person extends { fullName: string }>(people: Person[]) {
  const matchName = createNameMatcher(people);
  return (name: string): Person[] => {
    const { fits, similar } = matchName(name);
    return [...fits, ...similar].slice(0, MAX_SUGGESTIONS);
  };
}

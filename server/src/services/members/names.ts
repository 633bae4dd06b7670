import { distance } from 'fastest-levenshtein';
import { groupBy } from '@tanawub/shared/collections';
import { plainWords } from '@tanawub/shared/spelling';

const TITLES = new Set(
  plainWords(
    'dr dre docteur docteure doctor pr prof professeur professor mme mlle mr mrs ms ' +
      'د دكتور دكتورة الدكتور الدكتورة أ الأستاذ الأستاذة البروفيسور',
  ),
);

const SUGGESTIONS = 3;
const MAX_COMPARED_WORDS = 8;

const nameWords = (name: string) => plainWords(name).filter((word) => !TITLES.has(word));

/** Equal for two spellings that surely name the same person, in any word order. */
export const nameKey = (name: string) => nameWords(name).sort().join(' ');

const isMisspelling = (a: string, b: string) =>
  distance(a, b) <= Math.floor(Math.max(a.length, b.length) / 4);

/** From 0 to 1. Allows for typing slips, initials, a missing first name and joined words. */
function likeness(typed: string[], recorded: string[]): number {
  const rotations = typed.map((_, at) => [...typed.slice(at), ...typed.slice(0, at)].join(''));
  if (rotations.includes(recorded.join(''))) return 1;

  const scores = typed.map((word): number => {
    if (recorded.includes(word)) return word.length > 2 ? 1 : 0.5;
    if (recorded.some((other) => isMisspelling(word, other))) return 0.8;
    return word.length === 1 && recorded.some((other) => other.startsWith(word)) ? 0.5 : 0;
  });
  const total = scores.reduce((sum, score) => sum + score, 0);
  return (2 * total) / (typed.length + recorded.length);
}

/** Returns the first and last four letters of each word. Similar names share at least one. */
export function getNameAffixes(name: string): string[] {
  return nameWords(name)
    .slice(0, MAX_COMPARED_WORDS)
    .filter((word) => word.length > 2)
    .flatMap((word) => [word.slice(0, 4), word.slice(-4)]);
}

/** Returns a function that finds the entries of `people` most similar to a name, best first. */
export function createNameSearch<Person extends { fullName: string }>(people: Person[]) {
  const entries = people.map((person) => ({ person, words: nameWords(person.fullName) }));
  const entriesByAffix = groupBy(
    entries.flatMap((entry) =>
      getNameAffixes(entry.person.fullName).map((affix) => ({ affix, entry })),
    ),
    ({ affix }) => affix,
  );

  return (name: string): Person[] => {
    const words = nameWords(name).slice(0, MAX_COMPARED_WORDS);
    const candidates = new Set(
      getNameAffixes(name)
        .flatMap((affix) => entriesByAffix.get(affix) ?? [])
        .map(({ entry }) => entry),
    );
    return [...candidates]
      .map((entry) => ({ person: entry.person, score: likeness(words, entry.words) }))
      .filter(({ score }) => score > 0.5)
      .sort((a, b) => b.score - a.score)
      .slice(0, SUGGESTIONS)
      .map(({ person }) => person);
  };
}

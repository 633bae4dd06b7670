import { plainWords } from '@tanawub/shared/spelling';

export interface SearchIndex {
  /** The source without case, accents, presentation forms and letter variants. */
  text: string;
  /** For each character of `text`, its offset in the source. */
  offsets: number[];
}

/** Some fonts map a shared glyph to the Persian or Urdu code point. */
const ARABIC_EQUIVALENTS: Record<string, string> = { ی: 'ي', ک: 'ك', ھ: 'ه' };
/** Below this length, a reversed Arabic word is too often another word. */
const MIN_REVERSED_LENGTH = 5;

const foldedCharacters = new Map<string, string>();

/** Returns the letters or digits of `character`, a space for a separator, or '' for a mark. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const letters = [...plainWords(character).join('')];
    folded = /[\s\p{P}\p{S}]/u.test(character)
      ? ' '
      : letters.map((letter) => ARABIC_EQUIVALENTS[letter] ?? letter).join('');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * A separator is kept only between two Latin letters or two digits, so "1g" matches "1 g" and "25"
 * does not match "2,5". Beside Arabic it is dropped, because extraction inserts spaces into words.
 */
export function createSearchIndex(source: string): SearchIndex {
  const characters: string[] = [];
  const offsets: number[] = [];
  let isSeparated = false;
  for (let offset = 0; offset < source.length; offset++) {
    const folded = foldCharacter(source.charAt(offset));
    if (folded === ' ') isSeparated = true;
    if (folded.trim() === '') continue;
    const keepsSeparator =
      isSeparated && /^([a-z]{2}|\d{2})/.test(`${characters.at(-1) ?? ' '}${folded}`);
    for (const character of keepsSeparator ? ` ${folded}` : folded) {
      characters.push(character);
      offsets.push(offset);
    }
    isSeparated = false;
  }
  return { text: characters.join(''), offsets };
}

/** `foldedQuery` has only letters, digits and spaces, so it needs no escaping. */
function createPattern(foldedQuery: string): RegExp {
  const variants = [foldedQuery];
  // Some producers store a whole Arabic word or line in visual order.
  if (foldedQuery.length >= MIN_REVERSED_LENGTH && /^\p{Script=Arabic}+$/u.test(foldedQuery))
    variants.push([...foldedQuery].reverse().join(''));
  // Extraction swaps the two letters of a lam-alef ligature in files from word processors.
  return new RegExp(variants.join('|').replaceAll('لا', '(?:لا|ال)'), 'g');
}

/** Returns the ranges of the source of `searchIndex` that match `query`. */
export function findMatches({ text, offsets }: SearchIndex, query: string) {
  const foldedQuery = createSearchIndex(query).text;
  if (foldedQuery === '') return [];
  return [...text.matchAll(createPattern(foldedQuery))].map((match) => {
    const start = offsets[match.index] ?? 0;
    const end = offsets[match.index + match[0].length - 1] ?? start;
    return { index: start, length: end + 1 - start };
  });
}

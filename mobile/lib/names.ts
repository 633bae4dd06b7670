import type { Group } from '@tanawub/shared/members';
import { getSearchPattern, plainText, plainWords } from '@tanawub/shared/spelling';

const getWords = (fullName: string) => fullName.trim().split(/\s+/);

export const isArabic = (text: string) => /^[^a-zà-ÿ]*[\u0621-\u064a]/i.test(text);

/** Arabic initials would join into a word, so an Arabic name gives one letter. */
export function getInitials(fullName: string): string {
  const [first = '', ...rest] = getWords(fullName).map((word) => [...word][0] ?? '');
  return (isArabic(fullName) ? first : first + (rest.at(-1) ?? '')).toUpperCase();
}

/** `Y. Belkacem`. Arabic names are not shortened. */
export function shortName(fullName: string): string {
  const [first = '', ...rest] = getWords(fullName);
  return rest.length === 0 || isArabic(fullName) ? fullName : `${[...first][0]}. ${rest.join(' ')}`;
}

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Without the mark, a number that starts an Arabic `part` joins the Latin text before it. */
function markLeadingNumber(part: string): string {
  return /^\d/.test(part) && isArabic(part) ? RIGHT_TO_LEFT_MARK + part : part;
}

export const joinWithDots = (...parts: (string | false | null | undefined)[]) =>
  parts.flatMap((part) => (part ? markLeadingNumber(part) : [])).join(' · ');

export const groupTitle = (group?: Group) => joinWithDots(group?.service, group?.name);

export const formatGroupWithHospital = (group?: Group) =>
  joinWithDots(groupTitle(group), group?.hospital);

/** Returns a search that ignores case, accents, word order and the spaces inside a name. */
export function createSearch<Item>(items: Item[], getText: (item: Item) => string) {
  let texts: string[] | undefined;
  return (query: string): Item[] => {
    const patterns = plainWords(query).map((word) => new RegExp(getSearchPattern(word)));
    if (patterns.length === 0) return items;
    texts ??= items.map((item) => plainText(getText(item)));
    return items.filter((_, index) =>
      patterns.every((pattern) => pattern.test(texts?.[index] ?? '')),
    );
  };
}

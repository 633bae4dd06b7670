import { and, like, or, sql, type SQL } from 'drizzle-orm';
import { getSearchPattern, plainText, plainWords } from '@tanawub/shared/spelling';
import { members } from '../../db/schema/members';
import { getNameAffixes, nameKey } from './names';

/** Returns `record` with the derived columns `searchText`, `nameKey` and `nameAffixes`. */
export function addDerivedColumns<Values extends { fullName: string; memberNumber: string | null }>(
  record: Values,
) {
  return {
    ...record,
    nameKey: nameKey(record.fullName),
    nameAffixes: getNameAffixes(record.fullName),
    searchText: plainText(`${record.fullName} ${record.memberNumber ?? ''}`),
  };
}

/** `word` has only letters and digits, so it contains no wildcard and no regular expression. */
function buildWordCondition(word: string): SQL | undefined {
  const letters = [...word];
  return and(
    // Implied by the next condition, and far cheaper, so it discards most rows first.
    like(members.searchText, `%${letters.join('%')}%`),
    sql`${members.searchText} ~ ${getSearchPattern(word)}`,
  );
}

/** Each word of `query` must be in the record's name or number, or satisfy `buildAlternative`. */
export function buildSearchCondition(
  query: string,
  buildAlternative?: (word: string) => SQL | undefined,
): SQL | undefined {
  return and(
    ...plainWords(query).map((word) => or(buildWordCondition(word), buildAlternative?.(word))),
  );
}

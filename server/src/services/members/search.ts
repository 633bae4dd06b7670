import { and, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { getSearchPattern, plainText, plainWords } from '@tanawub/shared/spelling';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { groups, members } from '../../db/schema/members';
import { getNameAffixes, nameKey } from './names';

/** A shorter word is more often the start of a name. */
const MIN_SERVICE_WORD_LENGTH = 4;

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

/**
 * Each word of `query` must be in the record's name or number, start a word of its group's service,
 * or satisfy `buildAlternative`.
 */
export async function buildSearchCondition(
  executor: Executor,
  query: string,
  buildAlternative?: (word: string) => SQL,
): Promise<SQL | undefined> {
  const words = plainWords(query);
  if (words.length === 0) return undefined;
  const serviceRows = await executor.selectDistinct({ service: groups.service }).from(groups);

  function buildServiceCondition(word: string): SQL | undefined {
    const services = serviceRows
      .map((row) => row.service)
      .filter((service) => plainWords(service).some((serviceWord) => serviceWord.startsWith(word)));
    if (word.length < MIN_SERVICE_WORD_LENGTH || services.length === 0) return undefined;
    const groupIds = executor
      .select({ id: groups.id })
      .from(groups)
      .where(matchAny(groups.service, services));
    return inArray(members.groupId, groupIds);
  }

  return and(
    ...words.map((word) =>
      or(buildWordCondition(word), buildServiceCondition(word), buildAlternative?.(word)),
    ),
  );
}

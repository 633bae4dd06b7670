import { and, like, type SQL } from 'drizzle-orm';
import { plainText, plainWords } from '@tanawub/shared/spelling';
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

/** The words are letters and digits only, so none of them is a wildcard. */
export const matching = (typed: string): SQL | undefined =>
  and(...plainWords(typed).map((word) => like(members.searchText, `%${word}%`)));

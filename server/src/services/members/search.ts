import { and, like, type SQL } from 'drizzle-orm';
import { plainText, plainWords } from '@tanawub/shared/spelling';
import { members } from '../../db/schema/members';

/** A member record as it is stored: with its name and number in the form that searches use. */
export function searchable<Values extends { fullName: string; memberNumber: string | null }>(
  record: Values,
) {
  return { ...record, searchText: plainText(`${record.fullName} ${record.memberNumber ?? ''}`) };
}

/** The words are letters and digits only, so none of them is a wildcard. */
export const matching = (typed: string): SQL | undefined =>
  and(...plainWords(typed).map((word) => like(members.searchText, `%${word}%`)));

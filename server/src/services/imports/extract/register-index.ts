import { getSignificantWords } from '../../members/names';
import { memoize } from '../memoize';

/** Recognizes the words of the group's names, which tells names from posts and codes. */
export function createRegisterIndex(memberNames: string[]) {
  const wordsByMember = memberNames.map(getSignificantWords);
  const knownWords = new Set(wordsByMember.flat());
  const getWords = memoize(getSignificantWords);
  const hasKnownName = (text: string) => getWords(text).some((word) => knownWords.has(word));

  return {
    hasKnownName,
    areDifferentPeople(parts: string[]): boolean {
      const words = parts.flatMap(getWords);
      const isOneMember = (memberWords: string[]) =>
        words.length > 0 && words.every((word) => memberWords.includes(word));
      if (wordsByMember.some(isOneMember)) return false;
      return (
        parts.length > 2 || parts.every((part) => hasKnownName(part) || getWords(part).length !== 1)
      );
    },
  };
}

export type RegisterIndex = ReturnType<typeof createRegisterIndex>;

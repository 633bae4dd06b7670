import { getSignificantWords } from '../../members/names';
import { memoize } from '../memoize';

/** Recognizes the words of the group's names, which tells names from posts and codes. */
export function createRegisterIndex(memberNames: string[]) {
  const wordsByMember = memberNames.map(getSignificantWords);
  const knownWords = new Set(wordsByMember.flat());
  const getWords = memoize(getSignificantWords);

  return {
    hasKnownName: (text: string) => getWords(text).some((word) => knownWords.has(word)),
    /** True if all the words of `text` are in the name of one member. */
    fitsOneMember: memoize((text) => {
      const words = getWords(text);
      const hasAllWords = (memberWords: string[]) =>
        words.every((word) => memberWords.includes(word));
      return words.length > 0 && wordsByMember.some(hasAllWords);
    }),
  };
}

export type RegisterIndex = ReturnType<typeof createRegisterIndex>;

import { groupBy } from '@tanawub/shared/collections';
import { getSignificantWords } from '../../members/names';
import { memoize } from '../memoize';
import { isProse, splitNames } from '../name-text';
import { getDistinct } from './cells';
import type { RegisterIndex } from './register-index';

/** A change of case, the attached Arabic "and", a space before a title, or any other space. */
const NAME_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})| و(?=\p{L})| (?=(?:[DP][Rr]|د)[. ])|(?<space> )/gu;

const isFullName = (text: string) => getSignificantWords(text).length > 1;

/** Splits members' names that have no separator. Returns undefined if `text` has anything else. */
function splitAdjacentNames(text: string, register: RegisterIndex): string[] | undefined {
  const { fitsOneMember } = register;
  if (fitsOneMember(text) || fitsOneMember(text.replace(NAME_BOUNDARY, ' '))) return [text];
  for (const { 0: boundary, index, groups } of text.matchAll(NAME_BOUNDARY)) {
    const [first, rest] = [text.slice(0, index), text.slice(index + boundary.length)];
    // One member's first name and another's surname are more likely a third person.
    if (!fitsOneMember(first) || (groups?.space && ![first, rest].every(isFullName))) continue;
    const others = splitAdjacentNames(rest, register);
    return others && [first, ...others];
  }
  return undefined;
}

/** Returns the function that splits one of `cells` into its names. */
export function createNameSplitter(cells: string[], register: RegisterIndex) {
  const occurrences = groupBy(
    getDistinct(cells).flatMap((cell) => splitNames(cell)),
    (part) => part,
  );
  const isWholeName = (part: string) =>
    register.hasKnownName(part) ||
    getSignificantWords(part).length !== 1 ||
    (occurrences.get(part)?.length ?? 0) > 1;
  const areDifferentPeople = (parts: string[]) =>
    !register.fitsOneMember(parts.join(' ')) && (parts.length > 2 || parts.every(isWholeName));

  return memoize((cell) =>
    isProse(cell)
      ? [cell]
      : splitNames(cell, areDifferentPeople).flatMap(
          (part) => splitAdjacentNames(part, register) ?? part,
        ),
  );
}

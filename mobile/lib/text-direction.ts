import type { Locale } from '@tanawub/shared/fields';
import {
  LEFT_TO_RIGHT_ISOLATE,
  leftToRight,
  POP_DIRECTIONAL_ISOLATE,
} from '@tanawub/shared/spelling';

export type TextDirection = 'ltr' | 'rtl';

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };
const DIRECTION_ISOLATES = { ltr: LEFT_TO_RIGHT_ISOLATE, rtl: '\u2067' };

const ARABIC_LETTER = /[\u0621-\u064a]/;
const LATIN_LETTER = /[a-zà-öø-ÿ]/i;

/** Not inside a word, and not at a later group of another number. */
const PHONE_NUMBER_START = /(?<![\w\p{Nd}][./*×-]?|\p{Nd}[ \u00a0])/u;
const PHONE_NUMBER =
  /(?:\(\+?\d+\) ?|\+)?\p{Nd}(?:[ \u00a0./-]?(?:\(0\) ?)?\p{Nd}){7,}(?![\w\p{Nd}:])/u;
const QUANTITY_START = /(?<![\w./*×-])/;
const GROUPED_THOUSANDS = /\d{1,3}(?:[ \u00a0]\d{3})+(?:[.,]\d+)?(?!\w)/;
const RANGE_OR_PRODUCT = /\d[\w.,:/]*[-–*×][\w.,:/*×–-]*\w/;
const COMPOUND_NUMBER = new RegExp(
  `${PHONE_NUMBER_START.source}${PHONE_NUMBER.source}|` +
    `${QUANTITY_START.source}(?:${GROUPED_THOUSANDS.source}|${RANGE_OR_PRODUCT.source})`,
  'gu',
);

/**
 * Returns the direction of most words of `text`, or undefined if it has no letter. When `language`
 * is Arabic, one Arabic word is enough, since the others are then names.
 */
export function getTextDirection(text: string, language?: Locale): TextDirection | undefined {
  const words = text.split(/\s+/);
  const arabicCount = words.filter((word) => ARABIC_LETTER.test(word)).length;
  const latinCount = words.filter((word) => LATIN_LETTER.test(word)).length;
  if (arabicCount === 0) return latinCount === 0 ? undefined : 'ltr';
  return language === 'ar' || arabicCount >= latinCount ? 'rtl' : 'ltr';
}

/** A space between Arabic-Indic digits runs right to left, even inside a left-to-right isolate. */
const markDigitGroups = (number: string) => number.replace(/[٠-٩]+/g, `$&${DIRECTION_MARKS.ltr}`);

/** Isolates each number of several groups, which right-to-left layout would otherwise reverse. */
export const isolateNumbers = (text: string) =>
  text.replace(COMPOUND_NUMBER, (number) => leftToRight(markDigitGroups(number)));

/**
 * Returns the mark that `line` needs in front to be laid out in `direction`, or ''.
 * Android ignores the `writingDirection` style, and follows the first letter of each line.
 */
export function getDirectionMark(line: string, direction: TextDirection): string {
  const otherScript = direction === 'rtl' ? LATIN_LETTER : ARABIC_LETTER;
  return otherScript.test(line) ? DIRECTION_MARKS[direction] : '';
}

/** Adds the control characters that lay plain `text` out in `direction`. */
export function formatBidiText(text: string, direction: TextDirection): string {
  const lines = (direction === 'rtl' ? isolateNumbers(text) : text).split('\n');
  return lines.map((line) => getDirectionMark(line, direction) + line).join('\n');
}

/** Formats `text` for a label laid out in `layoutDirection`, where it keeps its own word order. */
export function embedText(text: string, layoutDirection: TextDirection): string {
  const direction = getTextDirection(text) ?? layoutDirection;
  const formatted = formatBidiText(text, direction);
  if (direction === layoutDirection) return formatted;
  return DIRECTION_ISOLATES[direction] + formatted + POP_DIRECTIONAL_ISOLATE;
}

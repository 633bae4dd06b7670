const SAME_LETTERS: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', œ: 'oe', æ: 'ae' };

export const LEFT_TO_RIGHT_ISOLATE = '\u2066';
export const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps hours, numbers and addresses in their own order inside Arabic text. */
export const leftToRight = (text: string) => LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;

/** Rewrites Arabic-Indic and Persian digits as 0–9. */
export function latinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * The words of a text, without what people vary when they type it: case, accents, punctuation,
 * Arabic marks, tatweel and letter variants. Decomposing turns أ, إ and آ into ا and a mark.
 */
export function plainWords(text: string): string[] {
  return (
    latinDigits(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}ـ'’`]/gu, '')
      .replace(/[ٱةىœæ]/g, (letter) => SAME_LETTERS[letter] ?? letter)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export const plainText = (text: string) => plainWords(text).join(' ');

/**
 * Returns a regular expression, valid in JavaScript and PostgreSQL, that finds one of `plainWords`
 * in a `plainText`: inside a word, or across several from the start of one ("elfassi", "el fassi").
 */
export const getSearchPattern = (word: string) => `${word}|(^| )${[...word].join(' ?')}`;

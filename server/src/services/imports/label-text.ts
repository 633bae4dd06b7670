import type { Hours } from '@tanawub/shared/shift-rules';
import { latinDigits, plainText, plainWords } from '@tanawub/shared/spelling';
import { readEndTime, readStartTime } from '@tanawub/shared/typed-time';

const TIME = String.raw`(?:\d{3,4}h?|\d\d?(?:[:.]\d\d(?::00)?h?| ?h(?:eures?| ?\d\d)?)?)(?: ?(?:[ap]\.?m\.?|(?:صباح|مساء)[\p{L}\p{M}]*|[صم]))?|midi|minuit|noon|midnight`;
const RANGE = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(?:de|from|من) )?(${TIME})\s*(?:->|[-‐‑–—−→>/]|à|au?|to|[إا]لى)\s*(${TIME})(?![\p{L}\d])`,
  'giu',
);
const NUMBERED_PLACE = /\b(lit|box|salle|chambre|bed|room|bay|ward)e?s?\s*$/i;

const PERIOD_WORDS = new Set(
  plainWords(
    'jour journée nuit matin soir après-midi garde astreinte day days night nights morning ' +
      'afternoon evening early late call am pm نهار النهار ليل الليل صباح الصباح مساء المساء ' +
      'نهارية ليلية صباحية مسائية مناوبة',
  ),
);
const PERIOD_QUALIFIERS = new Set(['de', 'du', 'on', 'long', 'short', 'shift']);
const COMMENT_WORDS = new Set(
  plainWords(
    'observation observations obs remarque remarques commentaire commentaires note notes comment ' +
      'comments remark remarks total totaux totals signature émargement tél téléphone phone ' +
      'ملاحظة ملاحظات الملاحظات المجموع التوقيع الهاتف',
  ),
);
const ABSENCE_WORDS = new Set(
  plainWords(
    'congé congés absent absente absence maladie repos récup récupération annulé annulée leave ' +
      'off sick cancelled canceled إجازة راحة غياب غائب غائبة ملغى ملغاة',
  ),
);

export const hasAbsenceWord = (text: string) =>
  plainWords(text).some((word) => ABSENCE_WORDS.has(word));

/** Unlike `hasAbsenceWord`, false for "Salle de récupération" and "remplace Benali en congé". */
export function isAbsenceMark(text: string): boolean {
  const words = plainWords(text);
  return (words.length > 2 ? words.slice(0, 1) : words).some((word) => ABSENCE_WORDS.has(word));
}

export const hasPeriodWord = (text: string) =>
  plainWords(text).some((word) => PERIOD_WORDS.has(word));

/** True for the title of a column of comments, totals, signatures or telephone numbers. */
export const isCommentTitle = (text: string) =>
  [plainWords(text).at(0), plainWords(text).at(-1)].some((word) => COMMENT_WORDS.has(word ?? ''));

/** Unlike `isCommentTitle`, false for "Obs & Gynae" and "Astreinte téléphone". */
export const hasOnlyCommentWords = (text: string) =>
  isCommentTitle(text) && plainWords(text).every((word) => COMMENT_WORDS.has(word));

/** Symbols distinguish short codes, such as "N" and "N*". */
export const getLabelKey = (label: string) =>
  label.length > 4 ? plainText(label) : plainText(label) + label.replace(/[\p{L}\p{N}\s.]/gu, '');

/** Rejects ranges of other things: "Lits 10-20", "Box 1-2", "2026-2027", "24/24". */
function readRange({ 0: range, 1: from = '', 2: to = '', index, input }: RegExpExecArray) {
  const [start, end] = [readStartTime(from), readEndTime(to)];
  if (!start || !end || /^24h? ?\//.test(range)) return undefined;
  // "1-5pm" does not say that it starts in the afternoon.
  if (/^[1-5]([:.]\d\d)?$/.test(from) && /p\.?m/i.test(to)) return undefined;
  if (!/^\d+$/.test(from + to)) return { start, end };
  const isPlausible =
    from.length > 2
      ? [start, end].every((time) => /[05]$|23:59/.test(time))
      : Number(from) >= 6 && Math.abs(Number(to) - Number(from)) >= 4 && !range.includes('/');
  return isPlausible && !NUMBERED_PLACE.test(input.slice(0, index)) ? { start, end } : undefined;
}

/** Finds the hours in a header or a code, if it has exactly one range, and its location. */
export function parseLabel(label: string): { hours?: Hours; location?: string } {
  const text = latinDigits(label);
  const ranges = [...text.matchAll(RANGE)].filter(readRange);
  const words = ranges
    .reduce((rest, [range]) => rest.replace(range, ' '), text)
    .replace(/\(\s*\)|\[\s*\]/g, ' ')
    .split(/\s+/)
    .filter((word) => /[\p{L}\p{N}&]/u.test(word));
  // "Urgences nuit" is at "Urgences", whereas "Hôpital de jour" is a location.
  const [previous, last] = [words.at(-2), words.at(-1)].map((word) => plainText(word ?? ''));
  if (PERIOD_WORDS.has(last ?? '') && previous !== 'de' && previous !== 'on') words.pop();
  const location = words.join(' ');
  const isCode = location.replace(/\d/g, '').length <= 2;
  const isPeriodName = plainWords(location).every(
    (word) => PERIOD_WORDS.has(word) || PERIOD_QUALIFIERS.has(word),
  );

  return {
    hours: ranges.length === 1 ? ranges.map(readRange)[0] : undefined,
    location: isCode || isPeriodName ? undefined : location,
  };
}

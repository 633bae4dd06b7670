import { day } from '@tanawub/shared/fields';
import type { DateOrder } from '@tanawub/shared/imports';
import { latinDigits, plainText } from '@tanawub/shared/spelling';
import { plusDays } from '@tanawub/shared/time';

/** What a cell means under each order. The two are equal for a date that is not ambiguous. */
export type DateReadings = Partial<Record<DateOrder, string>> & { weekday?: number };

export interface DateParts {
  numbers: string[];
  /** From 1, if the cell names the month. */
  month?: number;
  /** As `getUTCDay` numbers it, if the cell names the weekday. */
  weekday?: number;
}

const parseNameLists = (lists: string[]) => lists.map((names) => names.split(',').map(plainText));

// English, French, then the Arabic names of the Mashriq, the Maghreb and the Levant.
export const MONTH_NAMES = parseNameLists([
  'january, janvier, يناير, جانفي, كانون الثاني',
  'february, février, فبراير, فيفري, شباط',
  'march, mars, مارس, آذار',
  'april, avril, أبريل, أفريل, نيسان',
  'may, mai, مايو, ماي, أيار',
  'june, juin, يونيو, يونيه, جوان, حزيران',
  'july, juillet, يوليو, يوليوز, يوليه, جويلية, تموز',
  'august, août, أغسطس, غشت, أوت, آب',
  'september, septembre, سبتمبر, شتنبر, أيلول',
  'october, octobre, أكتوبر, تشرين الأول',
  'november, novembre, نوفمبر, نونبر, تشرين الثاني',
  'december, décembre, ديسمبر, دجنبر, كانون الأول',
]);

const WEEKDAY_NAMES = parseNameLists([
  'sunday, dimanche, الأحد, أحد, ح',
  'monday, lundi, الاثنين, اثنين, ن',
  'tuesday, mardi, الثلاثاء, ثلاثاء',
  'wednesday, weds, mercredi, الأربعاء, أربعاء, ر',
  'thursday, jeudi, الخميس, خميس',
  'friday, vendredi, الجمعة, جمعة',
  'saturday, samedi, السبت, سبت',
]);

const FILLER_WORDS = ['le', 'er', 'the', 'of', 'يوم'];
/** An ordinal's suffix, or the Arabic mark of a Gregorian year. */
const NUMBER_SUFFIX = /(?<=\d)(st|nd|rd|th)\b|م$(?<=\d{4}[\d ]*م)/g;

/** A time of day after the date. With a zone, only midnight is sure to stay on that day. */
const TRAILING_TIME =
  /[T ](\d\d?:\d\d(:[\d.]+)?( ?[ap]m)?|\d\d?h(\d\d)?|00:00[:0.]*(Z|[+-][\d:]+))$/i;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

export const getWeekday = (date: string) => new Date(date).getUTCDay();

/** Returns the ISO date, or undefined if the calendar has no such day. */
export function buildDate(...parts: [string | number, string | number, string | number]) {
  const [year = '', month, dayOfMonth] = parts.map((part) => String(part).padStart(2, '0'));
  const fullYear = String(parts[0]).length === 2 ? `20${year}` : year;
  return day.safeParse(`${fullYear}-${month}-${dayOfMonth}`).data;
}

const findIndexesByPrefix = (nameLists: string[][], prefix: string) =>
  nameLists.flatMap((names, index) => (names.some((name) => name.startsWith(prefix)) ? index : []));

/** Returns the number of the month that `text` names or abbreviates. */
export function findMonth(text: string): number | undefined {
  const exactIndex = MONTH_NAMES.findIndex((names) => names.includes(text));
  if (exactIndex >= 0) return exactIndex + 1;
  const [index, duplicate] = text.length >= 3 ? findIndexesByPrefix(MONTH_NAMES, text) : [];
  return index === undefined || duplicate ? undefined : index + 1;
}

export function splitDateTime(cell: string): { date: string; time: string } {
  const match = TRAILING_TIME.exec(latinDigits(cell));
  return { date: cell.slice(0, match?.index), time: match?.[1] ?? '' };
}

/**
 * Splits a whole or partial date. Returns undefined if `cell` has any other word. "mar" without
 * another month is March, unless `prefersWeekday` is set or the cell has a numeric month.
 */
export function parseDateParts(cell: string, prefersWeekday = false): DateParts | undefined {
  const { date } = splitDateTime(cell);
  if (/\p{N}:\p{N}/u.test(date)) return undefined;
  const text = plainText(date).replace(NUMBER_SUFFIX, '');
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER_WORDS.includes(word));
  if (words.length === 0) return { numbers };

  const onlyMonth = numbers.length < 3 ? findMonth(words.join(' ')) : undefined;
  if (onlyMonth && !prefersWeekday) return { numbers, month: onlyMonth };
  for (const index of [0, words.length - 1]) {
    const weekdays = findIndexesByPrefix(WEEKDAY_NAMES, words[index] ?? '');
    const otherWords = words.toSpliced(index, 1).join(' ');
    const month = findMonth(otherWords);
    if (weekdays.length > 0 && (month || !otherWords))
      return { numbers, month, weekday: weekdays.length === 1 ? weekdays[0] : undefined };
  }
  return onlyMonth ? { numbers, month: onlyMonth } : undefined;
}

const inBothOrders = (date?: string): DateReadings => ({ 'day-first': date, 'month-first': date });

function readParts({ numbers: [a = '', b, c, ...rest], month }: DateParts): DateReadings {
  if (month) {
    if (!b || c) return {};
    return inBothOrders(a.length === 4 ? buildDate(a, month, b) : buildDate(b, month, a));
  }
  if (!b && a.length === 8)
    return inBothOrders(buildDate(a.slice(0, 4), a.slice(4, 6), a.slice(6)));
  if (!b && /^[45]\d{4}$/.test(a)) return inBothOrders(plusDays(SPREADSHEET_DAY_ZERO, Number(a)));
  if (!b || !c || rest.length > 0) return {};
  if (a.length === 4) return inBothOrders(buildDate(a, b, c));
  return { 'day-first': buildDate(c, b, a), 'month-first': buildDate(c, a, b) };
}

export function readDate(cell: string): DateReadings {
  const parts = parseDateParts(cell);
  return parts ? { ...readParts(parts), weekday: parts.weekday } : {};
}

/**
 * Returns the order that most of a file's dates need. It is certain if no date contradicts it,
 * except that a single month-first date may be a typing error.
 */
export function detectDateOrder(dates: DateReadings[]): { order: DateOrder; isCertain: boolean } {
  const fitsOrder = ({ weekday, ...readings }: DateReadings, order: DateOrder) => {
    const date = readings[order];
    const hasTwoReadings = readings['day-first'] && readings['month-first'];
    return date && (!hasTwoReadings || weekday === undefined || weekday === getWeekday(date));
  };
  const countRequiring = (order: DateOrder, other: DateOrder) =>
    dates.filter((date) => fitsOrder(date, order) && !fitsOrder(date, other)).length;

  const dayFirstCount = countRequiring('day-first', 'month-first');
  const monthFirstCount = countRequiring('month-first', 'day-first');
  return monthFirstCount > dayFirstCount
    ? { order: 'month-first', isCertain: dayFirstCount === 0 && monthFirstCount > 1 }
    : { order: 'day-first', isCertain: dayFirstCount > 0 && monthFirstCount === 0 };
}

import { day } from '@tanawub/shared/fields';
import type { DateOrder } from '@tanawub/shared/imports';
import { latinDigits, plainText } from '@tanawub/shared/spelling';
import { plusDays } from '@tanawub/shared/time';

/** What a cell means under each order. The two are equal for a date that is not in doubt. */
type DateReadings = Partial<Record<DateOrder, string>>;

// English, French, then the Arabic names of the Mashriq, the Maghreb and the Levant.
const MONTHS = [
  'january, janvier, يناير, جانفي, كانون الثاني',
  'february, février, فبراير, فيفري, شباط',
  'march, mars, مارس, آذار',
  'april, avril, أبريل, أفريل, نيسان',
  'may, mai, مايو, ماي, أيار',
  'june, juin, يونيو, يونيه, جوان, حزيران',
  'july, juillet, يوليوز, يوليه, جويلية, تموز',
  'august, août, أغسطس, غشت, أوت, آب',
  'september, septembre, سبتمبر, شتنبر, أيلول',
  'october, octobre, أكتوبر, تشرين الأول',
  'november, novembre, نوفمبر, نونبر, تشرين الثاني',
  'december, décembre, ديسمبر, دجنبر, كانون الأول',
].map((names) => names.split(',').map(plainText));

const WEEKDAYS = plainText(
  'monday tuesday wednesday thursday friday saturday sunday ' +
    'lundi mardi mercredi jeudi vendredi samedi dimanche ' +
    'الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت الأحد',
).split(' ');

const FILLERS = ['le', 'er', 'the', 'of', 'st', 'nd', 'rd', 'th'];

/** A time of day after the date. With a zone, only midnight is sure to stay on that day. */
const TRAILING_TIME = /[T ](\d\d?:\d\d(:[\d.]+)?( ?[ap]m)?|00:00[:0.]*(Z|[+-][\d:]+))$/i;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

function dayOf(year: string, month: string, dayOfMonth: string): string | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return day.safeParse(`${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`).data;
}

const sure = (date: string | undefined): DateReadings => ({
  'day-first': date,
  'month-first': date,
});

function monthNamed(words: string[]): string | undefined {
  const typed = words.join(' ');
  const fits = (name: string) => name === typed || (typed.length >= 3 && name.startsWith(typed));
  const [month, rival] = MONTHS.flatMap((names, index) => (names.some(fits) ? index + 1 : []));
  return month && !rival ? String(month) : undefined;
}

function readNumbers([a = '', b, c, ...more]: string[]): DateReadings {
  if (!b && a.length === 8) return sure(dayOf(a.slice(0, 4), a.slice(4, 6), a.slice(6)));
  if (!b && /^[45]\d{4}$/.test(a)) return sure(plusDays(SPREADSHEET_DAY_ZERO, Number(a)));
  if (!b || !c || more.length > 0) return {};
  if (a.length === 4) return sure(dayOf(a, b, c));
  return { 'day-first': dayOf(c, b, a), 'month-first': dayOf(c, a, b) };
}

export function readDate(cell: string): DateReadings {
  const text = plainText(latinDigits(cell).replace(TRAILING_TIME, ''));
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLERS.includes(word));
  const [first = '', ...rest] = words;
  const withoutWeekday = WEEKDAYS.some((name) => name.startsWith(first)) ? rest : words;
  if (numbers.length !== 2) return withoutWeekday.length === 0 ? readNumbers(numbers) : {};

  // "mar" alone is March; before another month it is Tuesday.
  const month = monthNamed(words) ?? monthNamed(withoutWeekday);
  const [a = '', b = ''] = numbers;
  if (!month) return {};
  return sure(a.length === 4 ? dayOf(a, month, b) : dayOf(b, month, a));
}

/** The order that most of a file's dates need, and whether none of them contradicts it. */
export function orderOf(dates: Iterable<DateReadings>): { order: DateOrder; settled: boolean } {
  let dayFirst = 0;
  let monthFirst = 0;
  for (const readings of dates) {
    if (readings['day-first'] && !readings['month-first']) dayFirst += 1;
    if (readings['month-first'] && !readings['day-first']) monthFirst += 1;
  }
  return {
    order: monthFirst > dayFirst ? 'month-first' : 'day-first',
    settled: dayFirst > 0 !== monthFirst > 0,
  };
}

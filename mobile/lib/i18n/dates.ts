import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '@tanawub/shared/fields';

const dateLocales = { fr, ar, en: enGB };

/** For Latin script, then for Arabic, which does not abbreviate. */
const patterns = {
  heading: ['EEEE d MMMM', 'EEEE d MMMM'],
  short: ['EEE d MMM', 'EEEE d MMMM'],
  dayMonth: ['d MMM', 'd MMMM'],
  date: ['d MMM yyyy', 'd MMMM yyyy'],
  longDate: ['d MMMM yyyy', 'd MMMM yyyy'],
  month: ['LLLL yyyy', 'LLLL yyyy'],
  monthName: ['LLLL', 'LLLL'],
  shortMonth: ['LLL', 'LLLL'],
  weekday: ['EEE', 'EEEE'],
  weekdayName: ['EEEE', 'EEEE'],
  weekdayInitials: ['EEE', 'EEEEE'],
} as const;

export type DayStyle = keyof typeof patterns;

/** Writes a calendar day (or a `2027-03` month) in words. No time zone is involved. */
export function formatDay(day: string, style: DayStyle, locale: Locale): string {
  const date = parseISO(day);
  const pattern = patterns[style][locale === 'ar' ? 1 : 0];
  const premier = locale === 'fr' && date.getDate() === 1;
  const text = format(date, premier ? pattern.replace('d', 'do') : pattern, {
    locale: dateLocales[locale],
  });
  if (style.startsWith('weekday')) return text.replace('.', '');
  return style === 'heading' || style === 'month'
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : text;
}

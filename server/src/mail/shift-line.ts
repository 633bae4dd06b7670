import type { Locale } from '@tanawub/shared/fields';
import type { ShiftValues } from '@tanawub/shared/roster';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';

export type ShiftFacts = Omit<ShiftValues, 'assigneeId'>;

export function dayInWords(day: string, locale: Locale): string {
  return new Date(day).toLocaleDateString(locale === 'en' ? 'en-GB' : locale, {
    dateStyle: 'full',
    timeZone: 'UTC',
    numberingSystem: 'latn',
  });
}

export function shiftLine(shift: ShiftFacts, locale: Locale): string {
  const hours = locale === 'ar' ? leftToRight(hoursText(shift)) : hoursText(shift);
  return [dayInWords(shift.date, locale), hours, shift.location].join(' · ');
}

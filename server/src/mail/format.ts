import type { Locale } from '@tanawub/shared/fields';
import type { Group } from '@tanawub/shared/members';
import type { ActivitySchedule, ShiftSnapshot } from '@tanawub/shared/notifications';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import type { Detail } from './message';

const createDateFormatter =
  (options: Intl.DateTimeFormatOptions) => (date: string, locale: Locale) =>
    new Date(date).toLocaleDateString(locale === 'en' ? 'en-GB' : locale, {
      ...options,
      timeZone: 'UTC',
      numberingSystem: 'latn',
    });

export const formatFullDate = createDateFormatter({ dateStyle: 'full' });
export const formatShortDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

export function formatShift(shift: ShiftSnapshot, locale: Locale): Detail['value'] {
  const hours = locale === 'ar' ? leftToRight(hoursText(shift)) : hoursText(shift);
  return [formatFullDate(shift.date, locale), `${hours} · ${shift.location}`];
}

export const formatSchedule = (
  { date, time, place }: ActivitySchedule,
  locale: Locale,
): Detail['value'] => [formatFullDate(date, locale), `${time} · ${place}`];

export const formatGroup = ({ service, name, hospital }: Group) =>
  [service, name, hospital].join(' · ');

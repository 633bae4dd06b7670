import { locales, type Locale } from '@tanawub/shared/fields';
import type { Slot } from '@tanawub/shared/roster';
import { leftToRight } from '@tanawub/shared/spelling';
import { calendar as phrases } from '../i18n/phrases/calendar';
import type { EventFields } from '../ports/calendar';

/** The title includes the hours, because a phone with outdated zone rules shows wrong ones. */
const formatTitle = (hours: string, locale: Locale) =>
  `${phrases.eventTitle[locale]} ${locale === 'ar' ? leftToRight(hours) : hours}`;

/** Returns true if the app could have written `title`, in any language. */
export function isAppTitle(title: string): boolean {
  const hours = /\d\d:\d\d–\d\d:\d\d/.exec(title)?.[0];
  return hours !== undefined && locales.some((locale) => formatTitle(hours, locale) === title);
}

export function getEventFields(shift: Slot, locale: Locale): EventFields {
  const { start, end, startsAt, endsAt, location } = shift;
  const title = formatTitle(`${start}–${end}`, locale);
  return { title, startsAt, endsAt, location, allDay: false };
}

export type TitleAndTimes = Pick<EventFields, 'title' | 'startsAt' | 'endsAt'>;

export const hasSameTitleAndTimes = (a: TitleAndTimes, b: TitleAndTimes) =>
  a.title === b.title && a.startsAt === b.startsAt && a.endsAt === b.endsAt;

export const hasSameFields = (a: EventFields, b: EventFields) =>
  hasSameTitleAndTimes(a, b) && a.location === b.location && a.allDay === b.allDay;

import * as z from 'zod';
import { locales, text, type Locale } from './fields';

/** A text in up to three languages. An empty one has not been written. */
export const localized = z.object({ fr: z.string(), ar: z.string(), en: z.string() });
export type Localized = z.infer<typeof localized>;

export const unwritten: Localized = { fr: '', ar: '', en: '' };

export function localizedInput(max: number) {
  const version = text(max).trim().default('');
  return z.object({ fr: version, ar: version, en: version });
}

export const TITLE_MAX = 160;

/** Needs at least one language. */
export const localizedTitle = localizedInput(TITLE_MAX).refine(
  (versions) => locales.some((locale) => versions[locale]),
  {
    params: { rule: 'oneLanguage' },
  },
);

/** Returns `locale` if `versions` is written in it, or else the first of French, Arabic, English. */
export const selectLanguage = (versions: Localized, locale: Locale): Locale =>
  [locale, ...locales].find((language) => versions[language]) ?? locale;

export const readIn = (versions: Localized, locale: Locale) =>
  versions[selectLanguage(versions, locale)];

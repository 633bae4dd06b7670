// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isApiError } from '@tanawub/shared/api-errors';
import { locales, type Locale } from '@tanawub/shared/fields';
import { NetworkError, ServerError } from '../api/client';
import { catalog } from './catalog';
import type { Phrases } from './phrase';

type Catalog = typeof catalog;
type English<Entry> = Entry extends { en: { other: infer Text } }
  ? Text
  : Entry extends { en: infer Text }
    ? Text
    : never;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Topic in keyof Catalog]: { [Key in keyof Catalog[Topic]]: English<Catalog[Topic][Key]> };
      };
    };
  }
}

/** French punctuation must not start a line. The font has no narrow space, so this is U+00A0. */
const bindPunctuation = (text: string) =>
  text.replace(/ ([:;?!»%])/g, '\u00A0$1').replace(/« /g, '«\u00A0');

function getResources(phrases: Phrases, locale: Locale): Record<string, string> {
  const entries = Object.entries(phrases).flatMap(([key, phrase]): [string, string][] => {
    const text = phrase[locale];
    if (typeof text === 'string') return [[key, text]];
    const forms = { many: text.other, ...(locale === 'ar' && { zero: text.other }), ...text };
    return Object.entries(forms).map(([form, words]) => [`${key}_${form}`, words]);
  });
  return Object.fromEntries(entries.map(([key, text]) => [key, bindPunctuation(text)]));
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .init({ resources: {}, initAsync: false, interpolation: { escapeValue: false } });

export function setLocale(locale: Locale): void {
  if (i18n.language === locale) return;
  const topics = Object.entries(catalog).map(([topic, phrases]) => [
    topic,
    getResources(phrases, locale),
  ]);
  i18n.addResourceBundle(locale, 'translation', Object.fromEntries(topics));
  void i18n.changeLanguage(locale);
}

/** The first of the device's languages that the app speaks, or French. */
export function selectLocale(languages: (string | null)[]): Locale {
  return languages.flatMap((language) => locales.filter((known) => known === language))[0] ?? 'fr';
}

export function formatError(error: unknown): string {
  if (isApiError(error)) return i18n.t(`apiError.${error.code}`, { replace: error.details });
  if (error instanceof ServerError) return i18n.t('common.serverErrorText');
  return i18n.t(error instanceof NetworkError ? 'common.unreachable' : 'common.failed');
}

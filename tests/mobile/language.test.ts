import { expect, test } from 'vitest';
import { i18n, selectLocale, setLocale } from '@/lib/i18n';
import { catalog } from '@/lib/i18n/catalog';
import { formatDay } from '@/lib/i18n/dates';

const blanksOf = (text) =>
  [...(text.other ?? text).matchAll(/{{(\w+)}}/g)].map(([, name]) => name).sort();

test('every translation fills the same blanks', () => {
  for (const [key, { en, fr, ar }] of Object.values(catalog).flatMap(Object.entries)) {
    expect([blanksOf(fr), blanksOf(ar)], key).toEqual([blanksOf(en), blanksOf(en)]);
  }
});

test('Arabic counts take their own forms, in Latin digits', () => {
  setLocale('ar');
  expect([0, 1, 2, 3, 11, 100].map((count) => i18n.t('swaps.colleagues', { count }))).toEqual([
    '0 زميل',
    'زميل واحد',
    'زميلان',
    '3 زملاء',
    '11 زميلًا',
    '100 زميل',
  ]);
});

test('what a user typed is never read as a template', () => {
  setLocale('fr');
  expect(i18n.t('common.quoted', { text: '$t(common.back) {{text}} $& <b>' })).toBe(
    '«\u00A0$t(common.back) {{text}} $& <b>\u00A0»',
  );
});

test('an unsupported device language gives French', () => {
  expect([selectLocale(['es']), selectLocale([null, 'ar', 'en'])]).toEqual(['fr', 'ar']);
});

test('days are written in each language', () => {
  expect(['fr', 'ar', 'en'].map((locale) => formatDay('2027-03-01', 'heading', locale))).toEqual([
    'Lundi 1er mars',
    'الاثنين 1 مارس',
    'Monday 1 March',
  ]);
});

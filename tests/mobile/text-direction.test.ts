import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatBidiText, getTextDirection, isolateNumbers } from '@/lib/text-direction';

const showIsolates = (text) => text.replaceAll('\u2066', '[').replaceAll('\u2069', ']');

test.for([
  ['CHU ابن سينا يفتح باب التسجيل', undefined, 'rtl'],
  ['CHU Ibn Rochd: إضراب', 'ar', 'rtl'],
  ['مرحبا à tous les nouveaux résidents', 'fr', 'ltr'],
  ['Texte saisi sous l’onglet arabe', 'ar', 'ltr'],
  ['نص كُتب في خانة الفرنسية', 'fr', 'rtl'],
  ['06 61 23 45 67', 'ar', undefined],
])('the direction of "%s" entered under %s is %s', ([text, language, expected]) => {
  expect(getTextDirection(text, language)).toBe(expected);
});

test.for([
  'اتصل بالرقم [06 61 23 45 67] مساء',
  'الهاتف ([+212 (0)5 22 48 20 20]).',
  'الهاتف: [(+216) 71 123 456]',
  'الهاتف [06 61 23 45 67/06 62 33 44 55]',
  'الهاتف/[06 61 23 45 67]',
  'للاتصال:\n-[06 61 23 45 67]',
  'الكتابة Tel.06 61 23 45 67',
  'منحة [12 500] درهم',
  'أيام [14-16] مارس 2027 10:00',
  'من [08:00–20:00]',
  'الجرعة [2*500mg] ثم [1.5g*3/j]',
  'الجرعة 500 ملغ كل 6 ساعات',
  'لقاح COVID-19 متوفر',
])('isolates the bracketed numbers of "%s"', (expected) => {
  expect(showIsolates(isolateNumbers(expected.replace(/[[\]]/g, '')))).toBe(expected);
});

test('each group of a phone number in Arabic digits ends with a left-to-right mark', () => {
  expect(showIsolates(isolateNumbers('الهاتف ٧١ ١٢٣ ٤٥٦'))).toBe(
    'الهاتف [٧١\u200E ١٢٣\u200E ٤٥٦\u200E]',
  );
});

test('each Arabic line with a Latin word starts with a right-to-left mark', () => {
  expect(formatBidiText('CHU الرباط\nECG للمقيمين', 'rtl')).toBe(
    '\u200FCHU الرباط\n\u200FECG للمقيمين',
  );
});

test('formatting adds only control characters', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0129 +-*(.:)\nagجر'), maxLength: 40 });
  fc.assert(
    fc.property(text, (input) => formatBidiText(input, 'rtl').replace(/\p{Cf}/gu, '') === input),
    { seed: 1 },
  );
});

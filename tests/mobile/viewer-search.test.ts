import { expect, test } from 'vitest';
import { createSearchIndex, findMatches } from '@/viewer/search';

const findTexts = (source, query) =>
  findMatches(createSearchIndex(source), query).map(({ index, length }) =>
    source.slice(index, index + length),
  );

test.for([
  ['a ligature letter', 'Œstradiol 2 mg', 'oestradiol', 'Œstradiol'],
  ['a ligature letter in the query', 'Oestradiol', 'œstradiol', 'Oestradiol'],
  ['a typographic ligature', 'la ﬁbrine', 'fibrine', 'ﬁbrine'],
  ['a unit with or without a space', 'Amoxicilline 1 g', '1g', '1 g'],
  ['either decimal separator', 'dose 2,5 mg', '2.5', '2,5'],
  ['presentation forms', 'ﺑﺎراﺳﻴﺘﺎﻣﻮل 500', 'باراسيتامول', 'ﺑﺎراﺳﻴﺘﺎﻣﻮل'],
  ['a word in visual order', '500 لوماتيساراب', 'باراسيتامول', 'لوماتيساراب'],
  ['a vowel mark and a stray space', 'م ُضاد حيوي', 'مضاد', 'م ُضاد'],
  ['a hamza', 'أموكسيسيلين', 'اموكسيسيلين', 'أموكسيسيلين'],
  ['a swapped lam-alef', 'عالج الألم', 'علاج', 'عالج'],
  ['Persian code points', 'کیتامین', 'كيتامين', 'کیتامین'],
])('finds %s', ([_case, source, query, expected]) => {
  expect(findTexts(source, query)).toEqual([expected]);
});

test.for([
  ['25 in 2,5', 'dose 2,5 mg', '25'],
  ['a word across two Latin words', 'sodium glucose', 'mg'],
  ['a short Arabic word in reverse', 'مد', 'دم'],
  ['a query of punctuation', 'a.b (c)', '.('],
])('does not find %s', ([_case, source, query]) => {
  expect(findTexts(source, query)).toEqual([]);
});

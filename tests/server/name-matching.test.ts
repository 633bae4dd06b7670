import { expect, test } from 'vitest';
import { createNameSearch } from '@tanawub/server/services/members/names';

const names = [
  'Amina Benali',
  'Youssef El Idrissi',
  'Sami Ben Slimane',
  'Yanis Kassi',
  'Mourad Aït Ali',
  'Mohamed Tahiri',
  'Meriem Saadi',
  'عبد الرحمن الوزاني',
  'سلمى الفاسي',
];
const searchNames = createNameSearch(names.map((fullName) => ({ fullName })));

test.for([
  ['BENALI A.', 'Amina Benali'],
  ['Dr Benali', 'Amina Benali'],
  ['Amina', 'Amina Benali'],
  ['AB', 'Amina Benali'],
  ['Y.E.I.', 'Youssef El Idrissi'],
  ['MS', 'Meriem Saadi'],
  ['Elidrissi Y', 'Youssef El Idrissi'],
  ['Youcef Idrissi', 'Youssef El Idrissi'],
  ['Benslimane', 'Sami Ben Slimane'],
  ['Kaci', 'Yanis Kassi'],
  ['Dr AIT ALI', 'Mourad Aït Ali'],
  ['Med Tahiri', 'Mohamed Tahiri'],
  ['Mohamed Amine Tahiri', 'Mohamed Tahiri'],
  ['عبدالرحمن', 'عبد الرحمن الوزاني'],
  ['د. فاسي', 'سلمى الفاسي'],
])('"%s" suggests %s alone', ([name, expected]) => {
  expect(searchNames(name)).toEqual([{ fullName: expected }]);
});

test.for(['Karim Benali', 'Amina Tazi', 'El', 'Zoé', 'X', ''])('"%s" suggests nobody', (name) => {
  expect(searchNames(name)).toEqual([]);
});

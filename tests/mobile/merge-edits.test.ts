import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeEdits } from '@/lib/merge-edits';

const base = { title: { fr: 'Congrès', ar: '' }, place: 'Rabat', images: [{ key: 'a' }] };
const merge = (local, remote) => mergeEdits(base, { ...base, ...local }, { ...base, ...remote });

test('edits of two languages of one text are both kept', () => {
  const local = { title: { fr: 'Congrès 2027', ar: '' } };
  const remote = { title: { fr: 'Congrès', ar: 'مؤتمر' } };
  expect(merge(local, remote).title).toEqual({ fr: 'Congrès 2027', ar: 'مؤتمر' });
});

test('a field that both changed keeps what was typed', () => {
  expect(merge({ place: 'Fès' }, { place: 'Oujda' }).place).toBe('Fès');
});

test('a list keeps the additions and removals of both', () => {
  const local = { images: [{ key: 'a' }, { key: 'b' }] };
  expect(merge(local, { images: [{ key: 'c' }] }).images).toEqual([{ key: 'c' }, { key: 'b' }]);
});

test('an image that an earlier save already stored is not added twice', () => {
  const local = { images: [{ key: 'a' }, { key: 'b', local: { uri: 'file:///b.jpg' } }] };
  const remote = { images: [{ key: 'a' }, { key: 'b' }] };
  expect(merge(local, remote).images).toEqual(remote.images);
});

test('edits of different fields never overwrite each other', () => {
  const value = fc.oneof(fc.string(), fc.boolean(), fc.array(fc.uuid()));
  fc.assert(
    fc.property(value, value, value, value, (first, second, newFirst, newSecond) => {
      expect(
        mergeEdits({ first, second }, { first: newFirst, second }, { first, second: newSecond }),
      ).toEqual({ first: newFirst, second: newSecond });
    }),
    { seed: 1 },
  );
});

import MarkdownIt from 'markdown-it';
import { expect, test } from 'vitest';
import { preserveTypedText } from '@/lib/markdown';

const parser = MarkdownIt().use(preserveTypedText);
const renderHtml = (source) => parser.render(source).trim().replaceAll('&gt;', '>');

test.for([
  '1g*3/j pendant 7 j, puis 500mg*2/j',
  '1g *3/j puis 500mg* 2/j',
  '(10 mg/kg)*2 puis (5 mg/kg)*3',
  '2*(500 mg) ou 3*(250 mg)*j',
  '10**3 à 10**5 UFC',
  'قرص*3 ثم قرص*2',
  'قرص *٣ ثم قرص* ٢',
  '> ٣٨ درجة',
  '> 38 °C : hémocultures',
  '>= 65 ans',
])('"%s" is shown as typed', (source) => {
  expect(renderHtml(source)).toBe(`<p>${source}</p>`);
});

test.for([
  ['**1g*3/j** pendant *sept jours*', '<p><strong>1g*3/j</strong> pendant <em>sept jours</em></p>'],
  ['**500 mg**, matin', '<p><strong>500 mg</strong>, matin</p>'],
  ['> Citation', '<blockquote>\n<p>Citation</p>\n</blockquote>'],
])('"%s" keeps its formatting', ([source, expected]) => {
  expect(renderHtml(source)).toBe(expected);
});

test('an indented paragraph is not code', () => {
  expect(renderHtml('Titre\n\n\tChers **collègues**')).toBe(
    '<p>Titre</p>\n<p>Chers <strong>collègues</strong></p>',
  );
});

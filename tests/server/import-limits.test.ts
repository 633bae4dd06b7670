import { CFB } from '@e965/xlsx';
import { expect } from 'vitest';
import { plusDays } from '@tanawub/shared/time';
import { test } from '../support/import-test';
import { createWorkbook, csv, importerFor, sample } from '../support/imports';
import { spawnServer } from '../support/release-server';
import { outcome } from '../support/server-test';
import { clientFor } from '../support/test-server';

const POSTS = Array.from({ length: 20 }, (_, index) => `Unité ${index} 8h-20h`);

function createGrid(dayCount) {
  const days = Array.from({ length: dayCount }, (_, index) => [
    plusDays('2027-03-01', index),
    ...POSTS.map(() => 'Amina Benali'),
  ]);
  return createWorkbook(
    { Gardes: [['Gardes'], ['Date', ...POSTS], ...days] },
    { merges: ['A1:XFD1'] },
  );
}

/** Replaces text in one XML entry of a workbook. */
function replaceXml(workbook, entryName, pattern, replacement) {
  const archive = CFB.read(workbook, { type: 'buffer' });
  const entry = CFB.find(archive, entryName);
  entry.content = Buffer.from(Buffer.from(entry.content).toString().replace(pattern, replacement));
  entry.size = entry.content.length;
  return CFB.write(archive, { type: 'buffer', fileType: 'zip', compression: true });
}

/** Builds an .ods file of one shift, followed by a million rows of 1,024 copies of a cell. */
function createRepeatingOds(cellEnd) {
  const rows = [
    ['Date', 'Bloc 8h-20h'],
    ['2027-03-01', 'Amina Benali'],
  ];
  const repeatedRows =
    '<table:table-row table:number-rows-repeated="1000000">' +
    `<table:table-cell table:number-columns-repeated="1024" ${cellEnd}</table:table-row>`;
  const workbook = createWorkbook({ Gardes: rows }, { bookType: 'ods' });
  return replaceXml(workbook, 'content.xml', '</table:table>', `${repeatedRows}$&`);
}

test('300,000 blank rows under a title are previewed', async ({ team }) => {
  const file = `Gardes\n${csv('2027-03-01,8,20,Bloc,Amina Benali')}${'\n,,,,,'.repeat(300_000)}`;
  expect((await team.preview(file)).rows).toHaveLength(1);
});

test('10,000 shifts under a title merged across every column are previewed', async ({ team }) => {
  expect((await team.preview(createGrid(500))).rows).toHaveLength(10_000);
});

test('more than 10,000 shifts in a grid are refused', async ({ team }) => {
  expect(outcome(await team.upload(createGrid(501)))).toBe('413 file_too_long');
});

test('a workbook that unpacks to more than 64 MB is refused', async ({ team }) => {
  const archive = CFB.read(createGrid(1), { type: 'buffer' });
  CFB.utils.cfb_add(archive, 'padding.xml', Buffer.alloc(64 * 2 ** 20, ' '));
  const file = CFB.write(archive, { type: 'buffer', fileType: 'zip', compression: true });
  expect(outcome(await team.upload(file))).toBe('413 file_unpacks_too_large');
});

test('an .ods file that repeats a filled cell a billion times is refused', async ({ team }) => {
  const file = createRepeatingOds(
    'office:value-type="string"><text:p>x</text:p></table:table-cell>',
  );
  expect(outcome(await team.upload(file))).toBe('413 file_too_many_cells');
});

test('an .ods file that repeats an empty cell a billion times is previewed', async ({ team }) => {
  const file = createRepeatingOds('table:style-name="ce1"/>');
  expect((await team.preview(file)).rows).toHaveLength(1);
});

test('a merged range that covers too many cells is refused', async ({ team }) => {
  const rows = Array(400).fill(['x', 'x']);
  const workbook = createWorkbook({ Gardes: rows }, { merges: ['A2:XFD400'] });
  const file = replaceXml(workbook, 'sheet1.xml', 'r="B1"', 'r="XFD1"');
  expect(outcome(await team.upload(file))).toBe('413 file_too_many_cells');
});

test('a truncated workbook is refused as damaged', async ({ team }) => {
  expect(outcome(await team.upload(createGrid(1).subarray(0, 2000)))).toBe('422 file_damaged');
});

test('the release build reads a workbook, and its worker thread does not block a stop', async ({
  team,
  testServer,
}) => {
  const server = await spawnServer(testServer.environment);
  const { upload } = importerFor(clientFor(server.url, team.officer.session.token), team.group);
  const { body } = await upload(sample('layouts/two-columns.xls'));
  expect([await server.stop(), body.rows?.length]).toEqual([0, 31]);
});

const ROW_OR_CELL_TAG = /<table:table-(row|cell)(\s[^<>]*)?>(<text:p>)?/g;

const readRepeatCount = (attributes: string) =>
  Number(/-repeated="(\d+)"/.exec(attributes)?.[1] ?? 1);

/**
 * Counts the filled cells that SheetJS would allocate for an entry of an .ods file. LibreOffice
 * also repeats empty cells to the end of a sheet, but those are not allocated.
 */
export function countOdsCells(entry: Buffer): number {
  if (!entry.includes('<table:table-row')) return 0;
  let [cellCount, rowCount] = [0, 1];
  for (const [, tag, attributes = '', text] of entry.toString('latin1').matchAll(ROW_OR_CELL_TAG)) {
    if (tag === 'row') rowCount = readRepeatCount(attributes);
    else if (text || attributes.includes('value-type='))
      cellCount += rowCount * readRepeatCount(attributes);
  }
  return cellCount;
}

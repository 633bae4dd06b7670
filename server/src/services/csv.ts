import { stringify } from 'csv-stringify/sync';

/** Formats `rows` for Excel in a French locale. A cell that looks like a formula stays text. */
export const formatCsv = (rows: unknown[][]) =>
  stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
  });

import type { FileRow, Layout } from '@tanawub/shared/imports';
import type { RegisterIndex } from './register-index';

export interface ExtractionContext {
  register: RegisterIndex;
  sheetName: string;
  isCsv: boolean;
  today: string;
  /** The officer's choice, for dates that lack a month or a year. */
  month?: string;
}

/** Set if some dates lack a month or a year. `value` is absent if nothing supplies it. */
export type AssumedMonth = { value?: string } | undefined;

/** A sheet, read in one layout. */
export interface Extraction {
  layout: Layout;
  entries: FileRow[];
  month: AssumedMonth;
  /** Text in or below the table that gave no entry, such as a signature or a total. */
  ignored: string[];
  /** From 0 to 1: how well the sheet's structure fits the layout. */
  confidence: number;
  /** Every column has a known role, so no other layout needs to be tried. */
  isDefinite?: boolean;
}

export interface DateCell {
  text: string;
  /** The text of a separate weekday cell. */
  weekday: string;
  /** The text between the previous date and this one, which may name a month. */
  titles: string[];
}

/** A filled cell in the body of a grid. */
export interface GridCell {
  reference: string;
  text: string;
  date: string;
  endDate?: string;
  /** The header cells of its column or row, on the axis that does not hold the dates. */
  headings: string[];
  /** `headings` as one text, with blanks filled from the previous column or row. */
  post: string;
  /** A subdivision of its date, such as "Nuit". */
  period: string;
}

export interface Grid extends Pick<Extraction, 'month' | 'ignored' | 'confidence'> {
  cells: GridCell[];
  /** The title of each position of `GridCell.headings`, such as "Nom". */
  headingTitles: string[];
}

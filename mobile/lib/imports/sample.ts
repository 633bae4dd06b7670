import { groupBy } from '@tanawub/shared/collections';
import type { Layout } from '@tanawub/shared/imports';

export const dimensions = ['date', 'label', 'name'] as const;
export type Dimension = (typeof dimensions)[number];

export type SampleEntry = Record<Dimension, string>;
export interface SampleCell {
  text: string;
  /** Absent for a grid's corner. */
  dimension?: Dimension;
}

const SAMPLE_SIZE = 3;

export const GRID_AXES = {
  'dates-by-posts': { down: 'date', across: 'label', cell: 'name' },
  'dates-by-names': { down: 'date', across: 'name', cell: 'label' },
  'names-by-days': { down: 'name', across: 'date', cell: 'label' },
  'posts-by-dates': { down: 'label', across: 'date', cell: 'name' },
} as const;

/** Arranges the first entries as `layout` does, to show how a file was understood. */
export function buildSample(entries: SampleEntry[], layout: Layout): SampleCell[][] {
  if (layout === 'list') {
    return entries
      .slice(0, SAMPLE_SIZE)
      .map((entry) => dimensions.map((dimension) => ({ dimension, text: entry[dimension] })));
  }
  const { down, across, cell } = GRID_AXES[layout];
  const rows = [...groupBy(entries, (entry) => entry[down])].slice(0, SAMPLE_SIZE);
  const headings = [...new Set(entries.map((entry) => entry[across]))];
  const columns = (across === 'date' ? headings.sort() : headings).slice(0, SAMPLE_SIZE);

  return [
    [{ text: '' }, ...columns.map((text) => ({ text, dimension: across }))],
    ...rows.map(([heading, rowEntries]) => [
      { text: heading, dimension: down },
      ...columns.map((column) => ({
        dimension: cell,
        text: rowEntries
          .flatMap((entry) => (entry[across] === column ? entry[cell] : []))
          .join(' / '),
      })),
    ]),
  ];
}

import { Fragment, type ReactElement } from 'react';
import type { PreviewRow } from '@tanawub/shared/imports';
import type { ImportSession } from '@/hooks/imports';
import { linesOf, type Line } from '../ui/list';
import { ResultRow } from './result-row';

/** The key keeps a recycled view from carrying one question's state to another. */
export const createLine = (id: string, element: ReactElement): Line => ({
  id,
  kind: 'card',
  draw: () => <Fragment key={id}>{element}</Fragment>,
});

export function createRowLines(
  id: string,
  heading: ReactElement,
  rows: PreviewRow[],
  session: ImportSession,
): Line[] {
  return linesOf({
    id,
    kind: 'row',
    heading: () => heading,
    items: rows.map((row) => ({ id: `${id} ${row.key}`, row })),
    draw: ({ row }) => <ResultRow session={session} row={row} />,
  });
}

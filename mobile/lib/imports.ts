import { groupBy } from '@tanawub/shared/collections';
import {
  rowProblems,
  type ImportChoices,
  type PreviewRow,
  type RowChoice,
  type RowProblem,
} from '@tanawub/shared/imports';

/** Rows that one choice settles. */
export interface Question {
  id: string;
  problem: RowProblem;
  rows: [PreviewRow, ...PreviewRow[]];
}

const sharedBy: Record<RowProblem, (row: PreviewRow) => unknown> = {
  date_order: () => '',
  bad_date: (row) => row.date || row.line,
  bad_time: (row) => (row.start && row.end ? `${row.start} ${row.end}` : row.line),
  bad_location: (row) => row.location,
  doubtful_hours: (row) => row.hoursKey,
  ambiguous_name: (row) => row.nameKey,
  unknown_name: (row) => row.nameKey,
  repeated_row: () => '',
  ambiguous_shift: (row) => row.line,
  undoes_change: (row) => row.line,
};

/** `apart` holds the names whose namesakes the officer wants to choose row by row. */
export function questionsOf(rows: PreviewRow[], apart: string[]): Question[] {
  const flagged = rows.filter((row) => row.problems.length > 0);
  return rowProblems.flatMap((problem) => {
    const keyOf = (row: PreviewRow) =>
      `${problem} ${problem === 'ambiguous_name' && apart.includes(row.nameKey) ? row.line : sharedBy[problem](row)}`;
    const concerned = flagged.filter((row) => row.problems.includes(problem));
    return [...groupBy(concerned, keyOf)].map(([id, alike]) => ({ id, problem, rows: alike }));
  });
}

export const forRows = (rows: PreviewRow[], choice: RowChoice): ImportChoices => ({
  rows: Object.fromEntries(rows.map((row) => [row.line, choice])),
});

/** The officer's answers so far as one set, in which later ones win. */
export function mergeChoices(answers: ImportChoices[]): ImportChoices {
  return answers.reduce<ImportChoices>((all, next) => {
    const rows = Object.entries(next.rows ?? {}).map(
      ([line, choice]) => [line, { ...all.rows?.[line], ...choice }] as const,
    );
    return {
      dateOrder: next.dateOrder ?? all.dateOrder,
      names: { ...all.names, ...next.names },
      ends: { ...all.ends, ...next.ends },
      rows: { ...all.rows, ...Object.fromEntries(rows) },
    };
  }, {});
}

/** `17:00` for a shift typed 8:00–5:00, when that reading keeps it within the day. */
export function afternoonEnd({ start, end }: PreviewRow): string | undefined {
  const later = `${Number(end.slice(0, 2)) + 12}${end.slice(2)}`;
  return later > start && later < '24:00' ? later : undefined;
}

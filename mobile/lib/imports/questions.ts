import { groupBy } from '@tanawub/shared/collections';
import { rowProblems, type PreviewRow, type RowProblem } from '@tanawub/shared/imports';
import type { Hours } from '@tanawub/shared/shift-rules';

export const importSteps = ['file', 'shifts', 'names', 'review'] as const;
export type ImportStep = (typeof importSteps)[number];

export type Rows = [PreviewRow, ...PreviewRow[]];

/** The flagged rows that one answer resolves. */
export interface Question {
  id: string;
  step: ImportStep;
  problem: RowProblem;
  rows: Rows;
}

/** For each problem: the step that asks about it, and what the rows of one question share. */
const GROUPINGS: Record<RowProblem, [ImportStep, (row: PreviewRow) => string | undefined]> = {
  unknown_hours: ['shifts', (row) => row.labelKey],
  doubtful_label: ['shifts', (row) => row.labelKey],
  date_order: ['shifts', () => ''],
  bad_date: ['shifts', (row) => row.date || row.key],
  wrong_weekday: ['shifts', (row) => row.date],
  distant_date: ['shifts', (row) => row.date],
  transposed_date: ['shifts', () => ''],
  bad_time: ['shifts', (row) => (row.start && row.end ? `${row.start} ${row.end}` : row.key)],
  bad_end_date: ['shifts', () => ''],
  long_shift: ['shifts', (row) => `${row.start} ${row.end}`],
  bad_location: ['shifts', (row) => row.location],
  doubtful_hours: ['shifts', (row) => row.hoursKey],
  ambiguous_name: ['names', (row) => row.nameKey],
  unknown_name: ['names', (row) => row.nameKey],
  repeated_row: ['review', () => ''],
  unknown_relation: ['review', () => ''],
  ambiguous_shift: ['review', (row) => row.key],
  undoes_change: ['review', (row) => row.key],
};

export function listQuestions(rows: PreviewRow[]): Question[] {
  const flagged = rows.filter((row) => row.problems.length > 0);
  return rowProblems.flatMap((problem) => {
    const [step, getGroupKey] = GROUPINGS[problem];
    const groups = groupBy(
      flagged.filter((row) => row.problems.includes(problem)),
      getGroupKey,
    );
    return [...groups].map(([key, group]) => ({
      id: `${problem} ${key}`,
      step,
      problem,
      rows: group,
    }));
  });
}

/** Returns the hours of `hoursKey` as written and, if it is possible, 8:00–5:00 as 08:00–17:00. */
export function listHoursReadings(hoursKey: string): Hours[] {
  const [start = '', end = ''] = hoursKey.split('-');
  const afternoonEnd = `${Number(end.slice(0, 2)) + 12}${end.slice(2)}`;
  const ends = afternoonEnd > start && afternoonEnd < '24:00' ? [end, afternoonEnd] : [end];
  return ends.map((each) => ({ start, end: each }));
}

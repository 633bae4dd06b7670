import * as z from 'zod';
import { day, id, instant, line, text } from './fields';
import { member, memberStatus } from './members';
import { shiftValues } from './roster';

export const IMPORT_MAX_BYTES = 10 * 1024 * 1024;
export const IMPORT_MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 10_000;

const lineNumber = z.int32().positive();
const cell = text(500);
const cells = z.object({ date: cell, start: cell, end: cell, location: cell, memberName: cell });
export type Cells = z.infer<typeof cells>;

/** A row of the file, as it was typed. */
const fileRow = cells.extend({ line: lineNumber });
export type FileRow = z.infer<typeof fileRow>;

const nameChoice = z.discriminatedUnion('action', [
  z.object({ action: z.literal('assign'), memberId: id }),
  z.object({ action: z.literal('create'), memberStatus }),
  z.object({ action: z.literal('skip') }),
]);
export type NameChoice = z.infer<typeof nameChoice>;

const rowChoice = cells
  .omit({ memberName: true })
  .extend({
    skip: z.boolean(),
    /** Picks one of several namesakes for this row alone. */
    memberId: id,
    /** Which of several existing shifts the row corrects; null for none of them. */
    shiftId: id.nullable(),
    /** Whether the row may undo a swap, an edit or a cancellation. */
    overwrite: z.boolean(),
  })
  .partial();
export type RowChoice = z.infer<typeof rowChoice>;

export const layouts = [
  'list',
  'dates-by-posts',
  'names-by-days',
  'posts-by-dates',
  'dates-by-names',
] as const;
export type Layout = (typeof layouts)[number];

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** The officer's answers to a preview's problems. */
export const importChoices = z
  .object({
    dateOrder: z.enum(dateOrders),
    /** By a row's `nameKey`: settles every row with that name. */
    names: z.record(z.string(), nameChoice),
    /** By a row's `hoursKey`: the end that every row with those hours really has. */
    ends: z.record(z.string(), shiftValues.shape.end),
    /** By line number. */
    rows: z.record(z.string(), rowChoice),
    /** By shift id: what becomes of a shift that the file no longer has. */
    missing: z.record(z.string(), z.enum(['keep', 'cancel'])),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoices>;

export const rowProblems = [
  'date_order',
  'bad_date',
  'bad_time',
  'bad_location',
  'doubtful_hours',
  'ambiguous_name',
  'unknown_name',
  'repeated_row',
  'ambiguous_shift',
  'undoes_change',
] as const;
export type RowProblem = (typeof rowProblems)[number];

const existingShift = shiftValues.extend({ id, cancelled: z.boolean() });
export type ExistingShift = z.infer<typeof existingShift>;

/** A row as understood: ISO date and `HH:mm`, or the cell as typed where it could not be read. */
const previewRow = fileRow.extend({
  /** What blocks the import. */
  problems: z.array(z.enum(rowProblems)),
  /** What importing the row would do; absent while it has a problem. */
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped']).optional(),
  nameKey: z.string(),
  hoursKey: z.string().optional(),
  memberId: id.optional(),
  /** The two readings of a date whose order is in doubt: day first, month first. */
  readings: z.tuple([day, day]).optional(),
  repeatsLine: lineNumber.optional(),
  /** The shift that the row changes, or those between which it hesitates. */
  shifts: z.array(existingShift).optional(),
  /** The person has another shift at the same time. It does not block. */
  doubleBooked: z.boolean().optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

/** A name of the file that does not match exactly one member of the group. */
const openName = z.object({
  key: z.string(),
  name: z.string(),
  kind: z.enum(['namesakes', 'person', 'placeholder', 'several']),
  /** The namesakes, or the members with a close name. */
  candidateIds: z.array(id),
  /** Set if no member of the group has this name and exactly one member of another group does. */
  otherGroupMemberId: id.optional(),
});
export type OpenName = z.infer<typeof openName>;

export const importPreview = z.object({
  /** Stands for the roster and the register as the preview found them. */
  basis: z.string(),
  fileName: z.string(),
  fileRows: z.array(fileRow),
  rows: z.array(previewRow),
  names: z.array(openName),
  /** Shifts within the file's dates that the file does not have. */
  missing: z.array(existingShift),
  /** Every member whom the preview mentions by id. */
  members: z.array(member),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const importDraft = z.object({
  groupId: id,
  fileName: line(255),
  fileRows: z.array(fileRow).min(1).max(IMPORT_MAX_ROWS),
  choices: importChoices.default({}),
});
export type ImportDraft = z.infer<typeof importDraft>;

export const importInput = importDraft.extend({ id: id.optional(), basis: text(100) });
export type ImportInput = z.infer<typeof importInput>;

export const importBatch = z.object({
  id,
  groupId: id,
  fileName: z.string(),
  rowCount: z.int(),
  added: z.int(),
  changed: z.int(),
  cancelled: z.int(),
  createdBy: id.nullable(),
  createdAt: instant,
});
export type ImportBatch = z.infer<typeof importBatch>;
export const importList = z.object({ imports: z.array(importBatch) });

/** How many rows and missing shifts still wait for the officer. Importing needs 0. */
export function countUnresolved(
  preview: Pick<ImportPreview, 'rows' | 'missing'>,
  choices: ImportChoices,
): number {
  return (
    preview.rows.filter((row) => row.problems.length > 0).length +
    preview.missing.filter((shift) => !choices.missing?.[shift.id]).length
  );
}

import * as z from 'zod';
import { day, id, instant, line, month, text } from './fields';
import { member, memberStatus } from './members';
import { shiftValues } from './roster';

export const IMPORT_MAX_BYTES = 10 * 1024 * 1024;
export const IMPORT_MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 10_000;
export const IMPORT_MAX_CELL_LENGTH = 500;
const MAX_UNCONFIRMED_CANCELLATIONS = 10;

/** Each grid is named by what runs down, then across. */
export const layouts = [
  'list',
  'dates-by-posts',
  'names-by-days',
  'posts-by-dates',
  'dates-by-names',
] as const;
const layout = z.enum(layouts);
export type Layout = z.infer<typeof layout>;

/** Form fields that override how an uploaded file is read. */
export const readOptions = z.object({ sheet: text(255), layout, month }).partial();
export type ReadOptions = z.infer<typeof readOptions>;

/** How an uploaded file was read. */
const importSource = z.object({
  format: z.enum(['csv', 'workbook']),
  sheets: z.array(z.string()),
  sheet: z.string(),
  /** The layouts in which the sheet gives any row. */
  layouts: z.array(layout),
  layout,
  /** Some dates lack a month or a year. They are unreadable until `month` is set. */
  needsMonth: z.boolean(),
  month: z.string().optional(),
  /** Text in or below the table that gave no row, such as a signature or a total. */
  ignored: z.array(z.string()),
});
export type ImportSource = z.infer<typeof importSource>;

const lineNumber = z.int32().positive();
const cell = text(IMPORT_MAX_CELL_LENGTH);
const cells = z.object({
  date: cell,
  start: cell,
  end: cell,
  location: cell,
  memberName: cell,
  endDate: cell.optional(),
});
export type Cells = z.infer<typeof cells>;

/** One name on one date, as the file has it. */
const fileRow = cells.extend({
  /** Unique in the file. It is the line number unless `cell` is set. */
  line: lineNumber,
  /** Where the row is, such as `C6`, if one line of the file gives several rows. */
  cell: text(20).optional(),
  /** Its post or its code, which supplies the hours and the location that the row lacks. */
  label: cell.optional(),
  /** It is in a column of comments, so its label is not a shift by default. */
  isComment: z.boolean().optional(),
  /** Absent for a list. */
  layout: layout.optional(),
});
export type FileRow = z.infer<typeof fileRow>;

const hours = shiftValues.pick({ start: true, end: true });

const labelChoice = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('import'),
    hours: hours.optional(),
    weekendHours: hours.optional(),
    location: shiftValues.shape.location.optional(),
  }),
  z.object({ action: z.literal('skip') }),
]);
export type LabelChoice = z.infer<typeof labelChoice>;

const nameChoice = z.discriminatedUnion('action', [
  z.object({ action: z.literal('assign'), memberId: id }),
  z.object({ action: z.literal('create'), memberStatus }),
  /** The same person as another name of the file. */
  z.object({ action: z.literal('alias'), nameKey: cell }),
  z.object({ action: z.literal('skip') }),
]);
export type NameChoice = z.infer<typeof nameChoice>;

/** A typed date, or a typed start and end, also confirms a value that was flagged. */
const rowChoice = cells
  .omit({ memberName: true })
  .extend({
    skip: z.boolean(),
    /** The member for this row alone. */
    memberId: id,
    /** Makes one row of each name in the cell. */
    splitNames: z.boolean(),
    /** Makes consecutive shifts of a row that is longer than 24 hours. */
    splitDays: z.boolean(),
    /** Which of the row's `shifts` it corrects; null for none of them. */
    shiftId: id.nullable(),
    /** Whether the row may undo a swap, an edit or a cancellation. */
    overwrite: z.boolean(),
  })
  .partial();
export type RowChoice = z.infer<typeof rowChoice>;

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What a file does to the shifts that the roster already has. */
export const relations = ['correct', 'add'] as const;
export type Relation = (typeof relations)[number];

/** The officer's answers to a preview's problems. */
export const importChoices = z
  .object({
    dateOrder: z.enum(dateOrders),
    relation: z.enum(relations),
    /** By a row's `labelKey`. */
    labels: z.record(z.string(), labelChoice),
    /** By a row's `nameKey`. */
    names: z.record(z.string(), nameChoice),
    // By a row's `hoursKey`: the start and the end that every row with those hours really has.
    starts: z.record(z.string(), hours.shape.start),
    ends: z.record(z.string(), hours.shape.end),
    /** By a row's `key`. */
    rows: z.record(z.string(), rowChoice),
    /** By shift id: what becomes of a shift that the file no longer has. */
    missing: z.record(z.string(), z.enum(['keep', 'cancel'])),
    /** The number of shifts to cancel, if `needsCancellationConfirmed`. */
    confirmedCancellations: z.int32(),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoices>;

export const rowProblems = [
  'unknown_hours',
  'doubtful_label',
  'date_order',
  'bad_date',
  'wrong_weekday',
  'distant_date',
  'transposed_date',
  'bad_time',
  'bad_end_date',
  'long_shift',
  'bad_location',
  'doubtful_hours',
  'ambiguous_name',
  'unknown_name',
  'repeated_row',
  'unknown_relation',
  'ambiguous_shift',
  'undoes_change',
] as const;
export type RowProblem = (typeof rowProblems)[number];

const existingShift = shiftValues.extend({ id, cancelled: z.boolean() });
export type ExistingShift = z.infer<typeof existingShift>;

/** `worked` is true once the shift has started. */
const missingShift = existingShift.extend({ worked: z.boolean() });
export type MissingShift = z.infer<typeof missingShift>;

/**
 * A row as the import would write it: ISO date and `HH:mm`, or the cell as typed where it could not
 * be read. `memberName` is always the file's text.
 */
const previewRow = fileRow.omit({ label: true, isComment: true, layout: true }).extend({
  /** Its `line`, with a suffix for each further part of a row that was split. */
  key: z.string(),
  /** What blocks the import. */
  problems: z.array(z.enum(rowProblems)),
  /** What importing the row would do; absent while it has a problem. */
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped']).optional(),
  nameKey: z.string(),
  labelKey: z.string().optional(),
  hoursKey: z.string().optional(),
  memberId: id.optional(),
  /** The two readings of a date whose order is ambiguous: day first, month first. */
  readings: z.tuple([day, day]).optional(),
  repeatsLine: lineNumber.optional(),
  /** The shifts that the row may correct, if the officer must choose. */
  shifts: z.array(existingShift).optional(),
  /** The row's shift as it is now, if that differs from the file. */
  before: existingShift.optional(),
  /** What the file says, if a `conflict` keeps other values. */
  fileSlot: shiftValues.omit({ assigneeId: true }).optional(),
  /** The change made since the last import that the file contradicts. */
  conflict: z.enum(['swap', 'edit', 'cancellation']).optional(),
  /** An answer from an earlier import applies to this row alone. */
  remembered: z.boolean().optional(),
  /** The person has another shift at the same time. It does not block. */
  doubleBooked: z.boolean().optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const previewLabel = z.object({
  key: z.string(),
  text: z.string(),
  // Whether some of its rows have no hours, or no location, of their own.
  suppliesHours: z.boolean(),
  suppliesLocation: z.boolean(),
  /** The answer in effect, and where it comes from. */
  choice: labelChoice,
  origin: z.enum(['file', 'remembered', 'chosen']),
  /** Its rows have hours, but its text suggests leave or a cancellation. */
  isDoubtful: z.boolean(),
});
export type PreviewLabel = z.infer<typeof previewLabel>;

/** A name of the file that is not the exact name of one member of the group. */
const openName = z.object({
  key: z.string(),
  name: z.string(),
  kind: z.enum(['namesakes', 'person', 'placeholder', 'several', 'prose']),
  /** The members whom the name fits or resembles, best first. */
  candidateIds: z.array(id),
  /** It has a separator, so it may be several names. */
  isSplittable: z.boolean(),
  /** The key of another unknown name that may be the same person. */
  similarKey: z.string().optional(),
  /** The answer from an earlier import. It applies unless `choices` has another. */
  remembered: nameChoice.optional(),
});
export type OpenName = z.infer<typeof openName>;

const previewMember = member.extend({
  /** The member has an active account. */
  isNotified: z.boolean(),
  // These tell namesakes apart. `lastShift` is set only for the candidates of a name.
  email: z.string().optional(),
  lastShift: shiftValues.pick({ date: true, location: true }).optional(),
});
export type PreviewMember = z.infer<typeof previewMember>;

export const importPreview = z.object({
  /** A hash of the roster, the register and the remembered answers as the preview found them. */
  basis: z.string(),
  fileName: z.string(),
  fileRows: z.array(fileRow),
  /** Only in the response to an upload. */
  source: importSource.optional(),
  /** Only in the response to an upload: another group that knows most of the file's names. */
  suggestedGroupId: id.optional(),
  period: z.object({ first: day, last: day }).optional(),
  /** Absent while the officer must choose. */
  relation: z.enum(relations).optional(),
  /** The shifts of the period that equal no row. */
  otherShiftCount: z.int(),
  rows: z.array(previewRow),
  labels: z.array(previewLabel),
  names: z.array(openName),
  /** The shifts of the corrected import that the file no longer has. */
  missing: z.array(missingShift),
  /** The people whose unended shifts the rows change. The import may be what creates them. */
  affected: z.array(member.pick({ id: true, fullName: true }).extend({ date: day })),
  /** Every member whom the preview mentions by id. */
  members: z.array(previewMember),
});
export type ImportPreview = z.infer<typeof importPreview>;
export type Period = NonNullable<ImportPreview['period']>;

export const importDraft = z.object({
  groupId: id,
  fileName: line(255),
  fileRows: z
    .array(fileRow)
    .min(1)
    .max(IMPORT_MAX_ROWS)
    .refine(
      (rows) => new Set(rows.map((row) => row.line)).size === rows.length,
      'line must be unique',
    ),
  choices: importChoices.default({}),
});
export type ImportDraft = z.infer<typeof importDraft>;

export const importUpload = importDraft
  .pick({ groupId: true, fileName: true })
  .extend(readOptions.shape);
export type ImportUpload = z.infer<typeof importUpload>;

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

/** Exchanges the day and the month of an ISO date. */
export const transposeDate = (date: string) =>
  `${date.slice(0, 4)}-${date.slice(8)}-${date.slice(5, 7)}`;

/** Cancelling a worked shift, or many shifts, needs a confirmation of its own. */
export const needsCancellationConfirmed = (cancelled: MissingShift[]) =>
  cancelled.length > MAX_UNCONFIRMED_CANCELLATIONS || cancelled.some(({ worked }) => worked);

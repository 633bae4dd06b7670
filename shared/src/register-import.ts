// Contracts of the import of member records from a workbook or a CSV file.
import * as z from 'zod';
import { id, text } from './fields';
import { member } from './members';

export const REGISTER_MAX_ROWS = 10_000;

/** The answer that leaves the rows of any question out of the import. */
export const SKIP_ANSWER = 'skip';

const cell = text(1000);

export const registerRow = z.object({
  /** Empty unless several sheets of the file list members. */
  sheet: cell,
  line: z.int32(),
  fullName: cell,
  memberNumber: cell,
  status: cell,
  hospital: cell,
  service: cell,
  group: cell,
});
export type RegisterRow = z.infer<typeof registerRow>;

const fileRows = z.array(registerRow).min(1).max(REGISTER_MAX_ROWS);

export const registerFile = z.object({
  fileRows,
  /** The sheets that are hidden or have no name column. */
  ignoredSheets: z.array(z.string()),
});
export type RegisterFile = z.infer<typeof registerFile>;

export const registerDraft = z.object({
  fileRows,
  /** By question id. */
  answers: z.record(text(100), text(100)).default({}),
});
export type RegisterDraft = z.infer<typeof registerDraft>;

export const registerImportInput = registerDraft.extend({ basis: text(100) });
export type RegisterImportInput = z.infer<typeof registerImportInput>;

export const registerQuestion = z.object({
  id: z.string(),
  /**
   * Besides SKIP_ANSWER, the answer is:
   * - `group`: a group id.
   * - `status`: a member status.
   * - `conflict`: the index of the row to keep, among rows that describe one member differently.
   * - `identity`: the id of a candidate, or a new UUID for a new record.
   * - `number_taken`: the id of the candidate who has the number, which renames that record.
   * - `invalid`: no other.
   */
  kind: z.enum(['group', 'status', 'conflict', 'identity', 'number_taken', 'invalid']),
  /** Indexes in `fileRows`. */
  rowIndexes: z.array(z.int()),
  candidates: z.array(member).default([]),
  candidateGroupIds: z.array(id).default([]),
  /** An answer that is likely enough to confirm together with others. */
  suggestion: z.string().optional(),
  isAnswered: z.boolean(),
});
export type RegisterQuestion = z.infer<typeof registerQuestion>;

const recordValues = member.omit({ id: true, userId: true });

export const registerChange = z.object({
  rowIndex: z.int(),
  /** Absent for a new record. */
  before: member.optional(),
  after: recordValues,
});
export type RegisterChange = z.infer<typeof registerChange>;

export const registerPreview = z.object({
  /** Answered questions stay in the list, so that their answers can be changed. */
  questions: z.array(registerQuestion),
  changes: z.array(registerChange),
  unchangedCount: z.int(),
  /** Rows skipped by an answer, and exact repeats of an earlier row. */
  skippedCount: z.int(),
  /** A hash of `changes`. */
  basis: z.string(),
});
export type RegisterPreview = z.infer<typeof registerPreview>;

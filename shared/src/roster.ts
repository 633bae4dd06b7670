import * as z from 'zod';
import { clockTime, day, id, instant, line, locale, month, text } from './fields';
import { memberStatus } from './members';

const LOCATION_MAX = 120;
export const NOTE_MAX = 2000;

/** When and where a shift is. Date and hours are wall-clock; the server derives the instants. */
export const slot = z.object({
  id,
  date: day,
  start: clockTime,
  end: clockTime,
  startsAt: instant,
  endsAt: instant,
  location: z.string(),
  version: z.int(),
});
export type Slot = z.infer<typeof slot>;

export const shift = slot.extend({
  groupId: id,
  assigneeId: id,
  importBatchId: id.nullable(),
  updatedAt: instant,
});
export type Shift = z.infer<typeof shift>;

export const rosterMember = z.object({
  id,
  fullName: z.string(),
  /** Set for those who can be asked to swap: people on the roster with an active account. */
  userId: id.nullable(),
  /** Set for someone who is registered in another group. */
  isVisitor: z.boolean().optional(),
  /** Both are set only to tell namesakes apart. */
  memberStatus: memberStatus.optional(),
  memberNumber: z.string().nullish(),
});
export type RosterMember = z.infer<typeof rosterMember>;

/** The last change of a shift's assignee. */
const takeover = z.object({
  shiftId: id,
  previousAssigneeId: id,
  previousAssigneeName: z.string(),
  takenOverAt: instant.nullable(),
});
export type Takeover = z.infer<typeof takeover>;

export const roster = z.object({
  groupId: id,
  /** The first day that this answer covers. */
  from: day,
  members: z.array(rosterMember),
  /** When the people on the roster are on duty in other groups. */
  busy: z.array(shift.pick({ assigneeId: true, startsAt: true, endsAt: true })),
  /** Absent from a roster that release 1.0 cached. */
  takeovers: z.array(takeover).optional(),
  /** The shifts that are in a pending request. Absent from a roster that release 1.0 cached. */
  heldShiftIds: z.array(id).optional(),
  /** The group's shifts by start, then the reader's own shifts in other groups. */
  shifts: z.array(shift),
});
export type Roster = z.infer<typeof roster>;

export const rosterFilter = z.object({ groupId: id.optional(), month: month.optional() });
export type RosterFilter = z.infer<typeof rosterFilter>;

/** All that calendar sync may act on, read at one instant. */
export const ownShifts = z.object({
  userId: id,
  locale,
  /** The account's `calendarReminder`. */
  reminder: z.int().nullable(),
  timeZone: z.string(),
  now: instant,
  /** Every shift of the reader that has not ended, in any group. */
  shifts: z.array(slot),
  /** The viewer's former shifts: reassigned, cancelled, or edited and now in the past. */
  releasedIds: z.array(id),
});
export type OwnShifts = z.infer<typeof ownShifts>;

export const shiftValues = z.object({
  assigneeId: id,
  date: day,
  start: clockTime,
  end: clockTime,
  location: line(LOCATION_MAX),
});
export type ShiftValues = z.infer<typeof shiftValues>;

/** With `false`, a change that leaves the assignee with overlapping shifts is refused. */
const allowOverlap = z.boolean().optional();

export const newShiftInput = shiftValues.extend({ id: id.optional(), groupId: id, allowOverlap });
export type NewShiftInput = z.infer<typeof newShiftInput>;

/** `version` is the one that the officer saw; without it the edit applies whatever happened. */
export const shiftEditInput = shiftValues
  .partial()
  .extend({ version: z.int32().optional(), allowOverlap });
export type ShiftEditInput = z.infer<typeof shiftEditInput>;

export const shiftCancelInput = z.object({
  version: z.coerce.number().pipe(z.int32()).optional(),
});

export const note = z.object({
  id,
  shiftId: id,
  userId: id,
  text: z.string(),
  version: z.int(),
  updatedAt: instant,
});
export type Note = z.infer<typeof note>;

/** The shift of a note. It can be missing from every roster that the author reads. */
export const notedShift = slot.extend({ cancelled: z.boolean() });
export type NotedShift = z.infer<typeof notedShift>;

export const noteList = z.object({ notes: z.array(note.extend({ shift: notedShift })) });

/** `baseVersion` is the version that the text started from, 0 for a new note. */
export const noteInput = z.object({
  text: text(NOTE_MAX),
  baseVersion: z.int32().nonnegative().optional(),
});
export type NoteInput = z.infer<typeof noteInput>;

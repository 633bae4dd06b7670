import * as z from 'zod';
import { id } from './fields';
import { member } from './members';
import { searchFilter } from './paging';
import { shiftValues } from './roster';
import type { ScheduleConflict } from './shift-rules';

/** The shift that needs an assignee. `shiftId` keeps a stored shift from conflicting with itself. */
const plannedShift = shiftValues
  .pick({ date: true, start: true, end: true })
  .extend({ shiftId: id.optional() });
export type PlannedShift = z.infer<typeof plannedShift>;

export const candidateFilter = z.object({
  ...plannedShift.shape,
  ...searchFilter.shape,
  groupId: id.optional(),
  memberId: id.optional(),
});
export type CandidateFilter = z.infer<typeof candidateFilter>;

const scheduleConflict: z.ZodType<ScheduleConflict> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('overlap') }),
  z.object({ kind: z.literal('rest'), rest: z.int() }),
]);

/** A member, with what taking the planned shift would mean for them. */
const candidate = member.extend({
  /** Their shifts in the month of the planned one, in every group. */
  shiftCount: z.int(),
  conflict: scheduleConflict.nullable(),
});
export type Candidate = z.infer<typeof candidate>;
export const candidateList = z.object({ candidates: z.array(candidate) });

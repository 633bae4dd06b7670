import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { groupBy } from '@tanawub/shared/collections';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Candidate, CandidateFilter } from '@tanawub/shared/shift-candidates';
import {
  CONFLICT_RANGE_DAYS,
  getConflictRank,
  getScheduleConflict,
} from '@tanawub/shared/shift-rules';
import { getMonth } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { selectMembers } from '../members/read';
import { buildSearchCondition } from '../members/search';
import { matchMonthShifts } from './month';

async function findMembers(
  { db }: Context,
  { groupId, memberId, date, q, offset }: CandidateFilter,
) {
  const selectRosterMemberIds = (id: string) =>
    union(
      db.select({ id: members.id }).from(members).where(eq(members.groupId, id)),
      db
        .select({ id: shifts.assigneeId })
        .from(shifts)
        .where(and(eq(shifts.groupId, id), matchMonthShifts(getMonth(date)))),
    );
  const conditions = [await buildSearchCondition(db, q)];
  if (groupId) conditions.push(inArray(members.id, selectRosterMemberIds(groupId)));
  if (memberId) conditions.push(eq(members.id, memberId));

  const query = selectMembers(db)
    .where(and(...conditions))
    .orderBy(members.searchText, members.id);
  return groupId ? query : query.offset(offset).limit(PAGE_SIZE);
}

/**
 * With `filter.groupId`, returns everyone who is registered in that group or has a shift in it that
 * month, free and least loaded first. Otherwise returns a page of the register, in name order.
 */
export async function listCandidates(
  context: Context,
  filter: CandidateFilter,
): Promise<Candidate[]> {
  const month = getMonth(filter.date);
  const plannedSpan = context.zone.getSpan(filter);
  const foundMembers = await findMembers(context, filter);
  const memberIds = foundMembers.map((member) => member.id);

  const { id, assigneeId, date, startsAt, endsAt } = shifts;
  const nearbyShifts = await context.db
    .select({ id, assigneeId, date, startsAt, endsAt })
    .from(shifts)
    .where(and(matchAny(assigneeId, memberIds), matchMonthShifts(month, CONFLICT_RANGE_DAYS)));
  const shiftsByAssignee = groupBy(nearbyShifts, (shift) => shift.assigneeId);

  const candidates = foundMembers.map((member) => {
    const memberShifts = shiftsByAssignee.get(member.id) ?? [];
    const otherShifts = memberShifts.filter((shift) => shift.id !== filter.shiftId);
    return {
      ...member,
      shiftCount: memberShifts.filter((shift) => getMonth(shift.date) === month).length,
      conflict: getScheduleConflict(plannedSpan, otherShifts) ?? null,
    };
  });
  if (!filter.groupId) return candidates;
  return candidates.sort(
    (a, b) =>
      getConflictRank(a.conflict) - getConflictRank(b.conflict) || a.shiftCount - b.shiftCount,
  );
}

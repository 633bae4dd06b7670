import { and, eq, getTableColumns, gte, lt, ne, not, or, type SQL } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { Roster, RosterMember, Shift } from '@tanawub/shared/roster';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { isOutdated, loadPending } from '../swaps/expiry';
import { listTakeovers } from './takeovers';

const { cancelled, imported, ...shiftColumns } = getTableColumns(shifts);

export interface RosterQuery {
  groupId: string;
  from: string;
  until?: string;
  /** A visitor with no shift from this date on has left the roster, and only their name is sent. */
  visitorCutoff: string;
}

function listShifts(db: Executor, { from, until }: RosterQuery, filter: SQL | undefined) {
  const isBeforeEnd = until ? lt(shifts.date, until) : undefined;
  return db
    .select(shiftColumns)
    .from(shifts)
    .where(and(filter, not(cancelled), gte(shifts.date, from), isBeforeEnd))
    .orderBy(shifts.startsAt, shifts.location, shifts.id);
}

/** Returns the group's members and the assignees of `groupShifts`. */
async function listPeople(db: Executor, query: RosterQuery, groupShifts: Shift[]) {
  const lastDates = new Map(groupShifts.map((shift) => [shift.assigneeId, shift.date]));
  const { id, fullName, nameKey, memberStatus, memberNumber, groupId } = members;
  const rows = await db
    .select({ id, fullName, nameKey, memberStatus, memberNumber, groupId, userId: users.id })
    .from(members)
    .leftJoin(users, and(eq(users.memberId, id), eq(users.status, 'active')))
    .where(or(eq(groupId, query.groupId), matchAny(id, lastDates.keys())))
    .orderBy(fullName, id);

  return rows.map((row) => {
    const isVisitor = row.groupId !== query.groupId;
    const hasLeft = isVisitor && (lastDates.get(row.id) ?? '') < query.visitorCutoff;
    return { ...row, isVisitor, hasLeft, userId: hasLeft ? null : row.userId };
  });
}

function toRosterMembers(people: Awaited<ReturnType<typeof listPeople>>): RosterMember[] {
  const peopleByName = groupBy(people, (person) => person.nameKey);
  return people.map((person) => {
    const { id, fullName, userId, isVisitor, memberStatus, memberNumber } = person;
    const isAmbiguous = !person.hasLeft && peopleByName.get(person.nameKey)?.length !== 1;
    return {
      id,
      fullName,
      userId,
      ...(isVisitor && { isVisitor }),
      ...(isAmbiguous && { memberStatus, memberNumber }),
    };
  });
}

/** An outdated request holds nothing, because a new request for its shift expires it. */
async function listHeldShiftIds(db: Executor, groupId: string): Promise<string[]> {
  const pendingSwaps = await loadPending(db, eq(swaps.groupId, groupId));
  return pendingSwaps
    .filter((pending) => !isOutdated(pending))
    .flatMap(({ held }) => held.map((shift) => shift.id))
    .sort();
}

/** Returns what all viewers of a group get, and the shifts that its people have in other groups. */
export async function loadRoster(db: Executor, query: RosterQuery) {
  const { groupId, from } = query;
  const groupShifts = await listShifts(db, query, eq(shifts.groupId, groupId));
  const people = await listPeople(db, query, groupShifts);
  const memberIds = people.filter((person) => !person.hasLeft).map((person) => person.id);
  const isInOtherGroup = and(matchAny(shifts.assigneeId, memberIds), ne(shifts.groupId, groupId));
  const [otherGroupShifts, heldShiftIds, takeovers] = await Promise.all([
    listShifts(db, query, isInOtherGroup),
    listHeldShiftIds(db, groupId),
    listTakeovers(db, groupShifts),
  ]);

  const roster: Roster = {
    groupId,
    from,
    members: toRosterMembers(people),
    busy: otherGroupShifts.map(({ assigneeId, startsAt, endsAt }) => ({
      assigneeId,
      startsAt,
      endsAt,
    })),
    heldShiftIds,
    takeovers,
    shifts: groupShifts,
  };
  return { roster, otherGroupShifts };
}

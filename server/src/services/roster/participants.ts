// A member is on a group's roster while registered in it, or as a visitor who holds an unended
// shift in it.
import { and, eq, gt, gte, ne, not, or, sql, type Placeholder } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { groupBy } from '@tanawub/shared/collections';
import type { RosterPresence } from '@tanawub/shared/rotation';
import { plusDays } from '@tanawub/shared/time';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { cacheStatement } from '../../db/statements';

/** An active account on a group's roster. `shifts` is loaded for visitors only. */
export interface Participant extends RosterPresence {
  userId: string;
  memberId: string;
}

/** Returns a lower bound, in any time zone, for the date of a shift that is unended at `now`. */
export const getEarliestUnendedDate = (now: string) => plusDays(now, -2);

/** The condition on `date` lets the indexes narrow the scan. */
const buildUnendedCondition = (earliestDate: string | Placeholder, now: string | Placeholder) =>
  and(not(shifts.cancelled), gte(shifts.date, earliestDate), gt(shifts.endsAt, now));

export const matchUnendedShifts = (now: string) =>
  buildUnendedCondition(getEarliestUnendedDate(now), now);

const getVisitedGroupsStatement = cacheStatement((db) =>
  db
    .selectDistinct({ groupId: shifts.groupId })
    .from(shifts)
    .where(
      and(
        eq(shifts.assigneeId, sql.placeholder('memberId')),
        ne(shifts.groupId, sql.placeholder('groupId')),
        buildUnendedCondition(sql.placeholder('earliestDate'), sql.placeholder('now')),
      ),
    )
    .prepare('list_visited_groups'),
);

/** Returns the groups whose rosters `user` is on. Every `GET /changes` calls it. */
export async function listRosterGroupIds({ db, clock }: Context, user: ActiveMember) {
  const now = clock().toISOString();
  const rows = await getVisitedGroupsStatement(db).execute({
    memberId: user.memberId,
    groupId: user.groupId,
    earliestDate: getEarliestUnendedDate(now),
    now,
  });
  return [user.groupId, ...rows.map((row) => row.groupId)];
}

/** Returns the participants of `groupId`, by user id. */
export async function loadParticipants(
  executor: Executor,
  groupId: string,
  now: string,
): Promise<Map<string | null, Participant>> {
  const { assigneeId, date, startsAt, endsAt } = shifts;
  const visitorShifts = await executor
    .select({ assigneeId, date, startsAt, endsAt })
    .from(shifts)
    .innerJoin(members, eq(members.id, assigneeId))
    .where(and(eq(shifts.groupId, groupId), ne(members.groupId, groupId), matchUnendedShifts(now)));
  const shiftsByVisitor = groupBy(visitorShifts, (shift) => shift.assigneeId);

  const accounts = await executor
    .select({ userId: users.id, memberId: members.id })
    .from(members)
    .innerJoin(users, and(eq(users.memberId, members.id), eq(users.status, 'active')))
    .where(or(eq(members.groupId, groupId), matchAny(members.id, shiftsByVisitor.keys())));
  return new Map(
    accounts.map((account) => {
      const heldShifts = shiftsByVisitor.get(account.memberId) ?? [];
      return [account.userId, { ...account, isVisitor: heldShifts.length > 0, shifts: heldShifts }];
    }),
  );
}

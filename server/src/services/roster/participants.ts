// A member is on a group's roster while registered in it, or as a visitor who holds an unended
// shift in it.
import { and, eq, gt, gte, ne, not, or } from 'drizzle-orm';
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

/** An active account on a group's roster. `shifts` is loaded for visitors only. */
export interface Participant extends RosterPresence {
  userId: string;
  memberId: string;
}

/** Returns a lower bound, in any time zone, for the date of a shift that is unended at `now`. */
export const getEarliestUnendedDate = (now: string) => plusDays(now, -2);

/** The condition on `date` lets the indexes narrow the scan. */
export const matchUnendedShifts = (now: string) =>
  and(not(shifts.cancelled), gte(shifts.date, getEarliestUnendedDate(now)), gt(shifts.endsAt, now));

/** Returns the groups whose rosters `user` is on. */
export async function listRosterGroupIds({ db, clock }: Context, user: ActiveMember) {
  const rows = await db
    .selectDistinct({ groupId: shifts.groupId })
    .from(shifts)
    .where(
      and(
        eq(shifts.assigneeId, user.memberId),
        ne(shifts.groupId, user.groupId),
        matchUnendedShifts(clock().toISOString()),
      ),
    );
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

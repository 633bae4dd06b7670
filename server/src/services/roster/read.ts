import { and, eq, getTableColumns, gte, lt, ne, not, or } from 'drizzle-orm';
import { isActiveMember, isOfficer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { groupBy } from '@tanawub/shared/collections';
import type { Roster, RosterFilter } from '@tanawub/shared/roster';
import { getMonth, plusMonths } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { groupRevisions, groups, members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import type { Caller } from '../accounts/sessions';
import { digest } from '../digest';
import { createRevisionCache, type TaggedResponse } from '../revision-cache';
import { listTakeovers } from './takeovers';

const CACHE_MEGABYTES = 24;
const JSON_END = ']}';

const { cancelled, imported, ...shiftColumns } = getTableColumns(shifts);

interface Period {
  groupId: string;
  from: string;
  until?: string;
}

async function loadRoster({ db }: Context, { groupId, from, until }: Period) {
  const within = and(
    not(cancelled),
    gte(shifts.date, from),
    until ? lt(shifts.date, until) : undefined,
  );
  const [inGroup, otherGroupShifts] = await Promise.all([
    db
      .select(shiftColumns)
      .from(shifts)
      .where(and(eq(shifts.groupId, groupId), within))
      .orderBy(shifts.startsAt, shifts.location, shifts.id),
    db
      .select(shiftColumns)
      .from(shifts)
      .innerJoin(members, eq(members.id, shifts.assigneeId))
      .where(and(eq(members.groupId, groupId), ne(shifts.groupId, groupId), within))
      .orderBy(shifts.startsAt, shifts.id),
  ]);
  const belongs = eq(members.groupId, groupId);
  const people = await db
    .select({ id: members.id, fullName: members.fullName, userId: users.id })
    .from(members)
    .leftJoin(users, and(eq(users.memberId, members.id), eq(users.status, 'active'), belongs))
    .where(or(belongs, matchAny(members.id, new Set(inGroup.map((shift) => shift.assigneeId)))))
    .orderBy(members.fullName, members.id);

  const busy = otherGroupShifts.map(({ assigneeId, startsAt, endsAt }) => ({
    assigneeId,
    startsAt,
    endsAt,
  }));
  const takeovers = await listTakeovers(db, inGroup);
  const roster: Roster = { groupId, from, members: people, busy, takeovers, shifts: inGroup };
  return { roster, otherGroupShifts };
}

/**
 * Serializes a roster once for all members of its group. `prefix` ends inside the `shifts` array,
 * and each member's suffix appends their shifts in other groups and closes the JSON.
 */
async function encodeRoster(context: Context, period: Period) {
  const { roster, otherGroupShifts } = await loadRoster(context, period);
  const json = JSON.stringify(roster);
  const otherGroupJson = JSON.stringify(otherGroupShifts);
  const separator = roster.shifts.length > 0 ? ',' : '';

  const suffixesByMemberId = new Map<string, string>();
  for (const [memberId, memberShifts] of groupBy(otherGroupShifts, (shift) => shift.assigneeId)) {
    suffixesByMemberId.set(
      memberId,
      separator + JSON.stringify(memberShifts).slice(1, -1) + JSON_END,
    );
  }
  return {
    tag: digest(json + otherGroupJson),
    size: json.length + 2 * otherGroupJson.length,
    prefix: Buffer.from(json.slice(0, -JSON_END.length)),
    suffixesByMemberId,
  };
}

/** Members read their own group. Officers name any group, and get it without their own shifts. */
async function scopeOf({ db }: Context, { user, revision }: Caller, groupId?: string) {
  if (groupId && isOfficer(user)) {
    const group = await db
      .select({ revision: groupRevisions.revision })
      .from(groups)
      .leftJoin(groupRevisions, eq(groupRevisions.groupId, groups.id))
      .where(eq(groups.id, groupId));
    return { groupId, memberId: '', ...getFirstOrThrow(group, 'unknown_group') };
  }
  if (!isActiveMember(user)) throw new ApiError('members_only');
  if (groupId && groupId !== user.groupId) throw new ApiError('officers_only');
  return { groupId: user.groupId, memberId: user.memberId, revision };
}

export function createRosterReader(context: Context) {
  const cache = createRevisionCache<Awaited<ReturnType<typeof encodeRoster>>>(CACHE_MEGABYTES);

  /** Reads `filter.month`, or by default everything from the first day of last month. */
  return async (
    caller: Caller,
    filter: RosterFilter,
    clientTag?: string,
  ): Promise<TaggedResponse> => {
    const { groupId, memberId, revision } = await scopeOf(context, caller, filter.groupId);
    const firstMonth =
      filter.month ?? plusMonths(getMonth(context.zone.dayOf(context.clock())), -1);
    const cacheKey = `${groupId} ${filter.month}`;
    const cacheRevision = `${revision} ${firstMonth}`;

    const cachedTag = cache.findTag(cacheKey, cacheRevision);
    if (cachedTag && cachedTag + memberId === clientTag) return { tag: clientTag };

    const { tag, prefix, suffixesByMemberId } = await cache.loadValue(cacheKey, cacheRevision, () =>
      encodeRoster(context, {
        groupId,
        from: `${firstMonth}-01`,
        until: filter.month && `${plusMonths(firstMonth, 1)}-01`,
      }),
    );
    const suffix = Buffer.from(suffixesByMemberId.get(memberId) ?? JSON_END);
    return { tag: tag + memberId, chunks: [prefix, suffix] };
  };
}

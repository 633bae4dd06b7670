import { and, eq, exists } from 'drizzle-orm';
import { isActiveMember, isOfficer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { groupBy } from '@tanawub/shared/collections';
import type { Roster, RosterFilter, Shift } from '@tanawub/shared/roster';
import { getMonth, plusMonths } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { groupRevisions, groups } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import type { Caller } from '../accounts/sessions';
import { digest } from '../digest';
import { createRevisionCache, type TaggedResponse } from '../revision-cache';
import { loadRoster, type RosterQuery } from './load';
import { getEarliestUnendedDate, matchUnendedShifts } from './participants';

const GROUP_CACHE_MEGABYTES = 24;
const MEMBER_CACHE_MEGABYTES = 8;

interface RosterScope {
  groupId: string;
  revision: string | null;
  /** The member whose shifts in other groups are added to the group's. */
  memberId?: string;
}

/** Officers read any group, and members the rosters that they are on. */
async function requireRosterScope(
  { db, clock }: Context,
  { user, revision }: Caller,
  groupId?: string,
): Promise<RosterScope> {
  const selectScope = () =>
    db
      .select({ groupId: groups.id, revision: groupRevisions.revision })
      .from(groups)
      .leftJoin(groupRevisions, eq(groupRevisions.groupId, groups.id));

  if (groupId && isOfficer(user))
    return getFirstOrThrow(await selectScope().where(eq(groups.id, groupId)), 'unknown_group');
  if (!isActiveMember(user)) throw new ApiError('members_only');
  if (!groupId || groupId === user.groupId)
    return { groupId: user.groupId, revision, memberId: user.memberId };

  const heldShifts = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        eq(shifts.assigneeId, user.memberId),
        eq(shifts.groupId, groupId),
        matchUnendedShifts(clock().toISOString()),
      ),
    );
  const scopes = await selectScope().where(and(eq(groups.id, groupId), exists(heldShifts)));
  return getFirstOrThrow(scopes, 'officers_only');
}

async function encodeGroupRoster({ db }: Context, query: RosterQuery) {
  const { roster, otherGroupShifts } = await loadRoster(db, query);
  const json = JSON.stringify(roster);
  const otherGroupJson = JSON.stringify(otherGroupShifts);
  return {
    tag: digest(json + otherGroupJson),
    size: json.length + 2 * otherGroupJson.length,
    body: Buffer.from(json),
    otherShiftsByMember: groupBy(otherGroupShifts, (shift) => shift.assigneeId),
  };
}

/** Parses `groupBody` again, which costs less than keeping every group's objects in memory. */
function encodeMemberRoster(groupBody: Buffer, otherGroupShifts: Shift[]): Buffer {
  const roster = JSON.parse(groupBody.toString()) as Roster;
  return Buffer.from(
    JSON.stringify({ ...roster, shifts: [...roster.shifts, ...otherGroupShifts] }),
  );
}

/** A group's members share one cached body. A member with shifts in other groups has their own. */
export function createRosterReader(context: Context) {
  const groupCache =
    createRevisionCache<Awaited<ReturnType<typeof encodeGroupRoster>>>(GROUP_CACHE_MEGABYTES);
  const memberCache = createRevisionCache(MEMBER_CACHE_MEGABYTES);

  /** Reads `filter.month`, or by default everything from the first day of last month. */
  return async (
    caller: Caller,
    filter: RosterFilter,
    clientTag?: string,
  ): Promise<TaggedResponse> => {
    const scope = await requireRosterScope(context, caller, filter.groupId);
    const { groupId, memberId = '' } = scope;
    const now = context.clock();
    const firstMonth = filter.month ?? plusMonths(getMonth(context.zone.getDay(now)), -1);
    const visitorCutoff = getEarliestUnendedDate(now.toISOString());
    const cacheKey = `${groupId} ${filter.month}`;
    const cacheRevision = `${scope.revision} ${firstMonth} ${visitorCutoff}`;

    const cachedTag = groupCache.findTag(cacheKey, cacheRevision);
    if (cachedTag && cachedTag + memberId === clientTag) return { tag: clientTag };

    const groupRoster = await groupCache.loadValue(cacheKey, cacheRevision, () =>
      encodeGroupRoster(context, {
        groupId,
        from: `${firstMonth}-01`,
        until: filter.month && `${plusMonths(firstMonth, 1)}-01`,
        visitorCutoff,
      }),
    );
    const tag = groupRoster.tag + memberId;
    const otherGroupShifts = groupRoster.otherShiftsByMember.get(memberId);
    if (!otherGroupShifts) return { tag, body: groupRoster.body };

    return memberCache.loadValue(`${cacheKey} ${memberId}`, tag, async () => {
      const body = encodeMemberRoster(groupRoster.body, otherGroupShifts);
      return { tag, body, size: body.length };
    });
  };
}

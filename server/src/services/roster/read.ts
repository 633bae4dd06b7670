import { and, eq, getTableColumns, gte, lt, ne, not, or } from 'drizzle-orm';
import { isActiveMember, isOfficer } from '@tanawub/shared/accounts';
import { groupBy } from '@tanawub/shared/collections';
import { Refusal } from '@tanawub/shared/refusals';
import type { Roster, RosterFilter } from '@tanawub/shared/roster';
import { monthOf, plusMonths } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { among, one } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { groupRevisions, groups, members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import type { Caller } from '../accounts/sessions';
import { digest } from '../digest';
import { createRevisionCache, type TaggedAnswer } from '../revision-cache';

const CACHE_MEGABYTES = 48;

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
  const [inGroup, elsewhere] = await Promise.all([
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
    .where(or(belongs, among(members.id, new Set(inGroup.map((shift) => shift.assigneeId)))))
    .orderBy(members.fullName, members.id);

  const busy = elsewhere.map(({ assigneeId, startsAt, endsAt }) => ({
    assigneeId,
    startsAt,
    endsAt,
  }));
  const roster: Roster = { groupId, from, members: people, busy, shifts: inGroup };
  return { roster, elsewhere };
}

/**
 * A group's roster as bytes that all its members share. The list of shifts comes last and is left
 * open, so that each reader's answer only adds their own shifts in other groups and closes it.
 */
async function encodeRoster(context: Context, period: Period) {
  const { roster, elsewhere } = await loadRoster(context, period);
  const json = JSON.stringify(roster);
  const closing = ']}';
  const shared = Buffer.from(json.slice(0, -closing.length));
  const away = groupBy(elsewhere, (shift) => shift.assigneeId);
  const awayJson = JSON.stringify(elsewhere);
  const tag = digest(json + awayJson);

  return {
    size: shared.length + 2 * awayJson.length,
    answerFor: (memberId: string): TaggedAnswer => ({
      tag: tag + memberId,
      body() {
        const own = JSON.stringify(away.get(memberId) ?? []).slice(1, -1);
        const comma = own && roster.shifts.length > 0 ? ',' : '';
        return Buffer.concat([shared, Buffer.from(comma + own + closing)]);
      },
    }),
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
    return { groupId, memberId: '', ...one(group, 'unknown_group') };
  }
  if (!isActiveMember(user)) throw new Refusal('members_only');
  if (groupId && groupId !== user.groupId) throw new Refusal('officers_only');
  return { groupId: user.groupId, memberId: user.memberId, revision };
}

export function createRosterReader(context: Context) {
  const remember = createRevisionCache<Awaited<ReturnType<typeof encodeRoster>>>(CACHE_MEGABYTES);

  /** One month, or by default everything from the first day of last month. */
  return async (caller: Caller, filter: RosterFilter): Promise<TaggedAnswer> => {
    const { groupId, memberId, revision } = await scopeOf(context, caller, filter.groupId);
    const first = filter.month ?? plusMonths(monthOf(context.zone.dayOf(context.clock())), -1);
    const encoded = await remember(`${groupId} ${filter.month}`, `${revision} ${first}`, () =>
      encodeRoster(context, {
        groupId,
        from: `${first}-01`,
        until: filter.month && `${plusMonths(first, 1)}-01`,
      }),
    );
    return encoded.answerFor(memberId);
  };
}

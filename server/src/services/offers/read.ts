import { and, eq, type SQL } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import type { Offer } from '@tanawub/shared/offers';
import { hasStarted } from '@tanawub/shared/shift-rules';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { offers } from '../../db/schema/offers';
import { listRosterGroupIds } from '../roster/participants';

export const isOpenOffer = eq(offers.status, 'open');

async function findOffers(executor: Executor, zone: Zone, filter: SQL | undefined) {
  const rows = await executor
    .select({ offer: offers, fromName: members.fullName })
    .from(offers)
    .innerJoin(members, eq(members.id, offers.fromMemberId))
    .where(filter)
    .orderBy(offers.createdAt, offers.id);
  return rows.map(({ offer: { swapId, remindAt, shift, ...offer }, fromName }): Offer => {
    return { ...offer, fromName, shift: { ...shift, ...zone.getSpan(shift) } };
  });
}

export async function getOffer(executor: Executor, zone: Zone, id: string): Promise<Offer> {
  return getFirstOrThrow(await findOffers(executor, zone, eq(offers.id, id)));
}

/** Returns the open offers of the rosters that `user` is on, the earliest shift first. */
export async function listOffers(context: Context, user: ActiveMember): Promise<Offer[]> {
  const isOnRoster = matchAny(offers.groupId, await listRosterGroupIds(context, user));
  const openOffers = await findOffers(context.db, context.zone, and(isOpenOffer, isOnRoster));
  const now = context.clock().getTime();
  return openOffers
    .filter(({ shift }) => !hasStarted(shift, now))
    .sort((a, b) => a.shift.startsAt.localeCompare(b.shift.startsAt));
}

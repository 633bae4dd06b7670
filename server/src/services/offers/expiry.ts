import { and, eq, lte, type SQL } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { OfferExpiryReason } from '@tanawub/shared/offers';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { matchAny } from '../../db/rows';
import { offers } from '../../db/schema/offers';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { markOffersRead } from '../notifications/store';
import type { ShiftChange } from '../roster/store';
import { writeRoster, type RosterWrite } from '../roster/write';
import { notifyOwners } from './notifications';
import { isOpenOffer } from './read';

/** Expires the open offers that match `filter`, and notifies their owners. */
export async function expireOffers(write: RosterWrite, filter: SQL, reason: OfferExpiryReason) {
  const expiredOffers = await write.tx
    .update(offers)
    .set({ status: 'expired', expiryReason: reason, closedAt: write.now })
    .where(and(isOpenOffer, filter))
    .returning();
  publishChanges(write.tx, ['offers'], { groupIds: expiredOffers.map((offer) => offer.groupId) });
  await markOffersRead(write, expiredOffers);
  await notifyOwners(write, expiredOffers, { event: 'expired' });
}

export const expireMemberOffers = (write: RosterWrite, memberId: string) =>
  expireOffers(write, eq(offers.fromMemberId, memberId), 'member_left');

function getChangeReason({ before, after }: ShiftChange<ShiftRow>): OfferExpiryReason {
  if (after.cancelled) return 'shift_cancelled';
  return after.assigneeId === before?.assigneeId ? 'shift_changed' : 'shift_reassigned';
}

export async function expireChangedOffers(write: RosterWrite, changes: ShiftChange<ShiftRow>[]) {
  for (const [reason, group] of groupBy(changes, getChangeReason)) {
    const shiftIds = group.map(({ after }) => after.id);
    await expireOffers(write, matchAny(offers.shiftId, shiftIds), reason);
  }
}

export async function expireStartedOffers(context: Context): Promise<void> {
  const startedOffers = await context.db
    .select({ id: offers.id, groupId: offers.groupId })
    .from(offers)
    .innerJoin(shifts, eq(shifts.id, offers.shiftId))
    .where(and(isOpenOffer, lte(shifts.startsAt, context.clock().toISOString())));
  for (const [groupId, rows] of groupBy(startedOffers, (offer) => offer.groupId)) {
    await writeRoster(context, groupId, (write) =>
      expireOffers(write, matchAny(offers.id, byId(rows).keys()), 'shift_started'),
    );
  }
}

import { and, eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Offer, TakenOffer } from '@tanawub/shared/offers';
import { canTakeShift } from '@tanawub/shared/rotation';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { offers, type OfferRow } from '../../db/schema/offers';
import { shifts } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { markOffersRead } from '../notifications/store';
import { expireDependents } from '../roster/dependents';
import { loadParticipants } from '../roster/participants';
import { storeShifts } from '../roster/store';
import { writeRoster, type RosterWrite } from '../roster/write';
import { expireSwapsHolding } from '../swaps/expiry';
import { getSwap } from '../swaps/read';
import { toSwapColumns, type SwapTerms } from '../swaps/request';
import { expireOffers } from './expiry';
import { notifyOwners } from './notifications';
import { getOffer, isOpenOffer } from './read';

const getOfferRow = async (executor: Executor, id: string) =>
  getFirstOrThrow(await executor.select().from(offers).where(eq(offers.id, id)));

const createClosedError = ({ status }: Pick<Offer, 'status'>) =>
  new ApiError(status === 'taken' ? 'offer_taken' : 'offer_closed');

/** Stores the accepted hand-over, reassigns the shift, and returns the taken offer's row. */
async function handOverShift(write: RosterWrite, offer: OfferRow, terms: SwapTerms) {
  const { tx, now } = write;
  const swapRows = await tx
    .insert(swaps)
    .values({
      ...toSwapColumns(terms),
      message: offer.message,
      status: 'accepted',
      createdAt: now,
      respondedAt: now,
    })
    .returning({ id: swaps.id });
  const offerRows = await tx
    .update(offers)
    .set({ status: 'taken', swapId: getFirstOrThrow(swapRows).id, closedAt: now })
    .where(eq(offers.id, offer.id))
    .returning();
  publishChanges(tx, ['offers'], { groupIds: [offer.groupId] });
  publishChanges(tx, ['swaps'], { memberIds: [terms.from.memberId, terms.to.memberId] });

  const before = terms.fromShift;
  const after = { ...before, assigneeId: terms.to.memberId };
  const changes = await storeShifts(write, [{ before, after }]);
  await expireSwapsHolding(write, [before]);
  await expireDependents(write, changes);
  return getFirstOrThrow(offerRows);
}

/** Changes nothing if the offer `id` is closed, and expires it if its shift has started. */
async function takeIfOpen(write: RosterWrite, taker: ActiveMember, id: string): Promise<void> {
  const { tx, now } = write;
  const offer = await getOfferRow(tx, id);
  const participants = await loadParticipants(tx, offer.groupId, now);
  const [from, to] = [participants.get(offer.fromUserId), participants.get(taker.id)];
  if (!to) throw new ApiError('not_found');
  if (to === from) throw new ApiError('own_offer');
  if (offer.status !== 'open') return;

  const shift = getFirstOrThrow(await tx.select().from(shifts).where(eq(shifts.id, offer.shiftId)));
  if (shift.startsAt <= now) return expireOffers(write, eq(offers.id, id), 'shift_started');
  if (!from || shift.version !== offer.shift.version)
    throw new Error(`offer id=${id} is open although its shift or its owner has changed`);
  if (!canTakeShift(to, shift, Date.parse(now))) throw new ApiError('after_your_rotation');

  const takenOffer = await handOverShift(write, offer, { from, to, fromShift: shift });
  await markOffersRead(write, [takenOffer]);
  await notifyOwners(write, [takenOffer], { event: 'taken', takerName: taker.fullName });
}

export async function takeOffer(
  context: Context,
  user: ActiveMember,
  id: string,
): Promise<TakenOffer> {
  const { db, zone } = context;
  const { groupId } = await getOfferRow(db, id);
  await writeRoster(context, groupId, (write) => takeIfOpen(write, user, id));

  // Checked after the commit: an expiry must survive its API error, and a retry must succeed.
  const row = await getOfferRow(db, id);
  const swap = row.swapId ? await getSwap(context, row.swapId) : undefined;
  if (swap?.toUserId !== user.id) throw createClosedError(row);
  return { ...(await getOffer(db, zone, id)), swap };
}

export async function withdrawOffer(context: Context, user: ActiveMember, id: string) {
  const { groupId, fromUserId } = await getOfferRow(context.db, id);
  if (fromUserId !== user.id) throw new ApiError('not_your_offer');

  return writeRoster(context, groupId, async ({ tx, zone, now }) => {
    await tx
      .update(offers)
      .set({ status: 'withdrawn', closedAt: now })
      .where(and(eq(offers.id, id), isOpenOffer));
    const offer = await getOffer(tx, zone, id);
    if (offer.status !== 'withdrawn') throw createClosedError(offer);
    publishChanges(tx, ['offers'], { groupIds: [groupId] });
    return offer;
  });
}

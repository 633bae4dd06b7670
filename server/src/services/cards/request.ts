import { and, eq, lt } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { CardInput, MemberCard } from '@tanawub/shared/cards';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { requireMedia } from '../media/store';
import { findLatestCard, toResponse } from './read';

/** Makes a repeated request wait for the first, and an unlinking wait for both. */
async function lockLinkedAccount(tx: Transaction, user: ActiveMember): Promise<void> {
  const isLinked = and(eq(users.id, user.id), eq(users.memberId, user.memberId));
  const rows = await tx.select({ id: users.id }).from(users).where(isLinked).for('no key update');
  getFirstOrThrow(rows, 'members_only');
}

async function insertRequest(
  context: Context,
  tx: Transaction,
  values: Omit<typeof cards.$inferInsert, 'requestedAt'> & { userId: string },
): Promise<MemberCard> {
  const now = context.clock();
  const isExpired = and(eq(cards.status, 'active'), lt(cards.validUntil, context.zone.getDay(now)));
  await tx
    .update(cards)
    .set({ status: 'expired' })
    .where(and(eq(cards.userId, values.userId), isExpired));
  const rows = await tx
    .insert(cards)
    .values({ ...values, requestedAt: now.toISOString() })
    .returning();
  return toResponse(context, getFirstOrThrow(rows));
}

export function requestCard(
  context: Context,
  user: ActiveMember,
  input: CardInput,
): Promise<MemberCard> {
  return context.db.transaction(async (tx) => {
    await lockLinkedAccount(tx, user);
    const [repeated] = input.id
      ? await tx
          .select()
          .from(cards)
          .where(and(eq(cards.userId, user.id), eq(cards.id, input.id)))
      : [];
    if (repeated) {
      // An approval replaces the number, so only a pending request's number can be compared.
      const hasSameNumber =
        repeated.approvedAt !== null || repeated.memberNumber === input.memberNumber;
      if (!hasSameNumber || repeated.photoKey !== input.photoKey)
        throw new ApiError('already_sent');
      return toResponse(context, repeated);
    }

    const [photo] = await requireMedia(tx, [input.photoKey], 'card');
    if (photo?.uploaderId !== user.id) throw new ApiError('unknown_media');
    return insertRequest(context, tx, { ...input, userId: user.id });
  });
}

/** Requests a card with the photo and number of the expired card `id`. */
export function renewCard(context: Context, user: ActiveMember, id: string): Promise<MemberCard> {
  return context.db.transaction(async (tx) => {
    await lockLinkedAccount(tx, user);
    const latestRow = await findLatestCard(tx, user.id);
    if (!latestRow) throw new ApiError('not_found');
    const latest = toResponse(context, latestRow);
    const isOpen = latest.status === 'requested' || latest.status === 'active';
    if (isOpen && latest.renewedCardId === id) return latest;
    if (latest.id !== id || latest.status !== 'expired') throw new ApiError('card_not_renewable');

    const { memberNumber, photoKey } = latest;
    return insertRequest(context, tx, {
      userId: user.id,
      memberNumber,
      photoKey,
      renewedCardId: id,
    });
  });
}

/** Deletes the pending request `id`. An unknown `id` counts as already withdrawn. */
export async function withdrawRequest(
  { db }: Context,
  user: ActiveMember,
  id: string,
): Promise<void> {
  await db
    .delete(cards)
    .where(and(eq(cards.id, id), eq(cards.userId, user.id), eq(cards.status, 'requested')));
  const [remainingCard] = await db.select().from(cards).where(eq(cards.id, id));
  if (remainingCard)
    throw new ApiError(remainingCard.userId === user.id ? 'card_decided' : 'not_found');
}

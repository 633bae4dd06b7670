import { and, eq, lt } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { CardInput, MemberCard } from '@tanawub/shared/cards';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { requireMedia } from '../media/store';
import { present } from './read';

export async function requestCard(
  context: Context,
  user: ActiveMember,
  input: CardInput,
): Promise<MemberCard> {
  const now = context.clock();
  const theirs = eq(cards.userId, user.id);

  const card = await context.db.transaction(async (tx) => {
    // Makes a repeated request wait for the first, and an unlinking wait for both.
    const stillLinked = and(eq(users.id, user.id), eq(users.memberId, user.memberId));
    getFirstOrThrow(
      await tx.select({ id: users.id }).from(users).where(stillLinked).for('no key update'),
      'members_only',
    );
    const [repeated] = input.id
      ? await tx
          .select()
          .from(cards)
          .where(and(theirs, eq(cards.id, input.id)))
      : [];
    if (repeated?.photoKey === input.photoKey && repeated.memberNumber === input.memberNumber) {
      return repeated;
    }
    if (repeated) throw new ApiError('already_sent');

    const [photo] = await requireMedia(tx, [input.photoKey], 'card');
    if (photo?.uploaderId !== user.id) throw new ApiError('unknown_media');
    const lapsed = and(eq(cards.status, 'active'), lt(cards.validUntil, context.zone.dayOf(now)));
    await tx.update(cards).set({ status: 'expired' }).where(and(theirs, lapsed));
    return getFirstOrThrow(
      await tx
        .insert(cards)
        .values({ ...input, userId: user.id, requestedAt: now.toISOString() })
        .returning(),
    );
  });
  return present(context, card);
}

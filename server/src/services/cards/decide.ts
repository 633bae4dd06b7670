import { randomBytes } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { academicYearEnd, type CardStatus, type MemberCard } from '@tanawub/shared/cards';
import type { NotificationContent } from '@tanawub/shared/notifications';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { lockRegisterShared } from '../../db/locks';
import { getFirstOrThrow } from '../../db/rows';
import { cards, type CardRow } from '../../db/schema/cards';
import { storeNotifications } from '../notifications/store';
import { present } from './read';

type Decision = Omit<NotificationContent<'card'>, 'type'>;

/** Taking a decision again changes nothing, so an approved card keeps its secret. */
function decide(
  context: Context,
  id: string,
  from: CardStatus,
  decision: Decision,
  more?: Partial<CardRow>,
): Promise<MemberCard> {
  return context.db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const card = getFirstOrThrow(
      await tx.select().from(cards).where(eq(cards.id, id)).for('update'),
    );
    if (card.status === decision.status) return present(context, card);
    if (card.status !== from || !card.userId) throw new ApiError('card_decided');

    await storeNotifications({ tx, now: context.clock().toISOString() }, [
      { userId: card.userId, content: { type: 'card', ...decision } },
    ]);
    return present(
      context,
      getFirstOrThrow(
        await tx
          .update(cards)
          .set({ ...decision, ...more })
          .where(eq(cards.id, id))
          .returning(),
      ),
    );
  });
}

export function approveCard(context: Context, officer: Officer, id: string) {
  const now = context.clock();
  const issue = {
    secret: randomBytes(32).toString('hex'),
    approvedBy: officer.id,
    approvedAt: now.toISOString(),
  };
  return decide(
    context,
    id,
    'requested',
    { status: 'active', validUntil: academicYearEnd(context.zone.dayOf(now)) },
    issue,
  );
}

export const rejectCard = (context: Context, id: string, rejectReason: string) =>
  decide(context, id, 'requested', { status: 'rejected', rejectReason });

export const revokeCard = (context: Context, id: string, rejectReason?: string) =>
  decide(context, id, 'active', { status: 'revoked', rejectReason });

/** For an account that is unlinked or deleted. */
export async function revokeCardsOf(executor: Executor, userId: string): Promise<void> {
  await executor
    .update(cards)
    .set({ status: 'revoked' })
    .where(and(eq(cards.userId, userId), inArray(cards.status, ['requested', 'active'])));
}

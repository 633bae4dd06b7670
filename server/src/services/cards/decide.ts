import { randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { academicYearEnd, type MemberCard } from '@tanawub/shared/cards';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { lockRegisterForBulkWrite, lockRegisterShared } from '../../db/locks';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { cards, type CardRow } from '../../db/schema/cards';
import { updateRecords } from '../members/store';
import { writeRegister, type RegisterWrite } from '../members/write';
import { storeNotifications } from '../notifications/store';
import { isUnchangedRenewal, selectHeldCards, toResponse } from './read';

async function lockCard(tx: Transaction, id: string): Promise<CardRow> {
  const rows = await tx.select().from(cards).where(eq(cards.id, id)).for('update');
  return getFirstOrThrow(rows, 'unknown_card');
}

/** Activates locked `requests`, each with its `memberNumber` and a new secret. */
async function issueCards(
  write: Pick<RegisterWrite, 'tx' | 'zone' | 'now'>,
  officer: Officer,
  requests: Pick<CardRow, 'id' | 'memberNumber'>[],
): Promise<CardRow[]> {
  const validUntil = academicYearEnd(write.zone.getDay(new Date(write.now)));
  const issues = requests.map(({ id, memberNumber }) => ({
    id,
    number: memberNumber,
    secret: randomBytes(32).toString('hex'),
  }));
  const issuedCards = await write.tx
    .update(cards)
    .set({
      status: 'active',
      validUntil,
      memberNumber: sql`issue.number`,
      secret: sql`issue.secret`,
      approvedBy: officer.id,
      approvedAt: write.now,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(issues)}) as issue(id uuid, number text, secret text)`,
    )
    .where(eq(cards.id, sql`issue.id`))
    .returning(getTableColumns(cards));

  const content = { type: 'card', status: 'active', validUntil } as const;
  await storeNotifications(
    write,
    issuedCards.flatMap(({ userId }) => (userId ? { userId, content } : [])),
  );
  return issuedCards;
}

/**
 * Issues the card with the register's number. A record without one takes the number of the request.
 * A repeated approval changes nothing, so the card keeps its secret.
 */
export function approveCard(context: Context, officer: Officer, id: string): Promise<MemberCard> {
  return writeRegister(context, async (write) => {
    const card = await lockCard(write.tx, id);
    if (card.status === 'active') return toResponse(context, card);
    if (card.status !== 'requested') throw new ApiError('card_decided');

    const { holder, memberId, numberOwnerName } = getFirstOrThrow(
      await selectHeldCards(write.tx).where(eq(cards.id, id)),
    );
    if (numberOwnerName !== null) throw new ApiError('number_taken');
    const memberNumber = holder.memberNumber ?? card.memberNumber;
    await updateRecords(write, [{ id: memberId, memberNumber: memberNumber || null }]);
    return toResponse(
      context,
      getFirstOrThrow(await issueCards(write, officer, [{ id, memberNumber }])),
    );
  });
}

/** Approves those of `cardIds` that are still unchanged renewals. Returns those that are active. */
export function approveRenewals(
  context: Context,
  officer: Officer,
  cardIds: string[],
): Promise<string[]> {
  return context.db.transaction(async (tx) => {
    // Thousands of renewals take seconds and change no roster, so swaps need not wait for them.
    await lockRegisterForBulkWrite(tx);
    const isListed = matchAny(cards.id, cardIds);
    const renewals = await selectHeldCards(tx)
      .where(and(isListed, isUnchangedRenewal))
      .orderBy(cards.id)
      .for('update', { of: cards });
    await issueCards(
      { tx, zone: context.zone, now: context.clock().toISOString() },
      officer,
      renewals.map(({ card }) => card),
    );
    const activeCards = await tx
      .select({ id: cards.id })
      .from(cards)
      .where(and(isListed, eq(cards.status, 'active')));
    return activeCards.map((card) => card.id);
  });
}

/** A repeat with the same reason succeeds. Another reason is refused, because it is not stored. */
function storeRefusal(
  context: Context,
  id: string,
  expectedStatus: 'requested' | 'active',
  decision: { status: 'rejected' | 'revoked'; rejectReason?: string },
): Promise<MemberCard> {
  return context.db.transaction(async (tx) => {
    await lockRegisterShared(tx);
    const card = await lockCard(tx, id);
    const hasNewReason = decision.rejectReason && decision.rejectReason !== card.rejectReason;
    if (card.status === decision.status && !hasNewReason) return toResponse(context, card);
    if (card.status !== expectedStatus || !card.userId) throw new ApiError('card_decided');

    await storeNotifications({ tx, now: context.clock().toISOString() }, [
      { userId: card.userId, content: { type: 'card', ...decision } },
    ]);
    const rows = await tx.update(cards).set(decision).where(eq(cards.id, id)).returning();
    return toResponse(context, getFirstOrThrow(rows));
  });
}

export const rejectCard = (context: Context, id: string, rejectReason: string) =>
  storeRefusal(context, id, 'requested', { status: 'rejected', rejectReason });

export const revokeCard = (context: Context, id: string, rejectReason?: string) =>
  storeRefusal(context, id, 'active', { status: 'revoked', rejectReason });

/** Deletes the request of `userId` and revokes their cards. An expired one is no longer renewable. */
export async function closeCards(tx: Transaction, userId: string): Promise<void> {
  const isOwn = eq(cards.userId, userId);
  await tx.delete(cards).where(and(isOwn, eq(cards.status, 'requested')));
  await tx
    .update(cards)
    .set({ status: 'revoked' })
    .where(and(isOwn, inArray(cards.status, ['active', 'expired'])));
}

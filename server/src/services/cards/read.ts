import { and, count, desc, eq, gte, ilike, isNotNull, min, sql } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import {
  MAX_RENEWAL_BATCH_SIZE,
  getCardStatus,
  type CardFilter,
  type MemberCard,
  type ReviewedCard,
} from '@tanawub/shared/cards';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards, type CardRow } from '../../db/schema/cards';
import { groups, members } from '../../db/schema/members';
import { buildSearchCondition } from '../members/search';

export const hasActiveHolder = eq(users.status, 'active');

/** A renewal always keeps its photo, so only its number can differ from the register's. */
export const isUnchangedRenewal = and(
  eq(cards.status, 'requested'),
  isNotNull(cards.renewedCardId),
  eq(cards.memberNumber, sql`coalesce(${members.memberNumber}, '')`),
  hasActiveHolder,
);

/** The owner has the number in the register, or on a duplicate card of release 1.0. */
const numberOwnerName = sql<string | null>`case when ${members.memberNumber} is null then (
  select owner.full_name from members as owner where owner.member_number = ${cards.memberNumber}
  union all
  select owner.full_name from cards as duplicate
  join users as account on account.id = duplicate.user_id
  join members as owner on owner.id = account.member_id
  where duplicate.has_duplicate_number and duplicate.status = 'active'
    and duplicate.member_number = ${cards.memberNumber} and account.id <> ${cards.userId}
  limit 1) end`;

/** Every response that holds a card passes through here, which leaves its secret out. */
export function toResponse(
  { clock, zone }: Context,
  { secret, hasDuplicateNumber, ...card }: CardRow,
): MemberCard {
  return { ...card, status: getCardStatus(card, zone.getDay(clock())) };
}

/** Selects the cards of linked accounts, each with its holder. */
export function selectHeldCards(executor: Executor) {
  const { fullName, memberStatus, memberNumber } = members;
  const { id, hospital, service, name } = groups;
  return executor
    .select({
      card: cards,
      holder: { fullName, memberStatus, memberNumber },
      group: { id, hospital, service, name },
      memberId: members.id,
      numberOwnerName,
    })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .innerJoin(members, eq(members.id, users.memberId))
    .innerJoin(groups, eq(groups.id, members.groupId));
}

function buildStatusCondition({ clock, zone }: Context, status: CardFilter['status']) {
  const isValid = and(eq(cards.status, 'active'), gte(cards.validUntil, zone.getDay(clock())));
  const conditions = {
    requested: eq(cards.status, 'requested'),
    active: isValid,
    duplicate: and(isValid, cards.hasDuplicateNumber),
  };
  return and(hasActiveHolder, conditions[status]);
}

export async function listCards(
  context: Context,
  { status, q, offset }: CardFilter,
): Promise<ReviewedCard[]> {
  // The number of a request can differ from that of the record.
  const matchesQuery = await buildSearchCondition(context.db, q, (word) =>
    ilike(cards.memberNumber, `%${word}%`),
  );
  const rows = await selectHeldCards(context.db)
    .where(and(buildStatusCondition(context, status), matchesQuery))
    .orderBy(cards.requestedAt, cards.id)
    .offset(offset)
    .limit(PAGE_SIZE);
  return rows.map(({ card, ...details }) => ({ ...toResponse(context, card), ...details }));
}

export async function summarizeCards(context: Context, status: CardFilter['status']) {
  const rows = await context.db
    .select({ cardCount: count(), oldestRequestAt: min(cards.requestedAt) })
    .from(cards)
    .innerJoin(users, eq(users.id, cards.userId))
    .where(buildStatusCondition(context, status));
  return getFirstOrThrow(rows);
}

export async function listUnchangedRenewalIds({ db }: Context): Promise<string[]> {
  const rows = await selectHeldCards(db).where(isUnchangedRenewal).limit(MAX_RENEWAL_BATCH_SIZE);
  return rows.map(({ card }) => card.id);
}

/** Returns the latest card or request of the account that is linked to `memberId`. */
export async function findMemberCard(
  context: Context,
  memberId: string,
): Promise<ReviewedCard | null> {
  const [row] = await selectHeldCards(context.db)
    .where(eq(members.id, memberId))
    .orderBy(desc(cards.requestedAt))
    .limit(1);
  if (!row) return null;
  const { card, ...details } = row;
  return { ...toResponse(context, card), ...details };
}

export async function findLatestCard(
  executor: Executor,
  userId: string,
): Promise<CardRow | undefined> {
  const [card] = await executor
    .select()
    .from(cards)
    .where(eq(cards.userId, userId))
    .orderBy(desc(cards.requestedAt))
    .limit(1);
  return card;
}

export async function findOwnCard(
  context: Context,
  user: ActiveMember,
): Promise<MemberCard | null> {
  const card = await findLatestCard(context.db, user.id);
  return card ? toResponse(context, card) : null;
}

export async function getCardSecret({ db }: Context, user: ActiveMember, id: string) {
  const isOwnActiveCard = and(
    eq(cards.id, id),
    eq(cards.userId, user.id),
    eq(cards.status, 'active'),
  );
  return getFirstOrThrow(
    await db.select({ secret: cards.secret }).from(cards).where(isOwnActiveCard),
  );
}

import { and, desc, eq, gte } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { statusOn, type CardFilter, type HeldCard, type MemberCard } from '@tanawub/shared/cards';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards, type CardRow } from '../../db/schema/cards';
import { groups, members } from '../../db/schema/members';
import { matching } from '../members/search';

/** Every answer that holds a card passes through here, which leaves its secret out. */
export function present({ clock, zone }: Context, { secret, ...card }: CardRow): MemberCard {
  return { ...card, status: statusOn(card, zone.dayOf(clock())) };
}

/** Cards whose holder is an active member. */
export function selectHeldCards({ db }: Context) {
  const { fullName, memberStatus, memberNumber } = members;
  return db
    .select({ card: cards, holder: { fullName, memberStatus, memberNumber }, group: groups })
    .from(cards)
    .innerJoin(users, and(eq(users.id, cards.userId), eq(users.status, 'active')))
    .innerJoin(members, eq(members.id, users.memberId))
    .innerJoin(groups, eq(groups.id, members.groupId));
}

export async function listCards(
  context: Context,
  { status, q, offset }: CardFilter,
): Promise<HeldCard[]> {
  const unexpired =
    status === 'active' ? gte(cards.validUntil, context.zone.dayOf(context.clock())) : undefined;
  const rows = await selectHeldCards(context)
    .where(and(eq(cards.status, status), unexpired, matching(q)))
    .orderBy(cards.requestedAt, cards.id)
    .offset(offset)
    .limit(PAGE_SIZE);
  return rows.map(({ card, ...rest }) => ({ ...present(context, card), ...rest }));
}

export async function latestCardOf(
  context: Context,
  user: ActiveMember,
): Promise<MemberCard | null> {
  const [latest] = await context.db
    .select()
    .from(cards)
    .where(eq(cards.userId, user.id))
    .orderBy(desc(cards.requestedAt))
    .limit(1);
  return latest ? present(context, latest) : null;
}

export async function secretOf({ db }: Context, user: ActiveMember, id: string) {
  const theirs = and(eq(cards.id, id), eq(cards.userId, user.id), eq(cards.status, 'active'));
  return getFirstOrThrow(await db.select({ secret: cards.secret }).from(cards).where(theirs));
}

import { and, count, eq } from 'drizzle-orm';
import type { ReviewCounts } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { cards } from '../../db/schema/cards';
import { buildApplicantCondition } from './applicants';

export async function getReviewCounts({ db }: Context): Promise<ReviewCounts> {
  const [applicantCount, cardRows] = await Promise.all([
    db.$count(users, buildApplicantCondition('pending')),
    db
      .select({ requestCount: count() })
      .from(cards)
      .innerJoin(users, eq(users.id, cards.userId))
      .where(and(eq(cards.status, 'requested'), eq(users.status, 'active'))),
  ]);
  return { applicantCount, cardRequestCount: getFirstOrThrow(cardRows).requestCount };
}

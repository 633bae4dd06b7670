import type { ReviewCounts } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { summarizeCards } from '../cards/read';
import { buildApplicantCondition } from '../members/applicants';

export async function getReviewCounts(context: Context): Promise<ReviewCounts> {
  const [applicantCount, requests, duplicates] = await Promise.all([
    context.db.$count(users, buildApplicantCondition('pending')),
    summarizeCards(context, 'requested'),
    summarizeCards(context, 'duplicate'),
  ]);
  return {
    applicantCount,
    cardRequestCount: requests.cardCount,
    oldestCardRequestAt: requests.oldestRequestAt,
    duplicateNumberCount: duplicates.cardCount,
  };
}

import { and, desc, eq } from 'drizzle-orm';
import type { MemberOverview } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { importSpellings } from '../../db/schema/imports';

/** Returns the distinct spellings that roster imports resolve to `memberId`, in any group. */
export function listSpellings(
  { db }: Context,
  memberId: string,
): Promise<MemberOverview['spellings']> {
  const { spelling, createdAt } = importSpellings;
  return db
    .selectDistinctOn([spelling], { spelling, createdAt })
    .from(importSpellings)
    .where(eq(importSpellings.memberId, memberId))
    .orderBy(spelling, desc(createdAt));
}

export async function deleteSpelling(
  { db }: Context,
  memberId: string,
  spelling: string,
): Promise<void> {
  await db
    .delete(importSpellings)
    .where(and(eq(importSpellings.memberId, memberId), eq(importSpellings.spelling, spelling)));
}

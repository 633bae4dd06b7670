import { and, eq, gte, not, or } from 'drizzle-orm';
import { getMonthTotals } from '@tanawub/shared/month-totals';
import type { MemberOverview } from '@tanawub/shared/register';
import { shift as shiftSchema } from '@tanawub/shared/roster';
import { getMonth, MINUTE, plusDays } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { releasedShifts, shifts } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { findMemberCard } from '../cards/read';
import { getMember } from '../members/read';
import { listSpellings } from '../members/spellings';

const NEXT_SHIFT_COUNT = 3;

async function hasRosterHistory({ db }: Context, memberId: string): Promise<boolean> {
  const rowCounts = await Promise.all([
    db.$count(shifts, eq(shifts.assigneeId, memberId)),
    db.$count(releasedShifts, eq(releasedShifts.memberId, memberId)),
    db.$count(swaps, or(eq(swaps.fromMemberId, memberId), eq(swaps.toMemberId, memberId))),
  ]);
  return rowCounts.some((rowCount) => rowCount > 0);
}

async function summarizeShifts({ db, clock, zone }: Context, memberId: string) {
  const now = clock();
  const month = getMonth(zone.getDay(now));
  // A shift from the last day of the previous month can still be running.
  const firstDay = plusDays(`${month}-01`, -1);
  const rows = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.assigneeId, memberId), gte(shifts.date, firstDay), not(shifts.cancelled)))
    .orderBy(shifts.startsAt);

  const unendedRows = rows.filter((row) => row.endsAt > now.toISOString());
  const { shiftCount, duration } = getMonthTotals(rows, month, []);
  return {
    nextShifts: unendedRows.slice(0, NEXT_SHIFT_COUNT).map((row) => shiftSchema.parse(row)),
    monthTotal: { shiftCount, minutes: duration / MINUTE },
  };
}

/** Returns what the other services hold about a member record. */
export async function getMemberOverview(
  context: Context,
  memberId: string,
): Promise<MemberOverview> {
  const [member, card, shiftSummary, spellings] = await Promise.all([
    getMember(context.db, memberId),
    findMemberCard(context, memberId),
    summarizeShifts(context, memberId),
    listSpellings(context, memberId),
  ]);
  const isDeletable = !member.account && !(await hasRosterHistory(context, memberId));
  return { card, ...shiftSummary, spellings, isDeletable };
}

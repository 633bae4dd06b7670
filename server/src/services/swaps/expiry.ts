import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { ExpiryReason } from '@tanawub/shared/swaps';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { swapHolds, swaps, type SwapRow } from '../../db/schema/swaps';
import { writeRoster, type RosterWrite } from '../roster/write';
import { closeSwaps, getRecordedShifts } from './steps';

export interface PendingSwap {
  request: SwapRow;
  /** Its one or two shifts as they are now. */
  held: ShiftRow[];
}

export async function loadPending(executor: Executor, filter?: SQL): Promise<PendingSwap[]> {
  const rows = await executor
    .select({ request: swaps, shift: shifts })
    .from(swapHolds)
    .innerJoin(swaps, eq(swaps.id, swapHolds.swapId))
    .innerJoin(shifts, eq(shifts.id, swapHolds.shiftId))
    .where(filter);
  return [...groupBy(rows, (row) => row.request.id).values()].map((sides) => ({
    request: sides[0].request,
    held: sides.map((side) => side.shift),
  }));
}

function hasBegun({ request, held }: PendingSwap, zone: Zone, now: string): boolean {
  const spans = [...held, ...getRecordedShifts(request).map(zone.spanOf)];
  return spans.some((span) => span.startsAt <= now);
}

/** Why a pending request can no longer be accepted, if it cannot. */
export function getExpiryReason(
  pending: PendingSwap,
  { zone, now }: RosterWrite,
): ExpiryReason | undefined {
  const current = byId(pending.held);
  const recorded = getRecordedShifts(pending.request);
  if (recorded.some(({ id, version }) => current.get(id)?.version !== version))
    return 'shift_changed';
  return hasBegun(pending, zone, now) ? 'shift_started' : undefined;
}

async function expireLapsed(write: RosterWrite, candidates: PendingSwap[]) {
  for (const [reason, lapsed] of groupBy(candidates, (pending) => getExpiryReason(pending, write))) {
    const requests = lapsed.map(({ request }) => request);
    if (reason) await closeSwaps(write, requests, 'expired', reason);
  }
}

/** Expires the requests on these shifts that can no longer be accepted. */
export async function expireSwapsHolding(write: RosterWrite, held: ShiftRow[]): Promise<void> {
  if (held.length === 0) return;
  const holders = write.tx
    .select({ id: swapHolds.swapId })
    .from(swapHolds)
    .where(matchAny(swapHolds.shiftId, byId(held).keys()));
  await expireLapsed(write, await loadPending(write.tx, inArray(swaps.id, holders)));
}

/** Expires the pending requests of `memberIds`. `write` must be a register write. */
export async function expireSwapsOf(write: RosterWrite, memberIds: string[]): Promise<void> {
  const theirs = or(matchAny(swaps.fromMemberId, memberIds), matchAny(swaps.toMemberId, memberIds));
  const requests = await write.tx
    .select()
    .from(swaps)
    .where(and(eq(swaps.status, 'pending'), theirs));
  await closeSwaps(write, requests, 'expired', 'member_left');
}

export async function expireStartedSwaps(context: Context): Promise<void> {
  const now = context.clock().toISOString();
  const due = (await loadPending(context.db)).filter((swap) => hasBegun(swap, context.zone, now));
  for (const [groupId, ofGroup] of groupBy(due, ({ request }) => request.groupId)) {
    const stillPending = matchAny(
      swaps.id,
      ofGroup.map(({ request }) => request.id),
    );
    await writeRoster(context, [groupId], async (write) =>
      expireLapsed(write, await loadPending(write.tx, stillPending)),
    );
  }
}

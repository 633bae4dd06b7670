import { and, eq, exists, inArray, ne, or, type SQL } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import { canTakeShift } from '@tanawub/shared/rotation';
import type { ExpiryReason } from '@tanawub/shared/swaps';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { swapHolds, swaps, type SwapRow } from '../../db/schema/swaps';
import { loadParticipants, type Participant } from '../roster/participants';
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
    .where(and(eq(swaps.status, 'pending'), filter));
  return [...groupBy(rows, (row) => row.request.id).values()].map((sides) => ({
    request: sides[0].request,
    held: sides.map((side) => side.shift),
  }));
}

export const matchParties = (memberIds: string[]) =>
  or(matchAny(swaps.fromMemberId, memberIds), matchAny(swaps.toMemberId, memberIds));

/** True if a shift of `pending` changed after the request was made. */
export function isOutdated(pending: PendingSwap): boolean {
  const current = byId(pending.held);
  return getRecordedShifts(pending.request).some(
    ({ id, version }) => current.get(id)?.version !== version,
  );
}

function hasStartedShift({ request, held }: PendingSwap, zone: Zone, now: string): boolean {
  const spans = [...held, ...getRecordedShifts(request).map(zone.getSpan)];
  return spans.some((span) => span.startsAt <= now);
}

/** Returns why the shifts of `pending` can no longer be swapped, if they cannot. */
export function getExpiryReason(
  pending: PendingSwap,
  { zone, now }: RosterWrite,
): ExpiryReason | undefined {
  if (isOutdated(pending)) return 'shift_changed';
  return hasStartedShift(pending, zone, now) ? 'shift_started' : undefined;
}

function canPartiesSwap(
  { fromUserId, toUserId, fromShift, toShift }: SwapRow,
  participants: Map<string | null, Participant>,
  now: number,
): boolean {
  const [from, to] = [participants.get(fromUserId), participants.get(toUserId)];
  if (!from || !to) return false;
  return canTakeShift(to, fromShift, now) && (!toShift || canTakeShift(from, toShift, now));
}

/** Finds the pending requests in which a party has left the roster, or cannot take their shift. */
async function findIneligibleSwaps(executor: Executor, now: string, filter?: SQL) {
  const visitingParties = executor
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        or(eq(members.id, swaps.fromMemberId), eq(members.id, swaps.toMemberId)),
        ne(members.groupId, swaps.groupId),
      ),
    );
  const candidates = await executor
    .select()
    .from(swaps)
    .where(and(eq(swaps.status, 'pending'), exists(visitingParties), filter));

  const ineligible: SwapRow[] = [];
  for (const [groupId, requests] of groupBy(candidates, (request) => request.groupId)) {
    const participants = await loadParticipants(executor, groupId, now);
    ineligible.push(
      ...requests.filter((request) => !canPartiesSwap(request, participants, Date.parse(now))),
    );
  }
  return ineligible;
}

/** Expires the requests that match `filter` and that their parties can no longer complete. */
export async function expireIneligibleSwaps(write: RosterWrite, filter: SQL | undefined) {
  const requests = await findIneligibleSwaps(write.tx, write.now, filter);
  await closeSwaps(write, requests, 'expired', 'member_left');
}

/** Expires the requests that match `filter` and can no longer be accepted, for any reason. */
export async function expireInvalidSwaps(write: RosterWrite, filter: SQL): Promise<void> {
  const candidates = await loadPending(write.tx, filter);
  for (const [reason, group] of groupBy(candidates, (swap) => getExpiryReason(swap, write))) {
    const requests = group.map(({ request }) => request);
    if (reason) await closeSwaps(write, requests, 'expired', reason);
  }
  if (candidates.length > 0) await expireIneligibleSwaps(write, filter);
}

/** Expires the requests on the shifts `held` that can no longer be accepted. */
export async function expireSwapsHolding(write: RosterWrite, held: ShiftRow[]): Promise<void> {
  if (held.length === 0) return;
  const holders = write.tx
    .select({ id: swapHolds.swapId })
    .from(swapHolds)
    .where(matchAny(swapHolds.shiftId, byId(held).keys()));
  await expireInvalidSwaps(write, inArray(swaps.id, holders));
}

/** Expires every pending request of `memberId`. `write` must be a register write. */
export async function expireMemberSwaps(write: RosterWrite, memberId: string): Promise<void> {
  const requests = await write.tx
    .select()
    .from(swaps)
    .where(and(eq(swaps.status, 'pending'), matchParties([memberId])));
  await closeSwaps(write, requests, 'expired', 'member_left');
}

/** Expires the requests in which a shift has started, or a visitor's last shift has ended. */
export async function expireOverdueSwaps(context: Context): Promise<void> {
  const { db, clock, zone } = context;
  const now = clock().toISOString();
  const started = (await loadPending(db)).filter((swap) => hasStartedShift(swap, zone, now));
  const due = [...started.map(({ request }) => request), ...(await findIneligibleSwaps(db, now))];
  for (const [groupId, requests] of groupBy(due, (request) => request.groupId)) {
    await writeRoster(context, groupId, (write) =>
      expireInvalidSwaps(write, matchAny(swaps.id, byId(requests).keys())),
    );
  }
}

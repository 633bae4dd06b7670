import { and, eq } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { byId } from '@tanawub/shared/collections';
import { canTakeShift } from '@tanawub/shared/rotation';
import type { Swap, SwapInput } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { getFirstOrThrow, matchAny } from '../../db/rows';
import { members } from '../../db/schema/members';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { swapHolds, swaps, type SwapRow } from '../../db/schema/swaps';
import { loadParticipants, type Participant } from '../roster/participants';
import { writeRoster, type RosterWrite } from '../roster/write';
import { expireSwapsHolding } from './expiry';
import { getSwap } from './read';
import { getShiftGroupId, recordShift, requireSwappableShift } from './shifts';
import { closeSwaps, notifySwapStep, touchParties } from './steps';

export interface SwapTerms {
  from: Participant;
  to: Participant;
  fromShift: ShiftRow;
  toShift?: ShiftRow;
}

export function toSwapColumns({ from, to, fromShift, toShift }: SwapTerms) {
  return {
    groupId: fromShift.groupId,
    fromUserId: from.userId,
    toUserId: to.userId,
    fromMemberId: from.memberId,
    toMemberId: to.memberId,
    fromShiftId: fromShift.id,
    toShiftId: toShift?.id,
    fromShift: recordShift(fromShift),
    toShift: toShift && recordShift(toShift),
  };
}

/** Runs under the group's lock, so that no move or suspension commits before the request does. */
async function requireValidTerms(
  write: RosterWrite,
  { groupId, userId }: { groupId: string; userId: string },
  input: SwapInput,
): Promise<SwapTerms> {
  const now = Date.parse(write.now);
  const participants = await loadParticipants(write.tx, groupId, write.now);
  const [from, to] = [participants.get(userId), participants.get(input.toUserId)];
  if (!from) throw new ApiError('not_your_shift');
  if (!to && from.isVisitor) throw new ApiError('other_group');
  if (!to || to === from) throw new ApiError('colleague_unavailable');

  const fromShift = await requireSwappableShift(
    write,
    { id: input.fromShiftId, assigneeId: from.memberId, version: input.fromShiftVersion },
    'not_your_shift',
  );
  if (!canTakeShift(to, fromShift, now)) throw new ApiError('after_their_rotation');
  if (!input.toShiftId) return { from, to, fromShift };

  const toShift = await requireSwappableShift(
    write,
    { id: input.toShiftId, assigneeId: to.memberId, version: input.toShiftVersion },
    'not_their_shift',
  );
  if (toShift.groupId !== groupId) throw new ApiError('other_group');
  if (!canTakeShift(from, toShift, now)) throw new ApiError('after_your_rotation');
  return { from, to, fromShift, toShift };
}

/** Does nothing unless `replacesId` is the requester's pending request for the same shift. */
async function cancelReplacedSwap(write: RosterWrite, replacesId: string, terms: SwapTerms) {
  const requests = await write.tx
    .select()
    .from(swaps)
    .where(
      and(
        eq(swaps.id, replacesId),
        eq(swaps.status, 'pending'),
        eq(swaps.fromUserId, terms.from.userId),
        eq(swaps.fromShiftId, terms.fromShift.id),
      ),
    );
  await closeSwaps(write, requests, 'cancelled');
}

async function assertNotHeld({ tx }: RosterWrite, requestedShifts: ShiftRow[]): Promise<void> {
  const [hold] = await tx
    .select({ shiftId: swapHolds.shiftId, name: members.fullName })
    .from(swapHolds)
    .innerJoin(shifts, eq(shifts.id, swapHolds.shiftId))
    .innerJoin(members, eq(members.id, shifts.assigneeId))
    .where(matchAny(swapHolds.shiftId, byId(requestedShifts).keys()));
  if (hold) throw new ApiError('shift_held', hold);
}

async function createRequest(write: RosterWrite, terms: SwapTerms, input: SwapInput) {
  const requestedShifts = terms.toShift ? [terms.fromShift, terms.toShift] : [terms.fromShift];
  await expireSwapsHolding(write, requestedShifts);
  if (input.replacesId) await cancelReplacedSwap(write, input.replacesId, terms);
  await assertNotHeld(write, requestedShifts);

  const values = { id: input.id, message: input.message, createdAt: write.now };
  const request = getFirstOrThrow(
    await write.tx
      .insert(swaps)
      .values({ ...toSwapColumns(terms), ...values })
      .returning(),
  );
  await write.tx
    .insert(swapHolds)
    .values(requestedShifts.map((shift) => ({ shiftId: shift.id, swapId: request.id })));
  touchParties(write, [request]);
  await notifySwapStep(write, [request.id], 'pending');
  return request;
}

function matchesInput(request: SwapRow, input: SwapInput): boolean {
  return (
    request.toUserId === input.toUserId &&
    request.fromShiftId === input.fromShiftId &&
    request.toShiftId === (input.toShiftId ?? null) &&
    request.message === input.message
  );
}

export async function requestSwap(
  context: Context,
  user: ActiveMember,
  input: SwapInput,
): Promise<Swap> {
  const groupId = await getShiftGroupId(context, input.fromShiftId);
  const request = await writeRoster(context, groupId, async (write) => {
    const [repeated] = input.id
      ? await write.tx.select().from(swaps).where(eq(swaps.id, input.id))
      : [];
    if (repeated && repeated.fromUserId !== user.id) throw new ApiError('id_taken');
    if (repeated && !matchesInput(repeated, input)) throw new ApiError('already_sent');
    if (repeated) return repeated;

    const terms = await requireValidTerms(write, { groupId, userId: user.id }, input);
    return createRequest(write, terms, input);
  });
  return getSwap(context, request.id);
}

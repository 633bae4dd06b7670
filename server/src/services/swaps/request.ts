import { eq } from 'drizzle-orm';
import { isActiveMember, type ActiveMember } from '@tanawub/shared/accounts';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import type { Swap, SwapInput } from '@tanawub/shared/swaps';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { shifts, type ShiftRow } from '../../db/schema/roster';
import { swapHolds, swaps, type RecordedShift, type SwapRow } from '../../db/schema/swaps';
import { findUser } from '../accounts/users';
import { writeRoster, type RosterWrite } from '../roster/write';
import { expireSwapsHolding } from './expiry';
import { getSwap } from './read';
import { notifySwapStep } from './steps';

function record({ id, date, start, end, location, version }: ShiftRow): RecordedShift {
  return { id, date, start, end, location, version };
}

/** Read under the group's lock, so that a move or a suspension cannot slip in between. */
async function activeIn({ tx }: RosterWrite, groupId: string, userId: string) {
  const user = await findUser(tx, userId);
  return isActiveMember(user) && user.groupId === groupId ? user : undefined;
}

async function offeredShift(
  { tx, now }: RosterWrite,
  owner: ActiveMember,
  seen: { id: string; version?: number },
  notTheirs: ApiErrorCode,
): Promise<ShiftRow> {
  const [shift] = await tx.select().from(shifts).where(eq(shifts.id, seen.id));
  if (shift?.assigneeId !== owner.memberId) throw new ApiError(notTheirs);
  if (shift.cancelled) throw new ApiError('shift_cancelled');
  if (shift.groupId !== owner.groupId) throw new ApiError('other_group');
  if (shift.startsAt <= now) throw new ApiError('shift_started');
  if (shift.version !== (seen.version ?? shift.version)) throw new ApiError('shift_outdated');
  return shift;
}

async function createRequest(write: RosterWrite, { id, groupId }: ActiveMember, input: SwapInput) {
  const from = await activeIn(write, groupId, id);
  if (!from) throw new ApiError('other_group');
  const to = await activeIn(write, groupId, input.toUserId);
  if (!to || to.id === from.id) throw new ApiError('colleague_unavailable');

  const mine = { id: input.fromShiftId, version: input.fromShiftVersion };
  const given = await offeredShift(write, from, mine, 'not_your_shift');
  const theirs = input.toShiftId ? { id: input.toShiftId, version: input.toShiftVersion } : null;
  const taken = theirs && (await offeredShift(write, to, theirs, 'not_their_shift'));
  const held = taken ? [given, taken] : [given];
  await expireSwapsHolding(write, held);

  const request = getFirstOrThrow(
    await write.tx
      .insert(swaps)
      .values({
        id: input.id,
        groupId,
        fromUserId: from.id,
        toUserId: to.id,
        fromMemberId: from.memberId,
        toMemberId: to.memberId,
        fromShiftId: given.id,
        toShiftId: taken?.id,
        fromShift: record(given),
        toShift: taken && record(taken),
        message: input.message,
        createdAt: write.now,
      })
      .returning(),
  );
  await write.tx
    .insert(swapHolds)
    .values(held.map((shift) => ({ shiftId: shift.id, swapId: request.id })));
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
  const request = await writeRoster(context, [user.groupId], async (write) => {
    const [repeated] = input.id
      ? await write.tx.select().from(swaps).where(eq(swaps.id, input.id))
      : [];
    if (repeated && repeated.fromUserId !== user.id) throw new ApiError('id_taken');
    if (repeated && !matchesInput(repeated, input)) throw new ApiError('already_sent');
    return repeated ?? createRequest(write, user, input);
  });
  return getSwap(context, request.id);
}

import * as z from 'zod';
import { id, instant, text } from './fields';
import { slot, type Slot } from './roster';

export const MESSAGE_MAX = 300;

export const swapStatuses = ['pending', 'accepted', 'declined', 'cancelled', 'expired'] as const;
export type SwapStatus = (typeof swapStatuses)[number];

export const expiryReasons = ['shift_changed', 'shift_started', 'member_left'] as const;
export type ExpiryReason = (typeof expiryReasons)[number];

export const swapResponses = ['accept', 'decline', 'cancel'] as const;
export type SwapResponse = (typeof swapResponses)[number];

export const swap = z.object({
  id,
  /** Null once that account has been deleted. */
  fromUserId: id.nullable(),
  toUserId: id.nullable(),
  fromMemberId: id,
  toMemberId: id,
  fromName: z.string(),
  toName: z.string(),
  fromShiftId: id,
  toShiftId: id.nullable(),
  /** Both shifts as they were when the request was made. */
  fromShift: slot,
  toShift: slot.nullable(),
  message: z.string(),
  status: z.enum(swapStatuses),
  /** Why the server closed the request. It is also set when an account deletion cancels it. */
  expiryReason: z.enum(expiryReasons).nullable(),
  createdAt: instant,
  respondedAt: instant.nullable(),
});
export type Swap = z.infer<typeof swap>;
export const swapList = z.object({ swaps: z.array(swap) });

/** True for the hand-over that taking an offer creates. It was never pending. */
export const isTakenOffer = ({ createdAt, respondedAt, status }: Swap) =>
  status === 'accepted' && respondedAt === createdAt;

export const swapInput = z.object({
  id: id.optional(),
  toUserId: id,
  fromShiftId: id,
  toShiftId: id.nullish(),
  /** The versions that the requester saw, so that an old roster cannot offer other hours. */
  fromShiftVersion: z.int32().optional(),
  toShiftVersion: z.int32().optional(),
  /** The requester's pending request for `fromShiftId`, which this one cancels. */
  replacesId: id.optional(),
  message: text(MESSAGE_MAX).trim().default(''),
});
export type SwapInput = z.infer<typeof swapInput>;

export interface SwapSide {
  incoming: boolean;
  otherName: string;
  otherMemberId: string;
  gives: Slot | null;
  takes: Slot | null;
}

/** A request as one of its two parties sees it. */
export function getSwapSide(request: Swap, userId: string): SwapSide {
  const incoming = request.toUserId === userId;
  return {
    incoming,
    otherName: incoming ? request.fromName : request.toName,
    otherMemberId: incoming ? request.fromMemberId : request.toMemberId,
    gives: incoming ? request.toShift : request.fromShift,
    takes: incoming ? request.fromShift : request.toShift,
  };
}

/** Returns the users to notify of `step`: the other party, or both if the server took the step. */
export function getRecipientIds(
  { fromUserId, toUserId, expiryReason }: Pick<Swap, 'fromUserId' | 'toUserId' | 'expiryReason'>,
  step: SwapStatus,
): string[] {
  const recipientsByStep = {
    pending: [toUserId],
    cancelled: expiryReason ? [fromUserId, toUserId] : [toUserId],
    accepted: [fromUserId],
    declined: [fromUserId],
    expired: [fromUserId, toUserId],
  };
  return recipientsByStep[step].filter((userId) => userId !== null);
}

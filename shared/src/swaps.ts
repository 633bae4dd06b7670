import * as z from 'zod';
import { id, instant, text } from './fields';
import { slot, type Slot } from './roster';

export const MESSAGE_MAX = 300;

export const swapStatuses = ['pending', 'accepted', 'declined', 'cancelled', 'expired'] as const;
export type SwapStatus = (typeof swapStatuses)[number];

export const expiryReasons = ['shift_changed', 'shift_started', 'member_left'] as const;
export type ExpiryReason = (typeof expiryReasons)[number];

export const swapAnswers = ['accept', 'decline', 'cancel'] as const;
export type SwapAnswer = (typeof swapAnswers)[number];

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
  expiryReason: z.enum(expiryReasons).nullable(),
  createdAt: instant,
  respondedAt: instant.nullable(),
});
export type Swap = z.infer<typeof swap>;
export const swapList = z.object({ swaps: z.array(swap) });

export const swapInput = z.object({
  id: id.optional(),
  toUserId: id,
  fromShiftId: id,
  toShiftId: id.nullish(),
  /** The versions that the requester saw, so that an old roster cannot offer other hours. */
  fromShiftVersion: z.int32().optional(),
  toShiftVersion: z.int32().optional(),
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
export function sideOf(request: Swap, userId: string): SwapSide {
  const incoming = request.toUserId === userId;
  return {
    incoming,
    otherName: incoming ? request.fromName : request.toName,
    otherMemberId: incoming ? request.fromMemberId : request.toMemberId,
    gives: incoming ? request.toShift : request.fromShift,
    takes: incoming ? request.fromShift : request.toShift,
  };
}

/** Who hears of a step: the party who did not take it, and both on expiry. */
export function audienceOf(
  { fromUserId, toUserId }: Pick<Swap, 'fromUserId' | 'toUserId'>,
  step: SwapStatus,
): string[] {
  const audiences = {
    pending: [toUserId],
    cancelled: [toUserId],
    accepted: [fromUserId],
    declined: [fromUserId],
    expired: [fromUserId, toUserId],
  };
  return audiences[step].filter((userId) => userId !== null);
}

import * as z from 'zod';
import { id, instant } from './fields';
import { slot } from './roster';
import { swap, swapInput } from './swaps';

export const offerStatuses = ['open', 'taken', 'withdrawn', 'expired'] as const;

export const offerExpiryReasons = [
  'shift_started',
  'shift_changed',
  'shift_cancelled',
  'shift_reassigned',
  'member_left',
] as const;
export type OfferExpiryReason = (typeof offerExpiryReasons)[number];

/** A shift that its assignee offers to everyone on the roster of its group. */
export const offer = z.object({
  id,
  groupId: id,
  fromUserId: id,
  fromMemberId: id,
  fromName: z.string(),
  shiftId: id,
  /** The shift as it was when offered. */
  shift: slot,
  message: z.string(),
  status: z.enum(offerStatuses),
  expiryReason: z.enum(offerExpiryReasons).nullable(),
  createdAt: instant,
  closedAt: instant.nullable(),
});
export type Offer = z.infer<typeof offer>;

export const offerList = z.object({ offers: z.array(offer) });
export type OfferList = z.infer<typeof offerList>;

/** `swap` is the accepted hand-over that taking the offer added to both people's swaps. */
export const takenOffer = offer.extend({ swap });
export type TakenOffer = z.infer<typeof takenOffer>;

export const offerInput = z.object({
  id: id.optional(),
  shiftId: id,
  /** The version that the owner saw, so that an old roster cannot offer other hours. */
  shiftVersion: z.int32().optional(),
  message: swapInput.shape.message,
});
export type OfferInput = z.infer<typeof offerInput>;

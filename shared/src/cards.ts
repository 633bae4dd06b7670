import * as z from 'zod';
import { activitySeat } from './activities';
import { day, id, instant, line } from './fields';
import { group, memberStatus } from './members';
import { searchFilter } from './paging';
import { latinDigits } from './spelling';

export const cardStatuses = ['requested', 'active', 'rejected', 'expired', 'revoked'] as const;
export type CardStatus = (typeof cardStatuses)[number];

export const card = z.object({
  id,
  userId: id.nullable(),
  /** Of a request, the number that the member gave. Once approved, the register's number. */
  memberNumber: z.string(),
  photoKey: id.nullable(),
  status: z.enum(cardStatuses),
  /** Why it was rejected or revoked. */
  rejectReason: z.string().nullable(),
  validUntil: day.nullable(),
  approvedBy: id.nullable(),
  requestedAt: instant,
  approvedAt: instant.nullable(),
  /** The expired card whose photo and number this one keeps. */
  renewedCardId: id.nullable(),
});
export type MemberCard = z.infer<typeof card>;

export const ownCard = z.object({ card: card.nullable() });
export const cardSecret = z.object({ secret: z.hex().length(64) });

/** A card beside what the register says of its holder. */
export const heldCard = card.extend({
  holder: z.object({ fullName: z.string(), memberStatus, memberNumber: z.string().nullable() }),
  group,
});
export type HeldCard = z.infer<typeof heldCard>;

export const reviewedCard = heldCard.extend({
  memberId: id,
  /** Another member who has the card's number. Set only if the holder's record has no number. */
  numberOwnerName: z.string().nullable(),
});
export type ReviewedCard = z.infer<typeof reviewedCard>;
export const cardList = z.object({ cards: z.array(reviewedCard) });

export const MAX_RENEWAL_BATCH_SIZE = 5000;
export const cardIdList = z.object({ cardIds: z.array(id).max(MAX_RENEWAL_BATCH_SIZE) });

/** `duplicate` selects the active cards that release 1.0 issued with another member's number. */
export const cardFilterStatuses = ['requested', 'active', 'duplicate'] as const;

export const cardFilter = searchFilter.extend({
  status: z.enum(cardFilterStatuses).default('requested'),
});
export type CardFilter = z.infer<typeof cardFilter>;

export const cardInput = z.object({
  id: id.optional(),
  memberNumber: line(40).overwrite(latinDigits),
  photoKey: id,
});
export type CardInput = z.infer<typeof cardInput>;

export const REASON_MAX = 300;
export const reasonInput = z.object({ reason: line(REASON_MAX) });

export const scanInput = z.object({ payload: z.string().max(8000) });

export const verdict = z.discriminatedUnion('valid', [
  z.object({
    valid: z.literal(true),
    checkedAt: instant,
    card: heldCard,
    /** Today's activities. */
    activities: z.array(activitySeat),
  }),
  z.object({
    valid: z.literal(false),
    checkedAt: instant,
    reason: z.enum(['unknown_card', 'revoked', 'expired', 'stale_code']),
  }),
]);
export type Verdict = z.infer<typeof verdict>;

/** 31 August of the academic year that a day is in. */
export function academicYearEnd(today: string): string {
  const year = Number(today.slice(0, 4));
  return `${today.slice(5) >= '09-01' ? year + 1 : year}-08-31`;
}

/** A card expires by its date alone, on the server and on a phone that is offline. */
export function getCardStatus(
  { status, validUntil }: Pick<MemberCard, 'status' | 'validUntil'>,
  today: string,
): CardStatus {
  return status === 'active' && validUntil !== null && today > validUntil ? 'expired' : status;
}

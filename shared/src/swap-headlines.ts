import type { Locale } from './fields';
import { formatOwnOfferTitle, formatSwapTitle } from './notification-titles';
import { getSwapSide, isTakenOffer, type Swap, type SwapStatus } from './swaps';

/** Returns the push title for `step` of `swap`, in the language of `recipient`. */
export function formatSwapHeadline(
  swap: Swap,
  step: SwapStatus,
  recipient: { id: string; locale: Locale },
) {
  if (isTakenOffer(swap))
    return formatOwnOfferTitle({ event: 'taken', takerName: swap.toName }, recipient.locale);
  return formatSwapTitle({ ...swap, ...getSwapSide(swap, recipient.id), step }, recipient.locale);
}

import type { Locale } from './fields';
import { formatSwapTitle } from './notification-titles';
import { getSwapSide, type Swap, type SwapStatus } from './swaps';

/** Returns the push title for `step` of `swap`, in the language of `recipient`. */
export function formatSwapHeadline(
  swap: Swap,
  step: SwapStatus,
  recipient: { id: string; locale: Locale },
) {
  return formatSwapTitle({ ...swap, ...getSwapSide(swap, recipient.id), step }, recipient.locale);
}

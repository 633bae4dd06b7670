import type { Locale } from './fields';
import { formatSwapTitle } from './notification-titles';
import { sideOf, type Swap, type SwapStatus } from './swaps';

/** Returns the push title for `step` of `swap`, in the language of `recipient`. */
export function formatSwapHeadline(
  swap: Swap,
  step: SwapStatus,
  recipient: { id: string; locale: Locale },
) {
  return formatSwapTitle({ ...swap, ...sideOf(swap, recipient.id), step }, recipient.locale);
}

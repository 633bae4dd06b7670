import type { Locale } from './fields';
import { sideOf, type Swap, type SwapStatus } from './swaps';

const headlines: Record<
  Locale,
  (name: string) => Record<SwapStatus | 'handOver' | 'cancelledByServer', string>
> = {
  en: (name) => ({
    pending: `${name} asks you for a swap`,
    handOver: `${name} asks you to take a shift`,
    accepted: `${name} accepted your request`,
    declined: `${name} declined your request`,
    cancelled: `${name} cancelled their request`,
    cancelledByServer: `Your request with ${name} was cancelled`,
    expired: `Your request with ${name} has expired`,
  }),
  fr: (name) => ({
    pending: `${name} vous propose un échange`,
    handOver: `${name} vous demande de reprendre une garde`,
    accepted: `${name} a accepté votre demande`,
    declined: `${name} a refusé votre demande`,
    cancelled: `${name} a annulé sa demande`,
    cancelledByServer: `Votre demande avec ${name} a été annulée`,
    expired: `Votre demande avec ${name} a expiré`,
  }),
  ar: (name) => ({
    pending: `طلب تبادل من ${name}`,
    handOver: `طلب استلام مناوبة من ${name}`,
    accepted: `تم قبول طلبك من طرف ${name}`,
    declined: `تم رفض طلبك من طرف ${name}`,
    cancelled: `تم إلغاء طلب ${name}`,
    cancelledByServer: `تم إلغاء طلبك مع ${name}`,
    expired: `انتهت صلاحية طلبك مع ${name}`,
  }),
};

/** Returns the e-mail subject and push title for `step`, in the language of `reader`. */
export function formatSwapHeadline(
  swap: Swap,
  step: SwapStatus,
  reader: { id: string; locale: Locale },
) {
  const lines = headlines[reader.locale](sideOf(swap, reader.id).otherName);
  if (step === 'pending' && !swap.toShift) return lines.handOver;
  if (step === 'cancelled' && swap.expiryReason) return lines.cancelledByServer;
  return lines[step];
}

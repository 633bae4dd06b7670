import type { Locale } from './fields';
import { readIn } from './localized';
import type { NotificationContent } from './notifications';

const en = {
  swap: (name: string) => ({
    pending: `${name} asks you for a swap`,
    handOver: `${name} asks you to take a shift`,
    reminder: `${name} is waiting for your answer`,
    accepted: `${name} accepted your request`,
    declined: `${name} declined your request`,
    cancelled: `${name} cancelled their request`,
    cancelledByServer: `The request with ${name} was cancelled`,
    expired: `Your request to ${name} has expired`,
    incomingExpired: `The request from ${name} has expired`,
  }),
  offer: (name: string) => `${name} offers a shift`,
  ownOffer: (takerName?: string) => ({
    taken: `${takerName} took your shift`,
    expired: 'Your offer has ended',
    reminder: 'Nobody has taken your shift yet',
  }),
  roster: 'Your shifts have changed',
  group: 'You are in a new group',
  account: {
    verified: 'Your account is verified',
    refused: 'Your account could not be verified',
    suspended: 'Your account is suspended',
    restored: 'Your account is restored',
  },
  card: {
    active: 'Your member card is ready',
    rejected: 'Your card request was rejected',
    revoked: 'Your member card was revoked',
  },
  activityMoved: (title: string) => `${title} has moved`,
  activityRemoved: (title: string) => `${title} is cancelled`,
};

const translations: Record<Locale, typeof en> = {
  en,
  fr: {
    swap: (name) => ({
      pending: `${name} vous propose un échange`,
      handOver: `${name} vous demande de reprendre une garde`,
      reminder: `${name} attend votre réponse`,
      accepted: `${name} a accepté votre demande`,
      declined: `${name} a refusé votre demande`,
      cancelled: `${name} a annulé sa demande`,
      cancelledByServer: `La demande entre ${name} et vous est annulée`,
      expired: `Votre demande à ${name} a expiré`,
      incomingExpired: `La demande envoyée par ${name} a expiré`,
    }),
    offer: (name) => `${name} propose une garde`,
    ownOffer: (takerName) => ({
      taken: `${takerName} a pris votre garde`,
      expired: 'Votre proposition a pris fin',
      reminder: 'Personne n’a encore pris votre garde',
    }),
    roster: 'Vos gardes ont changé',
    group: 'Vous avez changé de groupe',
    account: {
      verified: 'Votre compte est vérifié',
      refused: 'Votre compte n’a pas pu être vérifié',
      suspended: 'Votre compte est suspendu',
      restored: 'Votre compte est rétabli',
    },
    card: {
      active: 'Votre carte de membre est prête',
      rejected: 'Votre demande de carte a été refusée',
      revoked: 'Votre carte de membre a été révoquée',
    },
    activityMoved: (title) => `Activité déplacée\u00A0: ${title}`,
    activityRemoved: (title) => `Activité annulée\u00A0: ${title}`,
  },
  ar: {
    swap: (name) => ({
      pending: `طلب تبادل من ${name}`,
      handOver: `طلب لأخذ مناوبة من ${name}`,
      reminder: `طلب ${name} ما زال ينتظر ردّك`,
      accepted: `قُبل طلبك إلى ${name}`,
      declined: `رُفض طلبك إلى ${name}`,
      cancelled: `تم إلغاء طلب ${name}`,
      cancelledByServer: `أُلغي الطلب بينك وبين ${name}`,
      expired: `انتهت صلاحية طلبك إلى ${name}`,
      incomingExpired: `انتهت صلاحية طلب ${name}`,
    }),
    offer: (name) => `مناوبة معروضة من ${name}`,
    ownOffer: (takerName) => ({
      taken: `انتقلت مناوبتك إلى ${takerName}`,
      expired: 'انتهى عرضك',
      reminder: 'لم يأخذ أحد مناوبتك بعد',
    }),
    roster: 'تغيّرت مناوباتك',
    group: 'تم نقلك إلى مجموعة جديدة',
    account: {
      verified: 'تم التحقّق من حسابك',
      refused: 'تعذّر التحقّق من حسابك',
      suspended: 'تم إيقاف حسابك',
      restored: 'أُعيد تفعيل حسابك',
    },
    card: {
      active: 'بطاقة عضويتك جاهزة',
      rejected: 'تم رفض طلب بطاقتك',
      revoked: 'تم سحب بطاقة عضويتك',
    },
    activityMoved: (title) => `تغيير في نشاط: ${title}`,
    activityRemoved: (title) => `إلغاء نشاط: ${title}`,
  },
};

export function formatSwapTitle(
  swap: Omit<NotificationContent<'swap'>, 'type' | 'swapId'>,
  locale: Locale,
): string {
  const titles = translations[locale].swap(swap.otherName);
  if (swap.step === 'pending' && !swap.gives) return titles.handOver;
  if (swap.step === 'cancelled' && swap.expiryReason) return titles.cancelledByServer;
  if (swap.step === 'expired' && swap.incoming) return titles.incomingExpired;
  return titles[swap.step];
}

export const formatOwnOfferTitle = (
  { event, takerName }: Pick<NotificationContent<'own_offer'>, 'event' | 'takerName'>,
  locale: Locale,
) => translations[locale].ownOffer(takerName)[event];

/** Returns the title that the inbox and the e-mail share. */
export function formatNotificationTitle(content: NotificationContent, locale: Locale): string {
  const titles = translations[locale];
  switch (content.type) {
    case 'swap':
      return formatSwapTitle(content, locale);
    case 'offer':
      return titles.offer(content.fromName);
    case 'own_offer':
      return formatOwnOfferTitle(content, locale);
    case 'roster':
    case 'group':
      return titles[content.type];
    case 'account':
      return titles.account[content.event];
    case 'card':
      return titles.card[content.status];
    case 'activity': {
      const title = readIn(content.title, locale);
      return content.after ? titles.activityMoved(title) : titles.activityRemoved(title);
    }
  }
}

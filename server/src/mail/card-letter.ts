import type { Locale } from '@tanawub/shared/fields';
import type { Letter } from './mailer';
import { dayInWords } from './shift-line';

export interface Decision {
  status: 'active' | 'rejected' | 'revoked';
  validUntil?: string;
  rejectReason?: string;
}

const wording: Record<
  Locale,
  Record<Decision['status'] | 'until' | 'reason' | 'show' | 'again', string>
> = {
  en: {
    active: 'Your member card is ready',
    rejected: 'Your card request was rejected',
    revoked: 'Your member card was revoked',
    until: 'Valid until:',
    reason: 'Reason:',
    show: 'Open Tanawub once with a connection. The Card tab then works offline.',
    again: 'You can request a new card in the Card tab.',
  },
  fr: {
    active: 'Votre carte de membre est prête',
    rejected: 'Votre demande de carte a été refusée',
    revoked: 'Votre carte de membre a été révoquée',
    until: 'Valable jusqu’au :',
    reason: 'Motif :',
    show: 'Ouvrez Tanawub une fois avec une connexion. L’onglet Carte fonctionne ensuite hors ligne.',
    again: 'Vous pouvez demander une nouvelle carte dans l’onglet Carte.',
  },
  ar: {
    active: 'بطاقة عضويتك جاهزة',
    rejected: 'تم رفض طلب بطاقتك',
    revoked: 'تم سحب بطاقة عضويتك',
    until: 'صالحة إلى غاية:',
    reason: 'السبب:',
    show: 'افتح تناوب مرة واحدة وأنت متصل، وبعدها تعمل صفحة «البطاقة» دون اتصال.',
    again: 'يمكنك طلب بطاقة جديدة من صفحة «البطاقة».',
  },
};

export function cardLetter({ status, validUntil, rejectReason }: Decision, locale: Locale): Letter {
  const words = wording[locale];
  const paragraphs = [
    validUntil && `${words.until} ${dayInWords(validUntil, locale)}`,
    rejectReason && `${words.reason} ${rejectReason}`,
    status === 'active' ? words.show : words.again,
  ];
  return { subject: words[status], paragraphs: paragraphs.flatMap((paragraph) => paragraph || []) };
}

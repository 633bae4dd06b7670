import type { Locale } from '@tanawub/shared/fields';
import type { Letter } from './mailer';

export type AccountEvent = 'verified' | 'refused' | 'suspended' | 'restored';

const translations: Record<Locale, Record<AccountEvent, [subject: string, body: string]>> = {
  en: {
    verified: [
      'Your account is verified',
      'Open Tanawub: your roster, swaps and member card are now available.',
    ],
    refused: [
      'Your account could not be verified',
      'The association did not find you in its register. If this is a mistake, contact it.',
    ],
    suspended: ['Your account is suspended', 'Contact the association to have it restored.'],
    restored: ['Your account is restored', 'You can use Tanawub again.'],
  },
  fr: {
    verified: [
      'Votre compte est vérifié',
      'Ouvrez Tanawub : vos gardes, vos échanges et votre carte de membre sont disponibles.',
    ],
    refused: [
      'Votre compte n’a pas pu être vérifié',
      'L’association ne vous a pas trouvé dans son registre. En cas d’erreur, contactez-la.',
    ],
    suspended: ['Votre compte est suspendu', 'Contactez l’association pour le faire rétablir.'],
    restored: ['Votre compte est rétabli', 'Vous pouvez de nouveau utiliser Tanawub.'],
  },
  ar: {
    verified: ['تم التحقّق من حسابك', 'افتح تناوب: مناوباتك وتبادلاتك وبطاقة عضويتك متاحة الآن.'],
    refused: [
      'تعذّر التحقّق من حسابك',
      'لم تجد الجمعية اسمك في سجلها. إن كان في الأمر خطأ فتواصل معها.',
    ],
    suspended: ['تم إيقاف حسابك', 'تواصل مع الجمعية لإعادة تفعيله.'],
    restored: ['أُعيد تفعيل حسابك', 'يمكنك استعمال تناوب من جديد.'],
  },
};

export function buildAccountEmail(event: AccountEvent, locale: Locale): Letter {
  const [subject, body] = translations[locale][event];
  return { subject, paragraphs: [body] };
}

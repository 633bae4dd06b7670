import { CODE_MINUTES } from '@tanawub/shared/accounts';
import type { Locale } from '@tanawub/shared/fields';
import type { codePurpose } from '../db/schema/accounts';
import type { EmailMessage } from './message';

export type CodePurpose = (typeof codePurpose.enumValues)[number];

const translations: Record<Locale, Record<CodePurpose | 'subject' | 'terms', string>> = {
  en: {
    subject: 'Your Tanawub code',
    confirm: 'Enter this code in the app to confirm your address:',
    reset: 'Enter this code in the app to choose a new password:',
    terms: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message and give it to nobody.`,
  },
  fr: {
    subject: 'Votre code Tanawub',
    confirm: 'Saisissez ce code dans l’application pour confirmer votre adresse :',
    reset: 'Saisissez ce code dans l’application pour choisir un nouveau mot de passe :',
    terms: `Il est valable une fois, pendant ${CODE_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message et ne le donnez à personne.`,
  },
  ar: {
    subject: 'رمزك في تطبيق تناوب',
    confirm: 'أدخل هذا الرمز في التطبيق لتأكيد بريدك الإلكتروني:',
    reset: 'أدخل هذا الرمز في التطبيق لاختيار كلمة مرور جديدة:',
    terms: `الرمز صالح مرة واحدة لمدة ${CODE_MINUTES} دقيقة. إن لم تطلبه فتجاهل هذه الرسالة ولا تعطه لأحد.`,
  },
};

export function buildCodeEmail(code: string, purpose: CodePurpose, locale: Locale): EmailMessage {
  const texts = translations[locale];
  return { subject: texts.subject, paragraphs: [texts[purpose], { code }, texts.terms] };
}

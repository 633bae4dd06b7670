import type { Locale } from '@tanawub/shared/fields';
import type { EmailMessage } from './message';

const translations: Record<Locale, EmailMessage> = {
  en: {
    subject: 'You already have a Tanawub account',
    paragraphs: [
      'Someone asked to sign up with this address. It already has an account, so no code was issued.',
      'If it was you, choose “Sign in” in the app. To set a new password, choose “Forgot your password?”.',
      'If it was not you, ignore this message. Your account has not changed.',
    ],
  },
  fr: {
    subject: 'Vous avez déjà un compte Tanawub',
    paragraphs: [
      'Une inscription a été demandée avec cette adresse. Elle a déjà un compte : aucun code n’a donc été émis.',
      'Si c’était vous, choisissez « Se connecter » dans l’application. Pour changer de mot de passe, choisissez « Mot de passe oublié ? ».',
      'Sinon, ignorez ce message. Votre compte n’a pas changé.',
    ],
  },
  ar: {
    subject: 'لديك حساب في تطبيق تناوب',
    paragraphs: [
      'طُلب إنشاء حساب بهذا البريد. وبما أن له حسابًا من قبل فلم يصدر أي رمز.',
      'إن كنت صاحب الطلب فاختر «تسجيل الدخول» في التطبيق، أو «نسيت كلمة المرور؟» لاختيار كلمة مرور جديدة.',
      'وإن لم تكن أنت فتجاهل هذه الرسالة، فحسابك لم يتغيّر.',
    ],
  },
};

/** Sent in place of a confirmation code, to the owner of an address that a sign-up names. */
export const buildAddressTakenEmail = (locale: Locale): EmailMessage => translations[locale];

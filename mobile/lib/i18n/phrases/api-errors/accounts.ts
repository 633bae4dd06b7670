import type { Phrases } from '../../phrase';

export const accountErrors = {
  wrong_credentials: {
    en: 'Wrong e-mail address or password',
    fr: 'Adresse e-mail ou mot de passe incorrect',
    ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة',
  },
  email_taken: {
    en: 'This address already has an account. Sign in instead.',
    fr: 'Cette adresse a déjà un compte. Connectez-vous.',
    ar: 'لهذا البريد حساب من قبل. سجّل الدخول.',
  },
  email_already_confirmed: {
    en: 'This address is already confirmed',
    fr: 'Cette adresse est déjà confirmée',
    ar: 'تم تأكيد هذا البريد من قبل',
  },
  wrong_code: {
    en: 'This code is wrong or has expired',
    fr: 'Ce code est incorrect ou a expiré',
    ar: 'الرمز غير صحيح أو انتهت صلاحيته',
  },
  profile_locked: {
    en: 'Ask an officer to change a verified profile',
    fr: 'Demandez au bureau de modifier un profil vérifié',
    ar: 'اطلب من المكتب تعديل الملف الموثّق',
  },
  apple_disabled: {
    en: 'Apple sign-in is not available. Use your e-mail address.',
    fr: 'La connexion avec Apple n’est pas disponible. Utilisez votre adresse e-mail.',
    ar: 'تسجيل الدخول عبر Apple غير متاح. استعمل بريدك الإلكتروني.',
  },
  apple_token_invalid: {
    en: 'Apple sign-in could not be verified. Try again.',
    fr: 'La connexion avec Apple n’a pas pu être vérifiée. Réessayez.',
    ar: 'تعذّر التحقّق من تسجيل الدخول عبر Apple. أعد المحاولة.',
  },
  apple_email_missing: {
    en: 'This Apple account has no verified address. Sign up by e-mail.',
    fr: 'Ce compte Apple n’a pas d’adresse vérifiée. Inscrivez-vous par e-mail.',
    ar: 'ليس لحساب Apple هذا بريد موثّق. أنشئ حسابًا بالبريد الإلكتروني.',
  },
  account_deleted: {
    en: 'This account has been deleted',
    fr: 'Ce compte a été supprimé',
    ar: 'تم حذف هذا الحساب',
  },
} satisfies Phrases;

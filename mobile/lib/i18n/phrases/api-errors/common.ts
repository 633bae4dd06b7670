import type { Phrases } from '../../phrase';

export const commonErrors = {
  invalid_input: {
    en: 'Something in the request is not valid. Check it and try again.',
    fr: 'Un élément de la demande n’est pas valide. Vérifiez et réessayez.',
    ar: 'في الطلب قيمة غير صالحة. تحقّق ثم أعد المحاولة.',
  },
  signed_out: {
    en: 'Sign in to continue',
    fr: 'Connectez-vous pour continuer',
    ar: 'سجّل الدخول للمتابعة',
  },
  update_required: {
    en: 'This version is too old. Update Tanawub from your app store.',
    fr: 'Cette version est trop ancienne. Mettez Tanawub à jour depuis votre boutique d’applications.',
    ar: 'هذا الإصدار قديم. حدّث تطبيق تناوب من متجر التطبيقات.',
  },
  members_only: {
    en: 'Only verified members can do this',
    fr: 'Action réservée aux membres vérifiés',
    ar: 'هذا الإجراء للأعضاء الموثّقين فقط',
  },
  officers_only: {
    en: 'Only officers can do this',
    fr: 'Action réservée au bureau',
    ar: 'هذا الإجراء لأعضاء المكتب فقط',
  },
  not_found: {
    en: 'This no longer exists',
    fr: 'Cet élément n’existe plus',
    ar: 'هذا العنصر لم يعد موجودًا',
  },
  id_taken: {
    en: 'Close this form and start again',
    fr: 'Fermez ce formulaire et recommencez',
    ar: 'أغلق هذا النموذج وابدأ من جديد',
  },
  already_sent: {
    en: 'Your earlier request had arrived, so these changes were not sent.',
    fr: 'Votre première demande était bien arrivée : ces modifications n’ont pas été envoyées.',
    ar: 'وصل طلبك السابق، لذلك لم تُرسل هذه التعديلات.',
  },
  too_large: {
    en: 'This is too large to send',
    fr: 'L’envoi est trop volumineux',
    ar: 'الحجم أكبر من المسموح به',
  },
  too_many_requests: {
    en: 'Too many attempts. Try again in a few minutes.',
    fr: 'Trop de tentatives. Réessayez dans quelques minutes.',
    ar: 'محاولات كثيرة. أعد المحاولة بعد دقائق.',
  },
} satisfies Phrases;

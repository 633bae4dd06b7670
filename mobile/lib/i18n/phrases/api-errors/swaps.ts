import type { Phrases } from '../../phrase';

export const swapErrors = {
  not_your_shift: {
    en: 'This shift is no longer yours',
    fr: 'Cette garde n’est plus la vôtre',
    ar: 'لم تعد هذه المناوبة لك',
  },
  not_their_shift: {
    en: 'The return shift is no longer this colleague’s',
    fr: 'La garde en contrepartie n’est plus celle de ce collègue',
    ar: 'لم تعد المناوبة المقابلة لهذا الزميل',
  },
  other_group: {
    en: 'Both people and both shifts must be in one group',
    fr: 'Les deux personnes et les deux gardes doivent être du même groupe',
    ar: 'يجب أن يكون الطرفان والمناوبتان في مجموعة واحدة',
  },
  colleague_unavailable: {
    en: 'Choose a colleague of your group who has an active account',
    fr: 'Choisissez un collègue de votre groupe dont le compte est actif',
    ar: 'اختر زميلًا من مجموعتك لديه حساب نشط',
  },
  shift_started: {
    en: 'Only future shifts can be swapped',
    fr: 'Seules les gardes à venir peuvent être échangées',
    ar: 'لا يمكن تبادل إلا المناوبات القادمة',
  },
  after_your_rotation: {
    en: 'This shift is after your last month in this group',
    fr: 'Cette garde tombe après votre dernier mois dans ce groupe',
    ar: 'هذه المناوبة تأتي بعد آخر شهر لك في هذه المجموعة',
  },
  after_their_rotation: {
    en: 'This shift is after this colleague’s last month in the group',
    fr: 'Cette garde tombe après le dernier mois de ce collègue dans le groupe',
    ar: 'هذه المناوبة تأتي بعد آخر شهر لهذا الزميل في المجموعة',
  },
  shift_held: {
    en: '{{name}}’s shift is already in a pending request',
    fr: '{{name}} a déjà une demande en attente pour sa garde',
    ar: 'مناوبة {{name}} ضمن طلب آخر معلّق',
  },
  shift_changed: {
    en: 'Shift changed, request expired',
    fr: 'Garde modifiée, demande expirée',
    ar: 'تغيّرت المناوبة وانتهت صلاحية الطلب',
  },
  swap_expired: {
    en: 'This request has expired',
    fr: 'Cette demande a expiré',
    ar: 'انتهت صلاحية هذا الطلب',
  },
  swap_closed: {
    en: 'This request has already been answered or cancelled',
    fr: 'Cette demande a déjà été traitée ou annulée',
    ar: 'سبق الرد على هذا الطلب أو إلغاؤه',
  },
  not_your_answer: {
    en: 'This step is for the other person to take',
    fr: 'Cette action revient à l’autre personne',
    ar: 'هذا الإجراء يخصّ الطرف الآخر',
  },
  already_offered: {
    en: 'This shift is already offered to the group',
    fr: 'Cette garde est déjà proposée au groupe',
    ar: 'سبق عرض هذه المناوبة على المجموعة',
  },
  offer_taken: { en: 'Already taken', fr: 'Déjà prise', ar: 'سبق أن أُخذت' },
  offer_closed: {
    en: 'This shift is no longer on offer',
    fr: 'Cette garde n’est plus proposée',
    ar: 'لم تعد هذه المناوبة معروضة',
  },
  own_offer: {
    en: 'You cannot take your own offer',
    fr: 'Cette garde est déjà la vôtre',
    ar: 'هذه المناوبة لك أصلًا',
  },
  not_your_offer: {
    en: 'You can only withdraw your own offers',
    fr: 'Vous ne pouvez retirer que vos propres propositions',
    ar: 'لا يمكنك سحب إلا عروضك',
  },
} satisfies Phrases;

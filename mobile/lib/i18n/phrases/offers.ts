import type { Phrases } from '../phrase';

export const offers = {
  offerToGroup: {
    en: 'Offer it to the group',
    fr: 'La proposer au groupe',
    ar: 'اعرضها على المجموعة',
  },
  formTitle: { en: 'Offer a shift', fr: 'Proposer une garde', ar: 'عرض مناوبة' },
  send: { en: 'Send the offer', fr: 'Envoyer la proposition', ar: 'إرسال العرض' },
  freeColleagues: {
    en: { one: '{{count}} colleague is free', other: '{{count}} colleagues are free' },
    fr: { one: '{{count}} collègue est libre', other: '{{count}} collègues sont libres' },
    ar: {
      one: 'زميل واحد متاح',
      two: 'زميلان متاحان',
      few: '{{count}} زملاء متاحون',
      many: '{{count}} زميلًا متاحًا',
      other: '{{count}} زميل متاح',
    },
  },
  nobodyFree: {
    en: 'No colleague is free then',
    fr: 'Aucun collègue n’est libre',
    ar: 'لا يوجد زميل متاح حينها',
  },
  firstTakesIt: {
    en: 'First to accept takes it',
    fr: 'Au premier qui accepte',
    ar: 'يأخذها أول من يقبل',
  },
  audience: {
    en: 'The whole group sees the offer. Those who are free are notified once.',
    fr: 'Tout le groupe voit la proposition. Les collègues libres sont prévenus une seule fois.',
    ar: 'ترى المجموعة كلها العرض، ويصل إشعار واحد إلى الزملاء المتاحين.',
  },
  staysYours: {
    en: 'The shift stays yours until someone takes it.',
    fr: 'La garde reste la vôtre tant que personne ne l’a prise.',
    ar: 'تبقى المناوبة لك إلى أن يأخذها أحد.',
  },
  offered: { en: 'Offered', fr: 'Proposée', ar: 'معروضة' },
  offeredToGroup: {
    en: 'Offered to the group',
    fr: 'Proposée au groupe',
    ar: 'معروضة على المجموعة',
  },
  sectionTitle: {
    en: 'Offered to the group',
    fr: 'Proposées au groupe',
    ar: 'معروضة على المجموعة',
  },
  incomingCount: {
    en: { one: '{{count}} shift on offer', other: '{{count}} shifts on offer' },
    fr: { one: '{{count}} garde à prendre', other: '{{count}} gardes à prendre' },
    ar: {
      one: 'مناوبة واحدة معروضة',
      two: 'مناوبتان معروضتان',
      few: '{{count}} مناوبات معروضة',
      other: '{{count}} مناوبة معروضة',
    },
  },
  seeOffer: { en: 'See your offer', fr: 'Voir votre proposition', ar: 'اطّلع على عرضك' },
  youAreFree: { en: 'You are free', fr: 'Vous êtes libre', ar: 'وقتك متاح' },
  open: { en: 'Open', fr: 'Ouverte', ar: 'مفتوح' },
  taken: { en: 'Taken', fr: 'Prise', ar: 'أُخذت' },
  withdrawn: { en: 'Withdrawn', fr: 'Retirée', ar: 'مسحوب' },
  ended: { en: 'Ended', fr: 'Terminée', ar: 'منتهٍ' },
  unavailable: { en: 'No longer on offer', fr: 'N’est plus proposée', ar: 'لم تعد معروضة' },
  takenByYou: { en: 'Now yours', fr: 'Désormais à vous', ar: 'أصبحت لك' },
  take: { en: 'Take it', fr: 'La prendre', ar: 'أخذ المناوبة' },
  takeTitle: {
    en: 'Take this shift?',
    fr: 'Prendre cette garde\u00A0?',
    ar: 'هل تأخذ هذه المناوبة؟',
  },
  takeText: {
    en: 'It becomes yours at once, with nothing in return. {{name}} is notified.',
    fr: 'Elle devient la vôtre aussitôt, sans contrepartie. {{name}} reçoit une notification.',
    ar: 'تصبح لك فورًا دون مقابل، ويصل إشعار إلى {{name}}.',
  },
  confirmTake: { en: 'Take the shift', fr: 'Prendre la garde', ar: 'نعم، آخذها' },
  proposeExchange: { en: 'Propose exchange', fr: 'Proposer un échange', ar: 'اقتراح تبادل' },
  yourShift: { en: 'Your shift in return', fr: 'Votre garde en échange', ar: 'مناوبتك المقابلة' },
  noShiftToGive: {
    en: 'You have no shift that {{name}} could take.',
    fr: 'Vous n’avez aucune garde que {{name}} puisse prendre.',
    ar: 'ليست لديك مناوبة يمكن عرضها على {{name}}.',
  },
  chooseShift: {
    en: 'Choose the shift that you give',
    fr: 'Choisissez la garde que vous cédez',
    ar: 'اختر المناوبة التي تتنازل عنها',
  },
  withdraw: { en: 'Withdraw', fr: 'Retirer la proposition', ar: 'سحب العرض' },
  offeredToast: {
    en: 'Shift offered to the group',
    fr: 'Garde proposée au groupe',
    ar: 'تم عرض المناوبة على المجموعة',
  },
  takenToast: {
    en: 'Shift taken. Your roster is up to date.',
    fr: 'Garde prise. Votre planning est à jour.',
    ar: 'أخذت المناوبة وتم تحديث جدولك.',
  },
  withdrawnToast: { en: 'Offer withdrawn', fr: 'Proposition retirée', ar: 'تم سحب العرض' },
  shift_started: {
    en: 'Nobody took it before it started',
    fr: 'Personne ne l’a prise avant son début',
    ar: 'لم يأخذها أحد قبل بدايتها',
  },
  shift_changed: {
    en: 'The shift was changed',
    fr: 'La garde a été modifiée',
    ar: 'عُدّلت المناوبة',
  },
  shift_cancelled: {
    en: 'The shift was cancelled',
    fr: 'La garde a été annulée',
    ar: 'أُلغيت المناوبة',
  },
  shift_reassigned: {
    en: 'The shift went to someone else',
    fr: 'La garde est passée à quelqu’un d’autre',
    ar: 'انتقلت المناوبة إلى شخص آخر',
  },
  member_left: {
    en: 'Your access to the roster ended',
    fr: 'Votre accès au planning a pris fin',
    ar: 'توقّف وصولك إلى جدول المناوبات',
  },
  setting: { en: 'Shifts on offer', fr: 'Gardes proposées', ar: 'المناوبات المعروضة' },
  settingText: {
    en: 'An e-mail when a colleague offers a shift that you are free for.',
    fr: 'Un e-mail quand un collègue propose une garde et que vous êtes libre.',
    ar: 'رسالة بريد عندما يعرض زميل مناوبة في وقت متاح لديك.',
  },
} as const satisfies Phrases;

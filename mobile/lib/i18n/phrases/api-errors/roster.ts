import type { Phrases } from '../../phrase';

export const rosterErrors = {
  shift_outdated: {
    en: 'This shift has changed since you opened it. Open it again.',
    fr: 'Cette garde a changé depuis que vous l’avez ouverte. Rouvrez-la.',
    ar: 'تغيّرت هذه المناوبة منذ فتحتها. افتحها من جديد.',
  },
  shift_cancelled: {
    en: 'This shift was cancelled',
    fr: 'Cette garde a été annulée',
    ar: 'أُلغيت هذه المناوبة',
  },
  shift_duplicate: {
    en: 'This person already has exactly this shift',
    fr: 'Cette personne a déjà exactement cette garde',
    ar: 'هذه المناوبة نفسها مسندة إلى هذا العضو من قبل',
  },
  shift_overlap: {
    en: 'Not saved: this person is already on duty then',
    fr: 'Non enregistrée : cette personne est déjà de garde à ce moment-là',
    ar: 'لم تُحفظ: لدى هذا العضو مناوبة في الوقت نفسه',
  },
  note_conflict: {
    en: 'This note was changed on another phone',
    fr: 'Cette note a été modifiée sur un autre téléphone',
    ar: 'عُدّلت هذه الملاحظة على هاتف آخر',
  },
} satisfies Phrases;

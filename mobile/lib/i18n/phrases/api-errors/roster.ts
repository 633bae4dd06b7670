import type { Phrases } from '../../phrase';

export const rosterErrors = {
  shift_outdated: {
    en: 'This shift has changed since you opened it. Open it again.',
    fr: 'Cette garde a changé depuis son ouverture. Rouvrez-la.',
    ar: 'تغيّرت هذه المناوبة منذ فتحتها. افتحها من جديد.',
  },
  shift_cancelled: {
    en: 'This shift was cancelled',
    fr: 'Cette garde a été annulée',
    ar: 'أُلغيت هذه المناوبة',
  },
  note_conflict: {
    en: 'This note was changed on another phone',
    fr: 'Cette note a été modifiée sur un autre téléphone',
    ar: 'عُدّلت هذه الملاحظة على هاتف آخر',
  },
} satisfies Phrases;

import type { Phrases } from '../../phrase';

export const publishingErrors = {
  gallery_empty: {
    en: 'An album needs at least one image',
    fr: 'Un album demande au moins une image',
    ar: 'يحتاج الألبوم إلى صورة واحدة على الأقل',
  },
  full: { en: 'Full', fr: 'Complet', ar: 'اكتمل العدد' },
  activity_started: {
    en: 'This activity has started',
    fr: 'Cette activité a commencé',
    ar: 'بدأ هذا النشاط',
  },
  capacity_too_low: {
    en: 'There cannot be fewer seats than the {{taken}} already taken',
    fr: 'Il ne peut y avoir moins de places que les {{taken}} déjà prises',
    ar: 'لا يمكن أن يقل عدد المقاعد عن المحجوز منها: {{taken}}',
  },
} satisfies Phrases;

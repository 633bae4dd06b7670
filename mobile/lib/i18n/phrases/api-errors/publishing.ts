import type { Phrases } from '../../phrase';

export const publishingErrors = {
  gallery_empty: {
    en: 'An album needs at least one image',
    fr: 'Un album doit contenir au moins une image',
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
  activity_in_past: {
    en: 'This date and time have passed. Choose later ones.',
    fr: 'Cette date et cette heure sont déjà passées. Choisissez un créneau à venir.',
    ar: 'هذا الموعد قد مضى. اختر موعدًا قادمًا.',
  },
  item_changed: {
    en: 'Not saved yet: this was edited after you opened it. The form now has both sets of changes. Check it, then save again.',
    fr: 'Pas encore enregistré : cet élément a été modifié entre-temps. Le formulaire réunit ces changements et les vôtres. Vérifiez, puis enregistrez.',
    ar: 'لم يُحفظ بعد: عُدِّل هذا المنشور بعد أن فتحته. يجمع النموذج الآن تلك التعديلات وتعديلاتك، فراجعه ثم احفظ من جديد.',
  },
} satisfies Phrases;

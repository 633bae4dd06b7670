import type { Phrases } from '../phrase';

export const association = {
  about: { en: 'About', fr: 'À propos', ar: 'عن الجمعية' },
  subtitle: { en: 'Who we are', fr: 'Qui sommes-nous', ar: 'من نحن' },
  none: {
    en: 'The association has not introduced itself yet.',
    fr: 'L’association ne s’est pas encore présentée.',
    ar: 'لم تعرّف الجمعية بنفسها بعد.',
  },
  contact: { en: 'Contact', fr: 'Contact', ar: 'للتواصل' },
  name: { en: 'Name of the association', fr: 'Nom de l’association', ar: 'اسم الجمعية' },
  phone: { en: 'Phone', fr: 'Téléphone', ar: 'الهاتف' },
  address: { en: 'Postal address', fr: 'Adresse postale', ar: 'العنوان البريدي' },
} as const satisfies Phrases;

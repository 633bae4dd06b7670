import type { Phrases } from '../phrase';

export const officer = {
  title: { en: 'Officer area', fr: 'Espace du bureau', ar: 'فضاء المكتب' },
  role: { en: 'Officer', fr: 'Membre du bureau', ar: 'عضو المكتب' },
  queue: { en: 'To review', fr: 'À traiter', ar: 'للمعالجة' },
  toDo: { en: '{{total}} to review', fr: '{{total}} à traiter', ar: '{{total}} للمعالجة' },
  waiting: {
    en: { one: '{{count}} request to review', other: '{{count}} requests to review' },
    fr: { one: '{{count}} demande à traiter', other: '{{count}} demandes à traiter' },
    ar: {
      one: 'طلب واحد للمعالجة',
      two: 'طلبان للمعالجة',
      few: '{{count}} طلبات للمعالجة',
      many: '{{count}} طلبًا للمعالجة',
      other: '{{count}} طلب للمعالجة',
    },
  },
  nothingWaits: { en: 'Nothing is waiting', fr: 'Rien en attente', ar: 'لا شيء قيد الانتظار' },
  lastImport: {
    en: 'Last import: {{date}}',
    fr: 'Dernier import : {{date}}',
    ar: 'آخر استيراد: {{date}}',
  },
} as const satisfies Phrases;

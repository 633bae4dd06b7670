import type { Phrases } from '../phrase';

export const settings = {
  title: { en: 'Settings', fr: 'Réglages', ar: 'الإعدادات' },
  language: { en: 'Language', fr: 'Langue', ar: 'اللغة' },
  theme: { en: 'Theme', fr: 'Thème', ar: 'المظهر' },
  system: { en: 'System', fr: 'Système', ar: 'النظام' },
  light: { en: 'Light', fr: 'Clair', ar: 'فاتح' },
  dark: { en: 'Dark', fr: 'Sombre', ar: 'داكن' },
  shiftsAndSwaps: { en: 'Shifts and swaps', fr: 'Gardes et échanges', ar: 'المناوبات والتبادلات' },
  notifications: { en: 'Notifications', fr: 'Notifications', ar: 'الإشعارات' },
  notificationsText: {
    en: 'E-mails and alerts about your shifts and swaps. The bell keeps them either way.',
    fr: 'E-mails et alertes sur vos gardes et échanges. Vous les retrouvez toujours sous la cloche.',
    ar: 'رسائل البريد والتنبيهات الخاصة بمناوباتك وتبادلاتك. تجدها دائمًا في صفحة الإشعارات.',
  },
  association: { en: 'Association', fr: 'Association', ar: 'الجمعية' },
  account: { en: 'Account', fr: 'Compte', ar: 'الحساب' },
  promise: {
    en: 'No advertising. No data sold.',
    fr: 'Aucune publicité. Aucune donnée vendue.',
    ar: 'بلا إعلانات ولا بيع للبيانات.',
  },
  privacy: { en: 'Privacy', fr: 'Confidentialité', ar: 'الخصوصية' },
} as const satisfies Phrases;

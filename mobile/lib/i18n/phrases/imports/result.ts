import type { Phrases } from '../../phrase';

export const resultPhrases = {
  shiftsImported: {
    en: { one: '{{count}} shift imported', other: '{{count}} shifts imported' },
    fr: { one: '{{count}} garde importée', other: '{{count}} gardes importées' },
    ar: {
      one: 'استُوردت مناوبة واحدة',
      two: 'استُوردت مناوبتان',
      few: 'استُوردت {{count}} مناوبات',
      other: 'استُوردت {{count}} مناوبة',
    },
  },
  members: { en: 'Members', fr: 'Membres', ar: 'الأعضاء' },
  affectedCount: {
    en: { one: '{{count}} affected', other: '{{count}} affected' },
    fr: { one: '{{count}} concerné', other: '{{count}} concernés' },
    ar: { one: 'معنيّ واحد', two: 'معنيّان', few: '{{count}} معنيّين', other: '{{count}} معنيًّا' },
  },
  notifiedCount: {
    en: { one: '{{count}} member told', other: '{{count}} members told' },
    fr: { one: '{{count}} membre prévenu', other: '{{count}} membres prévenus' },
    ar: {
      one: 'أُبلغ عضو واحد',
      two: 'أُبلغ عضوان',
      few: 'أُبلغ {{count}} أعضاء',
      other: 'أُبلغ {{count}} عضوًا',
    },
  },
  tellYourself: {
    en: 'Tell {{name}} yourself',
    fr: 'Prévenez {{name}} vous-même',
    ar: 'أبلغ {{name}} بنفسك',
  },
  noAccount: {
    en: 'No active account · shift on {{date}}',
    fr: 'Pas de compte actif · garde du {{date}}',
    ar: 'بلا حساب نشط · مناوبة {{date}}',
  },
  nextTime: { en: 'Next time', fr: 'La prochaine fois', ar: 'في المرة القادمة' },
  remembered: {
    en: 'Next month these answers are remembered',
    fr: 'Ces réponses sont retenues pour le mois prochain',
    ar: 'حُفظت هذه الإجابات للشهر القادم',
  },
  labels: { en: 'Shift types', fr: 'Types de garde', ar: 'أنواع المناوبات' },
  labelsWithHours: {
    en: '{{total}} with hours',
    fr: '{{total}} avec horaires',
    ar: 'بتوقيت: {{total}}',
  },
  labelsSkipped: {
    en: '{{total}} not a shift',
    fr: '{{total}} hors gardes',
    ar: 'ليست مناوبة: {{total}}',
  },
  spellingCount: {
    en: { one: '{{count}} spelling', other: '{{count}} spellings' },
    fr: { one: '{{count}} graphie', other: '{{count}} graphies' },
    ar: { one: 'صيغة واحدة', two: 'صيغتان', few: '{{count}} صيغ', other: '{{count}} صيغة' },
  },
  seeShifts: { en: 'See the shifts', fr: 'Voir les gardes', ar: 'عرض المناوبات' },
} as const satisfies Phrases;

import type { Phrases } from '../phrase';

export const manageShifts = {
  shifts: { en: 'Shifts', fr: 'Gardes', ar: 'مناوبات' },
  hours: { en: 'Hours', fr: 'Heures', ar: 'ساعات' },
  nights: { en: 'Nights', fr: 'Nuits', ar: 'ليالٍ' },
  weekend: { en: 'Weekend', fr: 'Week-end', ar: 'نهاية الأسبوع' },
  noShift: { en: 'No shift', fr: 'Sans garde', ar: 'بلا مناوبة' },
  bookedTwice: {
    en: 'Booked twice. Tap a shift to replace {{name}}.',
    fr: 'Deux gardes se chevauchent. Touchez-en une pour remplacer {{name}}.',
    ar: 'مناوبتان متداخلتان. اضغط على إحداهما لتعويض {{name}}.',
  },
  bookedInOtherGroup: {
    en: '{{name}} is on duty in another group at the same time.',
    fr: '{{name}} est de garde dans un autre groupe au même moment.',
    ar: 'لدى {{name}} مناوبة في مجموعة أخرى في الوقت نفسه.',
  },
  replace: { en: 'Replace {{name}}', fr: 'Remplacer {{name}}', ar: 'تعويض {{name}}' },
  editOrCancel: {
    en: 'Edit or cancel the shift',
    fr: 'Modifier ou annuler la garde',
    ar: 'تعديل المناوبة أو إلغاؤها',
  },
  giveTo: {
    en: 'Give the shift to {{name}}',
    fr: 'Confier la garde à {{name}}',
    ar: 'إسناد المناوبة إلى {{name}}',
  },
  givenTo: {
    en: 'Shift given to {{name}}',
    fr: 'Garde confiée à {{name}}',
    ar: 'أُسندت المناوبة إلى {{name}}',
  },
  saveAnyway: { en: 'Save anyway', fr: 'Enregistrer quand même', ar: 'الحفظ رغم التداخل' },
  savedWithOverlap: {
    en: 'Shift saved, with a double booking',
    fr: 'Garde enregistrée, avec un chevauchement',
    ar: 'حُفظت المناوبة مع وجود تداخل',
  },
  leastLoadedFirst: {
    en: 'Free, least loaded first',
    fr: 'Les plus disponibles',
    ar: 'المتاحون، الأقل عبئًا أولًا',
  },
  byName: { en: 'From A to Z', fr: 'De A à Z', ar: 'حسب الاسم' },
  shiftsInMonth: { en: 'Shifts in {{month}}', fr: 'Gardes en {{month}}', ar: 'مناوبات {{month}}' },
  moreFree: {
    en: { one: 'Show {{count}} more who is free', other: 'Show {{count}} more who are free' },
    fr: {
      one: 'Voir {{count}} autre personne libre',
      other: 'Voir {{count}} autres personnes libres',
    },
    ar: {
      one: 'عرض عضو متاح آخر',
      two: 'عرض عضوين متاحين آخرين',
      few: 'عرض {{count}} أعضاء متاحين آخرين',
      other: 'عرض بقية المتاحين ({{count}})',
    },
  },
  rest: { en: '{{length}} rest', fr: '{{length}} de repos', ar: 'الراحة: {{length}}' },
  noRest: { en: 'no rest', fr: 'sans repos', ar: 'دون راحة' },
  totals: { en: 'Month totals', fr: 'Totaux du mois', ar: 'حصيلة الشهر' },
  average: {
    en: 'Average {{length}} each',
    fr: '{{length}} en moyenne',
    ar: 'المعدّل لكل عضو: {{length}}',
  },
  sortBy: { en: 'Sort by {{column}}', fr: 'Trier par {{column}}', ar: 'الترتيب حسب: {{column}}' },
  emptyMonth: {
    en: 'No shift in this month',
    fr: 'Aucune garde ce mois-ci',
    ar: 'لا مناوبات في هذا الشهر',
  },
  emptyMonthText: {
    en: 'Choose another month, or import this group’s roster.',
    fr: 'Choisissez un autre mois, ou importez le planning de ce groupe.',
    ar: 'اختر شهرًا آخر أو استورد جدول هذه المجموعة.',
  },
  weekendDays: { en: 'Weekend days', fr: 'Jours du week-end', ar: 'أيام نهاية الأسبوع' },
  weekendDaysHint: {
    en: 'A shift that starts on one of these days counts as a weekend shift, in past months too.',
    fr: 'Une garde qui commence l’un de ces jours compte comme garde de week-end, y compris pour les mois passés.',
    ar: 'تُحتسب المناوبة التي تبدأ في أحد هذه الأيام ضمن مناوبات نهاية الأسبوع، في الأشهر الماضية أيضًا.',
  },
} as const satisfies Phrases;

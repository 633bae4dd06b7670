import type { Phrases } from '../../phrase';

export const reviewPhrases = {
  import: { en: 'Import', fr: 'Importer', ar: 'استيراد' },
  followFile: { en: 'Follow the file', fr: 'Suivre le fichier', ar: 'اعتماد الملف' },
  missing: { en: 'Missing from the file', fr: 'Absentes du fichier', ar: 'غير واردة في الملف' },
  keep: { en: 'Keep', fr: 'Garder', ar: 'إبقاء' },
  keepAll: { en: 'Keep all', fr: 'Tout garder', ar: 'إبقاء الكل' },
  cancelAll: { en: 'Cancel all', fr: 'Tout annuler', ar: 'إلغاء الكل' },
  decideMissing: {
    en: {
      one: 'Keep or cancel the missing shift',
      other: 'Keep or cancel the {{count}} missing shifts',
    },
    fr: {
      one: 'Gardez ou annulez la garde absente',
      other: 'Gardez ou annulez les {{count}} gardes absentes',
    },
    ar: {
      one: 'أبقِ المناوبة الناقصة أو ألغِها',
      two: 'أبقِ المناوبتين الناقصتين أو ألغِهما',
      few: 'أبقِ {{count}} مناوبات ناقصة أو ألغِها',
      other: 'أبقِ {{count}} مناوبة ناقصة أو ألغِها',
    },
  },
  importAndNotify: {
    en: { one: 'Import and tell {{count}} member', other: 'Import and tell {{count}} members' },
    fr: {
      one: 'Importer et prévenir {{count}} membre',
      other: 'Importer et prévenir {{count}} membres',
    },
    ar: {
      one: 'استيراد وإبلاغ عضو واحد',
      two: 'استيراد وإبلاغ عضوين',
      few: 'استيراد وإبلاغ {{count}} أعضاء',
      other: 'استيراد وإبلاغ {{count}} عضوًا',
    },
  },
  correctedFile: { en: 'Corrected file', fr: 'Fichier corrigé', ar: 'ملف مصحَّح' },
  noShifts: { en: 'No shifts', fr: 'Aucune garde', ar: 'لا مناوبات' },
  addedTotal: { en: 'New', fr: 'Nouvelles', ar: 'جديدة' },
  changedTotal: { en: 'Changed', fr: 'Modifiées', ar: 'معدّلة' },
  missingTotal: { en: 'Missing', fr: 'Absentes', ar: 'ناقصة' },
  unchangedTotal: { en: 'Unchanged', fr: 'Inchangées', ar: 'دون تغيير' },
  cancelledTotal: { en: 'Cancelled', fr: 'Annulées', ar: 'ملغاة' },
  addedChip: { en: 'New', fr: 'Nouvelle', ar: 'جديدة' },
  changedChip: { en: 'Changed', fr: 'Modifiée', ar: 'معدّلة' },
  unchangedChip: { en: 'Unchanged', fr: 'Inchangée', ar: 'دون تغيير' },
  skippedChip: { en: 'Skipped', fr: 'Ignorée', ar: 'متجاهَلة' },
  doubleBookedSection: { en: 'Double bookings', fr: 'Chevauchements', ar: 'مناوبات متداخلة' },
  differencesSection: { en: 'Other differences', fr: 'Autres différences', ar: 'فروق أخرى' },
  addedSection: { en: 'New shifts', fr: 'Nouvelles gardes', ar: 'مناوبات جديدة' },
  skippedSection: { en: 'Skipped', fr: 'Ignorées', ar: 'متجاهَلة' },
  unchangedSection: { en: 'Unchanged', fr: 'Inchangées', ar: 'دون تغيير' },
  overlaps: {
    en: 'overlaps another shift',
    fr: 'chevauche une autre garde',
    ar: 'تتداخل مع مناوبة أخرى',
  },
  notShifts: {
    en: {
      one: '{{count}} cell is not a shift: {{labels}}',
      other: '{{count}} cells are not shifts: {{labels}}',
    },
    fr: {
      one: '{{count}} case n’est pas une garde : {{labels}}',
      other: '{{count}} cases ne sont pas des gardes : {{labels}}',
    },
    ar: {
      one: 'خانة واحدة ليست مناوبة: {{labels}}',
      two: 'خانتان ليستا مناوبتين: {{labels}}',
      few: '{{count}} خانات ليست مناوبات: {{labels}}',
      other: '{{count}} خانة ليست مناوبات: {{labels}}',
    },
  },
  whichRelation: {
    en: 'Does this file correct the roster or add to it?',
    fr: 'Ce fichier corrige-t-il le planning ou le complète-t-il ?',
    ar: 'هل يصحّح هذا الملف الجدول أم يضيف إليه؟',
  },
  otherShifts: {
    en: {
      one: 'The period already has {{count}} other shift.',
      other: 'The period already has {{count}} other shifts.',
    },
    fr: {
      one: 'La période compte déjà {{count}} autre garde.',
      other: 'La période compte déjà {{count}} autres gardes.',
    },
    ar: {
      one: 'في هذه الفترة مناوبة أخرى.',
      two: 'في هذه الفترة مناوبتان أخريان.',
      few: 'في هذه الفترة {{count}} مناوبات أخرى.',
      other: 'في هذه الفترة {{count}} مناوبة أخرى.',
    },
  },
  correctRelation: { en: 'It corrects the roster', fr: 'Il le corrige', ar: 'يصحّح الجدول' },
  correctRelationText: {
    en: 'A new version. You check each difference next.',
    fr: 'Une nouvelle version. Vous vérifiez ensuite chaque différence.',
    ar: 'نسخة جديدة. ستراجع كل فرق بعد ذلك.',
  },
  addRelation: { en: 'It adds to the roster', fr: 'Il le complète', ar: 'يضيف إلى الجدول' },
  addRelationText: {
    en: 'Another ward, for example. The other shifts stay.',
    fr: 'Une autre unité, par exemple. Les autres gardes restent.',
    ar: 'وحدة أخرى مثلًا. تبقى المناوبات الأخرى كما هي.',
  },
  sameShift: {
    en: 'Is this the same shift?',
    fr: 'Est-ce la même garde ?',
    ar: 'هل هي المناوبة نفسها؟',
  },
  movedShift: {
    en: 'Moved from {{from}} to {{to}}',
    fr: 'Déplacée du {{from}} au {{to}}',
    ar: 'نُقلت من {{from}} إلى {{to}}',
  },
  correctsShift: {
    en: 'It replaces this shift',
    fr: 'Elle remplace cette garde',
    ar: 'تحل محل هذه المناوبة',
  },
  anotherShift: { en: 'It is another shift', fr: 'C’est une autre garde', ar: 'إنها مناوبة أخرى' },
  skipRow: {
    en: 'Skip this row of the file',
    fr: 'Ignorer cette ligne du fichier',
    ar: 'تجاهل هذا السطر من الملف',
  },
  swapConflict: {
    en: 'This shift was swapped, and the file names someone else',
    fr: 'Cette garde a été échangée, et le fichier nomme quelqu’un d’autre',
    ar: 'جرى تبادل هذه المناوبة، والملف يذكر شخصًا آخر',
  },
  editConflict: {
    en: 'This shift was edited, and the file differs',
    fr: 'Cette garde a été modifiée, et le fichier indique autre chose',
    ar: 'عُدّلت هذه المناوبة، والملف يخالف ذلك',
  },
  cancellationConflict: {
    en: 'This shift was cancelled, and the file has it',
    fr: 'Cette garde a été annulée, mais figure dans le fichier',
    ar: 'أُلغيت هذه المناوبة، لكنها واردة في الملف',
  },
  swapKeep: { en: 'Keep the swap', fr: 'Garder l’échange', ar: 'الإبقاء على التبادل' },
  editKeep: { en: 'Keep the edit', fr: 'Garder la modification', ar: 'الإبقاء على التعديل' },
  cancellationKeep: { en: 'Leave it cancelled', fr: 'La laisser annulée', ar: 'إبقاؤها ملغاة' },
  otherChangesApply: {
    en: 'The file’s other changes still apply',
    fr: 'Les autres changements du fichier s’appliquent',
    ar: 'تُطبَّق بقية تغييرات الملف',
  },
  swapKept: { en: 'Swap kept', fr: 'Échange gardé', ar: 'التبادل باقٍ' },
  editKept: { en: 'Edit kept', fr: 'Modification gardée', ar: 'التعديل باقٍ' },
  cancellationKept: { en: 'Stays cancelled', fr: 'Reste annulée', ar: 'تبقى ملغاة' },
  fileSays: {
    en: 'file says {{name}}',
    fr: 'le fichier indique {{name}}',
    ar: 'في الملف: {{name}}',
  },
  restore: { en: 'Restore the shift', fr: 'Rétablir la garde', ar: 'استعادة المناوبة' },
  cancel: { en: 'Cancel it', fr: 'Annuler', ar: 'إلغاء' },
  cancelAllUpcoming: {
    en: 'Cancel all upcoming',
    fr: 'Annuler celles à venir',
    ar: 'إلغاء كل القادمة',
  },
  worked: { en: 'Worked', fr: 'Effectuée', ar: 'مُنجزة' },
  cancelShifts: {
    en: { one: 'Cancel {{count}} shift?', other: 'Cancel {{count}} shifts?' },
    fr: { one: 'Annuler {{count}} garde ?', other: 'Annuler {{count}} gardes ?' },
    ar: {
      one: 'إلغاء مناوبة واحدة؟',
      two: 'إلغاء مناوبتين؟',
      few: 'إلغاء {{count}} مناوبات؟',
      other: 'إلغاء {{count}} مناوبة؟',
    },
  },
  cancelShiftsText: {
    en: 'A cancelled shift leaves the roster and its member’s calendar.',
    fr: 'Une garde annulée disparaît du planning et de l’agenda du membre.',
    ar: 'تُحذف المناوبة الملغاة من الجدول ومن تقويم صاحبها.',
  },
  workedCount: {
    en: {
      one: '{{count}} shift has already been worked',
      other: '{{count}} shifts have already been worked',
    },
    fr: {
      one: '{{count}} garde a déjà été effectuée',
      other: '{{count}} gardes ont déjà été effectuées',
    },
    ar: {
      one: 'مناوبة واحدة أُنجزت فعلًا',
      two: 'مناوبتان أُنجزتا فعلًا',
      few: '{{count}} مناوبات أُنجزت فعلًا',
      other: '{{count}} مناوبة أُنجزت فعلًا',
    },
  },
  cancelAndImport: { en: 'Confirm and import', fr: 'Confirmer et importer', ar: 'تأكيد واستيراد' },
} as const satisfies Phrases;

import type { Phrases } from '../../phrase';

export const namesPhrases = {
  findMember: {
    en: 'Choose a member of any group',
    fr: 'Choisir un membre, tous groupes',
    ar: 'اختيار عضو من أي مجموعة',
  },
  newcomers: {
    en: 'Add unknown names as members',
    fr: 'Ajouter les noms inconnus',
    ar: 'إضافة الأسماء غير المعروفة',
  },
  addRecords: {
    en: { one: 'Create {{count}} record', other: 'Create {{count}} records' },
    fr: { one: 'Créer {{count}} fiche', other: 'Créer {{count}} fiches' },
    ar: {
      one: 'إنشاء سجل واحد',
      two: 'إنشاء سجلّين',
      few: 'إنشاء {{count}} سجلات',
      many: 'إنشاء {{count}} سجلًا',
      other: 'إنشاء {{count}} سجل',
    },
  },
  namesReady: {
    en: 'All names are matched',
    fr: 'Tous les noms sont vérifiés',
    ar: 'اكتملت مطابقة الأسماء',
  },
  namesToCheck: {
    en: { one: '{{count}} name to check', other: '{{count}} names to check' },
    fr: { one: '{{count}} nom à vérifier', other: '{{count}} noms à vérifier' },
    ar: {
      one: 'اسم واحد للمراجعة',
      two: 'اسمان للمراجعة',
      few: '{{count}} أسماء للمراجعة',
      other: '{{count}} اسمًا للمراجعة',
    },
  },
  checkNames: {
    en: { one: 'Check the name to continue', other: 'Check the {{count}} names to continue' },
    fr: {
      one: 'Vérifiez le nom pour continuer',
      other: 'Vérifiez les {{count}} noms pour continuer',
    },
    ar: {
      one: 'راجع الاسم للمتابعة',
      two: 'راجع الاسمين للمتابعة',
      few: 'راجع {{count}} أسماء للمتابعة',
      other: 'راجع {{count}} اسمًا للمتابعة',
    },
  },
  confirm: { en: 'Confirm', fr: 'Confirmer', ar: 'تأكيد' },
  confirmSuggestions: {
    en: { one: 'Confirm {{count}} suggestion', other: 'Confirm {{count}} suggestions' },
    fr: { one: 'Confirmer {{count}} suggestion', other: 'Confirmer les {{count}} suggestions' },
    ar: {
      one: 'تأكيد الاقتراح',
      two: 'تأكيد الاقتراحين',
      few: 'تأكيد {{count}} اقتراحات',
      other: 'تأكيد {{count}} اقتراحًا',
    },
  },
  whichOne: { en: 'Which one?', fr: 'Lequel ?', ar: 'من المقصود؟' },
  allRows: { en: 'Same for all', fr: 'Le même partout', ar: 'الشخص نفسه للكل' },
  someoneElse: { en: 'Someone else', fr: 'Quelqu’un d’autre', ar: 'شخص آخر' },
  otherGroup: { en: 'in another group', fr: 'd’un autre groupe', ar: 'من مجموعة أخرى' },
  lastShift: {
    en: 'Latest shift: {{shift}}',
    fr: 'Dernière garde : {{shift}}',
    ar: 'آخر مناوبة: {{shift}}',
  },
  find: { en: 'Find', fr: 'Chercher', ar: 'بحث' },
  createMember: { en: 'Create a member', fr: 'Créer un membre', ar: 'إنشاء عضو' },
  newMember: { en: 'New member', fr: 'Nouveau membre', ar: 'عضو جديد' },
  nameSkipped: { en: 'Skipped', fr: 'Ignoré', ar: 'متجاهَل' },
  samePerson: {
    en: 'Same person as “{{name}}”',
    fr: 'Même personne que «\u00A0{{name}}\u00A0»',
    ar: 'هو نفسه «{{name}}»',
  },
  splitNames: {
    en: 'One shift for each name',
    fr: 'Une garde pour chaque nom',
    ar: 'مناوبة لكل اسم',
  },
  personKind: {
    en: 'Unknown in this group',
    fr: 'Inconnu dans ce groupe',
    ar: 'غير معروف في هذه المجموعة',
  },
  namesakesKind: {
    en: 'Fits several members',
    fr: 'Correspond à plusieurs membres',
    ar: 'يطابق أكثر من عضو',
  },
  placeholderKind: {
    en: 'Does not look like a person',
    fr: 'Ne ressemble pas à une personne',
    ar: 'لا يبدو اسم شخص',
  },
  severalKind: {
    en: 'Looks like several people',
    fr: 'Semble désigner plusieurs personnes',
    ar: 'يبدو أنه يضم عدة أشخاص',
  },
  proseKind: {
    en: 'Holds more than a name. Check its hours too.',
    fr: 'Contient autre chose qu’un nom. Vérifiez aussi les horaires.',
    ar: 'يتضمن أكثر من مجرد اسم. راجع التوقيت أيضًا.',
  },
  similarMember: {
    en: 'A member has a similar name',
    fr: 'Un membre porte un nom proche',
    ar: 'يوجد عضو باسم مشابه',
  },
  similarInFile: {
    en: 'Similar to another name in the file',
    fr: 'Proche d’un autre nom du fichier',
    ar: 'يشبه اسمًا آخر في الملف',
  },
  namesRecognized: {
    en: { one: '{{count}} name recognised', other: '{{count}} names recognised' },
    fr: { one: '{{count}} nom reconnu', other: '{{count}} noms reconnus' },
    ar: {
      one: 'اسم واحد معروف',
      two: 'اسمان معروفان',
      few: '{{count}} أسماء معروفة',
      other: '{{count}} اسمًا معروفًا',
    },
  },
  namesRemembered: {
    en: '{{total}} as last time',
    fr: 'dont {{total}} comme la dernière fois',
    ar: 'منها {{total}} كالمرة السابقة',
  },
  recordCode: {
    en: 'no account, record {{code}}',
    fr: 'sans compte, fiche {{code}}',
    ar: 'بلا حساب، السجل {{code}}',
  },
} as const satisfies Phrases;

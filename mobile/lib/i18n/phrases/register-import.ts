import type { Phrases } from '../phrase';

export const registerImport = {
  title: { en: 'Import the register', fr: 'Importer le registre', ar: 'استيراد السجل' },
  menuText: {
    en: 'Add or update many members',
    fr: 'Ajouter ou mettre à jour des membres',
    ar: 'إضافة الأعضاء أو تحديثهم دفعة واحدة',
  },
  formats: {
    en: 'Excel workbook or CSV',
    fr: 'Classeur Excel ou CSV',
    ar: 'مصنّف Excel أو ملف CSV',
  },
  columns: { en: 'Columns', fr: 'Colonnes', ar: 'الأعمدة' },
  onePerRow: { en: 'One member per row', fr: 'Un membre par ligne', ar: 'عضو في كل سطر' },
  fullNameColumn: {
    en: 'Or Name and First name',
    fr: 'Ou bien Nom et Prénom',
    ar: 'أو عمودا الاسم واللقب',
  },
  numberColumn: {
    en: 'Optional. It tells namesakes apart.',
    fr: 'Facultatif. Il distingue les homonymes.',
    ar: 'اختياري، ويميّز بين المتشابهين في الاسم.',
  },
  statusColumn: { en: 'Resident or assistant', fr: 'Résident ou assistant', ar: 'مقيم أو مساعد' },
  groupColumn: {
    en: 'With Service and Hospital if needed',
    fr: 'Avec Service et Hôpital au besoin',
    ar: 'مع القسم والمستشفى عند الحاجة',
  },
  repeatHint: {
    en: 'You see a preview first. Importing again updates the records, and never removes one.',
    fr: 'Un aperçu s’affiche d’abord. Un nouvel import met les fiches à jour, sans jamais en supprimer.',
    ar: 'تظهر معاينة أولًا. إعادة الاستيراد تحدّث السجلات ولا تحذف أيًا منها.',
  },
  rowCount: {
    en: { one: '{{count}} row', other: '{{count}} rows' },
    fr: { one: '{{count}} ligne', other: '{{count}} lignes' },
    ar: {
      one: 'سطر واحد',
      two: 'سطران',
      few: '{{count}} أسطر',
      many: '{{count}} سطرًا',
      other: '{{count}} سطر',
    },
  },
  line: { en: 'Line {{line}}', fr: 'Ligne {{line}}', ar: 'السطر {{line}}' },
  ignoredSheets: {
    en: 'Sheets not read, being hidden or without a Name column: {{names}}',
    fr: 'Feuilles non lues, car masquées ou sans colonne Nom : {{names}}',
    ar: 'أوراق لم تُقرأ لأنها مخفية أو بلا عمود للاسم: {{names}}',
  },
  added: { en: 'New', fr: 'Nouvelles', ar: 'جديدة' },
  changed: { en: 'Changed', fr: 'Modifiées', ar: 'معدَّلة' },
  unchanged: { en: 'Unchanged', fr: 'Inchangées', ar: 'دون تغيير' },
  skipped: { en: 'Skipped', fr: 'Ignorées', ar: 'متجاهَلة' },
  difference: {
    en: '{{before}} → {{after}}',
    fr: '{{before}} → {{after}}',
    ar: 'من {{before}} إلى {{after}}',
  },
  noNumber: { en: 'No number', fr: 'Sans numéro', ar: 'دون رقم' },
  questions: { en: 'To check', fr: 'À vérifier', ar: 'للمراجعة' },
  emptyCell: { en: 'Empty cell', fr: 'Cellule vide', ar: 'خانة فارغة' },
  groupQuestion: {
    en: 'Which group is this?',
    fr: 'De quel groupe s’agit-il ?',
    ar: 'ما المجموعة المقصودة؟',
  },
  statusQuestion: {
    en: 'Which status is this?',
    fr: 'De quel statut s’agit-il ?',
    ar: 'ما الصفة المقصودة؟',
  },
  conflictQuestion: {
    en: 'These rows disagree. Which one is right?',
    fr: 'Ces lignes se contredisent. Laquelle garder ?',
    ar: 'هذه الأسطر متعارضة. أيها الصحيح؟',
  },
  identityQuestion: {
    en: 'Is this person already in the register?',
    fr: 'Cette personne est-elle déjà au registre ?',
    ar: 'هل هذا الشخص موجود في السجل؟',
  },
  number_takenQuestion: {
    en: 'This number is under another name. Choose the record to rename it.',
    fr: 'Ce numéro figure sous un autre nom. Choisissez la fiche pour la renommer.',
    ar: 'هذا الرقم مسجّل باسم آخر. اختر السجل لتغيير اسمه.',
  },
  invalidQuestion: {
    en: 'The name is missing, or the name or number is too long. Correct the file, or skip the row.',
    fr: 'Le nom manque, ou bien le nom ou le numéro est trop long. Corrigez le fichier ou ignorez la ligne.',
    ar: 'الاسم غير موجود، أو أن الاسم أو الرقم طويل جدًا. صحّح الملف أو تجاهل السطر.',
  },
  skip: { en: 'Do not import', fr: 'Ne pas importer', ar: 'عدم الاستيراد' },
  confirmMatches: {
    en: 'Accept the single matches',
    fr: 'Accepter les fiches proposées',
    ar: 'قبول السجلات المقترحة',
  },
  addRemaining: {
    en: 'Add the rest as new',
    fr: 'Créer une fiche pour les autres',
    ar: 'إنشاء سجلات للباقين',
  },
  openQuestions: {
    en: {
      one: 'Answer {{count}} question to continue',
      other: 'Answer {{count}} questions to continue',
    },
    fr: {
      one: 'Répondez à {{count}} question pour continuer',
      other: 'Répondez à {{count}} questions pour continuer',
    },
    ar: {
      one: 'أجب عن سؤال واحد للمتابعة',
      two: 'أجب عن سؤالين للمتابعة',
      few: 'أجب عن {{count}} أسئلة للمتابعة',
      many: 'أجب عن {{count}} سؤالًا للمتابعة',
      other: 'أجب عن {{count}} سؤال للمتابعة',
    },
  },
  upToDate: {
    en: 'This file changes nothing',
    fr: 'Ce fichier ne change rien',
    ar: 'لا يغيّر هذا الملف شيئًا',
  },
  submit: {
    en: { one: 'Save {{count}} record', other: 'Save {{count}} records' },
    fr: { one: 'Enregistrer {{count}} fiche', other: 'Enregistrer {{count}} fiches' },
    ar: {
      one: 'حفظ سجل واحد',
      two: 'حفظ سجلّين',
      few: 'حفظ {{count}} سجلات',
      many: 'حفظ {{count}} سجلًا',
      other: 'حفظ {{count}} سجل',
    },
  },
  done: { en: 'Register updated', fr: 'Registre mis à jour', ar: 'تم تحديث السجل' },
} as const satisfies Phrases;

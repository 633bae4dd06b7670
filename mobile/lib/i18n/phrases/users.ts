import type { Phrases } from '../phrase';

export const users = {
  officers: { en: 'Officers', fr: 'Bureau', ar: 'أعضاء المكتب' },
  officersText: {
    en: 'Who can open this area',
    fr: 'Qui a accès à cet espace',
    ar: 'من يمكنه دخول هذا الفضاء',
  },
  officerChip: { en: 'Officer', fr: 'Bureau', ar: 'المكتب' },
  addOfficerHint: {
    en: 'To add an officer, open their account under Members or Accounts to verify.',
    fr: 'Pour nommer quelqu’un, ouvrez son compte dans Membres ou Comptes à vérifier.',
    ar: 'لتعيين عضو في المكتب افتح حسابه من «الأعضاء» أو «حسابات للتحقّق».',
  },
  pendingTab: { en: 'Waiting', fr: 'En attente', ar: 'قيد الانتظار' },
  suspendedTab: { en: 'Refused', fr: 'Refusés', ar: 'المرفوضة' },
  noRefusedAccount: {
    en: 'No account was refused',
    fr: 'Aucun compte refusé',
    ar: 'لا حسابات مرفوضة',
  },
  checkIdentity: {
    en: 'Check each address first.',
    fr: 'Vérifiez d’abord chaque adresse.',
    ar: 'تحقّق من كل بريد أولًا.',
  },
  linkTo: { en: 'Link to {{name}}', fr: 'Relier à {{name}}', ar: 'ربط بسجل {{name}}' },
  verifyCount: {
    en: { one: 'Link {{count}} account', other: 'Link {{count}} accounts' },
    fr: { one: 'Relier {{count}} compte', other: 'Relier {{count}} comptes' },
    ar: {
      one: 'ربط حساب واحد',
      two: 'ربط حسابين',
      few: 'ربط {{count}} حسابات',
      many: 'ربط {{count}} حسابًا',
      other: 'ربط {{count}} حساب',
    },
  },
  verifiedCount: {
    en: { one: '{{count}} account verified', other: '{{count}} accounts verified' },
    fr: { one: '{{count}} compte vérifié', other: '{{count}} comptes vérifiés' },
    ar: {
      one: 'تم توثيق حساب واحد',
      two: 'تم توثيق حسابين',
      few: 'تم توثيق {{count}} حسابات',
      many: 'تم توثيق {{count}} حسابًا',
      other: 'تم توثيق {{count}} حساب',
    },
  },
  refuse: { en: 'Refuse the account', fr: 'Refuser le compte', ar: 'رفض الحساب' },
  refuseText: {
    en: 'This person is told by e-mail and can only read the news. You can still link the account later, under Refused.',
    fr: 'Cette personne est prévenue par e-mail et ne peut lire que les actualités. Vous pourrez encore relier le compte dans Refusés.',
    ar: 'يُبلَّغ صاحب الحساب بالبريد ولا يبقى له إلا قراءة الأخبار. يمكنك ربط الحساب لاحقًا من «المرفوضة».',
  },
  refuseDone: { en: 'Account refused', fr: 'Compte refusé', ar: 'تم رفض الحساب' },
  unlink: { en: 'Unlink the account', fr: 'Détacher le compte', ar: 'فك ربط الحساب' },
  unlinkText: {
    en: 'The account loses this record. Its card is revoked, its pending swaps expire and its seats are freed. The record and its shifts stay.',
    fr: 'Le compte perd cette fiche. Sa carte est révoquée, ses échanges en attente expirent et ses places sont libérées. La fiche et ses gardes restent.',
    ar: 'يفقد الحساب هذا السجل، فتُسحب بطاقته وتنتهي تبادلاته المعلّقة وتُحرَّر مقاعده. يبقى السجل ومناوباته.',
  },
  unlinkDone: { en: 'Account unlinked', fr: 'Compte détaché', ar: 'تم فك ربط الحساب' },
  suspend: { en: 'Suspend the account', fr: 'Suspendre le compte', ar: 'إيقاف الحساب' },
  suspendText: {
    en: 'This person loses the roster, swaps and documents at once, and their card scans as revoked. Pending swaps expire.',
    fr: 'Cette personne perd aussitôt le planning, les échanges et les documents, et sa carte est refusée au contrôle. Ses échanges en attente expirent.',
    ar: 'يفقد صاحب الحساب فورًا الجدول والتبادلات والوثائق، وتُرفض بطاقته عند المسح، وتنتهي تبادلاته المعلّقة.',
  },
  suspendDone: { en: 'Account suspended', fr: 'Compte suspendu', ar: 'تم إيقاف الحساب' },
  restore: { en: 'Restore the account', fr: 'Rétablir le compte', ar: 'إعادة تفعيل الحساب' },
  restoreText: {
    en: 'The account gets back the access that it had. Its owner is told by e-mail.',
    fr: 'Le compte retrouve ses accès. Son titulaire est prévenu par e-mail.',
    ar: 'يستعيد الحساب صلاحياته السابقة ويُبلَّغ صاحبه بالبريد.',
  },
  restoreDone: { en: 'Account restored', fr: 'Compte rétabli', ar: 'أُعيد تفعيل الحساب' },
  promote: { en: 'Make an officer', fr: 'Nommer au bureau', ar: 'تعيين في المكتب' },
  promoteText: {
    en: 'Officers manage every roster, member, card and publication, and can name or remove other officers.',
    fr: 'Le bureau gère tous les plannings, membres, cartes et publications, et peut nommer ou retirer ses propres membres.',
    ar: 'يدير أعضاء المكتب كل الجداول والأعضاء والبطاقات والمنشورات، ويمكنهم تعيين غيرهم أو إعفاؤهم.',
  },
  promoteDone: { en: 'Officer named', fr: 'Nomination enregistrée', ar: 'تم التعيين في المكتب' },
  demote: { en: 'Remove the officer role', fr: 'Retirer du bureau', ar: 'إعفاء من المكتب' },
  demoteText: {
    en: 'This person loses the officer area at once.',
    fr: 'Cette personne perd aussitôt l’accès à l’espace du bureau.',
    ar: 'يفقد صاحب الحساب فورًا الدخول إلى فضاء المكتب.',
  },
  demoteDone: {
    en: 'Officer role removed',
    fr: 'Retrait du bureau enregistré',
    ar: 'تم الإعفاء من المكتب',
  },
} as const satisfies Phrases;

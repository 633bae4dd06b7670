import type { Phrases } from '../phrase';

export const members = {
  member: { en: 'Member', fr: 'Membre', ar: 'العضو' },
  fullName: { en: 'Full name', fr: 'Nom complet', ar: 'الاسم الكامل' },
  status: { en: 'Status', fr: 'Statut', ar: 'الصفة' },
  resident: { en: 'Resident', fr: 'Médecin résident', ar: 'طبيب مقيم' },
  assistant: { en: 'Assistant doctor', fr: 'Médecin assistant', ar: 'طبيب مساعد' },
  residentShort: { en: 'Resident', fr: 'Résident', ar: 'مقيم' },
  assistantShort: { en: 'Assistant', fr: 'Assistant', ar: 'مساعد' },
  hospital: { en: 'Hospital', fr: 'Hôpital', ar: 'المستشفى' },
  service: { en: 'Service', fr: 'Service', ar: 'القسم' },
  group: { en: 'Group', fr: 'Groupe', ar: 'المجموعة' },
  chooseGroup: { en: 'Choose a group', fr: 'Choisir un groupe', ar: 'اختر مجموعة' },
  number: { en: 'Member number', fr: 'N° de membre', ar: 'رقم العضوية' },
  numberSign: { en: 'no.', fr: 'n°', ar: 'رقم' },
  applicants: { en: 'Accounts to verify', fr: 'Comptes à vérifier', ar: 'حسابات للتحقّق' },
  applicantsText: {
    en: 'To link to a member record',
    fr: 'À relier à une fiche membre',
    ar: 'لربطها بسجل عضوية',
  },
  noApplicant: {
    en: 'No account is waiting',
    fr: 'Aucun compte en attente',
    ar: 'لا حسابات قيد الانتظار',
  },
  noApplicantText: {
    en: 'New accounts appear here once their address is confirmed and their profile is filled in.',
    fr: 'Les nouveaux comptes apparaissent ici une fois l’adresse confirmée et le profil rempli.',
    ar: 'تظهر الحسابات الجديدة هنا بعد تأكيد البريد وملء الملف.',
  },
  verify: { en: 'Verify an account', fr: 'Vérifier un compte', ar: 'التحقّق من حساب' },
  record: { en: 'Member record', fr: 'Fiche de membre', ar: 'سجل العضوية' },
  newRecord: { en: 'New record', fr: 'Nouvelle fiche', ar: 'سجل جديد' },
  searchRegister: {
    en: 'Search the register',
    fr: 'Chercher dans le registre',
    ar: 'البحث في السجل',
  },
  chooseRecord: {
    en: 'Choose a record to continue',
    fr: 'Choisissez une fiche pour continuer',
    ar: 'اختر سجلًا للمتابعة',
  },
  link: { en: 'Link the account', fr: 'Relier le compte', ar: 'ربط الحساب' },
  linked: { en: 'Account verified', fr: 'Compte vérifié', ar: 'تم التحقّق من الحساب' },
  groups: { en: 'Groups', fr: 'Groupes', ar: 'المجموعات' },
  groupCount: {
    en: { one: '{{count}} group', other: '{{count}} groups' },
    fr: { one: '{{count}} groupe', other: '{{count}} groupes' },
    ar: {
      one: 'مجموعة واحدة',
      two: 'مجموعتان',
      few: '{{count}} مجموعات',
      other: '{{count}} مجموعة',
    },
  },
  search: {
    en: 'Search by name or number',
    fr: 'Nom ou numéro de membre',
    ar: 'ابحث بالاسم أو الرقم',
  },
} as const satisfies Phrases;

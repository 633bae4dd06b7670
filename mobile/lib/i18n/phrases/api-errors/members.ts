import type { Phrases } from '../../phrase';

export const memberErrors = {
  unknown_group: {
    en: 'This group does not exist',
    fr: 'Ce groupe n’existe pas',
    ar: 'هذه المجموعة غير موجودة',
  },
  unknown_member: {
    en: 'This member record does not exist',
    fr: 'Cette fiche de membre n’existe pas',
    ar: 'سجل العضوية هذا غير موجود',
  },
  number_taken: {
    en: 'Another member has this number',
    fr: 'Un autre membre a déjà ce numéro',
    ar: 'هذا الرقم لعضو آخر',
  },
  email_unconfirmed: {
    en: 'This account has not confirmed its address',
    fr: 'Ce compte n’a pas confirmé son adresse',
    ar: 'لم يؤكّد هذا الحساب بريده',
  },
  account_already_linked: {
    en: 'This account is already linked to a member record',
    fr: 'Ce compte est déjà relié à une fiche',
    ar: 'هذا الحساب مرتبط بسجل عضوية من قبل',
  },
  member_already_linked: {
    en: 'This member record already has an account',
    fr: 'Cette fiche a déjà un compte',
    ar: 'لهذا السجل حساب من قبل',
  },
  group_exists: {
    en: 'This service already has a group with this name',
    fr: 'Ce service a déjà un groupe de ce nom',
    ar: 'في هذا القسم مجموعة بالاسم نفسه',
  },
  last_officer: {
    en: 'The association needs an officer. Name another one first.',
    fr: 'Il faut au moins un membre du bureau. Nommez d’abord quelqu’un d’autre.',
    ar: 'لا بد من عضو واحد في المكتب على الأقل. عيّن عضوًا آخر أولًا.',
  },
} satisfies Phrases;

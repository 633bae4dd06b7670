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
  edit_outdated: {
    en: 'Not saved: another officer has changed this meanwhile.',
    fr: 'Non enregistré : quelqu’un du bureau l’a modifié entre-temps.',
    ar: 'لم يتم الحفظ: عدّله عضو آخر في المكتب قبلك.',
  },
  link_needs_review: {
    en: 'A refused account or a suspended record must be linked by itself.',
    fr: 'Reliez un par un les comptes refusés et les fiches suspendues.',
    ar: 'الحساب المرفوض أو السجل الموقوف يُربط على حدة.',
  },
  member_in_use: {
    en: 'This record has an account, shifts or swaps. Merge it instead.',
    fr: 'Cette fiche a un compte, des gardes ou des échanges. Fusionnez-la plutôt.',
    ar: 'لهذا السجل حساب أو مناوبات أو تبادلات. ادمجه بدل حذفه.',
  },
  group_in_use: {
    en: 'This group still has members, accounts to verify, shifts or documents.',
    fr: 'Ce groupe a encore des membres, des comptes à vérifier, des gardes ou des documents.',
    ar: 'ما زال لهذه المجموعة أعضاء أو حسابات للتحقّق أو مناوبات أو وثائق.',
  },
  merge_has_account: {
    en: 'This record has an account. Unlink it before merging.',
    fr: 'Cette fiche a un compte. Détachez-le avant de fusionner.',
    ar: 'لهذا السجل حساب. فكّ ربطه قبل الدمج.',
  },
  merge_into_self: {
    en: 'Choose another record',
    fr: 'Choisissez une autre fiche',
    ar: 'اختر سجلًا آخر',
  },
  register_no_names: {
    en: 'No member was found. List one per row, under the titles Name, Number, Status and Group.',
    fr: 'Aucun membre trouvé. Mettez-en un par ligne, sous les titres Nom, Numéro, Statut et Groupe.',
    ar: 'لم نجد أي عضو. اكتب عضوًا في كل سطر تحت العناوين: الاسم، رقم العضوية، الصفة، المجموعة.',
  },
  register_too_long: {
    en: 'The file lists over 10,000 members. Split it by hospital.',
    fr: 'Le fichier dépasse 10 000 membres. Découpez-le par hôpital.',
    ar: 'يتجاوز الملف 10000 عضو. قسّمه حسب المستشفى.',
  },
  register_outdated: {
    en: 'The register has changed. Check the new preview, then import.',
    fr: 'Le registre a changé. Vérifiez le nouvel aperçu, puis importez.',
    ar: 'تغيّر السجل. راجع المعاينة الجديدة ثم استورد.',
  },
} satisfies Phrases;

import type { Phrases } from '../phrase';

export const register = {
  title: { en: 'Register', fr: 'Registre', ar: 'السجل' },
  members: { en: 'Members', fr: 'Membres', ar: 'الأعضاء' },
  membersText: {
    en: 'Records and their accounts',
    fr: 'Les fiches et leurs comptes',
    ar: 'السجلات وحساباتها',
  },
  groupsText: {
    en: 'Hospitals and services',
    fr: 'Hôpitaux et services',
    ar: 'المستشفيات والأقسام',
  },
  addMember: { en: 'Add a member', fr: 'Ajouter un membre', ar: 'إضافة عضو' },
  editMember: { en: 'Edit the record', fr: 'Modifier la fiche', ar: 'تعديل السجل' },
  noMember: { en: 'The register is empty', fr: 'Le registre est vide', ar: 'السجل فارغ' },
  noMemberText: {
    en: 'Importing a roster adds its names. You can also add members one by one.',
    fr: 'L’import d’un planning ajoute ses noms. Vous pouvez aussi ajouter les membres un par un.',
    ar: 'استيراد جدول يضيف أسماءه، ويمكنك أيضًا إضافة الأعضاء واحدًا واحدًا.',
  },
  noAccountText: {
    en: 'Once this member signs up, link them under Accounts to verify.',
    fr: 'Après son inscription, reliez son compte dans Comptes à vérifier.',
    ar: 'بعد أن ينشئ العضو حسابه اربطه من «حسابات للتحقّق».',
  },
  activeFilter: { en: 'Active account', fr: 'Compte actif', ar: 'حساب نشط' },
  noneFilter: { en: 'No account', fr: 'Sans compte', ar: 'بلا حساب' },
  suspendedFilter: { en: 'Suspended', fr: 'Suspendu', ar: 'موقوف' },
  thisGroup: { en: 'This group', fr: 'Ce groupe', ar: 'هذه المجموعة' },
  allGroups: { en: 'All groups', fr: 'Tous les groupes', ar: 'كل المجموعات' },
  addGroup: { en: 'Add a group', fr: 'Ajouter un groupe', ar: 'إضافة مجموعة' },
  editGroup: { en: 'Edit the group', fr: 'Modifier le groupe', ar: 'تعديل المجموعة' },
  groupName: { en: 'Group name', fr: 'Nom du groupe', ar: 'اسم المجموعة' },
  groupNameHint: {
    en: 'For example, Group A',
    fr: 'Par exemple : Groupe A',
    ar: 'مثلًا: المجموعة أ',
  },
  noGroup: { en: 'No group yet', fr: 'Aucun groupe pour le moment', ar: 'لا مجموعات بعد' },
  groupDefinition: {
    en: 'A group shares one roster, and its members can swap shifts with each other.',
    fr: 'Un groupe partage un planning, et ses membres peuvent échanger leurs gardes.',
    ar: 'للمجموعة جدول واحد، ويمكن لأعضائها تبادل المناوبات فيما بينهم.',
  },
  createFirstGroup: {
    en: 'Start by creating a group, then import its roster.',
    fr: 'Commencez par créer un groupe, puis importez son planning.',
    ar: 'ابدأ بإنشاء مجموعة ثم استورد جدولها.',
  },
  moveMembers: { en: 'Move members', fr: 'Déplacer des membres', ar: 'نقل أعضاء' },
  moveMembersText: {
    en: 'For a new rotation',
    fr: 'Pour un changement de stage',
    ar: 'عند تغيير فترة التدريب',
  },
  sourceGroup: { en: 'From', fr: 'Depuis', ar: 'من' },
  targetGroup: { en: 'To', fr: 'Vers', ar: 'إلى' },
  moveEffects: {
    en: 'Moved members keep their shifts. Their pending swaps expire.',
    fr: 'Les membres déplacés conservent leurs gardes. Leurs échanges en attente expirent.',
    ar: 'يحتفظ المنقولون بمناوباتهم، وتنتهي صلاحية تبادلاتهم المعلّقة.',
  },
  chooseTwoGroups: {
    en: 'Choose two different groups',
    fr: 'Choisissez deux groupes différents',
    ar: 'اختر مجموعتين مختلفتين',
  },
  chooseMembers: {
    en: 'Tick the members to move',
    fr: 'Cochez les membres à déplacer',
    ar: 'حدّد الأعضاء المراد نقلهم',
  },
  emptyGroup: {
    en: 'Nobody is in this group',
    fr: 'Ce groupe est vide',
    ar: 'لا أحد في هذه المجموعة',
  },
  justMoved: { en: 'Just moved', fr: 'Vient d’arriver', ar: 'نُقل للتو' },
  moveCount: {
    en: { one: 'Move {{count}} member', other: 'Move {{count}} members' },
    fr: { one: 'Déplacer {{count}} membre', other: 'Déplacer {{count}} membres' },
    ar: {
      one: 'نقل عضو واحد',
      two: 'نقل عضوين',
      few: 'نقل {{count}} أعضاء',
      many: 'نقل {{count}} عضوًا',
      other: 'نقل {{count}} عضو',
    },
  },
  moved: {
    en: { one: '{{count}} member moved', other: '{{count}} members moved' },
    fr: { one: '{{count}} membre déplacé', other: '{{count}} membres déplacés' },
    ar: {
      one: 'تم نقل عضو واحد',
      two: 'تم نقل عضوين',
      few: 'تم نقل {{count}} أعضاء',
      many: 'تم نقل {{count}} عضوًا',
      other: 'تم نقل {{count}} عضو',
    },
  },
} as const satisfies Phrases;

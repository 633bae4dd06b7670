import type { Phrases } from '../phrase';

export const deletion = {
  title: { en: 'Delete account', fr: 'Supprimer le compte', ar: 'حذف الحساب' },
  erased: { en: 'What is erased', fr: 'Ce qui est effacé', ar: 'ما يُمحى' },
  retained: { en: 'What stays', fr: 'Ce qui reste', ar: 'ما يبقى' },
  profile: {
    en: 'Your profile and address',
    fr: 'Votre profil et votre adresse',
    ar: 'ملفك وبريدك الإلكتروني',
  },
  profileText: {
    en: 'Every phone is signed out.',
    fr: 'Tous vos téléphones sont déconnectés.',
    ar: 'يُسجَّل خروجك من كل الهواتف.',
  },
  notes: { en: 'Your notes', fr: 'Vos notes', ar: 'ملاحظاتك' },
  notesText: {
    en: 'On the server and on this phone.',
    fr: 'Sur le serveur et sur ce téléphone.',
    ar: 'من الخادم ومن هذا الهاتف.',
  },
  swaps: { en: 'Your swap messages', fr: 'Vos messages d’échange', ar: 'رسائل التبادل' },
  swapsText: {
    en: 'Pending requests are cancelled.',
    fr: 'Les demandes en attente sont annulées.',
    ar: 'تُلغى الطلبات المعلّقة.',
  },
  registrations: { en: 'Your registrations', fr: 'Vos inscriptions', ar: 'تسجيلاتك' },
  registrationsText: {
    en: 'Your seats are freed.',
    fr: 'Vos places sont libérées.',
    ar: 'تُلغى حجوزاتك في الأنشطة.',
  },
  card: { en: 'Your card’s photo', fr: 'La photo de votre carte', ar: 'صورة بطاقتك' },
  cardText: { en: 'The card is revoked.', fr: 'La carte est révoquée.', ar: 'تُسحب البطاقة.' },
  record: {
    en: 'Your member record and shifts',
    fr: 'Votre fiche de membre et vos gardes',
    ar: 'سجل عضويتك ومناوباتك',
  },
  recordText: {
    en: 'They belong to the association’s register and to your service’s roster.',
    fr: 'Elles appartiennent au registre de l’association et au planning du service.',
    ar: 'هما جزء من سجل الجمعية وجدول قسمك.',
  },
  submit: { en: 'Delete my account', fr: 'Supprimer mon compte', ar: 'حذف حسابي' },
  warning: {
    en: 'This cannot be undone. To come back, you will have to sign up and be verified again.',
    fr: 'Cette action est définitive. Pour revenir, il faudra créer un compte et le faire vérifier.',
    ar: 'لا يمكن التراجع عن الحذف. للعودة يلزمك إنشاء حساب جديد وتوثيقه.',
  },
  done: { en: 'Your account is deleted', fr: 'Votre compte est supprimé', ar: 'تم حذف حسابك' },
} as const satisfies Phrases;

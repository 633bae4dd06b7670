import type { Phrases } from '../phrase';

export const activities = {
  title: { en: 'Activities', fr: 'Activités', ar: 'الأنشطة' },
  one: { en: 'Activity', fr: 'Activité', ar: 'نشاط' },
  subtitle: { en: 'Courses and meetings', fr: 'Formations et rencontres', ar: 'تكوينات ولقاءات' },
  count: {
    en: { one: '{{count}} activity', other: '{{count}} activities' },
    fr: { one: '{{count}} activité', other: '{{count}} activités' },
    ar: {
      one: 'نشاط واحد',
      two: 'نشاطان',
      few: '{{count}} أنشطة',
      many: '{{count}} نشاطًا',
      other: '{{count}} نشاط',
    },
  },
  none: { en: 'No activity is planned', fr: 'Aucune activité prévue', ar: 'لا أنشطة مبرمجة' },
  noneText: {
    en: 'Courses and meetings show here as soon as they open.',
    fr: 'Formations et rencontres s’afficheront ici dès leur ouverture.',
    ar: 'تظهر التكوينات واللقاءات هنا فور فتح التسجيل.',
  },
  gone: {
    en: 'This activity is no longer listed.',
    fr: 'Cette activité n’est plus proposée.',
    ar: 'لم يعد هذا النشاط معروضًا.',
  },
  seatsLeft: {
    en: { one: '{{count}} seat left', other: '{{count}} seats left' },
    fr: { one: '{{count}} place restante', other: '{{count}} places restantes' },
    ar: {
      one: 'بقي مقعد واحد',
      two: 'بقي مقعدان',
      few: 'بقيت {{count}} مقاعد',
      many: 'بقي {{count}} مقعدًا',
      other: 'بقي {{count}} مقعد',
    },
  },
  noSeat: { en: 'No seat left', fr: 'Aucune place libre', ar: 'لا مقاعد شاغرة' },
  register: { en: 'Register', fr: 'S’inscrire', ar: 'التسجيل' },
  unregister: { en: 'Unregister', fr: 'Se désinscrire', ar: 'إلغاء التسجيل' },
  registered: { en: 'Booked', fr: 'Réservé', ar: 'محجوز' },
  full: { en: 'Full', fr: 'Complet', ar: 'اكتمل العدد' },
  started: { en: 'Started', fr: 'Commencée', ar: 'بدأ' },
  seatTaken: { en: 'You are registered', fr: 'Votre place est réservée', ar: 'تم حجز مقعدك' },
  seatFreed: {
    en: 'Your seat is free again',
    fr: 'Votre place est libérée',
    ar: 'تم إلغاء تسجيلك',
  },
  capacity: { en: 'Seats', fr: 'Places', ar: 'المقاعد' },
  public: { en: 'Visible to everyone', fr: 'Visible de tous', ar: 'ظاهر للجميع' },
  publicText: {
    en: 'Guests see it too. Only members can register.',
    fr: 'Les visiteurs la voient aussi. Seuls les membres s’inscrivent.',
    ar: 'يراه الزوّار أيضًا، والتسجيل للأعضاء فقط.',
  },
  registrations: { en: 'Registrations', fr: 'Inscriptions', ar: 'المسجّلون' },
  noRegistration: {
    en: 'Nobody has registered yet',
    fr: 'Personne n’est encore inscrit',
    ar: 'لم يسجّل أحد بعد',
  },
} as const satisfies Phrases;

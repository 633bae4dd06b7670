import type { Phrases } from '../phrase';

export const calendar = {
  title: { en: 'Calendar', fr: 'Calendrier', ar: 'التقويم' },
  eventTitle: { en: 'Shift', fr: 'Garde', ar: 'مناوبة' },
  off: { en: 'Off', fr: 'Désactivé', ar: 'متوقف' },
  sync: { en: 'Sync my shifts', fr: 'Synchroniser mes gardes', ar: 'مزامنة مناوباتي' },
  syncText: {
    en: 'One event per shift, updated after every swap.',
    fr: 'Un événement par garde, mis à jour après chaque échange.',
    ar: 'حدث واحد لكل مناوبة، يُحدَّث بعد كل تبادل.',
  },
  syncNow: { en: 'Sync now', fr: 'Synchroniser maintenant', ar: 'المزامنة الآن' },
  syncing: { en: 'Syncing…', fr: 'Synchronisation…', ar: 'جارٍ المزامنة…' },
  inSync: {
    en: { one: '{{count}} shift up to date', other: '{{count}} shifts up to date' },
    fr: { one: '{{count}} garde à jour', other: '{{count}} gardes à jour' },
    ar: {
      one: 'مناوبة واحدة محدَّثة',
      two: 'مناوبتان محدَّثتان',
      few: '{{count}} مناوبات محدَّثة',
      other: '{{count}} مناوبة محدَّثة',
    },
  },
  target: { en: 'Target calendar', fr: 'Calendrier de destination', ar: 'تقويم الوجهة' },
  google: { en: 'Google', fr: 'Google', ar: 'Google' },
  icloud: { en: 'iCloud', fr: 'iCloud', ar: 'iCloud' },
  other: { en: 'Account', fr: 'Compte', ar: 'حساب' },
  local: { en: 'On this phone', fr: 'Sur ce téléphone', ar: 'على هذا الهاتف' },
  noGoogle: {
    en: 'This phone shows no Google calendar.',
    fr: 'Ce téléphone n’affiche aucun agenda Google.',
    ar: 'لا يظهر على هذا الهاتف أي تقويم Google.',
  },
  noCalendar: {
    en: 'This phone has no calendar to write to.',
    fr: 'Ce téléphone n’a aucun calendrier modifiable.',
    ar: 'لا يوجد على هذا الهاتف تقويم قابل للتعديل.',
  },
  iosHelp: {
    en: 'In the iPhone’s Settings, open Calendar, then Accounts. Add your Google account and turn Calendars on.',
    fr: 'Dans les Réglages de l’iPhone, ouvrez Calendrier, puis Comptes. Ajoutez votre compte Google et activez Calendriers.',
    ar: 'في إعدادات iPhone افتح «التقويم» ثم «الحسابات»، وأضف حساب Google وفعّل «التقويمات».',
  },
  androidHelp: {
    en: 'Add your Google account to the phone. Then, in Google Calendar’s settings, turn on “Share Google Calendar data with other apps”.',
    fr: 'Ajoutez votre compte Google au téléphone. Puis, dans les paramètres de Google Agenda, activez le partage des données avec d’autres applis.',
    ar: 'أضف حساب Google إلى الهاتف، ثم فعّل في إعدادات تقويم Google مشاركة البيانات مع التطبيقات الأخرى.',
  },
  reminder: {
    en: 'Reminder before a shift',
    fr: 'Rappel avant la garde',
    ar: 'تذكير قبل المناوبة',
  },
  reminderText: {
    en: 'Changing it replaces the reminders of your future shifts, once.',
    fr: 'Le changer remplace une fois les rappels de vos gardes à venir.',
    ar: 'تغييره يستبدل تذكيرات مناوباتك القادمة مرة واحدة.',
  },
  noReminder: { en: 'None', fr: 'Aucun', ar: 'بدون' },
  hoursBefore: { en: '{{hours}} h', fr: '{{hours}} h', ar: '{{hours}} س' },
  dayBefore: { en: '1 day', fr: '1 jour', ar: 'يوم' },
  whatIsCopied: {
    en: 'Only the date, hours and location are copied. Your private notes stay in Tanawub.',
    fr: 'Seuls la date, les heures et le lieu sont copiés. Vos notes privées restent dans Tanawub.',
    ar: 'لا يُنسخ إلا التاريخ والتوقيت والمكان. تبقى ملاحظاتك الخاصة في تناوب.',
  },
  denied: {
    en: 'Tanawub needs full access to your calendar to add shifts and keep them right. Allow it in the phone’s settings, then try again.',
    fr: 'Tanawub a besoin de l’accès complet au calendrier pour y tenir vos gardes à jour. Autorisez-le dans les réglages du téléphone, puis réessayez.',
    ar: 'يحتاج تناوب إلى وصول كامل إلى التقويم لإضافة المناوبات وتحديثها. اسمح بذلك في إعدادات الهاتف ثم أعد المحاولة.',
  },
  no_target: {
    en: 'Choose below which calendar gets your shifts.',
    fr: 'Choisissez ci-dessous le calendrier qui recevra vos gardes.',
    ar: 'اختر أدناه التقويم الذي تُضاف إليه مناوباتك.',
  },
  gone: {
    en: 'Paused: your calendar is no longer on this phone. Choose another below.',
    fr: 'En pause : votre calendrier n’est plus sur ce téléphone. Choisissez-en un autre ci-dessous.',
    ar: 'متوقفة مؤقتًا: لم يعد تقويمك على هذا الهاتف. اختر غيره أدناه.',
  },
  hidden: {
    en: 'Paused: your calendar is hidden or not synced. Show it in your calendar app, or choose another.',
    fr: 'En pause : votre calendrier est masqué ou non synchronisé. Affichez-le dans votre agenda, ou choisissez-en un autre.',
    ar: 'متوقفة مؤقتًا: تقويمك مخفي أو غير متزامن. أظهره في تطبيق التقويم أو اختر غيره.',
  },
  read_only: {
    en: 'Paused: your calendar is now read-only. Choose another below.',
    fr: 'En pause : votre calendrier est en lecture seule. Choisissez-en un autre ci-dessous.',
    ar: 'متوقفة مؤقتًا: أصبح تقويمك للقراءة فقط. اختر غيره أدناه.',
  },
  offline: {
    en: 'Your calendar will be updated once the server answers.',
    fr: 'Votre calendrier sera mis à jour dès que le serveur répondra.',
    ar: 'سيُحدَّث تقويمك فور استجابة الخادم.',
  },
  failed: {
    en: 'The phone’s calendar refused a change. Try again.',
    fr: 'Le calendrier du téléphone a refusé une modification. Réessayez.',
    ar: 'رفض تقويم الهاتف أحد التعديلات. أعد المحاولة.',
  },
  paused: {
    en: 'Calendar sync is paused',
    fr: 'La synchronisation du calendrier est en pause',
    ar: 'مزامنة التقويم متوقفة مؤقتًا',
  },
  needsAnswer: {
    en: 'Calendar sync has a question for you',
    fr: 'La synchronisation attend votre réponse',
    ar: 'مزامنة التقويم تنتظر ردّك',
  },
  offer: {
    en: 'Sync your calendar on this phone too',
    fr: 'Synchronisez aussi votre calendrier sur ce téléphone',
    ar: 'زامن تقويمك على هذا الهاتف أيضًا',
  },
  unexplained: {
    en: {
      one: '{{count}} shift in your calendar is no longer on your roster, for no known reason.',
      other: '{{count}} shifts in your calendar are no longer on your roster, for no known reason.',
    },
    fr: {
      one: '{{count}} garde de votre calendrier n’est plus dans votre planning, sans raison connue.',
      other:
        '{{count}} gardes de votre calendrier ne sont plus dans votre planning, sans raison connue.',
    },
    ar: {
      one: 'مناوبة واحدة في تقويمك لم تعد في جدولك دون سبب معروف.',
      two: 'مناوبتان في تقويمك لم تعودا في جدولك دون سبب معروف.',
      few: '{{count}} مناوبات في تقويمك لم تعد في جدولك دون سبب معروف.',
      other: '{{count}} مناوبة في تقويمك لم تعد في جدولك دون سبب معروف.',
    },
  },
  removeThem: {
    en: 'Remove from the calendar',
    fr: 'Retirer du calendrier',
    ar: 'الحذف من التقويم',
  },
  keepThem: {
    en: 'Keep in the calendar',
    fr: 'Laisser dans le calendrier',
    ar: 'الإبقاء في التقويم',
  },
  add: { en: 'Add to calendar', fr: 'Ajouter au calendrier', ar: 'إضافة إلى التقويم' },
  added: { en: 'In your calendar', fr: 'Dans votre calendrier', ar: 'في تقويمك' },
  savedTo: { en: 'Saved to {{name}}', fr: 'Enregistrée dans {{name}}', ar: 'تم الحفظ في {{name}}' },
  turnOff: { en: 'Turn sync off', fr: 'Arrêter la synchronisation', ar: 'إيقاف المزامنة' },
  turnOffText: {
    en: 'Events that stay in your calendar will no longer follow swaps or edits.',
    fr: 'Les événements qui restent dans votre calendrier ne suivront plus les échanges ni les modifications.',
    ar: 'لن تتبع الأحداث الباقية في تقويمك أي تبادل أو تعديل.',
  },
  removeFuture: {
    en: 'Remove my future shifts from the calendar',
    fr: 'Retirer mes gardes à venir du calendrier',
    ar: 'حذف مناوباتي القادمة من التقويم',
  },
  notRemoved: {
    en: 'Some events could not be removed. Delete them in your calendar app.',
    fr: 'Certains événements n’ont pas pu être retirés. Supprimez-les dans votre agenda.',
    ar: 'تعذّر حذف بعض الأحداث. احذفها من تطبيق التقويم.',
  },
} as const satisfies Phrases;

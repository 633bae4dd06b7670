import type { Phrases } from '../phrase';

export const calendar = {
  title: { en: 'Calendar', fr: 'Calendrier', ar: 'التقويم' },
  eventTitle: { en: 'Shift', fr: 'Garde', ar: 'مناوبة' },
  on: { en: 'On', fr: 'Activé', ar: 'مفعّل' },
  off: { en: 'Off', fr: 'Désactivé', ar: 'متوقف' },
  pausedShort: { en: 'Paused', fr: 'En pause', ar: 'متوقف مؤقتًا' },
  introEyebrow: { en: 'Calendar sync', fr: 'Synchronisation', ar: 'مزامنة التقويم' },
  introTitle: {
    en: 'Your shifts in Google Calendar',
    fr: 'Vos gardes dans Google Agenda',
    ar: 'مناوباتك في تقويم Google',
  },
  introText: {
    en: 'Or in another calendar on this phone. Turn it on once and stop copying the roster.',
    fr: 'Ou dans un autre calendrier de ce téléphone. Plus besoin de recopier le planning.',
    ar: 'أو في أي تقويم آخر على هذا الهاتف. فعّل المزامنة مرة واحدة واستغنِ عن نسخ الجدول.',
  },
  besidePlans: {
    en: 'Beside your own plans',
    fr: 'À côté de vos rendez-vous',
    ar: 'إلى جانب مواعيدك',
  },
  besidePlansText: {
    en: 'One Google Calendar event per shift',
    fr: 'Un événement par garde',
    ar: 'حدث واحد لكل مناوبة',
  },
  followsChanges: {
    en: 'Follows every change',
    fr: 'Suit chaque changement',
    ar: 'تواكب كل تغيير',
  },
  followsChangesText: {
    en: 'Updated after a swap or a new roster',
    fr: 'Après un échange ou un nouveau planning',
    ar: 'تحديث بعد كل تبادل أو جدول جديد',
  },
  reminds: { en: 'Reminds you in time', fr: 'Vous prévient à temps', ar: 'تذكّرك في الوقت المناسب' },
  remindsText: {
    en: 'From 1 hour to 1 day before, if you wish',
    fr: 'De 1 heure à 1 jour avant, au choix',
    ar: 'من ساعة إلى يوم قبل المناوبة، إن شئت',
  },
  setUp: { en: 'Set up', fr: 'Activer', ar: 'إعداد' },
  view: { en: 'View', fr: 'Voir', ar: 'عرض' },
  dismiss: { en: 'Dismiss', fr: 'Masquer', ar: 'إخفاء' },
  sync: { en: 'Sync my shifts', fr: 'Synchroniser mes gardes', ar: 'مزامنة مناوباتي' },
  willAskAccess: {
    en: 'Your phone will ask for calendar access',
    fr: 'L’accès au calendrier vous sera demandé',
    ar: 'سيطلب هاتفك الإذن بالوصول إلى التقويم',
  },
  onlyAdded: {
    en: 'For now, only the shifts that you added',
    fr: 'Pour l’instant, seulement celles que vous avez ajoutées',
    ar: 'تُزامَن حاليًا المناوبات التي أضفتها فقط',
  },
  syncNow: { en: 'Sync now', fr: 'Actualiser', ar: 'زامن الآن' },
  checkedNow: { en: 'Checked just now', fr: 'Vérifié à l’instant', ar: 'تم التحقق للتو' },
  checkedMinutesAgo: {
    en: { one: 'Checked {{count}} min ago', other: 'Checked {{count}} min ago' },
    fr: { one: 'Vérifié il y a {{count}} min', other: 'Vérifié il y a {{count}} min' },
    ar: {
      one: 'تم التحقق قبل دقيقة',
      two: 'تم التحقق قبل دقيقتين',
      few: 'تم التحقق قبل {{count}} دقائق',
      other: 'تم التحقق قبل {{count}} دقيقة',
    },
  },
  nothingToSync: { en: 'No upcoming shift', fr: 'Aucune garde à venir', ar: 'لا مناوبات قادمة' },
  syncing: { en: 'Syncing…', fr: 'Synchronisation…', ar: 'تجري المزامنة…' },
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
  target: { en: 'Target calendar', fr: 'Calendrier de destination', ar: 'التقويم المستعمل' },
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
    en: 'A change replaces the reminders of future shifts.',
    fr: 'Votre choix s’applique à toutes vos gardes à venir et remplace leurs rappels actuels.',
    ar: 'يُطبَّق اختيارك على كل مناوباتك القادمة ويحلّ محلّ تذكيراتها الحالية.',
  },
  noReminder: { en: 'None', fr: 'Aucun', ar: 'بدون' },
  hoursBefore: { en: '{{hours}} h', fr: '{{hours}} h', ar: '{{hours}} س' },
  dayBefore: { en: '1 day', fr: '1 jour', ar: 'يوم' },
  whatIsCopied: {
    en: 'Only the date, hours and location are copied. Your private notes stay in Tanawub.',
    fr: 'Seuls la date, les heures et le lieu sont copiés. Vos notes privées restent dans Tanawub.',
    ar: 'لا يُنسخ إلا التاريخ والتوقيت والمكان. تبقى ملاحظاتك الخاصة في تطبيق تناوب.',
  },
  denied: {
    en: 'Tanawub needs full access to your calendar to add shifts and keep them right. Allow it in the phone’s settings.',
    fr: 'Tanawub a besoin de l’accès complet au calendrier pour y tenir vos gardes à jour. Autorisez-le dans les réglages du téléphone.',
    ar: 'يحتاج تطبيق تناوب إلى وصول كامل إلى التقويم لإضافة المناوبات وتحديثها. اسمح بذلك في إعدادات الهاتف.',
  },
  leaveOff: { en: 'Leave sync off', fr: 'Ne pas synchroniser', ar: 'إبقاء المزامنة متوقفة' },
  unreadable: {
    en: 'Paused: this phone cannot read the events of {{name}}. Use another calendar.',
    fr: 'En pause : ce téléphone n’arrive pas à lire les événements de « {{name}} ». Utilisez un autre calendrier.',
    ar: 'متوقفة مؤقتًا: يتعذّر على هذا الهاتف قراءة أحداث «{{name}}». استخدم تقويمًا آخر.',
  },
  useCalendar: { en: 'Use {{name}}', fr: 'Utiliser « {{name}} »', ar: 'استخدام «{{name}}»' },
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
  not_upcoming: {
    en: 'This is no longer one of your upcoming shifts.',
    fr: 'Cette garde ne fait plus partie de vos gardes à venir.',
    ar: 'لم تعد هذه المناوبة من مناوباتك القادمة.',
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
  copiesAlert: {
    en: 'Some shifts are in two calendars',
    fr: 'Des gardes figurent dans deux calendriers',
    ar: 'بعض المناوبات موجودة في تقويمين',
  },
  copies: {
    en: {
      one: '{{count}} of your shifts is also in {{name}}',
      other: '{{count}} of your shifts are also in {{name}}',
    },
    fr: {
      one: '{{count}} de vos gardes est aussi dans « {{name}} »',
      other: '{{count}} de vos gardes sont aussi dans « {{name}} »',
    },
    ar: {
      one: 'إحدى مناوباتك موجودة أيضًا في «{{name}}»',
      two: 'اثنتان من مناوباتك موجودتان أيضًا في «{{name}}»',
      few: '{{count}} من مناوباتك موجودة أيضًا في «{{name}}»',
      other: '{{count}} من مناوباتك موجودة أيضًا في «{{name}}»',
    },
  },
  possibleCopies: {
    en: {
      one: '{{count}} of your shifts may still be in {{name}}',
      other: '{{count}} of your shifts may still be in {{name}}',
    },
    fr: {
      one: '{{count}} de vos gardes est peut-être restée dans « {{name}} »',
      other: '{{count}} de vos gardes sont peut-être restées dans « {{name}} »',
    },
    ar: {
      one: 'ربما بقيت إحدى مناوباتك في «{{name}}»',
      two: 'ربما بقيت اثنتان من مناوباتك في «{{name}}»',
      few: 'ربما بقيت {{count}} من مناوباتك في «{{name}}»',
      other: 'ربما بقيت {{count}} من مناوباتك في «{{name}}»',
    },
  },
  copies_usable: {
    en: 'They show twice. Other events are not touched.',
    fr: 'Seuls les doublons seront retirés.',
    ar: 'تُحذف النسخ المكرّرة وحدها، وتبقى أحداثك الأخرى.',
  },
  copies_read_only: {
    en: 'That calendar is read-only, so its copies no longer follow the roster.',
    fr: 'Ce calendrier est en lecture seule : ses doublons ne suivent plus le planning.',
    ar: 'هذا التقويم للقراءة فقط، لذا لم تعد نسخه تتبع الجدول.',
  },
  copies_hidden: {
    en: 'That calendar is hidden. Show it in your calendar app, then remove the copies here.',
    fr: 'Ce calendrier est masqué. Affichez-le dans votre agenda, puis retirez les doublons ici.',
    ar: 'هذا التقويم مخفي. أظهره في تطبيق التقويم ثم احذف النسخ من هنا.',
  },
  copies_unreadable: {
    en: 'This phone cannot read that calendar. Delete the copies in your calendar app.',
    fr: 'Ce téléphone n’arrive pas à lire ce calendrier. Supprimez les doublons dans votre agenda.',
    ar: 'يتعذّر على هذا الهاتف قراءة هذا التقويم. احذف النسخ من تطبيق التقويم.',
  },
  removeCopies: {
    en: {
      one: 'Remove the copy from {{name}}',
      other: 'Remove the {{count}} copies from {{name}}',
    },
    fr: {
      one: 'Retirer le doublon de « {{name}} »',
      other: 'Retirer les {{count}} doublons de « {{name}} »',
    },
    ar: {
      one: 'حذف النسخة من «{{name}}»',
      two: 'حذف النسختين من «{{name}}»',
      few: 'حذف {{count}} نسخ من «{{name}}»',
      other: 'حذف {{count}} نسخة من «{{name}}»',
    },
  },
  orphans: {
    en: {
      one: '{{count}} shift in your calendar is no longer on your roster',
      other: '{{count}} shifts in your calendar are no longer on your roster',
    },
    fr: {
      one: '{{count}} garde de votre calendrier n’est plus dans votre planning',
      other: '{{count}} gardes de votre calendrier ne sont plus dans votre planning',
    },
    ar: {
      one: 'مناوبة واحدة في تقويمك لم تعد في جدولك',
      two: 'مناوبتان في تقويمك لم تعودا في جدولك',
      few: '{{count}} مناوبات في تقويمك لم تعد في جدولك',
      other: '{{count}} مناوبة في تقويمك لم تعد في جدولك',
    },
  },
  orphansText: {
    en: 'No swap or cancellation explains it. If in doubt, ask an officer.',
    fr: 'Ni un échange ni une annulation ne l’explique. En cas de doute, contactez le bureau.',
    ar: 'لا يفسّر ذلك أي تبادل أو إلغاء. راجع المكتب إن لم تكن متأكدًا.',
  },
  remove: {
    en: 'Remove from the calendar',
    fr: 'Retirer du calendrier',
    ar: 'الحذف من التقويم',
  },
  keep: {
    en: 'Keep in the calendar',
    fr: 'Laisser dans le calendrier',
    ar: 'الإبقاء في التقويم',
  },
  add: { en: 'Add to calendar', fr: 'Ajouter au calendrier', ar: 'إضافة إلى التقويم' },
  added: { en: 'In your calendar', fr: 'Dans votre calendrier', ar: 'في تقويمك' },
  savedTo: { en: 'Saved to {{name}}', fr: 'Enregistrée dans {{name}}', ar: 'تم الحفظ في {{name}}' },
  addedText: {
    en: 'This shift is saved to {{name}}. Its event follows swaps and edits.',
    fr: 'Cette garde est enregistrée dans « {{name}} ». Son événement suit les échanges et les modifications.',
    ar: 'هذه المناوبة محفوظة في «{{name}}»، ويتبع حدثها كل تبادل أو تعديل.',
  },
  removed: {
    en: 'Removed from your calendar',
    fr: 'Retirée de votre calendrier',
    ar: 'حُذفت من تقويمك',
  },
  openSettings: { en: 'Calendar settings', fr: 'Réglages du calendrier', ar: 'إعدادات التقويم' },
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
  removeFutureText: {
    en: 'Past shifts and your other events stay',
    fr: 'Les gardes passées et vos autres événements restent',
    ar: 'تبقى المناوبات السابقة وأحداثك الأخرى',
  },
  notRemoved: {
    en: 'Some events could not be removed. Delete them in your calendar app.',
    fr: 'Certains événements n’ont pas pu être retirés. Supprimez-les dans votre agenda.',
    ar: 'تعذّر حذف بعض الأحداث. احذفها من تطبيق التقويم.',
  },
} as const satisfies Phrases;

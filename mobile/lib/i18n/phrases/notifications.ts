import type { Phrases } from '../phrase';

export const notifications = {
  title: { en: 'Notifications', fr: 'Notifications', ar: 'الإشعارات' },
  titleWithCount: {
    en: { one: 'Notifications, {{count}} unread', other: 'Notifications, {{count}} unread' },
    fr: { one: 'Notifications, {{count}} non lue', other: 'Notifications, {{count}} non lues' },
    ar: {
      one: 'الإشعارات، إشعار واحد غير مقروء',
      two: 'الإشعارات، إشعاران غير مقروءين',
      few: 'الإشعارات، {{count}} إشعارات غير مقروءة',
      other: 'الإشعارات، {{count}} إشعارًا غير مقروء',
    },
  },
  unread: { en: 'Unread', fr: 'Non lue', ar: 'غير مقروء' },
  yesterday: { en: 'Yesterday', fr: 'Hier', ar: 'أمس' },
  markAllRead: { en: 'Mark all read', fr: 'Tout marquer comme lu', ar: 'تحديد الكل كمقروء' },
  empty: { en: 'No notifications yet', fr: 'Aucune notification', ar: 'لا إشعارات بعد' },
  emptyText: {
    en: 'Swap requests and changes to your shifts appear here, and stay for 90 days.',
    fr: 'Les demandes d’échange et les changements de vos gardes s’affichent ici pendant 90 jours.',
    ar: 'تظهر هنا طلبات التبادل والتغييرات في مناوباتك، وتبقى 90 يومًا.',
  },
  shiftChanges: {
    en: { one: '{{count}} change to your shifts', other: '{{count}} changes to your shifts' },
    fr: {
      one: '{{count}} changement dans vos gardes',
      other: '{{count}} changements dans vos gardes',
    },
    ar: {
      one: 'تغيير واحد في مناوباتك',
      two: 'تغييران في مناوباتك',
      few: '{{count}} تغييرات في مناوباتك',
      other: '{{count}} تغييرًا في مناوباتك',
    },
  },
  viewChanges: { en: 'View', fr: 'Voir', ar: 'عرض' },
  dismissChanges: { en: 'Mark as seen', fr: 'Marquer comme vu', ar: 'تم الاطلاع' },
  showAll: { en: 'Show all', fr: 'Tout afficher', ar: 'عرض الكل' },
  noShift: { en: 'No shift', fr: 'Pas de garde', ar: 'لا مناوبة' },
  added: { en: 'New', fr: 'Nouvelle', ar: 'جديدة' },
  cancelled: { en: 'Cancelled', fr: 'Annulée', ar: 'أُلغيت' },
  removed: { en: 'Removed', fr: 'Retirée', ar: 'سُحبت' },
  moved: { en: 'Moved', fr: 'Déplacée', ar: 'نُقلت' },
  changed: { en: 'Changed', fr: 'Modifiée', ar: 'عُدّلت' },
  giveAndTake: {
    en: 'You give {{gives}} and take {{takes}}',
    fr: 'Vous cédez le {{gives}} et prenez le {{takes}}',
    ar: 'تتنازل عن مناوبة {{gives}} وتأخذ مناوبة {{takes}}',
  },
  stillYours: { en: 'Still yours', fr: 'Toujours à vous', ar: 'ما زالت لك' },
  askSomeoneElse: {
    en: 'Ask someone else',
    fr: 'Demander à quelqu’un d’autre',
    ar: 'اطلب من زميل آخر',
  },
  cardValidUntil: {
    en: 'Valid until {{day}}',
    fr: 'Valable jusqu’au {{day}}',
    ar: 'صالحة إلى غاية {{day}}',
  },
} as const satisfies Phrases;

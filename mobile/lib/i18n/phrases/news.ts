import type { Phrases } from '../phrase';

export const news = {
  announcementTab: { en: 'News', fr: 'Actualités', ar: 'الأخبار' },
  eventTab: { en: 'Events', fr: 'Événements', ar: 'الفعاليات' },
  galleryTab: { en: 'Gallery', fr: 'Galerie', ar: 'الصور' },
  announcement: { en: 'Announcement', fr: 'Communiqué', ar: 'بيان' },
  event: { en: 'Event', fr: 'Événement', ar: 'فعالية' },
  gallery: { en: 'Album', fr: 'Album', ar: 'ألبوم' },
  none: { en: 'No news yet.', fr: 'Aucune actualité pour le moment.', ar: 'لا أخبار بعد.' },
  noneText: {
    en: 'What the association publishes shows here.',
    fr: 'Les publications de l’association s’afficheront ici.',
    ar: 'تظهر هنا منشورات الجمعية.',
  },
  photos: {
    en: { one: '{{count}} photo', other: '{{count}} photos' },
    fr: { one: '{{count}} photo', other: '{{count}} photos' },
    ar: { one: 'صورة واحدة', two: 'صورتان', few: '{{count}} صور', other: '{{count}} صورة' },
  },
  photoOf: {
    en: 'Photo {{place}} of {{total}}',
    fr: 'Photo {{place}} sur {{total}}',
    ar: 'الصورة {{place}} من {{total}}',
  },
  previousPhoto: { en: 'Previous photo', fr: 'Photo précédente', ar: 'الصورة السابقة' },
  nextPhoto: { en: 'Next photo', fr: 'Photo suivante', ar: 'الصورة التالية' },
  publishedOn: { en: 'Posted on {{date}}', fr: 'Annoncé le {{date}}', ar: 'نُشر في {{date}}' },
} as const satisfies Phrases;

import type { Phrases } from '../phrase';

export const publish = {
  publish: { en: 'Publish', fr: 'Publier', ar: 'نشر' },
  published: { en: 'Published', fr: 'Publié', ar: 'تم النشر' },
  nothing: {
    en: 'Nothing is published yet',
    fr: 'Rien n’est encore publié',
    ar: 'لم يُنشر شيء بعد',
  },
  preview: { en: 'Preview', fr: 'Aperçu', ar: 'معاينة' },
  remove: { en: 'Remove', fr: 'Retirer', ar: 'حذف' },
  removeText: {
    en: 'It disappears for everyone. This cannot be undone.',
    fr: 'Cet élément disparaît pour tout le monde. Cette action est définitive.',
    ar: 'سيختفي لدى الجميع، ولا يمكن التراجع عن ذلك.',
  },
  removed: { en: 'Removed', fr: 'Retiré', ar: 'تم الحذف' },
  title: { en: 'Title', fr: 'Titre', ar: 'العنوان' },
  text: { en: 'Text', fr: 'Texte', ar: 'النص' },
  languageHint: {
    en: 'One language is enough. Readers get theirs if you write it.',
    fr: 'Une langue suffit. Chacun lit la sienne si elle est remplie.',
    ar: 'تكفي لغة واحدة، ويقرأ كل عضو بلغته إن كُتبت.',
  },
  markdownHint: {
    en: 'Markdown works: **bold**, lists, headings and links.',
    fr: 'Markdown accepté : **gras**, listes, titres et liens.',
    ar: 'يمكن استعمال Markdown: **غامق**، قوائم، عناوين وروابط.',
  },
  images: { en: 'Images', fr: 'Images', ar: 'الصور' },
  coverHint: {
    en: 'The first image is the cover.',
    fr: 'La première image sert de couverture.',
    ar: 'الصورة الأولى هي الغلاف.',
  },
  addImage: { en: 'Add an image', fr: 'Ajouter une image', ar: 'إضافة صورة' },
  removeImage: { en: 'Remove this image', fr: 'Retirer cette image', ar: 'حذف هذه الصورة' },
  checkFields: {
    en: 'Check the fields marked in red.',
    fr: 'Vérifiez les champs signalés en rouge.',
    ar: 'راجع الحقول المعلَّمة بالأحمر.',
  },
  content: { en: 'Content', fr: 'Contenu', ar: 'المحتوى' },
  schedule: { en: 'When and where', fr: 'Date et lieu', ar: 'الزمان والمكان' },
  noDate: { en: 'Remove the date', fr: 'Retirer la date', ar: 'حذف التاريخ' },
  poster: { en: 'Poster', fr: 'Affiche', ar: 'الملصق' },
  preparingImages: {
    en: 'Preparing the images…',
    fr: 'Préparation des images…',
    ar: 'جارٍ تجهيز الصور…',
  },
  unreadableImage: {
    en: 'An image could not be opened. Choose it again, or another one.',
    fr: 'Une image n’a pas pu être ouverte. Réessayez ou choisissez-en une autre.',
    ar: 'تعذّر فتح إحدى الصور. أعد اختيارها أو اختر غيرها.',
  },
  gone: {
    en: 'This is no longer published.',
    fr: 'Cette publication a été retirée.',
    ar: 'لم يعد هذا المنشور متاحًا.',
  },
  removedMeanwhile: {
    en: 'This was removed after you opened it. You can publish it again.',
    fr: 'Cet élément a été retiré entre-temps. Vous pouvez le publier à nouveau.',
    ar: 'حُذف هذا المنشور بعد أن فتحته. يمكنك نشره من جديد.',
  },
  shareCsv: { en: 'Share as CSV', fr: 'Partager en CSV', ar: 'مشاركة بصيغة CSV' },
} as const satisfies Phrases;

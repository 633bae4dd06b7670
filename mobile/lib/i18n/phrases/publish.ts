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
    fr: 'Cet élément disparaît pour tout le monde, sans retour possible.',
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
} as const satisfies Phrases;

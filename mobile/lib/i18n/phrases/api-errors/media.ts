import type { Phrases } from '../../phrase';

export const mediaErrors = {
  not_jpeg: {
    en: 'This image could not be read. Choose another.',
    fr: 'Cette image est illisible. Choisissez-en une autre.',
    ar: 'تعذّرت قراءة هذه الصورة. اختر غيرها.',
  },
  image_too_large: {
    en: 'The image is over 5 MB',
    fr: 'L’image dépasse 5 Mo',
    ar: 'تتجاوز الصورة 5 ميغابايت',
  },
  not_a_document: {
    en: 'A document must be a PDF or a JPEG',
    fr: 'Un document doit être un PDF ou un JPEG',
    ar: 'يجب أن تكون الوثيقة بصيغة PDF أو JPEG',
  },
  document_too_large: {
    en: 'The document is over 25 MB',
    fr: 'Le document dépasse 25 Mo',
    ar: 'تتجاوز الوثيقة 25 ميغابايت',
  },
  unknown_media: {
    en: 'The file was not found. Choose it again.',
    fr: 'Le fichier est introuvable. Choisissez-le à nouveau.',
    ar: 'لم يُعثر على الملف. اختره من جديد.',
  },
  too_many_pixels: {
    en: 'The image is over {{megapixels}} megapixels. Choose a smaller one.',
    fr: 'L’image dépasse {{megapixels}} mégapixels. Choisissez-en une plus petite.',
    ar: 'تتجاوز دقة الصورة {{megapixels}} ميغابكسل. اختر صورة أصغر.',
  },
  pdf_truncated: {
    en: 'This PDF is incomplete. Download or export it again.',
    fr: 'Ce PDF est incomplet. Téléchargez-le ou exportez-le à nouveau.',
    ar: 'ملف PDF هذا ناقص. أعد تنزيله أو تصديره.',
  },
  pdf_damaged: {
    en: 'This PDF is damaged and does not open. Export it again.',
    fr: 'Ce PDF est endommagé et ne s’ouvre pas. Exportez-le à nouveau.',
    ar: 'ملف PDF هذا تالف ولا يمكن فتحه. أعد تصديره.',
  },
  pdf_password: {
    en: 'This PDF needs a password, so members could not open it. Save a copy without one.',
    fr: 'Ce PDF demande un mot de passe : les membres ne pourraient pas l’ouvrir. Enregistrez-en une copie non protégée.',
    ar: 'ملف PDF هذا محمي بكلمة مرور، ولن يستطيع الأعضاء فتحه. احفظ نسخة غير محمية.',
  },
  range_not_satisfiable: {
    en: 'The download could not be resumed. Start it again.',
    fr: 'Le téléchargement n’a pas pu reprendre. Relancez-le.',
    ar: 'تعذّر استئناف التنزيل. ابدأه من جديد.',
  },
} satisfies Phrases;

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
} satisfies Phrases;

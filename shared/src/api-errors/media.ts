export const mediaErrors = {
  not_jpeg: [415, 'The image is not a readable JPEG'],
  image_too_large: [413, 'The image is over 5 MB'],
  not_a_document: [415, 'A document is a PDF or a JPEG'],
  document_too_large: [413, 'The document is over 25 MB'],
  unknown_media: [422, 'The file was not found. Upload it again'],
  too_many_pixels: [413, 'The image is over {{megapixels}} megapixels'],
  pdf_truncated: [422, 'The PDF is incomplete: its end is missing'],
  pdf_damaged: [422, 'The PDF is damaged and cannot be opened'],
  pdf_password: [422, 'The PDF is protected by a password'],
  range_not_satisfiable: [416, 'The requested range is outside the file'],
} as const;

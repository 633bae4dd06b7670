import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type PdfErrorCode = 'pdf_password' | 'pdf_damaged';

/** Opens each page of `data` with the library that the app's viewer uses. */
export async function findPdfError(data: Uint8Array): Promise<PdfErrorCode | undefined> {
  const loadingTask = getDocument({
    data,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++)
      await pdf.getPage(pageNumber);
    return pdf.numPages === 0 ? 'pdf_damaged' : undefined;
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return needsPassword ? 'pdf_password' : 'pdf_damaged';
  } finally {
    await loadingTask.destroy();
  }
}

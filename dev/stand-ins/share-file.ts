import type { ShareFile } from '@/lib/ports/share-file';

/** A browser has no share sheet, so the file is downloaded. */
export const downloadSharedFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};

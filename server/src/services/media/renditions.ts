import { ApiError } from '@tanawub/shared/api-errors';
import { IMAGE_MAX_BYTES, type ImageSize, type MediaInput } from '@tanawub/shared/media';
import { encodeJpeg } from './images';
import { requireReadablePdf } from './pdf';

interface Renditions {
  mime: string;
  files: Partial<Record<ImageSize, Buffer>> & { full: Buffer };
}

const SIGNATURES = { jpeg: 'ffd8ff', png: '89504e47' };

const hasFormat = (bytes: Buffer, format: keyof typeof SIGNATURES) =>
  bytes.toString('hex', 0, 4).startsWith(SIGNATURES[format]);

async function createDocumentRenditions(bytes: Buffer): Promise<Renditions> {
  if (hasFormat(bytes, 'jpeg'))
    return { mime: 'image/jpeg', files: { full: await encodeJpeg(bytes, 4000) } };
  if (!bytes.subarray(0, 1024).includes('%PDF-')) throw new ApiError('not_a_document');
  await requireReadablePdf(bytes);
  return { mime: 'application/pdf', files: { full: bytes } };
}

/** Returns the files to store for an upload. Its content is checked, never its name. */
export async function createRenditions(
  bytes: Buffer,
  { purpose, format = 'jpeg' }: MediaInput,
): Promise<Renditions> {
  if (purpose === 'document') return createDocumentRenditions(bytes);

  if (bytes.length > IMAGE_MAX_BYTES) throw new ApiError('image_too_large');
  if (!hasFormat(bytes, format)) throw new ApiError('not_jpeg');
  const full = await encodeJpeg(bytes, purpose === 'card' ? 640 : 2048);
  const [medium, thumb] = await Promise.all([encodeJpeg(full, 1080), encodeJpeg(full, 320)]);
  return { mime: 'image/jpeg', files: { full, medium, thumb } };
}

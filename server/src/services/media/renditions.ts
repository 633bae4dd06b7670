import sharp from 'sharp';
import { ApiError } from '@tanawub/shared/api-errors';
import { IMAGE_MAX_BYTES, type ImageSize, type MediaPurpose } from '@tanawub/shared/media';

// Each upload is seen once, so sharp's cache would only hold memory.
sharp.cache(false);

interface Renditions {
  mime: string;
  files: Partial<Record<ImageSize, Buffer>> & { full: Buffer };
}

/** Upright, within a square of `side` pixels, and without metadata, which sharp drops by default. */
const reencode = (jpeg: Buffer, side: number) =>
  sharp(jpeg, { failOn: 'truncated', limitInputPixels: 120_000_000 })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer()
    .catch(() => Promise.reject(new ApiError('not_jpeg')));

/** The files to keep of an upload. Its content decides what it is, never its name. */
export async function renditionsOf(bytes: Buffer, purpose: MediaPurpose): Promise<Renditions> {
  const isJpeg = bytes.toString('hex', 0, 3) === 'ffd8ff';
  if (purpose === 'document') {
    if (isJpeg) return { mime: 'image/jpeg', files: { full: await reencode(bytes, 4000) } };
    if (!bytes.subarray(0, 1024).includes('%PDF-')) throw new ApiError('not_a_document');
    return { mime: 'application/pdf', files: { full: bytes } };
  }

  if (bytes.length > IMAGE_MAX_BYTES) throw new ApiError('image_too_large');
  if (!isJpeg) throw new ApiError('not_jpeg');
  const full = await reencode(bytes, purpose === 'card' ? 640 : 2048);
  const [medium, thumb] = await Promise.all([reencode(full, 1080), reencode(full, 320)]);
  return { mime: 'image/jpeg', files: { full, medium, thumb } };
}

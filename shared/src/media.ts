import * as z from 'zod';
import { id } from './fields';
import { MINUTE, SECOND } from './time';

export const IMAGE_MAX_BYTES = 5 * 1024 * 1024;
export const DOCUMENT_MAX_BYTES = 25 * 1024 * 1024;

/** 64 kbit/s, the rate of a mobile plan that has used up its data. */
const MIN_UPLOAD_BYTES_PER_SECOND = 8000;

/** The time in milliseconds that the phone and the server allow for uploading `sizeBytes`. */
export const getUploadTimeout = (sizeBytes: number) =>
  2 * MINUTE + Math.ceil(sizeBytes / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND;

/** A card's photo, an image to publish, or a document's file. */
export const mediaPurposes = ['card', 'image', 'document'] as const;
export type MediaPurpose = (typeof mediaPurposes)[number];

export const imageSizes = ['thumb', 'medium', 'full'] as const;
export type ImageSize = (typeof imageSizes)[number];

export const mediaInput = z.object({
  id: id.optional(),
  purpose: z.enum(mediaPurposes).default('card'),
  /** A photo or an image is a JPEG unless this says `png`. It is stored as a JPEG on white. */
  format: z.enum(['jpeg', 'png']).optional(),
});
export type MediaInput = z.infer<typeof mediaInput>;

export const mediaFilter = z.object({ size: z.enum(imageSizes).default('full') });

export const storedMedia = z.object({ key: id, mime: z.string(), sizeBytes: z.int() });
export type StoredMedia = z.infer<typeof storedMedia>;

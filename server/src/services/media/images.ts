import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '@tanawub/shared/api-errors';
import { IMAGE_MAX_MEGAPIXELS } from '@tanawub/shared/media';

// Each upload is decoded once, so sharp's cache would only hold memory.
sharp.cache(false);

/** The app shrinks photos below this size before it uploads them. */
const SMALL_IMAGE_MEGAPIXELS = 5;

// A progressive JPEG takes up to 8 bytes a pixel, so large images are decoded one at a time.
// The two limits together leave one of libuv's four threads free for file reads.
const limitLargeImages = pLimit(1);
const limitSmallImages = pLimit(2);

function rejectUnreadableImage(): never {
  throw new ApiError('not_jpeg');
}

/** Returns `image` as an upright JPEG on white, within `maxSide` pixels and without metadata. */
export async function encodeJpeg(image: Buffer, maxSide: number): Promise<Buffer> {
  const pipeline = sharp(image, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await pipeline.metadata().catch(rejectUnreadableImage);
  const megapixels = (width * height) / 1e6;
  if (megapixels > IMAGE_MAX_MEGAPIXELS)
    throw new ApiError('too_many_pixels', { megapixels: IMAGE_MAX_MEGAPIXELS });

  const limit = megapixels > SMALL_IMAGE_MEGAPIXELS ? limitLargeImages : limitSmallImages;
  return limit(() =>
    pipeline
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 80, progressive: true })
      .toBuffer()
      .catch(rejectUnreadableImage),
  );
}

import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '@tanawub/shared/api-errors';
import { MINUTE } from '@tanawub/shared/time';
import { imageWorkerPath } from '../../paths';
import { convertToJpeg } from './jpeg';

/** A camera's JPEG is decoded a few rows at a time. */
const MAX_MEGAPIXELS = 60;
/** A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_MEGAPIXELS = 16;
/** The app shrinks photos below this size before it uploads them. */
const SMALL_IMAGE_MEGAPIXELS = 5;

const limitLargeImages = pLimit(1);
/** Leaves two of libuv's four threads free for file reads. */
const limitSmallImages = pLimit(2);

/** glibc keeps about 200 MB per thread that has converted a large image, until the process exits. */
async function convertInChildProcess(image: Buffer, maxSide: number): Promise<Buffer> {
  const result = promisify(execFile)(process.execPath, [imageWorkerPath, String(maxSide)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: MINUTE,
  });
  const { stdin } = result.child;
  const [{ stdout }] = await Promise.all([result, stdin && pipeline([image], stdin)]);
  return stdout;
}

/** Runs `convertToJpeg` within the limits on pixels and memory. */
export async function encodeJpeg(image: Buffer, maxSide: number): Promise<Buffer> {
  const { width, height, isProgressive } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new ApiError('not_jpeg')));
  const megapixels = (width * height) / 1e6;
  const maxMegapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (megapixels > maxMegapixels)
    throw new ApiError('too_many_pixels', { megapixels: maxMegapixels });

  const jpeg = await (megapixels > SMALL_IMAGE_MEGAPIXELS
    ? limitLargeImages(() => convertInChildProcess(image, maxSide))
    : limitSmallImages(() => convertToJpeg(image, maxSide)));
  if (jpeg.length === 0) throw new ApiError('not_jpeg');
  return jpeg;
}

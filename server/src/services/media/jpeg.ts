import sharp from 'sharp';

// Each upload is decoded once, so sharp's cache would only hold memory.
sharp.cache(false);

/**
 * Returns `image` as an upright JPEG on white, within `maxSide` pixels and without metadata.
 * The result is empty if `image` cannot be decoded.
 */
export function convertToJpeg(image: Buffer, maxSide: number): Promise<Buffer> {
  return sharp(image, { failOn: 'truncated' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer()
    .catch(() => Buffer.alloc(0));
}

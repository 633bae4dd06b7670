import { byteLength } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { IMAGE_MAX_BYTES } from '@tanawub/shared/media';
import type { Attachment, PickedFile } from './api/upload';

const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif'];
const PNG_SHRINK_FACTOR = 0.8;

/** The key is made here, so that uploading the file again stores it once. */
export const createAttachment = (local: PickedFile): Attachment => ({ key: randomUUID(), local });

export async function pickImages(maxCount: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return assets?.slice(0, maxCount) ?? [];
}

async function saveResized(asset: ImagePickerAsset, maxSide: number, options: SaveOptions) {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxSide)
    context.resize(asset.width > asset.height ? { width: maxSide } : { height: maxSide });
  return (await context.renderAsync()).saveAsync(options);
}

async function savePng(asset: ImagePickerAsset, maxSide: number): Promise<PickedFile> {
  const png = await saveResized(asset, maxSide, { format: SaveFormat.PNG, base64: true });
  if (byteLength(png.base64 ?? '') <= IMAGE_MAX_BYTES)
    return { uri: png.uri, name: 'image.png', mimeType: 'image/png' };
  return savePng(png, Math.floor(Math.max(png.width, png.height) * PNG_SHRINK_FACTOR));
}

async function saveJpeg(asset: ImagePickerAsset, maxSide: number): Promise<PickedFile> {
  const { uri } = await saveResized(asset, maxSide, { format: SaveFormat.JPEG, compress: 0.85 });
  return { uri, name: 'image.jpg', mimeType: 'image/jpeg' };
}

/**
 * Converts a picked image of any format and size for upload. The phone's JPEG encoder turns
 * transparent pixels black, so an image that can have them is sent as PNG for the server to flatten.
 */
export async function convertImage(asset: ImagePickerAsset, maxSide: number): Promise<Attachment> {
  const saveImage = TRANSPARENT_TYPES.includes(asset.mimeType ?? '') ? savePng : saveJpeg;
  return createAttachment(await saveImage(asset, maxSide));
}

import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { Attachment, PickedFile } from './api/upload';

/** The key is made here, so that uploading the file again stores it once. */
export const attach = (local: PickedFile): Attachment => ({ key: randomUUID(), local });

/** The picker may return HEIC or PNG under any name, and far larger than is of use. */
async function asJpeg(
  { uri, width, height }: ImagePickerAsset,
  longestSide: number,
): Promise<Attachment> {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    editing.resize(width > height ? { width: longestSide } : { height: longestSide });
  const saved = await (
    await editing.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return attach({ uri: saved.uri, name: 'image.jpg', mimeType: 'image/jpeg' });
}

export async function pickImages(most: number, longestSide: number): Promise<Attachment[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  const images: Attachment[] = [];
  // One at a time, since each is whole in memory while it is converted.
  for (const asset of assets?.slice(0, most) ?? []) images.push(await asJpeg(asset, longestSide));
  return images;
}

import { fromByteArray } from 'base64-js';
import { ApiError } from '@tanawub/shared/api-errors';
import { DOCUMENT_MAX_BYTES, storedMedia, type MediaPurpose } from '@tanawub/shared/media';
import type { Api } from './client';
import type { PickedFile } from './upload';

export async function uploadMedia(
  api: Api,
  file: PickedFile,
  fields: { id: string; purpose: MediaPurpose },
  onProgress: (progress: number) => void,
) {
  if ((file.size ?? 0) > DOCUMENT_MAX_BYTES) throw new ApiError('document_too_large');
  const format = file.mimeType === 'image/png' ? 'png' : 'jpeg';
  return api.upload(storedMedia, '/media', { file, fields: { ...fields, format }, onProgress });
}

/** An image as a `data:` address, which can be kept with the rest of the user's offline copy. */
export async function getInlineImage(api: Api, key: string): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(await api.getBytes(`/media/${key}`))}`;
}

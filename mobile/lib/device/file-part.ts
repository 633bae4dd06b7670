import type { PickedFile } from '../api/upload';

/** React Native's FormData takes this object in place of a Blob, and streams the file at `uri`. */
export async function createFilePart({ uri, name, mimeType }: PickedFile): Promise<Blob> {
  // Android refuses a part that has no content type.
  return { uri, name, type: mimeType || 'application/octet-stream' } as unknown as Blob;
}

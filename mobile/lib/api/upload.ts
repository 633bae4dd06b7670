import { MINUTE } from '@tanawub/shared/time';

/** A file as Expo's pickers return it. Only a browser has `file`. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
  file?: Blob;
}

export const patiently = { timeout: 5 * MINUTE };

export function formWith(
  { uri, name, mimeType, file }: PickedFile,
  fields: Record<string, string>,
) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  if (file) form.append('file', file, name);
  // React Native streams a part from its address.
  else
    form.append('file', {
      uri,
      name,
      type: mimeType ?? 'application/octet-stream',
    } as unknown as Blob);
  return form;
}

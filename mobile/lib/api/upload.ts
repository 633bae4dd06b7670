import { MINUTE } from '@tanawub/shared/time';

/** A file as Expo's pickers return it. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

/** A form's file under its media key. `local` is set for one that was picked on this phone. */
export interface Attachment {
  key: string;
  local?: PickedFile;
}

export interface Upload {
  file: PickedFile;
  fields?: Record<string, string>;
  onProgress?: (progress: number) => void;
}

export const uploadRequestConfig = { timeout: 5 * MINUTE };

export async function formWith(
  { uri, name, mimeType }: PickedFile,
  fields: Record<string, string>,
) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  // A browser holds the file in memory. React Native streams it from its address.
  if (/^(blob|data):/.test(uri)) form.append('file', await (await fetch(uri)).blob(), name);
  else
    form.append('file', {
      uri,
      name,
      type: mimeType ?? 'application/octet-stream',
    } as unknown as Blob);
  return form;
}

import { IMPORT_MAX_BYTES } from '@tanawub/shared/imports';
import { getUploadTimeout } from '@tanawub/shared/media';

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

/** For a JSON body that holds the rows of a file. */
export const uploadRequestConfig = { timeout: getUploadTimeout(IMPORT_MAX_BYTES) };

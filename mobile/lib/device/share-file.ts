import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareFile } from '../ports/share-file';
import { SHARED_FILES_DIRECTORY } from './files';

/** The file stays until sign-out, because the receiving app can read it after the sheet closes. */
export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
};

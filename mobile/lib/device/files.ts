import type * as Expo from 'expo-file-system';
import type { Files } from '../ports/files';

export type NativeFile = Pick<
  Expo.File,
  'uri' | 'exists' | 'size' | 'base64' | 'delete' | 'rename'
>;
export type NativeDirectory = Pick<Expo.Directory, 'uri' | 'exists' | 'create' | 'delete'>;

/** The part of expo-file-system that the adapter uses. */
export interface FileSystemModule<File extends NativeFile> {
  Paths: Record<'document' | 'cache', Pick<Expo.Directory, 'uri'>>;
  Directory: new (...parts: string[]) => NativeDirectory;
  File: {
    new (...parts: string[]): File;
    downloadFileAsync(url: string, to: File, options: Expo.DownloadOptions): Promise<unknown>;
  };
}

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

const CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  SHARED_FILES_DIRECTORY,
];

function deleteIfExists(entry: NativeFile | NativeDirectory): void {
  if (entry.exists) entry.delete();
}

export function createFileAdapter<FileType extends NativeFile>({
  File,
  Directory,
  Paths,
}: FileSystemModule<FileType>): Files {
  const getDirectory = () => new Directory(Paths.document.uri, 'downloads');
  const getFile = (name: string) => new File(getDirectory().uri, name);

  return {
    async download(name, { uri, headers, sizeBytes, signal, onProgress }) {
      getDirectory().create({ idempotent: true });
      // On Android a download that fails destroys its target.
      const partial = `${name}.part`;
      try {
        await File.downloadFileAsync(uri, getFile(partial), {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(Math.min(1, bytesWritten / sizeBytes)),
        });
        if (signal.aborted || getFile(partial).size !== sizeBytes)
          throw new Error('The download is incomplete');
        deleteIfExists(getFile(name));
        getFile(partial).rename(name);
      } finally {
        deleteIfExists(getFile(partial));
      }
    },
    readBase64: async (name) => getFile(name).base64(),
    readPickedBase64: async (uri) => new File(uri).base64(),
    remove: (name) => deleteIfExists(getFile(name)),
    clear: () =>
      [
        getDirectory(),
        ...CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache.uri, name)),
      ].forEach(deleteIfExists),
  };
}

import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  directory: string;
  write(name: string, bytes: Buffer): Promise<void>;
  remove(name: string): Promise<void>;
  createDirectory(): Promise<unknown>;
  /** Rejects unless the directory exists and is readable and writable. */
  checkAccess(): Promise<void>;
}

export function createMediaStore(location: string): MediaStore {
  const directory = path.resolve(location);
  return {
    directory,
    write: (name, bytes) => writeFile(path.join(directory, name), bytes, { flush: true }),
    remove: (name) => rm(path.join(directory, name), { force: true }),
    createDirectory: () => mkdir(directory, { recursive: true, mode: 0o700 }),
    // The trailing separator makes a regular file fail with ENOTDIR.
    checkAccess: () => access(directory + path.sep, constants.R_OK | constants.W_OK),
  };
}

import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  write(name: string, bytes: Buffer): Promise<void>;
  remove(name: string): Promise<void>;
  directory: string;
}

export async function openMediaStore(location: string): Promise<MediaStore> {
  const directory = path.resolve(location);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    directory,
    write: (name, bytes) => writeFile(path.join(directory, name), bytes, { flush: true }),
    remove: (name) => rm(path.join(directory, name), { force: true }),
  };
}

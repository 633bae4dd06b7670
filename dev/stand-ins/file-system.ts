import { create } from 'axios';
import { fromByteArray } from 'base64-js';
import type { DownloadOptions } from 'expo-file-system';
import type { StoreApi } from 'zustand/vanilla';
import type { FileSystemModule, NativeDirectory, NativeFile } from '@/lib/device/files';
import type { Ports } from '@/lib/ports';

interface Disk {
  /** Which contents lie at which path. It answers at once, as a phone's disk does. */
  index: StoreApi<{ files: Record<string, { contentId: string; size: number }> }>;
  contents: {
    get(id: string): Promise<Uint8Array | undefined> | Uint8Array | undefined;
    set(id: string, bytes: Uint8Array<ArrayBuffer>): unknown;
    delete(id: string): unknown;
  };
  fetch(url: string, options: DownloadOptions): Promise<ArrayBuffer>;
}

/** expo-file-system, with Android's way of destroying the target of a download that fails. */
export function createFileSystemModule({
  index,
  contents,
  fetch,
}: Disk): FileSystemModule<NativeFile> {
  const all = () => index.getState().files;

  function take(uri: string) {
    const { [uri]: entry, ...files } = all();
    if (!entry) throw new Error(`No file at ${uri}`);
    index.setState({ files });
    return entry;
  }

  class Directory implements NativeDirectory {
    readonly uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    private get paths() {
      return Object.keys(all()).filter(
        (path) => path === this.uri || path.startsWith(`${this.uri}/`),
      );
    }
    get exists() {
      return this.paths.length > 0;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`Nothing at ${this.uri}`);
      for (const path of this.paths) contents.delete(take(path).contentId);
    }
  }

  class File extends Directory implements NativeFile {
    static async downloadFileAsync(url: string, target: NativeFile, options: DownloadOptions) {
      if (target.exists) target.delete();
      const bytes = new Uint8Array(await fetch(url, options));
      const entry = { contentId: crypto.randomUUID(), size: bytes.length };
      await contents.set(entry.contentId, bytes);
      index.setState({ files: { ...all(), [target.uri]: entry } });
    }
    get size() {
      return all()[this.uri]?.size ?? 0;
    }
    async base64() {
      const bytes = this.uri.startsWith('blob:')
        ? new Uint8Array(await (await globalThis.fetch(this.uri)).arrayBuffer())
        : await contents.get(all()[this.uri]?.contentId ?? '');
      if (!bytes) throw new Error(`No file at ${this.uri}`);
      return fromByteArray(bytes);
    }
    rename(name: string) {
      const entry = take(this.uri);
      index.setState({ files: { ...all(), [this.uri.replace(/[^/]+$/, name)]: entry } });
    }
  }

  return { File, Directory, Paths: { document: { uri: 'document' }, cache: { uri: 'cache' } } };
}

/** Downloads through the same transport as the app's requests, so that airplane mode stops both. */
export const downloadsThrough =
  (server: Ports['server']): Disk['fetch'] =>
  async (url, { headers, signal, onProgress }) => {
    const { data } = await create(server).get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ loaded, total = -1 }) =>
        onProgress?.({ bytesWritten: loaded, totalBytes: total }),
    });
    return data;
  };

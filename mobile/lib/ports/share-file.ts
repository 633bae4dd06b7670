export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Opens the system's share sheet for `file`. */
export type ShareFile = (file: SharedFile) => Promise<void>;

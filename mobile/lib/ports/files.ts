export interface Transfer {
  uri: string;
  headers: Record<string, string>;
  /** A download of any other size, such as a captive portal's page, fails. */
  sizeBytes: number;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Downloaded files, by name. iOS moves the app's folder at each update, so no full path is kept. */
export interface Files {
  /** Leaves the whole file under its name, or changes nothing. */
  download(name: string, transfer: Transfer): Promise<void>;
  readBase64(name: string): Promise<string>;
  /** Reads a file that a picker returned. */
  readPickedBase64(uri: string): Promise<string>;
  remove(name: string): void;
  /** Removes every download, the copies that the pickers made, and the shared files. */
  clear(): void;
}

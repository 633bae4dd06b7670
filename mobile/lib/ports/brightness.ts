export interface Brightness {
  raise(): Promise<void>;
  /** Does nothing unless the brightness was raised. */
  restore(): Promise<void>;
}

export interface BackgroundTask {
  /** An entry point calls this as it loads, since the system may start the app for the task alone. */
  define(work: () => Promise<void>): void;
  setScheduled(scheduled: boolean): Promise<void>;
}

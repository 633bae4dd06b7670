export type FindDirection = 'next' | 'previous';

/** A message from the app to the viewer page. A file arrives as base64 parts, then `open`. */
export type ViewerCommand =
  | { type: 'part'; base64: string }
  | { type: 'open'; background: string; page: number }
  | { type: 'find'; query: string; direction?: FindDirection }
  | { type: 'zoom'; factor: number }
  | { type: 'fitWidth' }
  | { type: 'goToPage'; page: number };

/** A message from the viewer page to the app. It holds only the fields that changed. */
export interface ViewerState {
  /** `failed` means that the file is unreadable; `unsupported`, that the page itself cannot run. */
  phase?: 'waiting' | 'shown' | 'failed' | 'unsupported';
  page?: number;
  pageCount?: number;
  hasText?: boolean;
  matches?: { current: number; total: number };
}

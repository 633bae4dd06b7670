/** What the app tells the viewer page. A file arrives as base64 parts, then `open`. */
export type ViewerCommand =
  | { type: 'part'; base64: string }
  | { type: 'open'; mime: string; ground: string }
  | { type: 'find'; query: string; step?: 'next' | 'previous' }
  | { type: 'zoom'; factor: number };

/** What the page tells the app. Each message holds only what changed. */
export interface ViewerState {
  phase?: 'waiting' | 'shown' | 'failed';
  page?: number;
  pages?: number;
  matches?: { current: number; total: number };
}

import type { ComponentType, Ref } from 'react';

export interface ViewerHandle {
  postMessage(message: string): void;
}

export interface ViewerProps {
  ref: Ref<ViewerHandle>;
  title: string;
  onMessage(message: string): void;
}

/** A web view that shows the bundled viewer page and passes messages both ways. */
export type DocumentViewer = ComponentType<ViewerProps>;

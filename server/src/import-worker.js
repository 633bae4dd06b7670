// The worker thread's entry when the server runs from source: a thread inherits no TypeScript
// loader. The release build bundles services/imports/worker.ts under this file's name.
import { register } from 'tsx/esm/api';

register();

export const { decode, previewFile, previewDraft, apply } =
  await import('./services/imports/worker.ts');

// The PDF thread's entry when the server runs from source. See import-worker.js.
import { register } from 'tsx/esm/api';

register();

export const { findPdfError } = await import('./services/media/pdf-worker.ts');

import { fileURLToPath } from 'node:url';

// This file and the built bundle both lie one folder below the workspace.
export const migrationsFolder = fileURLToPath(new URL('../drizzle', import.meta.url));

export const importWorkerUrl = new URL('import-worker.js', import.meta.url).href;
export const pdfWorkerUrl = new URL('pdf-worker.js', import.meta.url).href;
export const imageWorkerPath = fileURLToPath(new URL('image-worker.js', import.meta.url));

// The image process's entry when the server runs from source. See import-worker.js.
import { register } from 'tsx/esm/api';

register();

await import('./services/media/image-worker.ts');

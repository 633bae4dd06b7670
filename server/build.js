import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: {
    index: 'src/index.ts',
    admin: 'src/admin.ts',
    'import-worker': 'src/services/imports/worker.ts',
    'pdf-worker': 'src/services/media/pdf-worker.ts',
    'image-worker': 'src/services/media/image-worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The shared workspace is TypeScript, so it goes into the bundle.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@tanawub/')),
});

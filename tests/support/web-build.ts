import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const webBuild = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Exports the app for the browser. `REUSE_BUILD=1` keeps the last export. */
export default function buildForBrowser() {
  if (!process.env.REUSE_BUILD)
    execSync('npm run export -w dev', { stdio: ['ignore', 'ignore', 'inherit'] });
}

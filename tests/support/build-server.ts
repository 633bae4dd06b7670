import { execSync } from 'node:child_process';

/** Global setup: builds server/dist once, for the tests that run the release server. */
export default function buildServer() {
  execSync('npm run build', { stdio: 'pipe' });
}

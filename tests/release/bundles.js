// Fails if the exported release bundles hold anything from dev/ or tests/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const read = (file) => readFileSync(new URL(`../../${file}`, import.meta.url));
const { fileMetadata } = JSON.parse(read('mobile/dist/metadata.json'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const bytes = read(`mobile/dist/${bundle}`);
  const { sources } = JSON.parse(read(`mobile/dist/${bundle}.map`));

  assert(sources.some((source) => source.endsWith('app/root.tsx')));
  assert.deepEqual(
    sources.filter((source) => /^[./]*(dev|tests)\/|sql\.js|react-dom/.test(source)),
    [],
  );
  for (const { email, password } of JSON.parse(read('dev/logins.json')))
    assert(!bytes.includes(email) && !bytes.includes(password));
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    4,
    'three weights and one icon font',
  );
  console.log(`${platform}: ${(bytes.length / 1e6).toFixed(2)} MB, nothing from dev/`);
}

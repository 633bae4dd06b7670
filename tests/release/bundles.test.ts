// Requires `npm run export`.
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import logins from '../../dev/logins.json' with { type: 'json' };

const MAX_BUNDLE_BYTES = 5_900_000;

const readExportedFile = (file) => readFileSync(`mobile/dist/${file}`);

describe.for(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle, assets } = JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform];
  const bundleBytes = readExportedFile(bundle);

  test('contains no module of dev/ or tests/', () => {
    const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
    expect(sources).toContainEqual(expect.stringContaining('app/root.tsx'));
    expect(
      sources.filter((source) => /^[./]*(dev|tests)\/|sql\.js|react-dom/.test(source)),
    ).toEqual([]);
  });

  test('contains no test login', () => {
    const credentials = logins.flatMap(({ email, password }) => [email, password]);
    expect(credentials.filter((value) => bundleBytes.includes(value))).toEqual([]);
  });

  test('ships three font weights and one icon font', () => {
    expect(assets.filter((asset) => asset.ext === 'ttf')).toHaveLength(4);
  });

  test('is within its size budget', () => {
    expect(bundleBytes.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

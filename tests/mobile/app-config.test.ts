import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { locales } from '@tanawub/shared/fields';
import withHttp1 from '../../mobile/plugins/with-http1.cjs';

/** Returns the release config after all config plugins have run. */
function introspectConfig(apiUrl) {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: 'mobile',
    env: { ...process.env, API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = introspectConfig('https://api.example.org');
const { android, ios } = config._internal.modResults;
const promptKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('Android requests only the permissions that the app uses', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('Android backup is disabled', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares only the prompts that the app uses', () => {
  expect(promptKeys).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.for(locales)('every iOS prompt is translated for locale=%s', (locale) => {
  const translations = JSON.parse(readFileSync(`mobile/${config.locales[locale]}`, 'utf8'));
  expect(Object.keys(translations.ios).sort()).toEqual(promptKeys);
});

test('the base Info.plist has the French prompts, and no placeholder', () => {
  const translations = JSON.parse(readFileSync('mobile/locales/fr.json', 'utf8'));
  expect(ios.infoPlist).toMatchObject(translations.ios);
});

test('iOS adopts the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('Android limits OkHttp to HTTP/1.1 before React Native loads', async () => {
  const contents = execSync(
    'tar -xzOf node_modules/expo/template.tgz package/android/app/src/main/java/com/helloworld/MainApplication.kt',
  ).toString();
  const { modResults } = await withHttp1({}).mods.android.mainApplication({
    modResults: { contents },
    modRequest: {},
    mods: {},
  });
  expect(config.plugins).toContain('./plugins/with-http1.cjs');
  expect(modResults.contents).toMatch(/HTTP_1_1.*loadReactNative\(this\)/s);
});

test('iOS has the Apple sign-in entitlement and no other', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
});

test('iOS allows the background task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

test.for(['', 'http://api.example.org'])('API_URL="%s" fails the build', (apiUrl) => {
  expect(() => introspectConfig(apiUrl)).toThrow('Set API_URL to the https address of your server');
});

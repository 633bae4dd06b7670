import { apiCalls } from './browser-phone';
import { readReleaseFile, releasePhone } from './release-fixture';

/** Runs in the page, on the app's origin. */
async function writeStorage({ database, secrets, calendarDevice, files }) {
  const writeStore = (name, state) =>
    sessionStorage.setItem(name, JSON.stringify({ state, version: 0 }));
  sessionStorage.setItem('database', database);
  for (const [name, value] of Object.entries(secrets))
    sessionStorage.setItem(`secret:${name}`, value);
  writeStore('calendar', { device: calendarDevice });

  const cache = await caches.open('files');
  const fileIndex = {};
  for (const { path, contentId, bytes } of files) {
    fileIndex[path] = { contentId, size: bytes.length };
    await cache.put(`/${contentId}`, new Response(new Uint8Array(bytes)));
  }
  writeStore('disk', { files: fileIndex });
}

/** Gives `page` the storage and the clock of the phone that ran release 1.0, with no network. */
export async function restoreReleasePhone(page, serverUrl) {
  await page.goto(`${serverUrl}/privacy`);
  await page.evaluate(writeStorage, {
    ...releasePhone,
    database: readReleaseFile('phone.sqlite').toString('base64'),
    files: Object.entries(releasePhone.files).map(([path, contentId]) => ({
      path,
      contentId,
      bytes: [...readReleaseFile(`media/${contentId}`)],
    })),
  });
  await page.clock.setSystemTime(releasePhone.systemTime);
  await page.route(apiCalls, (route) => route.abort());
}

import { APP_VERSION_HEADER } from '@tanawub/shared/app-version';
import { SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@tanawub/shared/time';
import { apiCalls } from './browser-phone';

/** Answers every API request of `page` as the server does when it fails with `status`. */
export function failApiRequests(page, testServer, status, code) {
  return page.route(apiCalls, (route) =>
    route.fulfill({
      status,
      json: { code },
      headers: {
        [SERVER_TIME_HEADER]: String(testServer.context.clock().getTime()),
        [UTC_OFFSET_HEADER]: '0',
      },
    }),
  );
}

export function overrideAppVersion(page, version) {
  return page.route(apiCalls, (route) =>
    route.continue({ headers: { ...route.request().headers(), [APP_VERSION_HEADER]: version } }),
  );
}

/** Reloads `page` with a keychain whose reads fail, and returns a function that repairs it. */
export async function restartWithFailingKeychain(page) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('secret:') && !window.isKeychainRepaired) throw new Error('Locked');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  return () => page.evaluate(() => (window.isKeychainRepaired = true));
}

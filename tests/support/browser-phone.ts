import { catalog } from '@/lib/i18n/catalog';
import { PASSWORD } from './builders';

/** Matches the URLs of the API, as opposed to the app's own files. */
export const apiCalls = (address) => !/^\/($|_expo|assets|favicon|dev)/.test(address.pathname);

/** Runs in the page. */
function setVisibilityState(state) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** A browser tab at phone size, with the gestures that tests share. */
export async function openBrowserPhone(
  browser,
  url,
  { path = '/', locale = 'en', before = undefined, beside = undefined, ...options } = {},
) {
  const context =
    beside?.page.context() ??
    (await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale,
      ...options,
    }));
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs every API error and every request that a test cuts.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  await before?.(page);
  await page.goto(url + path);
  await page.getByRole('tablist').first().waitFor();

  const words = (key) => key.split('.').reduce((node, part) => node[part], catalog)[locale];
  const role = (kind) => (name) => page.getByRole(kind, { name }).last();
  const [button, tab, radio] = [role('button'), role('tab'), role('radio')];
  // Screens under the top one stay in the page, hidden from assistive technology.
  const inView = (locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  const field = (label) => inView(page.getByLabel(label, { exact: true }));

  return {
    page,
    errors,
    words,
    button,
    tab,
    radio,
    field,
    apiCalls,
    text: (content, exact = false) => inView(page.getByText(content, { exact })),
    all: (testId) => inView(page.getByTestId(testId)),
    tap: (name) => button(name).click(),
    back: () => page.getByRole('button', { name: words('common.back'), exact: true }).click(),

    async signIn({ email, password = PASSWORD }) {
      await tab(words('roster.title')).click();
      await button(words('account.signIn')).click();
      await field(words('account.email')).fill(email);
      await field(words('account.password')).fill(password);
      await page.keyboard.press('Enter');
      await field(words('account.password')).waitFor({ state: 'hidden' });
    },

    async openOfficerArea() {
      await button(words('settings.title')).click();
      await button(words('officer.title')).click();
    },

    async pick(name, file) {
      const chooser = page.waitForEvent('filechooser');
      await button(name).click();
      await (await chooser).setFiles(file);
    },

    /** The app's own files still load, as they would from a phone's storage. */
    async cutNetwork() {
      await page.route(apiCalls, (route) => route.abort());
      await page.evaluate(() => dispatchEvent(new Event('offline')));
    },

    /** Lets the server process the next request with `method`, then drops its response. */
    async dropNextResponse(method) {
      let isDropped = false;
      await page.route(apiCalls, async (route) => {
        if (isDropped || route.request().method() !== method) return route.continue();
        isDropped = true;
        await route.fetch();
        await route.abort();
      });
    },

    async restoreNetwork() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },

    /** Sends the app to the background and, if `visible`, brings it back to the foreground. */
    async setVisible(visible) {
      await page.evaluate(setVisibilityState, 'hidden');
      if (visible) await page.evaluate(setVisibilityState, 'visible');
    },

    /** The state of one of the stand-ins. */
    standIn: (name) => page.evaluate((key) => JSON.parse(sessionStorage.getItem(key))?.state, name),
  };
}

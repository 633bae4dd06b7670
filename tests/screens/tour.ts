import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import logins from '../../dev/logins.json' with { type: 'json' };
import { seedOnce } from '../../dev/seed';
import { test } from '../support/browser-test';

export const login = (role, index = 0) => logins.filter((entry) => entry.role === role)[index];

const looks = [
  ...[390, 320].flatMap((width) => [
    { locale: 'fr', colorScheme: 'light', width },
    { locale: 'ar', colorScheme: 'dark', width },
    { locale: 'en', colorScheme: 'light', width },
  ]),
  { locale: 'fr', colorScheme: 'dark', width: 390, textScale: 1.5 },
];

/** Runs in the page: what a phone's text size setting does. Icons and capped styles keep theirs. */
function scaleText(factor) {
  const texts = [
    ...document.querySelectorAll('[style*="IBMPlex"]:not([data-scaled], [aria-hidden] > *)'),
  ];
  for (const { style, dataset } of texts) {
    const capped =
      style.fontSize === '32px' || (style.fontSize === '11px' && style.textTransform === 'none');
    for (const size of ['fontSize', 'lineHeight'])
      style[size] &&= `${parseFloat(style[size]) * (capped ? 1.2 : factor)}px`;
    dataset.scaled = '';
  }
}

/** Runs in the page: targets under 44 points, text that leaves its box or the screen, and raw keys. */
function layoutFaults() {
  const shown = (selector) =>
    [
      ...document.querySelectorAll(
        `:is(${selector}):not([aria-hidden="true"], [aria-hidden="true"] *)`,
      ),
    ].filter((node) => node.checkVisibility());
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const getName = (node) => node.ariaLabel ?? node.textContent;
  // Seven days share the width of the narrowest phone.
  const narrowest = Math.min(43.5, (innerWidth - 48) / 7);

  const small = shown(
    'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]',
  ).filter((node) => node.offsetHeight < 43.5 || node.offsetWidth < narrowest);
  const texts = shown('div[dir=auto], h1, h2');
  const clipped = texts.filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (
      node.scrollWidth > node.clientWidth + 1 ||
      ((left < -1 || right > innerWidth + 1) && !scrollsSideways(node))
    );
  });
  const raw = texts.filter((node) =>
    /^[a-z]+\.[a-z]+[A-Z_]\w*$|{{|undefined|NaN/.test(node.textContent),
  );
  return Object.entries({ small, clipped, raw }).flatMap(([fault, nodes]) =>
    nodes.map((node) => `${fault}: ${getName(node)}`),
  );
}

/** Walks through part of the sample association in every look. `shot` checks a screen and saves it. */
export function tour(title, user, walk) {
  for (const { width, textScale, ...look } of looks) {
    const folder = [look.locale, look.colorScheme, width, textScale && 'large']
      .filter(Boolean)
      .join('-');

    test(`${title} @${folder}`, async ({ testServer, openPhone }) => {
      await seedOnce(testServer.context);
      await testServer.takeMail();
      const phone = await openPhone(user, {
        ...look,
        viewport: { width, height: width === 320 ? 640 : 844 },
      });
      const { page, words } = phone;

      async function shot(name) {
        await expect(page.getByRole('progressbar', { name: words('common.loading') })).toHaveCount(
          0,
        );
        await page.waitForTimeout(350);
        if (textScale)
          await page.evaluate(scaleText, textScale).then(() => page.waitForTimeout(200));
        await page.screenshot({ path: `screenshots/${folder}/${name}.png` });
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .exclude('[aria-hidden="true"]')
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(-160)}`);
        expect.soft([...serious, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
      }

      const press = (key) => phone.tap(words(key));
      const open = (key) => phone.tab(words(key)).click();
      const openTab = (other) => openPhone(other, { locale: look.locale, beside: phone });
      await walk({ ...phone, openTab, testServer, shot, press, open });
    });
  }
}

import { expect } from '@playwright/test';
import { cover } from '../../dev/seed/drawings';
import { test } from '../support/browser-test';
import { imageKey, publishNews } from '../support/publishing';

test('a guest is asked to sign in for the roster, and reads news, offline too @check-01', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  await publishNews(officer, { body: { fr: 'Onze heures de **repos**.' } });
  const { tab, tap, text, page, cutNetwork } = await openPhone();
  await tab('Roster').click();
  await expect(text('Sign in to see your shifts')).toBeVisible();
  await tab('Home').click();
  await expect(text('Rest after duty')).toBeVisible();

  await cutNetwork();
  await page.reload();
  await tap('Rest after duty');
  await expect(text('Onze heures de repos.')).toBeVisible();
});

test('in Arabic, Home runs right to left with Arabic titles @check-11', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  await publishNews(officer, { title: { fr: 'En français seulement' } });
  await publishNews(officer, { title: { en: 'Rest after duty', ar: 'الراحة بعد المناوبة' } });
  const { tap, radio, tab, text } = await openPhone();
  await tap('Settings');
  await radio('العربية').click();
  await tap('رجوع');

  await expect(text('الراحة بعد المناوبة')).toHaveCSS('direction', 'rtl');
  await expect(text('En français seulement')).toHaveCSS('direction', 'ltr');
  const [home, card] = await Promise.all(
    ['الرئيسية', 'البطاقة'].map((name) => tab(name).boundingBox()),
  );
  expect(home.x).toBeGreaterThan(card.x);
});

test('Markdown loads no image, runs no markup and links only to the web, mail and phone', async ({
  testServer,
  groupFixture: { officer },
  openPhone,
}) => {
  await publishNews(officer, {
    body: {
      en: `![x](${testServer.url}/pixel.png) <b>raw</b> [bad](sms:123) [good](${testServer.url}/health)`,
    },
  });
  const { tap, text, page } = await openPhone();
  await tap('Rest after duty');
  await expect(text('<b>raw</b> [bad](sms:123)')).toBeVisible();
  expect(
    await page.evaluate(() =>
      performance.getEntriesByType('resource').filter(({ name }) => name.includes('pixel')),
    ),
  ).toEqual([]);
  const popup = page.context().waitForEvent('page');
  await text('good').click();
  await expect(await popup).toHaveURL(`${testServer.url}/health`);
});

test('the feed pages through thumbnails', async ({ groupFixture: { officer }, openPhone }) => {
  const imageKeys = [await imageKey(officer)];
  for (let number = 1; number <= 70; number++)
    await publishNews(officer, { title: { en: `Story ${number}` }, imageKeys });
  const sizes = new Set();
  const { page, text } = await openPhone(undefined, {
    before: (blank) =>
      blank.on('request', (request) => sizes.add(new URL(request.url()).searchParams.get('size'))),
  });
  await text('Story 70').hover();
  await expect
    .poll(() => page.mouse.wheel(0, 3000).then(() => text('Story 1', true).count()), {
      intervals: [200],
    })
    .toBe(1);
  expect(sizes).toEqual(new Set([null, 'medium', 'thumb']));
});

test('an officer previews, publishes, edits and removes an album; readers swipe and zoom', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  const { openOfficerArea, tap, field, radio, pick, text, page } = await openPhone(officer);
  await openOfficerArea();
  await tap('Gallery');
  await expect(text('No news yet.')).toBeVisible();
  await tap('Add');
  await tap('Publish');
  await expect(text('Write this in at least one language')).toBeVisible();
  await field('Title').fill('Welcome day');
  await radio('Français').click();
  await field('Title').fill('Journée d’accueil');
  await pick(
    'Add an image',
    await Promise.all(
      [0, 1].map(async (number) => ({
        name: `${number}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await cover(number),
      })),
    ),
  );
  await expect(page.getByRole('button', { name: 'Remove this image' })).toHaveCount(2);
  await tap('Preview');
  await expect(page.getByRole('dialog')).toContainText(/2 photos.*Journée d’accueil/);
  await tap('Close');
  await tap('Publish');
  await expect(text('Published')).toBeVisible();

  const reader = await openPhone(undefined, { locale: 'fr' });
  await reader.tab('Galerie').click();
  await reader.tap('Journée d’accueil');
  await reader.tap('Photo 1 sur 2');
  await reader.all('photos').locator('img').first().waitFor();
  await reader.page.mouse.move(350, 400);
  await reader.page.mouse.down();
  await reader.page.mouse.move(40, 400, { steps: 8 });
  await reader.page.mouse.up();
  await expect(reader.text('Photo 2 sur 2')).toBeVisible();
  await expect(async () => {
    await reader.page.mouse.dblclick(195, 400, { delay: 30 });
    await expect
      .poll(async () => (await reader.all('photos').locator('img').last().boundingBox()).width, {
        timeout: 2000,
      })
      .toBeGreaterThan(700);
  }).toPass();

  await tap('Welcome day');
  await field('Title').fill('Open day');
  await tap('Save');
  await tap('Open day');
  await tap(/^Remove$/);
  await tap(/^Remove$/);
  await expect(text('No news yet.')).toBeVisible();
});

test('an officer names the association, and a guest reads about it', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  const { openOfficerArea, tap, back, field, text } = await openPhone(officer);
  await openOfficerArea();
  await tap('About');
  await field('Name of the association').fill('Residents United');
  await back();
  await tap('Go back');
  await tap('Save');
  await expect(text('Saved')).toBeVisible();

  const guest = await openPhone();
  await guest.tab('Community').click();
  await expect(guest.tab('Documents')).toBeHidden();
  await guest.tab('About').click();
  await expect(guest.text('Residents United')).toBeVisible();
});

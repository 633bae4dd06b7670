import { expect } from '@playwright/test';
import sharp from 'sharp';
import { test as base } from '../support/browser-test';
import { createPlainImage } from '../support/publishing';

async function createImageFile(colour, format = 'jpeg') {
  const buffer = await createPlainImage(2400, 1600, colour).toFormat(format).toBuffer();
  return { name: `image.${format}`, mimeType: `image/${format}`, buffer };
}

async function readBrightness(user, mediaKey) {
  const { channels } = await sharp((await user.get(`/media/${mediaKey}`)).body).stats();
  return Math.round(channels[0].mean);
}

/** Suspends image conversion in `page`, and returns the function that resumes it. */
async function pauseConversion(page) {
  await page.evaluate(() => {
    const { promise, resolve } = Promise.withResolvers();
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      promise.then(() => toBlob.apply(this, args));
    };
    window.resumeConversion = resolve;
  });
  return () => page.evaluate(() => window.resumeConversion());
}

const test = base.extend({
  /** An officer's phone on a new album that has a title. */
  async albumPhone({ groupFixture: { officer }, openPhone }, provide) {
    const phone = await openPhone(officer);
    await phone.openOfficerArea();
    await phone.tap('Gallery');
    await phone.tap('Add');
    await phone.field('Title').fill('Welcome day');

    async function readPublishedBrightnesses() {
      await expect(phone.text('Published', true)).toBeVisible();
      const [{ imageKeys }] = (await officer.get('/news')).body.news;
      return Promise.all(imageKeys.map((key) => readBrightness(officer, key)));
    }
    await provide({ ...phone, readPublishedBrightnesses });
  },
});

test('Publish waits for two batches of photos, which show as placeholders', async ({
  albumPhone: { pick, tap, page, readPublishedBrightnesses },
}) => {
  const resumeConversion = await pauseConversion(page);
  await pick('Add an image', Array(5).fill(await createImageFile('black')));
  await pick('Add an image', Array(3).fill(await createImageFile('white')));
  await expect(page.getByRole('progressbar', { name: 'Preparing the images' })).toHaveCount(8);
  await tap('Publish');
  await resumeConversion();
  expect(await readPublishedBrightnesses()).toEqual([0, 0, 0, 0, 0, 255, 255, 255]);
});

test('a transparent PNG is published on white', async ({ albumPhone }) => {
  await albumPhone.pick('Add an image', await createImageFile('#00000000', 'png'));
  await albumPhone.tap('Publish');
  expect(await albumPhone.readPublishedBrightnesses()).toEqual([255]);
});

test('adding an image clears "needs at least one image"', async ({
  albumPhone: { pick, tap, text, page },
}) => {
  await tap('Publish');
  await expect(text('An album needs at least one image')).toBeVisible();
  await pick('Add an image', await createImageFile('black'));
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a picked image that cannot be read is reported', async ({ albumPhone: { pick, text } }) => {
  await pick('Add an image', { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no') });
  await expect(text('An image could not be opened')).toBeVisible();
});

test('a failure of the picker is reported', async ({ albumPhone: { pick, text } }) => {
  await pick('Add an image', { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('no') });
  await expect(text('An image could not be opened')).toBeVisible();
});

test('a card request sends the photo that was picked last', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const { tab, pick, field, tap, text, page } = await openPhone(amina);
  await tab('Card').click();
  await field('Member number').fill('26-04817');
  await pick('Choose a photo', await createImageFile('black'));
  await text('Change', true).waitFor();
  const resumeConversion = await pauseConversion(page);
  await pick('Change', await createImageFile('white'));
  await tap('Request card');
  await resumeConversion();

  await expect(text('Awaiting approval')).toBeVisible();
  const [{ photoKey }] = (await officer.get('/cards')).body.cards;
  expect(await readBrightness(officer, photoKey)).toBe(255);
});

import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { booklet } from '../../dev/seed/pdf';
import { test as base } from '../support/browser-test';
import { printArabicList, printPdf } from '../support/printed-pdf';
import { fileKey, publishDocument } from '../support/publishing';

const createEdition = (heading) => booklet('Pharmacy', [{ heading, rows: [] }]);
const toPdfFile = (buffer) => ({ name: 'list.pdf', mimeType: 'application/pdf', buffer });
const getViewer = (phone) => phone.page.frameLocator('iframe');
const installClock = (page) => page.clock.install();

async function replaceFile(officer, document, heading) {
  const changes = { fileKey: await fileKey(officer, await createEdition(heading)) };
  return (await officer.put(`/documents/${document.id}`, { ...document, ...changes })).body;
}

const test = base.extend({
  /** Publishes `file`, by default the sample medicines list, and opens it on a member's phone. */
  async openDocument({ groupFixture: { group, amina, officer }, openPhone }, provide) {
    await provide(async (file?, options?) => {
      await publishDocument(officer, [group], file);
      const phone = await openPhone(amina, options);
      await phone.tab('Community').click();
      await phone.tap('Medicines list');
      return phone;
    });
  },

  /** An officer's phone on the form of the published medicines list. */
  async formPhone({ groupFixture: { group, officer }, openPhone }, provide) {
    const document = await publishDocument(officer, [group]);
    const phone = await openPhone(officer);
    await phone.openOfficerArea();
    await phone.tap('Documents');
    await phone.tap('Medicines list');
    await phone.field('Folder').waitFor();
    await provide({ ...phone, document });
  },
});

test('search finds each Arabic word and phrase of a PDF printed from Chromium', async ({
  browser,
  openDocument,
}) => {
  const phone = await openDocument(await printArabicList(browser, 486));
  const search = phone.field('Search the document');
  for (const query of ['باراسيتامول', 'باراسيتامول 500 ملغ', 'علاج الالم والحمى']) {
    await search.fill('oestradiol');
    await expect(phone.text(/1 \/ 1\b/)).toBeVisible();
    await search.fill(query);
    await expect(phone.text('1 / 486')).toBeVisible();
  }
  const highlighted = await getViewer(phone).locator('.highlight.selected').allTextContents();
  expect(highlighted.join('').normalize('NFKC')).toMatch(/^علاج الألم/);
});

test('search works where a ReadableStream is not async iterable, as in WebKit', async ({
  openDocument,
}) => {
  const removeIterator = () => {
    delete ReadableStream.prototype[Symbol.asyncIterator];
    delete ReadableStream.prototype.values;
  };
  const phone = await openDocument(undefined, {
    before: (page) => page.addInitScript(removeIterator),
  });
  await phone.field('Search the document').fill('naloxone');
  await expect(getViewer(phone).locator('.highlight.selected')).toHaveText('Naloxone');
  const body = getViewer(phone).locator('body');
  expect(await body.evaluate(() => 'values' in ReadableStream.prototype)).toBe(false);
});

test('a PDF with no text says that it cannot be searched', async ({ browser, openDocument }) => {
  const { text, field } = await openDocument(await printPdf(browser, '<hr>'));
  await expect(text('This PDF has no text, so it cannot be searched.')).toBeVisible();
  await expect(field('Search the document')).toBeHidden();
});

test('the reader goes to a page, and reopens there after a restart', async ({ openDocument }) => {
  const phone = await openDocument();
  const { tap, tab, text, field, page } = phone;
  await tap('Go to page');
  await field('Page number').fill('17');
  await tap('Show the page');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 16');
  await field('Page number').fill('12');
  await tap('Show the page');
  await expect(text('Page 12 of 16')).toBeVisible();

  await phone.back();
  await page.reload();
  await tab('Community').click();
  await tap('Medicines list');
  await expect(getViewer(phone).getByText('Furosémide')).toBeInViewport();
  await expect(text('Page 12 of 16')).toBeVisible();
});

test('Fit to width undoes a zoom', async ({ openDocument }) => {
  const phone = await openDocument();
  const getPageWidth = async () =>
    (await getViewer(phone).locator('.page').first().boundingBox()).width;
  await phone.text('Page 1 of 16').waitFor();
  const fittedWidth = await getPageWidth();
  await phone.tap('Zoom in');
  await expect.poll(getPageWidth).toBeGreaterThan(500);
  await phone.tap('Fit to width');
  await expect.poll(getPageWidth).toBe(fittedWidth);
});

test('a web view that cannot run the reader says what to update', async ({ openDocument }) => {
  const { text, errors } = await openDocument(undefined, {
    before: (page) => page.addInitScript(() => window !== top && delete window.DOMMatrix),
  });
  await expect(text('Android System WebView')).toBeVisible();
  expect(errors.splice(0)).toEqual(['DOMMatrix is not defined']);
});

test('a tap on a document that was just replaced opens the new file', async ({
  groupFixture: { group, amina, officer },
  openPhone,
}) => {
  const document = await publishDocument(officer, [group]);
  const phone = await openPhone(amina, { before: (page) => page.route('**/changes?*', () => {}) });
  await phone.tab('Community').click();
  await phone.text('Not downloaded').waitFor();
  await replaceFile(officer, document, 'Second edition');
  await phone.tap('Medicines list');
  await expect(getViewer(phone).getByText('Second edition')).toBeVisible();
});

test('a stalled download fails, and Retry completes it', async ({ openDocument }) => {
  let mediaRequest;
  const phone = await openDocument(undefined, {
    async before(page) {
      await installClock(page);
      await page.route('**/media/*', () => {}, { times: 1 });
      mediaRequest = page.waitForRequest('**/media/*', { timeout: 0 });
    },
  });
  await mediaRequest;
  await phone.page.clock.fastForward(31_000);
  await expect(phone.text('The download did not finish.')).toBeVisible();
  await phone.tap('Retry');
  await expect(getViewer(phone).getByText('Paracétamol')).toBeVisible();
});

test('a password-protected replacement is refused with its cause', async ({
  groupFixture: { amina },
  formPhone: { pick, tap, text, document },
}) => {
  const pdf = readFileSync(new URL('../fixtures/pdf/user-password.pdf', import.meta.url));
  await pick('Current file', toPdfFile(pdf));
  await tap('Save');
  await expect(text('This PDF needs a password')).toBeVisible();
  expect((await amina.get('/documents')).body.documents).toEqual([document]);
});

test('Save is disabled until the picker has returned the file', async ({
  formPhone: { tap, button, page },
}) => {
  const chooser = page.waitForEvent('filechooser');
  await tap('Current file');
  await expect(button('Save')).toBeDisabled();
  await (await chooser).setFiles(toPdfFile(await createEdition('Second edition')));
  await expect(button('Save')).toBeEnabled();
});

test('Preview shows the published file, then a picked one', async ({ formPhone }) => {
  const { pick, tap } = formPhone;
  await tap('Preview');
  await expect(getViewer(formPhone).getByText('Paracétamol')).toBeVisible();
  await tap('Close');
  await pick('Current file', toPdfFile(await createEdition('Second edition')));
  await formPhone.text('list.pdf').waitFor();
  await tap('Preview');
  await expect(getViewer(formPhone).getByText('Second edition')).toBeVisible();
});

test('a new folder saved after another officer’s new file keeps both', async ({
  groupFixture: { officer },
  formPhone: { field, tap, text, document },
}) => {
  await field('Folder').fill('Pharmacy');
  const replaced = await replaceFile(officer, document, 'Second edition');
  await tap('Save');
  await expect(text('this was edited after you opened it')).toBeVisible();
  await expect(text('Current file, version 2')).toBeVisible();
  await tap('Save');
  await expect(text('Saved', true)).toBeVisible();
  expect((await officer.get(`/documents/${document.id}`)).body).toMatchObject({
    folder: 'Pharmacy',
    fileKey: replaced.fileKey,
  });
});

import { expect } from '@playwright/test';
import { test as base } from '../support/browser-test';
import { publishNews } from '../support/publishing';

/** Runs in the page: returns the left edge of each of `fragments` in the text of `element`. */
function measureFragments(element, fragments) {
  const textNode = element.firstChild;
  return fragments.map((fragment) => {
    const range = new Range();
    range.setStart(textNode, textNode.data.indexOf(fragment));
    range.setEnd(textNode, range.startOffset + fragment.length);
    return range.getBoundingClientRect().left;
  });
}

async function expectLeftToRight(locator, fragments) {
  const edges = await locator.evaluate(measureFragments, fragments);
  expect(edges).toEqual(edges.toSorted((left, right) => left - right));
}

const test = base.extend({
  /** Publishes a news item with `fields`, and opens it as `user`, by default a guest. */
  async openArticle({ groupFixture: { officer }, openPhone }, provide) {
    await provide(async (fields, user?) => {
      const item = await publishNews(officer, fields);
      const phone = await openPhone(user);
      await phone.tab('Home').click();
      await phone.tab(phone.words(`news.${item.kind}Tab`)).click();
      await phone.all('news-item').click();
      return { ...phone, item };
    });
  },

  /** Publishes a news item with `fields`, and opens its form. */
  async openForm({ groupFixture: { officer }, openPhone }, provide) {
    await provide(async (fields = {}) => {
      const item = await publishNews(officer, fields);
      const phone = await openPhone(officer);
      await phone.openOfficerArea();
      await phone.tap(phone.words(`news.${item.kind}Tab`));
      await phone.all('news-item').click();
      await phone.field('Title').waitFor();
      return { ...phone, item };
    });
  },
});

test('a dose is shown as typed', async ({ openArticle }) => {
  const dose = '1g*3/j pendant 7 j, puis 500mg*2/j';
  const { text } = await openArticle({ body: { fr: dose } });
  await expect(text(dose)).toBeVisible();
});

test('Arabic that starts with a Latin word runs right to left', async ({ openArticle }) => {
  const { text } = await openArticle({
    title: { ar: 'CHU Ibn Rochd: إضراب' },
    body: { ar: 'ECG للأطباء المقيمين' },
  });
  await expectLeftToRight(text('إضراب'), ['إضراب', 'CHU']);
  await expectLeftToRight(text('للأطباء'), ['للأطباء', 'ECG']);
});

test('an Arabic place keeps its word order in an English app', async ({ openArticle }) => {
  const { text } = await openArticle({ kind: 'event', place: 'CHU ابن رشد' });
  await expectLeftToRight(text('ابن رشد'), ['رشد', 'CHU']);
});

test('a phone number inside Arabic keeps its order', async ({ openArticle }) => {
  const { text } = await openArticle({ body: { ar: 'اتصل بالرقم 06 61 23 45 67 مساء' } });
  await expectLeftToRight(text('بالرقم'), ['مساء', '06', '61', '23', '45', '67', 'اتصل']);
});

test('a long URL wraps within the screen', async ({ openArticle }) => {
  const { text } = await openArticle({ body: { en: `https://example.org/${'a1'.repeat(80)}` } });
  const { x, width } = await text('example.org').boundingBox();
  expect(x + width).toBeLessThanOrEqual(390);
});

test('an open article follows an edit, then a removal', async ({
  groupFixture: { amina, officer },
  openArticle,
}) => {
  const { text, item } = await openArticle({ body: { en: 'Room 3' } }, amina);
  await text('Room 3').waitFor();
  await officer.put(`/news/${item.id}`, { ...item, body: { en: 'Room 7' } }).expect(200);
  await expect(text('Room 7')).toBeVisible();
  await officer.delete(`/news/${item.id}`).expect(204);
  await expect(text('This is no longer published.')).toBeVisible();
});

test('an open About follows an edit', async ({ groupFixture: { amina, officer }, openPhone }) => {
  await officer.put('/association', { name: { en: 'Residents' } }).expect(200);
  const { tab, text } = await openPhone(amina);
  await tab('Community').click();
  await tab('About').click();
  await text('Residents', true).waitFor();
  await officer.put('/association', { name: { en: 'Residents United' } }).expect(200);
  await expect(text('Residents United')).toBeVisible();
});

test('a form opens on a language that the item is written in', async ({ openForm }) => {
  const { field } = await openForm({ title: { ar: 'بيان المكتب' } });
  await expect(field('Title')).toHaveValue('بيان المكتب');
});

test('a stale save keeps what was typed and the other officer’s text', async ({
  groupFixture: { officer },
  openForm,
}) => {
  const { field, tap, text, item } = await openForm();
  await field('Title').fill('Rest after nights');
  await officer.put(`/news/${item.id}`, { ...item, body: { en: 'Eleven hours' } }).expect(200);
  await tap('Save');
  await expect(text('this was edited after you opened it')).toBeVisible();
  await expect(field('Title')).toHaveValue('Rest after nights');
  await expect(field('Text')).toHaveValue('Eleven hours');
});

test('an item removed during an edit can be published again', async ({
  groupFixture: { officer },
  openForm,
}) => {
  const { field, tap, text, all, item } = await openForm();
  await field('Title').fill('Rest after nights');
  await officer.delete(`/news/${item.id}`).expect(204);
  await tap('Save');
  await expect(text('This was removed after you opened it')).toBeVisible();
  await tap('Publish');
  await expect(all('news-item')).toContainText('Rest after nights');
});

test('the feed shows an event’s own date and place', async ({ openForm }) => {
  const { field, tap, radio, all } = await openForm({ kind: 'event' });
  await tap('Date');
  await tap('Next month');
  await radio('14 March').click();
  await field('Location').fill('Palais des congrès');
  await tap('Save');
  await expect(all('news-item')).toContainText(/14 March 2027.*Palais des congrès/);
  await expect(all('news-item')).not.toContainText('10 Feb');
});

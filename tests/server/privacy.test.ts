import { expect } from 'vitest';
import { test } from '../support/server-test';

test.for([
  ['en', 'No data is sold'],
  ['fr', 'Aucune donnée n’est vendue'],
  ['ar', 'لا تُباع أي بيانات'],
])('the page is served for lang=%s', async ([lang, expectedText], { testServer }) => {
  expect((await testServer.guest.get(`/privacy?lang=${lang}`)).text).toContain(expectedText);
});

test('the language defaults to the Accept-Language header', async ({ testServer }) => {
  const { text } = await testServer.guest.get('/privacy').set('Accept-Language', 'ar-MA, fr;q=0.5');
  expect(text).toContain('<html lang="ar" dir="rtl">');
});

test('the association’s name is escaped', async ({ testServer, groupFixture: { officer } }) => {
  await officer.put('/association', { name: { fr: '<b>R&D</b>' } }).expect(200);
  expect((await testServer.guest.get('/privacy')).text).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
});

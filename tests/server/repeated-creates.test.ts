// After a lost response, the user can edit the form and submit it again with the same id.
import { expect } from 'vitest';
import { routes } from '../support/routes';
import { createRouteFixture, prepareRequest, sendRequest } from '../support/routes/fixture';
import { outcome, sharedServerTest as test } from '../support/server-test';

async function sendTwice(testServer, routeName, changedFields) {
  const route = routes.find(({ name }) => name === routeName);
  const request = await prepareRequest(route, await createRouteFixture(testServer));
  await sendRequest(testServer.url, request).expect(201);
  return sendRequest(testServer.url, { ...request, body: { ...request.body, ...changedFields } });
}

test.for([
  ['POST /groups', { service: 'Neurology' }],
  ['POST /members', { fullName: 'Corrected Name' }],
  ['POST /shifts', { date: '2045-03-15' }],
  ['POST /news', { title: { fr: 'Titre corrigé' } }],
  ['POST /documents', { title: 'Corrected title' }],
  ['POST /activities', { capacity: 9 }],
])('%s stores the changed values', async ([routeName, changedFields], { testServer }) => {
  expect((await sendTwice(testServer, routeName, changedFields)).body).toMatchObject(changedFields);
});

test.for([
  ['POST /swaps', { message: 'Another message' }],
  ['POST /cards', { memberNumber: '26-99999' }],
])('%s refuses changed values', async ([routeName, changedFields], { testServer }) => {
  expect(outcome(await sendTwice(testServer, routeName, changedFields))).toBe('409 already_sent');
});

test('POST /shifts refuses changed values once the shift has been changed', async ({
  testServer,
}) => {
  const route = routes.find(({ name }) => name === 'POST /shifts');
  const request = await prepareRequest(route, await createRouteFixture(testServer));
  const sendWithDate = (date) =>
    sendRequest(testServer.url, { ...request, body: { ...request.body, date } });
  await sendWithDate('2045-03-14').expect(201);
  await sendWithDate('2045-03-15').expect(201);
  expect(outcome(await sendWithDate('2045-03-16'))).toBe('409 already_sent');
});

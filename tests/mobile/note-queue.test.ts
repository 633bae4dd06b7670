import { expect } from 'vitest';
import { NOTE_MAX } from '@tanawub/shared/roster';
import { networks, nodePhone } from '../support/node-phone';
import { test } from '../support/server-test';

const TOO_LONG = 'x'.repeat(NOTE_MAX + 1);

const getServerTexts = async (user) =>
  (await user.get('/notes')).body.notes.map(({ text }) => text);

test('a rejected note is kept, and not sent again after a restart', async ({
  testServer,
  groupFixture: { amina, aminaShift },
}) => {
  const phone = nodePhone(testServer.url);
  const app = await phone.start(amina);
  let putCount = 0;
  phone.network = (request, send) => {
    if (request.method === 'put') putCount++;
    return send(request);
  };
  app.notes.edit(aminaShift.id, TOO_LONG);
  await app.notes.flush();
  const { notes } = await phone.start();
  await notes.flush();

  expect(putCount).toBe(1);
  expect(notes.store.getState()[aminaShift.id]).toMatchObject({ text: TOO_LONG, isRejected: true });
});

test('an edit after a rejection is sent', async ({
  testServer,
  groupFixture: { amina, aminaShift },
}) => {
  const { notes } = await nodePhone(testServer.url).start(amina);
  notes.edit(aminaShift.id, TOO_LONG);
  await notes.flush();
  notes.edit(aminaShift.id, 'Short');
  await notes.flush();

  expect(await getServerTexts(amina)).toEqual(['Short']);
});

test('an edit queued behind a text that gets rejected is sent', async ({
  testServer,
  groupFixture: { amina, aminaShift },
}) => {
  const phone = nodePhone(testServer.url);
  const { notes } = await phone.start(amina);
  phone.network = networks.cut;
  notes.edit(aminaShift.id, TOO_LONG);
  await notes.flush();
  notes.edit(aminaShift.id, 'Short');
  phone.network = networks.good;
  await notes.flush();

  expect(await getServerTexts(amina)).toEqual(['Short']);
});

test('a new phone learns the day of a note whose shift was cancelled', async ({
  testServer,
  groupFixture: { amina, aminaShift, officer },
}) => {
  await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Locker 12' });
  await officer.delete(`/shifts/${aminaShift.id}`);
  const { notes } = await nodePhone(testServer.url).start(amina);
  await notes.pull();

  expect(notes.store.getState()[aminaShift.id]).toMatchObject({
    text: 'Locker 12',
    shift: { date: aminaShift.date, cancelled: true },
  });
});

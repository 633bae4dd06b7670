import { describe, expect } from 'vitest';
import { fileKey, publishActivity, publishDocument, publishNews } from '../support/publishing';
import { outcome, sharedServerTest as test } from '../support/server-test';

const withPath = (collection, item) => ({ item, path: `/${collection}/${item.id}` });

/** For each kind of record: how to create it, and two different edits of it. */
const kinds = {
  news: async (officer) => ({
    ...withPath('news', await publishNews(officer)),
    edits: [{ body: { en: 'First' } }, { title: { en: 'Second' } }],
  }),
  activity: async (officer) => ({
    ...withPath('activities', await publishActivity(officer)),
    edits: [{ date: '2027-03-14' }, { capacity: 30 }],
  }),
  document: async (officer, group) => ({
    ...withPath('documents', await publishDocument(officer, [group])),
    edits: [{ fileKey: await fileKey(officer) }, { folder: 'Pharmacy' }],
  }),
  association: async (officer) => ({
    item: (await officer.put('/association', { name: { en: 'Residents' } })).body,
    path: '/association',
    edits: [{ phone: '05 22 48 20 20' }, { address: 'Rabat' }],
  }),
};

describe.for(Object.keys(kinds))('after an edit of one %s', (kind) => {
  async function applyFirstEdit(testServer) {
    const officer = await testServer.officer();
    const { item, path, edits } = await kinds[kind](officer, await testServer.group());
    const save = (changes) => officer.put(path, { ...item, ...changes });
    const { body: savedItem } = await save(edits[0]).expect(200);
    return { edits, save, savedItem, read: async () => (await officer.get(path)).body };
  }

  test('a save of the older version is refused and changes nothing', async ({ testServer }) => {
    const { edits, save, savedItem, read } = await applyFirstEdit(testServer);
    expect(outcome(await save(edits[1]))).toBe('409 item_changed');
    expect(await read()).toEqual(savedItem);
  });

  test('a retry of that edit succeeds', async ({ testServer }) => {
    const { edits, save, savedItem } = await applyFirstEdit(testServer);
    await save(edits[0]).expect(200, savedItem);
  });

  test('a save without a version overwrites it', async ({ testServer }) => {
    const { edits, save } = await applyFirstEdit(testServer);
    expect((await save({ ...edits[1], version: undefined })).body).toMatchObject(edits[1]);
  });
});

test.for(Object.keys(kinds))(
  'of two concurrent edits of one %s, one is refused',
  async (kind, { testServer }) => {
    const officer = await testServer.officer();
    const { item, path, edits } = await kinds[kind](officer, await testServer.group());
    const form = { ...item, expectedUpdatedAt: item.updatedAt };
    const responses = await Promise.all(
      edits.map((changes) => officer.put(path, { ...form, ...changes })),
    );
    expect(responses.map(outcome).sort()).toEqual(['200', '409 item_changed']);
  },
);

test.for([
  ['news', '/news'],
  ['activity', '/activities'],
  ['document', '/documents'],
])(
  'a repeated create of one %s does not undo an edit',
  async ([kind, collectionPath], { testServer }) => {
    const officer = await testServer.officer();
    const { item, path, edits } = await kinds[kind](officer, await testServer.group());
    await officer.put(path, { ...item, ...edits[0] }).expect(200);
    expect(outcome(await officer.post(collectionPath, item))).toBe('409 item_changed');
  },
);

test('a repeated create of a document does not undo a new title', async ({ testServer }) => {
  const officer = await testServer.officer();
  const document = await publishDocument(officer, [await testServer.group()]);
  await officer.put(`/documents/${document.id}`, { ...document, title: 'Renamed' }).expect(200);
  expect(outcome(await officer.post('/documents', document))).toBe('409 item_changed');
});

test('expectedUpdatedAt protects a document’s new title', async ({ testServer }) => {
  const officer = await testServer.officer();
  const document = await publishDocument(officer, [await testServer.group()]);
  const form = { ...document, expectedUpdatedAt: document.updatedAt };
  const save = (changes) => officer.put(`/documents/${document.id}`, { ...form, ...changes });
  await save({ title: 'Renamed' }).expect(200);
  expect(outcome(await save({ folder: 'Pharmacy' }))).toBe('409 item_changed');
});

test('an event keeps its date and place through an edit that omits them', async ({
  testServer,
}) => {
  const officer = await testServer.officer();
  const schedule = { date: '2027-03-14', place: 'Palais des congrès' };
  const { id } = await publishNews(officer, { kind: 'event', ...schedule });
  await officer.put(`/news/${id}`, { kind: 'event', title: { fr: 'Congrès' } }).expect(200);
  expect((await testServer.guest.get('/news?kind=event')).body.news).toMatchObject([schedule]);
});

import { randomUUID } from 'node:crypto';
import { fileKey, publishActivity, publishDocument, publishNews } from '../publishing';

const activityFields = {
  title: { en: 'Suturing' },
  date: '2045-03-14',
  time: '17:00',
  place: 'Room 3',
  capacity: 5,
  public: false,
};

const selectFirstPage = () => ({ query: { offset: 0 } });

const createNewsBody = () => ({
  id: randomUUID(),
  kind: 'event',
  title: { fr: 'Congrès' },
  body: { fr: 'Programme' },
});

const createDocumentBody = async ({ officer, group }) => ({
  id: randomUUID(),
  title: 'Protocol',
  folder: 'Protocols',
  groupIds: [group.id],
  fileKey: await fileKey(officer),
});

const targetNews = async ({ officer }) => ({ id: (await publishNews(officer)).id });

const targetActivity = async ({ officer }) => ({
  id: (await publishActivity(officer, activityFields)).id,
});

const targetDocument = async ({ officer, group }) => ({
  id: (await publishDocument(officer, [group])).id,
});

async function targetRegistration(fixture) {
  const { id } = await targetActivity(fixture);
  await fixture.member.post(`/activities/${id}/register`).expect(200);
  return { id };
}

export const publishingRoutes = [
  ['GET /association', 'public'],
  [
    'PUT /association',
    'officer',
    () => ({ body: { name: { fr: 'Association' }, phone: '05 22', address: 'Rabat' } }),
  ],
  ['GET /news', 'public', () => ({ query: { kind: 'announcement', offset: 0 } })],
  ['GET /news/:id', 'public', targetNews],
  ['POST /news', 'officer', () => ({ body: createNewsBody() })],
  [
    'PUT /news/:id',
    'officer',
    async (fixture) => ({ ...(await targetNews(fixture)), body: createNewsBody() }),
  ],
  ['DELETE /news/:id', 'officer', targetNews],
  ['GET /documents', 'member'],
  ['GET /documents/all', 'officer', selectFirstPage],
  ['GET /documents/:id', 'ownerOrOfficer', targetDocument],
  ['POST /documents', 'officer', async (fixture) => ({ body: await createDocumentBody(fixture) })],
  [
    'PUT /documents/:id',
    'officer',
    async (fixture) => ({
      ...(await targetDocument(fixture)),
      body: await createDocumentBody(fixture),
    }),
  ],
  ['DELETE /documents/:id', 'officer', targetDocument],
  ['GET /activities', 'public'],
  ['GET /activities/all', 'officer', selectFirstPage],
  ['GET /activities/:id', 'active', targetActivity],
  ['GET /activities/:id/registrations', 'officer', targetRegistration],
  ['GET /activities/:id/registrations/export', 'officer', targetRegistration],
  ['POST /activities/:id/register', 'member', targetActivity],
  ['DELETE /activities/:id/register', 'member', targetRegistration],
  ['POST /activities', 'officer', () => ({ body: { ...activityFields, id: randomUUID() } })],
  [
    'PUT /activities/:id',
    'officer',
    async (fixture) => ({
      ...(await targetActivity(fixture)),
      body: { ...activityFields, capacity: 8 },
    }),
  ],
  ['DELETE /activities/:id', 'officer', targetActivity],
];

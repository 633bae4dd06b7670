import { randomUUID } from 'node:crypto';
import { portrait } from '../../../dev/seed/drawings';
import { askForCard, issueCard, issueExpiredCard, requestRenewal, upload } from '../cards';

const photo = await portrait(0);

const uploadPhoto = async (member) => (await upload(member, photo).expect(201)).body.key;

const requestCard = async (member) =>
  (await askForCard(member, { memberNumber: member.id })).body.id;

export const cardRoutes = [
  ['POST /media', 'active', () => ({ body: { id: randomUUID(), purpose: 'card' }, file: photo })],
  [
    'GET /media/:id',
    'ownerOrOfficer',
    async ({ member }) => ({ id: await uploadPhoto(member), query: { size: 'thumb' } }),
  ],
  ['GET /cards/mine', 'member'],
  [
    'GET /cards/:id/secret',
    'owner',
    async ({ member, officer }) => ({ id: (await issueCard(member, officer)).id }),
  ],
  [
    'POST /cards',
    'member',
    async ({ member }) => ({
      body: { id: randomUUID(), memberNumber: '26-04817', photoKey: await uploadPhoto(member) },
    }),
  ],
  [
    'POST /cards/:id/renew',
    'owner',
    async ({ testServer, member, officer }) => ({
      id: (await issueExpiredCard(testServer, member, officer)).id,
    }),
  ],
  ['DELETE /cards/:id', 'owner', async ({ member }) => ({ id: await requestCard(member) })],
  ['GET /cards/renewals', 'officer'],
  [
    'POST /cards/renewals/approve',
    'officer',
    async ({ testServer, member, officer }) => ({
      body: { cardIds: [(await requestRenewal(testServer, member, officer)).id] },
    }),
  ],
  ['GET /cards', 'officer', () => ({ query: { status: 'active', q: '', offset: 0 } })],
  [
    'POST /cards/verify',
    'officer',
    async ({ testServer, member, officer }) => {
      const card = await issueCard(member, officer);
      return { body: { payload: await card.payloadAt(testServer.context.clock()) } };
    },
  ],
  ['POST /cards/:id/approve', 'officer', async ({ member }) => ({ id: await requestCard(member) })],
  [
    'POST /cards/:id/reject',
    'officer',
    async ({ member }) => ({ id: await requestCard(member), body: { reason: 'Photo too dark' } }),
  ],
  [
    'POST /cards/:id/revoke',
    'officer',
    async ({ member, officer }) => ({
      id: (await issueCard(member, officer)).id,
      body: { reason: 'Left the association' },
    }),
  ],
];

import { randomUUID } from 'node:crypto';
import { offerShift } from '../offers';

const createShift = (testServer, assignee) => testServer.shift(assignee, '2045-04-14');

async function prepareOffer(testServer, owner) {
  return { id: (await offerShift(owner, await createShift(testServer, owner))).id };
}

export const offerRoutes = [
  ['GET /offers', 'member'],
  [
    'POST /offers',
    'owner',
    async ({ testServer, member }) => ({
      body: {
        id: randomUUID(),
        shiftId: (await createShift(testServer, member)).id,
        message: 'Thank you',
      },
    }),
  ],
  [
    'POST /offers/:id/take',
    'owner',
    ({ testServer, colleague }) => prepareOffer(testServer, colleague),
  ],
  [
    'POST /offers/:id/withdraw',
    'owner',
    ({ testServer, member }) => prepareOffer(testServer, member),
  ],
];

import { randomUUID } from 'node:crypto';
import { getMonth, plusDays } from '@tanawub/shared/time';
import { askSwap } from '../builders';
import { csv, importerFor } from '../imports';

// Later than the clock of a test test server, and than the real clock of a release server.
const FUTURE_DATE = '2045-03-14';
let rosterFileCount = 0;

/** Each file has its own date, so that one import does not outdate the preview of another. */
function createRosterFile() {
  const date = plusDays('2046-01-01', rosterFileCount++);
  return Buffer.from(csv(`${date},08:00,20:00,Emergency,Unknown Name`));
}

const getCurrentMonth = (testServer) => getMonth(testServer.context.clock().toISOString());

/** A location of its own keeps a shift from being refused as a duplicate. */
const createLocation = () => `Ward ${randomUUID()}`;

const createShift = (testServer, assignee) => testServer.shift(assignee, FUTURE_DATE);

async function createSwap(testServer, requester, recipient) {
  const offeredShift = await createShift(testServer, requester);
  const returnShift = await createShift(testServer, recipient);
  const { body } = await askSwap(requester, offeredShift, recipient, returnShift).expect(201);
  return { id: body.id };
}

async function prepareImport({ officer, group, member }) {
  const choices = { rows: { 2: { memberId: member.memberId } } };
  const { fileName, fileRows, basis } = await importerFor(officer, group).preview(
    createRosterFile(),
    choices,
  );
  return { body: { id: randomUUID(), groupId: group.id, fileName, fileRows, basis, choices } };
}

export const rosterRoutes = [
  [
    'GET /shifts',
    'ownerOrOfficer',
    ({ testServer, group }) => ({
      query: { groupId: group.id, month: getCurrentMonth(testServer) },
    }),
  ],
  ['GET /shifts/mine', 'member'],
  [
    'GET /shifts/candidates',
    'officer',
    ({ testServer, group }) => ({
      query: {
        groupId: group.id,
        date: `${getCurrentMonth(testServer)}-15`,
        start: '20:00',
        end: '08:00',
      },
    }),
  ],
  [
    'GET /shifts/export',
    'officer',
    ({ testServer, group }) => ({
      query: { groupId: group.id, month: getCurrentMonth(testServer) },
    }),
  ],
  [
    'POST /shifts',
    'officer',
    ({ group, member }) => ({
      body: {
        id: randomUUID(),
        groupId: group.id,
        assigneeId: member.memberId,
        date: FUTURE_DATE,
        start: '08:00',
        end: '20:00',
        location: createLocation(),
      },
    }),
  ],
  [
    'PATCH /shifts/:id',
    'officer',
    async ({ testServer, member }) => ({
      id: (await createShift(testServer, member)).id,
      body: { location: createLocation(), version: 1 },
    }),
  ],
  [
    'DELETE /shifts/:id',
    'officer',
    async ({ testServer, member }) => ({ id: (await createShift(testServer, member)).id }),
  ],
  ['GET /notes', 'member'],
  [
    'PUT /shifts/:id/note',
    'owner',
    async ({ testServer, member }) => ({
      id: (await createShift(testServer, member)).id,
      body: { text: 'Bring the badge', baseVersion: 0 },
    }),
  ],
  ['GET /swaps', 'member'],
  [
    'POST /swaps',
    'owner',
    async ({ testServer, member, colleague }) => ({
      body: {
        id: randomUUID(),
        toUserId: colleague.id,
        fromShiftId: (await createShift(testServer, member)).id,
        message: 'Thank you',
      },
    }),
  ],
  [
    'POST /swaps/:id/accept',
    'owner',
    ({ testServer, member, colleague }) => createSwap(testServer, colleague, member),
  ],
  [
    'POST /swaps/:id/decline',
    'owner',
    ({ testServer, member, colleague }) => createSwap(testServer, colleague, member),
  ],
  [
    'POST /swaps/:id/cancel',
    'owner',
    ({ testServer, member, colleague }) => createSwap(testServer, member, colleague),
  ],
  ['GET /imports', 'officer'],
  [
    'POST /imports/preview',
    'officer',
    ({ group }) => ({ body: { groupId: group.id }, file: createRosterFile() }),
  ],
  ['POST /imports', 'officer', prepareImport],
];

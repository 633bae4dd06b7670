import { randomUUID } from 'node:crypto';
import { createRegisterCsv, previewRegister } from '../register-import';

const createGroupBody = () => ({
  id: randomUUID(),
  hospital: 'CHU',
  service: 'Surgery',
  name: randomUUID(),
});

const createMemberBody = (group) => ({
  id: randomUUID(),
  fullName: 'Tarek Ziani',
  memberStatus: 'assistant',
  groupId: group.id,
  memberNumber: randomUUID(),
});

async function createLink({ testServer, group }) {
  return {
    userId: (await testServer.account()).id,
    memberId: (await testServer.record(group, 'Sonia Karoui')).id,
  };
}

const createRegisterFile = () =>
  createRegisterCsv(`Walid ${randomUUID()},${randomUUID()},resident,`);

async function prepareRegisterImport({ officer, group }) {
  return { body: (await previewRegister(officer, createRegisterFile(), () => group.id)).input };
}

/** Returns a `prepare` function that targets a new linked account with `fields`. */
const targetNewMember =
  (fields?) =>
  async ({ testServer, group }) => ({
    id: (await testServer.member(group, 'Nada Brahimi', fields)).id,
  });

export const registerRoutes = [
  ['GET /groups', 'account'],
  ['GET /groups/:id/members', 'officer', ({ group }) => ({ id: group.id })],
  ['POST /groups', 'officer', () => ({ body: createGroupBody() })],
  ['PUT /groups/:id', 'officer', ({ group }) => ({ id: group.id, body: createGroupBody() })],
  [
    'DELETE /groups/:id',
    'officer',
    async ({ testServer }) => ({ id: (await testServer.group()).id }),
  ],
  ['GET /members', 'officer', ({ member }) => ({ query: { q: member.fullName, offset: 0 } })],
  ['GET /members/:id', 'officer', ({ member }) => ({ id: member.memberId })],
  ['GET /members/:id/overview', 'officer', ({ member }) => ({ id: member.memberId })],
  ['GET /members/similar', 'officer', ({ member }) => ({ query: { fullName: member.fullName } })],
  ['POST /members', 'officer', ({ group }) => ({ body: createMemberBody(group) })],
  [
    'PUT /members/:id',
    'officer',
    ({ colleague, group }) => ({ id: colleague.memberId, body: createMemberBody(group) }),
  ],
  [
    'POST /members/move',
    'officer',
    async ({ testServer, group, otherMember }) => {
      const record = await testServer.record(group, 'Fares Ayari');
      return { body: { memberIds: [record.id], groupId: otherMember.groupId } };
    },
  ],
  [
    'POST /members/:id/merge',
    'officer',
    async ({ testServer, group }) => {
      const source = await testServer.record(group, 'F. Ayari');
      await testServer.shift(source, '2045-03-14');
      return {
        id: source.id,
        body: { intoId: (await testServer.record(group, 'Fares Ayari')).id },
      };
    },
  ],
  [
    'DELETE /members/:id',
    'officer',
    async ({ testServer, group }) => ({ id: (await testServer.record(group, 'Vacant')).id }),
  ],
  [
    'DELETE /members/:id/spellings',
    'officer',
    ({ member }) => ({ id: member.memberId, query: { spelling: 'A. Benali' } }),
  ],
  ['POST /members/import/read', 'officer', () => ({ body: {}, file: createRegisterFile() })],
  ['POST /members/import/preview', 'officer', prepareRegisterImport],
  ['POST /members/import', 'officer', prepareRegisterImport],
  ['GET /review-counts', 'officer'],
  ['GET /users/applicants', 'officer', () => ({ query: { status: 'pending', offset: 0 } })],
  ['GET /users/officers', 'officer'],
  ['GET /users/:id/suggestions', 'officer', ({ member }) => ({ id: member.id })],
  [
    'POST /users/link',
    'officer',
    async (fixture) => ({
      body: { links: [await createLink(fixture), await createLink(fixture)] },
    }),
  ],
  [
    'POST /users/:id/link',
    'officer',
    async ({ testServer, group }) => ({
      id: (await testServer.account()).id,
      body: { member: createMemberBody(group) },
    }),
  ],
  [
    'POST /users/:id/refuse',
    'officer',
    async ({ testServer }) => ({ id: (await testServer.account()).id }),
  ],
  ['POST /users/:id/unlink', 'officer', targetNewMember()],
  ['POST /users/:id/suspend', 'officer', targetNewMember()],
  ['POST /users/:id/restore', 'officer', targetNewMember({ status: 'suspended' })],
  ['POST /users/:id/promote', 'officer', targetNewMember()],
  ['POST /users/:id/demote', 'officer', targetNewMember({ role: 'officer' })],
];

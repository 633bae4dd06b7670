import { randomUUID } from 'node:crypto';
import { clientFor } from '../test-server';

export const actorNames = ['guest', 'pending', 'suspended', 'member', 'otherMember', 'officer'];

/** The actors that each access level admits. The first one is the route's default actor. */
export const actorsByAccess = {
  public: actorNames,
  account: ['pending', 'suspended', 'member', 'otherMember', 'officer'],
  pending: ['pending'],
  active: ['member', 'otherMember', 'officer'],
  member: ['member', 'otherMember'],
  owner: ['member'],
  ownerOrOfficer: ['member', 'officer'],
  officer: ['officer'],
};

export const createEmail = () => `${randomUUID()}@example.org`;

/** Creates one actor of each kind, and a colleague of `member`, in `existingGroup` or a new one. */
export async function createRouteFixture(testServer, existingGroup?) {
  const group = existingGroup ?? (await testServer.group());
  return {
    testServer,
    group,
    pending: await testServer.account({ emailConfirmed: false }),
    suspended: await testServer.member(group, 'Sami Suspended', { status: 'suspended' }),
    member: await testServer.member(group, 'Amina Benali'),
    colleague: await testServer.member(group, 'Bilal Toumi'),
    otherMember: await testServer.member(await testServer.group('Group B'), 'Omar Tazi'),
    officer: await testServer.officer(),
  };
}

/** Creates the data that `route` needs, and returns a request that succeeds for its default actor. */
export async function prepareRequest(route, fixture, actorName = actorsByAccess[route.access][0]) {
  const [method, pathTemplate] = route.name.split(' ');
  const parts = await route.prepare?.(fixture);
  return {
    method: method.toLowerCase(),
    pathTemplate,
    token: fixture[actorName]?.session.token,
    ...parts,
  };
}

export function sendRequest(baseUrl, { method, pathTemplate, token, id, query = {}, body, file }) {
  const path = pathTemplate.replace(':id', id);
  const client = clientFor(baseUrl, token);
  if (file) return client[method](path).field(body).attach('file', file, 'upload');
  return client[method](path, body).query(query);
}

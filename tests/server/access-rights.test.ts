import { describe, expect } from 'vitest';
import { buildApp } from '@tanawub/server/app';
import { routes } from '../support/routes';
import {
  actorNames,
  actorsByAccess,
  createRouteFixture,
  prepareRequest,
  sendRequest,
} from '../support/routes/fixture';
import { outcome, sharedServerTest as test } from '../support/server-test';

function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRouteNames(handle) : [];
  });
}

/** A member of another group is refused a swap with 409, because the colleague is not in it. */
const isDenied = (response) => /^(401|403|404|409 colleague_unavailable)/.test(outcome(response));

test('every route of the API has an entry', ({ testServer }) => {
  const servedNames = listRouteNames(buildApp(testServer.context).router);
  expect(routes.map((route) => route.name).sort()).toEqual(servedNames.sort());
});

describe.for(routes)('$name', (route) => {
  test(`admits exactly: ${actorsByAccess[route.access].join(', ')}`, async ({ testServer }) => {
    const admittedActors = [];
    for (const actorName of actorNames) {
      const request = await prepareRequest(route, await createRouteFixture(testServer), actorName);
      if (!isDenied(await sendRequest(testServer.url, request))) admittedActors.push(actorName);
    }
    expect(admittedActors).toEqual(actorsByAccess[route.access]);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { routes } from '../support/routes';
import { createRouteFixture, prepareRequest, sendRequest } from '../support/routes/fixture';
import { outcome, sharedServerTest as test } from '../support/server-test';

const NESTING_DEPTH = 40_000;

const malformedBodies = {
  oversized: JSON.stringify({ text: 'x'.repeat(9_000_000) }),
  truncated: '{"id":',
  nested: `{"id":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
};

const invalidValues = ['a\u0000b', 'a\ud800', '', '2027-02-30', null, -1, 1e30, [[]], { a: {} }];

const routesWithBody = routes.filter(({ name }) => /^(POST|PUT|PATCH)/.test(name));
const routesWithId = routes.filter(({ name }) => name.includes(':id'));

const prepareValidRequest = async (testServer, route) =>
  prepareRequest(route, await createRouteFixture(testServer));

/** Yields a copy of `value` for each of its fields, at any depth, with that field set to `replacement`. */
function* replaceEachField(value, replacement) {
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value)) {
    for (const fieldValue of [replacement, ...replaceEachField(value[key], replacement)]) {
      yield Object.assign(structuredClone(value), { [key]: fieldValue });
    }
  }
}

function* listFieldMutations(request) {
  for (const value of invalidValues) {
    const textValue = typeof value === 'string' ? value : JSON.stringify(value);
    for (const body of replaceEachField(request.body, request.file ? textValue : value))
      yield { body };
    for (const query of replaceEachField(request.query, textValue)) yield { query };
  }
}

describe.for(Object.keys(malformedBodies))('a %s body', (bodyName) => {
  test.for(routesWithBody)('is refused by $name', async (route, { testServer }) => {
    const request = {
      ...(await prepareValidRequest(testServer, route)),
      body: undefined,
      file: undefined,
    };
    const response = await sendRequest(testServer.url, request)
      .type('json')
      .send(malformedBodies[bodyName]);
    expect(outcome(response)).toMatch(/^(400 invalid_input|413 too_large)$/);
  });
});

test.for(routesWithId)('a malformed id is refused by $name', async (route, { testServer }) => {
  const request = await prepareValidRequest(testServer, route);
  for (const id of ['1', "'--", '%00', '%E0%A4%A']) {
    expect(outcome(await sendRequest(testServer.url, { ...request, id })), id).toBe(
      '400 invalid_input',
    );
  }
});

test.for(routes)('no field value causes a server error in $name', async (route, { testServer }) => {
  const request = await prepareValidRequest(testServer, route);
  const failedMutations = [];
  for (const mutation of [{ body: undefined, file: undefined }, ...listFieldMutations(request)]) {
    // A repeated id would be answered from the first request, before the other fields are used.
    if (request.body?.id && mutation.body?.id === request.body.id) mutation.body.id = randomUUID();
    const { status } = await sendRequest(testServer.url, { ...request, ...mutation });
    if (status >= 500) failedMutations.push(mutation);
  }
  expect(failedMutations).toEqual([]);
});

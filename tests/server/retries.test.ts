import { expect } from 'vitest';
import { drainJobQueue, dumpTables } from '../support/database';
import { routes } from '../support/routes';
import { createRouteFixture, prepareRequest, sendRequest } from '../support/routes/fixture';
import { outcome, sharedServerTest as test } from '../support/server-test';

// Each of these sends a new code by design, so the app does not retry them.
const CODE_ROUTES = ['POST /auth/forgot', 'POST /auth/resend'];
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\d \d\d:[\d:.]+/g;

const writeRoutes = routes.filter(
  ({ name }) => !name.startsWith('GET') && !CODE_ROUTES.includes(name),
);

/** Returns the mail count and the stored rows, except sessions and cache revisions. */
async function captureState(testServer) {
  await drainJobQueue(testServer);
  const tables = {
    ...(await dumpTables(testServer)),
    sessions: [],
    group_revisions: [],
    topic_revisions: [],
  };
  const rows = Object.values(tables)
    .flat()
    .map((row) => row.replace(TIMESTAMP_PATTERN, ''));
  return { rows, mailCount: testServer.mailbox.mails.length };
}

test.for(writeRoutes)(
  'a retry of $name succeeds and changes nothing',
  async (route, { testServer }) => {
    const request = await prepareRequest(route, await createRouteFixture(testServer));
    const firstOutcome = outcome(await sendRequest(testServer.url, request));
    expect(firstOutcome).toMatch(/^20[014]$/);
    const stateAfterFirst = await captureState(testServer);

    expect(outcome(await sendRequest(testServer.url, request))).toBe(firstOutcome);
    expect(await captureState(testServer)).toEqual(stateAfterFirst);
  },
);

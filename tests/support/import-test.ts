import { sampleGroup } from './imports';
import { sharedServerTest } from './server-test';

/** Each test imports into a group of its own, on its file's server. */
export const test = sharedServerTest.extend({
  team: async ({ testServer }, provide) =>
    provide(await sampleGroup(testServer, { numbered: false })),
});

import { test as base } from 'vitest';
import { createWorld } from './world';

export const test = base.extend({
  settings: {},
  async world({ settings }, provide) {
    const world = await createWorld({ settings });
    await provide(world);
    await world.close();
  },
  ward: async ({ world }, provide) => provide(await world.ward()),
});

/** Uses one world for all tests of a file. Each test must create its own data. */
export const sharedWorldTest = base.extend({
  world: [
    async ({}, provide) => {
      const world = await createWorld();
      await provide(world);
      await world.close();
    },
    { scope: 'file' },
  ],
});

/** A response as `409 shift_held`, or as its status alone when it is no refusal. */
export const outcome = ({ status, body }) =>
  status < 400 ? String(status) : `${status} ${body.code}`;

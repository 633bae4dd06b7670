import { test as base, expect } from '@playwright/test';
import { openBrowserPhone } from './browser-phone';
import { webBuild } from './web-build';
import { createWorld } from './world';

export const test = base.extend({
  async world({}, provide) {
    const world = await createWorld({ webBuild });
    await provide(world);
    await world.close();
  },

  ward: async ({ world }, provide) => provide(await world.ward()),

  /** Opens the app on a new phone, signed in through its form if a user is given. */
  async openPhone({ browser, world }, provide) {
    const phones = [];
    await provide(async (user?, options?) => {
      const phone = await openBrowserPhone(browser, world.url, options);
      phones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

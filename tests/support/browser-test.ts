import { test as base, expect } from '@playwright/test';
import { openBrowserPhone } from './browser-phone';
import { createTestServer } from './test-server';
import { webBuild } from './web-build';

export const test = base.extend({
  async testServer({}, provide) {
    const testServer = await createTestServer({ webBuild });
    await provide(testServer);
    await testServer.close();
  },

  groupFixture: async ({ testServer }, provide) => provide(await testServer.createGroupFixture()),

  /** Opens the app on a new phone, signed in through its form if a user is given. */
  async openPhone({ browser, testServer }, provide) {
    const phones = [];
    await provide(async (user?, options?) => {
      const phone = await openBrowserPhone(browser, testServer.url, options);
      phones.push(phone);
      if (user) await phone.signIn(user);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

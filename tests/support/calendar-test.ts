import { beforeAll, describe, vi } from 'vitest';
import { calendarPhone } from './calendar-phone';
import { test as serverTest } from './server-test';

export const getEventStarts = (phone, calendarId?) =>
  phone.events(calendarId).map(({ start }) => new Date(start).toISOString());

/** Returns a network that passes each `GET /shifts/mine` response through `rewrite`. */
export const rewriteOwnShifts = (rewrite) => async (request, send) => {
  const response = await send(request);
  return request.url === '/shifts/mine'
    ? { ...response, data: rewrite(JSON.parse(response.data)) }
    : response;
};

/** Uploads the changes of every phone, and downloads those of the others. */
export function syncWithGoogle(google, ...phones) {
  for (const { device } of [...phones, ...phones]) google.sync(device);
}

/** Suppresses the log of the calendar failures that a suite injects. */
export function suppressWarnings() {
  beforeAll(() => {
    const warn = vi.spyOn(console, 'warn').mockReturnValue();
    return () => warn.mockRestore();
  });
}

/** Runs a suite once with the iOS behaviour of expo-calendar and once with the Android one. */
export function describeEachPlatform(defineTests) {
  describe.each(['ios', 'android'])('on %s', (platform) => {
    suppressWarnings();
    const test = serverTest.extend({
      createPhone: ({ testServer }, provide) =>
        provide((user) => calendarPhone(testServer.url, platform, user)),
      createSyncedPhone: ({ createPhone }, provide) =>
        provide(async (user) => {
          const phone = await createPhone(user);
          await phone.app.calendar.turnOn();
          await phone.app.account.refresh();
          return phone;
        }),
      /** Gives Amina two more shifts, and provides the start of all three. */
      threeShiftStarts: async ({ testServer, groupFixture: { amina, aminaShift } }, provide) => {
        const shifts = [
          aminaShift,
          await testServer.shift(amina, '2027-02-23'),
          await testServer.shift(amina, '2027-02-26'),
        ];
        await provide(shifts.map(({ startsAt }) => startsAt));
      },
    });
    defineTests(test, platform);
  });
}

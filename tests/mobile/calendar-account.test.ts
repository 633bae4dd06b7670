import { describe, expect } from 'vitest';
import { ApiError } from '@tanawub/shared/api-errors';
import { HOUR } from '@tanawub/shared/time';
import { editEvent } from '../../dev/stand-ins/calendar/device';
import { createGoogle } from '../../dev/stand-ins/calendar/google';
import { GARDES, MAIN } from '../support/calendar-phone';
import { describeEachPlatform, getEventStarts, syncWithGoogle } from '../support/calendar-test';
import { networks } from '../support/node-phone';

/** A network on which the account's preferences cannot be saved. */
const failPatchRequests = (request, send) =>
  request.method === 'patch' ? networks.cut() : send(request);

async function switchUserAfter401(phone, nextUser) {
  phone.app.apiErrors.setState({ last: new ApiError('signed_out') });
  await phone.app.account.enter(nextUser.session);
  await phone.sync();
}

describeEachPlatform((test) => {
  describe('removing future events', () => {
    test('leaves the next member of the phone with their own events only', async ({
      createSyncedPhone,
      groupFixture: { amina, bilal, bilalShift },
    }) => {
      const phone = await createSyncedPhone(amina);
      await phone.app.calendar.chooseReminder(120);
      await phone.app.calendar.removeFutureEvents();
      await phone.app.account.signOut();
      await phone.app.account.enter(bilal.session);
      await phone.app.calendar.turnOn();
      expect(phone.events()).toMatchObject([
        { start: Date.parse(bilalShift.startsAt), alarms: [] },
      ]);
    });

    test('works after a 401, which removes nothing by itself', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      await amina.post('/auth/signout');
      expect([await phone.sync(), phone.app.session.getState().user]).toEqual([[], null]);
      await phone.restart();
      await phone.app.calendar.removeFutureEvents();
      expect(phone.events()).toEqual([]);
    });

    test('works offline after a reinstall, in any calendar and up to the horizon', async ({
      testServer,
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      await testServer.shift(amina, '2028-12-01');
      const phone = await createSyncedPhone(amina);
      await phone.target(GARDES);
      expect(phone.events(GARDES)).toHaveLength(2);
      await phone.reinstall();
      phone.network = networks.cut;
      await phone.app.calendar.removeFutureEvents();
      expect(phone.device.events).toEqual({});
    });

    test('keeps the event of a running shift', async ({
      testServer,
      threeShiftStarts,
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      testServer.setTime(Date.parse(threeShiftStarts[0]) + HOUR);
      const phone = await createSyncedPhone(amina);
      await phone.app.calendar.removeFutureEvents();
      expect(getEventStarts(phone)).toEqual([threeShiftStarts[0]]);
    });

    test('includes an event that a running pass is still creating', async ({
      createPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createPhone(amina);
      let removal;
      phone.around = async (call, effect) => {
        if (call === 'create') {
          removal = phone.app.calendar.removeFutureEvents();
          await new Promise(setImmediate);
        }
        return effect();
      };
      await phone.app.calendar.turnOn();
      await removal;
      expect([phone.calls.includes('create'), phone.events()]).toEqual([true, []]);
    });

    test.for([{ writable: false }, { unreadable: true }])(
      'fails if events remain in a calendar with %o',
      async (calendarChanges, { createSyncedPhone, groupFixture: { amina } }) => {
        const phone = await createSyncedPhone(amina);
        phone.editCalendar(MAIN, calendarChanges);
        await expect(phone.app.calendar.removeFutureEvents()).rejects.toThrow('not deleted');
      },
    );
  });

  describe('when another member signs in after a 401', () => {
    test('the future events of the previous member are removed', async ({
      createSyncedPhone,
      groupFixture: { amina, bilal },
    }) => {
      const phone = await createSyncedPhone(amina);
      await switchUserAfter401(phone, bilal);
      expect(phone.events()).toEqual([]);
    });

    test('without permission, they are removed once it is granted', async ({
      createSyncedPhone,
      groupFixture: { amina, bilal, bilalShift },
    }) => {
      const phone = await createSyncedPhone(amina);
      phone.device.permission = 'undetermined';
      await switchUserAfter401(phone, bilal);
      expect(phone.device.permission).toBe('undetermined');
      await phone.restart();
      await phone.app.calendar.turnOn();
      expect(getEventStarts(phone)).toEqual([bilalShift.startsAt]);
    });

    test('they are not removed again after another phone restores them', async ({
      createSyncedPhone,
      groupFixture: { amina, bilal },
    }) => {
      const phone = await createSyncedPhone(amina);
      const events = structuredClone(phone.device.events);
      await switchUserAfter401(phone, bilal);
      phone.device.events = events;
      expect(await phone.sync()).toEqual([]);
    });

    test('events that the previous member chose to keep stay', async ({
      createSyncedPhone,
      groupFixture: { amina, aminaShift, bilal },
    }) => {
      const phone = await createSyncedPhone(amina);
      await phone.app.calendar.turnOff();
      await switchUserAfter401(phone, bilal);
      expect(getEventStarts(phone)).toEqual([aminaShift.startsAt]);
    });

    test('an added shift is restored when the previous member returns', async ({
      createPhone,
      groupFixture: { amina, aminaShift, bilal },
    }) => {
      const phone = await createPhone(amina);
      await phone.app.calendar.addShift(aminaShift.id);
      await switchUserAfter401(phone, bilal);
      await phone.app.account.signOut();
      await phone.app.account.enter(amina.session);
      expect(await phone.sync()).toEqual(['create']);
    });
  });

  describe('permission', () => {
    test('revoked on one phone pauses it, although another phone turned sync off', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const [first, second] = [await createSyncedPhone(amina), await createSyncedPhone(amina)];
      await second.app.calendar.turnOff();
      await second.app.account.refresh();
      await first.app.account.refresh();
      first.device.permission = 'denied';
      await first.sync();
      expect(first.state()).toMatchObject({ enabled: false, pause: 'denied' });
    });

    test('granted again resumes sync, also after the system restarts the app', async ({
      createSyncedPhone,
      groupFixture: { amina, aminaShift, officer },
    }) => {
      const phone = await createSyncedPhone(amina);
      phone.device.permission = 'denied';
      await phone.sync();
      await officer.delete(`/shifts/${aminaShift.id}`);
      phone.device.permission = 'granted';
      await phone.restart();
      expect(await phone.sync()).toEqual(['delete']);
      expect(phone.state()).toMatchObject({ enabled: true, pause: null });
    });

    test('granted after the user left sync off starts nothing', async ({
      createPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createPhone(amina);
      phone.device.permission = 'denied';
      await phone.app.calendar.turnOn();
      await phone.app.calendar.turnOff();
      phone.device.permission = 'granted';
      expect(await phone.sync()).toEqual([]);
      expect(phone.state()).toMatchObject({ enabled: false, pause: null });
    });

    test('granted while offline is no longer reported as denied', async ({
      createPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createPhone(amina);
      phone.device.permission = 'denied';
      await phone.app.calendar.turnOn();
      phone.device.permission = 'granted';
      phone.network = networks.cut;
      await phone.sync();
      expect(phone.state()).toMatchObject({ enabled: true, pause: 'offline' });
    });
  });

  describe('the reminder', () => {
    test('survives a reinstall', async ({
      testServer,
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      await phone.app.calendar.chooseReminder(120);
      await phone.app.account.refresh();
      await phone.reinstall();
      await testServer.shift(amina, '2027-03-01');
      await phone.app.calendar.turnOn();
      expect(phone.events()).toMatchObject([{ alarms: [-120] }, { alarms: [-120] }]);
    });

    test('is applied before the server has stored it', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      await amina.patch('/account', { calendarReminder: 60 });
      const phone = await createSyncedPhone(amina);
      phone.network = failPatchRequests;
      await phone.app.calendar.chooseReminder(null);
      expect(phone.events()).toMatchObject([{ alarms: [] }]);
    });

    test('is not applied a second time by another phone', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const [first, second] = [await createSyncedPhone(amina), await createSyncedPhone(amina)];
      const google = createGoogle();
      syncWithGoogle(google, first, second);
      await first.app.calendar.chooseReminder(120);
      await first.app.account.refresh();
      editEvent(first.device, first.events()[0].id, { alarms: [-5] });
      syncWithGoogle(google, first, second);
      expect([await second.sync(), second.events()]).toMatchObject([[], [{ alarms: [-5] }]]);
    });
  });

  test('titles follow a change of language before the server has stored it', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    phone.network = failPatchRequests;
    phone.app.account.prefer({ locale: 'fr' });
    await expect.poll(() => phone.events()).toMatchObject([{ title: 'Garde 08:00–20:00' }]);
  });
});

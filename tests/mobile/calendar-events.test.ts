import { describe, expect } from 'vitest';
import { DAY } from '@tanawub/shared/time';
import { addEvent, deleteEvent, editEvent } from '../../dev/stand-ins/calendar/device';
import { GARDES, LOCAL, MAIN } from '../support/calendar-phone';
import { describeEachPlatform, getEventStarts } from '../support/calendar-test';
import { networks } from '../support/node-phone';

/** Duplicates the first event as a calendar app does, then renames and moves the duplicate. */
function addPersonalCopy(phone, calendarId = MAIN) {
  const [{ start, end, notes }] = phone.events();
  const content = { title: 'Teaching', start: start + DAY, end: end + DAY };
  const id = addEvent(phone.device, calendarId, { ...content, notes: `Room 4\n${notes}` });
  return { id, expected: { ...content, notes: 'Room 4' } };
}

describeEachPlatform((platformTest) => {
  describe('with sync off, an added shift', () => {
    const test = platformTest.extend({
      phone: async ({ createPhone, groupFixture: { amina, aminaShift } }, provide) => {
        const phone = await createPhone(amina);
        expect(await phone.app.calendar.addShift(aminaShift.id)).toBeNull();
        await provide(phone);
      },
    });

    test('is still tracked after permission is revoked and granted', async ({
      phone,
      groupFixture: { aminaShift, officer },
    }) => {
      phone.device.permission = 'denied';
      await phone.sync();
      expect(phone.state().pause).toBe('denied');
      phone.device.permission = 'granted';
      await officer.delete(`/shifts/${aminaShift.id}`);
      expect(await phone.sync()).toEqual(['delete']);
      expect(phone.state()).toMatchObject({ enabled: false, pause: null });
    });

    test('stays out once it is removed in the app, even offline', async ({
      phone,
      groupFixture: { aminaShift },
    }) => {
      phone.network = networks.cut;
      await phone.app.calendar.removeShift(aminaShift.id);
      expect(phone.events()).toEqual([]);
      phone.network = networks.good;
      expect([await phone.sync(), phone.state().syncedIds]).toEqual([[], []]);
    });

    test('is removed without the other added shifts', async ({
      testServer,
      phone,
      groupFixture: { amina, aminaShift },
    }) => {
      const otherShift = await testServer.shift(amina, '2027-03-01');
      await phone.app.calendar.addShift(otherShift.id);
      await phone.app.calendar.removeShift(aminaShift.id);
      await phone.sync();
      expect(getEventStarts(phone)).toEqual([otherShift.startsAt]);
    });

    test('stays out once its event is deleted', async ({ phone }) => {
      deleteEvent(phone.device, phone.events()[0].id);
      expect([await phone.sync(), phone.state().syncedIds]).toEqual([[], []]);
    });

    test('can be added again right after its event is deleted', async ({
      phone,
      groupFixture: { aminaShift },
    }) => {
      deleteEvent(phone.device, phone.events()[0].id);
      await phone.app.calendar.addShift(aminaShift.id);
      expect(getEventStarts(phone)).toEqual([aminaShift.startsAt]);
    });

    test('is restored after a deletion once sync is on', async ({ phone }) => {
      await phone.app.calendar.turnOn();
      deleteEvent(phone.device, phone.events()[0].id);
      expect(await phone.sync()).toEqual(['create']);
    });

    test('reaches a new target when the previous one is gone', async ({
      phone,
      groupFixture: { aminaShift },
    }) => {
      phone.editCalendar(MAIN, { id: '99' });
      await phone.sync();
      await phone.target(GARDES);
      expect(getEventStarts(phone, GARDES)).toEqual([aminaShift.startsAt]);
    });
  });

  const test = platformTest.extend({
    phone: async ({ createSyncedPhone, groupFixture: { amina } }, provide) =>
      provide(await createSyncedPhone(amina)),
  });

  describe('a duplicate that the user renamed and moved', () => {
    test.for([MAIN, LOCAL])(
      'only loses its marker, in calendar %s',
      async (calendarId, { phone }) => {
        const { id, expected } = addPersonalCopy(phone, calendarId);
        expect([await phone.sync(), await phone.sync()]).toEqual([['update'], []]);
        expect(phone.device.events[id]).toMatchObject(expected);
      },
    );

    test('stays when the shift is cancelled', async ({
      phone,
      groupFixture: { aminaShift, officer },
    }) => {
      const { expected } = addPersonalCopy(phone);
      await officer.delete(`/shifts/${aminaShift.id}`);
      await phone.sync();
      expect(phone.events()).toMatchObject([expected]);
    });

    test('stays when future events are removed', async ({ phone }) => {
      const { expected } = addPersonalCopy(phone);
      await phone.app.calendar.removeFutureEvents();
      expect(phone.events()).toMatchObject([expected]);
    });

    test('does not replace an original that was deleted', async ({ phone }) => {
      const { expected } = addPersonalCopy(phone);
      deleteEvent(phone.device, phone.events()[0].id);
      await phone.sync();
      expect(phone.events()).toMatchObject([{ title: 'Shift 08:00–20:00' }, expected]);
    });

    test.for(['turnOn', 'removeFutureEvents'])(
      'survives %s after a reinstall, although its original was deleted',
      async (action, { phone }) => {
        const { id, expected } = addPersonalCopy(phone);
        deleteEvent(phone.device, phone.events()[0].id);
        await phone.reinstall();
        await phone.app.calendar[action]();
        expect(phone.device.events[id]).toMatchObject(expected);
      },
    );
  });

  test('an original that the user only renamed is adopted after a reinstall', async ({ phone }) => {
    const [{ id, title }] = phone.events();
    editEvent(phone.device, id, { title: 'Day duty' });
    await phone.reinstall();
    await phone.app.calendar.turnOn();
    expect(phone.events()).toMatchObject([{ id, title }]);
  });

  test('the renamed event of an ended shift is not written', async ({
    testServer,
    phone,
    groupFixture: { aminaShift },
  }) => {
    testServer.setTime(Date.parse(aminaShift.endsAt) + DAY);
    await phone.sync();
    editEvent(phone.device, phone.events()[0].id, { title: 'Day duty' });
    expect(await phone.sync()).toEqual([]);
  });

  test('adding a shift that was just cancelled is not reported as a calendar failure', async ({
    createPhone,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    const phone = await createPhone(amina);
    await officer.delete(`/shifts/${aminaShift.id}`).expect(204);
    expect(await phone.app.calendar.addShift(aminaShift.id)).toBe('not_upcoming');
  });

  test('an original that the user renamed and moved is restored', async ({ phone }) => {
    const [{ id, title, start, end }] = phone.events();
    editEvent(phone.device, id, { title: 'Teaching', start: start + DAY, end: end + DAY });
    await phone.sync();
    expect(phone.events()).toMatchObject([{ id, title, start, end }]);
  });

  test.for([
    ['into the past', '2027-02-01'],
    ['beyond the horizon', '2072-02-15'],
  ])(
    'a shift moved %s loses its event without a question',
    async ([, date], { phone, groupFixture: { aminaShift, officer } }) => {
      await officer.patch(`/shifts/${aminaShift.id}`, { date }).expect(200);
      expect([await phone.sync(), phone.state().orphans]).toEqual([['delete'], []]);
    },
  );

  test('an edited shift keeps its event after it has ended', async ({
    testServer,
    phone,
    groupFixture: { aminaShift, officer },
  }) => {
    await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Theatre' });
    testServer.setTime(Date.parse(aminaShift.endsAt) + DAY);
    expect([await phone.sync(), phone.events().length]).toEqual([[], 1]);
  });
});

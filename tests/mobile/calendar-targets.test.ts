import { describe, expect } from 'vitest';
import { addEvent, deleteEvent, editEvent } from '../../dev/stand-ins/calendar/device';
import { createGoogle } from '../../dev/stand-ins/calendar/google';
import { GARDES, LOCAL, MAIN } from '../support/calendar-phone';
import { describeEachPlatform, getEventStarts, syncWithGoogle } from '../support/calendar-test';
import { networks } from '../support/node-phone';

const READDED_MAIN = `new-${MAIN}`;

/** Removes the Google account from `phone`. The returned function adds it again, with new ids. */
function removeGoogleAccount({ device }) {
  const google = createGoogle();
  google.sync(device);
  const removed = device.calendars.filter(({ provider }) => provider === 'google');
  device.calendars = device.calendars.filter(({ provider }) => provider !== 'google');
  device.events = {};
  return () => {
    device.calendars.push(
      ...removed.map((calendar) => ({ ...calendar, id: `new-${calendar.id}` })),
    );
    google.sync(device);
  };
}

/** Leaves the events of `phone` in both the local calendar, its target, and READDED_MAIN. */
async function changeTargetWithoutGoogle(phone) {
  const readdAccount = removeGoogleAccount(phone);
  await phone.target(LOCAL);
  readdAccount();
}

describeEachPlatform((platformTest, platform) => {
  const test = platformTest.extend({
    /** Two synced phones on one Google account, whose primary calendar has three events. */
    twoPhones: async ({ threeShiftStarts, createPhone, groupFixture: { amina } }, provide) => {
      const [first, second] = [await createPhone(amina), await createPhone(amina)];
      const google = createGoogle();
      const propagate = () => syncWithGoogle(google, first, second);
      await first.app.calendar.turnOn();
      propagate();
      await second.app.calendar.turnOn();
      expect(getEventStarts(second)).toEqual(threeShiftStarts);
      await provide({ first, second, propagate });
    },
  });

  describe('when one of two phones changes its target', () => {
    test('the other follows without a write', async ({
      twoPhones: { first, second, propagate },
    }) => {
      await first.target(GARDES);
      propagate();
      expect(await second.sync()).toEqual([]);
      expect(second.state()).toMatchObject({ target: { id: GARDES }, copies: [], pause: null });
      expect(Object.keys(second.device.events)).toHaveLength(3);
    });

    test('the other also moves an event that it created in the meantime', async ({
      testServer,
      twoPhones: { first, second, propagate },
      groupFixture: { amina },
    }) => {
      await first.target(GARDES);
      await testServer.shift(amina, '2027-03-01');
      await second.sync();
      propagate();
      await second.sync();
      expect([second.events(MAIN).length, second.events(GARDES).length]).toEqual([0, 4]);
    });

    test('and the other refills the old one first, removing the copies once settles both', async ({
      twoPhones: { first, second, propagate },
    }) => {
      await first.target(GARDES);
      // Google delivers the deletions before the events of the new calendar.
      second.device.events = {};
      await second.sync();
      propagate();
      await first.sync();
      await first.app.calendar.removeCopies(first.state().copies[0].calendar);
      propagate();
      expect(await second.sync()).toEqual([]);
      expect([second.events(MAIN).length, second.events(GARDES).length]).toEqual([0, 3]);
    });

    test('to a calendar that the other lacks, neither deletes the other’s events', async ({
      twoPhones: { first, second, propagate },
    }) => {
      await first.target(LOCAL);
      propagate();
      await second.sync();
      propagate();
      expect([await first.sync(), await second.sync()]).toEqual([[], []]);
      expect(first.state().copies).toMatchObject([{ calendar: { id: MAIN }, shiftCount: 3 }]);
    });
  });

  describe('copies in a re-added account', () => {
    test('are reported, and not deleted unasked', async ({
      threeShiftStarts,
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      await changeTargetWithoutGoogle(phone);
      expect(await phone.sync()).toEqual([]);
      expect(phone.state().copies).toMatchObject([
        { calendar: { id: READDED_MAIN, state: 'usable' }, shiftCount: threeShiftStarts.length },
      ]);
    });

    test('are deleted on request, and other events stay', async ({
      threeShiftStarts,
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      await changeTargetWithoutGoogle(phone);
      const [{ start, end }] = phone.events(LOCAL);
      addEvent(phone.device, READDED_MAIN, { title: 'Dentist', start, end });
      await phone.sync();
      await phone.app.calendar.removeCopies(phone.state().copies[0].calendar);
      expect(phone.events(READDED_MAIN)).toMatchObject([{ title: 'Dentist' }]);
      expect([getEventStarts(phone, LOCAL), phone.state().copies]).toEqual([threeShiftStarts, []]);
    });

    test('are deleted unasked when their shift is cancelled', async ({
      createSyncedPhone,
      groupFixture: { amina, aminaShift, officer },
    }) => {
      const phone = await createSyncedPhone(amina);
      await changeTargetWithoutGoogle(phone);
      await officer.delete(`/shifts/${aminaShift.id}`);
      expect([await phone.sync(), phone.device.events]).toEqual([['delete', 'delete'], {}]);
    });

    test('follow an edit of their shift', async ({
      createSyncedPhone,
      groupFixture: { amina, aminaShift, officer },
    }) => {
      const phone = await createSyncedPhone(amina);
      await changeTargetWithoutGoogle(phone);
      await officer.patch(`/shifts/${aminaShift.id}`, { start: '09:00' });
      await phone.sync();
      expect(phone.events(READDED_MAIN)).toMatchObject([{ title: 'Shift 09:00–20:00' }]);
    });

    test('become the target again if no other was chosen', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      const readdAccount = removeGoogleAccount(phone);
      expect([await phone.sync(), phone.state().pause]).toEqual([[], 'gone']);
      readdAccount();
      expect(await phone.sync()).toEqual([]);
      expect(phone.state()).toMatchObject({ target: { id: READDED_MAIN }, pause: null });
    });
  });

  describe('a previous target that could not be listed', () => {
    // iOS lists the events of a hidden calendar, so only a listing error conceals them there.
    const [state, calendarChanges] =
      platform === 'android'
        ? ['hidden', { visible: false }]
        : ['unreadable', { unreadable: true }];
    const listable = { visible: true, unreadable: false };

    test('is reported before and after it can be listed again', async ({
      createSyncedPhone,
      groupFixture: { amina },
    }) => {
      const phone = await createSyncedPhone(amina);
      phone.editCalendar(MAIN, calendarChanges);
      await phone.target(GARDES);
      expect(phone.state().copies).toMatchObject([
        { calendar: { id: MAIN, state }, shiftCount: 1 },
      ]);
      phone.editCalendar(MAIN, listable);
      expect(await phone.sync()).toEqual([]);
      expect(phone.state().copies).toMatchObject([
        { calendar: { state: 'usable' }, shiftCount: 1 },
      ]);
    });

    test('loses the event of a shift that was cancelled in the meantime', async ({
      createSyncedPhone,
      groupFixture: { amina, aminaShift, officer },
    }) => {
      const phone = await createSyncedPhone(amina);
      phone.editCalendar(MAIN, calendarChanges);
      await phone.target(GARDES);
      await officer.delete(`/shifts/${aminaShift.id}`);
      await phone.sync();
      phone.editCalendar(MAIN, listable);
      expect([await phone.sync(), phone.device.events]).toEqual([['delete'], {}]);
    });
  });

  test('a calendar that throws when listed does not stop the pass', async ({
    createPhone,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = await createPhone(amina);
    phone.editCalendar(LOCAL, { unreadable: true });
    await phone.app.calendar.turnOn();
    expect([getEventStarts(phone), phone.state().pause]).toEqual([[aminaShift.startsAt], null]);
  });

  test('a target that throws when listed pauses sync without a write', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    phone.editCalendar(MAIN, { unreadable: true });
    expect([await phone.sync(), phone.state().pause]).toEqual([[], 'unreadable']);
  });

  test('a target that cannot be listed does not count as emptied', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    await changeTargetWithoutGoogle(phone);
    phone.editCalendar(LOCAL, { unreadable: true });
    await phone.sync();
    expect(phone.state()).toMatchObject({ target: { id: LOCAL }, pause: 'unreadable' });
  });

  test('a read-only target is reported while offline', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    phone.editCalendar(MAIN, { writable: false });
    phone.network = networks.cut;
    await phone.sync();
    expect(phone.state().pause).toBe('read_only');
  });

  test('one event copied to another calendar does not make it the target', async ({
    threeShiftStarts,
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    const [{ title, start, end, location, notes }] = phone.events();
    addEvent(phone.device, GARDES, { title, start, end, location, notes });
    for (const { id } of phone.events()) deleteEvent(phone.device, id);
    await phone.sync();
    expect([getEventStarts(phone), phone.events(GARDES).length]).toEqual([threeShiftStarts, 1]);
  });

  test('a change of target keeps the notes that the user added', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    const [{ id, notes }] = phone.events();
    editEvent(phone.device, id, { notes: `Park behind\n${notes}` });
    await phone.target(GARDES);
    expect(phone.events(GARDES)[0].notes).toMatch(/^Park behind\n\ntanawub-\S+$/);
  });

  test('a change of target keeps the alarms that the user set', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    await phone.app.calendar.chooseReminder(120);
    editEvent(phone.device, phone.events()[0].id, { alarms: [-45, -600] });
    await phone.target(GARDES);
    expect(phone.events(GARDES)).toMatchObject([{ alarms: [-45, -600] }]);
  });

  test('a change of target applies a reminder that was chosen offline', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    phone.network = networks.cut;
    await phone.app.calendar.chooseReminder(120);
    phone.network = networks.good;
    await phone.target(GARDES);
    expect(phone.events(GARDES)).toMatchObject([{ alarms: [-120] }]);
  });

  test('an event stays in the previous target until the new one accepts it', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    phone.around = (call, effect) =>
      call === 'create' ? Promise.reject(new Error('Rejected')) : effect();
    await phone.target(GARDES);
    expect([phone.events().length, phone.state().pause]).toEqual([1, 'failed']);
    await phone.restart();
    expect(await phone.sync()).toEqual(['create', 'delete']);
  });
});

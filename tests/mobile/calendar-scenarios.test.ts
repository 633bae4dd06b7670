import { expect, vi } from 'vitest';
import { createZone } from '@tanawub/server/config/zone';
import { DAY, HOUR } from '@tanawub/shared/time';
import { refreshInBackground } from '@/lib/background';
import { createRosterQuery } from '@/lib/roster';
import { addEvent, deleteEvent, editEvent } from '../../dev/stand-ins/calendar/device';
import { createGoogle } from '../../dev/stand-ins/calendar/google';
import { askSwap, swapShifts } from '../support/builders';
import { GARDES, MAIN } from '../support/calendar-phone';
import {
  describeEachPlatform,
  getEventStarts,
  rewriteOwnShifts,
  syncWithGoogle,
} from '../support/calendar-test';
import { csv, importerFor } from '../support/imports';
import { networks } from '../support/node-phone';

describeEachPlatform((test, platform) => {
  test('a first sync makes an event for each own shift, without private notes', async ({
    testServer,
    threeShiftStarts,
    createSyncedPhone,
    groupFixture: { group, amina, aminaShift, bilal },
  }) => {
    await testServer.shifts(
      group,
      Array(35).fill({ assigneeId: bilal.memberId, date: '2027-03-01' }),
    );
    await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Private' });
    const phone = await createSyncedPhone(amina);
    expect(getEventStarts(phone)).toEqual(threeShiftStarts);
    expect(phone.events()[0]).toMatchObject({
      title: 'Shift 08:00–20:00',
      location: 'Emergency',
      alarms: [],
      timeZone: 'Africa/Casablanca',
    });
    expect(JSON.stringify(phone.device)).not.toContain('Private');
    await expect
      .poll(async () => (await amina.get('/account')).body)
      .toMatchObject({ calendarSync: true, calendarId: MAIN });
  });

  test('no change, or the same import again, writes nothing', async ({
    createSyncedPhone,
    groupFixture: { group, amina, officer },
  }) => {
    const importAgain = () =>
      importerFor(officer, group).importFile(csv('2027-03-01,8,20,Ward,Amina Benali'));
    await importAgain();
    const phone = await createSyncedPhone(amina);
    await importAgain();
    expect(await phone.sync()).toEqual([]);
    expect(phone.calls.filter((call) => call === 'list')).toHaveLength(
      phone.device.calendars.length,
    );
  });

  test('an edit, also after a swap, updates in place and keeps the user’s alarms and notes', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  }) => {
    await swapShifts(amina, aminaShift, bilal, bilalShift);
    const phone = await createSyncedPhone(amina);
    const [{ id, notes }] = phone.events();
    const theirs = { alarms: [-45], notes: `Park behind\n${notes}` };
    editEvent(phone.device, id, theirs);
    await officer.patch(`/shifts/${bilalShift.id}`, { start: '21:00', location: 'Theatre' });
    expect(await phone.sync()).toEqual(['update']);
    expect(phone.events()).toMatchObject([
      { id, title: 'Shift 21:00–08:00', location: 'Theatre', ...theirs },
    ]);
  });

  test('only an accepted swap moves events, on both phones', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    const phones = [await createSyncedPhone(amina), await createSyncedPhone(bilal)];
    const syncBoth = () => Promise.all(phones.map((phone) => phone.sync()));
    const { id } = (await askSwap(amina, aminaShift, bilal, bilalShift)).body;
    expect(await syncBoth()).toEqual([[], []]);
    await bilal.post(`/swaps/${id}/decline`);
    expect(await syncBoth()).toEqual([[], []]);
    await swapShifts(amina, aminaShift, bilal, bilalShift);
    expect(await syncBoth()).toEqual(Array(2).fill(['create', 'delete']));
    expect(phones.map((phone) => getEventStarts(phone))).toEqual([
      [bilalShift.startsAt],
      [aminaShift.startsAt],
    ]);
  });

  test('the only shift’s event goes when it is swapped away or cancelled', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal, chaima, chaimaShift, officer },
  }) => {
    const phones = [await createSyncedPhone(amina), await createSyncedPhone(chaima)];
    await swapShifts(amina, aminaShift, bilal);
    await officer.delete(`/shifts/${chaimaShift.id}`);
    for (const phone of phones)
      expect([await phone.sync(), phone.events()]).toEqual([['delete'], []]);
  });

  test('a failed, malformed or foreign answer writes nothing', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal },
  }) => {
    const phone = await createSyncedPhone(amina);
    await swapShifts(amina, aminaShift, bilal);
    const faults = [
      networks.cut,
      networks.captivePortal,
      rewriteOwnShifts((own) => ({ ...own, shifts: null })),
      rewriteOwnShifts((own) => ({ ...own, userId: bilal.id })),
    ];
    for (phone.network of faults)
      expect([await phone.sync(), phone.state().pause]).toEqual([[], 'offline']);
  });

  test.for([
    ['remove', 0],
    ['keep', 1],
  ])(
    'an unexplained empty roster is held until the user says %s',
    async ([verdict, left], { createSyncedPhone, groupFixture: { amina, aminaShift } }) => {
      const phone = await createSyncedPhone(amina);
      phone.network = rewriteOwnShifts((own) => ({ ...own, shifts: [] }));
      expect([await phone.sync(), phone.state().orphans]).toEqual([
        [],
        [{ shiftId: aminaShift.id, title: 'Shift 08:00–20:00', startsAt: aminaShift.startsAt }],
      ]);
      await phone.app.calendar.resolveOrphans(verdict);
      expect([phone.events().length, phone.state().orphans]).toEqual([left, []]);
    },
  );

  test('events last what their shifts really last, whatever the phone’s zone', async ({
    testServer,
    createSyncedPhone,
  }) => {
    testServer.context.zone = createZone('Europe/Paris');
    const nadia = await testServer.member(await testServer.group(), 'Nadia Mernissi');
    const shifts = [
      ['2027-03-27', '20:00', '08:00'],
      ['2027-05-01', '08:00', '08:00'],
      ['2027-06-01', '12:00', '00:00'],
      ['2027-10-30', '20:00', '08:00'],
    ];
    for (const [date, start, end] of shifts) await testServer.shift(nadia, date, { start, end });
    const phone = await createSyncedPhone(nadia);
    expect(phone.events().map(({ start, end, allDay }) => allDay || (end - start) / HOUR)).toEqual([
      11, 24, 12, 13,
    ]);
    expect(getEventStarts(phone)[0]).toBe('2027-03-27T19:00:00.000Z');

    vi.stubEnv('TZ', 'America/Montreal');
    expect(await phone.sync()).toEqual([]);
    vi.unstubAllEnvs();
  });

  test('a running shift is not doubled, and an ended one is left alone', async ({
    testServer,
    createSyncedPhone,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    const phone = await createSyncedPhone(amina);
    testServer.setTime(Date.parse(aminaShift.startsAt) + HOUR);
    expect(await phone.sync()).toEqual([]);
    testServer.advance(DAY);
    await officer.delete(`/shifts/${aminaShift.id}`);
    expect([await phone.sync(), phone.events().length, phone.state().orphans]).toEqual([[], 1, []]);
  });

  test('a crash after any write, or a create that saves and throws, doubles nothing', async ({
    threeShiftStarts,
    createPhone,
    groupFixture: { amina },
  }) => {
    const mishaps = [1, 2, 3].map((nth) => (phone) => phone.crashAfterWrite(nth));
    if (platform === 'android')
      mishaps.push((phone) =>
        phone.afterWrite(2, () => Promise.reject(new Error('Saved, then failed'))),
      );
    for (const arrange of mishaps) {
      const phone = await createPhone(amina);
      arrange(phone);
      await phone.app.calendar.turnOn();
      await phone.restart();
      await phone.sync();
      expect(getEventStarts(phone)).toEqual(threeShiftStarts);
    }
  });

  test('triggers at the same moment give one pass and one rerun', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    await Promise.all([1, 2, 3, 4, 5].map(phone.sync));
    expect(phone.calls.filter((call) => call === 'calendars')).toHaveLength(2);
  });

  test('a reinstall finds its calendar again and adopts the events', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = await createSyncedPhone(amina);
    await phone.target(GARDES);
    const before = structuredClone(phone.device.events);
    await phone.reinstall();
    await phone.app.calendar.turnOn();
    expect(phone.device.events).toEqual(before);
    expect(phone.state()).toMatchObject({ target: { id: GARDES }, syncedIds: [aminaShift.id] });
  });

  test('when an old id names a private event, that one is left and ours is found', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    const phone = await createSyncedPhone(amina);
    const [{ id, ...ours }] = phone.events();
    const dentist = { ...ours, uid: 'dentist', title: 'Dentist', notes: '' };
    phone.device.events = { [id]: { ...dentist }, 77: ours };
    await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Theatre' });
    expect(await phone.sync()).toEqual(['update']);
    expect(phone.device.events).toMatchObject({ [id]: dentist, 77: { location: 'Theatre' } });
  });

  test('two phones that both created keep the same copy, then stop', async ({
    testServer,
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const first = await createSyncedPhone(amina);
    testServer.advance(1000);
    const phones = [first, await createSyncedPhone(amina)];
    const [{ uid }] = first.events();
    const google = createGoogle();
    syncWithGoogle(google, ...phones);
    for (const phone of phones) expect(await phone.sync()).toEqual(['delete']);
    syncWithGoogle(google, ...phones);
    for (const phone of phones)
      expect([await phone.sync(), phone.events()]).toMatchObject([[], [{ uid }]]);
  });

  test('a second phone with an old copy undoes nothing', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal, bilalShift },
  }) => {
    const [fresh, stale] = [await createSyncedPhone(amina), await createSyncedPhone(amina)];
    const google = createGoogle();
    await stale.app.queries.fetchQuery(createRosterQuery(stale.app));
    syncWithGoogle(google, fresh, stale);
    await swapShifts(amina, aminaShift, bilal, bilalShift);
    await fresh.sync();
    syncWithGoogle(google, fresh, stale);
    for (stale.network of [networks.cut, networks.good])
      expect([await stale.sync(), getEventStarts(stale)]).toEqual([[], [bilalShift.startsAt]]);
  });

  test('HTML notes, an added reminder, a renamed zone and Arabic digits write nothing', async ({
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    const google = createGoogle();
    google.sync(phone.device);
    google.editOnWebsite();
    google.sync(phone.device);
    phone.device.arabicDigits = true;
    expect(await phone.sync()).toEqual([]);
    expect([phone.state().pause, phone.events()]).toMatchObject([
      null,
      [{ notes: expect.stringContaining('<wbr>'), alarms: [-30] }],
    ]);
  });

  test('an event that is deleted, moved or unmarked is restored; moved and unmarked, it is theirs', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = await createSyncedPhone(amina);
    const current = () => phone.events()[0];
    const moved = { start: current().start + DAY, end: current().end + DAY };
    deleteEvent(phone.device, current().id);
    expect(await phone.sync()).toEqual(['create']);
    for (const edit of [moved, { notes: 'Mine' }, { allDay: true }]) {
      editEvent(phone.device, current().id, edit);
      expect([await phone.sync(), getEventStarts(phone)]).toEqual([
        ['update'],
        [aminaShift.startsAt],
      ]);
    }
    expect(current().notes).toMatch(/^Mine\n\ntanawub-/);

    editEvent(phone.device, current().id, { ...moved, notes: '' });
    expect(await phone.sync()).toEqual(['create']);
    expect(phone.events()[1]).toMatchObject({ ...moved, notes: '' });
  });

  test('look-alikes, and a colleague’s events in a shared calendar, are untouched', async ({
    createSyncedPhone,
    groupFixture: { amina, bilal, bilalShift },
  }) => {
    const [hers, his] = [await createSyncedPhone(amina), await createSyncedPhone(bilal)];
    const { title, start, end, location } = hers.events()[0];
    addEvent(hers.device, MAIN, { title, start, end, location });
    syncWithGoogle(createGoogle(), hers, his);
    const foreign = hers.events().slice(1);
    await swapShifts(bilal, bilalShift, amina);
    expect(await hers.sync()).toEqual(['create']);
    await hers.app.calendar.removeFutureEvents();
    expect(hers.events()).toEqual(foreign);
    expect(foreign).toHaveLength(2);
  });

  test('a hidden, read-only or missing target pauses sync with its reason', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift },
  }) => {
    const phone = await createSyncedPhone(amina);
    const target = phone.device.calendars.find(({ id }) => id === MAIN);
    const troubles = [
      [{ visible: false }, platform === 'ios' ? null : 'hidden'],
      [{ writable: false }, 'read_only'],
      [{ id: '99' }, 'gone'],
    ];
    for (const [trouble, pause] of troubles) {
      Object.assign(target, trouble);
      expect([await phone.sync(), phone.state().pause]).toEqual([[], pause]);
    }
    await phone.target(GARDES);
    expect([phone.state().pause, getEventStarts(phone, GARDES)]).toEqual([
      null,
      [aminaShift.startsAt],
    ]);
  });

  test('a change of target resumes, and fills the new one before it clears the old', async ({
    threeShiftStarts,
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    for (const [nth, halfway] of [
      [2, [3, 2]],
      [4, [2, 3]],
    ]) {
      const phone = await createSyncedPhone(amina);
      phone.crashAfterWrite(nth);
      await phone.target(GARDES);
      expect([phone.events().length, phone.events(GARDES).length]).toEqual(halfway);
      await phone.restart();
      await phone.sync();
      expect([getEventStarts(phone), getEventStarts(phone, GARDES), phone.state().leaving]).toEqual(
        [[], threeShiftStarts, []],
      );
    }
  });

  test.for(['denied', 'write-only'])(
    'permission %s or withdrawn turns sync off, and a new grant doubles nothing',
    async (deniedPermission, { threeShiftStarts, createPhone, groupFixture: { amina } }) => {
      const phone = await createPhone(amina);
      const turnOnWith = (permission) => {
        phone.device.permission = permission;
        return phone.app.calendar.turnOn().then(phone.state);
      };
      expect(await turnOnWith(deniedPermission)).toMatchObject({ enabled: false, pause: 'denied' });
      phone.afterWrite(2, () => (phone.device.permission = deniedPermission));
      expect(await turnOnWith('granted')).toMatchObject({ enabled: false, pause: 'denied' });
      expect(await turnOnWith('granted')).toMatchObject({ enabled: true, pause: null });
      expect(getEventStarts(phone)).toEqual(threeShiftStarts);
    },
  );

  test('signing out stops a pass, and the next user inherits nothing', async ({
    threeShiftStarts,
    createPhone,
    groupFixture: { amina, bilal },
  }) => {
    const phone = await createPhone(amina);
    phone.afterWrite(1, () =>
      phone.app.account.signOut().then(() => phone.app.account.enter(bilal.session)),
    );
    await phone.app.calendar.turnOn();
    expect([await phone.sync(), getEventStarts(phone)]).toEqual([[], threeShiftStarts.slice(0, 1)]);
    expect(phone.state()).toMatchObject({ enabled: null, target: null });
    expect(phone.dump()).not.toContain(amina.id);
  });

  test('a background run follows a swap; a locked keychain or a 401 touches nothing', async ({
    createSyncedPhone,
    groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  }) => {
    const phone = await createSyncedPhone(amina);
    await swapShifts(amina, aminaShift, bilal, bilalShift);
    phone.keychainLocked = true;
    const ports = phone.ports();
    await expect(refreshInBackground(ports)).rejects.toThrow('Locked');
    expect(getEventStarts(phone)).toEqual([aminaShift.startsAt]);

    phone.keychainLocked = false;
    await refreshInBackground(ports);
    expect(getEventStarts(phone)).toEqual([bilalShift.startsAt]);
    expect(phone.dump()).toContain('Chaïma Ferhat');

    await officer.delete(`/shifts/${bilalShift.id}`);
    await amina.post('/auth/signout');
    await refreshInBackground(phone.ports());
    expect(getEventStarts(phone)).toEqual([bilalShift.startsAt]);
  });

  test('a shift added twice by hand has one event, is followed alone, and sync adopts it', async ({
    threeShiftStarts,
    createPhone,
    groupFixture: { amina, aminaShift, officer },
  }) => {
    const phone = await createPhone(amina);
    await Promise.all([1, 2].map(() => phone.app.calendar.addShift(aminaShift.id)));
    await officer.patch(`/shifts/${aminaShift.id}`, { location: 'Theatre' });
    await phone.sync();
    expect(phone.events()).toMatchObject([{ location: 'Theatre' }]);
    await phone.app.calendar.turnOn();
    expect(getEventStarts(phone)).toEqual(threeShiftStarts);
  });

  test('a new reminder reaches future events once, and later ones as they are made', async ({
    testServer,
    createSyncedPhone,
    groupFixture: { amina },
  }) => {
    const phone = await createSyncedPhone(amina);
    await phone.app.calendar.chooseReminder(120);
    expect(phone.events()).toMatchObject([{ alarms: [-120] }]);
    editEvent(phone.device, phone.events()[0].id, { alarms: [-5] });
    await testServer.shift(amina, '2027-03-01');
    await phone.sync();
    expect(phone.events()).toMatchObject([{ alarms: [-5] }, { alarms: [-120] }]);
  });

  test('a zone unknown to the phone, and a shift typed decades ahead, double nothing', async ({
    testServer,
    createPhone,
    groupFixture: { amina, aminaShift },
  }) => {
    await testServer.shift(amina, '2072-02-15');
    const phone = await createPhone(amina);
    phone.network = rewriteOwnShifts((own) => ({ ...own, timeZone: 'Africa/Newly_Named' }));
    await phone.app.calendar.turnOn();
    expect([await phone.sync(), getEventStarts(phone)]).toEqual([[], [aminaShift.startsAt]]);
  });
});

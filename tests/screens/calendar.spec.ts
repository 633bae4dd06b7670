import { addEvent } from '../../dev/stand-ins/calendar/device';
import { login, tour } from './tour';

const GARDES = '3';
const UNKNOWN_SHIFT_ID = '00000000-0000-4000-8000-000000000000';

tour(
  'calendar',
  login('member'),
  async ({ shot, press, open, back, all, page, radio, standIn }) => {
    async function editDevice(edit) {
      const { device } = await standIn('calendar');
      edit(device);
      await page.evaluate(
        (state) => {
          sessionStorage.calendar = JSON.stringify({
            ...JSON.parse(sessionStorage.calendar),
            state,
          });
        },
        { device },
      );
      await page.reload();
      await open('roster.title');
    }

    await shot('roster-sync-invitation');
    await press('calendar.introTitle');
    await shot('calendar-off');
    await back();
    await all('shift-row').nth(1).click();
    await press('calendar.add');
    await press('calendar.added');
    await shot('calendar-added-shift');
    await press('calendar.openSettings');
    await shot('calendar-added-only');

    await page.getByRole('switch').click();
    await radio(/^2 /).click();
    await shot('calendar');
    await page.getByRole('switch').click();
    await shot('calendar-turn-off');

    await editDevice((device) => {
      for (const { title, start, end, location, notes } of Object.values(device.events))
        addEvent(device, GARDES, { title, start, end, location, notes });
    });
    await shot('roster-sync-copies');
    await press('calendar.copiesAlert');
    await shot('calendar-copies');

    await editDevice((device) => {
      const event = Object.values(device.events).at(-1);
      event.notes = event.notes.replace(/[0-9a-f-]{36}(?=-\w{13}$)/, UNKNOWN_SHIFT_ID);
    });
    await press('calendar.needsAnswer');
    await shot('calendar-orphans');

    await editDevice((device) => (device.calendars[1].unreadable = true));
    await shot('roster-sync-paused');
    await press('calendar.paused');
    await shot('calendar-unreadable');

    await editDevice((device) => (device.calendars = []));
    await press('calendar.paused');
    await shot('calendar-none');

    await editDevice((device) => (device.permission = 'denied'));
    await press('calendar.paused');
    await shot('calendar-denied');
  },
);

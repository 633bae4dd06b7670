import { login, tour } from './tour';

tour('calendar', login('member'), async ({ shot, press, open, page, radio }) => {
  const changeDevice = async (changes) => {
    await page.evaluate((fields) => {
      const kept = JSON.parse(sessionStorage.calendar);
      Object.assign(kept.state.device, fields);
      sessionStorage.calendar = JSON.stringify(kept);
    }, changes);
    await page.reload();
    await open('roster.title');
  };

  await press('settings.title');
  await press('calendar.title');
  await page.getByRole('switch').click();
  await radio('Gardes').click();
  await shot('calendar');
  await page.getByRole('switch').click();
  await shot('calendar-turn-off');

  await changeDevice({ calendars: [] });
  await shot('roster-sync-paused');
  await press('calendar.paused');
  await shot('calendar-none');
  await changeDevice({ permission: 'denied' });
  await press('calendar.paused');
  await shot('calendar-denied');
});

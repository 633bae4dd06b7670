import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { swapShifts } from '../support/builders';

const wide = { viewport: { width: 1200, height: 900 } };
const wideAndroid = { ...wide, path: '/?os=android' };

const getEvents = ({ page }) =>
  page.getByRole('region', { name: 'Phone calendar' }).getByRole('listitem');
const getSwitch = ({ page }) => page.getByRole('switch', { name: 'Sync my shifts' });
const getRemovalCheckbox = ({ page }) =>
  page.getByRole('checkbox', { name: 'Remove my future shifts' });

async function turnSyncOn(phone) {
  await phone.tap('Your shifts in Google Calendar');
  await getSwitch(phone).click();
}

async function openSyncedPhone(openPhone, user, options = wide) {
  const phone = await openPhone(user, options);
  await turnSyncOn(phone);
  await expect(phone.text('1 shift up to date')).toBeVisible();
  return phone;
}

async function openSignOutSheet(phone) {
  await phone.tap('Settings');
  await phone.tap('Sign out');
}

async function setCalendarState({ page }, title, state) {
  const calendars = page.getByRole('region', { name: 'Phone calendar' }).locator('details');
  await calendars.evaluate((details) => (details.open = true));
  await calendars.getByRole('combobox', { name: title }).selectOption(state);
}

/** Erases the app's storage and its permission. The phone's calendars keep their events. */
async function reinstall({ page }) {
  await page.addInitScript(() => {
    if (!sessionStorage.reinstall) return;
    const calendar = JSON.parse(sessionStorage.calendar);
    calendar.state.device.permission = 'undetermined';
    sessionStorage.clear();
    sessionStorage.calendar = JSON.stringify(calendar);
  });
  await page.evaluate(() => (sessionStorage.reinstall = 'true'));
  await page.reload();
}

test('events follow a swap for both people, and an officer’s edit', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  openPhone,
}) => {
  const [aminaPhone, bilalPhone] = await Promise.all([
    openSyncedPhone(openPhone, amina),
    openSyncedPhone(openPhone, bilal, wideAndroid),
  ]);
  await expect(getEvents(aminaPhone)).toHaveText([/15 Feb Shift 08:00–20:00/]);

  await swapShifts(amina, aminaShift, bilal, bilalShift);
  await bilalPhone.tap('Run the background task');
  await expect(getEvents(bilalPhone)).toHaveText([/15 Feb Shift 08:00–20:00/]);
  await expect(getEvents(aminaPhone)).toHaveText([/18 Feb Shift 20:00–08:00/]);

  await officer.patch(`/shifts/${bilalShift.id}`, { date: '2027-02-19' });
  await expect(getEvents(aminaPhone)).toHaveText([/19 Feb/]);
});

test('events follow the chosen target, reminder and language', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await phone.radio('Gardes').click();
  await phone.radio(/^2 h/).click();
  await phone.back();
  await phone.tap('Settings');
  await expect(phone.button(/^Calendar/)).toContainText('Google · Gardes');
  await phone.radio('Français').click();
  await expect(getEvents(phone)).toHaveText([/Garde 08:00–20:00.*Gardes · alarm -120 min/]);
});

test('turning sync off removes future events', async ({ groupFixture: { amina }, openPhone }) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await getSwitch(phone).click();
  await phone.tap('Turn sync off');
  await expect(getEvents(phone)).toHaveCount(0);
  await expect(phone.text('Your shifts in Google Calendar')).toBeVisible();
});

test('a dismissed invitation does not return', async ({ groupFixture: { amina }, openPhone }) => {
  const phone = await openPhone(amina);
  await phone.tap('Dismiss');
  await phone.page.reload();
  await phone.tab('Roster').click();
  await expect(phone.all('shift-row')).toBeVisible();
  await expect(phone.text('Google Calendar')).toHaveCount(0);
});

test('a member without shifts is not invited', async ({
  testServer,
  groupFixture: { group },
  openPhone,
}) => {
  const phone = await openPhone(await testServer.member(group, 'Nadia Mernissi'));
  await expect(phone.text(phone.words('roster.noOwnShift'), true)).toBeVisible();
  await expect(phone.text('Google Calendar')).toHaveCount(0);
});

test('denied permission turns the switch off until it is granted', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, wide);
  await phone.field('Deny permission').check();
  await turnSyncOn(phone);
  await expect(phone.text('Tanawub needs full access')).toBeVisible();
  await expect(getSwitch(phone)).not.toBeChecked();

  await phone.tap('Open the phone’s settings');
  await expect(getEvents(phone)).toHaveCount(1);
  await expect(getSwitch(phone)).toBeChecked();
  await expect(phone.text('Tanawub needs full access')).toHaveCount(0);
});

test('revoked permission shows on Roster and Settings, although another phone turned sync off', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await phone.back();
  await expect.poll(async () => (await amina.get('/account')).body.calendarId).not.toBeNull();
  await amina.patch('/account', { calendarSync: false });
  await phone.field('Deny permission').check();
  await expect(phone.button('Calendar sync is paused')).toBeVisible();
  await phone.tap('Settings');
  await expect(phone.button(/^Calendar/)).toContainText('Paused');
});

test('an unreadable target suggests another, and its copies go with one tap', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina, wideAndroid);
  await setCalendarState(phone, 'resident@gmail.example', 'unreadable');
  await expect(phone.text('cannot read the events of resident@gmail.example')).toBeVisible();
  await phone.tap('Use Gardes');
  await expect(getEvents(phone)).toHaveCount(2);

  await setCalendarState(phone, 'resident@gmail.example', 'usable');
  await phone.tap('Remove the copy from resident@gmail.example');
  await expect(getEvents(phone)).toHaveText([/Gardes/]);
});

test('after a default sign-out, the next member sees only their own events', async ({
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await phone.back();
  await openSignOutSheet(phone);
  await expect(getRemovalCheckbox(phone)).toBeChecked();
  await phone.tap('Sign out');
  await phone.signIn(bilal);
  await turnSyncOn(phone);
  await expect(getEvents(phone)).toHaveText([/18 Feb/]);
});

test('sign-out keeps the events of a member who opts out', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await phone.back();
  await openSignOutSheet(phone);
  await getRemovalCheckbox(phone).click();
  await phone.tap('Sign out');
  await expect(phone.tab('Home')).toBeVisible();
  await expect(getEvents(phone)).toHaveCount(1);
});

test('signing out after a 401 removes the events', async ({
  groupFixture: { amina },
  openPhone,
  testServer,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  const token = await phone.page.evaluate(() => sessionStorage['secret:session-token']);
  await testServer.as(token).post('/auth/signout');
  await phone.page.reload();
  await expect(phone.field(phone.words('account.password'))).toBeVisible();
  await expect(getEvents(phone)).toHaveCount(1);

  await phone.tap(/^(Back|Close)$/);
  await openSignOutSheet(phone);
  await expect(getRemovalCheckbox(phone)).toBeChecked();
  await phone.tap('Sign out');
  await expect(getEvents(phone)).toHaveCount(0);
});

test('deleting the account after a reinstall removes the events', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await expect.poll(async () => (await amina.get('/account')).body.calendarSync).toBe(true);
  await reinstall(phone);
  await phone.signIn(amina);
  await phone.tap('Settings');
  await phone.tap(phone.words('deletion.title'));
  await phone.tap(phone.words('deletion.submit'));
  await expect(getRemovalCheckbox(phone)).toBeChecked();
  await expect(getEvents(phone)).toHaveCount(1);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.words('deletion.submit') })
    .click();
  await expect(phone.text(phone.words('deletion.done'))).toBeVisible();
  await expect(getEvents(phone)).toHaveCount(0);
});

test('the reminder is shown after a reinstall', async ({ groupFixture: { amina }, openPhone }) => {
  const phone = await openSyncedPhone(openPhone, amina);
  await phone.radio(/^2 h/).click();
  await expect.poll(async () => (await amina.get('/account')).body.calendarReminder).toBe(120);
  await reinstall(phone);
  await phone.signIn(amina);
  await turnSyncOn(phone);
  await expect(phone.radio(/^2 h/)).toBeChecked();
});

test('an own shift is added and removed on its detail screen', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, wide);
  await phone.all('shift-row').click();
  await phone.tap('Add to calendar');
  await expect(getEvents(phone)).toHaveText([/15 Feb/]);
  await phone.tap('In your calendar');
  await phone.tap('Remove from the calendar');
  await expect(phone.button('Add to calendar')).toBeVisible();
  await expect(getEvents(phone)).toHaveCount(0);
});

test('a colleague’s shift is added through the system’s form', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, wide);
  await phone.tab('Full service').click();
  await phone.tap('Bilal Toumi');
  await phone.tap('Add to calendar');
  await expect(getEvents(phone)).toHaveText([/18 Feb.*Bilal Toumi/]);
});

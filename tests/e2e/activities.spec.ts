import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { PASSWORD } from '../support/builders';
import { issueCard, upload } from '../support/cards';
import { createPlainImage, publishActivity } from '../support/publishing';

const register = (member, { id }) => member.post(`/activities/${id}/register`).expect(200);
const readActivity = async (user, { id }) => (await user.get(`/activities/${id}`)).body;

async function openActivities(phone) {
  await phone.tab('Community').click();
  await phone.tab('Activities').click();
  return phone;
}

async function openPublishedActivities(phone) {
  await phone.openOfficerArea();
  await phone.tap('Activities');
  await phone.text('Reading ECGs').waitFor();
  return phone;
}

test('a second tap on Register keeps the seat', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer);
  const { tap, text } = await openActivities(await openPhone(amina));
  await tap(/^Register$/);
  await tap('Unregister');
  await expect(text('If you give up your seat')).toBeVisible();
  await tap('Go back');
  expect((await readActivity(amina, activity)).registered).toBe(true);
});

test('a guest who signs in from Register returns to the activity', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await publishActivity(officer, { public: true });
  const { tab, tap, field, text, words } = await openPhone();
  await tab('Community').click();
  await tap('Register');
  await field(words('account.email')).fill(amina.email);
  await field('Password').fill(PASSWORD);
  await field('Password').press('Enter');
  await field('Password').waitFor({ state: 'hidden' });
  await tap('Register');
  await expect(text('Booked')).toBeVisible();
});

test('a date in the past is refused under the date', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  await publishActivity(officer);
  const { tap, radio, button } = await openPublishedActivities(await openPhone(officer));
  await tap('Reading ECGs');
  await tap('Date');
  await radio(/\b3 February/).click();
  await tap('Save');
  await expect(button('Date').locator('..')).toContainText('This date and time have passed');
});

test('a form opened from an outdated list keeps another officer’s date', async ({
  groupFixture: { officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer);
  const { tap, field, text } = await openPublishedActivities(await openPhone(officer));
  await officer.put(`/activities/${activity.id}`, { ...activity, date: '2027-03-14' }).expect(200);
  await tap('Reading ECGs');
  await field('Seats').fill('40');
  await tap('Save');
  await expect(text('Saved', true)).toBeVisible();
  expect(await readActivity(officer, activity)).toMatchObject({ date: '2027-03-14', capacity: 40 });
});

test('removing an activity counts those who registered while the form was open', async ({
  groupFixture: { amina, bilal, officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer, { capacity: 5 });
  await register(amina, activity);
  const { tap, field, text } = await openPublishedActivities(await openPhone(officer));
  await tap('Reading ECGs');
  await field('Seats').waitFor();
  await register(bilal, activity);
  await tap(/^Remove$/);
  await expect(text('2 people are registered')).toBeVisible();
});

test('registrations open from the activity, and can be searched and shared', async ({
  testServer,
  groupFixture: { amina, bilal, officer },
  openPhone,
}) => {
  const activity = await publishActivity(officer, { capacity: 5 });
  for (const member of [bilal, amina]) await register(member, activity);
  await testServer.sql("update members set member_number = '24-04511' where id = $1", [
    bilal.memberId,
  ]);
  const { tap, text, all, field, page } = await openActivities(await openPhone(officer));
  await tap('Reading ECGs');
  await tap('Registrations');
  await expect(text('2 of 5 seats')).toBeVisible();
  await expect(all('registration')).toHaveText([/Amina Benali/, /Bilal Toumi/]);
  await field('Search by name or number').pressSequentially('04511');
  await expect(all('registration')).toHaveText([/Bilal Toumi/]);

  const download = page.waitForEvent('download');
  await tap('Share as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\uFEFFName;.*\r\nAmina/);
});

test('a private activity’s portrait poster is shown whole, and opens', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  const jpeg = await createPlainImage(700, 1000).jpeg().toBuffer();
  await publishActivity(officer, { imageKey: (await upload(officer, jpeg, 'image')).body.key });
  const { tap, button, all } = await openActivities(await openPhone(amina));
  await tap('Reading ECGs');
  const getAspectRatio = () =>
    button('Poster').evaluate((box) => box.offsetWidth / box.offsetHeight);
  await expect.poll(getAspectRatio).toBeCloseTo(0.7);
  await tap('Poster');
  await expect(all('photos').locator('img')).toHaveJSProperty('naturalHeight', 1000);
});

test('a valid scan says whether the member is registered for today’s activities', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await register(amina, await publishActivity(officer, { date: '2027-02-10' }));
  await publishActivity(officer, { date: '2027-02-10', time: '19:00', title: { en: 'Dinner' } });
  await issueCard(amina, officer);
  const scanner = await openPhone(officer);
  await scanner.openOfficerArea();
  await scanner.tap('Scan a card');
  await scanner.tap(scanner.words('cards.allowCamera'));
  await (await openPhone(amina, { beside: scanner })).tab('Card').click();
  await expect(scanner.all('scanned-seat')).toHaveText([
    /RegisteredReading ECGs/,
    /Not registeredDinner/,
  ]);
});

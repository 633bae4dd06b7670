import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test as base } from '../support/browser-test';
import { swapShifts } from '../support/builders';

const test = base.extend({
  /** An officer's phone, on Manage shifts for the fixture's group. */
  async phone({ groupFixture: { officer }, openPhone }, provide) {
    const phone = await openPhone(officer);
    await phone.openOfficerArea();
    await phone.tap('Manage shifts');
    await phone.tap('Choose a group');
    await phone.radio('Group A').click();
    await provide(phone);
  },
});

const getShifts = async (user) => (await user.get('/shifts/mine')).body.shifts;

async function fillNewShift({ tap, radio, field }, { day, start, end, location, name }) {
  await radio(day).click();
  await tap('Add a shift');
  await field('Start').fill(start);
  await field('End').fill(end);
  await field('Location').fill(location);
  await tap('Assigned to');
  await radio(name).click();
}

const AMINA_SHIFT = {
  day: '15 February',
  start: '8',
  end: '20',
  location: 'Emergency',
  name: 'Amina',
};

async function openAminaShift({ radio, tap }) {
  await radio('15 February').click();
  await tap('Amina Benali');
}

test('an empty form names the missing fields', async ({ phone: { tap, text } }) => {
  await tap('Add a shift');
  await tap('Save');
  await expect(text('Fill in this field')).toHaveCount(4);
});

test('a shift is added on the selected day', async ({ phone, groupFixture: { amina } }) => {
  await fillNewShift(phone, { ...AMINA_SHIFT, day: '25 February', start: '20h', end: '8' });
  await expect(phone.text('Ends the next day, 12 h in all')).toBeVisible();
  await phone.tap('Save');

  await expect(phone.radio('25 February · 1 shift')).toBeVisible();
  expect((await getShifts(amina))[1]).toMatchObject({
    date: '2027-02-25',
    start: '20:00',
    end: '08:00',
  });
});

test('an overlap is warned about, then shown as a double booking', async ({ phone }) => {
  await fillNewShift(phone, { ...AMINA_SHIFT, location: 'Theatre' });
  await expect(phone.text('Amina Benali is already on duty then.')).toBeVisible();
  await phone.tap('Save anyway');

  await expect(phone.radio('15 February · 2 shifts · Double booking')).toBeVisible();
  await expect(phone.text('Booked twice. Tap a shift to replace Amina Benali.')).toBeVisible();
});

test('an exact duplicate cannot be saved', async ({ phone }) => {
  await fillNewShift(phone, AMINA_SHIFT);

  await expect(phone.text('This person already has exactly this shift')).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();
});

test('an overlap with another group is a double booking', async ({
  testServer,
  phone,
  groupFixture: { amina },
}) => {
  await testServer.shift(amina, '2027-02-15', { groupId: (await testServer.group('Group B')).id });
  await phone.radio('15 February · 1 shift · Double booking').click();

  await expect(phone.text('Amina Benali is on duty in another group')).toBeVisible();
});

test('a replacement is chosen by availability and load', async ({
  testServer,
  phone,
  groupFixture: { group, aminaShift, bilal, chaima },
}) => {
  await testServer.shift(bilal, '2027-02-14', { start: '18:00', end: '02:00' });
  await testServer.shift(await testServer.record(group, 'Lina Bouzid'), '2027-02-15');
  await openAminaShift(phone);

  await expect(phone.all('candidate-row')).toContainText([
    /Chaïma Ferhat1 shift.*Free/,
    /Bilal Toumi2 shifts · 6 h rest.*Short rest/,
    /Lina Bouzid1 shift.*Already on duty/,
  ]);
  await phone.radio('Chaïma').click();
  await phone.tap('Give the shift to Chaïma Ferhat');
  await expect(phone.text('Shift given to Chaïma Ferhat')).toBeVisible();
  expect((await getShifts(chaima))[0].id).toBe(aminaShift.id);
});

test('a cancelled shift leaves an empty day', async ({ phone }) => {
  await openAminaShift(phone);
  await phone.tap('Edit or cancel the shift');
  await phone.tap(/^Cancel the shift/);
  await phone.tap(/^Cancel the shift/);

  await expect(phone.radio('15 February · No shift')).toBeVisible();
});

test('a stale form cannot cancel a shift that someone has taken', async ({
  phone,
  groupFixture: { amina, aminaShift, bilal },
}) => {
  await openAminaShift(phone);
  await phone.tap('Edit or cancel the shift');
  await swapShifts(amina, aminaShift, bilal);
  await phone.tap(/^Cancel the shift/);
  await phone.tap(/^Cancel the shift/);

  await expect(phone.text('This shift has changed since you opened it')).toBeVisible();
  expect((await getShifts(bilal))[0].id).toBe(aminaShift.id);
});

test('month totals are sorted by the chosen column', async ({ phone: { tap, radio, page } }) => {
  await tap('Month totals');
  await radio('Sort by Nights').click();

  const getTop = async (name) => (await page.getByRole('group', { name }).boundingBox()).y;
  const bilalRow = 'Bilal Toumi · Shifts 1 · Hours 12 · Nights 1 · Weekend 0';
  await expect
    .poll(async () => (await getTop(bilalRow)) < (await getTop('Amina Benali')))
    .toBe(true);
});

test('the average leaves out members with no shift that month', async ({
  testServer,
  groupFixture: { group, officer },
  phone: { tap, text },
}) => {
  const newcomer = await testServer.member(await testServer.group('Group B'), 'Nadia Kaci');
  await officer.post('/members/move', { memberIds: [newcomer.memberId], groupId: group.id });
  await tap('Month totals');
  await text('4 members').waitFor();

  await expect(text('Average 12 h each')).toBeVisible();
});

test('the month is shared as CSV', async ({ phone: { tap, page } }) => {
  await tap('Month totals');
  const downloadEvent = page.waitForEvent('download');
  await tap('Share as CSV');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('cardiology-group-a-2027-02.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFDate;.*Chaïma Ferhat/s);
});

test('the weekend days that an officer sets reach members’ totals', async ({
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await officer.put('/association', { name: { en: 'Residents' } });
  const memberPhone = await openPhone(amina);
  const { tap, page, openOfficerArea } = await openPhone(officer);
  await openOfficerArea();
  await tap('About');
  await tap('Weekend days, Saturday, Sunday');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await tap('Done');
  await tap('Save');

  await expect(memberPhone.text('1 weekend shift')).toBeVisible();
});

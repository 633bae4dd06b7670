import { expect } from '@playwright/test';
import { test } from '../support/browser-test';

test('My shifts shows three rows, Full service all of the group @check-02', async ({
  testServer,
  openPhone,
}) => {
  const group = await testServer.group();
  const amina = await testServer.member(group, 'Amina Benali');
  for (const day of [12, 16, 20]) await testServer.shift(amina, `2027-02-${day}`);
  for (let index = 0; index < 39; index++)
    await testServer.shift(
      await testServer.record(group, `Colleague ${index}`),
      `2027-02-${11 + (index % 13)}`,
    );

  const { all, tab, page } = await openPhone(amina);
  await expect(all('shift-row')).toHaveCount(3);
  await expect(all('shift-row').first()).toContainText(
    /Fri12.*08:00–20:00.*Emergency · A\. Benali/,
  );
  await tab('Full service').click();
  await page.setViewportSize({ width: 390, height: 4000 });
  await expect(all('shift-row')).toHaveCount(42);
});

test('a note is kept, and nobody else sees it @check-03', async ({
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  const hers = await openPhone(amina);
  await hers.all('shift-row').click();
  await hers.field('Private note').pressSequentially('Bring the pager');
  await hers.back();
  await hers.all('shift-row').click();
  await expect(hers.field('Private note')).toHaveValue('Bring the pager');
  await expect(hers.text('Saved')).toBeVisible();

  const his = await openPhone(bilal);
  await his.tab('Full service').click();
  await his.tap('Amina Benali');
  await expect(his.field('Private note')).toHaveValue('');
  await expect(his.button('Request swap')).toBeHidden();
});

test('the month grid opens on today and reaches earlier months', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  await testServer.shift(amina, '2026-12-24', { location: 'Old ward' });
  const { tap, radio, text } = await openPhone(amina, { timezoneId: 'Pacific/Honolulu' });
  await tap('Show the month');
  await expect(radio('Wednesday 10 February')).toBeChecked();
  await tap('Previous month');
  await tap('Previous month');
  await radio('Thursday 24 December').click();
  await tap('Old ward');
  await expect(text('Ended')).toBeVisible();
});

test('an officer adds, reassigns and cancels a shift', async ({
  groupFixture: { officer, amina, bilal },
  openPhone,
}) => {
  const { tap, radio, field, text, openOfficerArea } = await openPhone(officer);
  const theatre = async () =>
    (await amina.get('/shifts')).body.shifts.filter(({ location }) => location === 'Theatre');
  await openOfficerArea();
  await tap('Manage shifts');
  await tap('Choose a group');
  await radio('Group A').click();
  await tap('Add a shift');
  await tap('Save');
  await expect(text('Fill in this field')).toHaveCount(5);

  await tap('Assigned to');
  await radio('Amina').click();
  await tap('Date');
  await radio('25 February').click();
  await field('Start').fill('20h');
  await field('End').fill('8');
  await field('Location').fill('Theatre');
  await expect(text('Ends the next day, 12 h in all')).toBeVisible();
  await tap('Save');
  await expect.poll(theatre).toMatchObject([{ date: '2027-02-25', start: '20:00', end: '08:00' }]);

  await tap('Theatre');
  await tap('Assigned to');
  await radio('Bilal').click();
  await tap('Save');
  await expect.poll(theatre).toMatchObject([{ assigneeId: bilal.memberId }]);

  await tap(/Bilal.*Theatre/);
  await tap('Cancel the shift');
  await tap('Cancel the shift');
  await expect.poll(theatre).toEqual([]);
});

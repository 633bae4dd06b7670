import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { swapShifts } from '../support/builders';

const NIGHT = { start: '20:00', end: '08:00' };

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
  await expect(text('1 shift · 12 h · 0 nights · 0 weekend shifts')).toBeVisible();
  await radio('Thursday 24 December').click();
  await tap('Old ward');
  await expect(text('Ended')).toBeVisible();
});

test('the month’s totals include the shifts already worked', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-02', { start: '08:00', end: '14:00' });
  await testServer.shift(amina, '2027-02-06', NIGHT);
  const { text, all } = await openPhone(amina);

  await expect(text('3 shifts · 30 h · 1 night · 1 weekend shift')).toBeVisible();
  await expect(all('shift-row')).toHaveCount(1);
});

test('a night is a shift that includes 02:00', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-20', { start: '00:00', end: '08:00', location: 'Early' });
  await testServer.shift(amina, '2027-02-22', { start: '12:00', end: '00:00', location: 'Late' });
  const { tap, text, back } = await openPhone(amina);

  await tap('Early');
  await expect(text('Your night shift')).toBeVisible();
  await back();
  await tap('Late');
  await expect(text('Your day shift')).toBeVisible();
});

test('after midnight, the month shows the night that is running', async ({
  testServer,
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-18', NIGHT);
  testServer.setTime('2027-02-19T00:30:00Z');
  const { tap, tab, text, all } = await openPhone(bilal);
  await tap('Show the month');

  await expect(all('shift-row')).toContainText(['Bilal Toumi']);
  await expect(text('You have no shift that day')).toBeHidden();
  await tab('Full service').click();
  await expect(all('shift-row')).toContainText(['Amina Benali', 'Bilal Toumi']);
});

test('a day shows both own shifts, and counts people on duty', async ({
  testServer,
  groupFixture: { amina, bilal },
  openPhone,
}) => {
  await testServer.shift(amina, '2027-02-15', NIGHT);
  await testServer.shift(bilal, '2027-02-15');
  const { tap, tab, radio } = await openPhone(amina);
  await tap('Show the month');
  await tab('Full service').click();

  await expect(radio('15 February')).toHaveAccessibleName(
    'Monday 15 February · 08:00–20:00 · 20:00–08:00 +1 · 2 on duty',
  );
});

test('a roster that fails to refresh warns until a retry succeeds', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const { page, all, button, setVisible } = await openPhone(amina);
  await all('shift-row').waitFor();
  let isFailing = true;
  await page.route('**/shifts', (route) =>
    isFailing
      ? route.fulfill({
          status: 500,
          headers: {
            'x-server-time': String(Date.parse('2027-02-10T09:01Z')),
            'x-utc-offset': '0',
          },
        })
      : route.continue(),
  );
  await setVisible(true);
  const warning = button('The roster could not be updated');

  await expect(warning).toBeVisible();
  await expect(all('shift-row')).toHaveCount(1);
  isFailing = false;
  await warning.dispatchEvent('click');
  await expect(warning).toBeHidden();
});

test('Shift detail names the handover and the previous assignee', async ({
  testServer,
  groupFixture: { group, amina, bilal, bilalShift, chaima },
  openPhone,
}) => {
  const { location } = bilalShift;
  await testServer.shift(chaima, '2027-02-18', { location });
  await testServer.shift(await testServer.record(group, 'Walid Gharbi'), '2027-02-19', {
    location,
  });
  await swapShifts(bilal, bilalShift, amina);
  const { tap, text, all } = await openPhone(amina);
  await tap(location);

  await expect(text('Taken over from Bilal Toumi')).toBeVisible();
  await expect(all('handover-side')).toHaveText([
    'You relieve · 20:00Chaïma Ferhat',
    /Relieved by · .08:00 \+1.Walid Gharbi/,
  ]);
});

test.describe('the note of a cancelled shift', () => {
  test.beforeEach(async ({ groupFixture: { amina, aminaShift } }) => {
    await amina.put(`/shifts/${aminaShift.id}/note`, { text: 'Locker 12' });
  });

  test('opens from its day', async ({
    groupFixture: { amina, aminaShift, officer },
    openPhone,
  }) => {
    const { tap, radio, field, text } = await openPhone(amina);
    await tap('Show the month');
    await radio('15 February').click();
    await officer.delete(`/shifts/${aminaShift.id}`);
    await tap('Locker 12');

    await expect(text('This shift was cancelled')).toBeVisible();
    await expect(field('Private note')).toHaveValue('Locker 12');
  });

  test('opens from the notification', async ({
    groupFixture: { amina, aminaShift, officer },
    openPhone,
  }) => {
    await officer.delete(`/shifts/${aminaShift.id}`);
    const { tap, field } = await openPhone(amina);
    await tap('Notifications');
    await tap('15 Feb');

    await expect(field('Private note')).toHaveValue('Locker 12');
  });
});

import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { askSwap } from '../support/builders';

const wide = { viewport: { width: 1200, height: 900 } };
const eventsOn = ({ page }) =>
  page.getByRole('region', { name: 'Phone calendar' }).getByRole('listitem');
const switchOn = ({ page }) => page.getByRole('switch', { name: 'Sync my shifts' });

async function flipSync(phone) {
  await phone.tap('Settings');
  await phone.tap(/^Calendar/);
  await switchOn(phone).click();
}

test('events follow a swap for both people, and an officer’s edit', async ({
  groupFixture: { amina, aminaShift, bilal, bilalShift, officer },
  openPhone,
}) => {
  const [hers, his] = await Promise.all([
    openPhone(amina, wide),
    openPhone(bilal, { ...wide, path: '/?os=android' }),
  ]);
  for (const phone of [hers, his]) {
    await flipSync(phone);
    await expect(phone.text('1 shift up to date')).toBeVisible();
  }
  await expect(eventsOn(hers)).toHaveText([/15 Feb Shift 08:00–20:00/]);

  await askSwap(amina, aminaShift, bilal, bilalShift);
  await his.tap(/^Tap$/);
  await his.tap('Accept');
  await expect(eventsOn(his)).toHaveText([/15 Feb Shift 08:00–20:00/]);
  await expect(eventsOn(hers)).toHaveText([/18 Feb Shift 20:00–08:00/]);

  await officer.patch(`/shifts/${bilalShift.id}`, { date: '2027-02-19' });
  await hers.setVisible(true);
  await expect(eventsOn(hers)).toHaveText([/19 Feb/]);

  await eventsOn(hers).getByRole('button', { name: 'Delete' }).click();
  await hers.tap('Run the background task');
  await hers.radio('Gardes').click();
  await hers.radio(/^2 h/).click();
  await expect(eventsOn(hers)).toHaveText([/19 Feb.*Gardes · alarm -120 min/]);

  await switchOn(hers).click();
  await hers.page.getByRole('checkbox', { name: 'Remove my future shifts' }).click();
  await hers.tap('Turn sync off');
  await expect(eventsOn(hers)).toHaveCount(0);
});

test('denied permission turns the switch off, and says why there and on the Roster tab', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, wide);
  await phone.field('Deny permission').check();
  await flipSync(phone);
  await expect(phone.text('Tanawub needs full access')).toBeVisible();
  await expect(switchOn(phone)).not.toBeChecked();

  await phone.tap('Open the phone’s settings');
  await switchOn(phone).click();
  await expect(eventsOn(phone)).toHaveCount(1);
  await phone.field('Deny permission').check();
  await phone.page.reload();
  await phone.tab('Roster').click();
  await phone.tap('Calendar sync is paused');
  await expect(switchOn(phone)).not.toBeChecked();
});

test('a single shift is added by hand, and a colleague’s through the system’s form', async ({
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, wide);
  await phone.all('shift-row').click();
  await phone.tap('Add to calendar');
  await expect(phone.button('In your calendar')).toBeVisible();
  await phone.back();
  await phone.tab('Full service').click();
  await phone.tap('Bilal Toumi');
  await phone.tap('Add to calendar');
  await expect(eventsOn(phone)).toHaveText([/15 Feb/, /18 Feb.*Bilal Toumi/]);
});

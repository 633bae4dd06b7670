import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { issueCard } from '../support/cards';
import { collectRenderedText, installRenderLog } from '../support/render-log';

// Screens also render when the minute changes, so each test starts at the beginning of one.
const START_OF_MINUTE = '2027-02-10T10:00:01Z';

async function resetClock(testServer, { page, setVisible }) {
  testServer.setTime(START_OF_MINUTE);
  await setVisible(true);
  await page.waitForTimeout(2000);
}

const options = { before: (page) => page.addInitScript(installRenderLog) };

test('typing a note renders neither the screen nor the list', async ({
  testServer,
  groupFixture: { amina },
  openPhone,
}) => {
  const phone = await openPhone(amina, options);
  const noteField = phone.page.getByRole('textbox');
  await phone.all('shift-row').click();
  await noteField.fill('Badge');
  await resetClock(testServer, phone);

  const renderedText = await collectRenderedText(phone.page, () =>
    noteField.pressSequentially(', keys'),
  );
  expect(renderedText).toContain('11 / 2000');
  expect(renderedText).not.toContain('Emergency');
});

test('the countdown does not render the card', async ({
  testServer,
  groupFixture: { amina, officer },
  openPhone,
}) => {
  await issueCard(amina, officer);
  const phone = await openPhone(amina, options);
  await phone.tab('Card').click();
  await phone.all('card-code').waitFor();
  await resetClock(testServer, phone);

  const renderedText = await collectRenderedText(phone.page, () => phone.page.waitForTimeout(3000));
  expect(renderedText).toContain('New code in');
  expect(renderedText).not.toContain('Amina Benali');
});

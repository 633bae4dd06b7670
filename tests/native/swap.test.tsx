import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getOwnShifts } from '@/lib/api/roster';
import { i18n } from '@/lib/i18n';
import { getLogin, setUpSeededApp, WAIT_OPTIONS } from './app';

const MESSAGE = 'I am on a course';

const { startRuntime, mountApp } = setUpSeededApp();

async function press(role, name) {
  const [element] = await screen.findAllByRole(role, { name, disabled: false }, WAIT_OPTIONS);
  fireEvent.press(element);
}

function waitForSwap(otherName, statusKey) {
  return waitFor(() => {
    const swap = screen.getAllByTestId('swap').find((card) => within(card).queryByText(otherName));
    expect(within(swap).getByText(i18n.t(statusKey))).toBeVisible();
  }, WAIT_OPTIONS);
}

test('a shift is handed over, from the request to its acceptance', async () => {
  const requester = await startRuntime(getLogin('member', 0));
  const [shift] = (await getOwnShifts(requester.api)).shifts;
  await mountApp(requester);
  await press('tab', new RegExp(i18n.t('roster.title')));
  fireEvent.press((await screen.findAllByTestId('shift-row', {}, WAIT_OPTIONS))[0]);
  await press('button', i18n.t('swaps.request'));
  await press('button', new RegExp(i18n.t('swaps.pickColleague')));
  fireEvent.changeText(
    await screen.findByLabelText(i18n.t('swaps.findColleague'), {}, WAIT_OPTIONS),
    'Karim',
  );
  await press('radio', /Karim Haddad/);
  fireEvent.changeText(screen.getByLabelText(i18n.t('swaps.message')), MESSAGE);
  await press('button', i18n.t('swaps.send'));
  await waitForSwap('Karim Haddad', 'swaps.pending');
  screen.unmount();

  const recipient = await startRuntime(getLogin('member', 1));
  await mountApp(recipient);
  await press('tab', new RegExp(i18n.t('swaps.title')));
  await screen.findByText(MESSAGE, { exact: false }, WAIT_OPTIONS);
  await press('button', i18n.t('swaps.accept'));
  await waitForSwap('Yasmine Belkacem', 'swaps.accepted');

  const { shifts } = await getOwnShifts(recipient.api);
  expect(shifts.map(({ id }) => id)).toContain(shift.id);
});

import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import '@/index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));

test('the release entry mounts with its styles, and restarts once for Arabic', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);

  fireEvent.press(await screen.findByRole('tab', { name: 'Roster' }, { timeout: 60_000 }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toHaveStyle({
    backgroundColor: '#1B5E3F',
    minHeight: 48,
  });
  expect(reloadAppAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));
  expect(await screen.findByText('اللغة')).toBeVisible();
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

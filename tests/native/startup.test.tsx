import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import * as sqlite from 'expo-sqlite';
import { Root } from '@/app/root';
import { runtimeFor } from '@/lib/runtime';
import { createNativeTestPorts } from './ports';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: async () => {},
  deleteItemAsync: async () => {},
}));
jest.spyOn(console, 'warn').mockImplementation(() => {});

const WAIT_OPTIONS = { timeout: 30_000 };
const user = {
  id: 'user',
  email: 'amina@example.org',
  status: 'pending',
  emailConfirmed: true,
  fullName: 'Amina Benali',
};
const createNativeError = (code) => Object.assign(new Error('Native failure'), { code });

let ports;

// An earlier process has signed in and left an unsent note. The phone has no network.
beforeEach(async () => {
  sqlite.openDatabaseAsync.mockClear();
  getItemAsync.mockResolvedValue(null);
  const server = { baseURL: '', adapter: () => Promise.reject(new Error('No network')) };
  const earlierPorts = { ...createNativeTestPorts(''), server };
  const earlierRuntime = await runtimeFor(earlierPorts);
  await earlierRuntime.account.enter({ token: 'token', user });
  earlierRuntime.notes.edit('shift', 'Unsent note');
  ports = { ...earlierPorts };
});

test('a token that cannot be decrypted leads to the sign-in screen', async () => {
  getItemAsync.mockRejectedValue(createNativeError('ERR_DECRYPT'));
  render(<Root ports={ports} />);
  expect(await screen.findByLabelText('Password', {}, WAIT_OPTIONS)).toBeVisible();
});

test('a token that cannot be decrypted keeps unsent notes for the next sign-in', async () => {
  getItemAsync.mockRejectedValue(createNativeError('ERR_DECRYPT'));
  const { account, notes } = await runtimeFor(ports);
  await account.enter({ token: 'new-token', user });
  expect(notes.store.getState().shift).toMatchObject({ text: 'Unsent note', unsent: true });
});

test('a persistent failure shows Retry, which starts the app once the cause is gone', async () => {
  getItemAsync.mockRejectedValue(createNativeError('ERR_KEY_CHAIN'));
  render(<Root ports={ports} />);
  expect(await screen.findByText('Tanawub could not start', {}, WAIT_OPTIONS)).toBeVisible();

  getItemAsync.mockResolvedValue('token');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('tab', { name: 'Roster' }, WAIT_OPTIONS)).toBeVisible();
});

test('a retried start does not open SQLite again', async () => {
  getItemAsync.mockRejectedValueOnce(createNativeError('ERR_KEY_CHAIN'));
  await expect(runtimeFor(ports)).rejects.toThrow('Native failure');
  await runtimeFor(ports);
  expect(sqlite.openDatabaseAsync).toHaveBeenCalledTimes(1);
});

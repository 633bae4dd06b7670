import { jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { isActWarning } from './act-warning';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real adapter runs, over sql.js in place of the native module.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const sqlite = new (await jest.requireActual('sql.js/dist/sql-wasm-inline.js')()).Database();
    const { run, all } = jest.requireActual('../../dev/stand-ins/database').databaseOver(sqlite);
    return {
      execAsync: async (statements) => sqlite.exec(statements),
      runSync: run,
      getAllSync: all,
    };
  }),
}));

// Requests go through React Native's own XMLHttpRequest and FormData, as they do on a phone.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: jest.requireActual('./networking').nativeNetworking,
}));
for (const name of ['XMLHttpRequest', 'FormData'])
  globalThis[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: false, canAskAgain: true, status: 'undetermined' }],
}));

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => webcrypto.randomUUID(),
    digest: (algorithm, data) => webcrypto.subtle.digest(algorithm, data),
  };
});

// FlashList renders no row without measurements. Its own jestSetup needs an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  async registerTaskAsync() {},
  async unregisterTaskAsync() {},
}));

// TanStack Query's garbage collection timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The app runs on real timers against a real server, so updates also happen outside act().
const logError = console.error;
console.error = (message, ...args) => {
  if (!isActWarning(message)) logError(message, ...args);
};

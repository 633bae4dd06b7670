import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real adapter runs, over sql.js in place of the native module.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const sqlite = new (await jest.requireActual('sql.js/dist/sql-wasm-inline.js')()).Database();
    const { run, all } = jest.requireActual('../../dev/stand-ins/database').databaseOver(sqlite);
    return {
      execAsync: async (statements) => sqlite.exec(statements),
      runSync: run,
      getAllSync: all,
    };
  },
}));

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

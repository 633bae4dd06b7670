// Session storage belongs to one tab and survives its reloads, which makes each tab a phone.
import { fromByteArray, toByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasm from 'sql.js/dist/sql-wasm-browser.wasm';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/lib/ports/database';
import type { SecureStore } from '@/lib/ports/secure-store';
import { databaseOver } from './database';

export function tabStore<State>(name: string, initial: State): StoreApi<State> {
  return createStore(
    persist(() => initial, { name, storage: createJSONStorage(() => sessionStorage) }),
  );
}

export const tabSecureStore: SecureStore = {
  read: async (name) => sessionStorage.getItem(`secret:${name}`),
  write: async (name, value) => sessionStorage.setItem(`secret:${name}`, value),
  erase: async (name) => sessionStorage.removeItem(`secret:${name}`),
};

export async function openTabDatabase(): Promise<Database> {
  const engine = await initSqlJs({ locateFile: () => Asset.fromModule(wasm).uri });
  const sqlite = new engine.Database(toByteArray(sessionStorage.getItem('database') ?? ''));
  const eraseForGood = () => sqlite.run('pragma secure_delete = on');
  let pending: ReturnType<typeof setTimeout> | undefined;

  function save() {
    sessionStorage.setItem('database', fromByteArray(sqlite.export()));
    // Exporting reopens the database, which forgets its pragmas.
    eraseForGood();
  }

  eraseForGood();
  addEventListener('pagehide', save);
  return databaseOver(sqlite, () => {
    clearTimeout(pending);
    pending = setTimeout(save, 500);
  });
}

const cache = () => caches.open('files');

/** Files are too large for session storage, which holds only their index. */
export const tabDisk = () => ({
  index: tabStore('disk', { files: {} }),
  contents: {
    get: async (id: string) => (await (await cache()).match(id))?.bytes(),
    set: async (id: string, bytes: Uint8Array<ArrayBuffer>) =>
      (await cache()).put(id, new Response(bytes)),
    delete: async (id: string) => (await cache()).delete(id),
  },
});

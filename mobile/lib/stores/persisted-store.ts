import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../offline/key-value-store';

/** A zustand store whose every state is in SQLite before anything else hears of it. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStore,
  key: string,
  initial: State,
): StoreApi<State> {
  const store = createStore<State>(() => ({ ...initial, ...storage.read<State>(key) }));
  store.subscribe((state) => storage.write(key, state));
  return store;
}

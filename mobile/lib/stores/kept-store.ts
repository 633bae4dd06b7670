import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Shelf } from '../offline/shelf';

/** A zustand store whose every state is in SQLite before anything else hears of it. */
export function keptStore<State extends object>(
  shelf: Shelf,
  key: string,
  initial: State,
): StoreApi<State> {
  const store = createStore<State>(() => ({ ...initial, ...shelf.read<State>(key) }));
  store.subscribe((state) => shelf.write(key, state));
  return store;
}

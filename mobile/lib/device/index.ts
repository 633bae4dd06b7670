import { addNetworkStateListener } from 'expo-network';
import type { Ports } from '../ports';
import { openDatabase } from './database';
import { setDirection } from './direction';
import { secureStore } from './secure-store';

export const devicePorts = (baseURL: string): Ports => ({
  server: { baseURL },
  openDatabase,
  secureStore,
  setDirection,
  watchNetwork(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
});

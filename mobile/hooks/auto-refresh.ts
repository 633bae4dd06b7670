import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { MINUTE, SECOND } from '@tanawub/shared/time';
import { followChanges } from '@/lib/changes';
import { checkConnection, refreshStores } from '@/lib/refresh';
import type { Runtime } from '@/lib/runtime';
import { useMember, useOffline, useRuntime, useUser } from './runtime';

const CONNECTION_CHECK_INTERVAL = 4 * SECOND;

/** TanStack Query then refetches on each return to the foreground or to the network. */
function connectQueryManagers({ connection }: Runtime): void {
  focusManager.setEventListener((setFocused) => {
    // iOS is `inactive` under a system prompt or the app switcher, where the app is still visible.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
  // Online means that the server responds. A hospital's captive portal is a network too.
  onlineManager.setEventListener((setOnline) => {
    setOnline(!connection.getState().offline);
    return connection.subscribe(({ offline }) => setOnline(!offline));
  });
}

/** Keeps the app's data current while it is in the foreground. */
export function useAutoRefresh(): void {
  const runtime = useRuntime();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = !useOffline();
  const failure = useStore(runtime.connection, (connection) => connection.failure);
  const userId = useUser()?.id;
  const memberId = useMember()?.memberId;

  useEffect(() => {
    connectQueryManagers(runtime);
    return runtime.ports.watchNetwork(() => void checkConnection(runtime));
  }, [runtime]);

  useEffect(() => {
    if (!isFocused) return;
    if (isOnline) refreshStores(runtime);
    // Also offline, because the user may have changed the permission in the system settings.
    void runtime.calendar.sync();
  }, [runtime, isFocused, isOnline, memberId]);

  useEffect(() => {
    if (!isFocused || !isOnline || !userId) return;
    let controller = new AbortController();
    void followChanges(runtime, userId, controller.signal);
    // A request that is waiting on the previous network would end only at its timeout.
    const stopWatching = runtime.ports.watchNetwork(() => {
      controller.abort();
      controller = new AbortController();
      void followChanges(runtime, userId, controller.signal);
    });
    return () => {
      stopWatching();
      controller.abort();
    };
  }, [runtime, isFocused, isOnline, userId]);

  useEffect(() => {
    if (!isFocused || (isOnline && !failure)) return;
    const interval = failure === 'update_required' ? MINUTE : CONNECTION_CHECK_INTERVAL;
    const timer = setInterval(() => void checkConnection(runtime), interval);
    return () => clearInterval(timer);
  }, [runtime, isFocused, isOnline, failure]);
}

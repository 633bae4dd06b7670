import { getAdapter } from 'axios';
import type { Ports } from '@/lib/ports';
import { createPollingPush, type Notice } from './polling-push';
import { openTabDatabase, tabSecureStore, tabStore } from './tab-storage';

/** A phone made of a browser tab: its ports, and the state that the panel shows and changes. */
export function createBrowserPhone() {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const network = tabStore('network', { cut: false });
  const tray = tabStore('tray', { notices: [] as Notice[] });

  const server: Ports['server'] = {
    baseURL: port ? `http://${location.hostname}:${port}` : location.origin,
    adapter: (request) =>
      network.getState().cut
        ? Promise.reject(new Error('Airplane mode'))
        : getAdapter('xhr')(request),
  };

  const push = createPollingPush(server, {
    recall: (key) => sessionStorage.getItem(key),
    remember: (key, value) => sessionStorage.setItem(key, value),
    raise(notice) {
      tray.setState(({ notices }) => ({ notices: [notice, ...notices] }));
      if (window.Notification?.permission !== 'granted') return;
      new Notification(notice.title, { body: notice.body }).onclick = () => push.tap(notice);
    },
  });

  const ports: Ports = {
    server,
    openDatabase: openTabDatabase,
    secureStore: tabSecureStore,
    setDirection: (direction) => (document.documentElement.dir = direction),
    watchNetwork(listener) {
      const stop = new AbortController();
      for (const event of ['online', 'offline']) addEventListener(event, listener, stop);
      stop.signal.onabort = network.subscribe(listener);
      return () => stop.abort();
    },
    // `?push=off` runs the app as a release build does, with no channel.
    push: new URLSearchParams(location.search).get('push') === 'off' ? undefined : push,
  };

  return { ports, network, tray, tap: push.tap };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;

import { getAdapter } from 'axios';
import { createAppleSignIn } from '@/lib/device/apple-sign-in';
import { createBrightnessAdapter } from '@/lib/device/brightness';
import { createFileAdapter } from '@/lib/device/files';
import type { Ports } from '@/lib/ports';
import { createFakeAppleModule } from './apple-authentication';
import { createTabCalendar } from './calendar/tab-calendar';
import { prepareCamera } from './camera';
import { downloadsThrough, createFileSystemModule } from './file-system';
import { createPollingPush, type DevPorts, type LocalNotification } from './polling-push';
import { downloadSharedFile } from './share-file';
import { openTabDatabase, tabDisk, tabSecureStore, tabStore } from './tab-storage';
import { FrameViewer } from './web-view';

/** A phone made of a browser tab: its ports, and the state that the panel shows and changes. */
export function createBrowserPhone() {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const options = new URLSearchParams(location.search);
  const calendar = createTabCalendar(options.get('os') === 'android' ? 'android' : 'ios');
  const screen = tabStore('screen', { brightness: 0.4 });
  const network = tabStore('network', { cut: false });
  const tray = tabStore('tray', { notices: [] as LocalNotification[] });

  // expo-haptics calls this, and Chromium logs an error for a call before the first click.
  navigator.vibrate = () => false;

  const server: Ports['server'] = {
    baseURL: port ? `http://${location.hostname}:${port}` : location.origin,
    adapter: (request) =>
      network.getState().cut
        ? Promise.reject(new Error('Airplane mode'))
        : getAdapter('xhr')(request),
    createFilePart: async ({ uri, name }) => new File([await (await fetch(uri)).blob()], name),
  };

  const push = createPollingPush(server, {
    storage: sessionStorage,
    showNotification(notification) {
      tray.setState(({ notices }) => ({ notices: [notification, ...notices] }));
      if (window.Notification?.permission !== 'granted') return;
      new Notification(notification.title, { body: notification.body }).onclick = () =>
        push.handleTap(notification);
    },
  });

  const ports: DevPorts = {
    server,
    openDatabase: openTabDatabase,
    secureStore: tabSecureStore,
    calendar: calendar.port,
    files: createFileAdapter(
      createFileSystemModule({ ...tabDisk(), fetch: downloadsThrough(server) }),
    ),
    shareFile: downloadSharedFile,
    DocumentViewer: FrameViewer,
    brightness: createBrightnessAdapter(
      {
        getBrightnessAsync: async () => screen.getState().brightness,
        setBrightnessAsync: async (brightness) => void screen.setState({ brightness }),
        restoreSystemBrightnessAsync: async () => void screen.setState(screen.getInitialState()),
      },
      calendar.port.platform,
    ),
    appleSignIn:
      calendar.port.platform === 'ios'
        ? createAppleSignIn(createFakeAppleModule(server))
        : undefined,
    // A tab has no scheduler. The panel has a button that runs the task.
    backgroundTask: { define() {}, async setScheduled() {} },
    openSystemSettings: () => calendar.permit(true),
    setDirection: (direction) => (document.documentElement.dir = direction),
    watchNetwork(listener) {
      const stop = new AbortController();
      for (const event of ['online', 'offline']) addEventListener(event, listener, stop);
      stop.signal.onabort = network.subscribe(listener);
      return () => stop.abort();
    },
    // `?push=off` runs the app as a release build does, with no channel.
    push: options.get('push') === 'off' ? undefined : push,
  };

  return { ports, screen, camera: prepareCamera(), network, calendar, tray, tap: push.handleTap };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;

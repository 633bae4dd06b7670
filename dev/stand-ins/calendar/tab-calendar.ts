import { createCalendarAdapter } from '@/lib/device/calendar';
import { tabStore } from '../tab-storage';
import { createCalendarDevice, type CalendarDevice } from './device';
import { createFakeCalendarModule } from './module';

/** React Native Web derives `AppState` from the document's visibility. */
function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** The real calendar adapter over a stand-in device that the tab keeps and the panel shows. */
export function createTabCalendar(platform: CalendarDevice['platform']) {
  const store = tabStore('calendar', { device: createCalendarDevice(platform) });
  const { device } = store.getState();

  function change<Result>(effect: () => Result): Result {
    const result = effect();
    store.setState({ device });
    return result;
  }

  const port = createCalendarAdapter(
    createFakeCalendarModule(device, (_call, effect) => change(effect)),
    device.platform,
  );

  /** Applies a change made in another app, after which the user returns to this one. */
  function changeExternally(effect: () => unknown): void {
    change(effect);
    simulateAppSwitch();
  }

  const permit = (granted: boolean) =>
    changeExternally(() => (device.permission = granted ? 'granted' : 'denied'));
  return { store, change, changeExternally, permit, port };
}

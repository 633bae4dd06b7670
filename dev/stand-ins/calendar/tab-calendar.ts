import { createCalendarAdapter } from '@/lib/device/calendar';
import { tabStore } from '../tab-storage';
import { createCalendarDevice, type CalendarDevice } from './device';
import { createFakeCalendarModule } from './module';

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
  const permit = (granted: boolean) =>
    change(() => (device.permission = granted ? 'granted' : 'denied'));
  return { store, change, permit, port };
}

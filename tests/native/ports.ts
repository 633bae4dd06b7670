import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createDevicePorts } from '@/lib/device';
import { createCalendarAdapter } from '@/lib/device/calendar';
import { createFileAdapter } from '@/lib/device/files';
import { createCalendarDevice } from '../../dev/stand-ins/calendar/device';
import { createFakeCalendarModule } from '../../dev/stand-ins/calendar/module';
import { downloadsThrough, createFileSystemModule } from '../../dev/stand-ins/file-system';

/** Returns the release ports, with fakes for the native modules that jest-expo does not mock. */
export function createNativeTestPorts(baseURL) {
  const calendarModule = createFakeCalendarModule(
    createCalendarDevice(Platform.OS),
    (_call, effect) => effect(),
  );
  const fileSystem = createFileSystemModule({
    index: createStore(() => ({ files: {} })),
    contents: new Map(),
    fetch: downloadsThrough({ baseURL }),
  });
  return {
    ...createDevicePorts(baseURL),
    calendar: createCalendarAdapter(calendarModule, Platform.OS),
    files: createFileAdapter(fileSystem),
    setDirection() {},
  };
}

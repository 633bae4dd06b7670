import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import axios from 'axios';
import { Platform } from 'react-native';
import { createDevicePorts } from '@/lib/device';
import { createCalendarAdapter } from '@/lib/device/calendar';
import { createCalendarDevice } from '../../dev/stand-ins/calendar/device';
import { createFakeCalendarModule } from '../../dev/stand-ins/calendar/module';

/** An axios adapter over node:http, because Jest has no native networking module. */
async function sendWithNodeHttp(config) {
  const options = { method: config.method, headers: config.headers.toJSON() };
  const response = await new Promise((resolve, reject) => {
    const clientRequest = request(axios.getUri(config), options, resolve).on('error', reject);
    config.signal?.addEventListener('abort', () => clientRequest.destroy());
    clientRequest.end(config.data);
  });
  const body = await buffer(response);
  const data = config.responseType === 'arraybuffer' ? body : body.toString();
  return { config, data, status: response.statusCode, headers: response.headers };
}

/** Returns the release ports, with fakes for the native modules that jest-expo does not mock. */
export function createNativeTestPorts(baseURL) {
  const calendarModule = createFakeCalendarModule(
    createCalendarDevice(Platform.OS),
    (_call, effect) => effect(),
  );
  return {
    ...createDevicePorts(baseURL),
    server: { baseURL, adapter: sendWithNodeHttp },
    calendar: createCalendarAdapter(calendarModule, Platform.OS),
    setDirection() {},
  };
}

import { refreshInBackground } from '@/lib/background';
import type { DevPorts } from './stand-ins/polling-push';

/** The release's background task, which also registers the channel, followed by one poll. */
export async function runBackgroundTask(ports: DevPorts): Promise<void> {
  await refreshInBackground(ports);
  await ports.push?.poll();
}

import { create } from 'axios';
import type { Session } from '@tanawub/shared/accounts';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { formatSwapHeadline } from '@tanawub/shared/swap-headlines';
import {
  getRecipientIds,
  isTakenOffer,
  swapList,
  type Swap,
  type SwapStatus,
} from '@tanawub/shared/swaps';
import { SECOND } from '@tanawub/shared/time';
import { formatDay } from '@/lib/i18n/dates';
import { joinWithDots } from '@/lib/names';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Ports } from '@/lib/ports';
import type { PushChannel, PushMessage } from '@/lib/ports/push-channel';

const POLL_INTERVAL = 2 * SECOND;
const STORAGE_KEY = 'push-handled-ids';
/** Stored by `unregister`. The next poll then raises nothing, so no earlier step is replayed. */
const SKIP_EXISTING = 'skip-existing';

export interface LocalNotification extends Omit<PushMessage, 'tapped'> {
  id: string;
  title: string;
  body: string;
}

interface Device {
  storage: Pick<Storage, 'getItem' | 'setItem'>;
  requestPermission?(): Promise<void>;
  showNotification(notification: LocalNotification): unknown;
}

/** Returns one notification per step of `swap` that has the session's user as a recipient. */
function getNotifications(swap: Swap, { user }: Session): LocalNotification[] {
  const { date, location } = swap.fromShift;
  const body = joinWithDots(
    formatDay(date, 'heading', user.locale),
    leftToRight(hoursText(swap.fromShift)),
    location,
  );
  const steps: SwapStatus[] = isTakenOffer(swap) ? ['accepted'] : ['pending', swap.status];
  return [...new Set(steps)]
    .filter((step) => getRecipientIds(swap, step).includes(user.id))
    .map((step) => ({
      id: `${swap.id} ${step}`,
      swapId: swap.id,
      step,
      title: formatSwapHeadline(swap, step, user),
      body,
    }));
}

/** A push channel that polls `GET /swaps`, and shows each step once on this device. */
export function createPollingPush(server: Ports['server'], device: Device) {
  const http = create({ ...server, timeout: 10 * SECOND });
  const handlers = new Set<(message: PushMessage) => void>();
  let session: Session | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let launchTap: LocalNotification | undefined;

  function deliverMessage({ swapId, step }: LocalNotification, tapped: boolean): void {
    for (const handler of handlers) handler({ swapId, step, tapped });
  }

  function getHandledIds(swaps: Swap[], recipient: Session): string[] {
    const stored = device.storage.getItem(STORAGE_KEY);
    if (stored && stored !== SKIP_EXISTING) return JSON.parse(stored) as string[];
    // A new device is notified of pending requests only.
    const skipped = stored ? swaps : swaps.filter(({ status }) => status !== 'pending');
    return skipped.flatMap((swap) => getNotifications(swap, recipient)).map(({ id }) => id);
  }

  const poll = oneAtATime(async () => {
    const recipient = session;
    if (!recipient) return;
    // The next poll makes up for a failed one.
    const response = await http
      .get('/swaps', { headers: { Authorization: `Bearer ${recipient.token}` } })
      .catch(() => undefined);
    const swaps = swapList.safeParse(response?.data).data?.swaps;
    if (!swaps || recipient !== session) return;

    const handledIds = new Set(getHandledIds(swaps, recipient));
    const notifications = swaps.reverse().flatMap((swap) => getNotifications(swap, recipient));
    device.storage.setItem(STORAGE_KEY, JSON.stringify(notifications.map(({ id }) => id)));
    for (const notification of notifications.filter(({ id }) => !handledIds.has(id))) {
      await device.showNotification(notification);
      deliverMessage(notification, false);
    }
  });

  const channel: PushChannel = {
    async register(nextSession) {
      clearInterval(timer);
      session = nextSession;
      timer = setInterval(() => void poll(), POLL_INTERVAL);
      await device.requestPermission?.();
      await poll();
    },
    async unregister() {
      clearInterval(timer);
      session = undefined;
      device.storage.setItem(STORAGE_KEY, SKIP_EXISTING);
    },
    onMessage(handler) {
      handlers.add(handler);
      if (launchTap) deliverMessage(launchTap, true);
      launchTap = undefined;
      return () => handlers.delete(handler);
    },
  };

  /** A tap that launches the app arrives before any handler, so it is kept for the first one. */
  function handleTap(notification: LocalNotification): void {
    if (handlers.size > 0) deliverMessage(notification, true);
    else launchTap = notification;
  }

  return { ...channel, poll, handleTap };
}

export type DevPorts = Ports & { push?: ReturnType<typeof createPollingPush> };

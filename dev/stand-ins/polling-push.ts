import { create } from 'axios';
import type { Session } from '@tanawub/shared/accounts';
import { hoursText } from '@tanawub/shared/shift-rules';
import { leftToRight } from '@tanawub/shared/spelling';
import { formatSwapHeadline } from '@tanawub/shared/swap-headlines';
import { getRecipientIds, swapList, type Swap, type SwapStatus } from '@tanawub/shared/swaps';
import { SECOND } from '@tanawub/shared/time';
import { formatDay } from '@/lib/i18n/dates';
import { joinWithDots } from '@/lib/names';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Ports } from '@/lib/ports';
import type { PushChannel, PushMessage } from '@/lib/ports/push-channel';

const POLL_EVERY = 2 * SECOND;

export interface Notice extends Omit<PushMessage, 'tapped'> {
  id: string;
  title: string;
  body: string;
}

interface Device {
  recall(key: string): string | null;
  remember(key: string, value: string): void;
  prepare?(): Promise<void>;
  raise(notice: Notice): unknown;
}

/** Every step of a request so far that this user should hear of. */
function noticesOf(swap: Swap, { user }: Session): Notice[] {
  const { date, location } = swap.fromShift;
  const body = joinWithDots(
    formatDay(date, 'heading', user.locale),
    leftToRight(hoursText(swap.fromShift)),
    location,
  );
  return [...new Set<SwapStatus>(['pending', swap.status])]
    .filter((step) => getRecipientIds(swap, step).includes(user.id))
    .map((step) => ({
      id: `${swap.id} ${step}`,
      swapId: swap.id,
      step,
      title: formatSwapHeadline(swap, step, user),
      body,
    }));
}

/** A push channel that polls `GET /swaps`, and raises each step once on this device. */
export function createPollingPush(server: Ports['server'], device: Device) {
  const http = create({ ...server, timeout: 10 * SECOND });
  const handlers = new Set<(message: PushMessage) => void>();
  let session: Session | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  const deliver = ({ swapId, step }: Notice, tapped: boolean) =>
    handlers.forEach((handler) => handler({ swapId, step, tapped }));
  const keyOf = ({ user }: Session) => `raised:${user.id}`;

  const poll = oneAtATime(async () => {
    const listener = session;
    if (!listener) return;
    const answer = await http
      .get('/swaps', { headers: { Authorization: `Bearer ${listener.token}` } })
      .catch(() => undefined);
    const swaps = swapList.safeParse(answer?.data).data?.swaps;
    if (!swaps || listener !== session) return;

    const noticesIn = (list: Swap[]) => list.flatMap((swap) => noticesOf(swap, listener));
    const remembered = device.recall(keyOf(listener));
    // A device that starts listening is not told of requests that were over before then.
    const raised = new Set<string>(
      remembered
        ? JSON.parse(remembered)
        : noticesIn(swaps.filter(({ status }) => status !== 'pending')).map(({ id }) => id),
    );
    const notices = noticesIn(swaps.reverse());
    device.remember(keyOf(listener), JSON.stringify(notices.map(({ id }) => id)));
    for (const notice of notices.filter(({ id }) => !raised.has(id))) {
      await device.raise(notice);
      deliver(notice, false);
    }
  });

  const channel: PushChannel = {
    async register(next) {
      clearInterval(timer);
      session = next;
      timer = setInterval(() => void poll(), POLL_EVERY);
      await device.prepare?.();
      await poll();
    },
    async unregister() {
      clearInterval(timer);
      session = undefined;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };

  return { ...channel, tap: (notice: Notice) => deliver(notice, true) };
}

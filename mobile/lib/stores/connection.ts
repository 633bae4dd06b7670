import { MINUTE, SECOND } from '@tanawub/shared/time';

export interface Connection {
  /** True while the app can only read what the phone has stored. */
  offline: boolean;
  /** Set while the server responds, but does not serve the app. */
  failure?: 'server_error' | 'update_required';
}

/** Returns the state that follows a response with `status`. */
export function getConnectionState(status: number): Connection {
  if (status === 426) return { offline: true, failure: 'update_required' };
  return { offline: false, failure: status >= 500 ? 'server_error' : undefined };
}

/** What the server last said of the time. It is kept, so it also serves an offline start. */
interface Clock {
  /** Added to the phone's clock, gives the server's or a little less. */
  offset: number | null;
  /** Minutes by which the association's clocks are ahead of UTC. */
  utcOffset: number;
  lastAnswerAt: number | null;
}

export const unsetClock = (): Clock => ({
  offset: null,
  utcOffset: -new Date().getTimezoneOffset(),
  lastAnswerAt: null,
});

const SHARP_ROUND_TRIP = 2 * SECOND;

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. The lower
 * bound is taken, so the app never runs ahead. A slow answer only replaces an offset it disproves.
 */
export function offsetAfter(
  known: number | null,
  { serverTime, sentAt, receivedAt }: { serverTime: number; sentAt: number; receivedAt: number },
): number {
  const [least, most] = [serverTime - receivedAt, serverTime - sentAt];
  const slow = most - least > SHARP_ROUND_TRIP;
  return slow && known !== null && known >= least && known <= most ? known : least;
}

export const serverNow = (clock: Clock) => Date.now() + (clock.offset ?? 0);

/** An instant near now, on the association's clocks. */
export function wallTime(at: number, utcOffset: number) {
  const text = new Date(at + utcOffset * MINUTE).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

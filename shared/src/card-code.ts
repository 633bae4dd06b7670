import { id } from './fields';
import { SECOND } from './time';

export const CODE_LIFE = 30 * SECOND;

export interface CardCode {
  cardId: string;
  window: number;
}

export const windowAt = (time: number) => Math.floor(time / CODE_LIFE);

/** What the card's secret signs, with HMAC-SHA256. */
export const messageOf = ({ cardId, window }: CardCode) => `${cardId}${window}`;

export const payloadOf = ({ cardId, window }: CardCode, hexDigest: string) =>
  `v1.${cardId}.${window}.${hexDigest.slice(0, 16)}`;

export function readPayload(payload: string): CardCode | undefined {
  const [, typedId, window] =
    /^v1\.([\da-f-]{36})\.(0|[1-9]\d{0,11})\.[\da-f]{16}$/.exec(payload) ?? [];
  const cardId = id.safeParse(typedId).data;
  return cardId ? { cardId, window: Number(window) } : undefined;
}

import { messageOf, payloadOf, type CardCode } from '@tanawub/shared/card-code';

type Bytes = Uint8Array<ArrayBuffer>;
export type Sha256 = (data: Bytes) => Promise<ArrayBuffer>;

const BLOCK_BYTES = 64;

/** RFC 2104, which expo-crypto does not have. Returns lower-case hex. */
export async function hmac(sha256: Sha256, key: Bytes, message: Bytes): Promise<string> {
  const hash = async (data: Bytes) => new Uint8Array(await sha256(data));
  const block = new Uint8Array(BLOCK_BYTES);
  block.set(key.length > BLOCK_BYTES ? await hash(key) : key);
  const keyed = (pad: number, data: Bytes) =>
    hash(Uint8Array.from([...block.map((byte) => byte ^ pad), ...data]));
  const digest = await keyed(0x5c, await keyed(0x36, message));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** What the card's QR code says during one window. */
export async function signCode(sha256: Sha256, hexSecret: string, code: CardCode): Promise<string> {
  const key = Uint8Array.from(hexSecret.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return payloadOf(code, await hmac(sha256, key, new TextEncoder().encode(messageOf(code))));
}

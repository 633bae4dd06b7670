import { BlockList, isIPv6 } from 'node:net';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

/**
 * The default for Express's `trust proxy`. Hop 0 is the peer of the socket, whose address is
 * undefined once it has disconnected. Later hops come from X-Forwarded-For, which a client can set.
 */
export function isLoopbackPeer(address: string | undefined, hopIndex: number): boolean {
  if (hopIndex > 0 || !address) return false;
  return loopbackAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

import ipaddr from 'ipaddr.js';

const INTERNAL_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal', 'carrierGradeNat'];
/** A provider commonly gives one customer a whole /56. */
const IPV6_PREFIX_BITS = 56;
/** Some proxies write `192.0.2.1:4711` or `[2001:db8::1]:4711`, with a new port each time. */
const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

const parseAddress = (text = '') => {
  const address = text.trim().replace(WITH_PORT, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
};

/**
 * The client's IPv4 address or IPv6 network. Unless `trustedHops` says otherwise, a peer on an
 * internal network is taken for the one proxy, and any other peer for the client itself.
 */
export const clientNetwork = ({ socket, headers }, trustedHops) => {
  const peer = parseAddress(socket.remoteAddress);
  const hops = trustedHops ?? (INTERNAL_RANGES.includes(peer?.range()) ? 1 : 0);
  const forwarded = hops > 0 ? headers['x-forwarded-for']?.split(',').slice(-hops)[0] : undefined;
  const address = parseAddress(forwarded) ?? peer;
  return address?.kind() === 'ipv6'
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_BITS}`)}`
    : `${address}`;
};

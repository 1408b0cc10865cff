import ipaddr from 'ipaddr.js';

/** Returns the address that rate limits count a request under. */
export function getClientAddress({ headers, ip }) {
  // Google's front end appends the peer address to X-Forwarded-For. The client controls the rest.
  const addressText = headers['x-forwarded-for']?.split(',').at(-1).trim() ?? ip ?? '';
  if (!ipaddr.isValid(addressText)) return 'unknown';
  const address = ipaddr.process(addressText);
  // An IPv6 subscriber can use every address of its /64 network.
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}

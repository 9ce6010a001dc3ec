import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who is asking, for throttling. One IPv6 customer has a whole /64 to choose addresses from. */
export function clientOf({ ip }: FastifyRequest): string {
  if (!ip?.includes(':')) return ip;
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : null;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address ?? ip);
}

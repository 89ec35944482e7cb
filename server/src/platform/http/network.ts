import { isIPv4 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a limit per network counts by: an IPv4 address, or the /64 that one IPv6 customer is given. */
export function networkOf({ ip: given }: FastifyRequest): string {
  if (isIPv4(given)) return given;
  // Some proxies add the client's port, which would make each connection a network of its own.
  const ip = given.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

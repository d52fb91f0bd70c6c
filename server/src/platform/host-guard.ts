import type { IncomingMessage } from 'node:http';
import { isPrivateHost } from './network';
import type { Settings } from './settings';

const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip'];

/** A trial answers only its own network, directly: not a tunnel, a proxy or a name rebound to its address. */
export function isWelcome({ isPublic }: Settings, { headers, socket }: IncomingMessage): boolean {
  if (isPublic) return true;
  return (
    isPrivateHost((headers.host ?? '').toLowerCase().replace(/:\d+$/, '')) &&
    isPrivateHost(socket.remoteAddress ?? '') &&
    !PROXY_HEADERS.some((name) => name in headers)
  );
}

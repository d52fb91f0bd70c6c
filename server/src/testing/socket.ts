import { io } from 'socket.io-client';
import type { Client } from './client';

/** Opens a socket as `client`. `heard(event)` lists that event's payloads so far. Close it, or let the server's end do so. */
export async function connect({ url, token }: Client) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: [name: string, payload: any][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const heard = (event: string): any[] => events.filter(([name]) => name === event).map(([, payload]) => payload);
  return Object.assign(socket, { heard });
}

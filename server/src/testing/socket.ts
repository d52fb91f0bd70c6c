import { io } from 'socket.io-client';
import type { Client } from './client';

/** Opens a socket as `client`. `heard(event)` lists that event's payloads so far. Close it, or let the server's end do so. */
export async function connect({ url, token }: Client) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: [name: string, payload: any][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  const heard = (event: string): any[] => events.filter(([name]) => name === event).map(([, payload]) => payload);
  /** Resolves once every event that the server has sent so far has arrived. */
  const caughtUp = async (): Promise<void> => void (await socket.emitWithAck('join', 'none'));
  return Object.assign(socket, { heard, caughtUp });
}

/** Sends one message on a socket of its own, and returns the acknowledgement. */
export async function write(sender: Client, conversationId: string, text = 'Guten Tag', fields: object = {}) {
  const socket = await connect(sender);
  return socket.emitWithAck('message:send', { conversationId, text, ...fields }).finally(() => socket.close());
}

/** The id of an application's chat. */
export async function chatAbout(opener: Client, applicationId: string): Promise<string> {
  return (await opener.ok('openConversation', { body: { applicationId } })).id;
}

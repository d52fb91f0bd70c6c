import type { Ack, ClientEvent, ClientPayload, ServerEvents } from '@nahstelle/contract';
import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { serverUrl } from '@/constants/config';
import { offlineError } from './errors';

export interface RealtimeEvents extends ServerEvents {
  connect: () => void;
  /** The server ended or refused the connection: the session may be over. */
  refused: () => void;
}

export interface Realtime {
  connect: (token: string) => void;
  disconnect: () => void;
  /** Returns the function that removes the handler. */
  on: <E extends keyof RealtimeEvents>(event: E, handler: RealtimeEvents[E]) => () => void;
  /** Rejects with the offline error when the event cannot be delivered now. It is never sent later. */
  emit: <E extends ClientEvent>(event: E, payload: ClientPayload<E>) => Promise<Ack>;
}

const ACK_TIMEOUT_MS = 6000;

// Long polling would need sticky sessions in front of several server processes.
const socket = io(serverUrl, { autoConnect: false, transports: ['websocket'] });
const refusalHandlers = new Set<() => void>();

function reportRefusal(): void {
  for (const handler of refusalHandlers) handler();
}

socket.on('disconnect', (reason) => {
  socket.sendBuffer = [];
  if (reason === 'io server disconnect') reportRefusal();
});
socket.on('connect_error', () => {
  if (!socket.active) reportRefusal();
});

export const realtime: Realtime = {
  connect(token) {
    socket.auth = { token };
    socket.connect();
  },
  disconnect() {
    socket.disconnect();
  },
  on(event, handler) {
    if (event === 'refused') {
      refusalHandlers.add(handler as () => void);
      return () => void refusalHandlers.delete(handler as () => void);
    }
    socket.on<string>(event, handler);
    return () => void socket.off<string>(event, handler);
  },
  async emit(event, payload) {
    if (!socket.connected || !onlineManager.isOnline()) throw offlineError();
    const { engine } = socket.io;
    try {
      return (await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload)) as Ack;
    } catch {
      // The connection is dead without having said so. Closing it drops what it still holds, and reconnects.
      engine.close();
      throw offlineError();
    }
  },
};

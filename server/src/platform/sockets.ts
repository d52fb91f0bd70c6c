import type { Server as HttpServer } from 'node:http';
import { clientEvents, token, type Ack, type ClientEvent, type Message } from '@nahstelle/contract';
import { Server, type Socket } from 'socket.io';
import type * as z from 'zod';
import { checkAccess, localeOf, type Authenticate, type Caller } from './caller';
import { SECOND } from './clock';
import type { Context, Realtime } from './context';
import { ApiError, parseInput } from './errors';
import { toApiError } from './failures';
import { isWelcome } from './host-guard';
import { usesPostgres } from './settings';
import { shareSockets } from './socket-adapter';

/** What a handler returns goes into the acknowledgement. */
export type EventHandlers = {
  [E in ClientEvent]: (
    event: { payload: z.output<(typeof clientEvents)[E]['payload']>; caller: Caller; socket: Socket },
    context: Context
  ) => Promise<{ message: Message } | void>;
};

const EVENT_BYTES = 32 * 1024;
/** For each socket, of all events together. */
const FLOOD = { events: 200, per: 10 * SECOND };

const userRoom = (id: string): string => `user:${id}`;
const sessionRoom = (id: string): string => `session:${id}`;

/** Socket.IO on the HTTP server's port. */
export class Sockets implements Realtime {
  private readonly io = new Server({ serveClient: false, maxHttpBufferSize: EVENT_BYTES, connectTimeout: 10 * SECOND });
  private readonly inFlight = new Set<Promise<unknown>>();
  private closing = false;
  private stopSharing?: () => Promise<void>;

  emit: Realtime['emit'] = (userIds, event, ...payload) => {
    // With no room named, Socket.IO would address everyone.
    if (userIds.length) this.io.to(userIds.map(userRoom)).emit(event as string, ...payload);
  };

  disconnect(sessionIds: string[]): void {
    if (sessionIds.length) this.io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  }

  connectedSessions(): string[] {
    return [...this.io.sockets.sockets.values()].map((socket) => (socket.data as Caller).sessionId);
  }

  attach(server: HttpServer, context: Context, handlers: EventHandlers, authenticate: Authenticate): void {
    const { settings, log } = context;
    if (usesPostgres(settings)) this.stopSharing = shareSockets(this.io, settings.databaseUrl, log);
    this.io.attach(server, {
      allowRequest: (request, allow) => allow(null, !this.closing && isWelcome(settings, request)),
    });
    const callerOf = (socket: Socket): Promise<Caller> =>
      authenticate(token.catch('').parse(socket.handshake.auth.token));

    this.io.use(async (socket, next) => {
      try {
        socket.data = await callerOf(socket);
        next();
      } catch (error) {
        next(new Error(toApiError(log, error, 'socket handshake').code));
      }
    });

    this.io.on('connection', (socket) => {
      const { id, sessionId } = socket.data as Caller;
      void socket.join([userRoom(id), sessionRoom(sessionId)]);
      const checkFlood = floodGuard(context);

      // The token is checked again for each event: the role or the session may have changed since the handshake.
      const answer = async (event: ClientEvent, input: unknown): Promise<Ack> => {
        try {
          checkFlood();
          const caller = (socket.data = await callerOf(socket));
          checkAccess(clientEvents[event].access, caller);
          const payload = parseInput(clientEvents[event].payload, input) as never;
          return { ok: true, ...(await handlers[event]({ payload, caller, socket }, context)) };
        } catch (error) {
          const locale = localeOf(socket.handshake.headers['accept-language'], socket.data as Caller);
          return { ok: false, ...toApiError(log, error, event).toReply(locale) };
        }
      };

      // One at a time, so that messages are stored in the order in which they were sent.
      let previous: Promise<unknown> = Promise.resolve();
      for (const event of Object.keys(clientEvents) as ClientEvent[]) {
        socket.on(event, (...args: unknown[]) => {
          const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (ack: Ack) => void) : undefined;
          const done = previous.then(() => answer(event, args[0])).then(acknowledge);
          this.inFlight.add((previous = done));
          void done.finally(() => this.inFlight.delete(done));
        });
      }
    });
  }

  /** Lets events finish, then drops the connections in a way that makes clients reconnect. */
  async drain(): Promise<void> {
    this.closing = true;
    await Promise.all(this.inFlight);
    this.io.engine.close();
  }

  async close(): Promise<void> {
    await this.stopSharing?.();
  }
}

function floodGuard({ clock }: Context): () => void {
  let window = { start: 0, events: 0 };
  return () => {
    const now = Date.parse(clock.now());
    if (now - window.start >= FLOOD.per) window = { start: now, events: 0 };
    if (++window.events > FLOOD.events) throw new ApiError('rate_limited');
  };
}

import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { openPool } from './database';
import { logFailure } from './failures';

/** Lets events reach the sockets of other processes on the same PostgreSQL. Returns what ends that. */
export function shareSockets(io: Server, databaseUrl: string | undefined, log: Logger): () => Promise<void> {
  // One connection listens and one publishes, which keeps events in their order.
  const pool = openPool(databaseUrl, 2);
  // The adapter replaces a listening connection that was lost, but never gives the old one back.
  const borrowed = new Set<PoolClient>();
  const giveBack = (client: PoolClient): unknown => borrowed.has(client) && client.release(true);
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) => client.once('end', () => setImmediate(giveBack, client)));

  io.adapter(createAdapter(pool, { errorHandler: (error) => logFailure(log, error, 'socket adapter') }));
  // Waits for what is queued: a pool that ends leaves its queue hanging.
  const flush = (): Promise<unknown> => pool.query('select').catch(() => undefined);
  return async () => {
    await flush();
    await io.sockets.adapter.close();
    await flush();
    await pool.end();
  };
}

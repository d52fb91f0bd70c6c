import type { ServerEvents } from '@nahstelle/contract';
import { pino, type Logger } from 'pino';
import { systemClock, type Clock } from './clock';
import type { Database, Db } from './database';
import { logFailure, sqlState } from './failures';
import type { Settings } from './settings';

/** The way to connected apps, on this process and the others. */
export interface Realtime {
  emit<E extends keyof ServerEvents>(userIds: string[], event: E, ...payload: Parameters<ServerEvents[E]>): void;
  disconnect(sessionIds: string[]): void;
  /** The sessions of this process's own sockets. */
  connectedSessions(): string[];
}

/** What every piece of logic is given. Inside `transact`, `db` is the transaction. */
export interface Context {
  settings: Settings;
  database: Database;
  db: Db;
  clock: Clock;
  log: Logger;
  realtime: Realtime;
  /** Makes the outbox worker look now. */
  wakeMailer(): void;
  /** Inside a transaction, what is to happen once it has committed. */
  effects?: Effect[];
}

type Effect = (context: Context) => unknown;

/** By default one that reaches no app, as the operator's commands use it. */
export function createContext(settings: Settings, database: Database, parts: Partial<Context> = {}): Context {
  const nothing = (): void => undefined;
  return {
    settings,
    database,
    db: database.db,
    clock: systemClock,
    log: pino({ level: settings.logLevel }, process.stderr),
    realtime: { emit: nothing, disconnect: nothing, connectedSessions: () => [] },
    wakeMailer: nothing,
    ...parts,
  };
}

/** Runs `effect` once what was written is committed. Its failure is logged, and fails nothing else. */
export async function afterCommit(context: Context, effect: Effect): Promise<void> {
  try {
    if (context.effects) context.effects.push(effect);
    else await effect(context);
  } catch (error) {
    logFailure(context.log, error, 'after commit');
  }
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** Runs `work` in one transaction, or in the one that is already open. The loser of a deadlock runs again. */
export async function transact<T>(context: Context, work: (tx: Context) => Promise<T>): Promise<T> {
  if (context.effects) return work(context);
  for (let attempt = 1; ; attempt++) {
    const effects: Effect[] = [];
    try {
      const result = await context.database.transaction((db) => work({ ...context, db, effects }));
      for (const effect of effects) await afterCommit(context, effect);
      return result;
    } catch (error) {
      if (sqlState(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

/** Tells these users' apps, after the commit. */
export function announce<E extends keyof ServerEvents>(
  context: Context,
  userIds: (string | null)[],
  event: E,
  ...payload: Parameters<ServerEvents[E]>
): Promise<void> {
  const readers = userIds.filter((id) => id !== null);
  return afterCommit(context, ({ realtime }) => realtime.emit(readers, event, ...payload));
}

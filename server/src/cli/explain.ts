import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { OperatorError } from '../platform/errors';
import { unwrapped } from '../platform/failures';

/** Why a command failed, in a line or two. */
export function explain(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  const { message, code } = unwrapped(error);
  const cause = message || code || String(error);
  const isDatabase = error instanceof DrizzleQueryError || error instanceof pg.DatabaseError;
  return isDatabase ? `The database failed: ${cause}` : `Failed: ${cause}`;
}

import type { ErrorCode } from '@nahstelle/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Logger } from 'pino';
import { ApiError } from './errors';

type Failure = Error & {
  code?: string;
  statusCode?: number;
  constraint?: string;
  syscall?: string;
  responseCode?: number;
};

/** Drizzle wraps the driver's error in one whose message lists the query's parameters. */
export const unwrapped = (error: unknown): Failure =>
  (error instanceof DrizzleQueryError ? error.cause : error) as Failure;

export const sqlState = (error: unknown): string | undefined => unwrapped(error).code;

const FOREIGN_KEY_VIOLATION = '23503';
/** SQLSTATE classes for connection, resources and shutdown, and a host that answers on none of its addresses. */
const OUTAGE_CODE = /^(08|53|57)|^E(CONN|TIMEDOUT|HOSTUNREACH|NETUNREACH)/;
/** node-postgres gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Logs where something failed. Messages can quote what people wrote, so they stay out. */
export function logFailure(log: Logger, error: unknown, during: string): void {
  const { name, message, code, constraint, syscall, responseCode, stack = '' } = unwrapped(error);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  log.error({ during, name, code, constraint, syscall, responseCode, frames }, 'failure');
}

function codeOf({ code = '', statusCode = 500, message, syscall }: Failure): ErrorCode {
  if (statusCode === 413) return 'too_large';
  if (statusCode === 415 || statusCode === 406) return 'unsupported_type';
  if (statusCode === 404) return 'not_found';
  if (statusCode < 500) return 'invalid_input';
  // What a row points at was deleted while the request ran.
  if (code === FOREIGN_KEY_VIOLATION) return 'not_found';
  // A failed system call is the network's or the disk's doing.
  return syscall || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) ? 'unavailable' : 'internal';
}

/** What to tell the caller about anything thrown. Failures on our side are logged. */
export function toApiError(log: Logger, error: unknown, during: string): ApiError {
  if (error instanceof ApiError) return error;
  const refusal = new ApiError(codeOf(unwrapped(error)));
  if (refusal.status >= 500) logFailure(log, error, during);
  return refusal;
}

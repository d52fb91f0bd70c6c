import { id, instant, type Page } from '@nahstelle/contract';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { invalid } from './errors';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** A cursor holds the sort key of the last row of its page. */
export const writeCursor = (key: unknown[]): string => Buffer.from(JSON.stringify(key)).toString('base64url');

export function readCursor<S extends z.ZodType>(cursor: string, key: S): z.output<S> {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'invalid');
  }
}

/** Makes a page from a query for `limit + 1` rows: the extra row only says that there are more. */
export function toPage<T>(rows: T[], limit: number, keyOf: (row: T) => unknown[]): Page<T> {
  const last = rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: last && rows.length > limit ? writeCursor(keyOf(last)) : null };
}

const timeAndId = z.tuple([instant, id]);

/** The clauses of a list that is sorted by a time, with ties by id, and so never repeats or drops a row. */
export function byTime(
  direction: 'newest' | 'oldest',
  time: SQLWrapper,
  rowId: SQLWrapper,
  { cursor }: PageQuery
): { after: SQL | undefined; order: SQL[] } {
  const order = [time, rowId].map(direction === 'newest' ? desc : asc);
  if (!cursor) return { after: undefined, order };
  const [lastTime, lastId] = readCursor(cursor, timeAndId);
  const beyond = sql.raw(direction === 'newest' ? '<' : '>');
  return { after: sql`(${time}, ${rowId}) ${beyond} (${lastTime}, ${lastId})`, order };
}

export function mapPage<T, U>({ items, nextCursor }: Page<T>, view: (item: T) => U): Page<U> {
  return { items: items.map(view), nextCursor };
}

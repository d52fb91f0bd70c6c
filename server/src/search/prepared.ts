import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { rows, type Database } from '../platform/database';

/** Each mix of filters is a statement that every connection keeps in memory. Common mixes turn up first. */
const MOST_STATEMENTS = 200;

const dialect = new PgDialect();
const names = new Map<string, string>();

/** As `rows`, but PostgreSQL parses and plans the statement only once, which is half the time of a small search. */
export async function preparedRows<T>({ db, pool }: Database, query: SQL): Promise<T[]> {
  if (!pool) return rows<T>(db, query);
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `search ${names.size}`);
  return (await pool.query({ name: names.get(text), text, values })).rows;
}
